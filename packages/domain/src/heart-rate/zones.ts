const DEFAULT_MAX_HEART_RATE_BPM = 190;
const ZONE_LOWER_BOUND_PERCENTS = [50, 60, 70, 80, 90];

export interface HeartRateZone {
  /** 1 to 5. */
  zoneNumber: number;
  minBpm: number;
  maxBpm: number;
}

/** Returns zones 1 to 5 for the profile's `maxHeartRateBpm`; null selects the default. */
export function getHeartRateZones(maxHeartRateBpm: number | null): HeartRateZone[] {
  const maximumBpm = maxHeartRateBpm ?? DEFAULT_MAX_HEART_RATE_BPM;
  const lowerBounds = ZONE_LOWER_BOUND_PERCENTS.map((percent) =>
    Math.ceil((maximumBpm * percent) / 100),
  );
  return lowerBounds.map((minBpm, index) => ({
    zoneNumber: index + 1,
    minBpm,
    maxBpm: (lowerBounds[index + 1] ?? maximumBpm + 1) - 1,
  }));
}

/** Returns 1 to 5, or 0 below zone 1. A value above the maximum is in zone 5. */
export function getZoneNumber(bpm: number, zones: readonly HeartRateZone[]): number {
  return zones.filter((zone) => bpm >= zone.minBpm).length;
}
