export { COUNTED_EXERCISE_IDS, getBestCameraView, isCountedExerciseId } from './exercises';
export type { CountedExerciseId } from './exercises';
export { findReps } from './find-reps';
export { checkFraming } from './framing';
export { createRepCounter } from './rep-counter';
export type {
  CameraView,
  FormCue,
  FramingStatus,
  Rep,
  RepCounter,
  RepCounterUpdate,
} from './types';
