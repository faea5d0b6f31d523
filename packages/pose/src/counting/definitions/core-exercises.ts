import { measureDistanceToCenter, measureLead } from '../measures';
import {
  higherThighElevation,
  hipAngle,
  hipAngleLead,
  hipHeight,
  HIPS_NOT_SINKING,
  SHOULDERS_ABOVE_HIPS,
  straighterHipAngle,
  thighElevation,
  torsoElevation,
  UPRIGHT,
} from './common';
import type { Condition, ExerciseDefinition } from './exercise-definition';

const LYING: Condition = { measure: torsoElevation, max: 0.7 };
const KNEES_UP: Condition = { measure: higherThighElevation, min: -0.1 };

const HANGING_RAISE = {
  signal: [
    { measure: thighElevation, start: -0.95, full: 0.1 },
    { measure: hipAngle, start: 170, full: 85 },
  ],
  requiredJoints: ['hip', 'knee'],
  minRange: 0.45,
  sides: 'together',
  posture: {
    always: [UPRIGHT],
    atPeak: [{ measure: straighterHipAngle, max: 135 }],
    change: [HIPS_NOT_SINKING],
  },
  bestCameraView: 'side',
  partialRepCue: 'go-higher',
} satisfies ExerciseDefinition;

export const CORE_EXERCISES = {
  'sit-up': {
    signal: [{ measure: torsoElevation, start: 0, full: 0.9 }],
    requiredJoints: ['shoulder', 'hip'],
    minRange: 0.4,
    sides: 'together',
    posture: {
      always: [{ measure: hipHeight, max: 0.6 }],
      atStart: [LYING],
      atPeak: [{ measure: thighElevation, min: -0.65 }],
    },
    isOnFloor: true,
    startAtPeak: 'if-rising',
    bestCameraView: 'side',
    partialRepCue: 'go-higher',
  },
  crunch: {
    signal: [
      { measure: torsoElevation, start: 0, full: 0.35 },
      { measure: hipAngle, start: 125, full: 100 },
    ],
    requiredJoints: ['shoulder', 'hip'],
    minRange: 0.3,
    sides: 'together',
    posture: { always: [KNEES_UP], atStart: [LYING], atPeak: [{ measure: hipAngle, max: 150 }] },
    isOnFloor: true,
    isCountedAtPeak: true,
    bestCameraView: 'side',
    partialRepCue: 'go-higher',
  },
  'bicycle-crunch': {
    signal: [{ measure: hipAngleLead, start: 0, full: 60 }],
    requiredJoints: ['shoulder', 'hip'],
    minRange: 0.3,
    sides: 'separate',
    posture: { always: [LYING, KNEES_UP, { measure: hipHeight, max: 0.4 }] },
    startAtPeak: 'if-rising',
    isOnFloor: true,
    isCountedAtPeak: true,
    bestCameraView: 'side',
  },
  'russian-twist': {
    signal: [
      {
        measure: measureLead(measureDistanceToCenter('shoulder', 'knee')),
        start: -0.12,
        full: 0.12,
      },
    ],
    requiredJoints: ['shoulder', 'hip'],
    minRange: 0.45,
    sides: 'separate',
    posture: { always: [SHOULDERS_ABOVE_HIPS, KNEES_UP, { measure: hipHeight, max: 0.35 }] },
    startAtPeak: 'if-rising',
    isOnFloor: true,
    isCountedAtPeak: true,
    bestCameraView: 'front',
  },
  'leg-raise': {
    signal: [{ measure: hipAngle, start: 170, full: 95 }],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.4,
    sides: 'together',
    posture: {
      always: [LYING],
      atPeak: [{ measure: thighElevation, min: 0.4 }],
      change: [{ measure: hipHeight, max: -0.15 }],
    },
    isOnFloor: true,
    isCountedAtPeak: true,
    bestCameraView: 'side',
    partialRepCue: 'go-higher',
  },
  'hanging-knee-raise': HANGING_RAISE,
  'hanging-leg-raise': HANGING_RAISE,
} satisfies Record<string, ExerciseDefinition>;
