import { z } from 'zod';

import {
  calendarDateSchema,
  coordinatesSchema,
  createTextSchema,
  idSchema,
  webUrlSchema,
} from '../common/schemas';
import { copyFields, expandToMergeUnits } from '../sync/fields';

export const EVENT_TITLE_LENGTH_RANGE = { min: 3, max: 60 };
export const EVENT_DESCRIPTION_MAX_LENGTH = 1000;
export const EVENT_DISTANCE_KM_RANGE = { min: 0.1, max: 1000 };
export const NEARBY_EVENT_RADIUS_M = 100_000;

/** The offset of the last time zone in which a date ends. */
const LATEST_UTC_OFFSET_MS = -12 * 3600 * 1000;

/** What the organiser enters. `date` and `startTime` are local to the event's location. */
export const eventInputSchema = coordinatesSchema.extend({
  title: createTextSchema(EVENT_TITLE_LENGTH_RANGE.min, EVENT_TITLE_LENGTH_RANGE.max),
  description: createTextSchema(0, EVENT_DESCRIPTION_MAX_LENGTH),
  date: calendarDateSchema,
  /** `HH:mm`. */
  startTime: z.iso.time({ precision: -1 }).nullable(),
  distanceKm: z.number().min(EVENT_DISTANCE_KM_RANGE.min).max(EVENT_DISTANCE_KM_RANGE.max),
  registrationUrl: webUrlSchema.nullish(),
});
export type EventInput = z.infer<typeof eventInputSchema>;

const EVENT_MERGE_RULES = { mergeUnits: [['lat', 'lng']] };

/** Returns `stored` with the `changedFields` of `input`, or with all its fields. */
export function mergeEventInput(
  stored: EventInput,
  input: EventInput,
  changedFields: readonly string[] = Object.keys(input),
): EventInput {
  const fields = expandToMergeUnits(EVENT_MERGE_RULES, changedFields);
  return eventInputSchema.parse(copyFields(stored, input, fields));
}

export const runningEventSchema = eventInputSchema.extend({
  id: idSchema,
  source: z.literal('organiser'),
  /** Null once the organiser has deleted their account. */
  organiser: z.object({ id: idSchema, displayName: z.string() }).nullable(),
  isCancelled: z.boolean(),
  participantCount: z.int(),
  isJoined: z.boolean(),
});
export type RunningEvent = z.infer<typeof runningEventSchema>;

export type EventState = 'upcoming' | 'past' | 'cancelled';

export function getEventState(
  event: Pick<RunningEvent, 'date' | 'isCancelled'>,
  today: string,
): EventState {
  if (event.isCancelled) return 'cancelled';
  return event.date < today ? 'past' : 'upcoming';
}

/** `localTime` is `YYYY-MM-DDTHH:mm`. An event without a start time lasts its whole date. */
export function hasStartPassed(
  { date, startTime }: Pick<EventInput, 'date' | 'startTime'>,
  localTime: string,
): boolean {
  return `${date}T${startTime ?? '23:59'}` < localTime;
}

/** Returns the earliest `YYYY-MM-DDTHH:mm` that is the local time of some time zone. */
export function getEarliestLocalTime(nowMs: number): string {
  return new Date(nowMs + LATEST_UTC_OFFSET_MS).toISOString().slice(0, 16);
}

/** Returns the earliest date that is still today in some time zone. The server's rules use it. */
export function getEarliestCurrentDate(nowMs: number): string {
  return getEarliestLocalTime(nowMs).slice(0, 10);
}
