import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../api/schemas';
import { calendarDateSchema, coordinatesSchema } from '../common/schemas';
import { eventInputSchema, runningEventSchema } from './event';

export const MAX_UPCOMING_EVENT_COUNT_PER_ORGANISER = 100;

export type EventErrorCode =
  'event_cancelled' | 'event_past' | 'event_date_in_past' | 'event_limit_reached';

const eventFilterSchema = z.object({
  /** Keeps the events within `NEARBY_EVENT_RADIUS_M`. It is sent in a body, which no proxy logs. */
  near: coordinatesSchema.optional(),
  /** Keeps the events that the caller has joined or organises. */
  isJoinedOnly: z.boolean().default(false),
});
export type EventFilter = z.infer<typeof eventFilterSchema>;

export const searchEventsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/events/search',
  summary: 'List events by date; a cancelled one is listed for its participants only',
  body: eventFilterSchema.extend({
    ...pageQuerySchema.shape,
    fromDate: calendarDateSchema,
    toDate: calendarDateSchema.optional(),
  }),
  response: createPageSchema(runningEventSchema),
});

export const searchEventDaysEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/events/days',
  summary: 'List the days of a month that have events',
  body: eventFilterSchema.extend({
    /** Any date in the month. */
    month: calendarDateSchema,
  }),
  response: z.object({
    days: z.array(z.object({ date: calendarDateSchema, hasJoinedEvent: z.boolean() })),
  }),
});

export const getEventEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/events/:id',
  summary: 'Get an event',
  params: idParamsSchema,
  response: runningEventSchema,
});

export const saveEventEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/events/:id',
  summary: 'Create an event, or edit one that the caller organises',
  params: idParamsSchema,
  body: eventInputSchema.extend({
    description: eventInputSchema.shape.description.default(''),
    startTime: eventInputSchema.shape.startTime.default(null),
    /** An edit sets only these fields. Without it, it sets all. */
    changedFields: z.array(eventInputSchema.keyof()).max(20).optional(),
  }),
  response: runningEventSchema,
});

export const cancelEventEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/events/:id/cancellation',
  summary: 'Cancel an event that the caller organises',
  params: idParamsSchema,
  response: runningEventSchema,
});

export const joinEventEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/events/:id/participation',
  summary: 'Join an upcoming event',
  params: idParamsSchema,
  response: runningEventSchema,
});

export const leaveEventEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/events/:id/participation',
  summary: 'Leave an event',
  params: idParamsSchema,
  response: runningEventSchema,
});
