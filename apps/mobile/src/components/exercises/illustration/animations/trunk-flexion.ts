import type {
  ExerciseAnimations,
  FigureAnimation,
} from '@/components/exercises/illustration/animation';
import { rotateFigure } from '@/components/exercises/illustration/derive-animation';
import { createLine } from '@/components/exercises/illustration/supports';

const SIT_UP: FigureAnimation = {
  anchor: 'hip',
  durationMs: 1200,
  stillIndex: 1,
  keyframes: [
    { spine: [-90, -88, -82], arm: [118, 120], leg: [128, 37, 90] },
    { spine: [-48, -32, -16], arm: [96, 100], leg: [128, 37, 90] },
    { spine: [-18, 2, 14], arm: [92, 94], leg: [128, 37, 90] },
  ],
};

const CRUNCH: FigureAnimation = {
  anchor: 'hip',
  durationMs: 800,
  keyframes: [
    { spine: [-90, -88, -82], arm: [110, 105], leg: [128, 37, 90] },
    { spine: [-84, -52, -30], arm: [116, 120], leg: [128, 37, 90] },
  ],
  scenery: [createLine(1, [-46, -7], [40, -7])],
};

const DECLINE_SIT_UP: FigureAnimation = {
  ...rotateFigure(SIT_UP, 18),
  scenery: [
    createLine(2.4, [-40, -21], [8, -6]),
    createLine(1.5, [2, -8], [2, -28]),
    createLine(1.5, [-34, -20], [-34, -28]),
  ],
  pad: { joint: 'ankle', offset: [4, 6] },
};

const HANGING_KNEE_RAISE: FigureAnimation = {
  anchor: 'wrist',
  durationMs: 1100,
  keyframes: [
    { spine: [0, 0, -34], arm: [170, 176], leg: [0, -5, 40] },
    { spine: [-16, -2, -34], arm: [170, 176], leg: [108, 10, 60] },
  ],
  scenery: [createLine(1.6, [-26, 0], [22, 0])],
};

const CAPTAINS_CHAIR_KNEE_RAISE: FigureAnimation = {
  anchor: 'elbow',
  durationMs: 1100,
  supports: ['backrest'],
  scenery: [createLine(2.2, [-8, -5], [18, -5])],
  keyframes: [
    { spine: [0, 0, 0], arm: [0, 90], leg: [0, -5, 50] },
    { spine: [-4, 0, 0], arm: [0, 90], leg: [88, 5, 60] },
  ],
};

