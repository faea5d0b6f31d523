import {
  measureAltitude,
  measureAngle,
  measureAsymmetry,
  measureDistance,
  measureElevation,
  measureHeight,
  measureLargerSide,
  measureLead,
  measureSeparation,
  measureSmallerSide,
} from '../measures';
import type { Condition } from './exercise-definition';

// A `Body` caches values by measure, so definitions share these.
export const torsoElevation = measureElevation('shoulder', 'hip');
export const bodyElevation = measureElevation('shoulder', 'ankle');
export const thighElevation = measureElevation('knee', 'hip');
export const shinElevation = measureElevation('ankle', 'knee');
export const upperArmElevation = measureElevation('elbow', 'shoulder');
export const forearmElevation = measureElevation('wrist', 'elbow');
export const armElevation = measureElevation('wrist', 'shoulder');
export const wristHeight = measureHeight('wrist', 'shoulder');
export const wristOverKnee = measureHeight('wrist', 'knee');
export const hipHeight = measureHeight('hip', 'ankle');
export const hipAltitude = measureAltitude('hip');
export const ankleAltitude = measureAltitude('ankle');
export const shoulderAltitude = measureAltitude('shoulder');
export const hipAngle = measureAngle('shoulder', 'hip', 'knee');
export const kneeAngle = measureAngle('hip', 'knee', 'ankle');
export const elbowAngle = measureAngle('shoulder', 'elbow', 'wrist');
export const shoulderAngle = measureAngle('hip', 'shoulder', 'elbow');
export const armAngle = measureAngle('hip', 'shoulder', 'wrist');
export const armReach = measureDistance('shoulder', 'wrist');
export const ankleSeparation = measureSeparation('ankle');
export const wristSeparation = measureSeparation('wrist');
export const straighterKneeAngle = measureLargerSide(kneeAngle);
export const straighterHipAngle = measureLargerSide(hipAngle);
export const shinAsymmetry = measureAsymmetry(shinElevation);
export const higherElbowElevation = measureLargerSide(upperArmElevation);
export const higherForearmElevation = measureLargerSide(forearmElevation);
export const higherArmElevation = measureLargerSide(armElevation);
export const higherHipHeight = measureLargerSide(hipHeight);
export const higherThighElevation = measureLargerSide(thighElevation);
export const hipAngleLead = measureLead(hipAngle, 0);
export const kneeAsymmetry = measureAsymmetry(kneeAngle);
export const bentKneeAngle = measureSmallerSide(kneeAngle);

export const UPRIGHT: Condition = { measure: torsoElevation, min: 0.5 };
/** Allows a deep forward lean, and rejects the frames that the model turns upside down. */
export const SHOULDERS_ABOVE_HIPS: Condition = { measure: torsoElevation, min: 0.1 };
/** Standing, as against lying or in a plank. */
export const ON_FEET: Condition = { measure: bodyElevation, min: 0.4 };
export const STANDING: readonly Condition[] = [UPRIGHT, { measure: bodyElevation, min: 0.9 }];

/** A moving camera can hide the hips' travel, so these reject only the wrong direction. */
export const HIPS_NOT_RISING: Condition = { measure: hipAltitude, max: 0.1 };
export const HIPS_NOT_SINKING: Condition = { measure: hipAltitude, min: -0.1 };
export const TORSO_STILL: Condition = { measure: hipAngle, min: -30, max: 30, ifVisible: 'knee' };
/** Wide enough for an incline push-up under a tilted camera. */
export const HORIZONTAL: Condition = { measure: bodyElevation, max: 0.8 };
export const HANDS_DOWN: Condition = { measure: armElevation, max: 0.1 };
export const FEET_LEVEL: Condition = { measure: shinAsymmetry, max: 0.45 };
export const LEGS_STILL: Condition = { measure: kneeAngle, min: -22, max: 22, ifVisible: 'ankle' };
export const FEET_STILL: Condition = {
  measure: ankleSeparation,
  min: -0.2,
  max: 0.2,
  ifVisible: 'ankle',
};
