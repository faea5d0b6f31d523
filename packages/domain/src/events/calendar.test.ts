import { afterEach, describe, expect, it, vi } from 'vitest';

import { getMonthRange, getMonthWeeks, parseCalendarDate, toCalendarDate } from './calendar';

afterEach(() => vi.unstubAllEnvs());

describe('parseCalendarDate', () => {
  it.each(['Pacific/Honolulu', 'UTC', 'Pacific/Kiritimati'])('keeps the day in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(parseCalendarDate('2027-05-18').getDate()).toBe(18);
  });

  it('keeps a day whose midnight is skipped by daylight saving', () => {
    vi.stubEnv('TZ', 'America/Santiago');

    expect(toCalendarDate(parseCalendarDate('2024-09-08'))).toBe('2024-09-08');
  });
});

describe('getMonthRange', () => {
  it('moves from the 31st into a shorter month', () => {
    expect(getMonthRange('2028-01-31', 1)).toEqual({
      firstDate: '2028-02-01',
      lastDate: '2028-02-29',
    });
  });
});

describe('getMonthWeeks', () => {
  it.each([
    ['monday', '2026-12-28'],
    ['sunday', '2026-12-27'],
  ] as const)('starts on the %s %s', (firstWeekday, expectedDate) => {
    expect(getMonthWeeks('2027-01-10', firstWeekday)[0]?.[0]).toBe(expectedDate);
  });

  it.each([
    ['monday', 5],
    ['sunday', 6],
  ] as const)('covers the month from a %s with %i weeks', (firstWeekday, expectedWeekCount) => {
    expect(getMonthWeeks('2027-01-10', firstWeekday)).toHaveLength(expectedWeekCount);
  });
});
