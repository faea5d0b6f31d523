import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Metric } from './competition';
import { computeGapToNextRank, Ranking } from './ranking';

const createEntry = (metricValue: number) => ({
  metricValue,
  hasManualReps: false,
  hasImportedActivity: false,
  achievedAtMs: 0,
});

function createRanking(metric: Metric, valuesByUserId: Record<string, number>): Ranking {
  const entries = Object.entries(valuesByUserId);
  return new Ranking(
    metric,
    entries.map(([userId, value]) => [userId, createEntry(value)]),
  );
}

describe('Ranking', () => {
  it('gives equal values the same rank and skips the following rank', () => {
    const rows = createRanking('reps', { a: 58, b: 61, c: 74, d: 61 }).listTopRows();

    expect(rows.map((row) => row.rank)).toEqual([1, 2, 2, 4]);
  });

  it.each(['reps', 'distance', 'score'] as const)('ranks the highest %s first', (metric) => {
    expect(createRanking(metric, { a: 10, b: 20 }).getStanding('b')?.rank).toBe(1);
  });

  it('ranks the lowest time first', () => {
    expect(createRanking('time', { a: 10, b: 20 }).getStanding('a')?.rank).toBe(1);
  });

  it('reports the shared rank of the nearest better value', () => {
    const standing = createRanking('reps', { a: 74, b: 61, c: 61, d: 58 }).getStanding('d');

    expect(standing).toMatchObject({ rank: 4, next: { rank: 2, metricValue: 61 } });
  });

  it('has no standing for a user without an entry', () => {
    expect(createRanking('reps', { a: 10 }).getStanding('b')).toBeNull();
  });

  it('ranks each user one below the count of better entries after any sequence of changes', () => {
    const changeArbitrary = fc.tuple(
      fc.constantFrom('a', 'b', 'c', 'd', 'e'),
      fc.option(fc.integer({ min: 1, max: 6 })),
    );
    const metricArbitrary = fc.constantFrom<Metric>('reps', 'time');
    const property = fc.property(metricArbitrary, fc.array(changeArbitrary), (metric, changes) => {
      const ranking = createRanking(metric, {});
      for (const [userId, value] of changes) {
        ranking.setResult(userId, value === null ? undefined : createEntry(value));
      }

      const finalValues = new Map(changes);
      for (const [userId, value] of finalValues) {
        const expectedRank =
          value &&
          [...finalValues.values()].filter(
            (other) => other !== null && (metric === 'time' ? other < value : other > value),
          ).length + 1;
        expect(ranking.getStanding(userId)?.rank ?? null).toBe(expectedRank);
      }
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('computeGapToNextRank', () => {
  it.each([
    { metricValue: 58, nextValue: 61, expectedGap: 4 },
    { metricValue: 1500, nextValue: 1490, expectedGap: 11 },
  ])('needs $expectedGap to get from $metricValue past $nextValue', (testCase) => {
    const next = { rank: 2, metricValue: testCase.nextValue };

    const gap = computeGapToNextRank({ ...createEntry(testCase.metricValue), rank: 3, next });

    expect(gap).toBe(testCase.expectedGap);
  });

  it('is null at rank 1', () => {
    expect(computeGapToNextRank({ ...createEntry(74), rank: 1, next: null })).toBeNull();
  });
});
