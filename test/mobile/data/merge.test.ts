import { pushWritesEndpoint } from '@fitness/domain/sync';

import { buildBookmark, buildProfile, buildSession, buildWorkout } from '../../factories';
import { advanceTimers, createSyncFixture, respondWithError } from './create-sync-fixture';

let phone: Awaited<ReturnType<typeof createSyncFixture>>;
let otherPhone: typeof phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSyncFixture();
  otherPhone = await createSyncFixture(phone.backend);
});
afterEach(() => jest.clearAllTimers());

async function editRecord({ account: { store } }, table, { id }, fields): Promise<void> {
  store.save(table, { ...store.get(table, id), ...fields });
  await advanceTimers();
}

async function syncBothPhones(): Promise<void> {
  for (const { network, account } of [phone, otherPhone, phone]) {
    network.setOnline(true);
    await account.sync.syncNow();
  }
}

/** Stores `record` on both phones, and takes the other phone offline. */
async function shareRecord(table, record) {
  phone.account.store.save(table, record);
  await syncBothPhones();
  otherPhone.network.setOnline(false);
  return record;
}

function loseResponses(): void {
  phone.intercept((request) =>
    request.path === pushWritesEndpoint.path
      ? phone.backend.transport.send(request).then(() => respondWithError(502))
      : undefined,
  );
}

const listOnBothPhones = (table) =>
  [phone, otherPhone].flatMap(({ account }) => account.store.list(table));

test('changing a unit on an offline phone leaves location sharing off', async () => {
  const profile = await shareRecord(
    'profiles',
    buildProfile({ id: phone.account.user.id, shareLocation: true }),
  );
  await editRecord(otherPhone, 'profiles', profile, { weightUnit: 'lb' });
  await editRecord(phone, 'profiles', profile, { shareLocation: false });

  await syncBothPhones();

  const expected = { ...profile, weightUnit: 'lb', shareLocation: false };
  expect(listOnBothPhones('profiles')).toEqual([expected, expected]);
});

test('sharing on an offline phone does not undo a later unsharing', async () => {
  const workout = await shareRecord('workouts', buildWorkout());
  await editRecord(otherPhone, 'workouts', workout, { isPublic: true });
  await editRecord(phone, 'workouts', workout, { isPublic: true });
  await editRecord(phone, 'workouts', workout, { isPublic: false });

  await syncBothPhones();

  expect(listOnBothPhones('workouts')).toEqual([workout, workout]);
});

test('an edit on an offline phone does not restore a deleted session', async () => {
  const session = await shareRecord('sessions', buildSession());
  await editRecord(otherPhone, 'sessions', session, { tonnageKg: 100 });
  phone.account.store.remove('sessions', session.id);

  await syncBothPhones();

  expect(listOnBothPhones('sessions')).toEqual([]);
});

describe('after a lost response', () => {
  test('a phone can share again what it has unshared before a restart', async () => {
    const workout = await shareRecord('workouts', buildWorkout({ isPublic: true }));
    loseResponses();
    await editRecord(phone, 'workouts', workout, { isPublic: false });
    await phone.restartApp();
    await editRecord(phone, 'workouts', workout, { isPublic: true });
    phone.intercept(null);

    await syncBothPhones();

    expect(listOnBothPhones('workouts')).toEqual([workout, workout]);
  });

  test("a repeated creation keeps another phone's edit", async () => {
    const bookmark = buildBookmark();
    loseResponses();
    await editRecord(phone, 'bookmarks', bookmark, bookmark);
    await otherPhone.account.sync.syncNow();
    await editRecord(otherPhone, 'bookmarks', bookmark, { note: 'Water here' });
    await editRecord(phone, 'bookmarks', bookmark, { name: 'Renamed' });
    phone.intercept(null);

    await syncBothPhones();

    expect(phone.listServerBookmarks()).toMatchObject([{ name: 'Renamed', note: 'Water here' }]);
  });
});
