import { computeDistanceM } from '../common/geometry';
import type { RoutePoint } from '../sessions/recording';

/** The totals from the start of a route to one of its points. */
export interface RouteProgress {
  distanceM: number;
  /** Wall-clock time, pauses included. */
  offsetMs: number;
  /** Time within segments, so without pauses. */
  activeMs: number;
}

/** Returns the totals at each point. Points of different segments are never joined. */
export function computeRouteProgress(points: readonly RoutePoint[]): RouteProgress[] {
  let distanceM = 0;
  let activeMs = 0;
  return points.map((point, index) => {
    const previousPoint = points[index - 1];
    if (previousPoint?.segmentIndex === point.segmentIndex) {
      distanceM += computeDistanceM(previousPoint, point);
      activeMs += point.offsetMs - previousPoint.offsetMs;
    }
    return { distanceM, activeMs, offsetMs: point.offsetMs };
  });
}

/** Returns the length of a route in whole metres. It is the `distanceM` of the route's session. */
export function computeRouteDistanceM(points: readonly RoutePoint[]): number {
  return Math.round(computeRouteProgress(points).at(-1)?.distanceM ?? 0);
}

/** Returns the totals at `distanceM`, which lies between the distances of `from` and `to`. */
export function interpolateProgress(
  from: RouteProgress,
  to: RouteProgress,
  distanceM: number,
): RouteProgress {
  const legM = to.distanceM - from.distanceM;
  const fraction = legM > 0 ? (distanceM - from.distanceM) / legM : 0;
  return {
    distanceM,
    offsetMs: from.offsetMs + (to.offsetMs - from.offsetMs) * fraction,
    activeMs: from.activeMs + (to.activeMs - from.activeMs) * fraction,
  };
}
