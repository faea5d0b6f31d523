import type { StepResult } from '../../sessions/session';
import type { TargetRange } from '../workouts/tracks';

interface SetMeasure {
  unit: TargetRange['unit'];
  /** Infinity for a set without a target. */
  target: number;
  amount: number;
}

/** Returns the target of a set and what was done of it, in the unit of the target. */
export function measureSet(result: StepResult): SetMeasure {
  const targetReps = result.targetReps ?? result.plannedRepCount;
  if (targetReps === undefined)
    return { unit: 'seconds', target: result.targetSec ?? Infinity, amount: result.durationSec };
  const amount = result.unconfirmedSet?.repCount ?? result.repCount;
  return { unit: 'reps', target: targetReps, amount };
}
