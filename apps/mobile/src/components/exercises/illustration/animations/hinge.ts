import type { FigureAnimation } from '@/components/exercises/illustration/animation';

export const HINGE_ANIMATIONS = {
  deadlift: {
    anchor: 'ankle',
    durationMs: 1300,
    equipment: 'barbell',
    keyframes: [
      { spine: [0, 0, 0], arm: [10, 10], leg: [4, -4, 90] },
      { spine: [48, 48, 29], arm: [0, 0], leg: [42, -3, 90] },
      { spine: [60, 60, 46], arm: [8, 8], leg: [74, -6, 90] },
    ],
  },
  'romanian-deadlift': {
    anchor: 'ankle',
    durationMs: 1300,
    equipment: 'barbell',
    keyframes: [
      { spine: [0, 0, 0], arm: [10, 10], leg: [4, -4, 90] },
      { spine: [39, 39, 33], arm: [1, 1], leg: [22, -4, 90] },
      { spine: [78, 78, 66], arm: [-8, -8], leg: [30, 7, 90] },
    ],
  },
  'kettlebell-swing': {
    anchor: 'ankle',
    durationMs: 850,
    equipment: 'kettlebell',
    keyframes: [
      { spine: [66, 66, 50], arm: [-38, -42], leg: [50, -6, 90] },
      { spine: [20, 20, 12], arm: [20, 20], leg: [21, -7, 90] },
      { spine: [-4, -4, -2], arm: [82, 86], leg: [4, -4, 90] },
    ],
  },
  'glute-bridge': {
    anchor: 'shoulder',
    durationMs: 1100,
    keyframes: [
      { spine: [-90, -90, -90], arm: [84, 90], leg: [139, 20, 90] },
      { spine: [-106, -106, -90], arm: [84, 90], leg: [117, 12, 90] },
      { spine: [-121, -121, -90], arm: [84, 90], leg: [98, 11, 90] },
    ],
    scenery: [
      {
        radius: 1,
        points: [
          [-21, -7],
          [60, -7],
        ],
      },
    ],
  },
  'hip-thrust': {
    anchor: 'shoulder',
    durationMs: 1100,
    equipment: 'barbell',
    keyframes: [
      { spine: [-52, -52, -35], arm: [28, 106], leg: [128, 27, 90] },
      { spine: [-71, -71, -52], arm: [55, 119], leg: [108, 8, 90], offset: [-1, 0] },
      { spine: [-90, -90, -68], arm: [84, 129], leg: [86, -3, 90] },
    ],
    scenery: [
      {
        radius: 2.4,
        points: [
          [-18, -8],
          [2, -8],
        ],
      },
      {
        radius: 1.5,
        points: [
          [-14, -8],
          [-14, -23],
        ],
      },
      {
        radius: 1.5,
        points: [
          [-2, -8],
          [-2, -23],
        ],
      },
    ],
  },
} satisfies Record<string, FigureAnimation>;
