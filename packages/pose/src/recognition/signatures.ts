import { measureAltitude } from '../counting/measures';
import {
  ankleSeparation,
  armElevation,
  bodyElevation,
  elbowAngle,
  FEET_LEVEL,
  FEET_STILL,
  forearmElevation,
  HANDS_DOWN,
  higherArmElevation,
  higherElbowElevation,
  higherThighElevation,
  hipAltitude,
  hipAngle,
  hipHeight,
  kneeAngle,
  kneeAsymmetry,
  LEGS_STILL,
  shinAsymmetry,
  shinElevation,
  straighterHipAngle,
  straighterKneeAngle,
  thighElevation,
  TORSO_STILL,
  torsoElevation,
  upperArmElevation,
  wristOverKnee,
  wristSeparation,
} from '../counting/definitions/common';
import type { Condition, Posture } from '../counting/definitions/exercise-definition';
import { isCountedExerciseId, type CountedExerciseId } from '../counting/exercises';

const wristAltitude = measureAltitude('wrist');

const HIPS_STILL: Condition = { measure: hipAltitude, min: -0.12, max: 0.12 };
const TORSO_STEADY: Condition = { measure: torsoElevation, min: -0.2, max: 0.2 };
const HANDS_TOGETHER: Condition = { measure: wristSeparation, max: 0.35 };
const CHEST_UP: Condition = { measure: torsoElevation, min: 0.75 };
const ARM_AT_SHOULDER_HEIGHT: Condition = { measure: armElevation, min: -0.25, max: 0.8 };
const ARMS_HANGING: Condition = { measure: higherArmElevation, max: -0.85 };
const FACE_UP: Condition = { measure: higherThighElevation, min: 0.15 };

/**
 * What a typical rep shows beyond its definition's posture. A definition has wide tolerances, because the
 * user has named the exercise, so several counters count one movement. If several signatures match
 * too, the earliest wins.
 *
 * An exercise is absent if it looks like a listed one, as a pushdown looks like a curl, or like
 * fidgeting, as a calf raise does.
 */
export const SIGNATURES: Partial<Record<CountedExerciseId, Posture>> = {
  burpee: { atPeak: [{ measure: bodyElevation, max: 0.55 }, HANDS_DOWN] },
  'jumping-jack': { change: [{ measure: ankleSeparation, min: 0.14 }] },
  thruster: {
    atStart: [
      { measure: straighterKneeAngle, max: 110 },
      { measure: forearmElevation, min: 0.3 },
    ],
    change: [
      { measure: kneeAngle, min: 45 },
      { measure: hipAltitude, min: 0.15 },
      { measure: upperArmElevation, min: 0.7 },
    ],
  },
  'kettlebell-swing': {
    atStart: [{ measure: armElevation, max: -0.7 }],
    atPeak: [HANDS_TOGETHER, { measure: armElevation, min: -0.3 }, { measure: hipAngle, min: 145 }],
    change: [
      { measure: hipAngle, min: 10 },
      { measure: hipAltitude, min: -0.05 },
    ],
  },
  'pull-up': { change: [{ measure: hipAltitude, min: 0.15 }] },
  'hanging-knee-raise': {
    atStart: [{ measure: armElevation, min: 0.7 }],
    atPeak: [
      { measure: armElevation, min: 0.7 },
      { measure: thighElevation, min: -0.1 },
    ],
    change: [HIPS_STILL],
  },
  lunge: {
    atStart: [{ measure: hipHeight, min: 0.5 }],
    atPeak: [
      { measure: shinAsymmetry, min: 0.45 },
      { measure: ankleSeparation, min: 0.45 },
    ],
    change: [{ measure: hipHeight, max: -0.1 }],
  },
  'side-lunge': {
    atPeak: [{ measure: kneeAsymmetry, min: 55 }, FEET_LEVEL],
    change: [{ measure: hipAltitude, max: -0.1 }],
  },
  deadlift: {
    atStart: [
      ARMS_HANGING,
      { measure: wristOverKnee, max: 0.1 },
      { measure: torsoElevation, min: 0.05 },
      { measure: kneeAngle, min: 90, max: 140 },
      FEET_LEVEL,
    ],
    atPeak: [ARMS_HANGING],
  },
  squat: {
    atPeak: [
      FEET_LEVEL,
      { measure: thighElevation, min: -0.85, max: 0.55 },
      { measure: kneeAsymmetry, max: 55 },
      { measure: torsoElevation, min: 0.25 },
    ],
    change: [{ measure: kneeAngle, max: -20 }],
  },
  'romanian-deadlift': {
    atStart: [ARMS_HANGING],
    atPeak: [
      ARMS_HANGING,
      { measure: kneeAngle, min: 130 },
      { measure: torsoElevation, min: -0.1, max: 0.6 },
      { measure: ankleSeparation, max: 0.4 },
    ],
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
  'pike-push-up': { change: [{ measure: elbowAngle, max: -30 }] },
  'push-up': {
    atStart: [
      { measure: armElevation, max: -0.5 },
      { measure: thighElevation, max: 0.3 },
      { measure: straighterHipAngle, min: 135 },
    ],
  },
  'sit-up': {
    atPeak: [
      { measure: hipHeight, max: 0.45 },
      { measure: thighElevation, min: -0.35 },
    ],
    change: [{ measure: torsoElevation, min: 0.45 }],
  },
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
  'bicycle-crunch': {
    atPeak: [FACE_UP, { measure: torsoElevation, max: 0.55 }, { measure: kneeAsymmetry, min: 30 }],
  },
  'russian-twist': {
    atPeak: [
      FACE_UP,
      { measure: torsoElevation, min: 0.65 },
      { measure: wristSeparation, max: 0.45 },
      { measure: hipHeight, max: 0.2 },
      { measure: forearmElevation, min: -0.4 },
    ],
  },
  'bench-press': {
    atStart: [
      { measure: torsoElevation, max: 0.45 },
      { measure: armElevation, min: 0.75 },
    ],
    change: [TORSO_STILL],
  },
  dip: {
    atPeak: [{ measure: forearmElevation, max: -0.4 }],
    change: [
      { measure: hipAltitude, max: -0.12 },
      { measure: wristAltitude, min: -0.12 },
      { measure: elbowAngle, max: -15 },
    ],
  },
  'triceps-extension': {
    atPeak: [{ measure: upperArmElevation, min: 0.05 }, HANDS_TOGETHER],
    change: [LEGS_STILL, HIPS_STILL, TORSO_STEADY],
  },
  'shoulder-press': {
    atStart: [
      CHEST_UP,
      { measure: forearmElevation, min: 0.3 },
      { measure: upperArmElevation, max: 0.55 },
    ],
    change: [HIPS_STILL, TORSO_STILL, TORSO_STEADY],
  },
  'dumbbell-row': {
    atStart: [
      { measure: torsoElevation, max: 0.97 },
      { measure: armElevation, max: -0.7 },
    ],
    atPeak: [{ measure: forearmElevation, max: -0.2 }],
    change: [{ measure: higherElbowElevation, min: 0.12 }, LEGS_STILL, HIPS_STILL],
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
      { measure: forearmElevation, min: 0.05 },
      { measure: upperArmElevation, max: -0.4 },
      { measure: higherArmElevation, max: 0.6 },
    ],
    change: [LEGS_STILL, HIPS_STILL, TORSO_STEADY],
  },
};

export const RECOGNIZED_EXERCISE_IDS = Object.keys(SIGNATURES).filter(isCountedExerciseId);
