const MIN_CUTOFF_HZ = 0.1;
/** Increase of the cutoff for each body size per second of speed. */
const CUTOFF_SLOPE_HZ = 80;
const SPEED_CUTOFF_HZ = 1;
/** After a longer gap the previous values say nothing about the current ones. */
const MAX_GAP_MS = 500;

/** A One Euro filter (Casiez et al., 2012): it removes jitter at rest and lags little in motion. */
interface SmoothingFilter {
  values: number[];
  speeds: number[];
  /** Null before the first sample and after a reset. */
  timestampMs: number | null;
}

export function createSmoothingFilter(valueCount: number): SmoothingFilter {
  return {
    values: new Array<number>(valueCount).fill(0),
    speeds: new Array<number>(valueCount).fill(0),
    timestampMs: null,
  };
}

/**
 * Adds `samples` to `filter` and returns the smoothed values, which the next call overwrites.
 * `bodySize` has the unit of `samples`, so the result is the same at any distance from the camera.
 */
export function smoothSamples(
  filter: SmoothingFilter,
  samples: readonly number[],
  timestampMs: number,
  bodySize: number,
): readonly number[] {
  const { values, speeds } = filter;
  const elapsedMs = filter.timestampMs === null ? Infinity : timestampMs - filter.timestampMs;
  filter.timestampMs = timestampMs;
  if (elapsedMs <= 0 || elapsedMs > MAX_GAP_MS) {
    filter.values = [...samples];
    speeds.fill(0);
    return filter.values;
  }

  // A low-pass filter moves by r / (r + 1) of the difference, where r = 2π × cutoff × interval.
  const intervalSec = elapsedMs / 1000;
  const ratioPerHz = 2 * Math.PI * intervalSec;
  const speedGain = (ratioPerHz * SPEED_CUTOFF_HZ) / (ratioPerHz * SPEED_CUTOFF_HZ + 1);
  const speedScale = 1 / (intervalSec * bodySize);
  const minRatio = ratioPerHz * MIN_CUTOFF_HZ;
  const ratioSlope = ratioPerHz * CUTOFF_SLOPE_HZ;
  for (let index = 0, count = values.length; index < count; index++) {
    const value = values[index]!;
    const difference = samples[index]! - value;
    const previousSpeed = speeds[index]!;
    const speed = previousSpeed + speedGain * (difference * speedScale - previousSpeed);
    const ratio = minRatio + ratioSlope * (speed < 0 ? -speed : speed);
    speeds[index] = speed;
    values[index] = value + (difference * ratio) / (ratio + 1);
  }
  return values;
}
