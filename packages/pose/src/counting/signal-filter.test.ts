import { expect, test } from 'vitest';

import { createSignalFilter } from './signal-filter';

function filterValues(values: number[], medianWindowMs: number, timeConstantMs: number) {
  const filterValue = createSignalFilter({ medianWindowMs, timeConstantMs });
  return values.map((value, index) => filterValue(value, 50 * index));
}

test('the median removes a single outlier', () => {
  expect(filterValues([0, 0, 9, 0], 100, 1)).toEqual([0, 0, 0, 0]);
});

test('a step reaches 63% after one time constant', () => {
  expect(filterValues([0, 1], 0, 50)[1]).toBeCloseTo(0.63);
});
