import type { PoseFrame } from '../landmarks/pose-frame';
import type { CountedExerciseId } from './exercises';
import { createRepCounter } from './rep-counter';
import type { Rep } from './types';

/** Runs a new counter over `frames` and returns the reps that it completes. */
export function findReps(exerciseId: CountedExerciseId, frames: readonly PoseFrame[]): Rep[] {
  const counter = createRepCounter(exerciseId);
  return frames.flatMap((frame) => counter.update(frame).rep ?? []);
}
