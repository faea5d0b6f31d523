import { measureHipSag } from '../measures';
import {
  armElevation,
  armReach,
  elbowAngle,
  forearmElevation,
  HANDS_DOWN,
  higherArmElevation,
  higherForearmElevation,
  hipAngle,
  HORIZONTAL,
  shoulderAltitude,
  SHOULDERS_ABOVE_HIPS,
  torsoElevation,
  upperArmElevation,
  UPRIGHT,
  wristHeight,
} from './common';
import type { Condition, ExerciseDefinition } from './exercise-definition';

const FOREARMS_UP: Condition = { measure: higherForearmElevation, min: -0.3 };

export const PUSH_EXERCISES = {
  'push-up': {
    signal: [
      { measure: wristHeight, start: -0.48, full: -0.2 },
      { measure: elbowAngle, start: 165, full: 85 },
    ],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.27,
    sides: 'together',
    posture: {
      always: [HORIZONTAL],
      // A rotated image can put the hands a little above the shoulders.
      atStart: [{ measure: armElevation, max: 0.35 }],
      atPeak: [{ measure: higherArmElevation, max: 0.6 }],
      change: [{ measure: hipAngle, min: -35, ifVisible: 'knee' }],
    },
    isOnFloor: true,
    // The last rep often ends, or leaves the image, before the arms are straight.
    returnFraction: 0.3,
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
    formRule: { condition: { measure: measureHipSag, max: 0.08 }, cue: 'lift-hips' },
  },
  'pike-push-up': {
    signal: [
      { measure: shoulderAltitude, start: 0, full: -0.2 },
      { measure: elbowAngle, start: 165, full: 95 },
    ],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.3,
    sides: 'together',
    posture: {
      always: [
        { measure: torsoElevation, max: 0 },
        { measure: hipAngle, max: 140 },
        HORIZONTAL,
        HANDS_DOWN,
      ],
    },
    isOnFloor: true,
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
  },
  'wall-push-up': {
    signal: [{ measure: armReach, start: 0.5, full: 0.28 }],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.35,
    sides: 'together',
    posture: {
      always: [UPRIGHT, { measure: forearmElevation, min: -0.5 }],
      atStart: [
        { measure: armElevation, min: -0.6, max: 0.7 },
        { measure: elbowAngle, min: 120 },
      ],
      atPeak: [{ measure: armElevation, min: -0.6 }],
      change: [{ measure: wristHeight, min: -0.22, max: 0.22 }],
    },
    bestCameraView: 'side',
  },
  dip: {
    signal: [
      { measure: shoulderAltitude, start: 0, full: -0.25 },
      { measure: wristHeight, start: -0.48, full: -0.2 },
    ],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.35,
    sides: 'together',
    posture: {
      always: [SHOULDERS_ABOVE_HIPS],
      atStart: [{ measure: armElevation, max: -0.6 }],
      atPeak: [{ measure: torsoElevation, min: 0.3 }],
      change: [
        { measure: elbowAngle, max: -12 },
        { measure: shoulderAltitude, max: -0.05 },
      ],
    },
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
  },
  'bench-press': {
    signal: [
      { measure: wristHeight, start: 0.48, full: 0.15 },
      { measure: upperArmElevation, start: 0.9, full: -0.3 },
    ],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.3,
    sides: 'together',
    posture: {
      always: [{ measure: torsoElevation, max: 0.95 }],
      atStart: [{ measure: armElevation, min: 0.3 }],
    },
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
  },
  'shoulder-press': {
    signal: [{ measure: upperArmElevation, start: -0.3, full: 0.9 }],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.4,
    sides: 'together',
    posture: {
      always: [UPRIGHT, FOREARMS_UP],
      atPeak: [{ measure: higherArmElevation, min: 0.7 }],
    },
    startAtPeak: 'if-rising',
    isCountedAtPeak: true,
    bestCameraView: 'front',
    partialRepCue: 'go-higher',
  },
  thruster: {
    signal: [
      { measure: upperArmElevation, start: -0.7, full: 0.9 },
      { measure: hipAngle, start: 75, full: 170 },
    ],
    requiredJoints: ['shoulder', 'elbow', 'knee'],
    minRange: 0.55,
    sides: 'together',
    posture: {
      always: [UPRIGHT],
      atPeak: [{ measure: armElevation, min: 0.6 }],
      change: [{ measure: hipAngle, min: 25 }],
    },
    isCountedAtPeak: true,
    startAtPeak: 'if-rising',
    bestCameraView: 'front',
  },
} satisfies Record<string, ExerciseDefinition>;
