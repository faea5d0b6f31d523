import { blockUserEndpoint } from '@fitness/domain/friends';
import {
  markNotificationsReadEndpoint,
  registerPushTokenEndpoint,
  revokePushTokenEndpoint,
  switchNotificationKindEndpoint,
} from '@fitness/domain/notifications';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';

import { saveTestCompetition } from '../../../../../../test/server/competitions';
import { receiveFriendRequest, registerPhone } from '../../../../../../test/server/notifications';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import type { TestUser } from '../../../../../../test/server/test-user';
import { notifyUsers } from '../notify-users';
import { findQuietHoursEnd } from './quiet-hours';
import { listPushTokens } from './tokens';

const MINUTE_MS = 60_000;

const server = await setUpTestServer();
let user: TestUser;
let pushToken: string;

/** Runs the job `delayMs` later, and returns the messages that the push service accepted. */
async function sendMessages(delayMs = 0) {
  server.clock.advanceBy(delayMs);
  await server.runJob('send-push-messages');
  return server.pushMessages.splice(0);
}

async function checkReceipts(): Promise<void> {
  server.clock.advanceBy(15 * MINUTE_MS);
  await server.runJob('check-push-receipts');
}

const listOwnTokens = () => listPushTokens(server.database, [user.id]);

beforeEach(async () => {
  server.clock.setTime('2026-03-04T12:00:00Z');
  server.pushService.setOutage(null);
  await server.database.deleteFrom('notifications').execute();
  user = await server.createUser();
  pushToken = await registerPhone(user);
});

describe('a message', () => {
  test('carries the text and route of its notification', async () => {
    await receiveFriendRequest(server, user);

    expect(await sendMessages()).toMatchObject([
      {
        to: pushToken,
        body: 'Athlete B wants to be your friend.',
        data: { path: '/friends' },
        channelId: 'social',
      },
    ]);
  });

  test('is queued as a job by its request', async () => {
    await sql`delete from graphile_worker._private_jobs`.execute(server.database);

    await receiveFriendRequest(server, user);

    const { rows } = await sql`select task_identifier from graphile_worker.jobs`.execute(
      server.database,
    );
    expect(rows).toEqual([{ taskIdentifier: 'send-push-messages' }]);
  });

  test('is sent once by concurrent and later jobs', async () => {
    await receiveFriendRequest(server, user);

    const messages = [
      ...(await Promise.all([sendMessages(), sendMessages()])),
      await sendMessages(60 * MINUTE_MS),
    ];

    expect(messages.flat()).toHaveLength(1);
  });

  test('summarises all pending notifications', async () => {
    await receiveFriendRequest(server, user);
    await receiveFriendRequest(server, user);

    expect(await sendMessages()).toMatchObject([
      { title: '2 new notifications', data: { path: '/notifications' } },
    ]);
  });

  test('reaches 120 phones, in chunks', async () => {
    const { id } = await saveTestCompetition(server, user);
    const users = await Promise.all(Array.from({ length: 20 }, () => server.createUser()));
    await Promise.all(
      users.flatMap((recipient) => Array.from({ length: 6 }, () => registerPhone(recipient))),
    );
    await notifyUsers(
      server.context,
      { kind: 'starting', competitionId: id },
      users.map(({ id: userId }) => ({ userId })),
    );

    expect(new Set((await sendMessages()).map((message) => message.to)).size).toBe(120);
  });

  test("is not blocked by another Expo project's token", async () => {
    const otherUser = await server.createUser();
    server.pushService.setTokenBehavior(await registerPhone(otherUser), { project: '@other/app' });
    await receiveFriendRequest(server, otherUser);
    await receiveFriendRequest(server, user);

    expect(await sendMessages()).toContainEqual(expect.objectContaining({ to: pushToken }));
  });
});

describe('at night', () => {
  let requester: TestUser;

  beforeEach(async () => {
    // 23:00 in Auckland.
    server.clock.setTime('2026-03-05T10:00:00Z');
    await user.call(registerPushTokenEndpoint, {
      body: { pushToken, timeZone: 'Pacific/Auckland' },
    });
    requester = await receiveFriendRequest(server, user);
  });

  test("a message waits until 08:00 in the user's time zone", async () => {
    const batches = [
      await sendMessages(),
      await sendMessages(539 * MINUTE_MS),
      await sendMessages(MINUTE_MS),
    ];

    expect(batches.map((messages) => messages.length)).toEqual([0, 0, 1]);
  });

  test.each([
    [
      'reads it',
      () =>
        user.call(markNotificationsReadEndpoint, {
          body: { latestCreatedAt: server.clock.now().toISOString() },
        }),
    ],
    ['blocks its sender', () => user.call(blockUserEndpoint, { params: { id: requester.id } })],
    [
      'mutes its kind',
      () =>
        user.call(switchNotificationKindEndpoint, {
          params: { kind: 'friendRequest' },
          body: { isEnabled: false },
        }),
    ],
  ])('a waiting message is dropped if the user %s', async (_, act) => {
    await sendMessages();

    await act();

    expect(await sendMessages(540 * MINUTE_MS)).toEqual([]);
  });

  test('"ending soon" is dropped if the competition ends before the morning', async () => {
    await user.call(blockUserEndpoint, { params: { id: requester.id } });
    const { id } = await saveTestCompetition(server, user, { endsAt: '2026-03-05T11:00:00.000Z' });
    await notifyUsers(server.context, { kind: 'endingSoon', competitionId: id }, [
      { userId: user.id },
    ]);
    await sendMessages();

    expect(await sendMessages(540 * MINUTE_MS)).toEqual([]);
  });
});

