import { expect, it } from 'vitest';

import { getSignalQuality } from './signal';

const FIX = { lat: 45, lng: 15, timestampMs: 100_000, accuracyM: 5 };

it.each([
  ['good', 'an accurate fix', FIX],
  ['weak', 'an inaccurate fix', { ...FIX, accuracyM: 65 }],
  ['none', 'an old fix', { ...FIX, timestampMs: 80_000 }],
  ['none', 'no fix', null],
])('rates the signal %s with %s', (expectedQuality, _, fix) => {
  expect(getSignalQuality(fix, 101_000)).toBe(expectedQuality);
});
