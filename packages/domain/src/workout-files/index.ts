export { applyChoices, type ImportChoices, listExerciseMatches } from './apply-choices';
export { exportWorkouts, getExportFileName } from './export-workouts';
export { importFile, mergeWorkoutFiles, WORKOUT_FILE_READER } from './import-file';
export type { ImportedWorkout, ImportPreview } from './import-result';
