import type { Metric } from './competition';
import type { EntryResult, Standing } from './leaderboard';

/** Maps `metricValue` to a key for which lower is better in every metric. */
export function computeSortValue(metric: Metric, metricValue: number): number {
  return metric === 'time' ? metricValue : -metricValue;
}

/** Adds `rank` to the top rows, given best first. Equal values share a rank: 1, 2, 2, 4. */
export function assignRanks<Row extends EntryResult>(sortedRows: readonly Row[]) {
  return sortedRows.map((row) => ({
    ...row,
    rank: sortedRows.findIndex((other) => other.metricValue === row.metricValue) + 1,
  }));
}

/** Returns the smallest improvement of `metricValue` that beats the next rank, or null at rank 1. */
export function computeGapToNextRank({ metricValue, next }: Standing): number | null {
  return next && Math.abs(next.metricValue - metricValue) + 1;
}

/** The best entry of each user of one competition, with a rank look-up in O(log n). */
export class Ranking {
  private readonly entriesByUserId: Map<string, EntryResult>;
  private readonly ascendingSortValues: number[];

  constructor(
    private readonly metric: Metric,
    entriesByUserId: Iterable<readonly [string, EntryResult]>,
  ) {
    this.entriesByUserId = new Map(entriesByUserId);
    this.ascendingSortValues = Array.from(this.entriesByUserId.values(), (entry) =>
      computeSortValue(metric, entry.metricValue),
    ).sort((first, second) => first - second);
  }

  /** Replaces the user's entry, or removes it if `entry` is undefined. */
  setEntry(userId: string, entry: EntryResult | undefined): void {
    const previousEntry = this.entriesByUserId.get(userId);
    if (previousEntry) {
      this.ascendingSortValues.splice(this.countBetterEntries(previousEntry.metricValue), 1);
      this.entriesByUserId.delete(userId);
    }
    if (entry) {
      const sortValue = computeSortValue(this.metric, entry.metricValue);
      this.ascendingSortValues.splice(this.countBetterEntries(entry.metricValue), 0, sortValue);
      this.entriesByUserId.set(userId, entry);
    }
  }

  getStanding(userId: string): Standing | null {
    const entry = this.entriesByUserId.get(userId);
    if (!entry) return null;
    const { metricValue, hasManualReps } = entry;
    const betterCount = this.countBetterEntries(metricValue);
    const nextSortValue = this.ascendingSortValues[betterCount - 1];
    if (nextSortValue === undefined) return { metricValue, hasManualReps, rank: 1, next: null };
    const nextValue = Math.abs(nextSortValue);
    const next = { rank: this.countBetterEntries(nextValue) + 1, metricValue: nextValue };
    return { metricValue, hasManualReps, rank: betterCount + 1, next };
  }

  private countBetterEntries(metricValue: number): number {
    const sortValue = computeSortValue(this.metric, metricValue);
    let lowIndex = 0;
    let highIndex = this.ascendingSortValues.length;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1;
      if ((this.ascendingSortValues[middleIndex] ?? Infinity) < sortValue)
        lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }
}
