import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Calendar } from '@/services/calendar';

/** From this version of iOS on, and on Android, the system's form needs no permission. */
const IOS_VERSION_WITHOUT_PERMISSION = 17;

/** Uses the legacy API: the newer one opens its form from a calendar, which needs a permission. */
export function createNativeCalendar(): Calendar {
  return {
    async openEntryForm({ start, end, isAllDay, ...texts }) {
      if (Platform.OS === 'ios' && parseInt(Platform.Version) < IOS_VERSION_WITHOUT_PERMISSION) {
        await ExpoCalendar.requestCalendarPermissionsAsync();
      }
      await ExpoCalendar.createEventInCalendarAsync({
        ...texts,
        startDate: start,
        endDate: end,
        allDay: isAllDay,
      });
    },
  };
}
