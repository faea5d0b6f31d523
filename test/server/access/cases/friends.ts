import {
  acceptFriendshipEndpoint,
  blockUserEndpoint,
  deleteFriendshipEndpoint,
  listFriendsEndpoint,
  requestFriendshipEndpoint,
  unblockUserEndpoint,
} from '@fitness/domain/friends';

import { defineAccessCase, expectForSignedInRoles } from '../access-case';

export const friendsAccessCases = [
  defineAccessCase({
    endpoint: listFriendsEndpoint,
    expected: { ...expectForSignedInRoles('hidden'), owner: 'visible' },
    async arrange({ owner }, server) {
      const { id } = await server.createUser();
      await owner.call(blockUserEndpoint, { params: { id } });
      return { input: {}, marker: id };
    },
  }),
  defineAccessCase({
    endpoint: requestFriendshipEndpoint,
    expected: { ...expectForSignedInRoles(409), stranger: 'hidden' },
    arrange: async ({ owner }) => ({
      input: { body: { friendCode: owner.friendCode } },
      marker: owner.email,
    }),
  }),
  defineAccessCase({
    endpoint: acceptFriendshipEndpoint,
    expected: { ...expectForSignedInRoles(404), owner: 200 },
    async arrange({ owner, stranger }) {
      await stranger.call(requestFriendshipEndpoint, { body: { friendCode: owner.friendCode } });
      return { input: { params: { id: stranger.id } } };
    },
  }),
  ...[deleteFriendshipEndpoint, blockUserEndpoint, unblockUserEndpoint].map((endpoint) =>
    defineAccessCase({
      endpoint,
      expected: expectForSignedInRoles('hidden'),
      async arrange(_actors, server) {
        const { id, email } = await server.createUser();
        return { input: { params: { id } }, marker: email };
      },
    }),
  ),
];
