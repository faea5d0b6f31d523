import { isDeepStrictEqual } from 'node:util';

import { ApiError, type EndpointRequest } from '@fitness/domain/api';
import { calendarDateSchema, idSchema } from '@fitness/domain/common';
import {
  type EventErrorCode,
  type EventInput,
  getEarliestCurrentDate,
  getEarliestLocalTime,
  getEventState,
  hasStartPassed,
  MAX_UPCOMING_EVENT_COUNT_PER_ORGANISER,
  mergeEventInput,
  type RunningEvent,
  type saveEventEndpoint,
  type searchEventsEndpoint,
} from '@fitness/domain/events';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { createPage, formatCursor, parseCursor } from '../../database/page';
import { authorizePublication } from '../limits';
import { notifyUsers } from '../notifications';
import { lockUser } from '../sync';
import { type EventCursor, findEvent, listEvents } from './queries';
import {
  cancelUpcomingEvents,
  countUpcomingEvents,
  deleteParticipant,
  insertEvent,
  insertParticipant,
  listParticipants,
  updateEvent,
} from './repository';

const cursorSchema = z
  .tuple([calendarDateSchema, z.string(), idSchema])
  .transform(([date, startTime, id]): EventCursor => ({ date, startTime, id }));

function createConflictError(errorCode: EventErrorCode, message: string): ApiError {
  return new ApiError(409, errorCode, message);
}

function createNotFoundError(eventId: string): ApiError {
  return new ApiError(404, 'not_found', `event ${eventId} does not exist`);
}

function getToday({ clock }: ServerContext): string {
  return getEarliestCurrentDate(clock.now().getTime());
}

function assertUpcoming(context: ServerContext, event: RunningEvent): void {
  const state = getEventState(event, getToday(context));
  if (state === 'upcoming') return;
  throw createConflictError(`event_${state}`, `event ${event.id} is ${state}`);
}

function assertFutureStart({ clock }: ServerContext, input: EventInput): void {
  if (!hasStartPassed(input, getEarliestLocalTime(clock.now().getTime()))) return;
  const message = `body.date ${input.date} with body.startTime ${input.startTime} has passed`;
  throw createConflictError('event_date_in_past', message);
}

function assertOrganiser(event: RunningEvent, userId: string): void {
  if (event.organiser?.id === userId) return;
  throw new ApiError(403, 'forbidden', `the caller is not the organiser of event ${event.id}`);
}

async function notifyParticipants(
  context: ServerContext,
  kind: 'changed' | 'cancelled',
  eventId: string,
  organiserId: string,
): Promise<void> {
  const participants = await listParticipants(context.database, eventId);
  await notifyUsers(
    context,
    { kind, eventId },
    participants.filter(({ userId }) => userId !== organiserId),
  );
}

export async function getEvent({ database }: ServerContext, userId: string, eventId: string) {
  const event = await findEvent(database, userId, eventId);
  if (!event) throw createNotFoundError(eventId);
  return event;
}

export async function searchEvents(
  { database }: ServerContext,
  userId: string,
  { cursor, limit, ...filter }: EndpointRequest<typeof searchEventsEndpoint>['body'],
) {
  const after = cursor === undefined ? null : parseCursor(cursor, cursorSchema);
  const events = await listEvents(database, userId, filter, { after, limit: limit + 1 });
  return createPage(events, limit, ({ date, startTime, id }) =>
    formatCursor([date, startTime ?? '', id]),
  );
}

async function createEvent(context: ServerContext, userId: string, id: string, input: EventInput) {
  const eventCount = await countUpcomingEvents(context.database, userId, getToday(context));
  if (eventCount >= MAX_UPCOMING_EVENT_COUNT_PER_ORGANISER) {
    throw createConflictError(
      'event_limit_reached',
      `the caller has ${eventCount} upcoming events`,
    );
  }
  // The id can belong to an event that is invisible to the caller.
  if (!(await insertEvent(context.database, id, userId, input))) throw createNotFoundError(id);
}

export async function saveEvent(
  context: ServerContext,
  userId: string,
  eventId: string,
  { changedFields, ...sentInput }: EndpointRequest<typeof saveEventEndpoint>['body'],
): Promise<RunningEvent> {
  await context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const event = await findEvent(transaction, userId, eventId);
    if (event) {
      assertOrganiser(event, userId);
      assertUpcoming(context, event);
    }
    const input = event ? mergeEventInput(event, sentInput, changedFields) : sentInput;
    if (input.date !== event?.date || input.startTime !== event.startTime)
      assertFutureStart(context, input);
    const transactionContext = { ...context, database: transaction };
    await authorizePublication(transactionContext, userId, {
      texts: [input.title, input.description],
      isNew: !event,
    });
    if (!event) return createEvent(transactionContext, userId, eventId, input);
    await updateEvent(transaction, eventId, input);
    if (!isDeepStrictEqual(event, await findEvent(transaction, userId, eventId))) {
      await notifyParticipants(transactionContext, 'changed', eventId, userId);
    }
  });
  return getEvent(context, userId, eventId);
}

export async function cancelEvent(context: ServerContext, userId: string, eventId: string) {
  const event = await getEvent(context, userId, eventId);
  assertOrganiser(event, userId);
  if (event.isCancelled) return event;
  assertUpcoming(context, event);
  await context.database.transaction().execute(async (transaction) => {
    await updateEvent(transaction, eventId, { isCancelled: true });
    await notifyParticipants({ ...context, database: transaction }, 'cancelled', eventId, userId);
  });
  return { ...event, isCancelled: true };
}

export async function joinEvent(context: ServerContext, userId: string, eventId: string) {
  assertUpcoming(context, await getEvent(context, userId, eventId));
  await insertParticipant(context.database, eventId, userId);
  return getEvent(context, userId, eventId);
}

export async function leaveEvent(context: ServerContext, userId: string, eventId: string) {
  await deleteParticipant(context.database, eventId, userId);
  return getEvent(context, userId, eventId);
}

/** Nobody could change or cancel the events of a deleted organiser later. */
export async function cancelEventsOfOrganiser(
  context: ServerContext,
  userId: string,
): Promise<void> {
  for (const { id } of await cancelUpcomingEvents(context.database, userId, getToday(context))) {
    await notifyParticipants(context, 'cancelled', id, userId);
  }
}
