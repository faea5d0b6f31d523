import { describe, expect, it } from 'vitest';

import {
  countDaysSince,
  getFirstPresenceDay,
  type PresenceTally,
  summarizePresence,
} from './presence-summary';

function createTallies(...counts: PresenceTally['pointCountBySport'][]): PresenceTally[] {
  return counts.map((pointCountBySport, index) => ({
    day: `2027-01-0${index + 1}`,
    pointCountBySport,
  }));
}

describe('summarizePresence', () => {
  it('reveals nothing for 2 points', () => {
    expect(summarizePresence(createTallies({ running: 2 }))).toBeNull();
  });

  it('does not add up days that are under the threshold', () => {
    expect(summarizePresence(createTallies({ running: 2 }, { running: 2 }))).toBeNull();
  });

  it('reveals 3 points of different sports without naming a sport', () => {
    expect(summarizePresence(createTallies({ running: 2, hiit: 1 }))).toEqual({
      minPointCount: 3,
      sports: [],
      lastDay: '2027-01-01',
    });
  });

  it('gives the same summary before and after a fourth and fifth person', () => {
    expect(summarizePresence(createTallies({ running: 4, hiit: 1 }))).toEqual(
      summarizePresence(createTallies({ running: 3 })),
    );
  });

  it('ignores a later day that is under the threshold', () => {
    expect(summarizePresence(createTallies({ hiit: 7 }, { running: 3 }, { cycling: 2 }))).toEqual({
      minPointCount: 9,
      sports: ['running', 'hiit'],
      lastDay: '2027-01-02',
    });
  });
});

describe('countDaysSince', () => {
  it.each([
    ['2027-01-09T17:00:00-08:00', 1],
    ['2027-01-11T09:00:00+13:00', 1],
    ['2027-01-11T00:01:00Z', 2],
    ['2027-01-09T23:59:00Z', 1],
  ])('places 10 January, seen at %s, within %d days', (time, expectedCount) => {
    expect(countDaysSince('2027-01-10', Date.parse(time))).toBe(expectedCount);
  });
});

describe('getFirstPresenceDay', () => {
  it('covers 7 days including today', () => {
    expect(getFirstPresenceDay(Date.parse('2027-01-10T00:00:00Z'))).toBe('2027-01-04');
  });
});
