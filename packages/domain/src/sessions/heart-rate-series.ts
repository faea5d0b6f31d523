import { sumBy } from '../common/numbers';
import type { HeartRateSample } from './recording';

/** Straps notify about once a second, so a shorter bucket could be empty without a gap. */
const MIN_BUCKET_MS = 3000;

/**
 * Averages chronological `samples` into at most `bucketCount` points for a chart. Returns one
 * segment for each run of buckets without a gap.
 */
export function downsampleHeartRate(
  samples: readonly HeartRateSample[],
  bucketCount: number,
): HeartRateSample[][] {
  const bucketMs = Math.max(MIN_BUCKET_MS, ((samples.at(-1)?.offsetMs ?? 0) + 1) / bucketCount);
  const buckets = new Map<number, HeartRateSample[]>();
  for (const sample of samples) {
    const bucketIndex = Math.floor(sample.offsetMs / bucketMs);
    const bucket = buckets.get(bucketIndex) ?? [];
    bucket.push(sample);
    buckets.set(bucketIndex, bucket);
  }

  const segments: HeartRateSample[][] = [];
  for (const [bucketIndex, bucket] of buckets) {
    if (!buckets.has(bucketIndex - 1)) segments.push([]);
    const bpm = sumBy(bucket, (sample) => sample.bpm) / bucket.length;
    segments.at(-1)?.push({ offsetMs: bucketIndex * bucketMs, bpm });
  }
  return segments;
}
