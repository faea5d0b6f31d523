export function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  const lower = sortedValues[Math.floor(middleIndex)] ?? NaN;
  const upper = sortedValues[Math.ceil(middleIndex)] ?? NaN;
  return (lower + upper) / 2;
}

interface FilterSettings {
  medianWindowMs: number;
  timeConstantMs: number;
}

/**
 * Returns a running median, which removes the model's single-frame errors, followed by a low-pass
 * filter. Both are defined in time, so the result does not depend on the frame rate.
 */
export function createSignalFilter({ medianWindowMs, timeConstantMs }: FilterSettings) {
  let window: { value: number; timestampMs: number }[] = [];
  let output = 0;
  let previousMs = -Infinity;

  return function filterValue(value: number, timestampMs: number): number {
    window = window.filter((entry) => timestampMs - entry.timestampMs <= medianWindowMs);
    window.push({ value, timestampMs });
    const gain = 1 - Math.exp((previousMs - timestampMs) / timeConstantMs);
    output += gain * (computeMedian(window.map((entry) => entry.value)) - output);
    previousMs = timestampMs;
    return output;
  };
}
