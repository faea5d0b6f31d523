import { describe, expect, it } from 'vitest';

import { computeSplits, getSplitDistanceM } from './splits';
import { createRoute } from './test-tracks';

const getDurationsMs = (route: ReturnType<typeof createRoute>) =>
  computeSplits(route, 1000).map((split) => split.durationMs);

describe('computeSplits', () => {
  it('interpolates the end of each split between points', () => {
    expect(getDurationsMs(createRoute([0, 0], [500, 100], [2010, 704]))).toEqual([
      300_000, 400_000,
    ]);
  });

  it('ends with the remainder as a partial split', () => {
    expect(computeSplits(createRoute([0, 0], [1250, 375]), 1000).at(-1)).toEqual({
      distanceM: expect.closeTo(250) as number,
      durationMs: 75_000,
      isPartial: true,
    });
  });

  it('counts neither the time nor the distance of a pause', () => {
    const route = createRoute([0, 0], [600, 180], [5000, 900, 1], [5410, 1023, 1]);
    expect(getDurationsMs(route)).toEqual([300_000]);
  });

  it('returns no split for an empty route', () => {
    expect(computeSplits([], 1000)).toEqual([]);
  });
});

describe('getSplitDistanceM', () => {
  it.each([
    ['running', 'km', 1000],
    ['running', 'mi', 1609.344],
    ['cycling', 'km', 5000],
  ] as const)('splits %s in %s every %d m', (sport, unit, expectedM) => {
    expect(getSplitDistanceM(sport, unit)).toBe(expectedM);
  });
});
