import { roundToDecimals } from '../common/numbers';
import type { FitnessLevel } from '../profile/profile';
import type { Step } from './workout';

export const LEVEL_SCALE_INCREMENT = 0.1;

const DEFAULT_LEVEL_SCALES: Record<FitnessLevel, number> = {
  beginner: 0.7,
  intermediate: 1,
  advanced: 1.3,
};

/** Returns the scale of a new workout, and the scale at which another user's workout starts. */
export function getDefaultLevelScale(fitnessLevel: FitnessLevel): number {
  return DEFAULT_LEVEL_SCALES[fitnessLevel];
}

/** Returns whether `levelScale` applies to `step`. A step with a planned weight is never scaled. */
export function isScalableStep(step: Step): step is Step & { targetReps: number } {
  return step.targetReps !== null && step.plannedWeightKg === null;
}

export function scaleRepCount(repCount: number, levelScale: number): number {
  // 45 * 0.7 is 31.499999999999996 in floating point and must round to 32.
  return Math.max(1, Math.round(roundToDecimals(repCount * levelScale, 6)));
}

export function scaleStep(step: Step, levelScale: number): Step {
  if (!isScalableStep(step)) return step;
  return { ...step, targetReps: scaleRepCount(step.targetReps, levelScale) };
}
