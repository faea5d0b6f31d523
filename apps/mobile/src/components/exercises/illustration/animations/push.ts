import type { FigureAnimation } from '@/components/exercises/illustration/animation';

const FLAT_BENCH: FigureAnimation['scenery'] = [
  {
    radius: 2.4,
    points: [
      [-44, -8],
      [6, -8],
    ],
  },
  {
    radius: 1.5,
    points: [
      [-40, -8],
      [-40, -24],
    ],
  },
  {
    radius: 1.5,
    points: [
      [2, -8],
      [2, -24],
    ],
  },
];

export const PUSH_ANIMATIONS = {
  'push-up': {
    anchor: 'toe',
    durationMs: 1000,
    stillIndex: 0,
    keyframes: [
      { spine: [70, 70, 64], arm: [-14, 5], leg: [-66, -74, 5] },
      { spine: [74, 74, 68], arm: [-43, 25], leg: [-67, -82, 5] },
      { spine: [79, 79, 73], arm: [-62, 33], leg: [-71, -86, 5] },
      { spine: [83, 83, 77], arm: [-81, 35], leg: [-79, -87, 5] },
    ],
  },
  'shoulder-press': {
    view: 'front',
    anchor: 'ankle',
    durationMs: 1000,
    stillIndex: 0,
    equipment: 'dumbbells',
    keyframes: [
      { spine: [0, 0, 0], arm: [75, 178], leg: [5, 3, 65] },
      { spine: [0, 0, 0], arm: [162, 180], leg: [5, 3, 65] },
    ],
  },
  'lateral-raise': {
    view: 'front',
    anchor: 'ankle',
    durationMs: 1100,
    equipment: 'dumbbells',
    keyframes: [
      { spine: [0, 0, 0], arm: [14, 14], leg: [5, 3, 65] },
      { spine: [0, 0, 0], arm: [90, 86], leg: [5, 3, 65] },
    ],
  },
  'front-raise': {
    anchor: 'ankle',
    durationMs: 1100,
    equipment: 'dumbbell',
    keyframes: [
      { spine: [0, 0, 0], arm: [12, 16], leg: [5, 3, 90], farLeg: [-7, -9, 90] },
      { spine: [0, 0, 0], arm: [90, 94], leg: [5, 3, 90], farLeg: [-7, -9, 90] },
    ],
  },
  'triceps-extension': {
    anchor: 'ankle',
    durationMs: 1100,
    equipment: 'dumbbell',
    keyframes: [
      { spine: [0, 4, 34], arm: [200, 186], leg: [5, 3, 90], farLeg: [-7, -9, 90] },
      { spine: [0, 4, 34], arm: [204, 290], leg: [5, 3, 90], farLeg: [-7, -9, 90] },
    ],
  },
  'bench-press': {
    anchor: 'hip',
    durationMs: 1200,
    equipment: 'barbell',
    keyframes: [
      { spine: [-90, -90, -90], arm: [79, 214], leg: [83, 6, 90] },
      { spine: [-90, -90, -90], arm: [121, 217], leg: [83, 6, 90] },
      { spine: [-90, -90, -90], arm: [168, 188], leg: [83, 6, 90] },
    ],
    scenery: FLAT_BENCH,
  },
  'incline-press': {
    anchor: 'hip',
    durationMs: 1200,
    equipment: 'dumbbell',
    keyframes: [
      { spine: [-55, -55, -33], arm: [30, 172], leg: [88, 6, 90] },
      { spine: [-55, -55, -33], arm: [99, 174], leg: [88, 6, 90] },
      { spine: [-55, -55, -33], arm: [168, 176], leg: [88, 6, 90] },
    ],
    scenery: [
      {
        radius: 2.4,
        points: [
          [-36, 15],
          [-3, -8],
          [10, -8],
        ],
      },
      {
        radius: 1.5,
        points: [
          [-22, 5],
          [-28, -22],
        ],
      },
      {
        radius: 1.5,
        points: [
          [5, -8],
          [5, -22],
        ],
      },
    ],
  },
  'chest-fly': {
    anchor: 'hip',
    durationMs: 1300,
    equipment: 'dumbbells',
    keyframes: [
      { spine: [-90, -90, -90], arm: [165, 185], leg: [83, 6, 90], farArm: [205, 185] },
      { spine: [-90, -90, -90], arm: [112, 140], leg: [83, 6, 90], farArm: [245, 218] },
    ],
    scenery: FLAT_BENCH,
  },
  'overhead-press': {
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
  },
  'pike-push-up': {
    anchor: 'toe',
    durationMs: 1100,
    stillIndex: 0,
    keyframes: [
      { spine: [132, 132, 98], arm: [38, 39], leg: [-24, -25, 38] },
      { spine: [134, 134, 105], arm: [12, 60], leg: [-28, -33, 38] },
      { spine: [136, 136, 112], arm: [-6, 73], leg: [-36, -37, 38] },
    ],
    scenery: [
      {
        radius: 1,
        points: [
          [-9, -4],
          [62, -4],
        ],
      },
    ],
  },
  dip: {
    anchor: 'wrist',
    durationMs: 1000,
    stillIndex: 1,
    keyframes: [
      { spine: [-14, -14, -8], arm: [-32, 2], leg: [63, 53, 140] },
      { spine: [-7, -7, -4], arm: [-60, 10], leg: [86, 45, 140] },
      { spine: [0, 0, 0], arm: [-84, 7], leg: [100, 48, 140] },
    ],
    scenery: [
      {
        radius: 2.4,
        points: [
          [-22, -5],
          [1, -5],
        ],
      },
      {
        radius: 1.5,
        points: [
          [-18, -5],
          [-18, -21],
        ],
      },
      {
        radius: 1.5,
        points: [
          [-3, -5],
          [-3, -21],
        ],
      },
    ],
  },
  'triceps-pushdown': {
    anchor: 'ankle',
    durationMs: 1000,
    stillIndex: 0,
    cableOrigin: [25, 88],
    keyframes: [
      { spine: [12, 12, 7], arm: [8, 120], leg: [12, -4, 90] },
      { spine: [12, 12, 7], arm: [8, 25], leg: [12, -4, 90] },
    ],
    scenery: [
      {
        radius: 1.8,
        points: [
          [23, 88],
          [36, 88],
          [36, -1],
        ],
      },
    ],
  },
} satisfies Record<string, FigureAnimation>;
