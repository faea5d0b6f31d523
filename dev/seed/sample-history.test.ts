import { getWeek, isInPeriod, listWeeks } from '@fitness/domain/statistics';
import { afterEach, expect, test, vi } from 'vitest';

import { generateHistory } from './sample-history';
import { createSampleWorkouts } from './sample-workouts';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['the first second of a week', '2026-09-14T00:00:00'],
  ['a Monday during the first session', '2026-09-14T07:20:00'],
  ['a Monday evening', '2026-09-14T20:00:00'],
  ['the last second of a week', '2026-09-20T23:59:59'],
  ['the first second of a year', '2026-01-01T00:00:00'],
  ['the day on which daylight saving time starts', '2026-03-29T03:00:00'],
  ['the day after daylight saving time ends', '2026-10-26T00:00:00'],
])('the history has a 12-week streak at %s', (_description, localTime) => {
  vi.stubEnv('TZ', 'Europe/Zagreb');
  const now = new Date(localTime);

  const history = generateHistory(createSampleWorkouts(), now);

  const weekPattern = listWeeks(getWeek(now, 'monday'), 14)
    .map((week) => history.some(({ session }) => isInPeriod(new Date(session.startedAt), week)))
    .map(Number)
    .join('');
  // A streak continues while only the current week has no session.
  expect(weekPattern).toMatch(/^0+1{12}0?$/);
});
