import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../actions';
import { advanceTime, createSignedInPhone } from '../create-phone';
import { performReps, type SignedInPhone, skipTime, startQuickSquats } from '../session-actions';

const STORED_SESSION = { state: 'finished', stepResults: [{ exerciseId: 'squat', repCount: 5 }] };

async function finishSessionOffline(): Promise<SignedInPhone> {
  const phone = await createSignedInPhone();
  phone.fakes.network.setOnline(false);
  await startQuickSquats(phone);
  await performReps(phone, 'squat', 5);
  await skipTime(15_000);
  await pressControl('End');
  return phone;
}

async function goOnline({ fakes }: SignedInPhone): Promise<void> {
  await act(async () => fakes.network.setOnline(true));
  await advanceTime();
}

test('acceptance check 11: a session finished offline is marked, and syncs when back online', async () => {
  const phone = await finishSessionOffline();
  expect(await screen.findByText('Not synced')).toBeOnTheScreen();
  expect(phone.backend.listRecords(phone.user.id, 'sessions')).toEqual([]);

  await goOnline(phone);

  expect(screen.queryByText('Not synced')).not.toBeOnTheScreen();
  expect(phone.backend.listRecords(phone.user.id, 'sessions')).toMatchObject([STORED_SESSION]);
});

test('acceptance check 11: a session finished offline syncs after an app restart', async () => {
  const phone = await finishSessionOffline();
  await phone.launchApp('/profile/sync');
  expect(await screen.findByText('1 change waiting to sync')).toBeOnTheScreen();

  await goOnline(phone);

  expect(phone.backend.listRecords(phone.user.id, 'sessions')).toMatchObject([STORED_SESSION]);
});
