import type {
  ExerciseAnimations,
  FigureAnimation,
} from '@/components/exercises/illustration/animation';
import { createLine } from '@/components/exercises/illustration/supports';
import { CONDITIONING_ANIMATIONS } from './conditioning';

const RUN: FigureAnimation = {
  anchor: 'hip',
  durationMs: 760,
  isCycle: true,
  stillIndex: 0,
  keyframes: [
    {
      spine: [12, 12, 7],
      arm: [-78, 0],
      leg: [55, -5, 85],
      farArm: [45, 135],
      farLeg: [-28, -62, 5],
    },
    {
      spine: [12, 12, 7],
      arm: [-5, 80],
      leg: [14, -20, 90],
      farArm: [-5, 85],
      farLeg: [18, -85, -10],
      offset: [0, -4],
    },
    {
      spine: [12, 12, 7],
      arm: [45, 135],
      leg: [-28, -62, 5],
      farArm: [-78, 0],
      farLeg: [55, -5, 85],
    },
    {
      spine: [12, 12, 7],
      arm: [-5, 85],
      leg: [18, -85, -10],
      farArm: [-5, 80],
      farLeg: [14, -20, 90],
      offset: [0, -4],
    },
  ],
};

export const ENDURANCE_ANIMATIONS = {
  run: RUN,
  treadmill: {
    ...RUN,
    scenery: [
      createLine(2.2, [-38, -47], [36, -47]),
      createLine(1.7, [36, -47], [44, 12], [32, 16]),
    ],
  },
  walk: {
    anchor: 'hip',
    durationMs: 1150,
    isCycle: true,
    stillIndex: 0,
    keyframes: [
      {
        spine: [3, 3, 2],
        arm: [-20, -5],
        leg: [22, 16, 108],
        farArm: [22, 34],
        farLeg: [-14, -27, 62],
      },
      {
        spine: [3, 3, 2],
        arm: [0, 10],
        leg: [1, -1, 90],
        farArm: [0, 10],
        farLeg: [16, -34, 62],
        offset: [0, 2],
      },
      {
        spine: [3, 3, 2],
        arm: [22, 34],
        leg: [-14, -27, 62],
        farArm: [-20, -5],
        farLeg: [22, 16, 108],
      },
      {
        spine: [3, 3, 2],
        arm: [0, 10],
        leg: [16, -34, 62],
        farArm: [0, 10],
        farLeg: [1, -1, 90],
        offset: [0, 2],
      },
    ],
  },
  cycling: {
    anchor: 'hip',
    durationMs: 900,
    isCycle: true,
    stillIndex: 0,
    keyframes: [
      { spine: [46, 56, 40], arm: [18, 84], leg: [66, -2, 80], farLeg: [48, -43, 80] },
      { spine: [46, 56, 40], arm: [18, 84], leg: [41, 1, 80], farLeg: [71, -44, 80] },
      { spine: [46, 56, 40], arm: [18, 84], leg: [36, -19, 80], farLeg: [84, -19, 80] },
      { spine: [46, 56, 40], arm: [18, 84], leg: [48, -43, 80], farLeg: [66, -2, 80] },
      { spine: [46, 56, 40], arm: [18, 84], leg: [71, -44, 80], farLeg: [41, 1, 80] },
      { spine: [46, 56, 40], arm: [18, 84], leg: [84, -19, 80], farLeg: [36, -19, 80] },
    ],
    scenery: [
      createLine(2, [-5, -7], [5, -7]),
      createLine(1.7, [0, -7], [12, -31], [33, -31], [37, -2], [45, -2]),
      createLine(10, [34, -32], [34, -32]),
      createLine(1.7, [-6, -46], [46, -46]),
      createLine(1.7, [12, -31], [2, -46]),
    ],
  },
  rowing: {
    anchor: 'ankle',
    durationMs: 1200,
    stillIndex: 1,
    cableOrigins: [[20, 15]],
    keyframes: [
      { spine: [26, 26, 16], arm: [78, 80], leg: [139, 15, 150] },
      { spine: [4, 4, 2], arm: [72, 76], leg: [117, 48, 150] },
      { spine: [-24, -24, -14], arm: [-40, 85], leg: [96, 73, 150] },
    ],
    scenery: [
      createLine(1.7, [-50, -11], [-50, -4], [16, -4], [22, -11]),
      createLine(10.5, [22, 7], [22, 7]),
    ],
    cableRadius: 0.7,
  },
  'stair-climber': {
    ...CONDITIONING_ANIMATIONS['high-knees'],
    durationMs: 700,
    scenery: [
      createLine(
        1.6,
        [-14, -45],
        [9, -45],
        [9, -30],
        [25, -30],
        [25, -16],
        [40, -16],
        [40, 16],
        [24, 16],
      ),
    ],
    keyframes: [
      { spine: [12, 12, 7], arm: [20, 100], leg: [74, -8, 90], farLeg: [0, -4, 90] },
      { spine: [12, 12, 7], arm: [20, 100], leg: [0, -4, 90], farLeg: [74, -8, 90] },
    ],
  },
  elliptical: {
    anchor: 'hip',
    durationMs: 700,
    scenery: [
      createLine(1.7, [-28, -42], [34, -46], [30, 22]),
      createLine(8, [34, -38], [34, -38]),
    ],
    keyframes: [
      {
        spine: [6, 6, 4],
        arm: [5, 100],
        leg: [36, 2, 90],
        farArm: [62, 105],
        farLeg: [-8, -30, 75],
      },
      {
        spine: [6, 6, 4],
        arm: [62, 105],
        leg: [-8, -30, 75],
        farArm: [5, 100],
        farLeg: [36, 2, 90],
      },
    ],
  },
} satisfies ExerciseAnimations;
