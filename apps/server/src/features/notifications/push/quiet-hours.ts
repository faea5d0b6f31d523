import { TZDate } from '@date-fns/tz';
import { QUIET_HOURS } from '@fitness/domain/notifications';
import { addDays, setHours, startOfDay } from 'date-fns';

/** Returns the end of the night in `timeZone`, or null if `now` is outside the quiet hours. */
export function findQuietHoursEnd(now: Date, timeZone: string): Date | null {
  const localNow = new TZDate(now, timeZone);
  const hour = localNow.getHours();
  if (hour >= QUIET_HOURS.end && hour < QUIET_HOURS.start) return null;
  const morning = addDays(startOfDay(localNow), hour >= QUIET_HOURS.start ? 1 : 0);
  return new Date(setHours(morning, QUIET_HOURS.end).getTime());
}
