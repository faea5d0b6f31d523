import { computeBackoffDelayMs } from '@fitness/domain/common';
import {
  type ClientMessage,
  HEARTBEAT_INTERVAL_MS,
  type Leaderboard,
  LEADERBOARD_SOCKET_PATH,
  type ServerMessage,
  serverMessageSchema,
  SOCKET_CLOSE_CODES,
  type Standing,
} from '@fitness/domain/competitions';

import type { ApiClient } from '@/data/api/api-client';
import type { Socket, Transport } from '@/services/transport';

const RECONNECT_POLICY = { initialDelayMs: 500, maxDelayMs: 15_000 };
const FIRST_MESSAGE_TIMEOUT_MS = 8000;
const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 10_000;

export interface LeaderboardSnapshot {
  leaderboard: Leaderboard;
  standing: Standing | null;
}

interface SubscriptionOptions {
  transport: Pick<Transport, 'openSocket'>;
  api: Pick<ApiClient, 'getAccessToken' | 'refreshTokens'>;
  competitionId: string;
  onSnapshot(snapshot: LeaderboardSnapshot): void;
  /** Called when a connection that delivered `lastSnapshot` ends, for any reason. */
  onDisconnect(lastSnapshot: LeaderboardSnapshot): void;
  /** Called when the user cannot see the competition. The subscription has then ended. */
  onNotFound(): void;
}

/** Returns undefined for a message that this release does not know. */
function parseServerMessage(text: string): ServerMessage | undefined {
  try {
    return serverMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * Follows a leaderboard until the returned function is called, and reconnects with backoff. The
 * server responds to each subscription with the full state, so no message needs to be replayed.
 */
export function subscribeToLeaderboard(options: SubscriptionOptions): () => void {
  const { transport, api, competitionId } = options;
  let currentSocket: Socket | undefined;
  let received: Partial<LeaderboardSnapshot> = {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function getSnapshot(): LeaderboardSnapshot | undefined {
    const { leaderboard, standing } = received;
    return leaderboard && standing !== undefined ? { leaderboard, standing } : undefined;
  }

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    const [socket, snapshot] = [currentSocket, getSnapshot()];
    currentSocket = undefined;
    received = {};
    clearTimeout(timer);
    socket?.close();
    if (snapshot) options.onDisconnect(snapshot);
  }

  function scheduleReconnect(): void {
    closeSocket();
    failureCount += 1;
    restartTimer(
      connectSocket,
      computeBackoffDelayMs(RECONNECT_POLICY, failureCount, Math.random()),
    );
  }

  function handleMessage(message: ServerMessage | undefined): void {
    failureCount = 0;
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    if (message?.type === 'not_found') {
      closeSocket();
      return options.onNotFound();
    }
    if (message?.type === 'leaderboard') received.leaderboard = message.leaderboard;
    else if (message?.type === 'standing') received.standing = message.standing;
    else return;
    const snapshot = getSnapshot();
    if (snapshot) options.onSnapshot(snapshot);
  }

  function handleClose(closeCode: number): void {
    // If the refresh fails or is late, the next attempt is rejected too and repeats it.
    if (closeCode === SOCKET_CLOSE_CODES.unauthorized) api.refreshTokens().catch(() => undefined);
    scheduleReconnect();
  }

  function connectSocket(): void {
    const sendMessage = (message: ClientMessage) => socket.send(JSON.stringify(message));
    // A socket that was replaced can still deliver events.
    const isCurrent = () => socket === currentSocket;
    const socket = transport.openSocket(LEADERBOARD_SOCKET_PATH, {
      onOpen() {
        if (!isCurrent()) return;
        sendMessage({ type: 'authenticate', accessToken: api.getAccessToken() });
        sendMessage({ type: 'subscribe', competitionId });
      },
      onMessage(text) {
        if (isCurrent()) handleMessage(parseServerMessage(text));
      },
      onClose(closeCode) {
        if (isCurrent()) handleClose(closeCode);
      },
    });
    currentSocket = socket;
    restartTimer(scheduleReconnect, FIRST_MESSAGE_TIMEOUT_MS);
  }

  connectSocket();
  return closeSocket;
}
