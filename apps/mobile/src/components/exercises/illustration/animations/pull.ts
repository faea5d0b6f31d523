import type { FigureAnimation } from '@/components/exercises/illustration/animation';

export const PULL_ANIMATIONS = {
  'pull-up': {
    view: 'front',
    anchor: 'wrist',
    durationMs: 1300,
    stillIndex: 2,
    keyframes: [
      { spine: [0, 0, 0], arm: [161, 162], leg: [2, 0, 30] },
      { spine: [0, 0, 0], arm: [114, 196], leg: [3, -1, 30] },
      { spine: [0, 0, 0], arm: [84, 200], leg: [4, -3, 30] },
      { spine: [0, 0, 0], arm: [46, 185], leg: [5, -4, 30] },
    ],
    scenery: [
      {
        radius: 1.6,
        points: [
          [-33, 0],
          [33, 0],
        ],
      },
    ],
  },
  'bicep-curl': {
    anchor: 'ankle',
    durationMs: 1000,
    equipment: 'dumbbell',
    keyframes: [
      { spine: [0, 0, 0], arm: [6, 14], leg: [5, 3, 90], farArm: [6, 14], farLeg: [-7, -9, 90] },
      {
        spine: [0, 0, 0],
        arm: [18, 128],
        leg: [5, 3, 90],
        farArm: [10, 100],
        farLeg: [-7, -9, 90],
      },
    ],
  },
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
  'barbell-row': {
    anchor: 'ankle',
    durationMs: 1000,
    stillIndex: 0,
    equipment: 'barbell',
    keyframes: [
      { spine: [62, 62, 50], arm: [4, 4], leg: [42, -3, 90] },
      { spine: [62, 62, 50], arm: [-78, 8], leg: [42, -3, 90] },
    ],
  },
  'lat-pulldown': {
    view: 'front',
    anchor: 'hip',
    durationMs: 1200,
    stillIndex: 1,
    equipment: 'bar',
    cableOrigin: [0, 66],
    keyframes: [
      { spine: [0, 0, 0], arm: [151, 165], leg: [62, -4, 65] },
      { spine: [0, 0, 0], arm: [108, 187], leg: [62, -4, 65] },
      { spine: [0, 0, 0], arm: [77, 184], leg: [62, -4, 65] },
      { spine: [0, 0, 0], arm: [43, 164], leg: [62, -4, 65] },
    ],
    scenery: [
      {
        radius: 2.4,
        points: [
          [-11, -9],
          [11, -9],
        ],
      },
      {
        radius: 1.6,
        points: [
          [0, -9],
          [0, -30],
        ],
      },
      {
        radius: 1.8,
        points: [
          [-10, 66],
          [10, 66],
        ],
      },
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
} satisfies Record<string, FigureAnimation>;
