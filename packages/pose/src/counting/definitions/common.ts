import { measureAngle, measureElevation, measureHeight } from '../measures';
import type { Condition } from './exercise-definition';

export const torsoElevation = measureElevation('shoulder', 'hip');
export const bodyElevation = measureElevation('shoulder', 'ankle');
export const thighElevation = measureElevation('knee', 'hip');
export const upperArmElevation = measureElevation('elbow', 'shoulder');
export const forearmElevation = measureElevation('wrist', 'elbow');
export const armElevation = measureElevation('wrist', 'shoulder');
export const wristHeight = measureHeight('wrist', 'shoulder');
export const hipAngle = measureAngle('shoulder', 'hip', 'knee');
export const elbowAngle = measureAngle('shoulder', 'elbow', 'wrist');

export const UPRIGHT: Condition = { measure: torsoElevation, min: 0.6 };
/** Allows a deep forward lean, and refuses the frames that the model turns upside down. */
export const SHOULDERS_ABOVE_HIPS: Condition = { measure: torsoElevation, min: 0.25 };
export const STANDING: readonly Condition[] = [UPRIGHT, { measure: bodyElevation, min: 0.8 }];
