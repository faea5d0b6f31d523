import type { FigureAnimation } from '@/components/exercises/illustration/animation';

export const CORE_ANIMATIONS = {
  'sit-up': {
    anchor: 'hip',
    durationMs: 1200,
    stillIndex: 1,
    keyframes: [
      { spine: [-90, -88, -82], arm: [118, 120], leg: [128, 37, 90] },
      { spine: [-48, -32, -16], arm: [96, 100], leg: [128, 37, 90] },
      { spine: [-18, 2, 14], arm: [92, 94], leg: [128, 37, 90] },
    ],
  },
  plank: {
    anchor: 'toe',
    durationMs: 1800,
    keyframes: [
      { spine: [81, 85, 79], arm: [0, 90], leg: [-78, -86, 5] },
      { spine: [85, 85, 75], arm: [0, 90], leg: [-77, -85, 5] },
    ],
    scenery: [
      {
        radius: 1,
        points: [
          [-6, -3],
          [87, -3],
        ],
      },
    ],
  },
  'side-plank': {
    anchor: 'elbow',
    durationMs: 1800,
    keyframes: [
      { spine: [72, 72, 74], arm: [0, 70], leg: [-79, -80, 35], farArm: [167, 169] },
      { spine: [74, 74, 74], arm: [0, 70], leg: [-78, -79, 35], farArm: [172, 174] },
    ],
    scenery: [
      {
        radius: 1,
        points: [
          [-72, -7],
          [19, -7],
        ],
      },
    ],
  },
  crunch: {
    anchor: 'hip',
    durationMs: 800,
    keyframes: [
      { spine: [-90, -88, -82], arm: [110, 105], leg: [128, 37, 90] },
      { spine: [-84, -52, -30], arm: [116, 120], leg: [128, 37, 90] },
    ],
    scenery: [
      {
        radius: 1,
        points: [
          [-46, -7],
          [40, -7],
        ],
      },
    ],
  },
  'bicycle-crunch': {
    anchor: 'hip',
    durationMs: 750,
    stillIndex: 0,
    keyframes: [
      {
        spine: [-72, -44, -26],
        arm: [-75, -190],
        leg: [172, 75, 140],
        farArm: [-75, -190],
        farLeg: [104, 100, 160],
      },
      {
        spine: [-72, -44, -26],
        arm: [-75, -190],
        leg: [104, 100, 160],
        farArm: [-75, -190],
        farLeg: [172, 75, 140],
      },
    ],
    scenery: [
      {
        radius: 1,
        points: [
          [-40, -7],
          [44, -7],
        ],
      },
    ],
  },
  'leg-raise': {
    anchor: 'hip',
    durationMs: 1300,
    stillIndex: 1,
    keyframes: [
      { spine: [-90, -90, -90], arm: [84, 90], leg: [95, 95, 150] },
      { spine: [-90, -90, -90], arm: [84, 90], leg: [135, 135, 190] },
      { spine: [-90, -90, -90], arm: [84, 90], leg: [172, 172, 235] },
    ],
    scenery: [
      {
        radius: 1,
        points: [
          [-47, -7],
          [42, -7],
        ],
      },
    ],
  },
  'hanging-knee-raise': {
    anchor: 'wrist',
    durationMs: 1100,
    keyframes: [
      { spine: [0, 0, -34], arm: [170, 176], leg: [0, -5, 40] },
      { spine: [-16, -2, -34], arm: [170, 176], leg: [108, 10, 60] },
    ],
    scenery: [
      {
        radius: 1.6,
        points: [
          [-26, 0],
          [22, 0],
        ],
      },
    ],
  },
  'dead-bug': {
    anchor: 'hip',
    durationMs: 1800,
    keyframes: [
      {
        spine: [-90, -90, -90],
        arm: [254, 256],
        leg: [180, 92, 160],
        farArm: [178, 180],
        farLeg: [102, 102, 165],
      },
      {
        spine: [-90, -90, -90],
        arm: [178, 180],
        leg: [180, 92, 160],
        farArm: [178, 180],
        farLeg: [180, 92, 160],
      },
      {
        spine: [-90, -90, -90],
        arm: [178, 180],
        leg: [102, 102, 165],
        farArm: [254, 256],
        farLeg: [180, 92, 160],
      },
    ],
    scenery: [
      {
        radius: 1,
        points: [
          [-56, -7],
          [46, -7],
        ],
      },
    ],
  },
  'bird-dog': {
    anchor: 'hip',
    durationMs: 1300,
    keyframes: [
      {
        spine: [75, 75, 68],
        arm: [0, 0],
        leg: [0, -93, -80],
        farArm: [0, 0],
        farLeg: [0, -93, -80],
      },
      {
        spine: [75, 75, 58],
        arm: [94, 97],
        leg: [-94, -94, -30],
        farArm: [0, 0],
        farLeg: [0, -93, -80],
      },
    ],
    scenery: [
      {
        radius: 1,
        points: [
          [-34, -26],
          [44, -26],
        ],
      },
    ],
  },
  superman: {
    anchor: 'hip',
    durationMs: 1300,
    keyframes: [
      { spine: [90, 90, 80], arm: [86, 90], leg: [-88, -89, -70] },
      { spine: [80, 62, 42], arm: [104, 110], leg: [-104, -110, -85] },
    ],
    scenery: [
      {
        radius: 1,
        points: [
          [-46, -7],
          [54, -7],
        ],
      },
    ],
  },
  'hollow-hold': {
    anchor: 'hip',
    durationMs: 1600,
    keyframes: [
      { spine: [-82, -66, -40], arm: [255, 250], leg: [108, 108, 140] },
      { spine: [-78, -62, -36], arm: [251, 246], leg: [112, 112, 140] },
    ],
    scenery: [
      {
        radius: 1,
        points: [
          [-50, -7],
          [46, -7],
        ],
      },
    ],
  },
} satisfies Record<string, FigureAnimation>;
