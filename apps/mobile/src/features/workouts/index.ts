export { describeWorkout, getCoverExercise, joinDetails } from './describe-workout';
export { StepList } from './detail/step-list';
export { FORMAT_COLORS, FORMAT_LABELS } from './formats';
export { WorkoutPicker } from './workout-picker';
