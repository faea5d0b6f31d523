import { isUsableFix, type LocationFix } from './location-fix';

export const MAX_FIX_AGE_MS = 15_000;

export type SignalQuality = 'none' | 'weak' | 'good';

/** Returns `weak` while fixes arrive that are too inaccurate to record. */
export function getSignalQuality(latestFix: LocationFix | null, nowMs: number): SignalQuality {
  if (!latestFix || nowMs - latestFix.timestampMs > MAX_FIX_AGE_MS) return 'none';
  return isUsableFix(latestFix) ? 'good' : 'weak';
}
