export {
  describePlannedLoad,
  describeRest,
  describeTarget,
  describeWorkout,
  getCoverExercise,
  joinDetails,
} from './describe-workout';
export { FORMAT_COLORS, FORMAT_LABELS } from './formats';
export { WorkoutPicker } from './workout-picker';
