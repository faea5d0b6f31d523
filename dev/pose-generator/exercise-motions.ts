import type { CountedExerciseId } from '@fitness/pose/counting';

import { derivePose, STANDING_POSE, type BodyPose } from './body-pose';
import type { Anchor } from './skeleton';

interface ExerciseMotion {
  startPose: BodyPose;
  /** The poses from `startPose` to the full range. A rep passes them and returns in reverse. */
  path: readonly BodyPose[];
  repDurationMs: number;
  anchor: Anchor;
  /** Successive reps swap the left and right limbs. */
  isAlternating?: boolean;
}

const deriveStandingPose = derivePose.bind(null, STANDING_POSE);

const PLANK_POSE = deriveStandingPose({
  torsoPitch: 72,
  both: { upperArm: [0, 8], forearm: [0, 2], thigh: [-72, 2], shin: [-72, 2], foot: [5, 0] },
});
const CROUCH_POSE = deriveStandingPose({
  torsoPitch: 75,
  both: { upperArm: [5, 5], forearm: [5, 0], thigh: [85, 18], shin: [-55, -5] },
});
const SUPINE_POSE = deriveStandingPose({
  torsoPitch: -88,
  both: { upperArm: [115, 10], forearm: [250, -40], thigh: [135, 5], shin: [42, 0] },
});
const HINGE_POSE = deriveStandingPose({
  torsoPitch: 55,
  both: { upperArm: [0, 5], forearm: [0, 2], thigh: [25, 5], shin: [-10, 2] },
});
const OVERHEAD_POSE = deriveStandingPose({ both: { upperArm: [175, 14], forearm: [180, 4] } });
const ELBOWS_LOW_POSE = deriveStandingPose({ both: { upperArm: [35, 50], forearm: [175, 0] } });

export const EXERCISE_MOTIONS: Record<CountedExerciseId, ExerciseMotion> = {
  squat: {
    startPose: STANDING_POSE,
    path: [
      deriveStandingPose({
        torsoPitch: 35,
        both: { upperArm: [45, 8], forearm: [135, -25], thigh: [88, 22], shin: [-28, -10] },
      }),
    ],
    repDurationMs: 2000,
    anchor: 'ankles',
  },
  'push-up': {
    startPose: PLANK_POSE,
    path: [
      derivePose(PLANK_POSE, {
        torsoPitch: 85,
        both: { upperArm: [-95, 35], forearm: [15, -20], thigh: [-85, 2], shin: [-85, 2] },
      }),
    ],
    repDurationMs: 1800,
    anchor: 'ankles',
  },
  lunge: {
    startPose: STANDING_POSE,
    path: [
      deriveStandingPose({
        torsoPitch: 5,
        left: { thigh: [85, 4], shin: [-5, 0] },
        right: { thigh: [-12, 3], shin: [-100, 0], foot: [0, 0] },
      }),
    ],
    repDurationMs: 2400,
    anchor: 'hips',
    isAlternating: true,
  },
  'sit-up': {
    startPose: SUPINE_POSE,
    path: [
      derivePose(SUPINE_POSE, {
        torsoPitch: -10,
        both: { upperArm: [35, 10], forearm: [170, -40] },
      }),
    ],
    repDurationMs: 2400,
    anchor: 'hips',
  },
  'jumping-jack': {
    startPose: STANDING_POSE,
    path: [
      deriveStandingPose({
        both: { upperArm: [0, 150], forearm: [0, 185], thigh: [0, 20], shin: [0, 18] },
      }),
    ],
    repDurationMs: 1100,
    anchor: 'hips',
  },
  burpee: {
    startPose: STANDING_POSE,
    path: [CROUCH_POSE, PLANK_POSE],
    repDurationMs: 3600,
    anchor: 'wrists',
  },
  'pull-up': {
    startPose: derivePose(OVERHEAD_POSE, { both: { shin: [-25, 0], foot: [25, 5] } }),
    path: [
      deriveStandingPose({
        torsoPitch: -8,
        both: { upperArm: [30, 35], forearm: [170, -15], shin: [-25, 0], foot: [25, 5] },
      }),
    ],
    repDurationMs: 2600,
    anchor: 'bar',
  },
  'high-knees': {
    startPose: deriveStandingPose({ both: { forearm: [80, 0] } }),
    path: [
      deriveStandingPose({
        liftM: 0.04,
        left: { upperArm: [-30, 8], forearm: [55, 0], thigh: [90, 4], shin: [-5, 0] },
        right: { upperArm: [35, 8], forearm: [125, 0] },
      }),
    ],
    repDurationMs: 500,
    anchor: 'hips',
    isAlternating: true,
  },
  'mountain-climber': {
    startPose: PLANK_POSE,
    path: [derivePose(PLANK_POSE, { left: { thigh: [35, 6], shin: [-88, 0] } })],
    repDurationMs: 600,
    anchor: 'wrists',
    isAlternating: true,
  },
  'bicep-curl': {
    startPose: STANDING_POSE,
    path: [deriveStandingPose({ both: { upperArm: [10, 9], forearm: [150, 5] } })],
    repDurationMs: 2200,
    anchor: 'ankles',
  },
  'shoulder-press': {
    startPose: ELBOWS_LOW_POSE,
    path: [OVERHEAD_POSE],
    repDurationMs: 2200,
    anchor: 'ankles',
  },
  'lateral-raise': {
    startPose: STANDING_POSE,
    path: [deriveStandingPose({ both: { upperArm: [5, 88], forearm: [30, 84] } })],
    repDurationMs: 2400,
    anchor: 'ankles',
  },
  'front-raise': {
    startPose: STANDING_POSE,
    path: [deriveStandingPose({ both: { upperArm: [88, 6], forearm: [95, 2] } })],
    repDurationMs: 2400,
    anchor: 'ankles',
  },
  'dumbbell-row': {
    startPose: HINGE_POSE,
    path: [derivePose(HINGE_POSE, { both: { upperArm: [-85, 15], forearm: [10, 0] } })],
    repDurationMs: 2000,
    anchor: 'ankles',
  },
  'triceps-extension': {
    startPose: deriveStandingPose({ both: { upperArm: [170, 5], forearm: [180, -25] } }),
    path: [deriveStandingPose({ both: { upperArm: [160, 10], forearm: [290, -30] } })],
    repDurationMs: 2200,
    anchor: 'ankles',
  },
};
