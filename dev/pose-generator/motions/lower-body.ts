import { derivePose, STANDING_POSE } from '../body-pose';
import {
  BRIDGE_POSE,
  deriveStandingPose,
  HINGE_POSE,
  SQUAT_POSE,
  type ExerciseMotion,
} from './common';

const SLED_POSE = deriveStandingPose({
  torsoPitch: -50,
  both: { upperArm: [40, 15], forearm: [80, 0], thigh: [130, 6], shin: [115, 0], foot: [200, 10] },
});

export const LOWER_BODY_MOTIONS = {
  squat: {
    startPose: STANDING_POSE,
    path: [SQUAT_POSE],
    repDurationMs: 2000,
    anchor: 'ankles',
  },
  'jump-squat': {
    startPose: SQUAT_POSE,
    path: [deriveStandingPose({ liftM: 0.1, both: { foot: [35, 8] } })],
    repDurationMs: 1400,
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
  'side-lunge': {
    startPose: STANDING_POSE,
    path: [
      deriveStandingPose({
        torsoPitch: 30,
        both: { forearm: [110, -25] },
        left: { thigh: [80, 25], shin: [-25, 0] },
        right: { thigh: [25, 52], shin: [20, 52] },
      }),
    ],
    repDurationMs: 2600,
    anchor: 'ankles',
    isAlternating: true,
  },
  'step-up': {
    startPose: STANDING_POSE,
    path: [
      deriveStandingPose({ liftM: 0.35, advanceM: 0.3, left: { thigh: [30, 4], shin: [-30, 0] } }),
    ],
    repDurationMs: 2600,
    anchor: 'ankles',
    isAlternating: true,
  },
  'leg-press': {
    startPose: SLED_POSE,
    path: [derivePose(SLED_POSE, { both: { thigh: [165, 12], shin: [80, 0] } })],
    repDurationMs: 2400,
    anchor: 'hips',
  },
  'calf-raise': {
    startPose: STANDING_POSE,
    path: [deriveStandingPose({ liftM: 0.04, both: { foot: [52, 8] } })],
    repDurationMs: 1800,
    anchor: 'ankles',
  },
  deadlift: {
    startPose: deriveStandingPose({
      torsoPitch: 62,
      both: { upperArm: [0, 8], forearm: [0, 4], thigh: [60, 8], shin: [-15, 2] },
    }),
    path: [STANDING_POSE],
    repDurationMs: 2800,
    anchor: 'ankles',
  },
  'romanian-deadlift': {
    startPose: STANDING_POSE,
    path: [derivePose(HINGE_POSE, { torsoPitch: 72 })],
    repDurationMs: 2800,
    anchor: 'ankles',
  },
  'kettlebell-swing': {
    startPose: derivePose(HINGE_POSE, {
      torsoPitch: 60,
      both: { upperArm: [-20, -8], forearm: [-20, -15] },
    }),
    path: [deriveStandingPose({ both: { upperArm: [85, -8], forearm: [88, -15] } })],
    repDurationMs: 1500,
    anchor: 'ankles',
  },
  'glute-bridge': {
    startPose: BRIDGE_POSE,
    path: [derivePose(BRIDGE_POSE, { torsoPitch: -115, both: { thigh: [112, 5], shin: [0, 0] } })],
    repDurationMs: 2400,
    anchor: 'ankles',
  },
  'hip-thrust': {
    startPose: derivePose(BRIDGE_POSE, {
      torsoPitch: -65,
      both: { upperArm: [45, 12], forearm: [60, 0], thigh: [118, 8], shin: [15, 0] },
    }),
    path: [derivePose(BRIDGE_POSE, { both: { thigh: [92, 8], shin: [0, 0] } })],
    repDurationMs: 2400,
    anchor: 'ankles',
  },
} satisfies Record<string, ExerciseMotion>;
