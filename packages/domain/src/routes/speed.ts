import type { RoutePoint } from '../sessions/recording';
import { computeRouteProgress } from './route-distance';

/** Long enough to average position noise out, short enough to follow a change of pace. */
const SPEED_WINDOW_MS = 20_000;
const MIN_SPEED_WINDOW_MS = 5000;
/** Even a walker adds a point sooner than this. */
const MAX_POINT_AGE_MS = 15_000;

/** Returns null when there is no distance or no duration. */
export function computeSpeedMps(distanceM: number, durationMs: number): number | null {
  return distanceM > 0 && durationMs > 0 ? distanceM / (durationMs / 1000) : null;
}

/** Returns the recent speed at `offsetMs`, or null when the route has not advanced lately. */
export function computeCurrentSpeedMps(
  points: readonly RoutePoint[],
  offsetMs: number,
): number | null {
  const latestPoint = points.at(-1);
  if (!latestPoint || offsetMs - latestPoint.offsetMs > MAX_POINT_AGE_MS) return null;

  const windowStartMs = latestPoint.offsetMs - SPEED_WINDOW_MS;
  let startIndex = points.length - 1;
  while ((points[startIndex - 1]?.offsetMs ?? -Infinity) >= windowStartMs) startIndex -= 1;

  const totals = computeRouteProgress(points.slice(startIndex)).at(-1);
  if (!totals || totals.activeMs < MIN_SPEED_WINDOW_MS) return null;
  return computeSpeedMps(totals.distanceM, totals.activeMs);
}
