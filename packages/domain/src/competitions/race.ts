import { z } from 'zod';

import { sumBy } from '../common/numbers';
import { splitRecordedSession } from '../sessions/recorded-session';
import type { Session } from '../sessions/session';
import type { CompetitionRules } from './competition';
import { countAcceptedReps, listCountedSteps, listValidReps } from './counted-reps';
import { getElapsedMs } from './plausibility';
import { getApplicableRules } from './settings';

/** A result that an attempt races against. It names no user. */
export const referenceEntrySchema = z.object({
  kind: z.enum(['next', 'leader', 'own']),
  rank: z.int(),
  metricValue: z.int(),
  /** The time from the session's start to each counted rep, in ascending order. */
  repOffsetsMs: z.array(z.int()),
});
export type ReferenceEntry = z.infer<typeof referenceEntrySchema>;

/** Returns whether an attempt counts reps toward a result of one session. */
export function canRace(rules: CompetitionRules): boolean {
  return rules.scoring === 'best' && getApplicableRules(rules).isCameraOnly;
}

/** Lists the times of the reps that `rules` count. Reps without a stored time get an even pace. */
export function listRepOffsetsMs(rules: CompetitionRules, session: Session): number[] {
  const { recordedSession, addedStepResults } = splitRecordedSession(session);
  const results = listCountedSteps(rules, [...recordedSession.stepResults, ...addedStepResults]);
  const storedOffsetsMs = results.flatMap(listValidReps).map((rep) => rep.offsetMs);
  const untimedCount =
    sumBy(results, (result) => countAcceptedReps(rules, result)) - storedOffsetsMs.length;
  const intervalMs = getElapsedMs(recordedSession) / untimedCount;
  const estimatedOffsetsMs = Array.from({ length: untimedCount }, (_, index) =>
    Math.round((index + 1) * intervalMs),
  );
  return [...storedOffsetsMs, ...estimatedOffsetsMs].sort((first, second) => first - second);
}

/** Returns how many reps the reference had done after `elapsedMs`. */
export function countReferenceReps({ repOffsetsMs }: ReferenceEntry, elapsedMs: number): number {
  const nextIndex = repOffsetsMs.findIndex((offsetMs) => offsetMs > elapsedMs);
  return nextIndex === -1 ? repOffsetsMs.length : nextIndex;
}
