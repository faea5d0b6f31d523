import type { InboxNotification } from '@fitness/domain/notifications';
import { sql } from 'kysely';

import type { Database } from '../../../database/connection';
import { isCompetitionOpenAt } from '../../competitions';
import { convertRowToNotification, selectVisibleNotifications } from '../inbox';

/** With a delay that starts at one minute and doubles, the last attempt is after about two hours. */
const MAX_ATTEMPT_COUNT = 8;
const MAX_USERS_PER_CLAIM = 100;

/**
 * Claims the due notifications of some users by scheduling their next attempt. So no other process
 * sends them meanwhile, and a failure or a crash needs no further step.
 */
export function claimDuePushes(database: Database, now: Date) {
  const dueUserIds = database
    .selectFrom('notifications')
    .select('userId')
    .where('pushDueAt', '<=', now)
    .orderBy('pushDueAt')
    .limit(MAX_USERS_PER_CLAIM);
  return database
    .updateTable('notifications')
    .set({
      pushAttemptCount: sql`push_attempt_count + 1`,
      pushDueAt: sql`case when push_attempt_count + 1 < ${MAX_ATTEMPT_COUNT}
        then ${now}::timestamptz + interval '1 minute' * 2 ^ push_attempt_count end`,
    })
    .where('userId', 'in', dueUserIds)
    .where('pushDueAt', '<=', now)
    .returning(['id', 'userId'])
    .execute();
}

/** Returns those of `ids` that are visible and have not lost their point, newest first. */
export async function listPushableNotifications(
  database: Database,
  ids: readonly string[],
  now: Date,
): Promise<(InboxNotification & { userId: string })[]> {
  const rows = await selectVisibleNotifications(database)
    .where('notifications.id', 'in', ids)
    .where((where) =>
      where.or([
        where('competitionId', 'is', null),
        where('kind', 'in', ['result', 'cancelled']),
        isCompetitionOpenAt(now),
      ]),
    )
    .execute();
  return rows.map((row) => ({ ...convertRowToNotification(row), userId: row.userId }));
}

/** Skips a notification that was replaced since its claim, which resets the attempt count. */
function updateClaimed(database: Database, ids: readonly string[]) {
  return database
    .updateTable('notifications')
    .where(sql<boolean>`id = any(${ids})`)
    .where('pushAttemptCount', '>', 0);
}

export async function completePushes(database: Database, ids: readonly string[]): Promise<void> {
  await updateClaimed(database, ids).set({ pushDueAt: null }).execute();
}

export async function postponePushes(
  database: Database,
  ids: readonly string[],
  dueAt: Date,
): Promise<void> {
  await updateClaimed(database, ids).set({ pushDueAt: dueAt, pushAttemptCount: 0 }).execute();
}

/** Queues completed notifications again, unless they are read or have no attempt left. */
export async function repeatPushes(
  database: Database,
  ids: readonly string[],
  now: Date,
): Promise<void> {
  await updateClaimed(database, ids)
    .set({ pushDueAt: now })
    .where('isRead', '=', false)
    .where('pushAttemptCount', '<', MAX_ATTEMPT_COUNT)
    .execute();
}
