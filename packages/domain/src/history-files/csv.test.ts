import { describe, expect, test } from 'vitest';

import {
  HEVY_HEADER,
  importSessions,
  readText,
  STRONG_HEADER,
} from '../../../../test/support/history-files';
import { formatStrongRow, importStrong, readStrong } from '../../../../test/support/strong-rows';

const importHevy = (...rows) => importSessions(readText([HEVY_HEADER, ...rows].join('\n')));

const formatHevyRow = (exercise, supersetId = '', note = '', type = 'normal') =>
  `Upper,"3 Sep 2025, 23:25","4 Sep 2025, 00:31",Quiet,${exercise},${supersetId},${note},0,${type},20,12,,,8.5`;

describe('a Strong export', () => {
  test('becomes a session with its name, time and matched sets', () => {
    expect(importStrong([formatStrongRow()])).toMatchObject([
      {
        workoutName: 'Push',
        startedAt: new Date(2025, 2, 3, 18, 12, 41).toISOString(),
        activeSec: 4020,
        tonnageKg: 640,
        stepResults: [{ exerciseId: 'bench-press', repCount: 8, manualRepCount: 8 }],
      },
    ]);
  });

  test('marks a warm-up', () => {
    expect(importStrong([formatStrongRow({ order: 'W' })])[0].stepResults[0].isWarmUp).toBe(true);
  });

  test('does not list a rest timer as a set or as skipped', () => {
    const { history } = readStrong(
      formatStrongRow(),
      formatStrongRow({ order: 'Ruhezeit', weight: 0, reps: 0, seconds: 90 }),
    );

    expect(history).toMatchObject({ sessions: [{ sets: [{}] }], skippedEntries: [] });
  });

  test('gives the note of a Note row to the next set', () => {
    const [session] = importStrong([
      formatStrongRow({ order: 'Note', weight: '', reps: '', note: 'Wide\\nSlow' }),
      formatStrongRow(),
    ]);

    expect(session.stepResults[0].note).toBe('Wide\nSlow');
  });

  test('keeps a Note row that follows the sets with its own exercise', () => {
    const [session] = importStrong([
      formatStrongRow(),
      formatStrongRow({ order: 'Note', weight: '', reps: '', note: 'Wide' }),
      formatStrongRow({ exercise: 'Squat' }),
    ]);

    expect(session.stepResults.map(({ note }) => note)).toEqual(['Wide', undefined]);
  });

  test('keeps a timed set whose order is "Warm up"', () => {
    const row = formatStrongRow({ exercise: 'Plank', order: 'Warm up', reps: 0, seconds: 30 });

    expect(importStrong([row])[0].stepResults).toMatchObject([{ isWarmUp: true, durationSec: 30 }]);
  });

  test('reads the Spanish "p. m."', () => {
    const [session] = importStrong([formatStrongRow({ date: '2025-03-03 6:12 p. m.' })]);

    expect(session.startedAt).toBe(new Date(2025, 2, 3, 18, 12).toISOString());
  });

  test('is read by position in a language without a table of headers', () => {
    const header =
      'Fecha,Nombre,Duración,Ejercicio,Orden,Peso,Repeticiones,Distancia,Segundos,Notas,Notas del día,RPE';

    expect(readText(`${header}\n${formatStrongRow()}`).history.sessions).toHaveLength(1);
  });

  test('skips a typo with its line and reason', () => {
    const { history } = readStrong(
      formatStrongRow({ note: 'Two\nlines' }),
      formatStrongRow({ reps: 877777 }),
    );

    expect(history.skippedEntries).toEqual([
      { file: 'log.csv', lineNumber: 4, reason: '877,777 reps looks like a typo.' },
    ]);
  });

  test('leaves out the duration of a forgotten timer', () => {
    expect(importStrong([formatStrongRow({ duration: '264h 1m' })])[0].activeSec).toBe(0);
  });

  test('keeps a weight over the limit in the note', () => {
    const [session] = importStrong([formatStrongRow({ exercise: 'Leg Press', weight: 600 })]);

    expect(session.stepResults).toMatchObject([
      { repCount: 8, weightEntries: [], note: 'Weight: 600 kg' },
    ]);
  });

  test('takes a weighted "Squat" for the back squat', () => {
    expect(
      importStrong([formatStrongRow({ exercise: 'Squat' })])[0].stepResults[0].exerciseId,
    ).toBe('back-squat');
  });

  test('keeps an unknown exercise under its name', () => {
    expect(
      importStrong([formatStrongRow({ exercise: 'Barfiks' })])[0].stepResults[0].customName,
    ).toBe('Barfiks');
  });

  test('reads every row of a file that is longer than one parser window', () => {
    const rows = Array.from({ length: 1500 }, (_, index) =>
      formatStrongRow({ note: `Set\n${index}` }),
    );

    expect(readStrong(...rows).history.sessions[0].sets).toHaveLength(1500);
  });
});

