import type { RoutePoint } from '../sessions/recording';
import { computeDetourM } from './detour';

/** Returns how much shorter the route becomes without the point at `index`. */
function computeRemovalCostM(points: readonly RoutePoint[], index: number): number {
  const [from, via, to] = [points[index - 1], points[index], points[index + 1]];
  const isInsideSegment = from && via && from.segmentIndex === to?.segmentIndex;
  return isInsideSegment ? computeDetourM(from, via, to) : Number.MAX_VALUE;
}

/** Returns at most `maxPointCount` points, without those that add the least to the distance. */
export function limitRoutePoints(
  points: readonly RoutePoint[],
  maxPointCount: number,
): RoutePoint[] {
  const excessCount = points.length - maxPointCount;
  if (excessCount <= 0) return [...points];

  // Each pass removes no two neighbours, so every cost stays exact, and at most the cheaper half
  // of the candidates, so corners remain.
  const candidates = points
    .map((_, index) => ({ index, costM: computeRemovalCostM(points, index) }))
    .filter(({ index }) => index % 2 === 1)
    .sort((first, second) => first.costM - second.costM);
  const removalCount = Math.min(excessCount, Math.ceil(candidates.length / 2));
  const removedIndexes = new Set(candidates.slice(0, removalCount).map(({ index }) => index));
  return limitRoutePoints(
    points.filter((_, index) => !removedIndexes.has(index)),
    maxPointCount,
  );
}
