import type { NotificationKind } from '@fitness/domain/notifications';

import type { Database } from '../../database/connection';

export async function listMutedKinds(
  database: Database,
  userId: string,
): Promise<NotificationKind[]> {
  const rows = await database
    .selectFrom('mutedNotificationKinds')
    .select('kind')
    .where('userId', '=', userId)
    .execute();
  return rows.map((row) => row.kind);
}

/** Also cancels the kind's pending push messages, such as those that wait for the morning. */
export async function muteKind(
  database: Database,
  userId: string,
  kind: NotificationKind,
): Promise<void> {
  await database
    .insertInto('mutedNotificationKinds')
    .values({ userId, kind })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await database
    .updateTable('notifications')
    .set({ pushDueAt: null })
    .where(({ and }) => and({ userId, kind }))
    .execute();
}

export async function unmuteKind(
  database: Database,
  userId: string,
  kind: NotificationKind,
): Promise<void> {
  await database
    .deleteFrom('mutedNotificationKinds')
    .where(({ and }) => and({ userId, kind }))
    .execute();
}
