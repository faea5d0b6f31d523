import { z } from 'zod';

import { createTextSchema, idSchema } from '../common/schemas';
import { leaderboardSchema, standingSchema } from './leaderboard';

export const LEADERBOARD_SOCKET_PATH = '/v1/leaderboards';

/** The server sends a `heartbeat` message at this interval, so a client can detect a broken connection. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

export const SOCKET_CLOSE_CODES = {
  invalidMessage: 4400,
  unauthorized: 4401,
  limitExceeded: 4429,
};

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), accessToken: createTextSchema(1, 800) }),
  z.object({ type: z.literal('subscribe'), competitionId: idSchema }),
  z.object({ type: z.literal('unsubscribe'), competitionId: idSchema }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('leaderboard'),
    competitionId: idSchema,
    leaderboard: leaderboardSchema,
  }),
  z.object({
    type: z.literal('standing'),
    competitionId: idSchema,
    standing: standingSchema.nullable(),
  }),
  /** Ends a subscription: the competition does not exist or is not visible to the user. */
  z.object({ type: z.literal('not_found'), competitionId: idSchema }),
  z.object({ type: z.literal('heartbeat') }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
