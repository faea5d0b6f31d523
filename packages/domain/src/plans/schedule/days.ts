import type { FirstWeekday } from '../../profile/profile';

const DAY_MS = 86_400_000;
/** 1 January 1970 was a Thursday. */
const EPOCH_WEEKDAY = 4;
export const DAYS_PER_WEEK = 7;

/** A calendar date as the days since 1 January 1970. It has no time zone and no daylight saving. */
export type DayNumber = number;

/** Returns the date that the phone's calendar shows at `date`. */
export function getDayNumber(date: Date): DayNumber {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Returns the instant at which the phone's clock shows `minuteOfDay` on `day`. */
export function getLocalDate(day: DayNumber, minuteOfDay = 0): Date {
  return new Date(1970, 0, 1 + day, 0, minuteOfDay);
}

export function parseDay(calendarDate: string): DayNumber {
  return Date.parse(calendarDate) / DAY_MS;
}

export function formatDay(day: DayNumber): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** Sunday is 0. */
export function getWeekday(day: DayNumber): number {
  return (day + EPOCH_WEEKDAY) % DAYS_PER_WEEK;
}

export function getWeekStart(day: DayNumber, firstWeekday: FirstWeekday): DayNumber {
  return day - getWeekday(firstWeekday === 'sunday' ? day : day - 1);
}

export function listWeekDays(weekStart: DayNumber): DayNumber[] {
  return [0, 1, 2, 3, 4, 5, 6].map((offset) => weekStart + offset);
}

export function hasConsecutiveWeekdays(weekdays: readonly number[]): boolean {
  return weekdays.some((weekday) => weekdays.includes((weekday + 1) % DAYS_PER_WEEK));
}
