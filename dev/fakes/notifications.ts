import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/services/notifications';
import { createEmitter } from '@/utilities/emitter';

/** Records what is scheduled and delivers nothing. The permission prompt is granted by default. */
export function createFakeNotifications() {
  const scheduledById = new Map<string, LocalNotification>();
  const taps = createEmitter<string>();
  const pushToken = `ExponentPushToken[${Math.random().toString(36).slice(2)}]`;
  let permission: NotificationPermission = 'undetermined';
  let promptResult: NotificationPermission = 'granted';

  const notifications: Notifications = {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptResult;
      return permission;
    },
    getPushToken: async () => pushToken,
    schedule: async (notification) => void scheduledById.set(notification.id, notification),
    cancel: async (id) => void scheduledById.delete(id),
    listScheduledIds: async () => [...scheduledById.keys()],
    subscribeToTaps: taps.subscribe,
    openExactAlarmSettings: null,
  };

  return {
    ...notifications,
    listScheduled: () => [...scheduledById.values()],
    setPermission: (value: NotificationPermission) => void (permission = value),
    setPromptResult: (value: NotificationPermission) => void (promptResult = value),
    /** Taps a notification whose route is `path`. */
    tapNotification: taps.emit,
  };
}
