import type {
  ExerciseAnimations,
  FigureAnimation,
} from '@/components/exercises/illustration/animation';

const CLEAN: FigureAnimation = {
  anchor: 'ankle',
  durationMs: 1700,
  stillIndex: 2,
  keyframes: [
    { spine: [60, 60, 46], arm: [8, 8], leg: [74, -6, 90] },
    { spine: [-6, -6, -4], arm: [-40, 55], leg: [4, -4, 55], offset: [0, 4] },
    { spine: [18, 16, 0], arm: [48, 172], leg: [90, -29, 90] },
    { spine: [0, 0, -8], arm: [45, 172], leg: [4, -4, 90] },
  ],
};

const POWER_SNATCH: FigureAnimation = {
  ...CLEAN,
  keyframes: [
    { spine: [60, 60, 46], arm: [8, 8], leg: [74, -6, 90] },
    { spine: [-6, -6, -4], arm: [-40, 55], leg: [4, -4, 55], offset: [0, 4] },
    { spine: [12, 12, 24], arm: [188, 186], leg: [42, -26, 90] },
    { spine: [0, 0, 16], arm: [186, 184], leg: [4, -4, 90] },
  ],
};

export const OLYMPIC_LIFT_ANIMATIONS = {
  clean: CLEAN,
  'power-clean': {
    ...CLEAN,
    keyframes: [
      { spine: [60, 60, 46], arm: [8, 8], leg: [74, -6, 90] },
      { spine: [-6, -6, -4], arm: [-40, 55], leg: [4, -4, 55], offset: [0, 4] },
      { spine: [8, 8, -4], arm: [46, 172], leg: [42, -26, 90] },
      { spine: [0, 0, -8], arm: [45, 172], leg: [4, -4, 90] },
    ],
  },
  'hang-clean': {
    ...CLEAN,
    stillIndex: 1,
    keyframes: [
      { spine: [42, 42, 26], arm: [-6, -6], leg: [36, -3, 90] },
      { spine: [-6, -6, -4], arm: [-40, 55], leg: [4, -4, 55], offset: [0, 4] },
      { spine: [8, 8, -4], arm: [46, 172], leg: [42, -26, 90] },
      { spine: [0, 0, -8], arm: [45, 172], leg: [4, -4, 90] },
    ],
  },
  snatch: {
    ...CLEAN,
    keyframes: [
      { spine: [60, 60, 46], arm: [8, 8], leg: [74, -6, 90] },
      { spine: [-6, -6, -4], arm: [-40, 55], leg: [4, -4, 55], offset: [0, 4] },
      { spine: [24, 22, 30], arm: [188, 186], leg: [90, -29, 90] },
      { spine: [0, 0, 16], arm: [186, 184], leg: [4, -4, 90] },
    ],
  },
  'power-snatch': POWER_SNATCH,
  'kettlebell-snatch': POWER_SNATCH,
  'clean-and-jerk': {
    anchor: 'ankle',
    durationMs: 2200,
    keyframes: [
      { spine: [60, 60, 46], arm: [8, 8], leg: [74, -6, 90] },
      { spine: [18, 16, 0], arm: [48, 172], leg: [90, -29, 90] },
      { spine: [0, 0, -8], arm: [45, 172], leg: [4, -4, 90] },
      {
        spine: [0, 0, 18],
        arm: [186, 184],
        leg: [52, 0, 90],
        farLeg: [-22, -55, 35],
        offset: [14, 0],
      },
    ],
  },
  thruster: {
    anchor: 'ankle',
    durationMs: 1200,
    stillIndex: 0,
    keyframes: [
      { spine: [18, 16, 0], arm: [48, 172], leg: [90, -29, 90] },
      { spine: [0, 0, -8], arm: [45, 172], leg: [4, -4, 90] },
      { spine: [0, 0, 14], arm: [182, 182], leg: [4, -4, 90] },
    ],
  },
} satisfies ExerciseAnimations;
