import { addDays } from 'date-fns/addDays';

import { type EventInput, toCalendarDate } from '@fitness/domain/events';

/** The calendar date that is `dayCount` days after `now`. */
export function getDateAfter(now: Date, dayCount: number): string {
  return toCalendarDate(addDays(now, dayCount));
}

/** A 10K in Split, a week after `now`. */
export function buildEventInput(now: Date, fields: Partial<EventInput> = {}): EventInput {
  return {
    title: 'Riverside 10K',
    description: 'Meet at the fountain.',
    date: getDateAfter(now, 7),
    startTime: '09:00',
    lat: 43.5081,
    lng: 16.4402,
    distanceKm: 10,
    ...fields,
  };
}
