import { describe, expect, it } from 'vitest';

import { computeCurrentSpeedMps } from './speed';
import { createRoute } from './test-tracks';

describe('computeCurrentSpeedMps', () => {
  const route = createRoute([0, 0], [200, 100], [240, 110], [280, 120]);

  it('reflects the last 20 s only', () => {
    expect(computeCurrentSpeedMps(route, 122_000)).toBeCloseTo(4);
  });

  it('is null once the user has stopped', () => {
    expect(computeCurrentSpeedMps(route, 140_000)).toBeNull();
  });

  it('is null in the first seconds', () => {
    expect(computeCurrentSpeedMps(createRoute([0, 0], [9, 2]), 3000)).toBeNull();
  });
});
