import type { WeightEntry } from '../sessions/session';
import { convertToValidWeightKg } from './weight-code';

/** The weight that the user lifts in each rep. */
export type Load = Pick<WeightEntry, 'weightKg' | 'scannedCode'>;

/** Returns `load` with `addedWeightKg` added, or null if the sum exceeds the weight limit. */
export function addToLoad(load: Load, addedWeightKg: number): Load | null {
  const weightKg = convertToValidWeightKg(load.weightKg + addedWeightKg, 'kg');
  return weightKg === null ? null : { ...load, weightKg };
}
