import { describe, expect, it } from 'vitest';

import { findFastestEffortMs } from './fastest-effort';
import { createRoute } from './test-tracks';

describe('findFastestEffortMs', () => {
  it('finds the fast part between a warm-up and a cool-down', () => {
    const route = createRoute([0, 0], [700, 280], [1900, 568], [2500, 900]);
    expect(findFastestEffortMs(route, 1000)).toBe(240_000);
  });

  it('finds an effort that starts between two points', () => {
    expect(findFastestEffortMs(createRoute([0, 0], [1000, 400], [1500, 500]), 1000)).toBe(300_000);
  });

  it('counts the time of a pause and not its distance', () => {
    const route = createRoute([0, 0], [500, 150], [3000, 210, 1], [3500, 360, 1]);
    expect(findFastestEffortMs(route, 1000)).toBe(360_000);
  });

  it('leaves out a pause that precedes the effort', () => {
    const route = createRoute([0, 0], [200, 100], [200, 700, 1], [1201, 1000.3, 1]);
    expect(findFastestEffortMs(route, 1000)).toBe(300_000);
  });

  it('accepts a route whose distance rounds to the target', () => {
    expect(findFastestEffortMs(createRoute([0, 0], [999.7, 300]), 1000)).toBe(300_000);
  });

  it('returns null for a route that is shorter than the target', () => {
    expect(findFastestEffortMs(createRoute([0, 0], [999, 300]), 1000)).toBeNull();
  });

  it('returns null for an empty route', () => {
    expect(findFastestEffortMs([], 1000)).toBeNull();
  });
});
