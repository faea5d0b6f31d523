import type { RoutePoint } from '../sessions/recording';
import { computeRouteProgress, interpolateProgress, type RouteProgress } from './route-distance';

/** A route whose rounded distance equals the target must qualify. */
const ROUNDING_TOLERANCE_M = 0.5;

/** Returns the shortest duration of the efforts over `distanceM` that start at a point. */
function findFastestFromPointsMs(progress: readonly RouteProgress[], distanceM: number): number {
  let fastestMs = Infinity;
  let endIndex = 1;
  for (const start of progress) {
    const endDistanceM = start.distanceM + distanceM;
    while ((progress[endIndex]?.distanceM ?? Infinity) < endDistanceM) endIndex += 1;
    const [beforeEnd, afterEnd] = [progress[endIndex - 1], progress[endIndex]];
    if (!beforeEnd || !afterEnd) break;
    const end = interpolateProgress(beforeEnd, afterEnd, endDistanceM);
    fastestMs = Math.min(fastestMs, Math.abs(end.offsetMs - start.offsetMs));
  }
  return fastestMs;
}

/**
 * Returns the duration of the fastest continuous part of the route that is `targetDistanceM` long,
 * or null when the route is shorter. A pause within that part adds its time and no distance.
 */
export function findFastestEffortMs(
  points: readonly RoutePoint[],
  targetDistanceM: number,
): number | null {
  const progress = computeRouteProgress(points);
  const totalM = progress.at(-1)?.distanceM ?? 0;
  if (totalM === 0 || totalM < targetDistanceM - ROUNDING_TOLERANCE_M) return null;

  // Speed is constant between points, so the fastest effort starts at a point or ends at one.
  const reversedProgress = computeRouteProgress([...points].reverse());
  const distanceM = Math.min(targetDistanceM, totalM);
  return Math.round(
    Math.min(
      findFastestFromPointsMs(progress, distanceM),
      findFastestFromPointsMs(reversedProgress, distanceM),
    ),
  );
}
