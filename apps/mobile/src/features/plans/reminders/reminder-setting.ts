import { useStoreWrite } from '@/components/sync';
import { useSetting } from '@/data/hooks';
import { type Setting, writeSetting } from '@/data/store/settings';
import { useRequestPermission } from '@/features/notifications';

export interface Reminder {
  isEnabled: boolean;
  minuteOfDay: number;
}

/** It stays on the phone, as the permission does. */
const REMINDER_SETTING: Setting<Reminder> = {
  key: 'plans.reminder',
  defaultValue: { isEnabled: false, minuteOfDay: 18 * 60 },
};

/** Saving an enabled reminder asks for the permission. */
export function useReminderSetting(): [Reminder, (reminder: Reminder) => void] {
  const requestPermission = useRequestPermission();
  const writeToStore = useStoreWrite();
  const [reminder] = useSetting(REMINDER_SETTING);

  function saveReminder(newReminder: Reminder): void {
    const isSaved = writeToStore((store) => writeSetting(store, REMINDER_SETTING, newReminder));
    if (isSaved && newReminder.isEnabled) requestPermission();
  }
  return [reminder, saveReminder];
}
