import type { PoseFrame } from '../landmarks/pose-frame';
import type { CountedExerciseId } from './exercises';
import type { FramingStatus } from './types';

export function checkFraming(_exerciseId: CountedExerciseId, frame: PoseFrame): FramingStatus {
  return (frame.landmarks?.[23]?.[3] ?? 0) < 0.5 ? 'step-into-view' : 'ok';
}
