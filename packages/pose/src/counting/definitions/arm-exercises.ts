import {
  armAngle,
  armElevation,
  elbowAngle,
  forearmElevation,
  shoulderAngle,
  SHOULDERS_ABOVE_HIPS,
  TORSO_STILL,
  UPRIGHT,
  wristHeight,
  wristSeparation,
} from './common';
import type { ExerciseDefinition } from './exercise-definition';

/** One camera estimates depth too poorly for a counter to reject a raise in the other direction. */
const ARM_RAISE = {
  signal: [{ measure: armAngle, start: 15, full: 90 }],
  requiredJoints: ['shoulder', 'elbow'],
  minRange: 0.57,
  isCountedAtPeak: true,
  sides: 'separate',
  posture: {
    always: [UPRIGHT],
    atStart: [{ measure: armAngle, max: 80 }],
    atPeak: [
      { measure: elbowAngle, min: 95 },
      { measure: forearmElevation, min: -0.65 },
    ],
    change: [{ ...TORSO_STILL, min: -55, max: 55 }],
  },
  clearPosture: { atPeak: [{ measure: armElevation, min: -0.4 }] },
  partialRepCue: 'go-higher',
} satisfies Partial<ExerciseDefinition>;

export const ARM_EXERCISES = {
  'bicep-curl': {
    signal: [{ measure: forearmElevation, start: -0.9, full: 0.7 }],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.45,
    sides: 'separate',
    posture: {
      always: [UPRIGHT],
      atPeak: [
        { measure: shoulderAngle, max: 75 },
        { measure: elbowAngle, max: 125 },
      ],
      change: [TORSO_STILL],
    },
    isCountedAtPeak: true,
    bestCameraView: 'front',
    partialRepCue: 'go-higher',
  },
  'triceps-pushdown': {
    signal: [
      { measure: forearmElevation, start: 0.2, full: -0.95 },
      { measure: elbowAngle, start: 80, full: 160 },
    ],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.35,
    sides: 'together',
    posture: {
      always: [SHOULDERS_ABOVE_HIPS],
      atStart: [{ measure: shoulderAngle, max: 70 }],
      atPeak: [{ measure: armElevation, max: -0.5 }],
      change: [TORSO_STILL, { measure: forearmElevation, max: -0.25 }],
    },
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
  },
  'triceps-extension': {
    signal: [
      { measure: forearmElevation, start: 0.95, full: 0 },
      { measure: wristHeight, start: 0.48, full: 0.2 },
      { measure: elbowAngle, start: 160, full: 90 },
    ],
    // The wrists are behind the head for part of every rep.
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.22,
    sides: 'together',
    posture: {
      always: [UPRIGHT, { measure: shoulderAngle, min: 85 }],
      atStart: [{ measure: armElevation, min: 0.6 }],
      atPeak: [{ measure: wristSeparation, max: 0.6 }],
    },
    startAtPeak: 'always',
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
  },
  'lateral-raise': {
    ...ARM_RAISE,
    posture: {
      ...ARM_RAISE.posture,
      atPeak: [...ARM_RAISE.posture.atPeak, { measure: wristSeparation, min: 0.45 }],
    },
    bestCameraView: 'front',
  },
  'front-raise': { ...ARM_RAISE, bestCameraView: 'side' },
} satisfies Record<string, ExerciseDefinition>;
