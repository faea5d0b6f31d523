import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeDistanceM } from '../common/geometry';
import { snapToPresenceCell } from './presence-cell';

const coordinatesArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

function findEasternNeighbour(cell: { lat: number; lng: number }) {
  for (let lng = cell.lng; ; lng += 0.0005) {
    const candidate = snapToPresenceCell({ lat: cell.lat, lng });
    if (candidate.lng !== cell.lng) return candidate;
  }
}

describe('snapToPresenceCell', () => {
  it.each([0, 43.5, -33.9, 69.6, 78.2, -89])('makes cells 1 km wide at latitude %d', (lat) => {
    const cell = snapToPresenceCell({ lat, lng: 16.44 });

    expect(computeDistanceM(cell, findEasternNeighbour(cell)) / 1000).toBeCloseTo(1, 1);
  });

  it('makes cells 1 km high', () => {
    const cell = snapToPresenceCell({ lat: 60, lng: 10 });
    const northernCell = snapToPresenceCell({ lat: cell.lat + 0.006, lng: 10 });

    expect(computeDistanceM(cell, { ...cell, lat: northernCell.lat }) / 1000).toBeCloseTo(1, 1);
  });

  it('moves a position by less than 1 km', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, (position) => {
        expect(computeDistanceM(position, snapToPresenceCell(position))).toBeLessThan(1000);
      }),
      { seed: 1 },
    );
  });

  it('leaves a snapped position unchanged', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, (position) => {
        const cell = snapToPresenceCell(position);
        expect(snapToPresenceCell(cell)).toEqual(cell);
      }),
      { seed: 1 },
    );
  });

  it('treats longitudes 180 and -180 as one', () => {
    expect(snapToPresenceCell({ lat: -17, lng: 180 })).toEqual(
      snapToPresenceCell({ lat: -17, lng: -180 }),
    );
  });
});
