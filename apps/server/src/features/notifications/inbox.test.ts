import { randomUUID } from 'node:crypto';

import { deleteAccountEndpoint } from '@fitness/domain/account';
import { cancelEventEndpoint, joinEventEndpoint, saveEventEndpoint } from '@fitness/domain/events';
import { acceptFriendshipEndpoint, blockUserEndpoint } from '@fitness/domain/friends';
import {
  countUnreadNotificationsEndpoint,
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
  switchNotificationKindEndpoint,
} from '@fitness/domain/notifications';
import { beforeEach, describe, expect, test } from 'vitest';

import { buildEventInput } from '../../../../../test/event-factories';
import { readInbox, receiveFriendRequest } from '../../../../../test/server/notifications';
import { setUpTestServer } from '../../../../../test/server/test-server';
import type { TestUser } from '../../../../../test/server/test-user';

const server = await setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

test('lists a friend request with its route', async () => {
  await receiveFriendRequest(server, user);

  expect((await user.call(listNotificationsEndpoint, { query: {} })).items).toMatchObject([
    {
      kind: 'friendRequest',
      body: 'Athlete B wants to be your friend.',
      path: '/friends',
      isRead: false,
    },
  ]);
});

test.each([
  ['accepted', acceptFriendshipEndpoint],
  ['blocked', blockUserEndpoint],
])('hides a friend request that is %s', async (_, endpoint) => {
  const requester = await receiveFriendRequest(server, user);

  await user.call(endpoint, { params: { id: requester.id } });

  expect(await readInbox(user)).toEqual([]);
});

test('pages through notifications of the same time', async () => {
  for (const name of ['B', 'C', 'D']) await receiveFriendRequest(server, user, `Athlete ${name}`);

  const first = await user.call(listNotificationsEndpoint, { query: { limit: 2 } });
  const second = await user.call(listNotificationsEndpoint, {
    query: { cursor: first.nextCursor },
  });

  expect([...first.items, ...second.items].map((item) => item.body)).toEqual(await readInbox(user));
});

test('leaves a notification unread that arrives after the list was shown', async () => {
  await receiveFriendRequest(server, user);
  const latestCreatedAt = server.clock.now().toISOString();
  server.clock.advanceBy(1000);
  await receiveFriendRequest(server, user);

  await user.call(markNotificationsReadEndpoint, { body: { latestCreatedAt } });

  expect(await user.call(countUnreadNotificationsEndpoint)).toEqual({ unreadCount: 1 });
});

test('stores a kind only while it is switched on', async () => {
  const params = { kind: 'friendRequest' };
  await user.call(switchNotificationKindEndpoint, { params, body: { isEnabled: false } });
  await receiveFriendRequest(server, user, 'Athlete B');
  await user.call(switchNotificationKindEndpoint, { params, body: { isEnabled: true } });
  await receiveFriendRequest(server, user, 'Athlete C');

  expect(await readInbox(user)).toEqual(['Athlete C wants to be your friend.']);
});

test('deletes a notification after 60 days', async () => {
  await receiveFriendRequest(server, user);
  server.clock.advanceBy(61 * 24 * 3_600_000);

  await server.runJob('delete-expired-notifications');

  expect(await readInbox(user)).toEqual([]);
});

describe('a joined event', () => {
  let organiser: TestUser;
  let params: { id: string };
  const saveEvent = (fields = {}) =>
    organiser.call(saveEventEndpoint, {
      params,
      body: { ...buildEventInput(server.clock.now()), ...fields },
    });

  beforeEach(async () => {
    organiser = await server.createUser();
    params = { id: randomUUID() };
    await saveEvent();
    await user.call(joinEventEndpoint, { params });
  });

  test('announces two changes once', async () => {
    await saveEvent({ distanceKm: 7 });
    await saveEvent({ distanceKm: 8 });

    expect(await readInbox(user)).toEqual(['The organiser changed this event. Check the details.']);
  });

  test('announces no save that changes nothing', async () => {
    await saveEvent();

    expect(await readInbox(user)).toEqual([]);
  });

  test.each([
    ['cancels it', () => organiser.call(cancelEventEndpoint, { params })],
    ['deletes their account', () => organiser.call(deleteAccountEndpoint)],
  ])('announces the cancellation when the organiser %s', async (_, cancelEvent) => {
    await cancelEvent();

    expect(await readInbox(user)).toEqual(['This event is cancelled.']);
  });

  test('announces nothing from a blocked organiser', async () => {
    await user.call(blockUserEndpoint, { params: { id: organiser.id } });

    await saveEvent({ title: 'Unwanted text' });

    expect(await readInbox(user)).toEqual([]);
  });
});
