import { ApiError } from '@fitness/domain/api';
import type { SyncErrorCode } from '@fitness/domain/sync';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { createUnauthorizedError } from '../../security/access-tokens';

function createDeletedUserError(userId: string): ApiError {
  return createUnauthorizedError(`user ${userId} is deleted`);
}

/** Serialises `transaction` with every other write of the user. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createDeletedUserError(userId));
}

/**
 * Reserves `revisionCount` consecutive revisions, and records the last as a checkpoint. The user's
 * row stays locked until `transaction` ends, so revisions commit in order and a pull misses none.
 * They start at PostgreSQL's time in microseconds or above, so a restored backup reuses none.
 */
export async function reserveRevisions(
  transaction: Database,
  userId: string,
  revisionCount: number,
): Promise<{ firstRevision: number; checkpoint: number }> {
  const { rows } = await sql<{ revision: number }>`
    with reservation as (
      update users
      set sync_revision = ${revisionCount}
        + greatest(sync_revision, (extract(epoch from clock_timestamp()) * 1e6)::bigint)
      where id = ${userId}
      returning id, sync_revision
    )
    insert into sync_checkpoints (user_id, revision) select * from reservation returning revision
  `.execute(transaction);
  const checkpoint = rows[0]?.revision;
  if (checkpoint === undefined) throw createDeletedUserError(userId);
  return { firstRevision: checkpoint - revisionCount + 1, checkpoint };
}

/** Returns the user's latest checkpoint up to `maxRevision`, or 0 if there is none. */
export async function findCheckpoint(
  database: Database,
  userId: string,
  maxRevision = Number.MAX_SAFE_INTEGER,
): Promise<number> {
  const row = await database
    .selectFrom('syncCheckpoints')
    .select('revision')
    .where('userId', '=', userId)
    .where('revision', '<=', maxRevision)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.revision ?? 0;
}

/** Throws if a device has seen a commit that the database lacks, as it does after a restore. */
export async function assertKnownCheckpoint(
  database: Database,
  userId: string,
  checkpoint: number,
): Promise<void> {
  if (checkpoint === 0 || (await findCheckpoint(database, userId, checkpoint)) === checkpoint)
    return;
  throw new ApiError(
    409,
    'unknown_checkpoint' satisfies SyncErrorCode,
    `checkpoint ${checkpoint} is not in the user's history`,
  );
}
