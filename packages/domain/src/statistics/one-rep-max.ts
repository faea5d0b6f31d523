import { roundToDecimals } from '../common/numbers';

/** Beyond this, reps measure endurance and the formula overestimates, so further reps add nothing. */
export const ONE_REP_MAX_REP_LIMIT = 12;

/** Estimates the heaviest single rep by Epley's formula. A single rep is its own maximum. */
export function estimateOneRepMaxKg(weightKg: number, repCount: number): number {
  if (repCount === 1) return weightKg;
  return roundToDecimals(weightKg * (1 + Math.min(repCount, ONE_REP_MAX_REP_LIMIT) / 30), 3);
}
