import { useQuery } from '@tanstack/react-query';

import { useStoreWrite } from '@/components/sync';
import { useAccount } from '@/data/account/account-context';
import { useSetting } from '@/data/hooks';
import { type Setting, writeSetting } from '@/data/store/settings';
import { useIsForeground } from '@/services/device-hooks';
import type { NotificationPermission } from '@/services/notifications';
import { useServices } from '@/services/services-context';

export interface Reminder {
  isEnabled: boolean;
  minuteOfDay: number;
}

/** It stays on the phone, as the permission does. */
const REMINDER_SETTING: Setting<Reminder> = {
  key: 'plans.reminder',
  defaultValue: { isEnabled: false, minuteOfDay: 18 * 60 },
};

const PERMISSION_QUERY_KEY = ['notification-permission'];

/** It is read again when the app returns from the system's settings. Undefined until it is known. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  const isForeground = useIsForeground();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    enabled: isForeground,
    staleTime: 0,
  }).data;
}

/** Saving an enabled reminder asks for the permission. */
export function useReminderSetting(): [Reminder, (reminder: Reminder) => void] {
  const { queryClient } = useAccount();
  const { notifications } = useServices();
  const writeToStore = useStoreWrite();
  const [reminder] = useSetting(REMINDER_SETTING);

  function saveReminder(newReminder: Reminder): void {
    const isSaved = writeToStore((store) => writeSetting(store, REMINDER_SETTING, newReminder));
    if (!isSaved || !newReminder.isEnabled) return;
    notifications
      .requestPermission()
      .then((permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission))
      .catch((error: unknown) => console.warn('Notification permission request failed', error));
  }
  return [reminder, saveReminder];
}
