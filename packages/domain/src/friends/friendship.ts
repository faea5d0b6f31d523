import { ApiError } from '../api/errors';
import {
  type FriendErrorCode,
  type FriendList,
  type FriendshipStatus,
  MAX_FRIENDSHIP_COUNT,
  type PublicUser,
} from './endpoints';

export interface Friendship {
  requesterId: string;
  recipientId: string;
  status: FriendshipStatus;
}

/** The stored facts about two users at the time of a friend request. */
interface FriendRequestContext {
  requesterId: string;
  recipientId: string;
  existingFriendship: Friendship | undefined;
  /** Those of the two users who have blocked the other. */
  blockerIds: readonly string[];
  /** The larger of the two users' friendship counts. */
  friendshipCount: number;
}

export function createFriendError(errorCode: FriendErrorCode, message: string): ApiError {
  return new ApiError(errorCode === 'unknown_friend_code' ? 404 : 409, errorCode, message);
}

export function createUnknownFriendCodeError(): ApiError {
  return createFriendError('unknown_friend_code', 'friendCode matches no user');
}

/** Returns the friendship to store for a friend request, or throws the `ApiError` that rejects it. */
export function resolveFriendRequest(context: FriendRequestContext): Friendship {
  const { requesterId, recipientId, existingFriendship, blockerIds, friendshipCount } = context;
  if (requesterId === recipientId) {
    throw createFriendError('own_friend_code', 'friendCode belongs to the requester');
  }
  if (blockerIds.includes(requesterId)) {
    throw createFriendError(
      'user_blocked',
      'friendCode belongs to a user blocked by the requester',
    );
  }
  // The response must not reveal to the requester that the recipient blocked them.
  if (blockerIds.includes(recipientId)) throw createUnknownFriendCodeError();
  if (existingFriendship?.status === 'accepted') {
    throw createFriendError('already_friends', 'friendCode belongs to an existing friend');
  }
  if (existingFriendship?.requesterId === requesterId) {
    throw createFriendError('already_requested', 'a request to friendCode is already pending');
  }
  if (existingFriendship) return { ...existingFriendship, status: 'accepted' };
  if (friendshipCount >= MAX_FRIENDSHIP_COUNT) {
    throw createFriendError(
      'friendship_limit_reached',
      `a user can have at most ${MAX_FRIENDSHIP_COUNT} friendships`,
    );
  }
  return { requesterId, recipientId, status: 'pending' };
}

/** Groups the friendships of `userId`, each given with the other user's id and name. */
export function groupFriendships(
  userId: string,
  friendships: readonly (PublicUser & Omit<Friendship, 'recipientId'>)[],
): Omit<FriendList, 'blockedUsers'> {
  const pendingFriendships = friendships.filter(({ status }) => status === 'pending');
  return {
    friends: friendships.filter(({ status }) => status === 'accepted'),
    incomingRequests: pendingFriendships.filter(({ requesterId }) => requesterId !== userId),
    outgoingRequests: pendingFriendships.filter(({ requesterId }) => requesterId === userId),
  };
}
