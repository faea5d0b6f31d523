import { SYNC_TABLES } from '@fitness/domain/sync';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';

/** What a row and its index entries take beside the document. A tombstone keeps taking it. */
export const ROW_OVERHEAD_BYTES = 500;

export async function countSharedWorkouts(database: Database, userId: string): Promise<number> {
  const { workoutCount } = await database
    .selectFrom('workouts')
    .select(({ fn }) => fn.countAll<number>().as('workoutCount'))
    .where('userId', '=', userId)
    .where('shareNumber', 'is not', null)
    .executeTakeFirstOrThrow();
  return workoutCount;
}

function insertMeasuredUsage(database: Database, userId: string) {
  const tableSizes = SYNC_TABLES.map(
    (table) => sql`(
      select coalesce(sum(document_bytes + ${ROW_OVERHEAD_BYTES}), 0)
      from ${sql.table(table)} where user_id = ${userId}
    )`,
  );
  return database
    .insertInto('storageUsage')
    .values({ userId, usedBytes: sql`${sql.join(tableSizes, sql` + `)}` })
    .returning('usedBytes')
    .executeTakeFirstOrThrow();
}

/** Returns the user's usage in bytes after a change of `growthBytes` that is already stored. */
export async function updateStorageUsage(
  transaction: Database,
  userId: string,
  growthBytes: number,
): Promise<number> {
  const usage = await transaction
    .updateTable('storageUsage')
    .set((row) => ({ usedBytes: row('usedBytes', '+', growthBytes) }))
    .where('userId', '=', userId)
    .returning('usedBytes')
    .executeTakeFirst();
  return (usage ?? (await insertMeasuredUsage(transaction, userId))).usedBytes;
}
