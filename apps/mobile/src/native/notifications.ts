import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  Notifications,
} from '@/services/notifications';

const { AndroidImportance, SchedulableTriggerInputTypes } = ExpoNotifications;

const CHANNELS: Record<NotificationChannel, ExpoNotifications.NotificationChannelInput> = {
  rest: { name: 'End of a rest', importance: AndroidImportance.HIGH },
  reminders: { name: 'Workout reminders', importance: AndroidImportance.DEFAULT },
  social: { name: 'Friends and competitions', importance: AndroidImportance.DEFAULT },
};

/** The first API level that denies exact alarms by default. */
const ANDROID_14_API_LEVEL = 34;

/** Android 13 reports `denied` before the first prompt, so `canAskAgain` decides. */
function convertPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function createTrigger({
  trigger,
  channel,
}: LocalNotification): ExpoNotifications.SchedulableNotificationTriggerInput {
  if ('delaySec' in trigger)
    return {
      type: SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: trigger.delaySec,
      channelId: channel,
    };
  const date = trigger.localTime;
  // Without a `timezone`, it follows the phone's. Android has this trigger through a patch.
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    channelId: channel,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

/** Android shows its permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [id, channel] of Object.entries(CHANNELS)) {
    await ExpoNotifications.setNotificationChannelAsync(id, channel);
  }
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    if (response === null) return;
    ExpoNotifications.clearLastNotificationResponse();
    const path = response.notification.request.content.data?.path;
    if (typeof path === 'string') listener(path);
  }
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

function openExactAlarmSettings(): void {
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch((error: unknown) =>
    console.warn('Opening the exact alarm settings failed', error),
  );
}

/** No handler is set, so the system shows no notification while the app is in the foreground. */
export function createNativeNotifications(): Notifications {
  let lastOperation: Promise<unknown> | null = null;

  /** The library's calls run concurrently, so a cancellation could precede its schedule. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = (lastOperation ?? createChannels()).then(operation);
    lastOperation = result.catch(() => null);
    return result;
  }

  return {
    getPermission: () => ExpoNotifications.getPermissionsAsync().then(convertPermission),
    requestPermission: () =>
      enqueueOperation(() => ExpoNotifications.requestPermissionsAsync()).then(({ granted }) =>
        granted ? 'granted' : 'denied',
      ),
    // It can wait for a connection, so it queues only for the channels that a push message needs.
    getPushToken: async () => {
      await enqueueOperation(() => Promise.resolve());
      return (await ExpoNotifications.getExpoPushTokenAsync()).data;
    },
    schedule: (notification) =>
      enqueueOperation(async () => {
        const { id, title, body, path } = notification;
        await ExpoNotifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, data: path === undefined ? {} : { path } },
          trigger: createTrigger(notification),
        });
      }),
    cancel: (id) =>
      enqueueOperation(async () => {
        await ExpoNotifications.cancelScheduledNotificationAsync(id);
        await ExpoNotifications.dismissNotificationAsync(id);
      }),
    listScheduledIds: () =>
      enqueueOperation(async () => {
        const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
        return requests.map((request) => request.identifier);
      }),
    subscribeToTaps,
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL
        ? openExactAlarmSettings
        : null,
  };
}
