import type { FigureAnimation } from '@/components/exercises/illustration/animation';

export const LEG_ANIMATIONS = {
  squat: {
    anchor: 'ankle',
    durationMs: 1000,
    keyframes: [
      { spine: [0, 0, 0], arm: [4, 10], leg: [4, -4, 90] },
      { spine: [11, 11, 7], arm: [29, 35], leg: [38, -27, 90] },
      { spine: [38, 38, 23], arm: [88, 92], leg: [88, -26, 90] },
    ],
  },
  lunge: {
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
  },
  'goblet-squat': {
    anchor: 'ankle',
    durationMs: 1200,
    equipment: 'kettlebell-at-chest',
    keyframes: [
      { spine: [0, 0, 0], arm: [25, 140], leg: [4, -4, 90] },
      { spine: [7, 7, 4], arm: [28, 140], leg: [38, -29, 90] },
      { spine: [24, 24, 14], arm: [35, 140], leg: [88, -32, 90] },
    ],
  },
  'back-squat': {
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
  },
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
  'split-squat': {
    anchor: 'ankle',
    durationMs: 1200,
    keyframes: [
      { spine: [8, 8, 5], arm: [15, 120], leg: [28, 3, 90], farLeg: [-30, -88, -75] },
      { spine: [11, 11, 7], arm: [20, 125], leg: [59, -11, 90], farLeg: [-26, -113, -75] },
      { spine: [14, 14, 8], arm: [25, 130], leg: [82, -11, 90], farLeg: [-31, -137, -75] },
    ],
    scenery: [
      {
        radius: 2.4,
        points: [
          [-58, 14],
          [-36, 14],
        ],
      },
      {
        radius: 1.5,
        points: [
          [-54, 14],
          [-54, -1],
        ],
      },
      {
        radius: 1.5,
        points: [
          [-40, 14],
          [-40, -1],
        ],
      },
    ],
  },
  'step-up': {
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
      {
        spine: [0, 0, 0],
        arm: [20, 90],
        leg: [4, -4, 90],
        farArm: [-20, 30],
        farLeg: [15, -28, 70],
      },
    ],
    scenery: [
      {
        radius: 1.6,
        points: [
          [-8, -21],
          [-8, -4],
          [18, -4],
          [18, -21],
          [-8, -21],
        ],
      },
    ],
  },
  'calf-raise': {
    anchor: 'toe',
    durationMs: 800,
    keyframes: [
      { spine: [0, 0, 0], arm: [42, 108], leg: [4, -4, 90] },
      { spine: [0, 0, 0], arm: [28, 84], leg: [4, -4, 37] },
    ],
    scenery: [
      {
        radius: 1.4,
        points: [
          [-19, -4],
          [20, -4],
          [20, 72],
        ],
      },
    ],
  },
  'wall-sit': {
    anchor: 'ankle',
    durationMs: 1800,
    keyframes: [
      { spine: [0, 0, 0], arm: [80, 84], leg: [90, 0, 90] },
      { spine: [0, 0, 0], arm: [88, 92], leg: [90, 0, 90] },
    ],
    scenery: [
      {
        radius: 1.6,
        points: [
          [-28, 68],
          [-28, -4],
          [14, -4],
        ],
      },
    ],
  },
  'leg-press': {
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
      {
        radius: 2.4,
        points: [
          [-37, 13],
          [-2, -9],
          [10, -5],
        ],
      },
      {
        radius: 1.5,
        points: [
          [-22, 2],
          [-26, -18],
          [50, -18],
          [50, 26],
          [14, -16],
        ],
      },
    ],
  },
  'leg-curl': {
    anchor: 'hip',
    durationMs: 1000,
    equipment: 'ankle-pad',
    keyframes: [
      { spine: [90, 90, 80], arm: [20, 80], leg: [-88, -92, -10] },
      { spine: [90, 90, 80], arm: [20, 80], leg: [-88, -185, -110] },
    ],
    scenery: [
      {
        radius: 2.4,
        points: [
          [-22, -8],
          [34, -8],
        ],
      },
      {
        radius: 1.5,
        points: [
          [-18, -8],
          [-18, -25],
        ],
      },
      {
        radius: 1.5,
        points: [
          [30, -8],
          [30, -25],
        ],
      },
    ],
  },
} satisfies Record<string, FigureAnimation>;
