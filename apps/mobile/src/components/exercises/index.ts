export { ExerciseDetail } from './exercise-detail';
export { ExerciseIllustration } from './exercise-illustration';
export { ExerciseList } from './exercise-list';
export { ExercisePicker } from './exercise-picker';
export { ExerciseTile } from './exercise-tile';
export { MUSCLE_GROUP_LABELS } from './labels';
export { getPhonePlacement } from './phone-placement';