describe('a Hevy export', () => {
  test('keeps its RPE and its workout note', () => {
    expect(importHevy(formatHevyRow('Face Pull'))).toMatchObject([
      { note: 'Quiet', activeSec: 3960, stepResults: [{ rpe: 8.5 }] },
    ]);
  });

  test("keeps an exercise's repeated note once", () => {
    const [session] = importHevy(
      formatHevyRow('Face Pull', '', 'High'),
      formatHevyRow('Face Pull', '', 'High'),
    );

    expect(session.stepResults.map(({ note }) => note)).toEqual(['High', undefined]);
  });

  test('treats a no-break space in a name as a space', () => {
    const [session] = importHevy(
      formatHevyRow('Face\u00a0Pull', '', 'High'),
      formatHevyRow('Face Pull', '', 'High'),
    );

    expect(session.stepResults.map(({ note }) => note)).toEqual(['High', undefined]);
  });

  test('interleaves a superset', () => {
    const [session] = importHevy(
      ...['Pull Up', 'Pull Up', 'Push Up', 'Push Up'].map((name) => formatHevyRow(name, 0)),
    );

    expect(session.stepResults.map(({ exerciseId }) => exerciseId)).toEqual([
      'pull-up',
      'push-up',
      'pull-up',
      'push-up',
    ]);
  });
});

describe('a FitNotes export', () => {
  test('keeps an unquoted comma in a name', () => {
    const { exercises } = readText(
      'Date,Exercise,Category,Weight,Weight Unit,Reps\n2025-01-13,Row (Odd, Slow),Back,17.5,kgs,12',
    );

    expect(exercises).toMatchObject([{ name: 'Row (Odd, Slow)', setCount: 1 }]);
  });

  test('skips a set that was not started', () => {
    const { history } = readText(
      'Name,StartTime,Exercise,Reps,Status\nA,2026-03-02T06:41:19Z,Dip,8,Done\nA,2026-03-02T06:41:19Z,Dip,8,NotStarted',
    );

    expect(history.skippedEntries).toMatchObject([{ reason: 'The set was not started.' }]);
  });
});

test.each([
  ['a title and CRLF', `\uFEFFMy log\r\n\r\n${STRONG_HEADER}\r\n${formatStrongRow()}\r\n`],
  [
    'semicolons and a decimal comma',
    `${STRONG_HEADER}\n${formatStrongRow({ weight: '80~0' })}`
      .replaceAll(',', ';')
      .replace('~', ','),
  ],
  ['a unit in the cell', `${STRONG_HEADER}\n${formatStrongRow({ weight: '80 kg' })}`],
  ['an exponent', `${STRONG_HEADER}\n${formatStrongRow({ weight: '8.00E+01' })}`],
  ['tabs', `${STRONG_HEADER}\n${formatStrongRow()}`.replaceAll(',', '\t')],
])('reads a file with %s', (_, text) => {
  expect(importSessions(readText(text))).toMatchObject([{ tonnageKg: 640 }]);
});

test.each([
  ['another table', 'Name,Price\nBar,100', /no header with a date/],
  ['only a header', STRONG_HEADER, /no sets/],
  [
    'an open quotation mark',
    `${STRONG_HEADER}\n${formatStrongRow()}\n2025-03-03,"Push`,
    /^Line 3: A quotation mark is never closed/,
  ],
  [
    'a comma that can mean thousands',
    `${STRONG_HEADER}\n${formatStrongRow({ weight: '1,250' })}`,
    /thousands or decimals/,
  ],
])('names the cause for %s', (_, text, expectedMessage) => {
  expect(readText(text).error).toMatch(expectedMessage);
});
