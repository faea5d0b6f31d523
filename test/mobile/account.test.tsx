import { act, screen } from '@testing-library/react-native';

import { exportAccountEndpoint } from '@fitness/domain/account';
import { pushWritesEndpoint } from '@fitness/domain/sync';

import { getDatabaseName } from '@/data/auth/local-accounts';
import { SIGN_IN_CODE } from '../backend/core';
import { buildWorkout } from '../factories';
import { fillField, pressControl, respondToConfirmation } from './actions';
import { advanceTime, createPhone, createSignedInPhone } from './create-phone';

async function signIn(email, code = SIGN_IN_CODE) {
  await fillField('Email', email);
  await pressControl('Email me a code');
  await fillField('Sign-in code', code);
}

/** Opens Profile offline, with one workout that has not synced. */
async function launchWithUnsyncedWorkout() {
  const phone = await createSignedInPhone();
  phone.store.save('workouts', buildWorkout());
  phone.fakes.network.setOnline(false);
  await phone.launchApp('/profile');
  return phone;
}

describe('sign-in', () => {
  test('shows the failure after a wrong code', async () => {
    await createPhone().launchApp();
    await signIn('athlete@example.com', '000000');

    expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
  });

  test('takes a code that is pasted after a wrong one', async () => {
    await createPhone().launchApp();
    await signIn('athlete@example.com', '000000');
    await screen.findByText('Sign-in failed, try again');
    await fillField('Sign-in code', `000000${SIGN_IN_CODE}`);

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });

  test('skips Onboarding for an existing account on a new phone', async () => {
    const { backend, user } = await createSignedInPhone();
    await createPhone(backend).launchApp();
    await signIn(user.email);

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('continues the queue after a rejected token and a new sign-in', async () => {
    const { backend, user, store, launchApp } = await createSignedInPhone();
    store.save('workouts', buildWorkout());
    backend.revokedUserIds.add(user.id);
    await launchApp();
    await signIn(user.email);
    await advanceTime(100);

    expect(backend.listRecords(user.id, 'workouts')).toHaveLength(1);
  });

  test("uploads nothing of the previous user's queue for another user", async () => {
    const { backend, fakes } = await launchWithUnsyncedWorkout();
    await pressControl('Sign out');
    await respondToConfirmation('Sign out');
    act(() => fakes.network.setOnline(true));
    await signIn('another@example.com');
    await screen.findByLabelText('Display name');

    expect(backend.listUsers().flatMap(({ id }) => backend.listRecords(id, 'workouts'))).toEqual(
      [],
    );
  });
});

describe('Profile', () => {
  test('stores a body weight typed in pounds with a decimal comma as kilograms', async () => {
    const { backend, user, launchApp } = await createSignedInPhone({ weightUnit: 'lb' });
    await launchApp('/profile/edit');
    await fillField('Body weight (optional)', '165,5');
    await pressControl('Save');

    expect(backend.listRecords(user.id, 'profiles')[0].bodyWeightKg).toBeCloseTo(75.07);
  });

  test('shows the range of a display name that is too short', async () => {
    await (await createSignedInPhone()).launchApp('/profile/edit');
    await fillField('Display name', ' A ');
    await pressControl('Save');

    expect(await screen.findByText('Use 2 to 30 characters.')).toBeOnTheScreen();
  });

  test('rejects an abusive display name', async () => {
    await (await createSignedInPhone()).launchApp('/profile/edit');
    await fillField('Display name', 'Fuck you');
    await pressControl('Save');

    expect(await screen.findByText(/Others may find this name offensive/)).toBeOnTheScreen();
  });

  test('warns before signing out with unsynced data', async () => {
    await launchWithUnsyncedWorkout();
    await pressControl('Sign out');

    expect(await screen.findByText('1 change not synced')).toBeOnTheScreen();
  });

  test('shows a rejected write with its reason', async () => {
    const { backend, store, launchApp } = await createSignedInPhone();
    store.save('workouts', buildWorkout());
    backend.handle(pushWritesEndpoint, ({ body }) => ({
      checkpoint: 0,
      receipts: [],
      rejections: body.writes.map(({ sequenceNumber }) => ({
        sequenceNumber,
        errorCode: 'invalid_request',
        message: 'name is too long',
      })),
    }));
    await launchApp('/profile/sync');

    expect(await screen.findByText(/name is too long/)).toBeOnTheScreen();
  });

  test("shares the server's export as a file", async () => {
    const { backend, fakes, user, launchApp } = await createSignedInPhone();
    const accountExport = {
      exportedAt: new Date().toISOString(),
      user,
      sections: { sessions: [] },
    };
    backend.handle(exportAccountEndpoint, () => accountExport);
    await launchApp('/profile');
    await pressControl(/^Export my data/);

    expect(fakes.files.getSharedFiles().map(({ text }) => JSON.parse(text))).toEqual([
      accountExport,
    ]);
  });

  test('deletes the local database with the account', async () => {
    const { fakes, user, launchApp } = await createSignedInPhone();
    await launchApp('/profile');
    await pressControl('Delete account');
    await respondToConfirmation('Delete account');
    await screen.findByLabelText('Email');

    const database = await fakes.databases.open(getDatabaseName(user.id));
    expect(database.select('SELECT name FROM sqlite_schema')).toEqual([]);
  });
});
