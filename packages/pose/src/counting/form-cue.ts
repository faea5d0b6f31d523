import type { Attempt } from './attempt';
import { findActiveInterval, hasPosture } from './cycle-analysis';
import type { ExerciseDefinition } from './definitions/exercise-definition';
import type { FormCue } from './types';

/** Multiples of `minRange`. A smaller cycle is a bob, and a larger one is another movement. */
const SHALLOW_RANGE = { min: 0.55, max: 1.5 };
/** A shorter cycle is more likely a tracking error than an attempt. */
const MIN_ACTIVE_DURATION_MS = 250;
const MIN_CUE_INTERVAL_MS = 8000;

/** Returns the advice that `attempt` calls for, if any. */
export function findFormCue(definition: ExerciseDefinition, attempt: Attempt): FormCue | null {
  const { minRange, formRule, partialRepCue = null } = definition;
  const { cycle, side, rep } = attempt;
  if (rep !== null) {
    return formRule && !hasPosture(cycle, { atPeak: [formRule.condition] }, side)
      ? formRule.cue
      : null;
  }
  const { startMs, endMs } = findActiveInterval(cycle);
  const isShallowRep =
    cycle.range >= SHALLOW_RANGE.min * minRange &&
    cycle.range < SHALLOW_RANGE.max * minRange &&
    endMs - startMs >= MIN_ACTIVE_DURATION_MS;
  return isShallowRep ? partialRepCue : null;
}

/** Returns a function that passes on a cue unless it has passed on another one recently. */
export function createCueLimiter() {
  let lastCueMs = -Infinity;

  return function limitCue(cue: FormCue | null, timestampMs: number): FormCue | null {
    if (cue === null || timestampMs - lastCueMs < MIN_CUE_INTERVAL_MS) return null;
    lastCueMs = timestampMs;
    return cue;
  };
}
