import type {
  ExerciseAnimations,
  FigureAnimation,
} from '@/components/exercises/illustration/animation';
import {
  animateArms,
  LEANING,
  SEATED,
  updateKeyframes,
} from '@/components/exercises/illustration/derive-animation';
import { createLine } from '@/components/exercises/illustration/supports';

const CHIN_UP: FigureAnimation = {
  anchor: 'wrist',
  durationMs: 1300,
  scenery: [createLine(1.6, [-22, 0], [18, 0])],
  keyframes: [
    { spine: [0, 0, -24], arm: [168, 176], leg: [0, -8, 40] },
    { spine: [-6, -6, -16], arm: [95, 195], leg: [8, -15, 40] },
    { spine: [-10, -10, -10], arm: [32, 168], leg: [18, -28, 40] },
  ],
};

const PULL_UP: FigureAnimation = {
  view: 'front',
  anchor: 'wrist',
  durationMs: 1300,
  stillIndex: 2,
  keyframes: [
    { spine: [0, 0, 0], arm: [161, 162], leg: [2, 0, 30] },
    { spine: [0, 0, 0], arm: [114, 196], leg: [3, -1, 30] },
    { spine: [0, 0, 0], arm: [84, 200], leg: [4, -3, 30] },
    { spine: [0, 0, 0], arm: [46, 185], leg: [5, -4, 30] },
  ],
  scenery: [createLine(1.6, [-33, 0], [33, 0])],
};

const SCAPULAR_PULL_UP: FigureAnimation = {
  ...PULL_UP,
  durationMs: 900,
  stillIndex: 1,
  keyframes: [
    { spine: [0, 0, 0], arm: [161, 162], leg: [2, 0, 30], shoulderLift: 6 },
    { spine: [0, 0, 0], arm: [161, 162], leg: [2, 0, 30], shoulderLift: -1 },
  ],
};

const CLOSE_GRIP_LAT_PULLDOWN = animateArms(
  { ...SEATED, body: { spine: [-10, -10, -16], leg: [88, 0, 90] } },
  [152, 162],
  [48, 165],
  { cableOrigins: [[-8, 90]] },
);

export const VERTICAL_PULL_ANIMATIONS = {
  'pull-up': PULL_UP,
  'chin-up': CHIN_UP,
  'neutral-grip-pull-up': CHIN_UP,
  'weighted-pull-up': { ...PULL_UP, pad: { joint: 'knee', offset: [-5.5, 4] } },
  'weighted-chin-up': { ...CHIN_UP, pad: { joint: 'hip', offset: [14, -12] } },
  'assisted-pull-up': { ...PULL_UP, pad: { joint: 'ankle', offset: [0, -8] } },
  'assisted-chin-up': { ...CHIN_UP, pad: { joint: 'ankle', offset: [2, -10] } },
  'band-assisted-pull-up': { ...CHIN_UP, cableOrigins: [[9, 0]], cableJoint: 'ankle' },
  'negative-pull-up': { ...PULL_UP, durationMs: 3000, stillIndex: 3 },
  'scapular-pull-up': SCAPULAR_PULL_UP,
  'dead-hang': {
    ...SCAPULAR_PULL_UP,
    durationMs: 2000,
    keyframes: [
      { spine: [0, 0, 0], arm: [161, 162], leg: [2, 0, 30], shoulderLift: 1 },
      { spine: [0, 0, 0], arm: [161, 162], leg: [2, 0, 30], shoulderLift: 2 },
    ],
  },
  'muscle-up': {
    ...CHIN_UP,
    durationMs: 1700,
    stillIndex: 2,
    keyframes: [
      { spine: [0, 0, -24], arm: [168, 176], leg: [0, -8, 40] },
      { spine: [-14, -14, -10], arm: [28, 150], leg: [30, 15, 60] },
      { spine: [36, 36, 25], arm: [-72, 25], leg: [22, 15, 60] },
      { spine: [14, 14, 8], arm: [-6, 0], leg: [14, 8, 50] },
    ],
  },
  'lat-pulldown': {
    view: 'front',
    anchor: 'hip',
    durationMs: 1200,
    stillIndex: 1,
    equipment: 'bar',
    cableOrigins: [[0, 66]],
    keyframes: [
      { spine: [0, 0, 0], arm: [151, 165], leg: [62, -4, 65] },
      { spine: [0, 0, 0], arm: [108, 187], leg: [62, -4, 65] },
      { spine: [0, 0, 0], arm: [77, 184], leg: [62, -4, 65] },
      { spine: [0, 0, 0], arm: [43, 164], leg: [62, -4, 65] },
    ],
    scenery: [
      createLine(2.4, [-11, -9], [11, -9]),
      createLine(1.6, [0, -9], [0, -30]),
      createLine(1.8, [-10, 66], [10, 66]),
    ],
  },
  'close-grip-lat-pulldown': CLOSE_GRIP_LAT_PULLDOWN,
  'underhand-lat-pulldown': CLOSE_GRIP_LAT_PULLDOWN,
  'single-arm-lat-pulldown': updateKeyframes(CLOSE_GRIP_LAT_PULLDOWN, () => ({ farArm: [20, 60] })),
  'machine-lat-pulldown': CLOSE_GRIP_LAT_PULLDOWN,
  'band-lat-pulldown': CLOSE_GRIP_LAT_PULLDOWN,
  'straight-arm-pulldown': animateArms(LEANING, [8, 10], [100, 104], { cableOrigins: [[52, 90]] }),
} satisfies ExerciseAnimations;
