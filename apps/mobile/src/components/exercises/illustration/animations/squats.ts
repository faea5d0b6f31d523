import type {
  ExerciseAnimations,
  FigureAnimation,
} from '@/components/exercises/illustration/animation';
import {
  fixArmsToTorso,
  holdBarOnBack,
  holdWeightsAtSides,
  updateKeyframes,
} from '@/components/exercises/illustration/derive-animation';
import { createLine } from '@/components/exercises/illustration/supports';

const SQUAT: FigureAnimation = {
  anchor: 'ankle',
  durationMs: 1000,
  keyframes: [
    { spine: [0, 0, 0], arm: [4, 10], leg: [4, -4, 90] },
    { spine: [11, 11, 7], arm: [29, 35], leg: [38, -27, 90] },
    { spine: [38, 38, 23], arm: [88, 92], leg: [88, -26, 90] },
  ],
};

const BACK_SQUAT: FigureAnimation = {
  view: 'front',
  anchor: 'ankle',
  durationMs: 1300,
  stillIndex: 2,
  equipment: 'barbell',
  keyframes: [
    { spine: [0, 0, 0], arm: [48, 172], leg: [14, 10, 70] },
    { spine: [0, 0, 0], arm: [48, 172], leg: [52, -24, 70] },
    { spine: [0, 0, 0], arm: [48, 172], leg: [80, -26, 70] },
  ],
};

const CHAIR_SQUAT: FigureAnimation = { ...SQUAT, supports: ['seat'] };

const GOBLET_SQUAT: FigureAnimation = {
  anchor: 'ankle',
  durationMs: 1200,
  equipment: 'kettlebell-at-chest',
  keyframes: [
    { spine: [0, 0, 0], arm: [25, 140], leg: [4, -4, 90] },
    { spine: [7, 7, 4], arm: [28, 140], leg: [38, -29, 90] },
    { spine: [24, 24, 14], arm: [35, 140], leg: [88, -32, 90] },
  ],
};

const SUMO_SQUAT: FigureAnimation = {
  view: 'front',
  anchor: 'ankle',
  durationMs: 1200,
  keyframes: [
    { spine: [0, 0, 0], arm: [45, -45], leg: [26, 22, 70] },
    { spine: [0, 0, 0], arm: [45, -45], leg: [80, -8, 70] },
  ],
};

const SUPPORTED_SQUAT: FigureAnimation = {
  anchor: 'ankle',
  durationMs: 1100,
  supports: ['hand-wall'],
  keyframes: [
    { spine: [0, 0, 0], arm: [45, 100], leg: [4, -4, 90] },
    { spine: [18, 18, 11], arm: [52, 132], leg: [44, -27, 90] },
    { spine: [38, 38, 23], arm: [110, 150], leg: [88, -26, 90] },
  ],
};

const LEG_PRESS: FigureAnimation = {
  anchor: 'hip',
  durationMs: 1300,
  stillIndex: 1,
  equipment: 'foot-plate',
  keyframes: [
    { spine: [-58, -58, -35], arm: [10, 80], leg: [143, 117, 220] },
    { spine: [-58, -58, -35], arm: [10, 80], leg: [168, 91, 220] },
    { spine: [-58, -58, -35], arm: [10, 80], leg: [182, 76, 220] },
  ],
  scenery: [
    createLine(2.4, [-37, 13], [-2, -9], [10, -5]),
    createLine(1.5, [-22, 2], [-26, -18], [50, -18], [50, 26], [14, -16]),
  ],
};

