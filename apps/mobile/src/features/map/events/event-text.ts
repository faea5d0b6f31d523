import CalendarX from 'lucide-react-native/icons/calendar-x';

import { convertToMetres, type DistanceUnit } from '@fitness/domain/common';
import {
  type EventErrorCode,
  MAX_UPCOMING_EVENT_COUNT_PER_ORGANISER,
  parseCalendarDate,
  type RunningEvent,
} from '@fitness/domain/events';

import { getErrorMessage } from '@/ui/error-message';
import {
  formatDate,
  formatQuantity,
  formatTime,
  getNominalDistanceQuantity,
  type Quantity,
} from '@/ui/format';
import type { NotFoundContent } from '@/ui/record-loader';
import { colors } from '@/ui/tokens';

export const EVENT_NOT_FOUND: NotFoundContent = {
  icon: CalendarX,
  color: colors.running,
  title: 'Event not found',
  message: 'This event is no longer available.',
};

export const PAST_START_MESSAGE = 'Choose a start in the future.';

const ERROR_MESSAGES: Record<EventErrorCode, string> = {
  event_cancelled: 'This event has been cancelled.',
  event_past: 'This event has already taken place.',
  event_date_in_past: PAST_START_MESSAGE,
  event_limit_reached: `You can organise up to ${MAX_UPCOMING_EVENT_COUNT_PER_ORGANISER} upcoming events.`,
};

export function getEventErrorText(error: unknown): string {
  return getErrorMessage(error, ERROR_MESSAGES);
}

export function getCourseQuantity(distanceKm: number, unit: DistanceUnit): Quantity {
  return getNominalDistanceQuantity(convertToMetres(distanceKm, 'km'), unit, 1);
}

/** "10 km run". */
export function describeCourse(distanceKm: number, unit: DistanceUnit): string {
  return `${formatQuantity(getCourseQuantity(distanceKm, unit))} run`;
}

/** "Sun 18 May · 09:00". */
export function describeStart({ date, startTime }: Pick<RunningEvent, 'date' | 'startTime'>) {
  return [formatDate(parseCalendarDate(date)), describeStartTime({ date, startTime })]
    .filter(Boolean)
    .join(' · ');
}

/** "09:00" or "9:00 AM", or null for an event without a start time. */
export function describeStartTime({ date, startTime }: Pick<RunningEvent, 'date' | 'startTime'>) {
  return startTime ? formatTime(parseCalendarDate(`${date}T${startTime}`)) : null;
}
