import type { StepResult, WeightEntry } from '../sessions/session';
import { convertToValidWeightKg } from './weight-code';

/** The weight that the user lifts in each rep. */
export type Load = Pick<WeightEntry, 'weightKg' | 'scannedCode'>;

/** Returns `load` with `addedWeightKg` added, or null if the sum exceeds the weight limit. */
export function addToLoad(load: Load, addedWeightKg: number): Load | null {
  const weightKg = convertToValidWeightKg(load.weightKg + addedWeightKg, 'kg');
  return weightKg === null ? null : { ...load, weightKg };
}

/** Returns the load of a weight that was not scanned. */
export function createLoad(weightKg: number | null): Load | null {
  return weightKg === null ? null : { weightKg, scannedCode: null };
}

export function getLastWeightKg({
  weightEntries,
}: Pick<StepResult, 'weightEntries'>): number | null {
  return weightEntries.at(-1)?.weightKg ?? null;
}
