import { z } from 'zod';

import type { Coordinates } from '../common/schemas';

/** Positions from Wi-Fi and cell towers report a larger radius than this; satellites a smaller. */
const MAX_ACCURACY_M = 35;

export const outdoorSportSchema = z.enum(['running', 'cycling']);
export type OutdoorSport = z.infer<typeof outdoorSportSchema>;

/** One position report of the receiver, before any filtering. */
export interface LocationFix extends Coordinates {
  timestampMs: number;
  /** The radius of uncertainty, or null when the source reports none. */
  accuracyM: number | null;
}

/** Returns whether `fix` is valid and accurate enough to be part of a route. */
export function isUsableFix({ lat, lng, accuracyM }: LocationFix): boolean {
  // Some receivers report 0°, 0° until they have a position. iOS marks it by a negative accuracy.
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return hasPosition && (accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M));
}
