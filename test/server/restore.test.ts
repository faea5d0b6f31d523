import { existsSync } from 'node:fs';

import { exchangeDeletionsEndpoint } from '@fitness/domain/account';
import { createSavedExerciseReference } from '@fitness/domain/exercises';
import { afterAll, describe, expect, inject, test } from 'vitest';

import { deleteAccount } from '@/data/account/delete-account';
import { callEndpoint } from '@/data/api/call-endpoint';
import { listRecords, saveRecord } from '../../apps/server/src/features/sync';
import {
  buildAnalysis,
  buildBookmark,
  buildProfile,
  buildRecording,
  buildSavedExercise,
  buildSession,
  buildStepResult,
  buildWorkout,
} from '../factories';
import { startEnvironment } from './sync-simulation/start-environment';
import { createThrowawayDatabase } from './throwaway-database';

const database = await createThrowawayDatabase(inject('templateDatabaseName'));
const { server, network, phones, addPhone, close } = await startEnvironment(database.url);
afterAll(close);

const getStore = (phone) => phone.getAccount().store;
const getUserId = (phone) => phone.getAccount().user.id;
const listOnServer = (phone, table) => listRecords(server.getDatabase(), table, getUserId(phone));
const listEmails = async () =>
  (await server.getDatabase().selectFrom('users').select('email').execute()).map(
    (row) => row.email,
  );

async function saveAndSync(phone, table, record) {
  await phone.sync();
  getStore(phone).save(table, { ...getStore(phone).get(table, record.id), ...record });
  await phone.sync();
  return record;
}

/** Returns the first phone of a new user who has a profile. */
async function createUserPhone() {
  const phone = await addPhone(`athlete-${phones.length}@example.test`);
  await saveAndSync(phone, 'profiles', buildProfile({ id: getUserId(phone) }));
  return phone;
}

async function addSecondPhone(firstPhone) {
  const phone = await addPhone(firstPhone.getAccount().user.email);
  await phone.sync();
  return phone;
}

async function deleteAccountOn(phone) {
  await deleteAccount(phone.getAccount(), phone.getAuthenticator());
  await phone.closeApp();
}

