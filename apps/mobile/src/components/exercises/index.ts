export { ExerciseDetail } from './exercise-detail';
export { ExerciseIllustration } from './exercise-illustration';
export { ExerciseList } from './exercise-list';
export { ExercisePicker, MultiExercisePicker } from './exercise-picker';
export { ExerciseTile } from './exercise-tile';
export { EQUIPMENT_LABELS, MUSCLE_GROUP_LABELS, MUSCLE_LABELS } from './labels';
export { MuscleMap } from './muscle-map';
export { getPhonePlacement } from './phone-placement';
export { SavedExerciseSheet } from './saved-exercise-sheet';
