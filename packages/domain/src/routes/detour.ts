import { computeDistanceM } from '../common/geometry';
import type { Coordinates } from '../common/schemas';

/** Returns how much longer the path from `from` to `to` becomes by passing through `via`. */
export function computeDetourM(from: Coordinates, via: Coordinates, to: Coordinates): number {
  return computeDistanceM(from, via) + computeDistanceM(via, to) - computeDistanceM(from, to);
}
