import { sql } from 'kysely';
import { vi } from 'vitest';

import type { Database } from '../../apps/server/src/database/connection';

/** Resolves once a statement in the test's database is blocked by another transaction's lock. */
export async function waitForLockWaiter(database: Database): Promise<void> {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await query.execute(database)).rows.length > 0, {
    timeout: 10_000,
  });
}
