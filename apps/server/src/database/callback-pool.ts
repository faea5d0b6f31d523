import { promisify } from 'node:util';

import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/**
 * Adapts `pool` so that Kysely queries through pg's callback API. With pg's promise API, a closure
 * in V8's old generation references each result, which then stays until a full collection.
 */
export function createCallbackPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      // Kysely uses the other overload of `query`, for cursors, only in `stream`.
      const query = promisify(client.query.bind(client)) as unknown as PostgresPoolClient['query'];
      return { query, release: client.release.bind(client) };
    },
    end: () => pool.end(),
  };
}
