import { convertToMetres, type DistanceUnit } from '../common/units';
import type { RoutePoint } from '../sessions/recording';
import type { OutdoorSport } from './location-fix';
import { computeRouteProgress, interpolateProgress } from './route-distance';

/** The pace over a shorter remainder would be mostly position error. */
const MIN_PARTIAL_SPLIT_M = 50;

const UNITS_PER_SPLIT: Record<OutdoorSport, number> = { running: 1, cycling: 5 };

export interface Split {
  distanceM: number;
  /** Excludes pauses. */
  durationMs: number;
  /** True for the remainder after the last full split. */
  isPartial: boolean;
}

/** Returns 1 km or 1 mi for a run, and 5 km or 5 mi for a ride. */
export function getSplitDistanceM(sport: OutdoorSport, unit: DistanceUnit): number {
  return convertToMetres(UNITS_PER_SPLIT[sport], unit);
}

export function computeSplits(points: readonly RoutePoint[], splitDistanceM: number): Split[] {
  const splits: Split[] = [];
  let splitStart = { distanceM: 0, activeMs: 0, offsetMs: 0 };
  let previous = splitStart;

  for (const current of computeRouteProgress(points)) {
    while (current.distanceM >= splitStart.distanceM + splitDistanceM) {
      const splitEnd = interpolateProgress(
        previous,
        current,
        splitStart.distanceM + splitDistanceM,
      );
      const durationMs = Math.round(splitEnd.activeMs - splitStart.activeMs);
      splits.push({ distanceM: splitDistanceM, durationMs, isPartial: false });
      splitStart = splitEnd;
    }
    previous = current;
  }

  const remainderM = previous.distanceM - splitStart.distanceM;
  if (remainderM >= MIN_PARTIAL_SPLIT_M) {
    const durationMs = Math.round(previous.activeMs - splitStart.activeMs);
    splits.push({ distanceM: remainderM, durationMs, isPartial: true });
  }
  return splits;
}
