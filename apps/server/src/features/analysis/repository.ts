import { sql } from 'kysely';

import type { Database } from '../../database/connection';

/** Counts the user's finished sessions, and stops at `maxCount`. */
export async function countFinishedSessions(
  database: Database,
  userId: string,
  maxCount: number,
): Promise<number> {
  const rows = await database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where(sql`document ->> 'state'`, '=', 'finished')
    .limit(maxCount)
    .execute();
  return rows.length;
}

/** Returns the day's run count including this run. The row stays locked until the transaction ends. */
export async function incrementRunCount(
  transaction: Database,
  userId: string,
  day: string,
): Promise<number> {
  const { runCount } = await transaction
    .insertInto('analysisUsage')
    .values({ userId, day, runCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'day'])
        .doUpdateSet((builder) => ({ runCount: builder('analysisUsage.runCount', '+', 1) })),
    )
    .returning('runCount')
    .executeTakeFirstOrThrow();
  return runCount;
}

export function listUsage(database: Database, userId: string) {
  return database
    .selectFrom('analysisUsage')
    .select(['day', 'runCount'])
    .where('userId', '=', userId)
    .orderBy('day')
    .execute();
}
