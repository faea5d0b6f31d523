import type { PoseFrame } from '../landmarks/pose-frame';
import type { CountedExerciseId } from './exercises';
import { createRepCounter } from './rep-counter';
import type { Rep, RepCounterOptions } from './types';

/** Runs a new counter over `frames` and returns the reps that it completes. */
export function findReps(
  exerciseId: CountedExerciseId,
  frames: readonly PoseFrame[],
  options?: RepCounterOptions,
): Rep[] {
  const counter = createRepCounter(exerciseId, options);
  return frames.flatMap((frame) => counter.update(frame).rep ?? []);
}
