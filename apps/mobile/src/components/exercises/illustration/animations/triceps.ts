import type {
  ExerciseAnimations,
  FigureAnimation,
} from '@/components/exercises/illustration/animation';
import {
  animateArms,
  createReclinedStance,
  HINGED,
  LEANING,
  updateKeyframes,
} from '@/components/exercises/illustration/derive-animation';
import { CURL_ANIMATIONS } from './curls';

const TRICEPS_EXTENSION: FigureAnimation = {
  anchor: 'ankle',
  durationMs: 1100,
  equipment: 'dumbbell',
  keyframes: [
    { spine: [0, 4, 34], arm: [200, 186], leg: [5, 3, 90], farLeg: [-7, -9, 90] },
    { spine: [0, 4, 34], arm: [204, 290], leg: [5, 3, 90], farLeg: [-7, -9, 90] },
  ],
};

const TRICEPS_PUSHDOWN = animateArms(
  { body: { spine: [12, 12, 7], leg: [12, -4, 90] } },
  [8, 25],
  [8, 116],
  { cableOrigins: [[25, 88]] },
);

export const TRICEPS_ANIMATIONS = {
  'triceps-extension': TRICEPS_EXTENSION,
  'single-arm-triceps-extension': updateKeyframes(TRICEPS_EXTENSION, () => ({ farArm: [-40, 40] })),
  'overhead-cable-extension': animateArms(LEANING, [128, 130], [136, 250], {
    stillIndex: 0,
    cableOrigins: [[-34, 70]],
  }),
  'triceps-pushdown': TRICEPS_PUSHDOWN,
  'single-arm-pushdown': updateKeyframes(TRICEPS_PUSHDOWN, () => ({ farArm: [-40, 30] })),
  'cable-triceps-extension': animateArms(LEANING, [45, 50], [48, 140], {
    cableOrigins: [[38, 92]],
  }),
  'machine-triceps-extension': CURL_ANIMATIONS['preacher-curl'],
  'skull-crusher': animateArms(createReclinedStance(90), [190, 186], [192, 262]),
  'triceps-kickback': animateArms(HINGED, [-84, 0], [-88, -92], { cableOrigins: [[42, 6]] }),
} satisfies ExerciseAnimations;