describe('after a restore of the server', () => {
  test('a phone uploads the records that it synced after the backup', async () => {
    const phone = await createUserPhone();
    const restoreBackup = await server.createBackup();
    const session = await saveAndSync(phone, 'sessions', buildSession());
    const analysis = buildAnalysis();
    await saveRecord(server.getDatabase(), 'analyses', getUserId(phone), analysis);
    await phone.sync();

    await restoreBackup();
    await phone.sync();

    expect(await listOnServer(phone, 'sessions')).toEqual([session]);
    expect(await listOnServer(phone, 'analyses')).toEqual([analysis]);
  });

  test('a pending edit of one entry keeps the entries that were synced after the backup', async () => {
    const phone = await createUserPhone();
    const restoreBackup = await server.createBackup();
    const syncedChoices = { squat: 'chair-squat' };
    const profile = buildProfile({ id: getUserId(phone), variantChoices: syncedChoices });
    await saveAndSync(phone, 'profiles', profile);
    const variantChoices = { ...syncedChoices, plank: 'knee-plank' };

    await restoreBackup();
    getStore(phone).save('profiles', { ...profile, variantChoices });
    await phone.sync();

    expect(await listOnServer(phone, 'profiles')).toMatchObject([{ variantChoices }]);
  });

  test('a pending rename of an exercise keeps the sets that were corrected after the backup', async () => {
    const phone = await createUserPhone();
    const exercise = await saveAndSync(phone, 'exercises', buildSavedExercise());
    const buildSets = (repCount) => [
      buildStepResult({ ...createSavedExerciseReference(exercise), repCount }),
    ];
    const { id } = await saveAndSync(
      phone,
      'sessions',
      buildSession({ stepResults: buildSets(8) }),
    );
    const restoreBackup = await server.createBackup();
    await saveAndSync(phone, 'sessions', { id, stepResults: buildSets(5) });

    await restoreBackup();
    getStore(phone).exercises.saveExercise({ ...exercise, name: 'Sled pull' }, exercise);
    await phone.sync();

    expect(await listOnServer(phone, 'sessions')).toMatchObject([
      { stepResults: [{ customName: 'Sled pull', repCount: 5 }] },
    ]);
  });

  test("a rename of an exercise keeps the other phone's lost set correction", async () => {
    const phone = await createUserPhone();
    const exercise = await saveAndSync(phone, 'exercises', buildSavedExercise());
    const buildSets = (repCount) => [
      buildStepResult({ ...createSavedExerciseReference(exercise), repCount }),
    ];
    const session = buildSession({ stepResults: buildSets(8) });
    await saveAndSync(phone, 'sessions', session);
    const renamingPhone = await addSecondPhone(phone);
    const restoreBackup = await server.createBackup();
    await saveAndSync(phone, 'sessions', { ...session, stepResults: buildSets(5) });
    await phone.closeApp();

    await restoreBackup();
    getStore(renamingPhone).exercises.saveExercise({ ...exercise, name: 'Sled pull' }, exercise);
    await renamingPhone.sync();
    await phone.sync();
    await phone.sync();

    expect(await listOnServer(phone, 'sessions')).toMatchObject([
      { stepResults: [{ customName: 'Sled pull', repCount: 5 }] },
    ]);
  });

  test('a renamed exercise keeps its history although a new one has its former name', async () => {
    const phone = await createUserPhone();
    const exercise = await saveAndSync(phone, 'exercises', buildSavedExercise());
    const stepResults = [buildStepResult(createSavedExerciseReference(exercise))];
    await saveAndSync(phone, 'sessions', buildSession({ stepResults }));
    const restoreBackup = await server.createBackup();
    getStore(phone).exercises.saveExercise({ ...exercise, name: 'Sled pull' }, exercise);
    getStore(phone).exercises.saveExercise(buildSavedExercise({ name: exercise.name }));
    await phone.sync();

    await restoreBackup();
    await phone.sync();

    expect(await listOnServer(phone, 'sessions')).toMatchObject([
      { stepResults: [{ customName: 'Sled pull' }] },
    ]);
  });

  test('a phone detects it even though another phone has written since', async () => {
    const phone = await createUserPhone();
    const idlePhone = await addSecondPhone(phone);
    const restoreBackup = await server.createBackup();
    await saveAndSync(phone, 'bookmarks', buildBookmark());

    await restoreBackup();
    await saveAndSync(idlePhone, 'bookmarks', buildBookmark());
    await phone.sync();

    expect(await listOnServer(phone, 'bookmarks')).toHaveLength(2);
    expect(getStore(phone).list('bookmarks')).toHaveLength(2);
  });

  test.each(['older', 'newer'])(
    'a workout that was unshared stays private when the %s version is uploaded first',
    async (firstVersion) => {
      const newerPhone = await createUserPhone();
      const olderPhone = await addSecondPhone(newerPhone);
      const { id } = await saveAndSync(newerPhone, 'workouts', buildWorkout({ isPublic: true }));
      const restoreBackup = await server.createBackup();
      await saveAndSync(olderPhone, 'workouts', { id, name: 'Older' });
      await saveAndSync(newerPhone, 'workouts', { id, name: 'Newer', isPublic: false });

      await restoreBackup();
      await (firstVersion === 'older' ? olderPhone : newerPhone).sync();
      for (const phone of [olderPhone, newerPhone, olderPhone]) await phone.sync();

      const expected = [{ name: 'Newer', isPublic: false }];
      expect(await listOnServer(olderPhone, 'workouts')).toMatchObject(expected);
      expect(getStore(olderPhone).list('workouts')).toMatchObject(expected);
    },
  );

  test('a session that was deleted is deleted again, with its route', async () => {
    const phone = await createUserPhone();
    const { id } = await saveAndSync(phone, 'sessions', buildSession());
    await saveAndSync(phone, 'recordings', buildRecording({ id }));
    const restoreBackup = await server.createBackup();
    getStore(phone).remove('sessions', id);
    await phone.sync();

    await restoreBackup();
    await phone.sync();

    expect(await listOnServer(phone, 'sessions')).toEqual([]);
    expect(await listOnServer(phone, 'recordings')).toEqual([]);
  });

  test('a phone that keeps editing a deleted session does not restore it', async () => {
    const deletingPhone = await createUserPhone();
    const { id } = await saveAndSync(deletingPhone, 'sessions', buildSession());
    const editingPhone = await addSecondPhone(deletingPhone);
    const restoreBackup = await server.createBackup();
    getStore(deletingPhone).remove('sessions', id);
    await deletingPhone.sync();

    await restoreBackup();
    const store = getStore(editingPhone);
    await saveAndSync(editingPhone, 'sessions', { id, note: 'Before the replay' });
    await deletingPhone.sync();
    store.save('sessions', { ...store.get('sessions', id), note: 'After the replay' });
    await editingPhone.sync();

    expect(await listOnServer(editingPhone, 'sessions')).toEqual([]);
  });

  test('an account that was created after the backup keeps its history', async () => {
    const restoreBackup = await server.createBackup();
    const phone = await createUserPhone();
    const session = await saveAndSync(phone, 'sessions', buildSession());

    await restoreBackup();
    await phone.sync();

    const newPhone = await addSecondPhone(phone);
    expect(getStore(newPhone).list('sessions')).toEqual([session]);
    expect(getStore(newPhone).list('profiles')).toMatchObject([{ id: getUserId(newPhone) }]);
  });

  test('the phone that deleted an account deletes it again', async () => {
    const phone = await createUserPhone();
    const restoreBackup = await server.createBackup();
    await deleteAccountOn(phone);

    await restoreBackup();
    await phone.getAuthenticator().eraseDeletedAccounts();

    expect(await listEmails()).not.toContain(phone.getAccount().user.email);
  });

  test("the log's receipt deletes an account again", async () => {
    const phone = await createUserPhone();
    const restoreBackup = await server.createBackup();
    await deleteAccountOn(phone);
    const receipt = server.logLines
      .map((line) => JSON.parse(line).deletionReceipt)
      .findLast(Boolean);

    await restoreBackup();
    await callEndpoint(network.transport, exchangeDeletionsEndpoint, {
      body: { receipts: [receipt] },
    });

    expect(await listEmails()).not.toContain(phone.getAccount().user.email);
  });
});

