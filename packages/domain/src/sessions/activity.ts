import { getExercise } from '../exercises/exercise-reference';
import type { Session, StepResult } from './session';

/** A run on a treadmill has no distance, so only its duration shows that it took place. */
const MIN_STATIONARY_ACTIVITY_SEC = 300;

/** Returns whether a set without reps was done for time: a hold, or an interval that ran out. */
export function isTimedSet(result: StepResult): boolean {
  const { repCount, durationSec, targetSec } = result;
  if (repCount > 0 || durationSec === 0 || result.isSkipped) return false;
  if (!getExercise(result).hasReps) return true;
  const isRepSet = result.plannedRepCount !== undefined || result.isOpen || result.unconfirmedSet;
  return !isRepSet && targetSec !== null && durationSec >= targetSec;
}

export function isSetDone(result: StepResult): boolean {
  return result.repCount > 0 || isTimedSet(result);
}

/** Lists the sets that were done and are not warm-ups. Only these set records and train a muscle. */
export function listWorkingSets(stepResults: readonly StepResult[]): StepResult[] {
  return stepResults.filter((result) => !result.isWarmUp && isSetDone(result));
}

/** Returns whether anything was done in a finished session. Otherwise it counts in no statistic. */
export function hasActivity(session: Session): boolean {
  if (session.state !== 'finished') return false;
  switch (session.kind) {
    case 'workout':
      return session.stepResults.some(isSetDone);
    case 'bubble':
      return (session.score ?? 0) > 0;
    case 'outdoor':
      return (session.distanceM ?? 0) > 0 || session.activeSec >= MIN_STATIONARY_ACTIVITY_SEC;
  }
}
