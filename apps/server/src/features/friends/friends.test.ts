import {
  blockUserEndpoint,
  deleteFriendshipEndpoint,
  listFriendsEndpoint,
  requestFriendshipEndpoint,
  unblockUserEndpoint,
} from '@fitness/domain/friends';
import { beforeEach, describe, expect, test } from 'vitest';

import { makeFriends } from '../../../../../test/server/make-friends';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';

const server = await setUpTestServer();
let first: TestUser;
let second: TestUser;

beforeEach(async () => {
  first = await server.createUser({ displayName: 'Athlete A' });
  second = await server.createUser({ displayName: 'Athlete B' });
});

function sendRequest(requester: TestUser, friendCode: string) {
  return requester.call(requestFriendshipEndpoint, { body: { friendCode } });
}

const EMPTY_LIST = { friends: [], incomingRequests: [], outgoingRequests: [], blockedUsers: [] };

describe('a friend request', () => {
  test('is outgoing for the requester and incoming for the recipient', async () => {
    await sendRequest(first, second.friendCode);

    expect(await first.call(listFriendsEndpoint)).toEqual({
      ...EMPTY_LIST,
      outgoingRequests: [{ id: second.id, displayName: 'Athlete B' }],
    });
    expect(await second.call(listFriendsEndpoint)).toEqual({
      ...EMPTY_LIST,
      incomingRequests: [{ id: first.id, displayName: 'Athlete A' }],
    });
  });

  test('accepts the code in lower case and with a space', async () => {
    const typedCode = second.friendCode.toLowerCase().replace(/^.{4}/, '$& ');

    expect((await sendRequest(first, typedCode)).user.id).toBe(second.id);
  });

  test('makes both users friends once it is accepted', async () => {
    await makeFriends(first, second);

    expect((await first.call(listFriendsEndpoint)).friends).toMatchObject([{ id: second.id }]);
    expect((await second.call(listFriendsEndpoint)).friends).toMatchObject([{ id: first.id }]);
  });

  test('disappears when it is declined', async () => {
    await sendRequest(first, second.friendCode);

    await second.call(deleteFriendshipEndpoint, { params: { id: first.id } });

    expect(await first.call(listFriendsEndpoint)).toEqual(EMPTY_LIST);
  });

  test('becomes one friendship when it crosses the opposite request', async () => {
    await Promise.all([
      sendRequest(first, second.friendCode),
      sendRequest(second, first.friendCode),
    ]);

    expect(await first.call(listFriendsEndpoint)).toEqual({
      ...EMPTY_LIST,
      friends: [{ id: second.id, displayName: 'Athlete B' }],
    });
  });

  test("is rejected for the user's own code", async () => {
    await expect(sendRequest(first, first.friendCode)).rejects.toMatchObject({
      errorCode: 'own_friend_code',
    });
  });

  test('is rejected for an unknown code', async () => {
    await expect(sendRequest(first, '00000000')).rejects.toMatchObject({
      errorCode: 'unknown_friend_code',
    });
  });

  test('is rejected while the same request is pending', async () => {
    await sendRequest(first, second.friendCode);

    await expect(sendRequest(first, second.friendCode)).rejects.toMatchObject({
      errorCode: 'already_requested',
    });
  });

  test('is rejected between friends', async () => {
    await makeFriends(first, second);

    await expect(sendRequest(second, first.friendCode)).rejects.toMatchObject({
      errorCode: 'already_friends',
    });
  });

  test('is rate-limited after 30 look-ups in an hour', async () => {
    await Promise.allSettled(Array.from({ length: 30 }, () => sendRequest(first, '00000000')));

    await expect(sendRequest(first, second.friendCode)).rejects.toMatchObject({ statusCode: 429 });
  });
});

describe('a block', () => {
  beforeEach(async () => {
    await makeFriends(first, second);
    await first.call(blockUserEndpoint, { params: { id: second.id } });
  });

  test('ends the friendship without showing itself to the blocked user', async () => {
    expect(await second.call(listFriendsEndpoint)).toEqual(EMPTY_LIST);
  });

  test("makes the blocker's code look unknown", async () => {
    await expect(sendRequest(second, first.friendCode)).rejects.toMatchObject({
      errorCode: 'unknown_friend_code',
    });
  });

  test('rejects a request from the blocker', async () => {
    await expect(sendRequest(first, second.friendCode)).rejects.toMatchObject({
      errorCode: 'user_blocked',
    });
  });

  test('allows requests again once it is removed', async () => {
    await first.call(unblockUserEndpoint, { params: { id: second.id } });

    expect((await sendRequest(second, first.friendCode)).status).toBe('pending');
  });

  test('cannot be removed by the blocked user', async () => {
    await second.call(unblockUserEndpoint, { params: { id: first.id } });

    expect((await first.call(listFriendsEndpoint)).blockedUsers).toMatchObject([{ id: second.id }]);
  });
});
