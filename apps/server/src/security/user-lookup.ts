import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Database } from '../database/connection';

/**
 * Creates a check that a user exists. The calls of one event loop iteration share a query, so
 * under load the check adds a fraction of a query to each request.
 */
export function createUserLookup(database: Database): (userId: string) => Promise<boolean> {
  const pendingIds: string[] = [];
  let pendingQuery: Promise<Set<string>> | null = null;

  async function findExistingIds(): Promise<Set<string>> {
    await waitForImmediate();
    pendingQuery = null;
    const userIds = pendingIds.splice(0);
    const { rows } = await sql<{
      id: string;
    }>`select id from users where id = any(${userIds})`.execute(database);
    return new Set(rows.map(({ id }) => id));
  }

  return async (userId) => {
    pendingIds.push(userId);
    pendingQuery ??= findExistingIds();
    return (await pendingQuery).has(userId);
  };
}
