import { derivePose } from '../body-pose';
import {
  BRIDGE_POSE,
  deriveStandingPose,
  HANGING_POSE,
  SUPINE_POSE,
  type ExerciseMotion,
} from './common';

const TABLETOP_POSE = derivePose(SUPINE_POSE, {
  torsoPitch: -72,
  both: { thigh: [160, 4], shin: [90, 0] },
});
const V_SIT_POSE = deriveStandingPose({
  torsoPitch: -35,
  both: { upperArm: [35, 8], forearm: [110, -30], thigh: [130, 4], shin: [60, 0] },
});

export const CORE_MOTIONS = {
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
  crunch: {
    startPose: SUPINE_POSE,
    path: [derivePose(SUPINE_POSE, { torsoPitch: -66 })],
    repDurationMs: 1800,
    anchor: 'hips',
  },
  'bicycle-crunch': {
    startPose: TABLETOP_POSE,
    path: [
      derivePose(TABLETOP_POSE, {
        torsoTwist: 25,
        left: { thigh: [112, 4], shin: [105, 0] },
        right: { thigh: [190, 4] },
      }),
    ],
    repDurationMs: 1200,
    anchor: 'hips',
    isAlternating: true,
  },
  'russian-twist': {
    startPose: V_SIT_POSE,
    path: [
      derivePose(V_SIT_POSE, {
        torsoTwist: 52,
        left: { forearm: [100, -65] },
        right: { forearm: [100, 20] },
      }),
    ],
    repDurationMs: 1000,
    anchor: 'hips',
    isAlternating: true,
  },
  'leg-raise': {
    startPose: derivePose(BRIDGE_POSE, { both: { thigh: [96, 2], shin: [96, 0], foot: [150, 5] } }),
    path: [derivePose(BRIDGE_POSE, { both: { thigh: [175, 2], shin: [172, 0], foot: [230, 5] } })],
    repDurationMs: 2800,
    anchor: 'hips',
  },
  'hanging-knee-raise': {
    startPose: HANGING_POSE,
    path: [derivePose(HANGING_POSE, { both: { thigh: [100, 4], shin: [0, 0] } })],
    repDurationMs: 2200,
    anchor: 'bar',
  },
  'hanging-leg-raise': {
    startPose: HANGING_POSE,
    path: [derivePose(HANGING_POSE, { both: { thigh: [92, 2], shin: [88, 0], foot: [140, 5] } })],
    repDurationMs: 2600,
    anchor: 'bar',
  },
} satisfies Record<string, ExerciseMotion>;
