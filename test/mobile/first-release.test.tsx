// This import installs the mocks of expo-router, so it precedes the app's modules.
import { act, screen } from 'expo-router/testing-library';

import { TABLE_DEFINITIONS } from '@fitness/domain/sync';

import { createLocalStore } from '@/data/store/local-store';
import { restoreReleasedPhone, UPGRADE_TIME } from '../fixtures/first-release';
import { pressControl, respondToConfirmation } from './actions';
import { advanceTime, createPhone } from './create-phone';
import { endWorkout, performReps, skipTime } from './session-actions';

const TABLES = ['profiles', 'workouts', 'sessions', 'recordings', 'bookmarks', 'analyses'];
const WORKOUT_SESSION_ID = 'bfafdfa9-8eed-4edf-ba0c-f720b6ca9f78';
const RUN_SESSION_ID = '2501d83d-5aeb-4ded-857e-76bf02b7d32f';

/** Launches today's app, offline, on the storage that the first release left. */
async function launchUpgradedPhone(fileName, url = '/') {
  jest.useFakeTimers({ now: new Date(UPGRADE_TIME) });
  const phone = createPhone();
  phone.fakes.network.setOnline(false);
  phone.fakes.location.setPermission('granted');
  const database = await restoreReleasedPhone(phone.fakes, fileName);
  const releasedRecords = TABLES.map((table) =>
    database
      .select(`SELECT document FROM ${table} ORDER BY id`)
      .map(({ document }) => JSON.parse(document)),
  );
  await phone.launchApp(url);
  return { ...phone, releasedRecords, store: createLocalStore(database) };
}

test('every record parses with all its fields', async () => {
  const { store, releasedRecords } = await launchUpgradedPhone('phone-in-workout.sql');

  const records = TABLES.map((table) =>
    store
      .list(table)
      .map((record) => TABLE_DEFINITIONS[table].schema.parse(record))
      .sort((first, second) => first.id.localeCompare(second.id)),
  );

  expect(records).toMatchObject(releasedRecords);
});

test('the heart-rate monitor is still paired', async () => {
  await launchUpgradedPhone('phone-in-run.sql', '/profile/heart-rate');

  expect(screen.getByText('Armband 91C7')).toBeOnTheScreen();
});

test('a workout in progress resumes with its reps, weight, time and heart rate', async () => {
  const phone = await launchUpgradedPhone('phone-in-workout.sql');

  await pressControl('Resume');
  await pressControl('Resume');
  await skipTime(3000);
  await performReps(phone, 'push-up', 2);
  await endWorkout();

  expect(phone.store.get('sessions', WORKOUT_SESSION_ID)).toMatchObject({
    workoutName: 'Leg day',
    activeSec: expect.closeTo(30, -1),
    hrMax: 140,
    stepResults: [
      { exerciseId: 'squat', repCount: 5, weightEntries: [{ weightKg: 24, repCount: 5 }] },
      { exerciseId: 'push-up', repCount: 5 },
    ],
  });
});

test('a run in progress resumes with its distance, time and heart rate', async () => {
  const phone = await launchUpgradedPhone('phone-in-run.sql');

  await pressControl('Resume run');
  await advanceTime(30_000);
  act(() => phone.fakes.location.emitTravel(100, 30));
  await pressControl('End');
  await respondToConfirmation('End and save');

  expect(phone.store.get('sessions', RUN_SESSION_ID)).toMatchObject({
    startedAt: '2026-03-04T12:00:02.000Z',
    activeSec: expect.closeTo(125, -1),
    distanceM: expect.closeTo(400, -2),
    hrMax: 150,
  });
});
