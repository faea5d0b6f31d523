import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError, defineEndpoint } from '@fitness/domain/api';
import { sql } from 'kysely';
import { z } from 'zod';

import type { ServerFeature } from '../../feature';

const HEALTH_TIMEOUT_MS = 2000;

const checkHealthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Respond with 200 if PostgreSQL runs a query within 2 s, and with 503 otherwise',
  isPublic: true,
  response: z.object({ status: z.literal('ok') }),
});

async function rejectAfterTimeout(): Promise<never> {
  await sleep(HEALTH_TIMEOUT_MS, undefined, { ref: false });
  throw new ApiError(
    503,
    'service_unavailable',
    `database did not respond within ${HEALTH_TIMEOUT_MS} ms`,
  );
}

export const healthFeature: ServerFeature = {
  registerRoutes(router, { database }) {
    router.registerEndpoint(checkHealthEndpoint, async () => {
      await Promise.race([sql`select 1`.execute(database), rejectAfterTimeout()]);
      return { status: 'ok' as const };
    });
  },
};
