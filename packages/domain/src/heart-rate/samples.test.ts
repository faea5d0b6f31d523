import { describe, expect, it } from 'vitest';

import { MAX_HEART_RATE_SAMPLE_COUNT } from '../sessions/recording';
import { limitHeartRateSamples, summarizeHeartRate } from './samples';

function createSamples(bpm: number, startSec: number, count: number, intervalSec = 1) {
  return Array.from({ length: count }, (_, index) => ({
    offsetMs: (startSec + index * intervalSec) * 1000,
    bpm,
  }));
}

describe('summarizeHeartRate', () => {
  it('has no average or maximum without samples', () => {
    expect(summarizeHeartRate([], null)).toEqual({
      hrAvg: null,
      hrMax: null,
      hrZoneSec: [0, 0, 0, 0, 0],
    });
  });

  it('returns the average, the maximum and the seconds in each zone', () => {
    const samples = [...createSamples(120, 0, 30), ...createSamples(180, 30, 10)];
    expect(summarizeHeartRate(samples, 200)).toEqual({
      hrAvg: 135,
      hrMax: 180,
      hrZoneSec: [0, 30, 0, 0, 10],
    });
  });

  it('weights the average by time, not by sample count', () => {
    const samples = [...createSamples(100, 0, 5, 4), ...createSamples(160, 20, 20)];
    expect(summarizeHeartRate(samples, null).hrAvg).toBe(130);
  });

  it('counts a gap toward no zone', () => {
    const samples = [...createSamples(150, 0, 10), ...createSamples(150, 600, 10)];
    expect(summarizeHeartRate(samples, 200).hrZoneSec).toEqual([0, 0, 20, 0, 0]);
  });

  it('counts time below half of the maximum toward no zone', () => {
    expect(summarizeHeartRate(createSamples(70, 0, 10), null).hrZoneSec).toEqual([0, 0, 0, 0, 0]);
  });
});

describe('limitHeartRateSamples', () => {
  it('keeps every sample within the limit', () => {
    expect(limitHeartRateSamples(createSamples(120, 0, 100))).toHaveLength(100);
  });

  it('downsamples a 12-hour session over its whole duration', () => {
    const samples = limitHeartRateSamples(createSamples(120, 0, 43_200));
    expect(samples.length).toBeLessThanOrEqual(MAX_HEART_RATE_SAMPLE_COUNT);
    expect(samples.at(-1)?.offsetMs).toBe(43_198_000);
  });
});
