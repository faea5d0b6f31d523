import { defineEndpoint } from '@fitness/domain/api';
import { sql } from 'kysely';
import { z } from 'zod';

import type { ServerFeature } from '../../feature';

const checkHealthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answer 200 while the process can query PostgreSQL, and 503 otherwise',
  isPublic: true,
  response: z.object({ status: z.literal('ok') }),
});

export const healthFeature: ServerFeature = {
  registerRoutes(router, { database }) {
    router.registerEndpoint(checkHealthEndpoint, async () => {
      await sql`select 1`.execute(database);
      return { status: 'ok' as const };
    });
  },
};
