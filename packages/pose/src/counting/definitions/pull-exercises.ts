import { measureLargerSide } from '../measures';
import {
  armElevation,
  bodyElevation,
  forearmElevation,
  higherElbowElevation,
  higherForearmElevation,
  hipAngle,
  HIPS_NOT_SINKING,
  shoulderAltitude,
  SHOULDERS_ABOVE_HIPS,
  TORSO_STILL,
  torsoElevation,
  upperArmElevation,
  wristHeight,
} from './common';
import type { ExerciseDefinition } from './exercise-definition';

const VERTICAL_PULL = {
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
      { measure: upperArmElevation, max: 0.7 },
      { measure: higherForearmElevation, min: -0.7 },
    ],
  },
  clearPosture: { atPeak: [{ measure: wristHeight, min: -0.25 }] },
  bestCameraView: 'front',
} satisfies ExerciseDefinition;

export const PULL_EXERCISES = {
  'pull-up': {
    ...VERTICAL_PULL,
    posture: { ...VERTICAL_PULL.posture, change: [HIPS_NOT_SINKING] },
    partialRepCue: 'go-higher',
  },
  'lat-pulldown': {
    ...VERTICAL_PULL,
    posture: {
      ...VERTICAL_PULL.posture,
      // Lowering the arms from an overhead stretch takes the hands past the chest.
      atPeak: [...VERTICAL_PULL.posture.atPeak, { measure: wristHeight, min: -0.33 }],
    },
    isCountedAtPeak: true,
    partialRepCue: 'go-lower',
  },
  'dumbbell-row': {
    signal: [
      { measure: higherElbowElevation, start: -0.95, full: -0.1 },
      { measure: measureLargerSide(wristHeight), start: -0.5, full: -0.22 },
    ],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.27,
    sides: 'together',
    posture: {
      always: [{ measure: bodyElevation, min: 0.15 }],
      atStart: [{ measure: hipAngle, max: 160 }],
      atPeak: [
        { measure: armElevation, max: -0.15 },
        { measure: forearmElevation, max: 0.1 },
      ],
      change: [
        { ...TORSO_STILL, min: -45, max: 45 },
        { measure: shoulderAltitude, min: -0.12, max: 0.2 },
      ],
    },
    isCountedAtPeak: true,
    clearPosture: { atStart: [{ measure: torsoElevation, min: -0.05 }] },
    bestCameraView: 'side',
    partialRepCue: 'go-higher',
  },
} satisfies Record<string, ExerciseDefinition>;
