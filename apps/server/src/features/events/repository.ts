import type { EventInput } from '@fitness/domain/events';

import type { Database } from '../../database/connection';

/** Returns false if an event with `id` exists. */
export async function insertEvent(
  database: Database,
  id: string,
  organiserId: string,
  input: EventInput,
): Promise<boolean> {
  const result = await database
    .insertInto('events')
    .values({ ...input, id, organiserId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function updateEvent(
  database: Database,
  id: string,
  changes: EventInput | { isCancelled: true },
): Promise<void> {
  await database.updateTable('events').set(changes).where('id', '=', id).execute();
}

export async function countUpcomingEvents(database: Database, organiserId: string, today: string) {
  const { eventCount } = await database
    .selectFrom('events')
    .select((row) => row.fn.countAll<number>().as('eventCount'))
    .where('organiserId', '=', organiserId)
    .where('date', '>=', today)
    .where('isCancelled', '=', false)
    .executeTakeFirstOrThrow();
  return eventCount;
}

/** Returns the events that were not cancelled before. */
export function cancelUpcomingEvents(database: Database, organiserId: string, today: string) {
  return database
    .updateTable('events')
    .set({ isCancelled: true })
    .where('organiserId', '=', organiserId)
    .where('date', '>=', today)
    .where('isCancelled', '=', false)
    .returning('id')
    .execute();
}

export async function insertParticipant(database: Database, eventId: string, userId: string) {
  await database
    .insertInto('eventParticipants')
    .values({ eventId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteParticipant(database: Database, eventId: string, userId: string) {
  await database
    .deleteFrom('eventParticipants')
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .execute();
}

export function listParticipants(database: Database, eventId: string) {
  return database
    .selectFrom('eventParticipants')
    .select('userId')
    .where('eventId', '=', eventId)
    .execute();
}

export function listOrganisedEvents(database: Database, organiserId: string) {
  return database.selectFrom('events').selectAll().where('organiserId', '=', organiserId).execute();
}

export function listJoinedEvents(database: Database, userId: string) {
  return database
    .selectFrom('eventParticipants')
    .innerJoin('events', 'events.id', 'eventParticipants.eventId')
    .select(['events.id', 'title', 'date'])
    .where('userId', '=', userId)
    .execute();
}
