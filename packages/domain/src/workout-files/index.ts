export { exportWorkouts, getExportFileName } from './export-workouts';
export { importFile, importFileInSteps } from './import-file';
export type { ImportedWorkout, ImportPreview, ImportResult, SkippedEntry } from './import-result';
export { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from './limits';