test.each([
  ['2026-03-28T20:59:00Z', undefined],
  ['2026-03-28T21:00:00Z', '2026-03-29T06:00:00.000Z'],
  ['2026-03-29T05:59:00Z', '2026-03-29T06:00:00.000Z'],
  ['2026-03-29T06:00:00Z', undefined],
])(
  'in the night in which Berlin changes its clocks, quiet hours at %s end at %s',
  (time, expected) => {
    expect(findQuietHoursEnd(new Date(time), 'Europe/Berlin')?.toISOString()).toBe(expected);
  },
);

describe('a failure', () => {
  beforeEach(() => receiveFriendRequest(server, user).then(() => undefined));

  test.each([429, 503])('with status %i is retried after a doubling delay', async (statusCode) => {
    server.pushService.setOutage(statusCode);
    await sendMessages();
    await sendMessages(MINUTE_MS);
    server.pushService.setOutage(null);

    const batches = [await sendMessages(MINUTE_MS), await sendMessages(MINUTE_MS)];

    expect(batches.map((messages) => messages.length)).toEqual([0, 1]);
  });

  test('is not retried after eight attempts', async () => {
    server.pushService.setOutage(503);
    for (let attemptIndex = 0; attemptIndex < 8; attemptIndex += 1)
      await sendMessages(64 * MINUTE_MS);
    server.pushService.setOutage(null);

    expect(await sendMessages(12 * 60 * MINUTE_MS)).toEqual([]);
  });

  test.each(['ticketError', 'receiptError'])(
    'with the %s DeviceNotRegistered deletes the token',
    async (field) => {
      server.pushService.setTokenBehavior(pushToken, { [field]: 'DeviceNotRegistered' });

      await sendMessages();
      await checkReceipts();

      expect(await listOwnTokens()).toEqual([]);
    },
  );

  test.each(['ticketError', 'receiptError'])(
    'with the %s MessageRateExceeded is retried',
    async (field) => {
      server.pushService.setTokenBehavior(pushToken, { [field]: 'MessageRateExceeded' });
      await sendMessages();
      await checkReceipts();
      server.pushService.setTokenBehavior(pushToken, {});

      expect(await sendMessages()).toHaveLength(1);
    },
  );

  test('is found in a receipt that arrives late', async () => {
    server.pushService.setTokenBehavior(pushToken, { isReceiptPending: true });
    await sendMessages();
    await checkReceipts();
    server.pushService.setTokenBehavior(pushToken, { receiptError: 'DeviceNotRegistered' });

    await checkReceipts();

    expect(await listOwnTokens()).toEqual([]);
  });

  test('of the credentials is logged without the token', async () => {
    server.pushService.setTokenBehavior(pushToken, { receiptError: 'InvalidCredentials' });

    await sendMessages();
    await checkReceipts();

    expect(server.logLines.filter((line) => line.includes('InvalidCredentials'))).toEqual([
      expect.not.stringContaining(pushToken),
    ]);
  });
});

describe('a token', () => {
  test('gets no pending message after its revocation', async () => {
    await receiveFriendRequest(server, user);

    await server.anonymous.call(revokePushTokenEndpoint, { body: { pushToken } });

    expect(await sendMessages()).toEqual([]);
  });

  test('moves to the next user of the phone', async () => {
    const nextUser = await server.createUser();

    await nextUser.call(registerPushTokenEndpoint, { body: { pushToken, timeZone: 'UTC' } });

    expect(await listOwnTokens()).toEqual([]);
  });

  test('is replaced by ten newer ones', async () => {
    server.clock.advanceBy(MINUTE_MS);
    const newerTokens = [];
    while (newerTokens.length < 10) newerTokens.push(await registerPhone(user));

    expect((await listOwnTokens()).map((token) => token.pushToken).sort()).toEqual(
      newerTokens.sort(),
    );
  });
});
