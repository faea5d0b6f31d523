import type {
  ExerciseAnimations,
  FigureAnimation,
} from '@/components/exercises/illustration/animation';
import {
  animateArms,
  createReclinedStance,
  mirrorPoint,
  SEATED_FRONT,
  STANDING,
  STANDING_FRONT,
  updateKeyframes,
} from '@/components/exercises/illustration/derive-animation';

const SEATED_SHOULDER_PRESS = animateArms(SEATED_FRONT, [70, 180], [158, 176]);

const OVERHEAD_PRESS: FigureAnimation = {
  view: 'front',
  anchor: 'ankle',
  durationMs: 1200,
  equipment: 'barbell',
  keyframes: [
    { spine: [0, 0, 0], arm: [38, 172], leg: [5, 3, 65] },
    { spine: [0, 0, 0], arm: [78, 194], leg: [5, 3, 65] },
    { spine: [0, 0, 0], arm: [111, 194], leg: [5, 3, 65] },
    { spine: [0, 0, 0], arm: [153, 170], leg: [5, 3, 65] },
  ],
};

const SHOULDER_PRESS: FigureAnimation = {
  view: 'front',
  anchor: 'ankle',
  durationMs: 1000,
  stillIndex: 0,
  equipment: 'dumbbells',
  keyframes: [
    { spine: [0, 0, 0], arm: [75, 178], leg: [5, 3, 65] },
    { spine: [0, 0, 0], arm: [162, 180], leg: [5, 3, 65] },
  ],
};

const LATERAL_RAISE: FigureAnimation = {
  view: 'front',
  anchor: 'ankle',
  durationMs: 1100,
  equipment: 'dumbbells',
  keyframes: [
    { spine: [0, 0, 0], arm: [14, 14], leg: [5, 3, 65] },
    { spine: [0, 0, 0], arm: [90, 86], leg: [5, 3, 65] },
  ],
};

const FRONT_RAISE: FigureAnimation = {
  anchor: 'ankle',
  durationMs: 1100,
  equipment: 'dumbbell',
  keyframes: [
    { spine: [0, 0, 0], arm: [12, 16], leg: [5, 3, 90], farLeg: [-7, -9, 90] },
    { spine: [0, 0, 0], arm: [90, 94], leg: [5, 3, 90], farLeg: [-7, -9, 90] },
  ],
};

export const SHOULDER_ANIMATIONS = {
  'shoulder-press': SHOULDER_PRESS,
  'overhead-press': OVERHEAD_PRESS,
  'seated-shoulder-press': SEATED_SHOULDER_PRESS,
  'seated-overhead-press': SEATED_SHOULDER_PRESS,
  'arnold-press': animateArms(STANDING_FRONT, [22, 186], [162, 180], { stillIndex: 0 }),
  'push-press': {
    ...OVERHEAD_PRESS,
    stillIndex: 0,
    keyframes: [
      { spine: [0, 0, 0], arm: [38, 172], leg: [32, -18, 65] },
      { spine: [0, 0, 0], arm: [78, 194], leg: [5, 3, 65] },
      { spine: [0, 0, 0], arm: [153, 170], leg: [5, 3, 65] },
    ],
  },
  'machine-shoulder-press': animateArms(createReclinedStance(8), [20, 165], [158, 170], {
    cableOrigins: [[-48, 66]],
  }),
  'smith-shoulder-press': SEATED_SHOULDER_PRESS,
  'band-shoulder-press': { ...SHOULDER_PRESS, cableOrigins: mirrorPoint(9, -1) },
  'landmine-press': animateArms(STANDING, [25, 160], [124, 130], {
    equipment: 'landmine',
    cableOrigins: [[72, -2]],
    cableRadius: 1.2,
  }),
  'lateral-raise': LATERAL_RAISE,
  'seated-lateral-raise': animateArms(SEATED_FRONT, [20, 18], [90, 86]),
  'cable-lateral-raise': {
    ...updateKeyframes(LATERAL_RAISE, () => ({ farArm: [36, -30] })),
    cableOrigins: [[-30, 2]],
  },
  'machine-lateral-raise': animateArms(SEATED_FRONT, [20, 18], [86, 82], {
    pad: { joint: 'elbow', offset: [3, 6] },
  }),
  'band-lateral-raise': { ...LATERAL_RAISE, cableOrigins: mirrorPoint(7, -1) },
  'front-raise': FRONT_RAISE,
  'cable-front-raise': { ...FRONT_RAISE, cableOrigins: [[-26, 2]] },
  'reverse-fly': {
    anchor: 'ankle',
    durationMs: 1100,
    equipment: 'dumbbells',
    keyframes: [
      { spine: [66, 66, 54], arm: [-4, 2], leg: [42, -3, 90], farArm: [6, 0] },
      { spine: [66, 66, 54], arm: [-100, -85], leg: [42, -3, 90], farArm: [78, 62] },
    ],
  },
  'machine-reverse-fly': animateArms(SEATED_FRONT, [40, 165], [88, 92], {
    cableOrigins: mirrorPoint(12, 86),
  }),
  'cable-reverse-fly': animateArms(STANDING_FRONT, [40, 165], [86, 90], {
    cableOrigins: mirrorPoint(-48, 88),
  }),
  'face-pull': animateArms(STANDING, [98, 100], [58, 184], { cableOrigins: [[46, 80]] }),
  'upright-row': animateArms(STANDING_FRONT, [5, -10], [104, -38], {
    cableOrigins: mirrorPoint(2, -1),
  }),
  'cable-upright-row': animateArms(STANDING, [12, 16], [-62, 72], { cableOrigins: [[30, 2]] }),
  shrug: {
    view: 'front',
    anchor: 'ankle',
    durationMs: 700,
    cableOrigins: mirrorPoint(30, 18),
    keyframes: [
      { spine: [0, 0, 0], arm: [16, 12], leg: [5, 3, 65] },
      { spine: [0, 0, 0], arm: [16, 12], leg: [5, 3, 65], shoulderLift: 4 },
    ],
  },
} satisfies ExerciseAnimations;
