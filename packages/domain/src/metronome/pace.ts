import type { Tempo } from './beat-scheduler';

/** The number of consecutive rep intervals that `getPaceDeviation` examines. */
export const PACE_INTERVAL_COUNT = 3;

const MIN_INTERVAL_RATIO = 0.7;
const MAX_INTERVAL_RATIO = 1.4;

export type PaceDeviation = 'ahead' | 'behind';

/**
 * Returns on which side of the beat the user is, or null unless each of the last
 * `PACE_INTERVAL_COUNT` intervals between reps deviates far in the same direction.
 */
export function getPaceDeviation(
  repIntervalsMs: readonly number[],
  tempo: Tempo,
): PaceDeviation | null {
  if (repIntervalsMs.length < PACE_INTERVAL_COUNT) return null;
  const expectedIntervalMs = (tempo.beatsPerRep * 60_000) / tempo.bpm;
  const ratios = repIntervalsMs
    .slice(-PACE_INTERVAL_COUNT)
    .map((intervalMs) => intervalMs / expectedIntervalMs);
  if (ratios.every((ratio) => ratio < MIN_INTERVAL_RATIO)) return 'ahead';
  if (ratios.every((ratio) => ratio > MAX_INTERVAL_RATIO)) return 'behind';
  return null;
}
