import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { FirstWeekday } from '../profile/profile';

/** From `start` up to but not including `end`. */
export interface Period {
  start: Date;
  end: Date;
}

const DAYS_PER_WEEK = 7;

/** Returns the week that contains `date`, in the time zone of `date`. */
export function getWeek(date: Date, firstWeekday: FirstWeekday): Period {
  const start = startOfWeek(date, { weekStartsOn: firstWeekday === 'sunday' ? 0 : 1 });
  return { start, end: addWeeks(start, 1) };
}

export function shiftPeriod({ start, end }: Period, weekCount: number): Period {
  return { start: addWeeks(start, weekCount), end: addWeeks(end, weekCount) };
}

/** Returns `weekCount` consecutive weeks, oldest first, of which `lastWeek` is the last. */
export function listWeeks(lastWeek: Period, weekCount: number): Period[] {
  return Array.from({ length: weekCount }, (_, index) =>
    shiftPeriod(lastWeek, index + 1 - weekCount),
  );
}

export function listDays(week: Period): Period[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => ({
    start: addDays(week.start, index),
    end: addDays(week.start, index + 1),
  }));
}

export function isInPeriod(date: Date, { start, end }: Period): boolean {
  return date >= start && date < end;
}

/** Returns the week before `week`, cut at the same weekday and time if `week` is unfinished. */
export function getComparisonPeriod(week: Period, now: Date): Period {
  return shiftPeriod({ start: week.start, end: now < week.end ? now : week.end }, -1);
}

/** Returns the change in whole percent, or null when `previousValue` is zero. */
export function computePercentChange(value: number, previousValue: number): number | null {
  return previousValue > 0 ? Math.round((value / previousValue - 1) * 100) : null;
}
