import { describe, expect, it } from 'vitest';

import { getHeartRateZones, getZoneNumber } from './zones';

describe('getHeartRateZones', () => {
  it('starts the zones at 50, 60, 70, 80 and 90% of 190 by default', () => {
    expect(getHeartRateZones(null).map((zone) => zone.minBpm)).toEqual([95, 114, 133, 152, 171]);
  });

  it('ends each zone below the next, and the last at the maximum', () => {
    expect(getHeartRateZones(200).map((zone) => zone.maxBpm)).toEqual([119, 139, 159, 179, 200]);
  });
});

describe('getZoneNumber', () => {
  it.each([
    [99, 0],
    [100, 1],
    [139, 2],
    [140, 3],
    [215, 5],
  ])('puts %i bpm of a maximum of 200 in zone %i', (bpm, expectedZoneNumber) => {
    expect(getZoneNumber(bpm, getHeartRateZones(200))).toBe(expectedZoneNumber);
  });
});