export const TRUNK_FLEXION_ANIMATIONS = {
  'sit-up': SIT_UP,
  'decline-sit-up': DECLINE_SIT_UP,
  crunch: CRUNCH,
  'decline-crunch': {
    ...rotateFigure(CRUNCH, 18),
    scenery: DECLINE_SIT_UP.scenery,
    pad: DECLINE_SIT_UP.pad,
  },
  'cable-crunch': {
    anchor: 'knee',
    durationMs: 1000,
    cableOrigins: [[34, 76]],
    keyframes: [
      { spine: [15, 25, 30], arm: [35, 170], leg: [10, -90, -80] },
      { spine: [34, 66, 84], arm: [8, 140], leg: [14, -90, -80] },
    ],
  },
  'machine-crunch': {
    anchor: 'hip',
    durationMs: 1000,
    supports: ['seat'],
    pad: { joint: 'shoulder', offset: [7, -8] },
    keyframes: [
      { spine: [-5, -5, 0], arm: [50, 165], leg: [88, 0, 90] },
      { spine: [12, 48, 62], arm: [10, 125], leg: [88, 0, 90] },
    ],
  },
  'bicycle-crunch': {
    anchor: 'hip',
    durationMs: 750,
    stillIndex: 0,
    keyframes: [
      {
        spine: [-72, -44, -26],
        arm: [-75, -190],
        leg: [172, 75, 140],
        farArm: [-75, -190],
        farLeg: [104, 100, 160],
      },
      {
        spine: [-72, -44, -26],
        arm: [-75, -190],
        leg: [104, 100, 160],
        farArm: [-75, -190],
        farLeg: [172, 75, 140],
      },
    ],
    scenery: [createLine(1, [-40, -7], [44, -7])],
  },
  'reverse-crunch': {
    anchor: 'shoulder',
    durationMs: 1000,
    supports: ['floor'],
    keyframes: [
      { spine: [-90, -90, -90], arm: [82, 90], leg: [172, 85, 150] },
      { spine: [-128, -102, -90], arm: [82, 90], leg: [222, 120, 185] },
    ],
  },
  'v-up': {
    anchor: 'hip',
    durationMs: 1000,
    supports: ['floor'],
    keyframes: [
      { spine: [-88, -88, -84], arm: [262, 262], leg: [93, 93, 140] },
      { spine: [-42, -32, -20], arm: [118, 120], leg: [142, 142, 180] },
    ],
  },
  'leg-raise': {
    anchor: 'hip',
    durationMs: 1300,
    stillIndex: 1,
    keyframes: [
      { spine: [-90, -90, -90], arm: [84, 90], leg: [95, 95, 150] },
      { spine: [-90, -90, -90], arm: [84, 90], leg: [135, 135, 190] },
      { spine: [-90, -90, -90], arm: [84, 90], leg: [172, 172, 235] },
    ],
    scenery: [createLine(1, [-47, -7], [42, -7])],
  },
  'flutter-kick': {
    anchor: 'hip',
    durationMs: 350,
    supports: ['floor'],
    keyframes: [
      { spine: [-90, -84, -65], arm: [80, 90], leg: [98, 98, 130], farLeg: [118, 118, 150] },
      { spine: [-90, -84, -65], arm: [80, 90], leg: [118, 118, 150], farLeg: [98, 98, 130] },
    ],
  },
  'hanging-knee-raise': HANGING_KNEE_RAISE,
  'captains-chair-knee-raise': CAPTAINS_CHAIR_KNEE_RAISE,
  'hanging-leg-raise': {
    ...HANGING_KNEE_RAISE,
    keyframes: [
      { spine: [0, 0, -34], arm: [170, 176], leg: [0, -5, 40] },
      { spine: [-16, -2, -34], arm: [170, 176], leg: [96, 96, 140] },
    ],
  },
  'captains-chair-leg-raise': {
    ...CAPTAINS_CHAIR_KNEE_RAISE,
    keyframes: [
      { spine: [0, 0, 0], arm: [0, 90], leg: [0, -5, 50] },
      { spine: [-4, 0, 0], arm: [0, 90], leg: [86, 86, 135] },
    ],
  },
  'russian-twist': {
    anchor: 'hip',
    durationMs: 700,
    stillIndex: 1,
    supports: ['floor'],
    keyframes: [
      { spine: [-38, -30, -14], arm: [5, 50], leg: [128, 62, 120] },
      { spine: [-38, -34, -16], arm: [58, 112], leg: [128, 62, 120] },
      { spine: [-38, -40, -26], arm: [85, 150], leg: [128, 62, 120] },
    ],
  },
  'cable-twist': {
    view: 'front',
    anchor: 'ankle',
    durationMs: 1100,
    cableOrigins: [[50, 86]],
    keyframes: [
      { spine: [-4, -8, -6], arm: [-52, -58], leg: [14, 12, 70], farArm: [26, 30] },
      { spine: [4, 8, 6], arm: [108, 118], leg: [14, 12, 70], farArm: [-92, -112] },
    ],
  },
  'torso-rotation': {
    view: 'front',
    anchor: 'hip',
    durationMs: 1100,
    supports: ['seat'],
    pad: { joint: 'knee', offset: [-7, -6] },
    keyframes: [
      { spine: [0, -4, -4], arm: [-15, -125], leg: [62, -4, 65], farArm: [55, 140] },
      { spine: [0, 4, 4], arm: [55, 140], leg: [62, -4, 65], farArm: [-15, -125] },
    ],
  },
  'side-bend': {
    view: 'front',
    anchor: 'ankle',
    durationMs: 1200,
    equipment: 'dumbbell',
    keyframes: [
      { spine: [0, 0, 0], arm: [14, 10], leg: [9, 7, 68], farArm: [125, 255] },
      { spine: [10, 28, 32], arm: [4, 2], leg: [9, 7, 68], farArm: [153, 283] },
    ],
  },
} satisfies ExerciseAnimations;
