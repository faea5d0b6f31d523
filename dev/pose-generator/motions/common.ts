import { derivePose, STANDING_POSE, type BodyPose } from '../body-pose';
import type { Anchor } from '../skeleton';

export interface ExerciseMotion {
  startPose: BodyPose;
  /** The poses from `startPose` to the full range. A rep passes them and returns in reverse. */
  path: readonly BodyPose[];
  repDurationMs: number;
  anchor: Anchor;
  /** Successive reps swap the left and right limbs. */
  isAlternating?: boolean;
}

export const deriveStandingPose = derivePose.bind(null, STANDING_POSE);

export const PLANK_POSE = deriveStandingPose({
  torsoPitch: 72,
  both: { upperArm: [0, 8], forearm: [0, 2], thigh: [-72, 2], shin: [-72, 2], foot: [5, 0] },
});
export const CROUCH_POSE = deriveStandingPose({
  torsoPitch: 75,
  both: { upperArm: [5, 5], forearm: [5, 0], thigh: [85, 18], shin: [-55, -5] },
});
export const SUPINE_POSE = deriveStandingPose({
  torsoPitch: -88,
  both: { upperArm: [115, 10], forearm: [250, -40], thigh: [135, 5], shin: [42, 0] },
});
export const HINGE_POSE = deriveStandingPose({
  torsoPitch: 55,
  both: { upperArm: [0, 5], forearm: [0, 2], thigh: [25, 5], shin: [-10, 2] },
});
export const OVERHEAD_POSE = deriveStandingPose({
  both: { upperArm: [175, 14], forearm: [180, 4] },
});
export const ELBOWS_LOW_POSE = deriveStandingPose({
  both: { upperArm: [35, 50], forearm: [175, 0] },
});

export const SQUAT_POSE = deriveStandingPose({
  torsoPitch: 35,
  both: { upperArm: [45, 8], forearm: [135, -25], thigh: [88, 22], shin: [-28, -10] },
});
export const HANGING_POSE = derivePose(OVERHEAD_POSE, { both: { shin: [-25, 0], foot: [25, 5] } });
export const BRIDGE_POSE = derivePose(SUPINE_POSE, {
  torsoPitch: -90,
  both: { upperArm: [88, 12], forearm: [90, 5] },
});
