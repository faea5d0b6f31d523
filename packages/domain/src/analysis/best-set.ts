import { estimateOneRepMaxKg } from '../statistics/one-rep-max';
import type { BestSet } from './endpoints';

/** Compares by estimated one-rep max, and sets without a weight by their reps. */
export function isBetterSet(set: BestSet, otherSet: BestSet): boolean {
  const estimateMaxKg = ({ weightKg, repCount }: BestSet) =>
    estimateOneRepMaxKg(weightKg ?? 0, repCount);
  return (estimateMaxKg(set) - estimateMaxKg(otherSet) || set.repCount - otherSet.repCount) > 0;
}
