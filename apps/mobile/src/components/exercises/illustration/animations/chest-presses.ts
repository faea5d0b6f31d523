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
} from '@/components/exercises/illustration/derive-animation';
import { createLine } from '@/components/exercises/illustration/supports';

const DECLINE_BENCH_PRESS = animateArms(
  { supports: ['seat', 'backrest'], body: { spine: [-106, -106, -106], leg: [98, 0, 90] } },
  [88, 214],
  [172, 184],
);

const INCLINE_PRESS: FigureAnimation = {
  anchor: 'hip',
  durationMs: 1200,
  equipment: 'dumbbell',
  keyframes: [
    { spine: [-55, -55, -33], arm: [30, 172], leg: [88, 6, 90] },
    { spine: [-55, -55, -33], arm: [99, 174], leg: [88, 6, 90] },
    { spine: [-55, -55, -33], arm: [168, 176], leg: [88, 6, 90] },
  ],
  scenery: [
    createLine(2.4, [-36, 15], [-3, -8], [10, -8]),
    createLine(1.5, [-22, 5], [-28, -22]),
    createLine(1.5, [5, -8], [5, -22]),
  ],
};

const CABLE_FLY = animateArms(STANDING_FRONT, [15, -40], [78, 66], {
  cableOrigins: mirrorPoint(46, 88),
});

export const CHEST_PRESS_ANIMATIONS = {
  'bench-press': {
    anchor: 'hip',
    durationMs: 1200,
    equipment: 'barbell',
    keyframes: [
      { spine: [-90, -90, -90], arm: [79, 214], leg: [83, 6, 90] },
      { spine: [-90, -90, -90], arm: [121, 217], leg: [83, 6, 90] },
      { spine: [-90, -90, -90], arm: [168, 188], leg: [83, 6, 90] },
    ],
    scenery: [
      createLine(2.4, [-44, -8], [6, -8]),
      createLine(1.5, [-40, -8], [-40, -24]),
      createLine(1.5, [2, -8], [2, -24]),
    ],
  },
  'decline-bench-press': DECLINE_BENCH_PRESS,
  'dumbbell-decline-press': DECLINE_BENCH_PRESS,
  'floor-press': animateArms(
    { supports: ['floor'], body: { spine: [-90, -90, -90], leg: [139, 28, 90] } },
    [88, 185],
    [174, 182],
  ),
  'incline-press': INCLINE_PRESS,
  'chest-press': animateArms(createReclinedStance(8), [-45, 88], [80, 92], {
    cableOrigins: [[-27, 80]],
  }),
  'machine-incline-press': animateArms(createReclinedStance(30), [-15, 120], [118, 126], {
    cableOrigins: [[-40, 82]],
  }),
  'machine-decline-press': animateArms(createReclinedStance(8), [-55, 70], [62, 72], {
    cableOrigins: [[-27, 80]],
  }),
  'cable-chest-press': animateArms(STANDING, [-45, 92], [84, 92], { cableOrigins: [[-36, 60]] }),
  'chest-fly': {
    anchor: 'hip',
    durationMs: 1300,
    equipment: 'dumbbells',
    keyframes: [
      { spine: [-90, -90, -90], arm: [165, 185], leg: [83, 6, 90], farArm: [205, 185] },
      { spine: [-90, -90, -90], arm: [112, 140], leg: [83, 6, 90], farArm: [245, 218] },
    ],
    scenery: [
      createLine(2.4, [-44, -8], [6, -8]),
      createLine(1.5, [-40, -8], [-40, -24]),
      createLine(1.5, [2, -8], [2, -24]),
    ],
  },
  'incline-chest-fly': {
    ...INCLINE_PRESS,
    equipment: 'dumbbells',
    keyframes: [
      { spine: [-55, -55, -33], arm: [160, 182], leg: [88, 6, 90], farArm: [198, 178] },
      { spine: [-55, -55, -33], arm: [105, 135], leg: [88, 6, 90], farArm: [240, 215] },
    ],
  },
  'machine-chest-fly': animateArms(SEATED_FRONT, [30, 195], [88, 176], {
    cableOrigins: mirrorPoint(12, 88),
  }),
  'cable-fly': CABLE_FLY,
  'low-cable-fly': animateArms(STANDING_FRONT, [36, 44], [48, 215], {
    stillIndex: 0,
    cableOrigins: mirrorPoint(42, 2),
  }),
  'band-chest-fly': CABLE_FLY,
  pullover: animateArms(createReclinedStance(90), [176, 186], [238, 256]),
  'machine-pullover': animateArms(createReclinedStance(8), [30, 85], [140, 185], {
    pad: { joint: 'elbow', offset: [5, -4] },
  }),
} satisfies ExerciseAnimations;
