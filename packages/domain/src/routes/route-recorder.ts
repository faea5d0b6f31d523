import { computeDistanceM } from '../common/geometry';
import { roundToDecimals } from '../common/numbers';
import type { RoutePoint } from '../sessions/recording';
import { createJitterFilter, type JitterFilter } from './jitter-filter';
import { createJumpFilter } from './jump-filter';
import { isUsableFix, type LocationFix, type OutdoorSport } from './location-fix';

/** Six decimals of a degree are 11 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

/** Two fixes of a stationary receiver can be this far apart. */
const MIN_DISPLACEMENT_M = 20;

interface RouteRecorder {
  /** Ignores a fix that is inaccurate or not later than the previous one. */
  addFix(fix: LocationFix): void;
  /** Marks a pause: later fixes are not joined to earlier ones. */
  endSegment(): void;
  /** The final points. They trail the latest fix by a few metres until the segment ends. */
  getPoints(): readonly RoutePoint[];
  /** The length of `getPoints()`, in constant time. */
  getDistanceM(): number;
}

interface OpenSegment {
  firstFix: LocationFix;
  jitterFilter: JitterFilter;
  /** A segment gets points only once it has moved, which also removes a wrong first fix. */
  hasPoints: boolean;
}

/** Creates the recorder that turns the fixes of a session into its route. */
export function createRouteRecorder(sport: OutdoorSport, startedAtMs: number): RouteRecorder {
  const points: RoutePoint[] = [];
  let distanceM = 0;
  let latestTimestampMs = startedAtMs - 1;
  let filterJumps = createJumpFilter(sport);
  let segment: OpenSegment | undefined;
  let segmentIndex = 0;

  function appendPoint(fix: LocationFix) {
    const point = {
      lat: roundToDecimals(fix.lat, COORDINATE_DECIMAL_COUNT),
      lng: roundToDecimals(fix.lng, COORDINATE_DECIMAL_COUNT),
      offsetMs: Math.round(fix.timestampMs - startedAtMs),
      segmentIndex,
    };
    const previousPoint = points.at(-1);
    if (previousPoint?.offsetMs === point.offsetMs) return;
    if (previousPoint?.segmentIndex === segmentIndex) {
      distanceM += computeDistanceM(previousPoint, point);
    }
    points.push(point);
  }

  function appendToSegment(openSegment: OpenSegment, fixes: LocationFix[]) {
    if (!openSegment.hasPoints) appendPoint(openSegment.firstFix);
    openSegment.hasPoints = true;
    fixes.forEach(appendPoint);
  }

  function extendSegment(fix: LocationFix) {
    if (!segment) {
      segment = { firstFix: fix, jitterFilter: createJitterFilter(fix), hasPoints: false };
      return;
    }
    const finalFix = segment.jitterFilter.addFix(fix);
    if (finalFix) appendToSegment(segment, [finalFix]);
  }

  function closeSegment() {
    if (!segment) return;
    const { firstFix, jitterFilter, hasPoints } = segment;
    const remainingFixes = jitterFilter.getRemainingFixes();
    const displacementM = computeDistanceM(firstFix, remainingFixes.at(-1) ?? firstFix);
    if (hasPoints || displacementM > MIN_DISPLACEMENT_M) {
      appendToSegment(segment, remainingFixes);
      segmentIndex += 1;
    }
    segment = undefined;
  }

  return {
    addFix(fix) {
      if (!isUsableFix(fix) || fix.timestampMs <= latestTimestampMs) return;
      latestTimestampMs = fix.timestampMs;
      const { fixes, isRelocation } = filterJumps(fix);
      if (isRelocation) closeSegment();
      fixes.forEach(extendSegment);
    },
    endSegment() {
      closeSegment();
      filterJumps = createJumpFilter(sport);
    },
    getPoints: () => points,
    getDistanceM: () => distanceM,
  };
}
