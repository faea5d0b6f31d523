import { describe, expect, test } from 'vitest';

import { importSessions, readText } from '../../../../test/support/history-files';
import {
  formatStrongRow,
  importStrong,
  listWeightsKg,
  readStrong,
} from '../../../../test/support/strong-rows';
import { findOpenQuestions } from './summarize-history';

const listAdjustments = (...rows) =>
  readStrong(...rows.map(formatStrongRow)).history.adjustedEntries.map(({ reason }) => reason);

describe('the weight unit', () => {
  test('is asked for where the file states none', () => {
    expect(findOpenQuestions(readStrong(formatStrongRow()).history).unitlessSet).toMatchObject({
      weight: 80,
    });
  });

  test('is not asked for without weights', () => {
    expect(
      findOpenQuestions(readStrong(formatStrongRow({ weight: 0 })).history).unitlessSet,
    ).toBeNull();
  });

  test('applies only to rows that state none', () => {
    const preview = readText(
      'Date;Exercise Name;Weight;Weight Unit;Reps\n2025-01-13;Deadlift;100;kg;5\n2025-01-13;Deadlift;100;;5',
    );

    expect(listWeightsKg(importSessions(preview, { weightUnit: 'lb' })[0])).toEqual([
      100, 45.359237,
    ]);
  });
});

describe('a date', () => {
  test.each([
    '2026-03-08 13:22',
    '2026/3/8 13:22',
    '8 Mar 2026, 13:22',
    'Mar 8, 2026, 1:22 PM',
    '08.03.2026 13:22',
    '8 de março de 2026 13:22',
    '8-Mar-26 13:22',
    '46089.5569444444',
  ])('is read from %s', (date) => {
    expect(importStrong([formatStrongRow({ date })])[0].startedAt).toBe(
      new Date(2026, 2, 8, 13, 22).toISOString(),
    );
  });

  test('is asked about where day and month can be swapped', () => {
    expect(
      findOpenQuestions(readStrong(formatStrongRow({ date: '12/4/2023 15:54' })).history)
        .ambiguousStart,
    ).toMatchObject({
      timesMs: {
        dayFirst: new Date(2023, 3, 12, 15, 54).getTime(),
        monthFirst: new Date(2023, 11, 4, 15, 54).getTime(),
      },
    });
  });

  test('follows the order that another row shows', () => {
    const [session] = importStrong(
      ['4/12/2023 15:54', '4/13/2023 15:54'].map((date) => formatStrongRow({ date })),
      { dateOrder: 'dayFirst' },
    );

    expect(new Date(session.startedAt).getMonth()).toBe(3);
  });

  test('with hyphens whose year can be first or last skips its row', () => {
    const { history } = readStrong(formatStrongRow(), formatStrongRow({ date: '24-03-14' }));

    expect(history.skippedEntries[0].reason).toMatch(/first or last/);
  });

  test('with slashes whose year can be first or last is reported once', () => {
    expect(listAdjustments({ date: '14/03/24' }, { date: '15/03/24' })).toEqual([
      expect.stringMatching(/year last/),
    ]);
  });

  test.each(['03-14-24', '3/4/24', '14-03-2024'])('is not reported for %s', (date) => {
    expect(listAdjustments({ date })).toEqual([]);
  });

  test('that does not exist skips its row', () => {
    const { history } = readStrong(
      formatStrongRow(),
      formatStrongRow({ date: '2025-02-30 10:00' }),
    );

    expect(history.skippedEntries[0].reason).toBe('“2025-02-30 10:00” is not a date.');
  });
});

describe("a workout's duration", () => {
  test.each([
    ['1:05', 3900],
    ['0:45', 2700],
    ['4:00', 240],
    ['45:30', 2730],
    ['0:01:05', 65],
  ])('of %s is %i seconds', (duration, expectedSec) => {
    expect(importStrong([formatStrongRow({ duration })])[0].activeSec).toBe(expectedSec);
  });

  test.each([
    ['1:05', [expect.stringMatching(/hours and minutes/)]],
    ['4:00', [expect.stringMatching(/minutes and seconds/)]],
    ['45:30', []],
  ])('of %s is reported only if it has two readings', (duration, expectedReasons) => {
    expect(listAdjustments({ duration })).toEqual(expectedReasons);
  });
});

test('a fractional rep count is reported', () => {
  expect(listAdjustments({ reps: 5.5 })).toEqual(['5.5 reps are rounded down to 5.']);
});

describe('a row without reps', () => {
  const timedRow = { order: 'Hold', weight: 0, reps: 0, seconds: 60 };

  test('is reported once for an unknown set order', () => {
    expect(listAdjustments({}, timedRow, timedRow)).toEqual([
      expect.stringMatching(/“Hold” are left out/),
    ]);
  });

  test('is not reported if it is a rest timer', () => {
    expect(listAdjustments({}, { ...timedRow, order: 'Rest Timer' })).toEqual([]);
  });

  test('is a set if it has a distance', () => {
    const [session] = importStrong([formatStrongRow({ ...timedRow, distance: 400 })]);

    expect(session.stepResults).toMatchObject([{ durationSec: 60 }]);
  });
});
