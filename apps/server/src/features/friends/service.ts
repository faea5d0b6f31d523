import { ApiError } from '@fitness/domain/api';
import {
  createFriendError,
  createUnknownFriendCodeError,
  type FriendList,
  groupFriendships,
  MAX_BLOCK_COUNT,
  resolveFriendRequest,
} from '@fitness/domain/friends';

import type { ServerContext } from '../../context';
import { enforceRateLimit, type RateLimit } from '../../security/rate-limits';
import { notifyUsers } from '../notifications';
import { lockUsers } from '../sync';
import {
  countFriendships,
  deleteFriendship,
  findFriendship,
  findUserByFriendCode,
  insertBlock,
  listBlockedUsers,
  listBlockerIds,
  listFriendships,
  markFriendshipAccepted,
  upsertFriendship,
} from './repository';

const LOOKUP_LIMIT: RateLimit = {
  name: 'friend code look-ups per user',
  maxRequestCount: 30,
  windowSec: 3600,
};

export async function listFriends(
  { database }: ServerContext,
  userId: string,
): Promise<FriendList> {
  const [friendships, blockedUsers] = await Promise.all([
    listFriendships(database, userId),
    listBlockedUsers(database, userId),
  ]);
  return { ...groupFriendships(userId, friendships), blockedUsers };
}

export async function requestFriendship(
  context: ServerContext,
  userId: string,
  friendCode: string,
) {
  await enforceRateLimit(context, LOOKUP_LIMIT, userId);
  const recipient = await findUserByFriendCode(context.database, friendCode);
  if (!recipient) throw createUnknownFriendCodeError();

  return context.database.transaction().execute(async (transaction) => {
    const pair = [userId, recipient.id] as const;
    await lockUsers(transaction, pair);
    const friendship = resolveFriendRequest({
      requesterId: userId,
      recipientId: recipient.id,
      existingFriendship: await findFriendship(transaction, pair),
      blockerIds: await listBlockerIds(transaction, pair),
      friendshipCount: Math.max(
        await countFriendships(transaction, userId),
        await countFriendships(transaction, recipient.id),
      ),
    });
    await upsertFriendship(transaction, friendship, context.clock.now());
    if (friendship.status === 'pending') {
      await notifyUsers({ ...context, database: transaction }, { kind: 'friendRequest' }, [
        { userId: recipient.id, actorId: userId },
      ]);
    }
    return { user: recipient, status: friendship.status };
  });
}

export async function acceptFriendship(
  { database }: ServerContext,
  userId: string,
  requesterId: string,
): Promise<void> {
  if (!(await markFriendshipAccepted(database, { requesterId, recipientId: userId }))) {
    throw new ApiError(404, 'not_found', `no friend request from user ${requesterId}`);
  }
}

export async function blockUser(
  context: ServerContext,
  userId: string,
  blockedId: string,
): Promise<void> {
  if (userId === blockedId) {
    throw new ApiError(400, 'invalid_request', "params.id must differ from the caller's id");
  }
  await context.database.transaction().execute(async (transaction) => {
    const pair = [userId, blockedId] as const;
    if (!(await lockUsers(transaction, pair))) {
      throw new ApiError(404, 'not_found', `user ${blockedId} does not exist`);
    }
    if ((await listBlockedUsers(transaction, userId)).length >= MAX_BLOCK_COUNT) {
      throw createFriendError(
        'block_limit_reached',
        `a user can block at most ${MAX_BLOCK_COUNT} users`,
      );
    }
    await deleteFriendship(transaction, pair);
    await insertBlock(transaction, userId, blockedId, context.clock.now());
  });
}
