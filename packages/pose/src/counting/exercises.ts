import type { Condition, ExerciseDefinition } from './exercise-definition';
import {
  measureAngle,
  measureAsymmetry,
  measureElevation,
  measureHeight,
  measureHipSag,
  measureLargerSide,
  measureSeparation,
  measureSmaller,
} from './measures';
import type { CameraView } from './types';

const torsoElevation = measureElevation('shoulder', 'hip');
const bodyElevation = measureElevation('shoulder', 'ankle');
const thighElevation = measureElevation('knee', 'hip');
const upperArmElevation = measureElevation('elbow', 'shoulder');
const forearmElevation = measureElevation('wrist', 'elbow');
const armElevation = measureElevation('wrist', 'shoulder');
const hipHeight = measureHeight('hip', 'ankle');
const wristHeight = measureHeight('wrist', 'shoulder');
const kneeAngle = measureAngle('hip', 'knee', 'ankle');
const hipAngle = measureAngle('shoulder', 'hip', 'knee');
const elbowAngle = measureAngle('shoulder', 'elbow', 'wrist');

const UPRIGHT: Condition = { measure: torsoElevation, min: 0.6 };
const HEAD_UP: Condition = { measure: torsoElevation, min: 0.25 };
const HORIZONTAL: Condition = { measure: bodyElevation, max: 0.75 };
const HANDS_DOWN: Condition = { measure: armElevation, max: 0.1 };

const BOTH_LEGS_BENT: Condition = { measure: measureLargerSide(hipHeight), max: 0.7 };

export const STANDING: readonly Condition[] = [UPRIGHT, { measure: bodyElevation, min: 0.8 }];

const ARM_RAISE = {
  signal: [
    { measure: upperArmElevation, start: -0.95, full: 0 },
    { measure: armElevation, start: -0.95, full: 0 },
  ],
  requiredJoints: ['shoulder', 'elbow'],
  minRange: 0.45,
  sides: 'separate',
  posture: {
    always: [UPRIGHT],
    atStart: [{ measure: armElevation, max: -0.1 }],
    atPeak: [
      { measure: elbowAngle, min: 95 },
      { measure: forearmElevation, min: -0.5 },
    ],
  },
  partialRepCue: 'go-higher',
} satisfies Partial<ExerciseDefinition>;

export const EXERCISE_DEFINITIONS = {
  squat: {
    signal: [
      { measure: measureHeight('hip', 'knee'), start: 0.4, full: 0.04 },
      { measure: hipHeight, start: 0.78, full: 0.38 },
    ],
    requiredJoints: ['hip', 'knee'],
    minRange: 0.32,
    sides: 'together',
    posture: {
      always: [HEAD_UP],
      atPeak: [
        BOTH_LEGS_BENT,
        { measure: measureSmaller(kneeAngle, hipAngle), max: 130 },
        { measure: measureHeight('wrist', 'knee'), min: -0.25 },
      ],
    },
    hipTravel: 'down',
    bestCameraView: 'front',
    partialRepCue: 'go-lower',
  },
  'push-up': {
    signal: [
      { measure: wristHeight, start: -0.48, full: -0.2 },
      { measure: elbowAngle, start: 165, full: 85 },
    ],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.33,
    sides: 'together',
    posture: { always: [HORIZONTAL], atStart: [HANDS_DOWN] },
    isOnFloor: true,
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
    formRule: { condition: { measure: measureHipSag, max: 0.1 }, cue: 'lift-hips' },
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
      always: [HEAD_UP],
      atPeak: [BOTH_LEGS_BENT, { measure: measureLargerSide(thighElevation), min: -0.72 }],
    },
    hipTravel: 'down',
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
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
  'jumping-jack': {
    signal: [{ measure: armElevation, start: -0.95, full: 0.9 }],
    requiredJoints: ['shoulder', 'elbow', 'hip'],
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
  burpee: {
    signal: [{ measure: bodyElevation, start: 0.95, full: 0.3 }],
    requiredJoints: ['shoulder', 'hip'],
    minRange: 0.6,
    sides: 'together',
    posture: { always: [] },
    startAtPeak: 'never',
    bestCameraView: 'side',
    partialRepCue: 'go-lower',
  },
  'pull-up': {
    signal: [
      { measure: upperArmElevation, start: 0.95, full: -0.4 },
      { measure: wristHeight, start: 0.48, full: 0.08 },
    ],
    requiredJoints: ['shoulder', 'elbow'],
    minRange: 0.3,
    sides: 'together',
    posture: {
      always: [HEAD_UP],
      atStart: [{ measure: armElevation, min: 0.5 }],
      atPeak: [
        { measure: upperArmElevation, max: 0.65 },
        { measure: forearmElevation, min: -0.3 },
      ],
    },
    hipTravel: 'up',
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
      atPeak: [
        { measure: measureLargerSide(hipHeight), min: 0.6 },
        { measure: measureAsymmetry(thighElevation), min: 0.3 },
      ],
    },
    isFast: true,
    bestCameraView: 'front',
    partialRepCue: 'go-higher',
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
    bestCameraView: 'side',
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

export type CountedExerciseId = keyof typeof EXERCISE_DEFINITIONS;

export function isCountedExerciseId(exerciseId: string): exerciseId is CountedExerciseId {
  return Object.hasOwn(EXERCISE_DEFINITIONS, exerciseId);
}

export const COUNTED_EXERCISE_IDS: readonly CountedExerciseId[] =
  Object.keys(EXERCISE_DEFINITIONS).filter(isCountedExerciseId);

export function getBestCameraView(exerciseId: CountedExerciseId): CameraView {
  return EXERCISE_DEFINITIONS[exerciseId].bestCameraView;
}
