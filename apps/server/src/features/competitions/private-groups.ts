import { MAX_INVITEE_COUNT } from '@fitness/domain/competitions';
import type { PublicUser } from '@fitness/domain/friends';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { isBlockedBetween, selectDisplayName, selectFriendIds } from '../friends';

const MAX_GROUP_SIZE = MAX_INVITEE_COUNT + 1;

/**
 * The SQL condition that the current row of `competitions` is a private group. Its participants
 * count as friends for invitations and overtakes, because joining by link creates no friendship.
 */
const IS_PRIVATE_GROUP = sql<boolean>`(
  competitions.visibility = 'invite' and competitions.participant_count <= ${MAX_GROUP_SIZE}
)`;

export async function isPrivateGroup(database: Database, competitionId: string): Promise<boolean> {
  const row = await database
    .selectFrom('competitions')
    .select('id')
    .where('id', '=', competitionId)
    .where(IS_PRIVATE_GROUP)
    .executeTakeFirst();
  return row !== undefined;
}

export async function listInvitableUsers(
  database: Database,
  userId: string,
): Promise<PublicUser[]> {
  const { rows } = await sql<PublicUser>`
    select id, ${selectDisplayName('invitable.id')} as display_name
    from (
      ${selectFriendIds(userId)}
      union
      select member.user_id
      from competition_participants as own
      join competitions on competitions.id = own.competition_id and ${IS_PRIVATE_GROUP}
      join competition_participants as member using (competition_id)
      where own.user_id = ${userId} and own.status = 'joined'
        and member.user_id <> ${userId} and member.status = 'joined'
        and not ${isBlockedBetween(userId, sql.ref('member.userId'))}
    ) as invitable (id)
    order by display_name, id
  `.execute(database);
  return rows;
}

export async function listInvitableIds(database: Database, userId: string): Promise<Set<string>> {
  return new Set((await listInvitableUsers(database, userId)).map((user) => user.id));
}
