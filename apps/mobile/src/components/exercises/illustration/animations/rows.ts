import type {
  ExerciseAnimations,
  FigureAnimation,
} from '@/components/exercises/illustration/animation';
import {
  animateArms,
  CHEST_SUPPORTED,
  SEATED,
} from '@/components/exercises/illustration/derive-animation';
import { createLine } from '@/components/exercises/illustration/supports';

const BARBELL_ROW: FigureAnimation = {
  anchor: 'ankle',
  durationMs: 1000,
  stillIndex: 0,
  equipment: 'barbell',
  keyframes: [
    { spine: [62, 62, 50], arm: [4, 4], leg: [42, -3, 90] },
    { spine: [62, 62, 50], arm: [-78, 8], leg: [42, -3, 90] },
  ],
};

const MACHINE_ROW = animateArms(
  { ...SEATED, supports: ['seat', 'chest-pad'] },
  [-45, 86],
  [80, 86],
  { cableOrigins: [[18, 0]] },
);

export const ROW_ANIMATIONS = {
  'dumbbell-row': {
    anchor: 'ankle',
    durationMs: 1000,
    stillIndex: 0,
    equipment: 'dumbbell',
    keyframes: [
      { spine: [64, 64, 52], arm: [0, 0], leg: [38, 3, 90], farLeg: [9, -37, 90] },
      {
        spine: [64, 64, 52],
        arm: [-92, 2],
        leg: [38, 3, 90],
        farArm: [0, 0],
        farLeg: [9, -37, 90],
      },
    ],
  },
  'barbell-row': BARBELL_ROW,
  'underhand-barbell-row': BARBELL_ROW,
  'pendlay-row': animateArms(
    { body: { spine: [86, 86, 72], leg: [52, -2, 90] } },
    [-100, -8],
    [-4, -4],
  ),
  't-bar-row': {
    ...BARBELL_ROW,
    equipment: 'landmine',
    cableOrigins: [[-56, -2]],
    cableRadius: 1.2,
  },
  'smith-row': BARBELL_ROW,
  'chest-supported-row': animateArms(CHEST_SUPPORTED, [-88, 2], [2, 2]),
  'seated-cable-row': animateArms(
    { supports: ['seat'], body: { spine: [0, 0, 0], leg: [108, 66, 150] } },
    [72, 76],
    [-40, 80],
    { stillIndex: 0, cableOrigins: [[18, 16]] },
  ),
  'machine-row': MACHINE_ROW,
  'iso-lateral-row': MACHINE_ROW,
  'low-row': animateArms({ ...SEATED, supports: ['seat', 'chest-pad'] }, [-45, 70], [56, 62], {
    cableOrigins: [[18, 74]],
  }),
  'high-row': animateArms(SEATED, [-25, 115], [128, 134], { cableOrigins: [[-30, 88]] }),
  'band-row': animateArms(
    { supports: ['floor'], body: { spine: [0, 0, 0], leg: [104, 74, 160] } },
    [62, 66],
    [-40, 80],
    { cableOrigins: [[4, 5]] },
  ),
  'inverted-row': {
    anchor: 'ankle',
    durationMs: 1200,
    stillIndex: 0,
    supports: ['floor'],
    scenery: [createLine(2.2, [-56, 45], [-56, 45]), createLine(1.5, [-56, 45], [-56, -3])],
    keyframes: [
      { spine: [-76, -76, -70], arm: [160, 160], leg: [76, 76, 160] },
      { spine: [-68, -68, -62], arm: [112, 210], leg: [68, 68, 155] },
      { spine: [-60, -60, -55], arm: [95, 231], leg: [60, 60, 150] },
    ],
  },
  'renegade-row': {
    anchor: 'toe',
    durationMs: 1000,
    equipment: 'dumbbells',
    keyframes: [
      { spine: [68, 68, 62], arm: [0, 0], leg: [-64, -72, 5], farArm: [0, 0] },
      { spine: [68, 68, 62], arm: [-112, -5], leg: [-64, -72, 5], farArm: [0, 0] },
    ],
  },
  'band-pull-apart': {
    view: 'front',
    anchor: 'ankle',
    durationMs: 900,
    equipment: 'band',
    keyframes: [
      { spine: [0, 0, 0], arm: [40, 150], leg: [5, 3, 65] },
      { spine: [0, 0, 0], arm: [68, 90], leg: [5, 3, 65] },
    ],
  },
  'farmers-carry': {
    anchor: 'hip',
    durationMs: 1300,
    isCycle: true,
    stillIndex: 0,
    equipment: 'kettlebells',
    keyframes: [
      {
        spine: [3, 3, 2],
        arm: [-17, -14],
        leg: [22, 16, 108],
        farArm: [16, 14],
        farLeg: [-14, -27, 62],
      },
      {
        spine: [3, 3, 2],
        arm: [-17, -14],
        leg: [1, -1, 90],
        farArm: [16, 14],
        farLeg: [16, -34, 62],
        offset: [0, 2],
      },
      {
        spine: [3, 3, 2],
        arm: [-17, -14],
        leg: [-14, -27, 62],
        farArm: [16, 14],
        farLeg: [22, 16, 108],
      },
      {
        spine: [3, 3, 2],
        arm: [-17, -14],
        leg: [16, -34, 62],
        farArm: [16, 14],
        farLeg: [1, -1, 90],
        offset: [0, 2],
      },
    ],
  },
} satisfies ExerciseAnimations;
