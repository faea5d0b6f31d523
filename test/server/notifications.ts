import { randomUUID } from 'node:crypto';

import { requestFriendshipEndpoint } from '@fitness/domain/friends';
import {
  listNotificationsEndpoint,
  registerPushTokenEndpoint,
} from '@fitness/domain/notifications';

import type { TestServer } from './test-server';
import type { TestUser } from './test-user';

export function generatePushToken(): string {
  return `ExponentPushToken[${randomUUID()}]`;
}

/** Returns the push token of the user's new phone. */
export async function registerPhone(user: TestUser, timeZone = 'UTC'): Promise<string> {
  const pushToken = generatePushToken();
  await user.call(registerPushTokenEndpoint, { body: { pushToken, timeZone } });
  return pushToken;
}

/** Returns the new user who has asked to be a friend of `recipient`. */
export async function receiveFriendRequest(
  server: TestServer,
  recipient: TestUser,
  displayName = 'Athlete B',
): Promise<TestUser> {
  const requester = await server.createUser({ displayName });
  await requester.call(requestFriendshipEndpoint, { body: { friendCode: recipient.friendCode } });
  return requester;
}

/** Returns the `body` of each notification, newest first. */
export async function readInbox(user: TestUser): Promise<string[]> {
  const { items } = await user.call(listNotificationsEndpoint, { query: {} });
  return items.map((item) => item.body);
}
