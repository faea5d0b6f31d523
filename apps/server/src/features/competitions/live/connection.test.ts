import { randomUUID } from 'node:crypto';

import { HEARTBEAT_INTERVAL_MS, SOCKET_CLOSE_CODES } from '@fitness/domain/competitions';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { HOUR_MS } from '../../../../../../test/competition-factories';
import { saveTestCompetition, submitReps } from '../../../../../../test/server/competitions';
import {
  openLeaderboardSocket,
  subscribeAs,
} from '../../../../../../test/server/leaderboard-client';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import type { TestUser } from '../../../../../../test/server/test-user';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;
const ABNORMAL_CLOSE_CODE = 1006;

const server = await setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

afterEach(() => vi.useRealTimers());

async function subscribeToNewCompetition() {
  const competition = await saveTestCompetition(server, user);
  return { competition, client: await subscribeAs(server, user, competition.id) };
}

describe('the server closes a socket', () => {
  test('with an invalid token', async () => {
    const client = await openLeaderboardSocket(server);

    client.send({ type: 'authenticate', accessToken: 'invalid' });

    expect(await client.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('that does not authenticate within 5 seconds', async () => {
    await server.listen();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const client = await openLeaderboardSocket(server);

    vi.advanceTimersByTime(5000);

    expect(await client.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('whose token has expired, instead of sending it an update', async () => {
    const { competition, client } = await subscribeToNewCompetition();
    server.clock.advanceBy(HOUR_MS);

    await submitReps(user, competition, 40);

    await client.waitForClose();
    expect(client.received).toMatchObject({
      closeCode: SOCKET_CLOSE_CODES.unauthorized,
      standing: null,
    });
  });

  test.each(['not json', '{"type":"subscribe","competitionId":"1"}'])(
    'that sends %s',
    async (text) => {
      const client = await openLeaderboardSocket(server);

      client.socket.send(text);

      expect(await client.waitForClose()).toBe(SOCKET_CLOSE_CODES.invalidMessage);
    },
  );

  test('that sends a message over 4 kB', async () => {
    const client = await openLeaderboardSocket(server);

    client.socket.send('x'.repeat(5000));

    expect(await client.waitForClose()).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
  });

  test('that sends more than 50 messages between two heartbeats', async () => {
    const { client } = await subscribeToNewCompetition();

    for (let index = 0; index < 50; index += 1)
      client.send({ type: 'unsubscribe', competitionId: randomUUID() });

    expect(await client.waitForClose()).toBe(SOCKET_CLOSE_CODES.limitExceeded);
  });

  test('that has more than 5 subscriptions', async () => {
    const competitions = await Promise.all(
      [1, 2, 3, 4, 5].map(() => saveTestCompetition(server, user)),
    );
    const { client } = await subscribeToNewCompetition();

    for (const { id } of competitions) client.send({ type: 'subscribe', competitionId: id });

    expect(await client.waitForClose()).toBe(SOCKET_CLOSE_CODES.limitExceeded);
  });

  test("that is the user's eleventh", async () => {
    const { id } = await saveTestCompetition(server, user);
    await Promise.all(Array.from({ length: 10 }, () => subscribeAs(server, user, id)));

    const { received } = await subscribeAs(server, user, id);

    expect(received.closeCode).toBe(SOCKET_CLOSE_CODES.limitExceeded);
  });

  test('that has not responded to a ping by the next heartbeat', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { client } = await subscribeToNewCompetition();

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await client.waitForClose()).toBe(ABNORMAL_CLOSE_CODE);
  });

  test('that has over 64 kB waiting to be read', async () => {
    const { competition, client } = await subscribeToNewCompetition();
    client.socket.pause();
    // Fills the kernel's buffers, as a long series of unread updates would.
    const serverSocket = [...server.app.websocketServer.clients].at(-1);
    serverSocket?.send(
      JSON.stringify({ type: 'heartbeat', padding: 'x'.repeat(16 * 1024 * 1024) }),
    );

    await submitReps(user, competition, 40);

    await expect
      .poll(() => serverSocket?.readyState, { timeout: 20_000 })
      .toBe(client.socket.CLOSED);
  });
});
