import { TZDate } from '@date-fns/tz';

import { getWeek, listDays, shiftPeriod } from '@fitness/domain/statistics';

import { migrateDatabase } from '@/data/database/migrate-database';
import { ACCOUNT_MIGRATIONS } from '@/data/database/migrations';
import { EXERCISE_STATISTICS_MIGRATION } from '@/data/database/migrations/exercise-statistics';
import { createLocalStore } from '@/data/store/local-store';
import { buildSession, buildStepResult } from '../../../../../test/factories';
import { openSqliteDatabase } from '../../../../../test/support/sqlite-databases';

const WEEK = getWeek(new TZDate('2026-03-04T12:00:00Z', 'Europe/Berlin'), 'monday');

function createStoreWith(sessions) {
  const database = openSqliteDatabase();
  migrateDatabase(database, ACCOUNT_MIGRATIONS);
  const store = createLocalStore(database);
  for (const session of sessions) store.save('sessions', session);
  return store;
}

function buildSquatSession(startedAt, repCount = 10) {
  return buildSession({ startedAt, stepResults: [buildStepResult({ repCount })] });
}

function buildWeeklySessions(weekOffsets) {
  return weekOffsets.map((weekOffset) =>
    buildSquatSession(new Date(shiftPeriod(WEEK, weekOffset).start.getTime()).toISOString()),
  );
}

const listDailyRepCounts = (store, week) =>
  store.totals.listTotals(listDays(week)).map(({ repCount }) => repCount);

test('counts a session just after local midnight on the new day', () => {
  const store = createStoreWith([buildSquatSession('2026-03-02T23:01:00.000Z')]);

  expect(listDailyRepCounts(store, WEEK)).toEqual([0, 10, 0, 0, 0, 0, 0]);
});

test('ends a week in which daylight saving starts at local midnight', () => {
  const week = getWeek(new TZDate('2026-03-25T12:00:00Z', 'Europe/Berlin'), 'monday');
  const store = createStoreWith([
    buildSquatSession('2026-03-29T21:59:00.000Z', 7),
    buildSquatSession('2026-03-29T22:01:00.000Z', 100),
  ]);

  expect(listDailyRepCounts(store, week)).toEqual([0, 0, 0, 0, 0, 0, 7]);
});

test.each([
  ['monday', 0],
  ['sunday', 10],
])(
  'with %s as the first weekday, the preceding Sunday adds %i reps to the week',
  (firstWeekday, repCount) => {
    const store = createStoreWith([buildSquatSession('2026-03-01T12:00:00.000Z')]);

    expect(
      store.totals.readTotals(
        getWeek(new TZDate('2026-03-04T12:00:00Z', 'Europe/Berlin'), firstWeekday),
      ).repCount,
    ).toBe(repCount);
  },
);

describe('a discarded session', () => {
  const createStore = () => createStoreWith([buildSession({ state: 'discarded' })]);

  test('is in no total', () => {
    expect(createStore().totals.readTotals(WEEK).sessionCount).toBe(0);
  });

  test('sets no personal record', () => {
    expect(createStore().performances.listPersonalRecords()).toEqual([]);
  });

  test('starts no streak', () => {
    expect(createStore().totals.countStreakWeeks(WEEK)).toBe(0);
  });
});

test('weights the average heart rate by the active time of sessions that have one', () => {
  const store = createStoreWith([
    buildSession({ hrAvg: 100, activeSec: 300 }),
    buildSession({ hrAvg: 160, activeSec: 600 }),
    buildSession({ hrAvg: null, activeSec: 9000 }),
  ]);

  expect(store.totals.readTotals(WEEK).hrAvg).toBe(140);
});

test('keeps the streak while the current week is still empty', () => {
  expect(createStoreWith(buildWeeklySessions([-1, -2, -4])).totals.countStreakWeeks(WEEK)).toBe(2);
});

test('counts a streak of more than a year', () => {
  const weekOffsets = Array.from({ length: 60 }, (_, index) => -index);

  expect(createStoreWith(buildWeeklySessions(weekOffsets)).totals.countStreakWeeks(WEEK)).toBe(60);
});

test('restores the previous record when the record session is deleted', () => {
  const recordSession = buildSquatSession('2026-03-03T10:00:00.000Z', 30);
  const store = createStoreWith([buildSquatSession('2026-03-02T10:00:00.000Z', 20), recordSession]);
  store.remove('sessions', recordSession.id);

  expect(store.performances.listPersonalRecords()).toMatchObject([{ subject: 'squat', value: 20 }]);
});

test('marks only a result above every earlier one as a new record', () => {
  const sessions = [20, 25, 25, 22, 30].map((repCount, index) =>
    buildSquatSession(`2026-03-0${index + 1}T10:00:00.000Z`, repCount),
  );
  const store = createStoreWith(sessions);

  expect(sessions.map((session) => store.performances.listNewRecords(session).length)).toEqual([
    0, 1, 0, 0, 1,
  ]);
});

