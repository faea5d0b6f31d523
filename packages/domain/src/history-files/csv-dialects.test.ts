import { describe, expect, test } from 'vitest';

import { importSessions, readText } from '../../../../test/support/history-files';

const readLines = (...lines) => readText(lines.join('\n'));
const listReasons = (entries) => entries.map(({ reason }) => reason);

describe('a file with a column for each unit', () => {
  test('takes the weight from the column that is filled', () => {
    const { history } = readLines(
      'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps',
      '2025-03-14,Squat,Legs,90,,5',
      '2025-03-14,Squat,Legs,,155,5',
    );

    expect(history.sessions[0].sets).toMatchObject([
      { loads: [{ weight: 90, unit: 'kg' }] },
      { loads: [{ weight: 155, unit: 'lb' }] },
    ]);
  });

  test('takes the distance from the column that is filled', () => {
    const { history } = readLines(
      'start_time,exercise_title,reps,distance_km,distance_miles',
      '2025-03-14,Running,,,3',
    );

    expect(history.sessions[0].sets[0].note).toBe('Distance: 3 mi');
  });
});

test('reports an unknown column once, and only if it has values', () => {
  const { history } = readLines(
    'Date,Exercise,Reps,Load,Incline',
    '2025-03-14,Squat,5,90,0',
    '2025-03-14,Squat,5,95,',
  );

  expect(listReasons(history.adjustedEntries)).toEqual(['The column “Load” is left out.']);
});

test('skips a FitNotes row that an unquoted decimal comma shifts', () => {
  const { history } = readLines(
    'Date,Exercise,Category,Weight (kgs),Reps,Distance,Time',
    '2025-03-14,Squat,Legs,60,8,,',
    '2025-03-14,Squat,Legs,62,5,8,,',
  );

  expect(listReasons(history.skippedEntries)).toEqual([
    'The row has 8 cells, but the header has 7.',
  ]);
});

describe("a workout's duration", () => {
  const readDuration = (cell) =>
    readLines('Date,Duration,Exercise,Reps', `2025-03-14,${cell},Squat,5`).history;

  test.each(['1u 5m', '1t 5min', '1 godz. 5 min', '1sa 5dk', '3900 saniye', '1시간 5분'])(
    '%s is 65 minutes',
    (cell) => {
      expect(readDuration(cell).sessions[0].elapsedSec).toBe(3900);
    },
  );

  test('is reported if it cannot be read', () => {
    expect(readDuration('1d 2h').adjustedEntries[0].reason).toMatch(/“1d 2h”, cannot be read/);
  });
});

test.each(['2025-11-14 오후 6:05:00', '2025/11/14 下午6:05', '14 marrask. 2025 18:05'])(
  '%s is an evening in November',
  (cell) => {
    const [session] = importSessions(readLines('Date,Exercise,Reps', `${cell},Squat,5`));

    expect(session.startedAt).toBe(new Date(2025, 10, 14, 18, 5).toISOString());
  },
);
