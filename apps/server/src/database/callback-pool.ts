import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

function runQuery(client: pg.PoolClient, statement: string, parameters: unknown[]) {
  return new Promise<pg.QueryResult>((resolve, reject) => {
    client.query(statement, parameters, (error: Error | null, result) =>
      error ? reject(error) : resolve(result),
    );
  });
}

/**
 * Adapts `pool` so that Kysely queries through pg's callback API. With pg's promise API, a closure
 * in V8's old generation references each result, which then stays until a full collection.
 */
export function createCallbackPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (statement: string, parameters: unknown[]) =>
        runQuery(client, statement, parameters);
      // Kysely calls the other overload of `query` only if the dialect has a cursor.
      return {
        query: query as unknown as PostgresPoolClient['query'],
        release: client.release.bind(client),
      };
    },
    end: () => pool.end(),
  };
}
