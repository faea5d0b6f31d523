import { expect, it } from 'vitest';

import { computeReconnectDelayMs } from './reconnect-policy';

it('doubles the reconnect delay from 1 s up to 15 s', () => {
  const delaysMs = [1, 2, 3, 4, 5, 5000].map((count) => computeReconnectDelayMs(count, 1));
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});
