import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../../database/connection';
import { selectFriendIds } from '../../friends';
import type { ParticipantKey } from '../participant-repository';

export async function insertRemoval(database: Database, key: ParticipantKey): Promise<void> {
  await database
    .insertInto('removedParticipants')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteRemovals(
  database: Database,
  competitionId: string,
  userIds: readonly string[],
): Promise<void> {
  await database
    .deleteFrom('removedParticipants')
    .where('competitionId', '=', competitionId)
    .where('userId', 'in', userIds)
    .execute();
}

export function listRemovals(database: Database, userId: string) {
  return database
    .selectFrom('removedParticipants')
    .select('competitionId')
    .where('userId', '=', userId)
    .execute();
}

/** The SQL condition that the current participant is neither the owner nor a friend of theirs. */
function isStranger({ competitionId, userId: ownerId }: ParticipantKey): RawBuilder<boolean> {
  return sql`competition_id = ${competitionId}
    and user_id <> ${ownerId} and user_id not in ${selectFriendIds(ownerId)}`;
}

export function countStrangers(database: Database, ownerKey: ParticipantKey) {
  return database
    .selectFrom('competitionParticipants')
    .select(({ fn }) => fn.countAll<number>().as('strangerCount'))
    .where(isStranger(ownerKey))
    .executeTakeFirstOrThrow();
}

export async function deleteStrangers(database: Database, ownerKey: ParticipantKey): Promise<void> {
  await database.deleteFrom('competitionParticipants').where(isStranger(ownerKey)).execute();
}
