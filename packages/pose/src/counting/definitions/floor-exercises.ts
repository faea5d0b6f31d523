import { measureDistance, measureHeight, measureHipSag, measureLargerSide } from '../measures';
import {
  armElevation,
  bodyElevation,
  elbowAngle,
  hipAngle,
  thighElevation,
  torsoElevation,
  wristHeight,
} from './common';
import type { Condition, ExerciseDefinition } from './exercise-definition';

/** Wide enough for an incline push-up under a tilted camera. */
const HORIZONTAL: Condition = { measure: bodyElevation, max: 0.75 };
const HANDS_DOWN: Condition = { measure: armElevation, max: 0.1 };
const LEGS_EXTENDED: Condition = { measure: measureDistance('shoulder', 'ankle'), min: 0.8 };

export const FLOOR_EXERCISES = {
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
      atStart: [HANDS_DOWN],
      atPeak: [{ measure: measureLargerSide(armElevation), max: 0.6 }],
    },
    isOnFloor: true,
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
    formRule: { condition: { measure: measureHipSag, max: 0.08 }, cue: 'lift-hips' },
  },
  'sit-up': {
    signal: [{ measure: torsoElevation, start: 0, full: 0.9 }],
    requiredJoints: ['shoulder', 'hip'],
    minRange: 0.45,
    sides: 'together',
    posture: {
      always: [{ measure: thighElevation, min: -0.25 }],
      atStart: [{ measure: torsoElevation, max: 0.5 }],
    },
    isOnFloor: true,
    startAtPeak: 'never',
    bestCameraView: 'side',
    partialRepCue: 'go-higher',
  },
  burpee: {
    signal: [
      { measure: bodyElevation, start: 0.95, full: 0.25 },
      { measure: measureHeight('shoulder', 'ankle'), start: 1.25, full: 0.4 },
    ],
    requiredJoints: ['shoulder', 'hip'],
    minRange: 0.6,
    returnFraction: 0.75,
    sides: 'together',
    posture: {
      always: [],
      atStart: [{ measure: bodyElevation, min: 0.7 }],
      atPeak: [HORIZONTAL, LEGS_EXTENDED],
    },
    startAtPeak: 'never',
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
  },
  'mountain-climber': {
    signal: [{ measure: hipAngle, start: 160, full: 80 }],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.35,
    sides: 'separate',
    posture: {
      always: [{ measure: torsoElevation, max: 0.6 }, HANDS_DOWN],
      atPeak: [{ measure: measureLargerSide(hipAngle), min: 115 }],
    },
    isFast: true,
    isOnFloor: true,
    startAtPeak: 'never',
    bestCameraView: 'side',
    partialRepCue: 'go-higher',
  },
} satisfies Record<string, ExerciseDefinition>;
