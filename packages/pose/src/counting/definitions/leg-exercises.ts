import { measureElevation, measureHeight, measureSmaller } from '../measures';
import {
  ankleAltitude,
  ankleSeparation,
  bentKneeAngle,
  higherHipHeight,
  higherThighElevation,
  hipAltitude,
  hipAngle,
  hipHeight,
  HIPS_NOT_RISING,
  kneeAngle,
  kneeAsymmetry,
  ON_FEET,
  SHOULDERS_ABOVE_HIPS,
  straighterKneeAngle,
  thighElevation,
  UPRIGHT,
  wristOverKnee,
} from './common';
import type { Condition, ExerciseDefinition } from './exercise-definition';

const HANDS_OFF_FLOOR: Condition = { measure: wristOverKnee, min: -0.25 };

const SQUAT = {
  signal: [
    { measure: measureHeight('hip', 'knee'), start: 0.4, full: 0.04 },
    // A tilted camera shortens heights but keeps angles.
    { measure: hipAngle, start: 170, full: 70 },
  ],
  requiredJoints: ['hip', 'knee'],
  minRange: 0.3,
  sides: 'together',
  posture: {
    always: [SHOULDERS_ABOVE_HIPS, ON_FEET],
    atStart: [UPRIGHT],
    atPeak: [
      { measure: higherHipHeight, max: 0.7 },
      HANDS_OFF_FLOOR,
      { measure: measureSmaller(kneeAngle, hipAngle), max: 130 },
    ],
    change: [HIPS_NOT_RISING],
  },
  bestCameraView: 'front',
  partialRepCue: 'go-lower',
} satisfies ExerciseDefinition;

export const LEG_EXERCISES = {
  squat: SQUAT,
  // It runs from the squat to the flight, so that standing up from a landing does not count as a rep.
  'jump-squat': {
    signal: [
      { measure: hipAltitude, start: 0, full: 0.5 },
      { measure: kneeAngle, start: 85, full: 170 },
    ],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.45,
    returnFraction: 0.15,
    sides: 'together',
    posture: {
      always: [SHOULDERS_ABOVE_HIPS, ON_FEET],
      atStart: [{ measure: straighterKneeAngle, max: 145 }],
      change: [{ measure: ankleAltitude, min: 0.04, ifVisible: 'ankle' }],
    },
    startAtPeak: 'if-rising',
    isFast: true,
    bestCameraView: 'front',
  },
  lunge: {
    signal: [
      { measure: hipHeight, start: 0.78, full: 0.4 },
      { measure: kneeAngle, start: 170, full: 90 },
    ],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.4,
    sides: 'separate',
    posture: {
      always: [SHOULDERS_ABOVE_HIPS, ON_FEET],
      atStart: [UPRIGHT],
      atPeak: [
        { measure: higherHipHeight, max: 0.7 },
        HANDS_OFF_FLOOR,
        { measure: higherThighElevation, min: -0.8 },
      ],
      change: [HIPS_NOT_RISING],
    },
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
  },
  'side-lunge': {
    signal: [
      { measure: bentKneeAngle, start: 165, full: 85 },
      { measure: hipHeight, start: 0.78, full: 0.5 },
    ],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.4,
    sides: 'together',
    posture: {
      always: [SHOULDERS_ABOVE_HIPS, ON_FEET],
      atPeak: [
        { measure: ankleSeparation, min: 0.5 },
        { measure: kneeAsymmetry, min: 30 },
      ],
      change: [HIPS_NOT_RISING],
    },
    bestCameraView: 'front',
    partialRepCue: 'go-lower',
  },
  'step-up': {
    signal: [{ measure: hipAltitude, start: 0, full: 0.35 }],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.4,
    sides: 'together',
    posture: {
      always: [SHOULDERS_ABOVE_HIPS],
      atStart: [{ measure: straighterKneeAngle, min: 135 }],
      atPeak: [UPRIGHT, { measure: straighterKneeAngle, min: 140 }],
    },
    isCountedAtPeak: true,
    bestCameraView: 'side',
  },
  'leg-press': {
    signal: [{ measure: kneeAngle, start: 160, full: 80 }],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.35,
    sides: 'together',
    posture: {
      always: [{ measure: thighElevation, min: -0.35 }],
      atStart: [
        { measure: hipHeight, max: 0.3 },
        { measure: hipAngle, max: 150 },
        { measure: kneeAsymmetry, max: 40 },
      ],
    },
    startAtPeak: 'always',
    bestCameraView: 'side',
  },
  'calf-raise': {
    signal: [{ measure: hipAltitude, start: 0, full: 0.08 }],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.45,
    sides: 'together',
    posture: {
      always: [UPRIGHT, { measure: straighterKneeAngle, min: 135 }],
      change: [
        { measure: hipAltitude, max: 0.2 },
        { measure: ankleAltitude, min: 0, ifVisible: 'ankle' },
        { measure: ankleSeparation, min: -0.08, max: 0.08 },
        { measure: hipAngle, min: -12, max: 12 },
        { measure: measureElevation('heel', 'toe'), min: -0.05 },
      ],
    },
    isCountedAtPeak: true,
    bestCameraView: 'side',
  },
} satisfies Record<string, ExerciseDefinition>;
