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
    const segments = downsampleHeartRate(
      [...createSamples(0, 6, 120), ...createSamples(60, 3, 150)],
      80,
    );

    expect(segments.map((segment) => segment.map((point) => point.bpm))).toEqual([
      [120, 120],
      [150],
    ]);
  });
});
