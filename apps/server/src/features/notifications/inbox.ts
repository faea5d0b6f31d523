import { idSchema, timestampSchema } from '@fitness/domain/common';
import {
  describeNotification,
  type InboxNotification,
  type NotificationFacts,
} from '@fitness/domain/notifications';
import { type InferResult, sql } from 'kysely';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { createPage, formatCursor, type Page, parseCursor } from '../../database/page';
import { isCompetitionVisibleTo } from '../competitions';
import { isEventVisibleTo } from '../events';
import { isBlockedBetween, selectDisplayName } from '../friends';

const RETENTION_MS = 60 * 24 * 3_600_000;
const RECIPIENT_ID = sql.ref<string>('notifications.userId');

const cursorSchema = z.tuple([timestampSchema, idSchema]);

/** False once an invitation or friend request is withdrawn, declined or accepted. */
const IS_PENDING = sql<boolean>`case notifications.kind
  when 'invitation' then (
    select status from competition_participants
    where competition_id = notifications.competition_id and user_id = ${RECIPIENT_ID}
  ) = 'invited'
  when 'friendRequest' then (
    select status from friendships
    where requester_id = notifications.actor_id and recipient_id = ${RECIPIENT_ID}
  ) = 'pending'
  else true
end`;

/** Selects the notifications whose actor and subject their recipient may see at present. */
export function selectVisibleNotifications(database: Database) {
  return database
    .selectFrom('notifications')
    .leftJoin('competitions', 'competitions.id', 'notifications.competitionId')
    .leftJoin('events', 'events.id', 'notifications.eventId')
    .selectAll('notifications')
    .select([
      selectDisplayName('notifications.actorId').as('actorName'),
      sql<string>`coalesce(competitions.title, events.title)`.as('subjectTitle'),
    ])
    .where(sql<boolean>`not ${isBlockedBetween(RECIPIENT_ID, sql.ref('notifications.actorId'))}`)
    .where(sql<boolean>`(competitions.id is null or ${isCompetitionVisibleTo(RECIPIENT_ID)})`)
    .where(sql<boolean>`(events.id is null or ${isEventVisibleTo(RECIPIENT_ID)})`)
    .where(IS_PENDING)
    .orderBy('notifications.createdAt', 'desc')
    .orderBy('notifications.id', 'desc');
}

type NotificationRow = InferResult<ReturnType<typeof selectVisibleNotifications>>[number];

function getSubject(row: NotificationRow): NotificationFacts['subject'] {
  const { competitionId, eventId, subjectTitle: title } = row;
  if (competitionId !== null) return { type: 'competition', id: competitionId, title };
  return eventId === null ? null : { type: 'event', id: eventId, title };
}

export function convertRowToNotification(row: NotificationRow): InboxNotification {
  const { id, kind, isRead } = row;
  const actorName = row.actorId === null ? null : row.actorName;
  const content = describeNotification({ ...row, actorName, subject: getSubject(row) });
  return { id, kind, isRead, createdAt: row.createdAt.toISOString(), ...content };
}

export async function listNotifications(
  database: Database,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<InboxNotification>> {
  let query = selectVisibleNotifications(database).where('notifications.userId', '=', userId);
  if (cursor) {
    const [createdAt, id] = parseCursor(cursor, cursorSchema);
    query = query.where(
      sql<boolean>`(notifications.created_at, notifications.id) < (${createdAt}, ${id})`,
    );
  }
  const rows = await query.limit(limit + 1).execute();
  return createPage(rows.map(convertRowToNotification), limit, ({ createdAt, id }) =>
    formatCursor([createdAt, id]),
  );
}

export function countUnreadNotifications(database: Database, userId: string) {
  return selectVisibleNotifications(database)
    .clearSelect()
    .clearOrderBy()
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .where('notifications.userId', '=', userId)
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
}

/** A notification that is read is not pushed. */
export async function markNotificationsRead(
  database: Database,
  userId: string,
  latestCreatedAt: Date,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isRead: true, pushDueAt: null })
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .where('createdAt', '<=', latestCreatedAt)
    .execute();
}

export async function deleteExpiredNotifications({
  database,
  clock,
}: ServerContext): Promise<void> {
  const oldestKept = new Date(clock.now().getTime() - RETENTION_MS);
  await database.deleteFrom('notifications').where('createdAt', '<', oldestKept).execute();
}

export function listStoredNotifications(database: Database, userId: string) {
  return database
    .selectFrom('notifications')
    .select(['kind', 'competitionId', 'eventId', 'rank', 'createdAt', 'isRead'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}
