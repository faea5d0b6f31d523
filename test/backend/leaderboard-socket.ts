import {
  clientMessageSchema,
  type Leaderboard,
  LEADERBOARD_SOCKET_PATH,
  type ServerMessage,
  type Standing,
} from '@fitness/domain/competitions';

import type { Emitter } from '@/utilities/emitter';
import type { BackendCore } from './core';

const NORMAL_CLOSE_CODE = 1000;

type ReadLeaderboard = (
  competitionId: string,
  userId: string,
) => { leaderboard: Leaderboard; standing: Standing | null };

/** Sends a subscriber the leaderboard at once, and again at each of `changes`. */
export function addLeaderboardSocket(
  core: BackendCore,
  changes: Emitter<void>,
  readLeaderboard: ReadLeaderboard,
): void {
  core.handleSocket(LEADERBOARD_SOCKET_PATH, (client) => {
    let userId = '';
    let unsubscribe: (() => void) | undefined;
    const sendMessage = (message: ServerMessage) => client.onMessage(JSON.stringify(message));

    function sendLeaderboard(competitionId: string): void {
      const { leaderboard, standing } = readLeaderboard(competitionId, userId);
      sendMessage({ type: 'leaderboard', competitionId, leaderboard });
      sendMessage({ type: 'standing', competitionId, standing });
    }

    void Promise.resolve().then(client.onOpen);
    return {
      send(text) {
        const message = clientMessageSchema.parse(JSON.parse(text));
        if (message.type === 'authenticate') userId = message.accessToken;
        if (message.type !== 'subscribe') return;
        unsubscribe = changes.subscribe(() => sendLeaderboard(message.competitionId));
        sendLeaderboard(message.competitionId);
      },
      close() {
        unsubscribe?.();
        void Promise.resolve().then(() => client.onClose(NORMAL_CLOSE_CODE));
      },
    };
  });
}
