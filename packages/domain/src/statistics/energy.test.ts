import { expect, test } from 'vitest';

import { buildSession } from '../../../../test/factories';
import { estimateEnergyKcal } from './energy';

const HOUR = { activeSec: 3600 };
const OUTDOOR_HOUR = { ...HOUR, kind: 'outdoor', stepResults: [] };

test.each([
  ['strength training', HOUR, 280],
  ['intervals', { ...HOUR, sport: 'hiit' }, 640],
  ['a 10 km run', { ...OUTDOOR_HOUR, sport: 'running', distanceM: 10_000 }, 800],
  ['a 24 km ride', { ...OUTDOOR_HOUR, sport: 'cycling', distanceM: 24_000 }, 800],
  ['a 35 km ride', { ...OUTDOOR_HOUR, sport: 'cycling', distanceM: 35_000 }, 1264],
])('estimates an hour of %s at 80 kg', (_name, fields, expectedKcal) => {
  expect(estimateEnergyKcal(buildSession(fields), 80)).toBe(expectedKcal);
});

test('estimates nothing without a body weight', () => {
  expect(estimateEnergyKcal(buildSession(HOUR), null)).toBeNull();
});
