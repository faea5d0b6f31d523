import { type EventFilter, NEARBY_EVENT_RADIUS_M, type RunningEvent } from '@fitness/domain/events';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { isWithinRadius } from '../../database/geography';
import { isBlockedBetween, selectDisplayName, type UserIdOperand } from '../friends';
import { isNotHidden } from '../reports';

/** The sort key of a list of events, which an index covers. */
export interface EventCursor {
  date: string;
  startTime: string;
  id: string;
}

const SORT_KEY = sql`events.date, coalesce(events.start_time, ''), events.id`;

function isJoinedBy(userId: string) {
  return sql<boolean>`events.id in (select event_id from event_participants where user_id = ${userId})`;
}

/** The SQL condition that the current event is neither hidden by the operator nor across a block. */
export function isEventVisibleTo(userId: UserIdOperand) {
  return sql<boolean>`(
    (events.organiser_id = ${userId} or ${isNotHidden('event')})
    and not ${isBlockedBetween(userId, sql.ref('events.organiserId'))}
  )`;
}

export function selectVisibleEvents(database: Database, userId: string) {
  return database.selectFrom('events').where(isEventVisibleTo(userId));
}

type EventQuery = ReturnType<typeof selectVisibleEvents>;

function selectListedEvents(database: Database, userId: string, filter: EventFilter): EventQuery {
  const isOwnEvent = sql<boolean>`events.id in (
    select event_id from event_participants where user_id = ${userId}
    union all select id from events where organiser_id = ${userId} and not is_cancelled
  )`;
  const query = selectVisibleEvents(database, userId).where(
    filter.isJoinedOnly
      ? isOwnEvent
      : sql<boolean>`(not events.is_cancelled or ${isJoinedBy(userId)})`,
  );
  return filter.near ? query.where(isWithinRadius(filter.near, NEARBY_EVENT_RADIUS_M)) : query;
}

function selectEventFields(query: EventQuery, userId: string) {
  return query.select([
    'events.id',
    'title',
    'description',
    'date',
    'startTime',
    'lat',
    'lng',
    'distanceKm',
    'registrationUrl',
    'source',
    'isCancelled',
    isJoinedBy(userId).as('isJoined'),
    sql<number>`(select count(*) from event_participants where event_id = events.id)`.as(
      'participantCount',
    ),
    sql<RunningEvent['organiser']>`case when organiser_id is not null then json_build_object(
      'id', organiser_id,
      'displayName', ${selectDisplayName('events.organiserId')}
    ) end`.as('organiser'),
  ]);
}

export function findEvent(
  database: Database,
  userId: string,
  eventId: string,
): Promise<RunningEvent | undefined> {
  const query = selectVisibleEvents(database, userId).where('events.id', '=', eventId);
  return selectEventFields(query, userId).executeTakeFirst();
}

export function listEvents(
  database: Database,
  userId: string,
  filter: EventFilter & { fromDate: string; toDate?: string },
  page: { after: EventCursor | null; limit: number },
): Promise<RunningEvent[]> {
  let query = selectListedEvents(database, userId, filter).where('date', '>=', filter.fromDate);
  if (filter.toDate) query = query.where('date', '<=', filter.toDate);
  if (page.after) {
    const { date, startTime, id } = page.after;
    query = query.where(sql<boolean>`(${SORT_KEY}) > (${date}, ${startTime}, ${id})`);
  }
  return selectEventFields(query, userId).orderBy(SORT_KEY).limit(page.limit).execute();
}

export function listEventDays(
  database: Database,
  userId: string,
  filter: EventFilter,
  { firstDate, lastDate }: { firstDate: string; lastDate: string },
) {
  const events = selectListedEvents(database, userId, filter)
    .select('date')
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate);
  const joinedDates = events.where(isJoinedBy(userId));
  // Without a filter, the first event of each day is sufficient; reading them all grows with the world.
  const hasEvents =
    filter.near || filter.isJoinedOnly
      ? sql<boolean>`day in ${events}`
      : sql<boolean>`${events.where('date', '=', sql<string>`day`).limit(1)} is not null`;
  return database
    .selectFrom(
      sql<{ day: string }>`(
        select ${firstDate}::date + generate_series(0, ${lastDate}::date - ${firstDate}::date) as day
      )`.as('month'),
    )
    .select(['day as date', sql<boolean>`day in ${joinedDates}`.as('hasJoinedEvent')])
    .where(hasEvents)
    .orderBy('day')
    .execute();
}
