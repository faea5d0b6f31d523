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
import { SQUAT_ANIMATIONS } from './squats';

const LEG_EXTENSION: FigureAnimation = {
  anchor: 'hip',
  durationMs: 1000,
  supports: ['seat', 'backrest'],
  pad: { joint: 'ankle', offset: [0, 6] },
  keyframes: [
    { spine: [-12, -12, -6], arm: [5, 25], leg: [88, -5, 85] },
    { spine: [-12, -12, -6], arm: [5, 25], leg: [88, 74, 150] },
  ],
};

const CALF_RAISE: FigureAnimation = {
  anchor: 'toe',
  durationMs: 800,
  keyframes: [
    { spine: [0, 0, 0], arm: [42, 108], leg: [4, -4, 90] },
    { spine: [0, 0, 0], arm: [28, 84], leg: [4, -4, 37] },
  ],
  scenery: [createLine(1.4, [-19, -4], [20, -4], [20, 72])],
};

const DUMBBELL_CALF_RAISE: FigureAnimation = {
  ...holdWeightsAtSides(CALF_RAISE),
  scenery: [],
  supports: ['floor'],
};

const BARBELL_CALF_RAISE = holdBarOnBack(DUMBBELL_CALF_RAISE);

const HIP_ABDUCTION: FigureAnimation = {
  view: 'front',
  anchor: 'hip',
  durationMs: 1000,
  supports: ['seat'],
  pad: { joint: 'knee', offset: [8, 0] },
  keyframes: [
    { spine: [0, 0, 0], arm: [20, 5], leg: [28, 0, 65] },
    { spine: [0, 0, 0], arm: [20, 5], leg: [72, 4, 65] },
  ],
};

const CABLE_GLUTE_KICKBACK: FigureAnimation = {
  anchor: 'hip',
  durationMs: 1000,
  cableOrigins: [[42, -40]],
  cableJoint: 'ankle',
  keyframes: [
    { spine: [35, 35, 25], arm: [40, 100], leg: [12, -8, 85], farLeg: [10, -4, 90] },
    { spine: [35, 35, 25], arm: [40, 100], leg: [-55, -62, 20], farLeg: [10, -4, 90] },
  ],
};

export const LEG_ISOLATION_ANIMATIONS = {
  'leg-extension': LEG_EXTENSION,
  'single-leg-extension': updateKeyframes(LEG_EXTENSION, () => ({ farLeg: [88, -5, 85] })),
  'leg-curl': {
    anchor: 'hip',
    durationMs: 1000,
    equipment: 'ankle-pad',
    keyframes: [
      { spine: [90, 90, 80], arm: [20, 80], leg: [-88, -92, -10] },
      { spine: [90, 90, 80], arm: [20, 80], leg: [-88, -185, -110] },
    ],
    scenery: [
      createLine(2.4, [-22, -8], [34, -8]),
      createLine(1.5, [-18, -8], [-18, -25]),
      createLine(1.5, [30, -8], [30, -25]),
    ],
  },
  'seated-leg-curl': {
    anchor: 'hip',
    durationMs: 1000,
    equipment: 'ankle-pad',
    supports: ['seat', 'backrest'],
    pad: { joint: 'knee', offset: [-4, 8] },
    keyframes: [
      { spine: [-12, -12, -6], arm: [5, 25], leg: [88, 80, 160] },
      { spine: [-12, -12, -6], arm: [5, 25], leg: [88, -5, 85] },
    ],
  },
  'standing-leg-curl': {
    anchor: 'hip',
    durationMs: 1000,
    equipment: 'ankle-pad',
    supports: ['hand-wall'],
    keyframes: [
      { spine: [12, 12, 8], arm: [20, 100], leg: [0, -8, 80], farLeg: [0, 0, 90] },
      { spine: [12, 12, 8], arm: [20, 100], leg: [0, -105, -20], farLeg: [0, 0, 90] },
    ],
  },
  'nordic-curl': {
    anchor: 'knee',
    durationMs: 1600,
    supports: ['floor'],
    pad: { joint: 'ankle', offset: [2, 6] },
    keyframes: [
      { spine: [0, 0, 0], arm: [20, 130], leg: [0, -90, -80] },
      { spine: [52, 52, 46], arm: [-10, 95], leg: [-52, -90, -80] },
    ],
  },
  'calf-raise': CALF_RAISE,
  'single-leg-calf-raise': updateKeyframes(CALF_RAISE, () => ({ farLeg: [0, -80, -10] })),
  'dumbbell-calf-raise': DUMBBELL_CALF_RAISE,
  'barbell-calf-raise': BARBELL_CALF_RAISE,
  'smith-calf-raise': BARBELL_CALF_RAISE,
  'machine-calf-raise': {
    ...fixArmsToTorso(DUMBBELL_CALF_RAISE, [50, 170]),
    pad: { joint: 'shoulder', offset: [-5, 6] },
  },
  'seated-calf-raise': {
    anchor: 'toe',
    durationMs: 800,
    supports: ['seat'],
    pad: { joint: 'knee', offset: [-3, 8] },
    keyframes: [
      { spine: [0, 0, 0], arm: [20, 80], leg: [90, 0, 100] },
      { spine: [0, 0, 0], arm: [22, 95], leg: [105, 0, 45] },
    ],
  },
  'calf-press': {
    ...SQUAT_ANIMATIONS['seated-leg-press'],
    durationMs: 800,
    keyframes: [
      { spine: [-22, -22, -12], arm: [5, 70], leg: [97, 92, 195] },
      { spine: [-22, -22, -12], arm: [5, 70], leg: [97, 92, 145] },
    ],
  },
  'hip-abduction': HIP_ABDUCTION,
  'hip-adduction': { ...HIP_ABDUCTION, pad: { joint: 'knee', offset: [-7, -6] } },
  'glute-kickback': {
    anchor: 'hip',
    durationMs: 1000,
    supports: ['floor'],
    keyframes: [
      { spine: [75, 75, 68], arm: [0, 0], leg: [0, -93, -80], farLeg: [0, -93, -80] },
      { spine: [75, 75, 68], arm: [0, 0], leg: [-100, -170, -90], farLeg: [0, -93, -80] },
    ],
  },
  'cable-glute-kickback': CABLE_GLUTE_KICKBACK,
  'machine-glute-kickback': CABLE_GLUTE_KICKBACK,
} satisfies ExerciseAnimations;
