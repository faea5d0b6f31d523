import type { CountedExerciseId } from '@fitness/pose/counting';
import type { PoseFrame } from '@fitness/pose/landmarks';

import { STANDING_POSE, type BodyPose, type Keyframe } from './body-pose';
import { EXERCISE_MOTIONS } from './exercise-motions';
import { renderTrace, type RenderOptions } from './render-trace';

export function getStartPose(exerciseId: CountedExerciseId): BodyPose {
  return EXERCISE_MOTIONS[exerciseId].startPose;
}

export function getPeakPose(exerciseId: CountedExerciseId): BodyPose {
  return EXERCISE_MOTIONS[exerciseId].path.at(-1) ?? STANDING_POSE;
}

export function moveTo(pose: BodyPose, durationMs = 1000): Keyframe {
  return { pose, durationMs };
}

export function renderKeyframes(
  keyframes: readonly Keyframe[],
  options?: RenderOptions,
): PoseFrame[] {
  return renderTrace(keyframes, 'ankles', { fps: 15, viewAngleDeg: 60, ...options });
}

export const STAND = moveTo(STANDING_POSE);
