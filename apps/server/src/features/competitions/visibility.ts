import { type RawBuilder, sql } from 'kysely';

import { isBlockedBetween, type UserIdOperand } from '../friends';
import { isNotHidden } from '../reports';

/** The SQL condition that the user may know of the current row of `competitions`. */
export function isCompetitionVisibleTo(userId: UserIdOperand): RawBuilder<boolean> {
  // A scalar subquery is always a look-up by primary key; `exists` can become a full hashed scan.
  const isInvitedOrJoined = sql`(
    select status from competition_participants as membership
    where membership.competition_id = competitions.id and membership.user_id = ${userId}
  ) is not null`;
  return sql<boolean>`(
    competitions.owner_id is not distinct from ${userId}
    or competitions.state <> 'draft'
      and (competitions.visibility = 'public' or ${isInvitedOrJoined})
      and not ${isBlockedBetween(userId, sql.ref('competitions.ownerId'))}
      and ${isNotHidden('competition')}
  )`;
}

/** The SQL condition that the current row of `competitions` is upcoming or live at `now`. */
export function isCompetitionOpenAt(now: Date): RawBuilder<boolean> {
  return sql<boolean>`(competitions.state in ('upcoming', 'live') and competitions.ends_at > ${now})`;
}
