import { once } from 'node:events';

import {
  type ClientMessage,
  type Leaderboard,
  LEADERBOARD_SOCKET_PATH,
  serverMessageSchema,
  type Standing,
} from '@fitness/domain/competitions';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import type { TestServer } from './test-server';
import type { TestUser } from './test-user';

export const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

/** What a socket has received so far. */
interface Received {
  leaderboards: Leaderboard[];
  standing?: Standing | null;
  isNotFound: boolean;
  closeCode?: number;
}

/** Opens a socket that is closed when the test ends. */
export async function openLeaderboardSocket(server: TestServer) {
  const socket = new WebSocket(
    (await server.listen()).replace('http', 'ws') + LEADERBOARD_SOCKET_PATH,
  );
  const received: Received = { leaderboards: [], isNotFound: false };
  socket.on('close', (closeCode) => (received.closeCode = closeCode));
  socket.on('message', (data: Buffer) => {
    const message = serverMessageSchema.parse(JSON.parse(data.toString()));
    if (message.type === 'leaderboard') received.leaderboards.push(message.leaderboard);
    if (message.type === 'standing') received.standing = message.standing;
    if (message.type === 'not_found') received.isNotFound = true;
  });
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  return {
    socket,
    received,
    send: (message: ClientMessage) => socket.send(JSON.stringify(message)),
    waitForClose: () => vi.waitUntil(() => received.closeCode, WAIT_OPTIONS),
    /** Resolves to the first leaderboard that satisfies `isExpected`. */
    waitForLeaderboard: (isExpected: (leaderboard: Leaderboard) => boolean) =>
      vi.waitUntil(() => received.leaderboards.find(isExpected), WAIT_OPTIONS),
  };
}

/** Subscribes as `user`, or without authentication for null, and waits for the server's response. */
export async function subscribeAs(
  server: TestServer,
  user: TestUser | null,
  competitionId: string,
) {
  const client = await openLeaderboardSocket(server);
  const { received } = client;
  if (user) client.send({ type: 'authenticate', accessToken: user.getAccessToken() });
  client.send({ type: 'subscribe', competitionId });
  await vi.waitUntil(
    () => received.standing !== undefined || received.isNotFound || received.closeCode,
    WAIT_OPTIONS,
  );
  return client;
}
