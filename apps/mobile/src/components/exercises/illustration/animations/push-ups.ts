import type {
  ExerciseAnimations,
  FigureAnimation,
} from '@/components/exercises/illustration/animation';
import {
  animateArms,
  rotateFigure,
  SEATED,
} from '@/components/exercises/illustration/derive-animation';
import { createLine } from '@/components/exercises/illustration/supports';

const PUSH_UP: FigureAnimation = {
  anchor: 'toe',
  durationMs: 1000,
  stillIndex: 0,
  keyframes: [
    { spine: [70, 70, 64], arm: [-14, 5], leg: [-66, -74, 5] },
    { spine: [74, 74, 68], arm: [-43, 25], leg: [-67, -82, 5] },
    { spine: [79, 79, 73], arm: [-62, 33], leg: [-71, -86, 5] },
    { spine: [83, 83, 77], arm: [-81, 35], leg: [-79, -87, 5] },
  ],
};

const CHEST_DIP: FigureAnimation = {
  anchor: 'wrist',
  durationMs: 1100,
  supports: ['hand-rail'],
  keyframes: [
    { spine: [10, 10, 6], arm: [-8, 2], leg: [5, -70, 0] },
    { spine: [26, 26, 18], arm: [-82, 10], leg: [5, -70, 0] },
  ],
};

export const PUSH_UP_ANIMATIONS = {
  'push-up': PUSH_UP,
  'wall-push-up': {
    anchor: 'ankle',
    durationMs: 1000,
    stillIndex: 0,
    supports: ['hand-wall', 'floor'],
    keyframes: [
      { spine: [14, 14, 10], arm: [80, 84], leg: [-14, -14, 90] },
      { spine: [20, 20, 15], arm: [52, 126], leg: [-20, -20, 90] },
      { spine: [26, 26, 18], arm: [38, 150], leg: [-26, -26, 90] },
    ],
  },
  'incline-push-up': { ...rotateFigure(PUSH_UP, 24), supports: ['hand-box', 'floor'] },
  'knee-push-up': {
    anchor: 'knee',
    durationMs: 1000,
    stillIndex: 0,
    supports: ['floor'],
    keyframes: [
      { spine: [52, 52, 50], arm: [0, 2], leg: [-52, -112, -70] },
      { spine: [65, 65, 60], arm: [-58, 30], leg: [-65, -112, -70] },
      { spine: [76, 76, 70], arm: [-95, 27], leg: [-76, -112, -70] },
    ],
  },
  'decline-push-up': { ...rotateFigure(PUSH_UP, -16), supports: ['foot-box', 'floor'] },
  'pike-push-up': {
    anchor: 'toe',
    durationMs: 1100,
    stillIndex: 0,
    keyframes: [
      { spine: [132, 132, 98], arm: [38, 39], leg: [-24, -25, 38] },
      { spine: [134, 134, 105], arm: [12, 60], leg: [-28, -33, 38] },
      { spine: [136, 136, 112], arm: [-6, 73], leg: [-36, -37, 38] },
    ],
    scenery: [createLine(1, [-9, -4], [62, -4])],
  },
  dip: {
    anchor: 'wrist',
    durationMs: 1000,
    stillIndex: 1,
    keyframes: [
      { spine: [-14, -14, -8], arm: [-32, 2], leg: [63, 53, 140] },
      { spine: [-7, -7, -4], arm: [-60, 10], leg: [86, 45, 140] },
      { spine: [0, 0, 0], arm: [-84, 7], leg: [100, 48, 140] },
    ],
    scenery: [
      createLine(2.4, [-22, -5], [1, -5]),
      createLine(1.5, [-18, -5], [-18, -21]),
      createLine(1.5, [-3, -5], [-3, -21]),
    ],
  },
  'chest-dip': CHEST_DIP,
  'weighted-dip': { ...CHEST_DIP, pad: { joint: 'hip', offset: [10, -12] } },
  'assisted-dip': { ...CHEST_DIP, pad: { joint: 'knee', offset: [-5, -8] } },
  'machine-dip': animateArms(SEATED, [-5, 12], [-68, 30], { cableOrigins: [[-52, 22]] }),
} satisfies ExerciseAnimations;
