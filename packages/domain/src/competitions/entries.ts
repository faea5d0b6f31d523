import { countLeadingItems } from '../common/binary-search';
import { sumBy } from '../common/numbers';
import type { CompetitionRules } from './competition';
import { type Attempt, evaluateAttempt } from './evaluate-attempt';
import type { EntryResult } from './leaderboard';
import { computeSortValue, type ParticipantResult } from './ranking';

/** What one session is worth in one competition. */
export interface Entry extends EntryResult {
  sessionId: string;
  /** The session's times as they were recorded. */
  startedAtMs: number;
  endedAtMs: number;
  /** When the entry got its `metricValue`. */
  submittedAtMs: number;
}

type ScoringRules = Pick<CompetitionRules, 'metric' | 'scoring'>;

/** Returns the attempt's entry, or null if it does not count. An unchanged value keeps its time. */
export function createEntry(
  rules: CompetitionRules,
  attempt: Attempt,
  nowMs: number,
  previousEntry?: Entry,
): Entry | null {
  const evaluation = evaluateAttempt(rules, attempt, nowMs);
  if (!('entry' in evaluation)) return null;
  const { session } = attempt;
  const { startedAt, endedAt } = session.recordedTimes ?? session;
  const { metricValue, hasManualReps, hasImportedActivity } = evaluation.entry;
  return {
    metricValue,
    hasManualReps,
    hasImportedActivity,
    sessionId: session.id,
    startedAtMs: Date.parse(startedAt),
    endedAtMs: Date.parse(endedAt),
    submittedAtMs: previousEntry?.metricValue === metricValue ? previousEntry.submittedAtMs : nowMs,
  };
}

/** Keeps each of `entries` that overlaps none that was kept before it, and sorts them by time. */
function dropOverlappingEntries(entries: readonly Entry[]): Entry[] {
  const keptEntries: Entry[] = [];
  for (const entry of entries) {
    const index = countLeadingItems(keptEntries, (other) => other.endedAtMs <= entry.startedAtMs);
    const nextStartMs = keptEntries[index]?.startedAtMs ?? Infinity;
    if (entry.endedAtMs <= nextStartMs) keptEntries.splice(index, 0, entry);
  }
  return keptEntries;
}

/**
 * Returns those of a participant's entries that make up their result: the best one, or under
 * `total` scoring each that overlaps no better counted one. Among equals the earliest counts.
 */
export function listCountedEntries(
  { metric, scoring }: ScoringRules,
  entries: Iterable<Entry>,
): Entry[] {
  const sortedEntries = [...entries].sort(
    (first, second) =>
      computeSortValue(metric, first.metricValue) - computeSortValue(metric, second.metricValue) ||
      first.submittedAtMs - second.submittedAtMs ||
      (first.sessionId < second.sessionId ? -1 : 1),
  );
  return scoring === 'best' ? sortedEntries.slice(0, 1) : dropOverlappingEntries(sortedEntries);
}

/** Returns what the leaderboard shows for a participant with `entries`, or null without any. */
export function computeParticipantResult(
  rules: ScoringRules,
  entries: Iterable<Entry>,
): ParticipantResult | null {
  const countedEntries = listCountedEntries(rules, entries);
  if (countedEntries.length === 0) return null;
  return {
    metricValue: sumBy(countedEntries, (entry) => entry.metricValue),
    hasManualReps: countedEntries.some((entry) => entry.hasManualReps),
    hasImportedActivity: countedEntries.some((entry) => entry.hasImportedActivity),
    achievedAtMs: Math.max(...countedEntries.map((entry) => entry.submittedAtMs)),
  };
}
