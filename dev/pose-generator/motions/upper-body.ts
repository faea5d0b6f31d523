import { derivePose, STANDING_POSE } from '../body-pose';
import {
  deriveStandingPose,
  ELBOWS_LOW_POSE,
  HANGING_POSE,
  HINGE_POSE,
  OVERHEAD_POSE,
  PLANK_POSE,
  SQUAT_POSE,
  type ExerciseMotion,
} from './common';

const SEATED_LEGS = { thigh: [88, 8], shin: [0, 0] } as const;
const PIKE_POSE = deriveStandingPose({
  torsoPitch: 130,
  both: { upperArm: [35, 8], forearm: [35, 2], thigh: [-38, 2], shin: [-38, 2], foot: [20, 0] },
});
const BENCH_POSE = deriveStandingPose({
  torsoPitch: -90,
  both: { upperArm: [178, 12], forearm: [180, 5], thigh: [85, 15], shin: [-5, 0] },
});

export const UPPER_BODY_MOTIONS = {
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
  'pike-push-up': {
    startPose: PIKE_POSE,
    path: [
      derivePose(PIKE_POSE, {
        torsoPitch: 140,
        both: { upperArm: [-50, 30], forearm: [35, -15], thigh: [-52, 2], shin: [-52, 2] },
      }),
    ],
    repDurationMs: 2200,
    anchor: 'ankles',
  },
  'wall-push-up': {
    startPose: deriveStandingPose({
      torsoPitch: 12,
      both: { upperArm: [82, 8], forearm: [88, 2], thigh: [-12, 3], shin: [-12, 2] },
    }),
    path: [
      deriveStandingPose({
        torsoPitch: 23,
        both: { upperArm: [15, 30], forearm: [150, -10], thigh: [-23, 3], shin: [-23, 2] },
      }),
    ],
    repDurationMs: 2200,
    anchor: 'ankles',
  },
  dip: {
    startPose: deriveStandingPose({ torsoPitch: 10, both: { forearm: [0, 2], shin: [-50, 0] } }),
    path: [
      deriveStandingPose({
        torsoPitch: 28,
        both: { upperArm: [-85, 15], forearm: [5, -5], shin: [-50, 0] },
      }),
    ],
    repDurationMs: 2200,
    anchor: 'bar',
  },
  'bench-press': {
    startPose: BENCH_POSE,
    path: [derivePose(BENCH_POSE, { both: { upperArm: [65, 55], forearm: [180, -5] } })],
    repDurationMs: 2400,
    anchor: 'hips',
  },
  'shoulder-press': {
    startPose: ELBOWS_LOW_POSE,
    path: [OVERHEAD_POSE],
    repDurationMs: 2200,
    anchor: 'ankles',
  },
  thruster: {
    startPose: derivePose(SQUAT_POSE, {
      torsoPitch: 20,
      both: { upperArm: [45, 20], forearm: [185, 0] },
    }),
    path: [OVERHEAD_POSE],
    repDurationMs: 2400,
    anchor: 'ankles',
  },
  'pull-up': {
    startPose: HANGING_POSE,
    path: [
      deriveStandingPose({
        torsoPitch: -8,
        both: { upperArm: [30, 35], forearm: [170, -15], shin: [-25, 0], foot: [25, 5] },
      }),
    ],
    repDurationMs: 2600,
    anchor: 'bar',
  },
  'lat-pulldown': {
    startPose: derivePose(OVERHEAD_POSE, { both: SEATED_LEGS }),
    path: [
      deriveStandingPose({
        torsoPitch: -12,
        both: { ...SEATED_LEGS, upperArm: [20, 35], forearm: [165, -10] },
      }),
    ],
    repDurationMs: 2400,
    anchor: 'hips',
  },
  'dumbbell-row': {
    startPose: HINGE_POSE,
    path: [derivePose(HINGE_POSE, { both: { upperArm: [-85, 15], forearm: [10, 0] } })],
    repDurationMs: 2000,
    anchor: 'ankles',
  },
  'bicep-curl': {
    startPose: STANDING_POSE,
    path: [deriveStandingPose({ both: { upperArm: [10, 9], forearm: [150, 5] } })],
    repDurationMs: 2200,
    anchor: 'ankles',
  },
  'triceps-pushdown': {
    startPose: deriveStandingPose({ torsoPitch: 10, both: { forearm: [105, -10] } }),
    path: [deriveStandingPose({ torsoPitch: 10, both: { forearm: [8, 0] } })],
    repDurationMs: 2000,
    anchor: 'ankles',
  },
  'triceps-extension': {
    startPose: deriveStandingPose({ both: { upperArm: [170, 5], forearm: [180, -25] } }),
    path: [deriveStandingPose({ both: { upperArm: [160, 10], forearm: [290, -30] } })],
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
} satisfies Record<string, ExerciseMotion>;
