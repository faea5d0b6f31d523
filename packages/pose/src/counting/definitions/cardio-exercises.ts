import { measureAsymmetry, measureDistance, measureHeight } from '../measures';
import {
  ankleAltitude,
  ankleSeparation,
  armElevation,
  bodyElevation,
  forearmElevation,
  higherHipHeight,
  hipAltitude,
  hipAngle,
  hipAngleLead,
  HORIZONTAL,
  kneeAngle,
  shinElevation,
  thighElevation,
  TORSO_STILL,
  torsoElevation,
  UPRIGHT,
} from './common';
import type { Condition, ExerciseDefinition } from './exercise-definition';

const ONE_LEG_STRAIGHT: Condition = { measure: higherHipHeight, min: 0.55 };

export const CARDIO_EXERCISES = {
  'jumping-jack': {
    signal: [{ measure: armElevation, start: -0.95, full: 0.9 }],
    requiredJoints: ['shoulder', 'elbow', 'knee'],
    minRange: 0.55,
    sides: 'together',
    posture: {
      always: [UPRIGHT],
      atPeak: [
        { measure: ankleSeparation, min: 0.35 },
        { measure: thighElevation, max: -0.6 },
      ],
    },
    isFast: true,
    bestCameraView: 'front',
    partialRepCue: 'go-higher',
  },
  burpee: {
    signal: [
      { measure: bodyElevation, start: 0.95, full: 0.25 },
      { measure: measureHeight('shoulder', 'ankle'), start: 1.25, full: 0.4 },
    ],
    requiredJoints: ['shoulder', 'hip'],
    minRange: 0.45,
    returnFraction: 0.75,
    sides: 'together',
    posture: {
      always: [],
      atStart: [{ measure: bodyElevation, min: 0.6 }],
      atPeak: [HORIZONTAL, { measure: measureDistance('shoulder', 'ankle'), min: 0.8 }],
    },
    startAtPeak: 'if-rising',
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
  },
  'high-knees': {
    signal: [
      { measure: thighElevation, start: -0.95, full: -0.05 },
      { measure: hipAngle, start: 170, full: 90 },
    ],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.48,
    sides: 'separate',
    posture: {
      always: [UPRIGHT],
      atPeak: [
        ONE_LEG_STRAIGHT,
        { measure: measureAsymmetry(hipAngle), min: 22 },
        { measure: kneeAngle, max: 115 },
      ],
    },
    isFast: true,
    isCountedAtPeak: true,
    bestCameraView: 'front',
    partialRepCue: 'go-higher',
  },
  'butt-kicks': {
    signal: [
      { measure: shinElevation, start: -0.95, full: 0.4 },
      { measure: kneeAngle, start: 165, full: 65 },
    ],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.55,
    sides: 'separate',
    posture: {
      always: [UPRIGHT],
      atPeak: [
        ONE_LEG_STRAIGHT,
        { measure: thighElevation, max: -0.6 },
        { measure: kneeAngle, max: 115 },
        { measure: shinElevation, min: -0.45 },
      ],
    },
    isFast: true,
    isCountedAtPeak: true,
    bestCameraView: 'side',
    partialRepCue: 'go-higher',
  },
  'mountain-climber': {
    signal: [{ measure: hipAngleLead, start: 0, full: 80 }],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.35,
    sides: 'separate',
    posture: {
      always: [
        { measure: torsoElevation, max: 0.7 },
        HORIZONTAL,
        { measure: armElevation, max: -0.5 },
      ],
    },
    isFast: true,
    isOnFloor: true,
    bestCameraView: 'side',
    partialRepCue: 'go-higher',
  },
  'jump-rope': {
    signal: [{ measure: hipAltitude, start: 0, full: 0.1 }],
    requiredJoints: ['shoulder', 'hip'],
    minRange: 0.42,
    sides: 'together',
    posture: {
      always: [UPRIGHT, { measure: armElevation, max: -0.4 }],
      atPeak: [
        { measure: ankleSeparation, max: 0.35 },
        { measure: forearmElevation, min: -0.85 },
      ],
      change: [TORSO_STILL, { measure: ankleAltitude, min: 0.02, ifVisible: 'ankle' }],
    },
    isFast: true,
    minRepIntervalMs: 250,
    bestCameraView: 'front',
  },
} satisfies Record<string, ExerciseDefinition>;
