import type { Writable } from 'node:stream';

import { ApiError } from '@fitness/domain/api';
import {
  type ClientMessage,
  clientMessageSchema,
  HEARTBEAT_INTERVAL_MS,
  SOCKET_CLOSE_CODES,
} from '@fitness/domain/competitions';
import type { WebSocket } from '@fastify/websocket';

import type { ServerContext } from '../../../context';
import { serializeMessage, type Subscriber } from './channel';
import type { LeaderboardHub } from './hub';

const AUTHENTICATION_TIMEOUT_MS = 5000;
const MAX_SUBSCRIPTION_COUNT = 5;
const MAX_MESSAGES_PER_HEARTBEAT = 50;
const MAX_BUFFERED_BYTES = 64 * 1024;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

function parseClientMessage(text: string): ClientMessage | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Serves one WebSocket until it closes. `stream` is the TCP socket below it. */
export function serveConnection(
  context: ServerContext,
  hub: LeaderboardHub,
  socket: WebSocket,
  stream: Writable,
): void {
  const competitionIds = new Set<string>();
  let login: { subscriber: Subscriber; expiresAt: Date } | undefined;
  let messageQueue = Promise.resolve();
  let messageCount = 0;
  let isAwaitingPong = false;

  const isOpen = () => socket.readyState === socket.OPEN;

  function sendMessages(messages: readonly (Buffer | string)[]): void {
    if (login && login.expiresAt <= context.clock.now()) {
      return socket.close(SOCKET_CLOSE_CODES.unauthorized, 'access token has expired');
    }
    // A client that does not read would not receive a close frame either.
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
    stream.cork();
    for (const message of messages) socket.send(message, { binary: false });
    stream.uncork();
  }

  function handleAccessLoss(competitionId: string): void {
    competitionIds.delete(competitionId);
    sendMessages([serializeMessage({ type: 'not_found', competitionId })]);
  }

  async function authenticateSocket(accessToken: string): Promise<void> {
    const { userId, expiresAt } = await context.accessTokens.verify(accessToken);
    if (!isOpen()) return;
    if (!hub.addConnection(userId)) {
      return socket.close(SOCKET_CLOSE_CODES.limitExceeded, 'too many connections of this user');
    }
    clearTimeout(authenticationTimer);
    login = { subscriber: { userId, sendMessages, handleAccessLoss }, expiresAt };
  }

  async function handleMessage(message: ClientMessage): Promise<void> {
    if (!isOpen()) return;
    if (message.type === 'authenticate') {
      if (login) return socket.close(SOCKET_CLOSE_CODES.invalidMessage, 'already authenticated');
      return authenticateSocket(message.accessToken);
    }
    if (!login)
      return socket.close(SOCKET_CLOSE_CODES.unauthorized, 'authenticate must come first');

    const { competitionId } = message;
    competitionIds.delete(competitionId);
    if (message.type === 'unsubscribe') return hub.unsubscribe(competitionId, login.subscriber);
    if (competitionIds.size >= MAX_SUBSCRIPTION_COUNT) {
      return socket.close(
        SOCKET_CLOSE_CODES.limitExceeded,
        `more than ${MAX_SUBSCRIPTION_COUNT} subscriptions`,
      );
    }
    competitionIds.add(competitionId);
    hub.subscribe(competitionId, login.subscriber);
  }

  function handleError(error: unknown): void {
    if (error instanceof ApiError)
      return socket.close(SOCKET_CLOSE_CODES.unauthorized, error.message);
    context.logger.error({ err: error }, 'leaderboard socket message failed');
    socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
  }

  function sendHeartbeat(): void {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    messageCount = 0;
    socket.ping();
    sendMessages([serializeMessage({ type: 'heartbeat' })]);
  }

  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  const authenticationTimer = setTimeout(
    () => socket.close(SOCKET_CLOSE_CODES.unauthorized, 'authentication timed out'),
    AUTHENTICATION_TIMEOUT_MS,
  );

  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('message', (data: Buffer) => {
    messageCount += 1;
    if (messageCount > MAX_MESSAGES_PER_HEARTBEAT) {
      return socket.close(SOCKET_CLOSE_CODES.limitExceeded, 'too many messages');
    }
    const message = parseClientMessage(data.toString());
    if (!message) return socket.close(SOCKET_CLOSE_CODES.invalidMessage, 'message is malformed');
    // A client sends `subscribe` without waiting for the result of `authenticate`.
    messageQueue = messageQueue.then(() => handleMessage(message)).catch(handleError);
  });
  socket.on('close', () => {
    clearInterval(heartbeatTimer);
    clearTimeout(authenticationTimer);
    if (!login) return;
    for (const competitionId of competitionIds) hub.unsubscribe(competitionId, login.subscriber);
    hub.removeConnection(login.subscriber.userId);
  });
}
