import {
  acceptFriendshipEndpoint,
  blockUserEndpoint,
  createUnknownFriendCodeError,
  deleteFriendshipEndpoint,
  type Friendship,
  groupFriendships,
  listFriendsEndpoint,
  type PublicUser,
  requestFriendshipEndpoint,
  resolveFriendRequest,
} from '@fitness/domain/friends';

import type { BackendCore } from './core';

export function getPublicUser(core: BackendCore, id: string): PublicUser {
  return { id, displayName: core.listRecords(id, 'profiles')[0]?.displayName ?? 'Athlete' };
}

const getPairKey = (firstId: string, secondId: string) => [firstId, secondId].sort().join('/');

export function addFriendHandlers(core: BackendCore) {
  const friendshipsByPair = new Map<string, Friendship>();
  const blocks: { blockerId: string; blockedId: string }[] = [];

  function saveFriendship(friendship: Friendship): void {
    friendshipsByPair.set(getPairKey(friendship.requesterId, friendship.recipientId), friendship);
  }

  function listFriendships(userId: string) {
    const friendships = core.listUsers().flatMap(({ id }) => {
      const friendship = friendshipsByPair.get(getPairKey(userId, id));
      return friendship ? [{ ...friendship, ...getPublicUser(core, id) }] : [];
    });
    return groupFriendships(userId, friendships);
  }

  const listFriendIds = (userId: string) => listFriendships(userId).friends.map(({ id }) => id);

  core.handle(listFriendsEndpoint, ({ userId }) => {
    const blockedUsers = blocks
      .filter((block) => block.blockerId === userId)
      .map((block) => getPublicUser(core, block.blockedId));
    return { ...listFriendships(userId), blockedUsers };
  });
  core.handle(requestFriendshipEndpoint, ({ userId, body }) => {
    const recipient = core.listUsers().find((user) => user.friendCode === body.friendCode);
    if (!recipient) throw createUnknownFriendCodeError();
    const friendship = resolveFriendRequest({
      requesterId: userId,
      recipientId: recipient.id,
      existingFriendship: friendshipsByPair.get(getPairKey(userId, recipient.id)),
      blockerIds: [],
      friendshipCount: friendshipsByPair.size,
    });
    saveFriendship(friendship);
    return { user: getPublicUser(core, recipient.id), status: friendship.status };
  });
  core.handle(acceptFriendshipEndpoint, ({ userId, params }) => {
    saveFriendship({ requesterId: params.id, recipientId: userId, status: 'accepted' });
    return {};
  });
  core.handle(deleteFriendshipEndpoint, ({ userId, params }) => {
    friendshipsByPair.delete(getPairKey(userId, params.id));
    return {};
  });
  core.handle(blockUserEndpoint, ({ userId, params }) => {
    friendshipsByPair.delete(getPairKey(userId, params.id));
    blocks.push({ blockerId: userId, blockedId: params.id });
    return {};
  });

  return { blocks, listFriendIds, saveFriendship };
}
