import { getBestCameraView, type CountedExerciseId } from '@fitness/pose/counting';
import type { PoseFrame } from '@fitness/pose/landmarks';

import { derivePose, interpolatePose, STANDING_POSE, swapSides, type Keyframe } from './body-pose';
import { EXERCISE_MOTIONS } from './exercise-motions';
import { renderTrace, type RenderOptions } from './render-trace';

interface RepOptions {
  repCount: number;
  /** Defaults to the exercise's usual tempo. */
  repDurationMs?: number;
  /** The fraction of the full joint rotation that each rep performs. */
  amplitude?: number;
}

export interface ExerciseTraceOptions extends RepOptions, RenderOptions {
  /** The time in the start pose before the first rep and after the last. */
  holdMs?: number;
}

interface TimedTraceOptions extends RenderOptions {
  durationMs: number;
}

const VIEW_ANGLE_DEG = { front: 12, side: 75 };
const WALKING_STEP = { durationMs: 550, lengthM: 0.12 };
const STRIDE_POSE = derivePose(STANDING_POSE, {
  left: { upperArm: [-20, 8], forearm: [-5, 4], thigh: [28, 2], shin: [12, 0] },
  right: { upperArm: [20, 8], forearm: [50, 0], thigh: [-14, 2], shin: [-42, 0], foot: [35, 8] },
});

export function createRepKeyframes(exerciseId: CountedExerciseId, options: RepOptions): Keyframe[] {
  const motion = EXERCISE_MOTIONS[exerciseId];
  const { repCount, repDurationMs = motion.repDurationMs, amplitude = 1 } = options;
  const outwardPoses = motion.path.map((pose) =>
    interpolatePose(motion.startPose, pose, amplitude),
  );
  const poses = [...outwardPoses, ...outwardPoses.slice(0, -1).reverse(), motion.startPose];
  return Array.from({ length: repCount }).flatMap((_, repIndex) =>
    poses.map((pose) => ({
      pose: motion.isAlternating && repIndex % 2 === 1 ? swapSides(pose) : pose,
      durationMs: repDurationMs / poses.length,
    })),
  );
}

/** Generates a set that begins and ends in the start pose, seen from the best camera view. */
export function generateExerciseTrace(
  exerciseId: CountedExerciseId,
  options: ExerciseTraceOptions,
): PoseFrame[] {
  const { startPose, anchor } = EXERCISE_MOTIONS[exerciseId];
  const hold = { pose: startPose, durationMs: options.holdMs ?? 500 };
  return renderTrace([hold, ...createRepKeyframes(exerciseId, options), hold], anchor, {
    viewAngleDeg: VIEW_ANGLE_DEG[getBestCameraView(exerciseId)],
    ...options,
  });
}

/** Generates a person who holds the start pose of `exerciseId`. */
export function generateIdleTrace(
  exerciseId: CountedExerciseId,
  { durationMs, ...options }: TimedTraceOptions,
): PoseFrame[] {
  return generateExerciseTrace(exerciseId, {
    ...options,
    repCount: 0,
    holdMs: durationMs / 2,
  });
}

/** Generates a person who walks forward, slowly enough to stay in the frame. */
export function generateWalkingTrace({ durationMs, ...options }: TimedTraceOptions): PoseFrame[] {
  const stepCount = Math.ceil(durationMs / WALKING_STEP.durationMs);
  const keyframes = Array.from({ length: stepCount }, (_, stepIndex) => ({
    pose: derivePose(stepIndex % 2 === 0 ? STRIDE_POSE : swapSides(STRIDE_POSE), {
      advanceM: stepIndex * WALKING_STEP.lengthM,
    }),
    durationMs: durationMs / stepCount,
  }));
  return renderTrace(keyframes, 'hips', { viewAngleDeg: VIEW_ANGLE_DEG.side, ...options });
}
