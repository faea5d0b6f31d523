export { COUNTED_EXERCISE_IDS, getBestCameraView, isCountedExerciseId } from './exercises';
export type { CountedExerciseId } from './exercises';
export { findReps } from './find-reps';
export { createFramingDebouncer } from './framing';
export { createRepCounter } from './rep-counter';
export type { FormCue, FramingStatus, RepCounter } from './types';
