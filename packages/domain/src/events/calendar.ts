import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { FirstWeekday } from '../profile/profile';

const DAYS_PER_WEEK = 7;

/** Returns the date that `instant` has in the local time zone. */
export function toCalendarDate(instant: Date | number): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the `YYYY-MM-DDTHH:mm` that `instant` has in the local time zone. */
export function toLocalTime(instant: Date | number): string {
  return formatISO(instant).slice(0, 16);
}

/** Returns local midnight of `date`. `new Date(date)` is UTC midnight, a day early in the west. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

/** Returns the first and last date of the month that is `monthOffset` months after `date`. */
export function getMonthRange(date: string, monthOffset = 0) {
  const month = addMonths(parseCalendarDate(date), monthOffset);
  return {
    firstDate: toCalendarDate(startOfMonth(month)),
    lastDate: toCalendarDate(endOfMonth(month)),
  };
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthWeeks(date: string, firstWeekday: FirstWeekday): string[][] {
  const month = parseCalendarDate(date);
  const options = { weekStartsOn: firstWeekday === 'monday' ? 1 : 0 } as const;
  const dates = eachDayOfInterval({
    start: startOfWeek(startOfMonth(month), options),
    end: endOfWeek(endOfMonth(month), options),
  }).map(toCalendarDate);
  return Array.from({ length: dates.length / DAYS_PER_WEEK }, (_, weekIndex) =>
    dates.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}
