import { computeMedian } from '../counting/signal-filter';

/** Replaces each value with the median of it and its neighbours. */
export function removeSpikes(values: readonly number[]): number[] {
  return values.map((_, index) => computeMedian(values.slice(Math.max(0, index - 1), index + 2)));
}

/** The maximum of `values`, without the model's single-frame errors. */
export function findPlateau(values: readonly number[]): number {
  return Math.max(...removeSpikes(values));
}
