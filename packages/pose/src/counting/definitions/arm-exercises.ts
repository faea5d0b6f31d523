import { measureAngle, measureLargerSide } from '../measures';
import {
  armElevation,
  bodyElevation,
  elbowAngle,
  forearmElevation,
  SHOULDERS_ABOVE_HIPS,
  torsoElevation,
  upperArmElevation,
  UPRIGHT,
  wristHeight,
} from './common';
import type { ExerciseDefinition } from './exercise-definition';

/** One camera estimates depth too poorly to tell a front raise from a lateral one. */
const ARM_RAISE = {
  signal: [{ measure: measureAngle('hip', 'shoulder', 'wrist'), start: 15, full: 90 }],
  requiredJoints: ['shoulder', 'elbow'],
  minRange: 0.57,
  sides: 'separate',
  posture: {
    always: [UPRIGHT],
    atStart: [{ measure: armElevation, max: -0.1 }],
    atPeak: [
      { measure: elbowAngle, min: 95 },
      { measure: forearmElevation, min: -0.65 },
    ],
  },
  partialRepCue: 'go-higher',
} satisfies Partial<ExerciseDefinition>;

export const ARM_EXERCISES = {
  'pull-up': {
    signal: [
      { measure: upperArmElevation, start: 0.95, full: -0.4 },
      { measure: wristHeight, start: 0.48, full: 0.08 },
    ],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.3,
    sides: 'together',
    posture: {
      always: [SHOULDERS_ABOVE_HIPS],
      atStart: [{ measure: armElevation, min: 0.3 }],
      atPeak: [
        { measure: upperArmElevation, max: 0.65 },
        { measure: measureLargerSide(forearmElevation), min: -0.3 },
      ],
    },
    hipTravel: 'up',
    bestCameraView: 'front',
    partialRepCue: 'go-higher',
  },
  'bicep-curl': {
    signal: [{ measure: forearmElevation, start: -0.9, full: 0.7 }],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.5,
    sides: 'separate',
    posture: {
      always: [UPRIGHT],
      atPeak: [
        { measure: upperArmElevation, max: -0.15 },
        { measure: elbowAngle, max: 125 },
      ],
    },
    bestCameraView: 'front',
    partialRepCue: 'go-higher',
  },
  'shoulder-press': {
    signal: [{ measure: upperArmElevation, start: -0.3, full: 0.9 }],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.45,
    sides: 'separate',
    posture: {
      always: [UPRIGHT],
      atStart: [{ measure: forearmElevation, min: 0 }],
      atPeak: [{ measure: armElevation, min: 0.6 }],
    },
    startAtPeak: 'never',
    bestCameraView: 'front',
    partialRepCue: 'go-higher',
  },
  'lateral-raise': { ...ARM_RAISE, bestCameraView: 'front' },
  'front-raise': { ...ARM_RAISE, bestCameraView: 'side' },
  'dumbbell-row': {
    signal: [{ measure: upperArmElevation, start: -0.95, full: -0.1 }],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.35,
    sides: 'separate',
    posture: {
      always: [
        { measure: torsoElevation, max: 0.96 },
        { measure: bodyElevation, min: 0.5 },
      ],
      atPeak: [{ measure: forearmElevation, max: -0.3 }],
    },
    bestCameraView: 'side',
    partialRepCue: 'go-higher',
  },
  'triceps-extension': {
    signal: [
      { measure: forearmElevation, start: 0.95, full: 0 },
      { measure: elbowAngle, start: 160, full: 90 },
    ],
    // The wrists are behind the head for part of every rep.
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.35,
    sides: 'together',
    posture: {
      always: [UPRIGHT, { measure: upperArmElevation, min: 0.2 }],
      atPeak: [
        { measure: upperArmElevation, min: 0.45 },
        { measure: forearmElevation, max: 0.65 },
      ],
    },
    startAtPeak: 'always',
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
  },
} satisfies Record<string, ExerciseDefinition>;
