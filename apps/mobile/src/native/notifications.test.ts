import * as ExpoNotifications from 'expo-notifications';

import { createNativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: {
    CALENDAR: 'calendar',
    TIME_INTERVAL: 'timeInterval',
  },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const NOTIFICATION = {
  id: 'rest',
  channel: 'rest',
  title: 'Rest is over',
  body: 'Squat',
  trigger: { delaySec: 90 },
};

/** Follows the library: scheduling takes longer than cancelling, and rejects a delay of 0. */
function setUpNotifications() {
  const library = jest.mocked(ExpoNotifications);
  const requestsById = new Map();
  library.scheduleNotificationAsync.mockImplementation(async (request) => {
    await new Promise((resolve) => setTimeout(resolve));
    if (request.trigger.seconds === 0) throw new Error('time interval must be greater than 0');
    requestsById.set(request.identifier, request);
  });
  library.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    requestsById.delete(id),
  );
  library.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...requestsById.values(),
  ]);
  return { library, notifications: createNativeNotifications() };
}

beforeEach(() => jest.useRealTimers());

it('schedules a local time by its calendar fields, without a time zone', async () => {
  const { library, notifications } = setUpNotifications();

  await notifications.schedule({
    ...NOTIFICATION,
    trigger: { localTime: new Date(2026, 9, 26, 18, 30) },
  });

  expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: 'calendar',
    channelId: 'rest',
    year: 2026,
    month: 10,
    day: 26,
    hour: 18,
    minute: 30,
  });
});

it('applies a cancellation after the schedule that precedes it', async () => {
  const { notifications } = setUpNotifications();
  await Promise.all([notifications.schedule(NOTIFICATION), notifications.cancel('rest')]);

  expect(await notifications.listScheduledIds()).toEqual([]);
});

it('schedules after a rejected request', async () => {
  const { notifications } = setUpNotifications();
  await expect(
    notifications.schedule({ ...NOTIFICATION, trigger: { delaySec: 0 } }),
  ).rejects.toThrow('greater than 0');
  await notifications.schedule(NOTIFICATION);

  expect(await notifications.listScheduledIds()).toEqual(['rest']);
});

it('reports a permission that can still be requested as undetermined', async () => {
  const { library, notifications } = setUpNotifications();
  library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await notifications.getPermission()).toBe('undetermined');
});

it('reports the tap that launched the app once', () => {
  const { library, notifications } = setUpNotifications();
  let response = { notification: { request: { content: { data: { path: '/session' } } } } };
  library.getLastNotificationResponse.mockImplementation(() => response);
  library.clearLastNotificationResponse.mockImplementation(() => (response = null));
  const listener = jest.fn();
  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([['/session']]);
});

it("returns Expo's push token", async () => {
  const { library, notifications } = setUpNotifications();
  library.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: 'ExponentPushToken[abc]' });

  expect(await notifications.getPushToken()).toBe('ExponentPushToken[abc]');
});

it('schedules a notification while the push token waits for a connection', async () => {
  const { library, notifications } = setUpNotifications();
  library.getExpoPushTokenAsync.mockReturnValue(new Promise(() => undefined));

  void notifications.getPushToken();
  await notifications.schedule(NOTIFICATION);

  expect(await notifications.listScheduledIds()).toEqual(['rest']);
});
