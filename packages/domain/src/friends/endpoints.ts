import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { emptyResponseSchema, idParamsSchema } from '../api/schemas';
import { idSchema } from '../common/schemas';
import { friendCodeSchema } from './friend-code';

/** Applies to the sum of a user's accepted and pending friendships. */
export const MAX_FRIENDSHIP_COUNT = 500;
export const MAX_BLOCK_COUNT = 1000;

export type FriendErrorCode =
  | 'own_friend_code'
  | 'unknown_friend_code'
  | 'already_friends'
  | 'already_requested'
  | 'user_blocked'
  | 'friendship_limit_reached'
  | 'block_limit_reached';

/** What any signed-in user may know about another user. */
export const publicUserSchema = z.object({ id: idSchema, displayName: z.string() });
export type PublicUser = z.infer<typeof publicUserSchema>;

const friendshipStatusSchema = z.enum(['pending', 'accepted']);
export type FriendshipStatus = z.infer<typeof friendshipStatusSchema>;

const friendListSchema = z.object({
  friends: z.array(publicUserSchema),
  incomingRequests: z.array(publicUserSchema),
  outgoingRequests: z.array(publicUserSchema),
  blockedUsers: z.array(publicUserSchema),
});
export type FriendList = z.infer<typeof friendListSchema>;

export const listFriendsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/friends',
  summary: 'List friends, pending friend requests and blocked users',
  response: friendListSchema,
});

export const requestFriendshipEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/friends',
  summary: 'Send a friend request by friend code, or accept the crossed request of that user',
  body: z.object({ friendCode: friendCodeSchema }),
  response: z.object({ user: publicUserSchema, status: friendshipStatusSchema }),
});

export const acceptFriendshipEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/friends/:id',
  summary: "Accept a user's friend request",
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const deleteFriendshipEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/friends/:id',
  summary: 'Remove a friend, or decline or withdraw a friend request',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const blockUserEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/blocks/:id',
  summary: "Block a user: end the friendship and hide each user's shared content from the other",
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const unblockUserEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/blocks/:id',
  summary: 'Unblock a user',
  params: idParamsSchema,
  response: emptyResponseSchema,
});
