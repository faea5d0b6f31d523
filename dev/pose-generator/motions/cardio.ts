import { derivePose, STANDING_POSE } from '../body-pose';
import { CROUCH_POSE, deriveStandingPose, PLANK_POSE, type ExerciseMotion } from './common';

const ROPE_POSE = deriveStandingPose({ both: { forearm: [60, 35] } });

export const CARDIO_MOTIONS = {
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
  'butt-kicks': {
    startPose: STANDING_POSE,
    path: [
      deriveStandingPose({
        liftM: 0.03,
        left: { thigh: [-5, 4], shin: [-125, 0], foot: [-80, 5] },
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
  'jump-rope': {
    startPose: ROPE_POSE,
    path: [derivePose(ROPE_POSE, { liftM: 0.08 })],
    repDurationMs: 500,
    anchor: 'ankles',
  },
} satisfies Record<string, ExerciseMotion>;
