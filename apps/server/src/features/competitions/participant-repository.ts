import type { Participant } from '@fitness/domain/competitions';

import type { Database } from '../../database/connection';
import { selectDisplayName } from '../friends';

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

/** Leaves a user who is already invited or joined unchanged. */
export async function insertInvitations(
  database: Database,
  competitionId: string,
  userIds: readonly string[],
): Promise<void> {
  await database
    .insertInto('competitionParticipants')
    .values(userIds.map((userId) => ({ competitionId, userId, status: 'invited' as const })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The foreign key deletes the participant's entries too. */
export async function deleteParticipant(database: Database, key: ParticipantKey): Promise<void> {
  await database
    .deleteFrom('competitionParticipants')
    .where(({ and }) => and(key))
    .execute();
}

export async function listParticipantPage(
  database: Database,
  competitionId: string,
  {
    cursor,
    limit,
    includesInvitees,
  }: { cursor?: string; limit: number; includesInvitees: boolean },
): Promise<{ items: Participant[]; nextCursor: string | null }> {
  let query = database
    .selectFrom('competitionParticipants')
    .select(['userId as id', 'status'])
    .select(selectDisplayName('competitionParticipants.userId').as('displayName'))
    .where('competitionId', '=', competitionId);
  if (!includesInvitees) query = query.where('status', '=', 'joined');
  if (cursor) query = query.where('userId', '>', cursor);

  const rows = await query
    .orderBy('userId')
    .limit(limit + 1)
    .execute();
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: lastRow?.id ?? null };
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
