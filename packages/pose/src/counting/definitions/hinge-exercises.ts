import { measureHeight } from '../measures';
import {
  armElevation,
  bentKneeAngle,
  bodyElevation,
  FEET_LEVEL,
  hipAltitude,
  hipAngle,
  kneeAngle,
  ON_FEET,
  shoulderAltitude,
  thighElevation,
  torsoElevation,
  UPRIGHT,
  wristSeparation,
} from './common';
import type { Condition, ExerciseDefinition } from './exercise-definition';

const ARMS_HANGING: Condition = { measure: armElevation, max: -0.5 };
/** Picking something up usually changes the distance between the hands. */
const GRIP_FIXED: Condition = { measure: wristSeparation, min: -0.18, max: 0.18 };

const HIP_EXTENSION = {
  signal: [
    { measure: hipAngle, start: 120, full: 170 },
    { measure: measureHeight('hip', 'shoulder'), start: -0.05, full: 0.2 },
    { measure: hipAltitude, start: 0, full: 0.2 },
  ],
  requiredJoints: ['hip', 'knee'],
  minRange: 0.27,
  sides: 'together',
  posture: {
    always: [{ measure: bodyElevation, max: 0.85 }],
    atStart: [{ measure: thighElevation, min: -0.35 }],
    atPeak: [{ measure: bentKneeAngle, max: 140 }],
  },
  isCountedAtPeak: true,
  bestCameraView: 'side',
  partialRepCue: 'go-higher',
} satisfies ExerciseDefinition;

export const HINGE_EXERCISES = {
  deadlift: {
    signal: [
      { measure: hipAngle, start: 75, full: 170 },
      { measure: shoulderAltitude, start: 0, full: 0.5 },
    ],
    requiredJoints: ['shoulder', 'hip'],
    minRange: 0.36,
    sides: 'together',
    posture: {
      always: [ON_FEET],
      atStart: [ARMS_HANGING],
      atPeak: [ARMS_HANGING],
      change: [GRIP_FIXED],
    },
    clearPosture: { atStart: [{ measure: torsoElevation, min: 0.05 }] },
    // Bending down to the bar is not the end of a rep.
    startAtPeak: 'if-rising',
    bestCameraView: 'side',
  },
  'romanian-deadlift': {
    signal: [{ measure: hipAngle, start: 170, full: 85 }],
    requiredJoints: ['shoulder', 'hip'],
    minRange: 0.4,
    sides: 'together',
    posture: {
      always: [{ measure: bodyElevation, min: 0.15 }],
      atStart: [UPRIGHT],
      atPeak: [FEET_LEVEL, { measure: kneeAngle, min: 90 }, ARMS_HANGING],
      change: [GRIP_FIXED],
    },
    clearPosture: { atPeak: [{ measure: torsoElevation, min: -0.15 }] },
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
  },
  'kettlebell-swing': {
    signal: [
      { measure: armElevation, start: -0.95, full: 0 },
      { measure: hipAngle, start: 100, full: 170 },
    ],
    requiredJoints: ['shoulder', 'hip'],
    minRange: 0.4,
    sides: 'together',
    posture: {
      always: [],
      atStart: [{ measure: armElevation, max: -0.3 }],
      atPeak: [{ measure: armElevation, min: -0.8 }],
      change: [{ measure: hipAngle, min: 5 }],
    },
    isCountedAtPeak: true,
    startAtPeak: 'if-rising',
    bestCameraView: 'side',
  },
  'glute-bridge': { ...HIP_EXTENSION, isOnFloor: true },
  'hip-thrust': HIP_EXTENSION,
} satisfies Record<string, ExerciseDefinition>;
