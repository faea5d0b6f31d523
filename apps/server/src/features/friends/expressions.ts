import { type Expression, type RawBuilder, sql } from 'kysely';

import { isNotSuspended } from '../reports';

/** Shown for a user who is suspended, or whose profile has not been synced yet. */
export const DEFAULT_DISPLAY_NAME = 'Athlete';

/** A user id, or an SQL expression that yields one. */
export type UserIdOperand = string | Expression<string | null>;

/** The SQL condition that either user has blocked the other. */
export function isBlockedBetween(
  userId: UserIdOperand,
  otherUserId: UserIdOperand,
): RawBuilder<boolean> {
  return sql<boolean>`(
    exists (select from blocks where blocker_id = ${userId} and blocked_id = ${otherUserId})
    or exists (select from blocks where blocked_id = ${userId} and blocker_id = ${otherUserId})
  )`;
}

/** A subquery of the ids of the user's accepted friends. */
export function selectFriendIds(userId: UserIdOperand): RawBuilder<string> {
  return sql<string>`(
    select recipient_id from friendships where requester_id = ${userId} and status = 'accepted'
    union all
    select requester_id from friendships where recipient_id = ${userId} and status = 'accepted'
  )`;
}

/** A subquery of the display name of the user whose id is in the qualified `userIdColumn`. */
export function selectDisplayName(userIdColumn: string): RawBuilder<string> {
  const userId = sql.ref(userIdColumn);
  return sql<string>`coalesce(
    (
      select document ->> 'displayName' from profiles
      where profiles.user_id = ${userId} and profiles.id = ${userId} and ${isNotSuspended('profiles.userId')}
    ),
    ${sql.lit(DEFAULT_DISPLAY_NAME)}
  )`;
}
