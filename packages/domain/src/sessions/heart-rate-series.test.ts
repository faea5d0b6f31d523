import { describe, expect, it } from 'vitest';

import { downsampleHeartRate } from './heart-rate-series';

const createSamples = (startSec: number, sampleCount: number, bpm: number) =>
  Array.from({ length: sampleCount }, (_, index) => ({ offsetMs: (startSec + index) * 1000, bpm }));

describe('downsampleHeartRate', () => {
  it('reduces an hour to the number of buckets', () => {
    expect(
      downsampleHeartRate(createSamples(0, 3600, 140), 80).map((segment) => segment.length),
    ).toEqual([80]);
  });

  it('starts a new segment after a gap', () => {
    const samples = [...createSamples(0, 3, 120), ...createSamples(60, 2, 150)];

    expect(downsampleHeartRate(samples, 80)).toEqual([
      [120, 120, 120],
      [150, 150],
    ]);
  });

  it('keeps the detail of a short measurement at the end of a long session', () => {
    const samples = [...createSamples(0, 1, 90), ...createSamples(3600, 30, 150)];

    expect(downsampleHeartRate(samples, 80).map((segment) => segment.length)).toEqual([30]);
  });
});
