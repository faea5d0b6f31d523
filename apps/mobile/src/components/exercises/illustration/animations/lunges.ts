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

const LUNGE: FigureAnimation = {
  anchor: 'ankle',
  durationMs: 1100,
  keyframes: [
    {
      spine: [2, 2, 1],
      arm: [-20, 30],
      leg: [45, 12, 90],
      farArm: [15, 80],
      farLeg: [-8, -68, 25],
    },
    {
      spine: [2, 2, 1],
      arm: [-40, 21],
      leg: [68, -1, 90],
      farArm: [28, 104],
      farLeg: [-4, -87, 22],
    },
    {
      spine: [2, 2, 1],
      arm: [-60, 12],
      leg: [86, -5, 90],
      farArm: [40, 128],
      farLeg: [-6, -105, 20],
    },
  ],
};

const DUMBBELL_LUNGE = holdWeightsAtSides(LUNGE);

const SPLIT_SQUAT: FigureAnimation = {
  anchor: 'ankle',
  durationMs: 1200,
  keyframes: [
    { spine: [8, 8, 5], arm: [15, 120], leg: [28, 3, 90], farLeg: [-30, -88, -75] },
    { spine: [11, 11, 7], arm: [20, 125], leg: [59, -11, 90], farLeg: [-26, -113, -75] },
    { spine: [14, 14, 8], arm: [25, 130], leg: [82, -11, 90], farLeg: [-31, -137, -75] },
  ],
  scenery: [
    createLine(2.4, [-58, 14], [-36, 14]),
    createLine(1.5, [-54, 14], [-54, -1]),
    createLine(1.5, [-40, 14], [-40, -1]),
  ],
};

const STEP_UP: FigureAnimation = {
  anchor: 'ankle',
  durationMs: 1100,
  stillIndex: 0,
  keyframes: [
    {
      spine: [10, 10, 6],
      arm: [-30, 50],
      leg: [88, -11, 90],
      farArm: [30, 110],
      farLeg: [1, -13, 90],
    },
    {
      spine: [18, 18, 11],
      arm: [-10, 50],
      leg: [56, -27, 90],
      farArm: [10, 70],
      farLeg: [1, -34, 45],
    },
    { spine: [0, 0, 0], arm: [20, 90], leg: [4, -4, 90], farArm: [-20, 30], farLeg: [15, -28, 70] },
  ],
  scenery: [createLine(1.6, [-8, -21], [-8, -4], [18, -4], [18, -21], [-8, -21])],
};

export const LUNGE_ANIMATIONS = {
  lunge: LUNGE,
  'jump-lunge': {
    ...LUNGE,
    durationMs: 700,
    supports: ['floor'],
    keyframes: [
      {
        spine: [2, 2, 1],
        arm: [-60, 12],
        leg: [86, -5, 90],
        farArm: [40, 128],
        farLeg: [-6, -105, 20],
      },
      {
        spine: [2, 2, 1],
        arm: [40, 128],
        leg: [48, -8, 60],
        farArm: [-60, 12],
        farLeg: [-22, -75, 0],
        offset: [-6, 12],
      },
    ],
  },
  'dumbbell-lunge': DUMBBELL_LUNGE,
  'dumbbell-reverse-lunge': DUMBBELL_LUNGE,
  'dumbbell-walking-lunge': DUMBBELL_LUNGE,
  'barbell-lunge': holdBarOnBack(LUNGE),
  'split-squat': SPLIT_SQUAT,
  'dumbbell-bulgarian-split-squat': holdWeightsAtSides(SPLIT_SQUAT),
  'static-split-squat': fixArmsToTorso(LUNGE, [-42, 40]),
  'supported-split-squat': {
    ...updateKeyframes(LUNGE, () => ({ arm: [62, 112], farArm: [-42, 40] })),
    supports: ['hand-wall'],
  },
  'dumbbell-split-squat': DUMBBELL_LUNGE,
  'side-lunge': {
    view: 'front',
    anchor: 'ankle',
    durationMs: 1200,
    keyframes: [
      { spine: [0, 0, 0], arm: [25, -115], leg: [38, 37, 70] },
      {
        spine: [0, 0, 0],
        arm: [25, -115],
        leg: [75, -5, 70],
        farLeg: [51, 51, 70],
        offset: [7, 0],
      },
    ],
  },
  'step-up': STEP_UP,
  'dumbbell-step-up': holdWeightsAtSides(STEP_UP),
} satisfies ExerciseAnimations;
