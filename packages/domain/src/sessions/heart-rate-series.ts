import { sumBy } from '../common/numbers';
import type { HeartRateSample } from './recording';

/** A strap notifies every second, and a watch that saves power records every few seconds. */
const MAX_SAMPLE_INTERVAL_MS = 15_000;

function splitAtGaps(samples: readonly HeartRateSample[]): HeartRateSample[][] {
  const segments: HeartRateSample[][] = [];
  for (const [index, sample] of samples.entries()) {
    const intervalMs = sample.offsetMs - (samples[index - 1]?.offsetMs ?? -Infinity);
    if (intervalMs > MAX_SAMPLE_INTERVAL_MS) segments.push([]);
    segments.at(-1)?.push(sample);
  }
  return segments;
}

/**
 * Averages chronological `samples` into at most `bucketCount` heart rates for a chart. Returns one
 * segment for each run without a gap, if it is long enough to be drawn as a line.
 */
export function downsampleHeartRate(
  samples: readonly HeartRateSample[],
  bucketCount: number,
): number[][] {
  const bucketSize = Math.ceil(samples.length / bucketCount);
  return splitAtGaps(samples)
    .map((segment) =>
      Array.from({ length: Math.floor(segment.length / bucketSize) }, (_, index) => {
        const bucket = segment.slice(index * bucketSize, (index + 1) * bucketSize);
        return sumBy(bucket, (sample) => sample.bpm) / bucketSize;
      }),
    )
    .filter((segment) => segment.length > 1);
}
