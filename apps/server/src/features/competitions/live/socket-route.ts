import { LEADERBOARD_SOCKET_PATH } from '@fitness/domain/competitions';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../../../context';
import { serveConnection } from './connection';
import { LeaderboardHub } from './hub';

/** The access token is the first message, because proxies write URLs to their logs. */
export function registerLeaderboardSocket(app: FastifyInstance, context: ServerContext): void {
  const hub = new LeaderboardHub(context);
  app.addHook('onClose', () => hub.close());
  app.get(LEADERBOARD_SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket, request) =>
    serveConnection(context, hub, socket, request.socket),
  );
}
