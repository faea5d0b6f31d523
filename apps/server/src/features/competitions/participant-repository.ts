import type { Participant, ParticipantStatus } from '@fitness/domain/competitions';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { createPage, type Page } from '../../database/page';
import { isBlockedBetween, selectDisplayName } from '../friends';

export interface ParticipantKey {
  competitionId: string;
  userId: string;
}

export async function upsertJoinedParticipant(
  database: Database,
  key: ParticipantKey,
): Promise<void> {
  await database
    .insertInto('competitionParticipants')
    .values({ ...key, status: 'joined' })
    .onConflict((conflict) =>
      conflict.columns(['competitionId', 'userId']).doUpdateSet({ status: 'joined' }),
    )
    .execute();
}

/**
 * Returns the newly invited users. It skips those who are invited, joined or removed, and those
 * across a block with the owner, without an error, which would reveal the block to the inviter.
 */
export async function insertInvitations(
  database: Database,
  { competitionId, userId: inviterId }: ParticipantKey,
  userIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    insert into competition_participants (competition_id, user_id, status, inviter_id)
    select competitions.id, invitee_id, 'invited', ${inviterId}
    from competitions, unnest(${userIds}::uuid[]) as invitee_id
    where competitions.id = ${competitionId}
      and not ${isBlockedBetween(sql.ref('inviteeId'), sql.ref('competitions.ownerId'))}
      and not exists (
        select from removed_participants where user_id = invitee_id and competition_id = competitions.id
      )
    on conflict do nothing
    returning user_id
  `.execute(database);
  return rows.map((row) => row.userId);
}

export async function deleteInvitations(
  database: Database,
  competitionId: string,
  userIds: readonly string[],
): Promise<void> {
  await database
    .deleteFrom('competitionParticipants')
    .where('competitionId', '=', competitionId)
    .where('status', '=', 'invited')
    .where(sql<boolean>`user_id = any(${userIds})`)
    .execute();
}

/** Counts those of `userIds` who are invited or have joined. */
export async function countMembers(
  database: Database,
  competitionId: string,
  userIds: readonly string[],
): Promise<number> {
  const { memberCount } = await database
    .selectFrom('competitionParticipants')
    .select(({ fn }) => fn.countAll<number>().as('memberCount'))
    .where('competitionId', '=', competitionId)
    .where(sql<boolean>`user_id = any(${userIds})`)
    .executeTakeFirstOrThrow();
  return memberCount;
}

/** Returns the status that the user had. The foreign key deletes their entries too. */
export async function deleteParticipant(
  database: Database,
  key: ParticipantKey,
): Promise<ParticipantStatus | undefined> {
  const participant = await database
    .deleteFrom('competitionParticipants')
    .where(({ and }) => and(key))
    .returning('status')
    .executeTakeFirst();
  return participant?.status;
}

/** Leaves out the users who are across a block from the viewer. */
export async function listParticipantPage(
  database: Database,
  { competitionId, userId: viewerId }: ParticipantKey,
  {
    cursor,
    limit,
    includesInvitees,
  }: { cursor?: string; limit: number; includesInvitees: boolean },
): Promise<Page<Participant>> {
  let query = database
    .selectFrom('competitionParticipants')
    .select(['userId as id', 'status'])
    .select(selectDisplayName('competitionParticipants.userId').as('displayName'))
    .where('competitionId', '=', competitionId)
    .where(({ not, ref }) =>
      not(isBlockedBetween(viewerId, ref('competitionParticipants.userId'))),
    );
  if (!includesInvitees) query = query.where('status', '=', 'joined');
  if (cursor) query = query.where('userId', '>', cursor);

  const rows = await query
    .orderBy('userId')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (lastRow) => lastRow.id);
}

export function listParticipations(database: Database, userId: string) {
  return database
    .selectFrom('competitionParticipants')
    .innerJoin('competitions', 'competitions.id', 'competitionId')
    .select(['competitionId', 'title', 'status'])
    .where('userId', '=', userId)
    .where('state', '<>', 'draft')
    .execute();
}
