import type {
  ExerciseAnimations,
  FigureAnimation,
} from '@/components/exercises/illustration/animation';
import {
  animateArms,
  holdPose,
  STANDING,
  updateKeyframes,
} from '@/components/exercises/illustration/derive-animation';
import { createLine } from '@/components/exercises/illustration/supports';
import { PUSH_UP_ANIMATIONS } from './push-ups';

const PLANK: FigureAnimation = {
  anchor: 'toe',
  durationMs: 1800,
  keyframes: [
    { spine: [81, 85, 79], arm: [0, 90], leg: [-78, -86, 5] },
    { spine: [85, 85, 75], arm: [0, 90], leg: [-77, -85, 5] },
  ],
  scenery: [createLine(1, [-6, -3], [87, -3])],
};

const SUPERMAN: FigureAnimation = {
  anchor: 'hip',
  durationMs: 1300,
  keyframes: [
    { spine: [90, 90, 80], arm: [86, 90], leg: [-88, -89, -70] },
    { spine: [80, 62, 42], arm: [104, 110], leg: [-104, -110, -85] },
  ],
  scenery: [createLine(1, [-46, -7], [54, -7])],
};

export const TRUNK_STABILITY_ANIMATIONS = {
  plank: PLANK,
  'incline-plank': holdPose('toe', PUSH_UP_ANIMATIONS['incline-push-up'].keyframes[0], {
    supports: ['hand-box', 'floor'],
  }),
  'knee-plank': holdPose('knee', { spine: [72, 72, 70], arm: [0, 90], leg: [-72, -112, -70] }),
  'high-plank': holdPose('toe', PUSH_UP_ANIMATIONS['push-up'].keyframes[0]),
  'single-leg-plank': updateKeyframes(PLANK, () => ({ farLeg: [-102, -104, -20] })),
  'extended-plank': holdPose('toe', { spine: [77, 77, 76], arm: [42, 44], leg: [-75, -79, 5] }),
  'side-plank': {
    anchor: 'elbow',
    durationMs: 1800,
    keyframes: [
      { spine: [72, 72, 74], arm: [0, 70], leg: [-79, -80, 35], farArm: [167, 169] },
      { spine: [74, 74, 74], arm: [0, 70], leg: [-78, -79, 35], farArm: [172, 174] },
    ],
    scenery: [createLine(1, [-72, -7], [19, -7])],
  },
  'hollow-hold': {
    anchor: 'hip',
    durationMs: 1600,
    keyframes: [
      { spine: [-82, -66, -40], arm: [255, 250], leg: [108, 108, 140] },
      { spine: [-78, -62, -36], arm: [251, 246], leg: [112, 112, 140] },
    ],
    scenery: [createLine(1, [-50, -7], [46, -7])],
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
    scenery: [createLine(1, [-56, -7], [46, -7])],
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
    scenery: [createLine(1, [-34, -26], [44, -26])],
  },
  superman: SUPERMAN,
  'prone-y-raise': {
    ...SUPERMAN,
    keyframes: [
      { spine: [90, 90, 80], arm: [86, 90], leg: [-88, -89, -70] },
      { spine: [86, 70, 44], arm: [102, 106], leg: [-88, -89, -70] },
    ],
  },
  'ab-wheel': {
    anchor: 'knee',
    durationMs: 1500,
    stillIndex: 1,
    equipment: 'plate',
    supports: ['floor'],
    keyframes: [
      { spine: [82, 82, 80], arm: [44, 44], leg: [-5, -100, -70] },
      { spine: [80, 80, 78], arm: [54, 54], leg: [-40, -100, -70] },
      { spine: [80, 80, 80], arm: [72, 72], leg: [-68, -100, -70] },
    ],
  },
  'pallof-press': animateArms(STANDING, [10, 125], [78, 84], { cableOrigins: [[-30, 58]] }),
} satisfies ExerciseAnimations;
