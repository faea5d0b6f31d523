import { ApiError } from '@fitness/domain/api';
import type { SyncErrorCode } from '@fitness/domain/sync';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { createUnauthorizedError } from '../../security/access-tokens';

/** The first release counted revisions from 1. Every later revision is above this one. */
const MAX_COUNTED_REVISION = 1e15;

function createDeletedUserError(userId: string): ApiError {
  return createUnauthorizedError(`user ${userId} is deleted`);
}

/** Serialises `transaction` with every other write of the users, and returns whether all exist. */
export async function lockUsers(
  transaction: Database,
  userIds: readonly string[],
): Promise<boolean> {
  // The rows are locked in the order of their ids, so crossed requests cannot deadlock.
  const users = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return users.length === userIds.length;
}

/** Locks the caller of a request, and throws a 401 `ApiError` if their account is deleted. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  if (!(await lockUsers(transaction, [userId]))) throw createDeletedUserError(userId);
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

/**
 * Selects the user's latest checkpoint up to `maxRevision`, or 0 if there is none. The first release
 * recorded no checkpoints, so each revision up to the last one that it counted is one.
 */
export function selectCheckpoint(userId: string, maxRevision = Number.MAX_SAFE_INTEGER) {
  return sql<number>`greatest(
    (select max(revision) from sync_checkpoints
      where user_id = ${userId} and revision <= ${maxRevision}),
    (select ${maxRevision}::bigint from sync_checkpoints
      where user_id = ${userId} and revision between ${maxRevision} and ${MAX_COUNTED_REVISION}),
    0
  )`;
}

export async function findCheckpoint(
  database: Database,
  userId: string,
  maxRevision?: number,
): Promise<number> {
  const { checkpoint } = await database
    .selectNoFrom(selectCheckpoint(userId, maxRevision).as('checkpoint'))
    .executeTakeFirstOrThrow();
  return checkpoint;
}

/** The error for a device that has seen a commit that the database lacks, as after a restore. */
export function createUnknownCheckpointError(checkpoint: number): ApiError {
  return new ApiError(
    409,
    'unknown_checkpoint' satisfies SyncErrorCode,
    `checkpoint ${checkpoint} is not in the user's history`,
  );
}