describe('a phone that is restored from a device backup', () => {
  async function restorePhoneWithPendingEdit() {
    const phone = await createUserPhone();
    const bookmark = await saveAndSync(phone, 'bookmarks', buildBookmark());
    phone.setOnline(false);
    getStore(phone).save('bookmarks', { ...bookmark, name: 'Pending' });
    const restoreBackup = await phone.createBackup();
    await saveAndSync(phone, 'bookmarks', { id: bookmark.id, name: 'Later' });
    await saveAndSync(phone, 'bookmarks', { id: bookmark.id, name: 'Latest' });
    await restoreBackup();
    await phone.relaunchIfStopped();
    return { phone, bookmark };
  }

  test('syncs its new edits', async () => {
    const { phone, bookmark } = await restorePhoneWithPendingEdit();

    getStore(phone).save('bookmarks', { ...bookmark, name: 'Restored' });
    await phone.sync();

    expect(await listOnServer(phone, 'bookmarks')).toMatchObject([{ name: 'Restored' }]);
  });

  test('does not repeat an edit that was pending at the backup', async () => {
    const { phone } = await restorePhoneWithPendingEdit();

    await phone.sync();

    expect(getStore(phone).list('bookmarks')).toMatchObject([{ name: 'Latest' }]);
  });
});

describe('after an account is deleted', () => {
  test("a signed-out phone erases the account's database", async () => {
    const phone = await createUserPhone();
    const otherPhone = await addSecondPhone(phone);
    await otherPhone.getAuthenticator().signOut();
    await otherPhone.closeApp();
    await deleteAccountOn(phone);

    await otherPhone.getAuthenticator().eraseDeletedAccounts();

    expect(existsSync(otherPhone.getDatabasePath())).toBe(false);
  });

  test('a new account of the same address gets none of its data', async () => {
    const phone = await createUserPhone();
    await saveAndSync(phone, 'sessions', buildSession());
    const otherPhone = await addSecondPhone(phone);
    await otherPhone.getAuthenticator().signOut();
    await deleteAccountOn(phone);

    await otherPhone.sync();

    expect(getStore(otherPhone).list('sessions')).toEqual([]);
  });
});