function buildAssistedSession(day, weightKg) {
  const weightEntries = [{ weightKg, repCount: 10, scannedCode: null }];
  return buildSession({
    startedAt: `2026-03-0${day}T10:00:00.000Z`,
    stepResults: [buildStepResult({ exerciseId: 'assisted-pull-up', weightEntries })],
  });
}

test('keeps the least assistance as the record', () => {
  const store = createStoreWith([30, 20, 25].map((kg, day) => buildAssistedSession(day + 1, kg)));

  expect(store.performances.listSubjectRecords('assisted-pull-up')).toContainEqual(
    expect.objectContaining({ metric: 'assistanceKg', value: 20 }),
  );
});

test('marks less assistance as a new record', () => {
  const session = buildAssistedSession(2, 20);
  const store = createStoreWith([buildAssistedSession(1, 30), session]);

  expect(store.performances.listNewRecords(session)).toMatchObject([{ metric: 'assistanceKg' }]);
});

test('keeps the longest hold of an own timed exercise as a record', () => {
  const customTraits = { type: 'timed', primaryMuscles: ['abs'], secondaryMuscles: [] };
  const exercise = { exerciseId: 'custom', customName: 'Flag', customTraits };
  const store = createStoreWith([
    buildSession({ stepResults: [buildStepResult({ ...exercise, repCount: 0, durationSec: 9 })] }),
  ]);

  expect(store.performances.listPersonalRecords()).toMatchObject([{ exercise, value: 9 }]);
});

test('starts no streak with a session in which nothing was done', () => {
  const store = createStoreWith([buildSquatSession('2026-03-03T10:00:00.000Z', 0)]);

  expect(store.totals.countStreakWeeks(WEEK)).toBe(0);
});

test('counts the working sets of a week for each muscle', () => {
  const stepResults = [true, false, false].map((isWarmUp) =>
    buildStepResult({ exerciseId: 'bench-press', isWarmUp }),
  );
  const store = createStoreWith([
    buildSession({ stepResults }),
    buildSession({ stepResults }),
    buildSession({ stepResults, startedAt: '2026-02-20T10:00:00.000Z' }),
  ]);

  expect(store.totals.countMuscleSets(WEEK)).toMatchObject({ chest: 4, triceps: 2 });
});

test('reads the best set of a week from its sessions alone', () => {
  const store = createStoreWith([
    buildSquatSession('2026-03-02T10:00:00.000Z', 20),
    buildSquatSession('2026-03-03T10:00:00.000Z', 15),
    buildSquatSession('2026-02-20T10:00:00.000Z', 40),
  ]);

  expect(store.totals.readBests(WEEK).exercises).toEqual([
    { exerciseId: 'squat', sessionCount: 2, bestSet: { weightKg: null, repCount: 20 } },
  ]);
});

describe('sessions that were stored before the migration', () => {
  /** One session a day, the latest first. The oldest has the most reps. */
  function openMigratedStore(sessionCount) {
    const database = openSqliteDatabase();
    const migrationIndex = ACCOUNT_MIGRATIONS.indexOf(EXERCISE_STATISTICS_MIGRATION);
    migrateDatabase(database, ACCOUNT_MIGRATIONS.slice(0, migrationIndex));
    for (let index = 0; index < sessionCount; index += 1) {
      const session = buildSession({
        startedAt: new Date(WEEK.start.getTime() - index * 86_400_000).toISOString(),
        stepResults: [buildStepResult({ repCount: index + 1 })],
      });
      database.run('INSERT INTO sessions VALUES (?, ?)', [session.id, JSON.stringify(session)]);
    }
    migrateDatabase(database, ACCOUNT_MIGRATIONS);
    return createLocalStore(database);
  }

  function openPartlyIndexedStore() {
    const store = openMigratedStore(120);
    const indexing = new AbortController();
    void store.indexPendingSessions(indexing.signal);
    indexing.abort();
    return store;
  }

  test('are indexed from the latest, before any wait', () => {
    expect(openPartlyIndexedStore().totals.countMuscleSets(WEEK)).toMatchObject({ quads: 1 });
  });

  test('are all indexed after an interruption', async () => {
    const store = openPartlyIndexedStore();
    await store.indexPendingSessions();

    expect(store.totals.countFinishedSessions(1000)).toBe(120);
  });

  test('allow no new record until all are indexed', () => {
    const session = buildSession({ stepResults: [buildStepResult({ repCount: 100 })] });

    expect(openPartlyIndexedStore().performances.listNewRecords(session)).toEqual([]);
  });
});
