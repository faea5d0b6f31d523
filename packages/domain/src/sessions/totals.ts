import { roundToDecimals, sumBy } from '../common/numbers';
import { getExercise } from '../exercises/exercise-reference';
import type { Session, StepResult } from './session';

const DISCARD_THRESHOLD_MS = 10_000;

/** A session that is ended within 10 seconds of its start is discarded. */
export function getFinalState(elapsedMs: number): Session['state'] {
  return elapsedMs < DISCARD_THRESHOLD_MS ? 'discarded' : 'finished';
}

export function computeRepCount(stepResults: readonly { repCount: number }[]): number {
  return sumBy(stepResults, (stepResult) => stepResult.repCount);
}

/** Assistance is not load, and adds nothing. */
export function computeTonnageKg(stepResults: readonly StepResult[]): number {
  const weightEntries = stepResults
    .filter((stepResult) => getExercise(stepResult).loadType !== 'assistance')
    .flatMap((stepResult) => stepResult.weightEntries);
  return roundToDecimals(
    sumBy(weightEntries, (entry) => entry.weightKg * entry.repCount),
    2,
  );
}
