import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildSession, buildStepResult } from '../../../../test/factories';
import { importSessions, readText } from '../../../../test/support/history-files';
import { findNewHistory } from '../history-files';
import { computeTonnageKg } from '../sessions/totals';
import { formatCsvHeader, formatCsvSession } from './export-history';

const exportSession = (session) => formatCsvHeader() + formatCsvSession(session);
const reimportSession = (session) => importSessions(readText(exportSession(session)))[0];

const text = fc
  .array(fc.constantFrom('a', 'é', '💪', ',', ';', '"', "'", '=', '-', '@', '\\n', ' x', '\nx'), {
    minLength: 1,
    maxLength: 8,
  })
  .map((parts) => parts.join('').trim());
const name = text.map((value) => value.replace(/\s+/g, ' '));
const weightEntry = fc.record({
  weightKg: fc.constantFrom(20, 82.5, 45.359237),
  repCount: fc.integer({ min: 1, max: 20 }),
});
const set = fc
  .record(
    {
      exercise: fc.oneof(
        fc
          .constantFrom('squat', 'bench-press')
          .map((exerciseId) => ({ exerciseId, customName: null })),
        name.map((customName) => ({ exerciseId: 'custom', customName })),
      ),
      weightEntries: fc.array(weightEntry, { maxLength: 2 }),
      unloadedRepCount: fc.integer({ min: 1, max: 5 }),
      durationSec: fc.nat(300),
      isWarmUp: fc.constant(true),
      supersetId: fc.constantFrom('a', 'b'),
      rpe: fc.constantFrom(7, 8.5),
      note: text,
    },
    { requiredKeys: ['exercise', 'weightEntries', 'unloadedRepCount', 'durationSec'] },
  )
  .map(({ exercise, unloadedRepCount, ...fields }) => ({
    ...exercise,
    ...fields,
    repCount: fields.weightEntries.reduce(
      (total, { repCount }) => total + repCount,
      unloadedRepCount,
    ),
  }));

test('a workout imports back with its name, note, times and sets', () => {
  fc.assert(
    fc.property(
      name,
      text,
      fc.array(set, { minLength: 1, maxLength: 6 }),
      (workoutName, note, sets) => {
        const session = buildSession({ workoutName, note, stepResults: sets.map(buildStepResult) });
        const { startedAt, endedAt, activeSec } = session;

        expect(reimportSession(session)).toMatchObject({
          workoutName,
          note,
          startedAt,
          endedAt,
          activeSec,
          stepResults: sets,
          tonnageKg: computeTonnageKg(sets),
        });
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  [
    'a run',
    {
      kind: 'outdoor',
      sport: 'running',
      distanceM: 5012.5,
      hrAvg: 150,
      hrMax: 171,
      hrZoneSec: [0, 10, 600, 900, 5],
    },
  ],
  ['a bubble game', { kind: 'bubble', sport: 'hiit', gameMode: 'hands', score: 41 }],
])('%s imports back', (_, fields) => {
  expect(reimportSession(buildSession({ ...fields, stepResults: [] }))).toMatchObject(fields);
});

test('text that starts like a formula stays text in a spreadsheet', () => {
  expect(formatCsvSession(buildSession({ workoutName: '=1+1' }))).toContain(`"'=1+1"`);
});

test('importing the export on the same phone adds nothing', () => {
  const session = buildSession();

  expect(
    findNewHistory(readText(exportSession(session)).history, 'dayFirst', [session]).sessions,
  ).toEqual([]);
});
