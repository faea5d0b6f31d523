import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@fitness/domain/api';
import { switchNotificationKindEndpoint } from '@fitness/domain/notifications';

import { pressControl, respondToConfirmation } from './actions';
import { addAthlete, addCompetition } from './competition-actions';
import { advanceTime, createSignedInPhone } from './create-phone';
import type { SignedInPhone } from './session-actions';

let phone: SignedInPhone;

const listPushUserIds = () => [...phone.backend.notifications.userIdsByPushToken.values()];

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('the inbox', () => {
  beforeEach(async () => {
    phone.backend.notifications.addNotification();
    await phone.launchApp();
    await pressControl('Notifications, 1 unread');
  });

  test('opens the route of a new notification', async () => {
    await pressControl(/^New: Friend request/);

    expect(await screen.findByText('Your friend code')).toBeOnTheScreen();
  });

  test("clears the bell's dot", async () => {
    await screen.findByText('Friend request');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });
});

test("a new notification reloads Home's ranks", async () => {
  const { competitions, notifications } = phone.backend;
  const competitionId = addCompetition(phone);
  competitions.addEntry(competitionId, phone.user.id, { metricValue: 30 });
  await phone.launchApp();
  await screen.findByText('#1');

  competitions.addEntry(competitionId, addAthlete(phone, 'Athlete B').id, { metricValue: 31 });
  notifications.addNotification({ kind: 'overtaken' });
  await advanceTime(60_000);

  expect(await screen.findByText('#2')).toBeOnTheScreen();
});

describe('a switch', () => {
  test('mutes its kind on the server', async () => {
    await phone.launchApp('/notifications/settings');

    await pressControl('Overtaken', 'switch');

    expect([...phone.backend.notifications.mutedKinds]).toEqual(['overtaken']);
  });

  test('returns to its position if the request fails', async () => {
    phone.backend.handle(switchNotificationKindEndpoint, () => {
      throw new ApiError(503, 'service_unavailable', 'database is unavailable');
    });
    await phone.launchApp('/notifications/settings');

    await pressControl('Overtaken', 'switch');
    await advanceTime(100);

    expect(screen.getByRole('switch', { name: 'Overtaken' }).props.value).toBe(true);
  });
});

describe('the push token', () => {
  async function launchAndSignOut({ isOnline }: { isOnline: boolean }): Promise<void> {
    phone.fakes.notifications.setPermission('granted');
    await phone.launchApp('/profile');
    await advanceTime(100);
    expect(listPushUserIds()).toEqual([phone.user.id]);
    act(() => phone.fakes.network.setOnline(isOnline));
    await pressControl('Sign out');
    await respondToConfirmation('Sign out');
    await advanceTime(100);
  }

  test('is asked for at the first joining, and not at launch', async () => {
    await phone.launchApp(`/competitions/${addCompetition(phone)}`);
    const permissionAtLaunch = await phone.fakes.notifications.getPermission();

    await pressControl(/^Join/);
    await advanceTime(100);

    expect(permissionAtLaunch).toEqual('undetermined');
    expect(listPushUserIds()).toEqual([phone.user.id]);
  });

  test('is removed by signing out', async () => {
    await launchAndSignOut({ isOnline: true });

    expect(listPushUserIds()).toEqual([]);
  });

  test('is removed after an offline sign-out and a restart, once the phone is online', async () => {
    await launchAndSignOut({ isOnline: false });
    await phone.launchApp();

    act(() => phone.fakes.network.setOnline(true));
    await advanceTime(100);

    expect(listPushUserIds()).toEqual([]);
  });

  test('is removed once the permission is withdrawn', async () => {
    phone.fakes.notifications.setPermission('granted');
    await phone.launchApp();
    await advanceTime(100);

    phone.fakes.notifications.setPermission('denied');
    await phone.launchApp();
    await advanceTime(100);

    expect(listPushUserIds()).toEqual([]);
  });
});
