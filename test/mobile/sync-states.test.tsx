import { act, screen } from '@testing-library/react-native';

import { deleteAccountEndpoint } from '@fitness/domain/account';
import { ApiError } from '@fitness/domain/api';
import { pullChangesEndpoint } from '@fitness/domain/sync';

import { getDatabaseName } from '@/data/auth/local-accounts';
import { buildBookmark, buildRecording, buildSession, buildWorkout } from '../factories';
import { fillField, pressControl, respondToConfirmation } from './actions';
import { advanceTime, createSignedInPhone } from './create-phone';

async function returnToForeground({ fakes }): Promise<void> {
  act(() => fakes.lifecycle.setForeground(false));
  act(() => fakes.lifecycle.setForeground(true));
  await advanceTime();
}

describe('a new phone', () => {
  /** Launches a phone without local data, whose server responds to `pullCount` pulls only. */
  async function launchNewPhone(
    url: string,
    pullCount: number,
    { profileFields = {}, firstSession = buildSession() } = {},
  ) {
    const { backend, database, fakes, store, user, launchApp } = await createSignedInPhone();
    backend.saveRecord(user.id, 'sessions', firstSession);
    for (let index = 1; index < 250; index += 1) {
      backend.saveRecord(user.id, 'recordings', buildRecording());
      backend.saveRecord(user.id, 'sessions', buildSession());
    }
    backend.saveNewerRecord(user.id, 'profiles', {
      ...store.get('profiles', user.id),
      ...profileFields,
    });
    database.run('DELETE FROM profiles');

    const { send } = fakes.transport;
    let remainingCount = pullCount;
    fakes.transport.send = (request) =>
      request.path.startsWith(pullChangesEndpoint.path) && remainingCount-- <= 0
        ? new Promise(() => undefined)
        : send(request);
    await launchApp(url);
    return store;
  }

  test('shows Home after one request, and says that history is arriving', async () => {
    await launchNewPhone('/', 1);

    expect(await screen.findByText('Your history is still arriving')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('says on Stats that history is arriving', async () => {
    await launchNewPhone('/stats', 1);

    expect(await screen.findByText('Your history is still arriving')).toBeOnTheScreen();
  });

  test('has every session before the last recordings', async () => {
    const store = await launchNewPhone('/profile/sync', 2);

    expect(await screen.findByText('Routes and heart rate come last')).toBeOnTheScreen();
    expect(store.list('sessions')).toHaveLength(250);
  });

  test('says on the summary of a run that its route is arriving', async () => {
    const run = buildSession({ kind: 'outdoor', sport: 'running', distanceM: 5000 });
    await launchNewPhone(`/summary/${run.id}`, 1, { firstSession: run });

    expect(await screen.findByText('The route is still arriving')).toBeOnTheScreen();
  });

  test('asks for an update instead of replacing a profile that it cannot read', async () => {
    await launchNewPhone('/', 1, { profileFields: { firstWeekday: 'future-weekday' } });

    expect(await screen.findByRole('heading', { name: 'Update the app' })).toBeOnTheScreen();
  });
});

test('Home asks for an update when a record is from a newer release', async () => {
  const { backend, user, launchApp } = await createSignedInPhone();
  backend.saveNewerRecord(user.id, 'sessions', buildSession({ sport: 'future-sport' }));

  await launchApp();

  expect(await screen.findByText('Update the app')).toBeOnTheScreen();
});

describe('an open editor', () => {
  test('keeps a profile field that another phone has changed', async () => {
    const phone = await createSignedInPhone({ bodyWeightKg: 70 });
    const { backend, user, store } = phone;
    await phone.launchApp('/profile');
    await pressControl('Edit profile');
    backend.saveRecord(user.id, 'profiles', {
      ...store.get('profiles', user.id),
      bodyWeightKg: 80,
    });
    await returnToForeground(phone);

    await fillField('Display name', 'Renamed');
    await pressControl('Save');

    expect(backend.listRecords(user.id, 'profiles')).toMatchObject([
      { displayName: 'Renamed', bodyWeightKg: 80 },
    ]);
  });

  async function openWorkoutEditor(workout) {
    const phone = await createSignedInPhone();
    phone.backend.saveRecord(phone.user.id, 'workouts', workout);
    await phone.launchApp(`/workouts/${workout.id}`);
    await pressControl('Edit');
    await fillField('Name', 'Renamed');
    return phone;
  }

  test('does not share a workout that another phone has unshared', async () => {
    const workout = buildWorkout({ isPublic: true });
    const phone = await openWorkoutEditor(workout);
    phone.backend.saveRecord(phone.user.id, 'workouts', { ...workout, isPublic: false });
    await returnToForeground(phone);

    await pressControl('Save');

    expect(phone.backend.listRecords(phone.user.id, 'workouts')).toMatchObject([
      { name: 'Renamed', isPublic: false },
    ]);
  });

  test('saves a private copy of a workout that has been deleted', async () => {
    const workout = buildWorkout({ isPublic: true });
    const phone = await openWorkoutEditor(workout);
    phone.store.remove('workouts', workout.id);

    await pressControl('Save');

    expect(phone.backend.listRecords(phone.user.id, 'workouts')).toMatchObject([
      { id: expect.not.stringMatching(workout.id), name: 'Renamed', isPublic: false },
    ]);
  });
});

describe('damaged storage', () => {
  test('a corrupt pending record is quarantined and blocks no other write', async () => {
    const { backend, database, store, user, launchApp } = await createSignedInPhone();
    const [corrupt, intact] = [buildBookmark(), buildBookmark()];
    for (const bookmark of [corrupt, intact]) store.save('bookmarks', bookmark);
    database.run(`UPDATE bookmarks SET document = '{"id":' WHERE id = ?`, [corrupt.id]);

    await launchApp('/profile/sync');

    expect(await screen.findByText('1 damaged item set aside')).toBeOnTheScreen();
    expect(backend.listRecords(user.id, 'bookmarks')).toEqual([intact]);
  });

  test("a corrupt profile is replaced by the server's copy", async () => {
    const { database, launchApp } = await createSignedInPhone();
    await launchApp();
    database.run(`UPDATE profiles SET document = 'x'`);

    await launchApp();

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('a corrupt setting is reset and shown', async () => {
    const { database, launchApp } = await createSignedInPhone();
    database.run(`INSERT INTO settings VALUES ('sync.checkpoint', '{')`);

    await launchApp('/profile/sync');

    expect(await screen.findByText(/is back at its default/)).toBeOnTheScreen();
  });

  test('a write to a full disk says that it is full', async () => {
    const { database, launchApp } = await createSignedInPhone();
    await launchApp('/profile');
    database.execute(`
      CREATE TABLE filler (content BLOB);
      CREATE TRIGGER fill AFTER INSERT ON outbox BEGIN INSERT INTO filler VALUES (zeroblob(1000000)); END;
      PRAGMA max_page_count = 1;
    `);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await pressControl('lb', 'radio');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('a deleted account', () => {
  async function listTables({ fakes, user }) {
    const database = await fakes.databases.open(getDatabaseName(user.id));
    return database.select('SELECT name FROM sqlite_schema');
  }

  test('is erased from its other phones, which say so', async () => {
    const phone = await createSignedInPhone();
    await phone.launchApp();

    phone.backend.deleteUser(phone.user.id);
    await returnToForeground(phone);

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
    expect(await listTables(phone)).toEqual([]);
  });

  test('is erased from the deleting phone when the response is lost', async () => {
    const phone = await createSignedInPhone();
    phone.backend.handle(deleteAccountEndpoint, ({ userId }) => {
      phone.backend.deleteUser(userId);
      throw new ApiError(503, 'service_unavailable', 'response was lost');
    });
    await phone.launchApp('/profile');

    await pressControl('Delete account');
    await respondToConfirmation('Delete account');

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
    expect(await listTables(phone)).toEqual([]);
  });
});
