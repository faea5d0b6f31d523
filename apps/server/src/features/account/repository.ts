import { createHash } from 'node:crypto';

import type { User } from '@fitness/domain/auth';
import type { SyncTable } from '@fitness/domain/sync';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';

const MAX_BATCH_ROW_COUNT = 200;
const MAX_BATCH_BYTES = 256 * 1024;

export function findUser(database: Database, userId: string): Promise<User | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'email', 'friendCode'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

/** The hash has no secret, so that a change of secrets leaves the deletion known. */
function hashUserId(userId: string): string {
  return createHash('sha256').update(userId).digest('base64url');
}

export async function deleteUser(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
  await database
    .insertInto('deletedAccounts')
    .values({ userIdHash: hashUserId(userId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function filterDeletedUserIds(
  database: Database,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const rows = await database
    .selectFrom('deletedAccounts')
    .select('userIdHash')
    .where('userIdHash', 'in', userIds.map(hashUserId))
    .execute();
  const hashes = new Set(rows.map((row) => row.userIdHash));
  return userIds.filter((userId) => hashes.has(hashUserId(userId)));
}

/**
 * Returns the user's documents after `afterId` as JSON text, in the order of their ids. The batch
 * ends with the document that reaches `MAX_BATCH_BYTES`.
 */
export async function listDocumentBatch(
  database: Database,
  table: SyncTable,
  userId: string,
  afterId: string | undefined,
) {
  const { rows } = await sql<{ id: string; documentJson: string }>`
    select id, document::text as document_json
    from (
      select id, document, sum(document_bytes) over (order by id) - document_bytes as offset_bytes
      from ${sql.table(table)}
      where user_id = ${userId} and document is not null
        and ${afterId === undefined ? sql`true` : sql`id > ${afterId}`}
      order by id limit ${MAX_BATCH_ROW_COUNT}
    ) as candidates
    where offset_bytes < ${MAX_BATCH_BYTES}
    order by id
  `.execute(database);
  return rows;
}
