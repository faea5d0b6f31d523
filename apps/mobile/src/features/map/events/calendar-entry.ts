import { addMinutes } from 'date-fns/addMinutes';

import { parseCalendarDate, type RunningEvent } from '@fitness/domain/events';

import type { CalendarEntry } from '@/services/calendar';

/** An event has no end time, so the entry lasts as long as the course does at an easy pace. */
const ESTIMATED_MIN_PER_KM = 7;
const DURATION_STEP_MIN = 30;

export function createCalendarEntry(event: RunningEvent): CalendarEntry {
  const start = parseCalendarDate(`${event.date}T${event.startTime ?? '12:00'}`);
  const stepCount = Math.ceil((event.distanceKm * ESTIMATED_MIN_PER_KM) / DURATION_STEP_MIN);
  const isAllDay = event.startTime === null;
  return {
    title: event.title,
    start,
    end: isAllDay ? start : addMinutes(start, stepCount * DURATION_STEP_MIN),
    isAllDay,
    // Calendar apps pass coordinates to a map, and a city's name would miss the start line.
    location: `${event.lat.toFixed(5)}, ${event.lng.toFixed(5)}`,
    notes: [event.description, event.registrationUrl].filter(Boolean).join('\n\n'),
  };
}