export const SQUAT_ANIMATIONS = {
  squat: SQUAT,
  'supported-squat': SUPPORTED_SQUAT,
  'chair-squat': CHAIR_SQUAT,
  'back-squat': BACK_SQUAT,
  'front-squat': {
    anchor: 'ankle',
    durationMs: 1300,
    equipment: 'barbell',
    keyframes: [
      { spine: [0, 0, -8], arm: [45, 172], leg: [4, -4, 90] },
      { spine: [5, 5, -6], arm: [46, 172], leg: [39, -29, 90] },
      { spine: [18, 16, 0], arm: [48, 172], leg: [90, -29, 90] },
    ],
  },
  'pause-squat': BACK_SQUAT,
  'box-squat': holdBarOnBack(CHAIR_SQUAT),
  'goblet-squat': GOBLET_SQUAT,
  'dumbbell-goblet-squat': { ...GOBLET_SQUAT, equipment: 'dumbbell' },
  'dumbbell-squat': holdWeightsAtSides(SQUAT),
  'sumo-squat': SUMO_SQUAT,
  'dumbbell-sumo-squat': { ...fixArmsToTorso(SUMO_SQUAT, [14, -44]), equipment: 'dumbbell' },
  'smith-squat': BACK_SQUAT,
  'machine-squat': {
    anchor: 'ankle',
    durationMs: 1300,
    pad: { joint: 'shoulder', offset: [3, 7] },
    scenery: [
      createLine(2.4, [-43, 70], [-10, -1]),
      createLine(1.5, [-36, 55], [-36, -5], [14, -5]),
    ],
    keyframes: [
      { spine: [-25, -25, -20], arm: [50, 175], leg: [30, 22, 90] },
      { spine: [-25, -25, -20], arm: [50, 175], leg: [62, -10, 90] },
      { spine: [-25, -25, -20], arm: [50, 175], leg: [86, -32, 90] },
    ],
  },
  'belt-squat': {
    ...SUPPORTED_SQUAT,
    scenery: [createLine(1.5, [-22, -4], [30, -4])],
    pad: { joint: 'hip', offset: [3, -12] },
  },
  'pistol-squat': {
    anchor: 'ankle',
    durationMs: 1400,
    keyframes: [
      { spine: [0, 0, 0], arm: [70, 80], leg: [4, -4, 90], farLeg: [30, 28, 110] },
      { spine: [42, 42, 25], arm: [88, 92], leg: [98, -34, 90], farLeg: [86, 86, 150] },
    ],
  },
  'box-pistol-squat': {
    anchor: 'ankle',
    durationMs: 1400,
    supports: ['seat'],
    keyframes: [
      { spine: [0, 0, 0], arm: [70, 80], leg: [4, -4, 90], farLeg: [30, 28, 110] },
      { spine: [34, 34, 20], arm: [88, 92], leg: [86, -16, 90], farLeg: [78, 76, 140] },
    ],
  },
  'jump-squat': {
    anchor: 'ankle',
    durationMs: 800,
    keyframes: [
      { spine: [42, 42, 25], arm: [-62, -40], leg: [83, -26, 90] },
      { spine: [10, 10, 6], arm: [20, 50], leg: [10, -8, 90] },
      {
        spine: [0, 0, 0],
        arm: [105, 150],
        leg: [22, -32, 20],
        farArm: [120, 160],
        farLeg: [4, -20, 25],
        offset: [-3, 18],
      },
    ],
    scenery: [createLine(1, [-18, -4], [22, -4])],
  },
  'wall-sit': {
    anchor: 'ankle',
    durationMs: 1800,
    keyframes: [
      { spine: [0, 0, 0], arm: [80, 84], leg: [90, 0, 90] },
      { spine: [0, 0, 0], arm: [88, 92], leg: [90, 0, 90] },
    ],
    scenery: [createLine(1.6, [-28, 68], [-28, -4], [14, -4])],
  },
  'leg-press': LEG_PRESS,
  'seated-leg-press': {
    anchor: 'hip',
    durationMs: 1300,
    stillIndex: 0,
    equipment: 'foot-plate',
    supports: ['seat', 'backrest'],
    keyframes: [
      { spine: [-22, -22, -12], arm: [5, 70], leg: [142, 48, 175] },
      { spine: [-22, -22, -12], arm: [5, 70], leg: [102, 84, 175] },
    ],
  },
  'single-leg-press': updateKeyframes(LEG_PRESS, () => ({ farLeg: [115, 15, 90] })),
} satisfies ExerciseAnimations;
