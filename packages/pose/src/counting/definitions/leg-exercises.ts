import {
  measureAngle,
  measureAsymmetry,
  measureHeight,
  measureLargerSide,
  measureSeparation,
  measureSmaller,
} from '../measures';
import {
  armElevation,
  bodyElevation,
  hipAngle,
  SHOULDERS_ABOVE_HIPS,
  thighElevation,
  torsoElevation,
  UPRIGHT,
} from './common';
import type { Condition, ExerciseDefinition } from './exercise-definition';

const hipHeight = measureHeight('hip', 'ankle');
const kneeAngle = measureAngle('hip', 'knee', 'ankle');

const BOTH_LEGS_BENT: Condition = { measure: measureLargerSide(hipHeight), max: 0.7 };
const ONE_LEG_STRAIGHT: Condition = { measure: measureLargerSide(hipHeight), min: 0.6 };
const NOT_IN_PLANK: Condition = { measure: bodyElevation, min: 0.4 };
const CHEST_UP: Condition = { measure: torsoElevation, min: 0.45 };
const HANDS_OFF_FLOOR: Condition = { measure: measureHeight('wrist', 'knee'), min: -0.25 };

export const LEG_EXERCISES = {
  squat: {
    signal: [
      { measure: measureHeight('hip', 'knee'), start: 0.4, full: 0.04 },
      // A tilted camera shortens heights but keeps angles.
      { measure: hipAngle, start: 170, full: 70 },
    ],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.32,
    returnFraction: 0.65,
    sides: 'together',
    posture: {
      always: [SHOULDERS_ABOVE_HIPS, NOT_IN_PLANK],
      atStart: [CHEST_UP],
      atPeak: [
        BOTH_LEGS_BENT,
        HANDS_OFF_FLOOR,
        { measure: measureSmaller(kneeAngle, hipAngle), max: 130 },
      ],
    },
    hipTravel: 'down',
    bestCameraView: 'front',
    partialRepCue: 'go-lower',
  },
  lunge: {
    signal: [
      { measure: hipHeight, start: 0.78, full: 0.4 },
      { measure: kneeAngle, start: 170, full: 90 },
    ],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.4,
    returnFraction: 0.65,
    sides: 'separate',
    posture: {
      always: [SHOULDERS_ABOVE_HIPS, NOT_IN_PLANK],
      atStart: [CHEST_UP],
      atPeak: [
        BOTH_LEGS_BENT,
        HANDS_OFF_FLOOR,
        { measure: measureLargerSide(thighElevation), min: -0.72 },
      ],
    },
    hipTravel: 'down',
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
  },
  'jumping-jack': {
    signal: [{ measure: armElevation, start: -0.95, full: 0.9 }],
    requiredJoints: ['shoulder', 'elbow', 'knee'],
    minRange: 0.55,
    sides: 'together',
    posture: {
      always: [UPRIGHT],
      atPeak: [
        { measure: measureSeparation('ankle'), min: 0.35 },
        { measure: thighElevation, max: -0.7 },
      ],
    },
    isFast: true,
    bestCameraView: 'front',
    partialRepCue: 'go-higher',
  },
  'high-knees': {
    signal: [{ measure: thighElevation, start: -0.95, full: -0.05 }],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.47,
    sides: 'separate',
    posture: {
      always: [UPRIGHT],
      atPeak: [ONE_LEG_STRAIGHT, { measure: measureAsymmetry(thighElevation), min: 0.3 }],
    },
    isFast: true,
    bestCameraView: 'front',
    partialRepCue: 'go-higher',
  },
} satisfies Record<string, ExerciseDefinition>;
