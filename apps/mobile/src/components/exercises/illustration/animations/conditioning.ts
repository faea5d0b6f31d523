import type {
  ExerciseAnimations,
  FigureAnimation,
} from '@/components/exercises/illustration/animation';
import { createLine } from '@/components/exercises/illustration/supports';

const BURPEE: FigureAnimation = {
  anchor: 'hip',
  durationMs: 1700,
  stillIndex: 3,
  keyframes: [
    { spine: [0, 0, -12], arm: [135, 162], leg: [10, -16, 35] },
    { spine: [25, 25, 15], arm: [50, 70], leg: [42, -38, 90], offset: [-8, -20] },
    { spine: [66, 72, 66], arm: [-15, 38], leg: [87, -39, 90], offset: [-8, -35] },
    { spine: [104, 104, 92], arm: [-22, 20], leg: [-28, -111, -20], offset: [-3, -17] },
    { spine: [70, 70, 64], arm: [-15, 2], leg: [-66, -74, 5], offset: [1, -31] },
  ],
  scenery: [createLine(1, [-43, -56], [42, -56])],
};

export const CONDITIONING_ANIMATIONS = {
  'jumping-jack': {
    view: 'front',
    anchor: 'ankle',
    durationMs: 550,
    keyframes: [
      { spine: [0, 0, 0], arm: [15, 12], leg: [2, 0, 65] },
      { spine: [0, 0, 0], arm: [80, 95], leg: [12, 10, 45], offset: [0, 4] },
      { spine: [0, 0, 0], arm: [132, 158], leg: [24, 19, 70] },
    ],
  },
  burpee: BURPEE,
  'incline-burpee': {
    anchor: 'wrist',
    durationMs: 1700,
    stillIndex: 2,
    supports: ['hand-box', 'floor'],
    keyframes: [
      { spine: [0, 0, -12], arm: [150, 165], leg: [4, -4, 90], offset: [-12, 71] },
      { spine: [62, 62, 52], arm: [25, 25], leg: [30, 0, 90] },
      { spine: [48, 48, 42], arm: [8, 27], leg: [-44, -52, 27], farLeg: [8, -38, 70] },
      { spine: [48, 48, 42], arm: [8, 27], leg: [-44, -52, 27] },
    ],
  },
  'step-back-burpee': {
    ...BURPEE,
    durationMs: 2200,
    stillIndex: 2,
    keyframes: [
      { spine: [0, 0, -6], arm: [135, 162], leg: [4, -4, 90], offset: [0, -11] },
      { spine: [66, 72, 66], arm: [-15, 38], leg: [87, -39, 90], offset: [-8, -35] },
      {
        spine: [70, 70, 64],
        arm: [-15, 2],
        leg: [-66, -74, 5],
        farLeg: [88, -28, 90],
        offset: [1, -31],
      },
      { spine: [70, 70, 64], arm: [-15, 2], leg: [-66, -74, 5], offset: [1, -31] },
    ],
  },
  'push-up-burpee': {
    ...BURPEE,
    durationMs: 2100,
    stillIndex: 5,
    keyframes: [
      ...BURPEE.keyframes,
      { spine: [83, 83, 77], arm: [-81, 35], leg: [-79, -87, 5], offset: [3, -41] },
    ],
  },
  'high-knees': {
    anchor: 'hip',
    durationMs: 460,
    stillIndex: 0,
    keyframes: [
      {
        spine: [-2, -2, -1],
        arm: [-66, 8],
        leg: [98, 2, 62],
        farArm: [42, 135],
        farLeg: [-3, -6, 48],
      },
      {
        spine: [0, 0, 0],
        arm: [-4, 88],
        leg: [22, -22, 80],
        farArm: [-4, 88],
        farLeg: [22, -22, 80],
        offset: [0, -4],
      },
      {
        spine: [-2, -2, -1],
        arm: [42, 135],
        leg: [-3, -6, 48],
        farArm: [-66, 8],
        farLeg: [98, 2, 62],
      },
    ],
  },
  'butt-kicks': {
    anchor: 'hip',
    durationMs: 420,
    stillIndex: 0,
    keyframes: [
      {
        spine: [6, 6, 4],
        arm: [30, 120],
        leg: [-6, -140, -70],
        farArm: [-50, 30],
        farLeg: [2, -4, 55],
      },
      {
        spine: [6, 6, 4],
        arm: [-50, 30],
        leg: [2, -4, 55],
        farArm: [30, 120],
        farLeg: [-6, -140, -70],
      },
    ],
  },
  'mountain-climber': {
    anchor: 'wrist',
    durationMs: 500,
    stillIndex: 0,
    keyframes: [
      { spine: [79, 79, 72], arm: [-10, 8], leg: [52, -78, -5], farLeg: [-62, -65, 5] },
      { spine: [85, 85, 78], arm: [-7, 4], leg: [-10, -85, 0], farLeg: [-10, -85, 0] },
      { spine: [79, 79, 72], arm: [-10, 8], leg: [-62, -65, 5], farLeg: [52, -78, -5] },
    ],
  },
  'box-jump': {
    anchor: 'ankle',
    durationMs: 1200,
    stillIndex: 2,
    keyframes: [
      { spine: [45, 45, 27], arm: [-60, -40], leg: [69, -25, 90] },
      { spine: [18, 18, 11], arm: [80, 120], leg: [0, -22, 30], offset: [-2, 7] },
      { spine: [24, 24, 14], arm: [70, 110], leg: [72, -32, 75], offset: [29, 32] },
      { spine: [34, 34, 20], arm: [65, 100], leg: [72, -26, 90], offset: [37, 22] },
    ],
    scenery: [
      createLine(1.6, [27, -1], [27, 18], [53, 18], [53, -1], [27, -1]),
      createLine(1, [-14, -4], [53, -4]),
    ],
  },
  'jump-rope': {
    view: 'front',
    anchor: 'hip',
    durationMs: 420,
    equipment: 'rope',
    keyframes: [
      { spine: [0, 0, 0], arm: [22, 72], leg: [2, 0, 25], ropeHeight: -56 },
      { spine: [0, 0, 0], arm: [22, 72], leg: [2, 0, 65], offset: [0, -6], ropeHeight: 46 },
    ],
  },
  'shadow-boxing': {
    anchor: 'ankle',
    durationMs: 800,
    keyframes: [
      {
        spine: [12, 12, 7],
        arm: [35, 160],
        leg: [33, 7, 90],
        farArm: [94, 96],
        farLeg: [-9, -46, 62],
      },
      {
        spine: [6, 6, 4],
        arm: [35, 160],
        leg: [29, 16, 90],
        farArm: [45, 165],
        farLeg: [-3, -47, 62],
      },
      {
        spine: [14, 14, 8],
        arm: [94, 96],
        leg: [33, 4, 90],
        farArm: [45, 165],
        farLeg: [-12, -45, 62],
      },
    ],
  },
  'arm-circles': {
    view: 'front',
    anchor: 'ankle',
    durationMs: 500,
    keyframes: [
      { spine: [0, 0, 0], arm: [76, 76], leg: [7, 5, 65] },
      { spine: [0, 0, 0], arm: [102, 102], leg: [7, 5, 65] },
    ],
  },
  stretch: {
    view: 'front',
    anchor: 'ankle',
    durationMs: 2200,
    keyframes: [
      {
        spine: [10, 28, 34],
        arm: [25, -35],
        leg: [17, 15, 70],
        farArm: [176, 232],
        farLeg: [9, 7, 70],
      },
      {
        spine: [0, 0, 0],
        arm: [100, 100],
        leg: [13, 11, 70],
        farArm: [100, 100],
        farLeg: [13, 11, 70],
        offset: [3, 0],
      },
      {
        spine: [-10, -28, -34],
        arm: [176, 232],
        leg: [9, 7, 70],
        farArm: [25, -35],
        farLeg: [17, 15, 70],
        offset: [6, 0],
      },
    ],
  },
} satisfies ExerciseAnimations;
