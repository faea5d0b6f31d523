import type {
  ExerciseAnimations,
  FigureAnimation,
} from '@/components/exercises/illustration/animation';
import {
  fixArmsToTorso,
  holdBarOnBack,
  updateKeyframes,
} from '@/components/exercises/illustration/derive-animation';
import { createLine } from '@/components/exercises/illustration/supports';

const DEADLIFT: FigureAnimation = {
  anchor: 'ankle',
  durationMs: 1300,
  equipment: 'barbell',
  keyframes: [
    { spine: [0, 0, 0], arm: [10, 10], leg: [4, -4, 90] },
    { spine: [48, 48, 29], arm: [0, 0], leg: [42, -3, 90] },
    { spine: [60, 60, 46], arm: [8, 8], leg: [74, -6, 90] },
  ],
};

const ROMANIAN_DEADLIFT: FigureAnimation = {
  anchor: 'ankle',
  durationMs: 1300,
  equipment: 'barbell',
  keyframes: [
    { spine: [0, 0, 0], arm: [10, 10], leg: [4, -4, 90] },
    { spine: [39, 39, 33], arm: [1, 1], leg: [22, -4, 90] },
    { spine: [78, 78, 66], arm: [-8, -8], leg: [30, 7, 90] },
  ],
};

const GLUTE_BRIDGE: FigureAnimation = {
  anchor: 'shoulder',
  durationMs: 1100,
  keyframes: [
    { spine: [-90, -90, -90], arm: [84, 90], leg: [139, 20, 90] },
    { spine: [-106, -106, -90], arm: [84, 90], leg: [117, 12, 90] },
    { spine: [-121, -121, -90], arm: [84, 90], leg: [98, 11, 90] },
  ],
  scenery: [createLine(1, [-21, -7], [60, -7])],
};

const HIP_THRUST: FigureAnimation = {
  anchor: 'shoulder',
  durationMs: 1100,
  equipment: 'barbell',
  keyframes: [
    { spine: [-52, -52, -35], arm: [28, 106], leg: [128, 27, 90] },
    { spine: [-71, -71, -52], arm: [55, 119], leg: [108, 8, 90], offset: [-1, 0] },
    { spine: [-90, -90, -68], arm: [84, 129], leg: [86, -3, 90] },
  ],
  scenery: [
    createLine(2.4, [-18, -8], [2, -8]),
    createLine(1.5, [-14, -8], [-14, -23]),
    createLine(1.5, [-2, -8], [-2, -23]),
  ],
};

export const HINGE_ANIMATIONS = {
  deadlift: DEADLIFT,
  'sumo-deadlift': {
    view: 'front',
    anchor: 'ankle',
    durationMs: 1300,
    keyframes: [
      { spine: [0, 0, 0], arm: [14, 6], leg: [28, 22, 70] },
      { spine: [0, 0, 0], arm: [14, 6], leg: [72, -2, 70] },
    ],
  },
  'deficit-deadlift': { ...DEADLIFT, scenery: [createLine(2.4, [-8, -5], [12, -5])] },
  'rack-pull': {
    anchor: 'ankle',
    durationMs: 1100,
    supports: ['hand-rail'],
    keyframes: [
      { spine: [0, 0, 0], arm: [10, 10], leg: [4, -4, 90] },
      { spine: [48, 48, 29], arm: [0, 0], leg: [42, -3, 90] },
    ],
  },
  'romanian-deadlift': ROMANIAN_DEADLIFT,
  'single-leg-romanian-deadlift': {
    anchor: 'ankle',
    durationMs: 1400,
    keyframes: [
      { spine: [0, 0, 0], arm: [8, 8], leg: [4, -4, 90], farLeg: [-8, -20, 60] },
      { spine: [78, 78, 66], arm: [0, 0], leg: [16, 2, 90], farLeg: [-78, -80, 5] },
    ],
  },
  'good-morning': holdBarOnBack(ROMANIAN_DEADLIFT),
  'bodyweight-good-morning': fixArmsToTorso(ROMANIAN_DEADLIFT, [115, 250]),
  'cable-pull-through': {
    anchor: 'ankle',
    durationMs: 1200,
    cableOrigins: [[-48, 2]],
    keyframes: [
      { spine: [0, 0, 0], arm: [10, 10], leg: [4, -4, 90] },
      { spine: [66, 66, 50], arm: [-38, -42], leg: [42, -2, 90] },
    ],
  },
  'kettlebell-swing': {
    anchor: 'ankle',
    durationMs: 850,
    equipment: 'kettlebell',
    keyframes: [
      { spine: [66, 66, 50], arm: [-38, -42], leg: [50, -6, 90] },
      { spine: [20, 20, 12], arm: [20, 20], leg: [21, -7, 90] },
      { spine: [-4, -4, -2], arm: [82, 86], leg: [4, -4, 90] },
    ],
  },
  'glute-bridge': GLUTE_BRIDGE,
  'single-leg-glute-bridge': updateKeyframes(GLUTE_BRIDGE, () => ({ farLeg: [135, 135, 200] })),
  'barbell-glute-bridge': updateKeyframes(GLUTE_BRIDGE, ({ spine: [lean] }) => ({
    arm: [-lean, 40 - lean],
  })),
  'hip-thrust': HIP_THRUST,
  'machine-hip-thrust': { ...HIP_THRUST, pad: { joint: 'hip', offset: [2, 9] } },
  'single-leg-hip-thrust': updateKeyframes(HIP_THRUST, () => ({ farLeg: [150, 85, 150] })),
  'back-extension': {
    anchor: 'hip',
    durationMs: 1300,
    stillIndex: 1,
    scenery: [
      createLine(2.8, [-1, -11], [7, -4]),
      createLine(1.5, [3, -8], [3, -38], [-36, -38], [-28, -36]),
    ],
    keyframes: [
      { spine: [122, 128, 128], arm: [-100, 40], leg: [-45, -45, 45] },
      { spine: [75, 75, 70], arm: [-52, 88], leg: [-45, -45, 45] },
      { spine: [45, 45, 42], arm: [-22, 118], leg: [-45, -45, 45] },
    ],
  },
  'machine-back-extension': {
    anchor: 'hip',
    durationMs: 1200,
    supports: ['seat'],
    pad: { joint: 'shoulder', offset: [-9, -3] },
    keyframes: [
      { spine: [38, 38, 30], arm: [-15, 120], leg: [88, 10, 90] },
      { spine: [-22, -22, -15], arm: [45, 180], leg: [88, 10, 90] },
    ],
  },
} satisfies ExerciseAnimations;
