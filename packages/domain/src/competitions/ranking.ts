import { countLeadingItems } from '../common/binary-search';
import type { Metric } from './competition';
import { type EntryResult, LEADERBOARD_ROW_COUNT, type Standing } from './leaderboard';

/** A participant's best entry or total. */
export interface ParticipantResult extends EntryResult {
  /** Among equal values, the earlier one is listed first. */
  achievedAtMs: number;
}

type RankedResult = ParticipantResult & { userId: string };

/** Maps `metricValue` to a key for which lower is better in every metric. */
export function computeSortValue(metric: Metric, metricValue: number): number {
  return metric === 'time' ? metricValue : -metricValue;
}

/** Returns the smallest improvement of `metricValue` that beats the next rank, or null at rank 1. */
export function computeGapToNextRank({ metricValue, next }: Standing): number | null {
  return next && Math.abs(next.metricValue - metricValue) + 1;
}

/**
 * The results of one competition in memory, with a rank look-up in O(log n). Equal values share a
 * rank: 1, 2, 2, 4.
 */
export class Ranking {
  private readonly resultsByUserId = new Map<string, RankedResult>();
  private readonly sortedResults: RankedResult[];

  constructor(
    private readonly metric: Metric,
    resultsByUserId: Iterable<readonly [string, ParticipantResult]>,
  ) {
    for (const [userId, result] of resultsByUserId) {
      this.resultsByUserId.set(userId, { ...result, userId });
    }
    this.sortedResults = [...this.resultsByUserId.values()].sort((first, second) =>
      this.isListedBefore(first, second) ? -1 : 1,
    );
  }

  /** Replaces the user's result, or removes it if `result` is undefined. */
  setResult(userId: string, result: ParticipantResult | undefined): void {
    const previousResult = this.resultsByUserId.get(userId);
    if (previousResult) {
      this.sortedResults.splice(this.findIndex(previousResult), 1);
      this.resultsByUserId.delete(userId);
    }
    if (result) {
      const rankedResult = { ...result, userId };
      this.sortedResults.splice(this.findIndex(rankedResult), 0, rankedResult);
      this.resultsByUserId.set(userId, rankedResult);
    }
  }

  listTopRows(): (EntryResult & { userId: string; rank: number })[] {
    return this.sortedResults
      .slice(0, LEADERBOARD_ROW_COUNT)
      .map(({ achievedAtMs: _achievedAtMs, ...row }) => ({ ...row, rank: this.getRank(row) }));
  }

  getStanding(userId: string): Standing | null {
    const result = this.resultsByUserId.get(userId);
    if (!result) return null;
    const { metricValue, hasManualReps, hasImportedActivity } = result;
    const rank = this.getRank(result);
    const better = this.sortedResults[rank - 2];
    const next = better ? { rank: this.getRank(better), metricValue: better.metricValue } : null;
    return { metricValue, hasManualReps, hasImportedActivity, rank, next };
  }

  private isBetter(first: EntryResult, second: EntryResult): boolean {
    return computeSortValue(this.metric, first.metricValue - second.metricValue) < 0;
  }

  private isListedBefore(first: RankedResult, second: RankedResult): boolean {
    if (first.metricValue !== second.metricValue) return this.isBetter(first, second);
    if (first.achievedAtMs !== second.achievedAtMs) return first.achievedAtMs < second.achievedAtMs;
    return first.userId < second.userId;
  }

  private getRank(result: EntryResult): number {
    return countLeadingItems(this.sortedResults, (other) => this.isBetter(other, result)) + 1;
  }

  private findIndex(result: RankedResult): number {
    return countLeadingItems(this.sortedResults, (other) => this.isListedBefore(other, result));
  }
}
