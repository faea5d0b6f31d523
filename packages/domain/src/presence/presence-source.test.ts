import { describe, expect, it } from 'vitest';

import { findRouteMidpoint, isReportableSession } from './presence-source';

function createRoute(longitudes: number[], segmentIndex = 0) {
  return longitudes.map((lng, index) => ({ lat: 0, lng, offsetMs: index * 1000, segmentIndex }));
}

describe('findRouteMidpoint', () => {
  it('halves the distance, however many points were recorded at the start', () => {
    expect(findRouteMidpoint(createRoute([0, 0, 0, 0, 0, 0.01, 0.02]))?.lng).toBe(0.01);
  });

  it('returns the turning point of an out-and-back route', () => {
    expect(findRouteMidpoint(createRoute([0, 0.01, 0.02, 0.01, 0]))?.lng).toBe(0.02);
  });

  it('does not count the distance across a pause', () => {
    const route = [...createRoute([0, 0.02, 0.03]), ...createRoute([5, 5.01], 1)];

    expect(findRouteMidpoint(route)?.lng).toBe(0.02);
  });

  it('returns null for a route that never leaves its start', () => {
    expect(findRouteMidpoint(createRoute([1, 1]))).toBeNull();
  });
});

describe('isReportableSession', () => {
  const endedAt = '2027-01-10T10:00:00.000Z';

  it.each([
    ['finished', 1, true],
    ['finished', 6, false],
    ['discarded', 1, false],
  ] as const)('for a %s session after %d minutes returns %s', (state, ageMin, expected) => {
    const nowMs = Date.parse(endedAt) + ageMin * 60_000;

    expect(isReportableSession({ state, endedAt }, nowMs)).toBe(expected);
  });

  it('rejects a session that was typed in', () => {
    const session = { state: 'finished', source: 'manual', endedAt };

    expect(isReportableSession(session, Date.parse(endedAt))).toBe(false);
  });
});
