import type { Friendship, PublicUser } from '@fitness/domain/friends';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectDisplayName } from './expressions';

type UserPair = readonly [string, string];

function isFriendshipOf([firstId, secondId]: UserPair): RawBuilder<boolean> {
  return sql`(requester_id, recipient_id) in ((${firstId}, ${secondId}), (${secondId}, ${firstId}))`;
}

export function findUserByFriendCode(
  database: Database,
  friendCode: string,
): Promise<PublicUser | undefined> {
  return database
    .selectFrom('users')
    .select(['id', selectDisplayName('users.id').as('displayName')])
    .where('friendCode', '=', friendCode)
    .executeTakeFirst();
}

export function findFriendship(
  database: Database,
  pair: UserPair,
): Promise<Friendship | undefined> {
  return database
    .selectFrom('friendships')
    .select(['requesterId', 'recipientId', 'status'])
    .where(isFriendshipOf(pair))
    .executeTakeFirst();
}

/** Lists the user's accepted and pending friendships, each with the other user's id and name. */
export function listFriendships(database: Database, userId: string) {
  return database
    .selectFrom('friendships')
    .innerJoin('users', (join) =>
      join.on(
        'users.id',
        '=',
        sql<string>`case when requester_id = ${userId} then recipient_id else requester_id end`,
      ),
    )
    .select(['users.id', selectDisplayName('users.id').as('displayName')])
    .select(['requesterId', 'status', 'friendships.createdAt'])
    .where((where) =>
      where.or([where('requesterId', '=', userId), where('recipientId', '=', userId)]),
    )
    .orderBy('displayName')
    .execute();
}

export async function countFriendships(database: Database, userId: string): Promise<number> {
  const { friendshipCount } = await database
    .selectFrom('friendships')
    .select(({ fn }) => fn.countAll<number>().as('friendshipCount'))
    .where((where) =>
      where.or([where('requesterId', '=', userId), where('recipientId', '=', userId)]),
    )
    .executeTakeFirstOrThrow();
  return friendshipCount;
}

export async function upsertFriendship(
  database: Database,
  friendship: Friendship,
  now: Date,
): Promise<void> {
  await database
    .insertInto('friendships')
    .values({ ...friendship, createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(['requesterId', 'recipientId']).doUpdateSet({ status: friendship.status }),
    )
    .execute();
}

/** Returns whether a request from `requesterId` to `recipientId` exists. */
export async function markFriendshipAccepted(
  database: Database,
  { requesterId, recipientId }: Omit<Friendship, 'status'>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('friendships')
    .set({ status: 'accepted' })
    .where('requesterId', '=', requesterId)
    .where('recipientId', '=', recipientId)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export async function deleteFriendship(database: Database, pair: UserPair): Promise<void> {
  await database.deleteFrom('friendships').where(isFriendshipOf(pair)).execute();
}

/** Lists those users of `pair` who have blocked the other. */
export async function listBlockerIds(database: Database, pair: UserPair): Promise<string[]> {
  const blocks = await database
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockerId', 'in', pair)
    .where('blockedId', 'in', pair)
    .execute();
  return blocks.map((block) => block.blockerId);
}

export function listBlockedUsers(database: Database, userId: string): Promise<PublicUser[]> {
  return database
    .selectFrom('blocks')
    .select(['blockedId as id', selectDisplayName('blocks.blockedId').as('displayName')])
    .where('blockerId', '=', userId)
    .orderBy('displayName')
    .execute();
}

export async function insertBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<void> {
  await database
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}
