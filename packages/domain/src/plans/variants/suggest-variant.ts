import { findHarderVariant } from '../../exercises/difficulty-order';
import type { Exercise } from '../../exercises/exercise';
import type { Session } from '../../sessions/session';
import { measureSet } from '../progress/measure-set';
import { TRACK_IDS, TRACKS } from '../workouts/tracks';
import { listPathVariants } from './variant-path';

/** The number of consecutive sessions on which the offer of a harder variant rests. */
export const VARIANT_SESSION_COUNT = 2;

/** Below the basic exercise, its target is the workout's. From there on it is also a plan's highest. */
function hasMetVariantTarget(exerciseId: string, { stepResults }: Session): boolean {
  const results = stepResults.filter(
    (result) => result.exerciseId === exerciseId && !result.isWarmUp,
  );
  const range = TRACK_IDS.map((id) => TRACKS[id]).find(({ variants }) =>
    variants.some((id) => id === exerciseId),
  )?.range;
  const isEasierVariant = listPathVariants(exerciseId)
    .slice(0, -1)
    .some(({ id }) => id === exerciseId);
  return (
    results.length > 0 &&
    results.every((result) => {
      const { target, amount, unit } = measureSet(result);
      const isHighEnough = isEasierVariant || (unit === range?.unit && amount >= range.max);
      return result.weightEntries.length === 0 && amount >= target && isHighEnough;
    })
  );
}

/**
 * Returns the next variant if each of the latest sessions met the target of `exerciseId`.
 *
 * @param latestSessions The sessions with that exercise, newest first.
 */
export function suggestHarderVariant(
  exerciseId: string,
  latestSessions: readonly Session[],
): Exercise | null {
  const sessions = latestSessions.slice(0, VARIANT_SESSION_COUNT);
  const isReady =
    sessions.length === VARIANT_SESSION_COUNT &&
    sessions.every((session) => hasMetVariantTarget(exerciseId, session));
  return isReady ? findHarderVariant(exerciseId) : null;
}
