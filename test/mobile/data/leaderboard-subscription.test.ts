import {
  HEARTBEAT_INTERVAL_MS,
  type ServerMessage,
  SOCKET_CLOSE_CODES,
} from '@fitness/domain/competitions';

import {
  type LeaderboardSnapshot,
  subscribeToLeaderboard,
} from '@/features/competitions/detail/leaderboard-subscription';
import type { SocketListeners } from '@/services/transport';

const COMPETITION_ID = '00000000-0000-4000-8000-000000000001';
const ABNORMAL_CLOSE_CODE = 1006;
const FIRST_RECONNECT_DELAY_MS = 500;

beforeEach(() => jest.useFakeTimers());

/** Subscribes through a transport whose sockets the test drives. */
function createTestSubscription() {
  const sockets: (SocketListeners & { sentMessages: unknown[] })[] = [];
  const snapshots: LeaderboardSnapshot[] = [];
  let accessToken = 'first-token';
  const unsubscribe = subscribeToLeaderboard({
    competitionId: COMPETITION_ID,
    api: {
      getAccessToken: () => accessToken,
      refreshTokens: async () => void (accessToken = 'second-token'),
    },
    transport: {
      openSocket(_path, listeners) {
        const sentMessages: unknown[] = [];
        sockets.push({ ...listeners, sentMessages });
        return { send: (text) => sentMessages.push(JSON.parse(text)), close: () => undefined };
      },
    },
    onSnapshot: (snapshot) => snapshots.push(snapshot),
    onDisconnect: () => undefined,
    onNotFound: () => undefined,
  });
  const receiveMessage = (message: ServerMessage) =>
    sockets.at(-1)?.onMessage(JSON.stringify(message));

  function receiveLeaderboard(participantCount: number): void {
    receiveMessage({
      type: 'leaderboard',
      competitionId: COMPETITION_ID,
      leaderboard: { state: 'live', revision: 1, participantCount, rows: [] },
    });
    receiveMessage({ type: 'standing', competitionId: COMPETITION_ID, standing: null });
  }
  return { sockets, snapshots, unsubscribe, receive: receiveMessage, receiveLeaderboard };
}

test('delivers the current leaderboard again after the server has restarted', () => {
  const { sockets, snapshots, receiveLeaderboard } = createTestSubscription();
  receiveLeaderboard(1);

  sockets[0]?.onClose(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersByTime(FIRST_RECONNECT_DELAY_MS);
  receiveLeaderboard(2);

  expect(snapshots.map((snapshot) => snapshot.leaderboard.participantCount)).toEqual([1, 2]);
});

test('authenticates with a new token after the old one was rejected', () => {
  const { sockets } = createTestSubscription();

  sockets[0]?.onClose(SOCKET_CLOSE_CODES.unauthorized);
  jest.advanceTimersByTime(FIRST_RECONNECT_DELAY_MS);
  sockets[1]?.onOpen();

  expect(sockets[1]?.sentMessages).toEqual([
    { type: 'authenticate', accessToken: 'second-token' },
    { type: 'subscribe', competitionId: COMPETITION_ID },
  ]);
});

test('keeps a socket that delivers heartbeats', () => {
  const { sockets, receive } = createTestSubscription();

  for (let index = 0; index < 3; index += 1) {
    receive({ type: 'heartbeat' });
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  }

  expect(sockets).toHaveLength(1);
});

test('replaces a socket that misses a heartbeat', () => {
  const { sockets, receiveLeaderboard } = createTestSubscription();
  receiveLeaderboard(1);

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + 11_000);

  expect(sockets).toHaveLength(2);
});

test('does not reconnect after access was lost', () => {
  const { sockets, receive } = createTestSubscription();

  receive({ type: 'not_found', competitionId: COMPETITION_ID });
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});

test('does not reconnect after it was unsubscribed', () => {
  const { sockets, unsubscribe } = createTestSubscription();

  unsubscribe();
  sockets[0]?.onClose(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
