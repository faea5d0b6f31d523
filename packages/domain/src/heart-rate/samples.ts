import { sumBy } from '../common/numbers';
import { type HeartRateSample, MAX_HEART_RATE_SAMPLE_COUNT } from '../sessions/recording';
import type { Session } from '../sessions/session';
import { getHeartRateZones, getZoneNumber } from './zones';

/** A reading that is older than this is stale. */
export const MAX_READING_AGE_MS = 5000;

/** Straps notify about once a second. */
const NOMINAL_SAMPLE_DURATION_MS = 1000;

type HeartRateSummary = Pick<Session, 'hrAvg' | 'hrMax' | 'hrZoneSec'>;

function getSampleDurationMs(sample: HeartRateSample, nextSample?: HeartRateSample): number {
  const intervalMs = (nextSample?.offsetMs ?? Infinity) - sample.offsetMs;
  return intervalMs <= MAX_READING_AGE_MS ? intervalMs : NOMINAL_SAMPLE_DURATION_MS;
}

/** Weights each of the chronological `samples` by its duration. Gaps count toward nothing. */
export function summarizeHeartRate(
  samples: readonly HeartRateSample[],
  maxHeartRateBpm: number | null,
): HeartRateSummary {
  const zones = getHeartRateZones(maxHeartRateBpm);
  const intervals = samples.map((sample, index) => ({
    bpm: sample.bpm,
    zoneNumber: getZoneNumber(sample.bpm, zones),
    durationMs: getSampleDurationMs(sample, samples[index + 1]),
  }));
  const hrZoneSec = zones.map(({ zoneNumber }) => {
    const zoneIntervals = intervals.filter((interval) => interval.zoneNumber === zoneNumber);
    return Math.round(sumBy(zoneIntervals, (interval) => interval.durationMs) / 1000);
  });
  if (samples.length === 0) return { hrAvg: null, hrMax: null, hrZoneSec };

  const totalMs = sumBy(intervals, (interval) => interval.durationMs);
  return {
    hrAvg: Math.round(sumBy(intervals, (interval) => interval.bpm * interval.durationMs) / totalMs),
    hrMax: samples.reduce((maxBpm, sample) => Math.max(maxBpm, sample.bpm), 0),
    hrZoneSec,
  };
}

/** Downsamples `samples` evenly to the number that a recording can hold. */
export function limitHeartRateSamples(samples: readonly HeartRateSample[]): HeartRateSample[] {
  const stride = Math.ceil(samples.length / MAX_HEART_RATE_SAMPLE_COUNT);
  return samples.filter((_, index) => index % stride === 0);
}
