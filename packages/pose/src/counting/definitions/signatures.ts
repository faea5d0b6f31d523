import { measureAltitude, measureAsymmetry, measureLargerSide } from '../measures';
import {
  ankleSeparation,
  armElevation,
  bodyElevation,
  elbowAngle,
  FEET_STILL,
  forearmElevation,
  HANDS_DOWN,
  hipAltitude,
  hipAngle,
  hipHeight,
  kneeAngle,
  LEGS_STILL,
  shinAsymmetry,
  shinElevation,
  straighterHipAngle,
  straighterKneeAngle,
  thighElevation,
  TORSO_STILL,
  torsoElevation,
  upperArmElevation,
  wristSeparation,
} from './common';
import type { Condition, Posture } from './exercise-definition';
import type { CountedExerciseId } from '../exercises';

const wristAltitude = measureAltitude('wrist');

const HIPS_STILL: Condition = { measure: hipAltitude, min: -0.12, max: 0.12 };
const CHEST_UP: Condition = { measure: torsoElevation, min: 0.75 };
const ARM_AT_SHOULDER_HEIGHT: Condition = { measure: armElevation, min: -0.25, max: 0.8 };
const ARMS_HANGING: Condition = { measure: measureLargerSide(armElevation), max: -0.85 };
const FACE_UP: Condition = { measure: measureLargerSide(thighElevation), min: 0.15 };

/**
 * What a typical rep shows beyond its definition's posture. A definition is lenient, because the
 * user has named the exercise. A signature tells the exercise from similar ones and from everyday
 * movement.
 */
export const SIGNATURES: Partial<Record<CountedExerciseId, Posture>> = {
  burpee: { atPeak: [{ measure: bodyElevation, max: 0.55 }, HANDS_DOWN] },
  'jumping-jack': { change: [{ measure: ankleSeparation, min: 0.14 }] },
  thruster: {
    atStart: [
      { measure: straighterKneeAngle, max: 110 },
      { measure: forearmElevation, min: 0.3 },
    ],
    change: [{ measure: kneeAngle, min: 45 }],
  },
  'kettlebell-swing': {
    atStart: [{ measure: armElevation, max: -0.7 }],
    atPeak: [
      { measure: wristSeparation, max: 0.32 },
      { measure: armElevation, min: -0.3 },
    ],
    change: [{ measure: hipAngle, min: 30 }],
  },
  lunge: {
    atPeak: [
      { measure: shinAsymmetry, min: 0.45 },
      { measure: ankleSeparation, min: 0.45 },
    ],
  },
  'side-lunge': {
    atPeak: [
      { measure: measureAsymmetry(kneeAngle), min: 55 },
      { measure: shinAsymmetry, max: 0.45 },
    ],
  },
  squat: {
    atPeak: [
      { measure: shinAsymmetry, max: 0.45 },
      { measure: thighElevation, max: 0.45 },
      { measure: measureAsymmetry(kneeAngle), max: 50 },
    ],
    change: [
      { measure: kneeAngle, max: -25 },
      { measure: hipAltitude, max: 0.02 },
    ],
  },
  'romanian-deadlift': {
    atPeak: [ARMS_HANGING, { measure: kneeAngle, min: 130 }, { measure: torsoElevation, max: 0.6 }],
    atStart: [ARMS_HANGING],
  },
  'high-knees': {
    atPeak: [
      { measure: shinElevation, max: -0.3 },
      { measure: ankleSeparation, max: 0.65 },
    ],
  },
  'butt-kicks': { atPeak: [{ measure: shinElevation, min: 0 }] },
  'mountain-climber': {
    atStart: [{ measure: armElevation, max: -0.6 }],
    atPeak: [{ measure: straighterHipAngle, min: 115 }],
  },
  'push-up': {
    atStart: [
      { measure: armElevation, max: -0.55 },
      { measure: thighElevation, max: 0.2 },
    ],
    change: [{ measure: elbowAngle, max: -5 }],
  },
  'sit-up': { atPeak: [FACE_UP], change: [{ measure: torsoElevation, min: 0.45 }] },
  crunch: {
    atStart: [FACE_UP],
    atPeak: [{ measure: thighElevation, min: 0.4 }],
    change: [
      { measure: torsoElevation, max: 0.45 },
      { measure: thighElevation, min: -0.1, max: 0.1 },
      { measure: hipAltitude, min: -0.05 },
    ],
  },
  'glute-bridge': {
    atStart: [FACE_UP, { measure: torsoElevation, max: 0.2 }],
    atPeak: [{ measure: torsoElevation, max: -0.15 }],
  },
  'leg-raise': { atPeak: [{ measure: shinElevation, min: 0.5 }] },
  'russian-twist': { atPeak: [FACE_UP, { measure: torsoElevation, min: 0.65 }] },
  'hanging-knee-raise': {
    atStart: [{ measure: armElevation, min: 0.7 }],
    atPeak: [
      { measure: armElevation, min: 0.7 },
      { measure: thighElevation, min: -0.1 },
    ],
    change: [HIPS_STILL],
  },
  'bench-press': {
    atStart: [
      { measure: torsoElevation, max: 0.45 },
      { measure: armElevation, min: 0.75 },
    ],
    change: [TORSO_STILL],
  },
  'pull-up': { change: [{ measure: hipAltitude, min: 0.15 }] },
  dip: {
    atPeak: [{ measure: forearmElevation, max: -0.4 }],
    change: [
      { measure: hipAltitude, max: -0.12 },
      { measure: wristAltitude, min: -0.12 },
      { measure: elbowAngle, max: -15 },
    ],
  },
  'triceps-extension': {
    atPeak: [{ measure: upperArmElevation, min: 0.6 }],
    change: [LEGS_STILL, HIPS_STILL],
  },
  'shoulder-press': {
    atStart: [
      { measure: forearmElevation, min: 0.45 },
      { measure: upperArmElevation, max: 0.5 },
    ],
    change: [HIPS_STILL, TORSO_STILL],
  },
  'dumbbell-row': {
    atStart: [{ measure: torsoElevation, max: 0.92 }],
    atPeak: [{ measure: forearmElevation, max: -0.5 }],
    change: [{ measure: upperArmElevation, min: 0.12 }, LEGS_STILL],
  },
  'lateral-raise': {
    atPeak: [CHEST_UP, ARM_AT_SHOULDER_HEIGHT, { measure: wristSeparation, min: 0.68 }],
    change: [LEGS_STILL, FEET_STILL],
  },
  'front-raise': {
    atPeak: [
      CHEST_UP,
      ARM_AT_SHOULDER_HEIGHT,
      { measure: wristSeparation, max: 0.68 },
      { measure: elbowAngle, min: 125 },
    ],
    change: [LEGS_STILL, FEET_STILL],
  },
  'bicep-curl': {
    atPeak: [
      CHEST_UP,
      { measure: forearmElevation, min: 0.1 },
      { measure: upperArmElevation, max: -0.5 },
      { measure: hipHeight, min: 0.3 },
    ],
    change: [LEGS_STILL, HIPS_STILL],
  },
};
