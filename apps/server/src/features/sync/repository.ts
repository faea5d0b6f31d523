import {
  SYNC_TABLES,
  type SyncChange,
  type SyncRecord,
  type SyncTable,
} from '@fitness/domain/sync';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { createUnauthorizedError } from '../../security/access-tokens';

interface RecordRevision {
  recordId: string;
  document: object | null;
  revision: number;
  sequenceNumber: number;
}

/**
 * Reserves `revisionCount` consecutive revisions and returns the first. The user's row stays locked
 * until `transaction` ends, so revisions commit in ascending order and a pull misses none.
 */
export async function reserveRevisions(
  transaction: Database,
  userId: string,
  revisionCount: number,
): Promise<number> {
  const user = await transaction
    .updateTable('users')
    .set((expression) => ({ syncRevision: expression('syncRevision', '+', revisionCount) }))
    .where('id', '=', userId)
    .returning('syncRevision')
    .executeTakeFirstOrThrow(() => createUnauthorizedError(`user ${userId} is deleted`));
  return user.syncRevision - revisionCount + 1;
}

/** Serialises `transaction` with every other write of the user. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await reserveRevisions(transaction, userId, 0);
}

/** Stores each record, unless the device has written it with the same or a later sequence number. */
export async function upsertRecords(
  transaction: Database,
  table: SyncTable,
  { userId, deviceId }: { userId: string; deviceId: string },
  records: readonly RecordRevision[],
): Promise<void> {
  const rows = records.map(({ recordId, revision, document, sequenceNumber }) => {
    const documentJson = document && JSON.stringify(document);
    const sequenceNumbersJson = JSON.stringify({ [deviceId]: sequenceNumber });
    return sql`(${userId}, ${recordId}, ${revision}, ${documentJson}, ${sequenceNumbersJson})`;
  });
  await sql`
    insert into ${sql.table(table)} as stored (user_id, id, revision, document, sequence_numbers)
    values ${sql.join(rows)}
    on conflict (user_id, id) do update set
      revision = excluded.revision,
      document = excluded.document,
      sequence_numbers = stored.sequence_numbers || excluded.sequence_numbers
    where (excluded.sequence_numbers ->> ${deviceId})::bigint
      > coalesce((stored.sequence_numbers ->> ${deviceId})::bigint, 0)
  `.execute(transaction);
}

/** Reads all tables in one statement, and so from one snapshot. */
export async function listChanges(
  database: Database,
  userId: string,
  { afterRevision, limit, maxBytes }: { afterRevision: number; limit: number; maxBytes: number },
): Promise<{ changes: SyncChange[]; hasMore: boolean }> {
  const candidateCount = limit + 1;
  const tableQueries = SYNC_TABLES.map(
    (table) => sql`(
      select ${sql.lit(table)} as "table", id, revision, document, document_bytes
      from ${sql.table(table)}
      where user_id = ${userId} and revision > ${afterRevision}
      order by revision limit ${candidateCount}
    )`,
  );
  const { rows } = await sql<SyncChange & { isInPage: boolean }>`
    select "table", id as record_id, revision, is_in_page,
      case when is_in_page then document end as document
    from (
      select *, row_number() over by_revision = 1
        or (row_number() over by_revision <= ${limit} and sum(document_bytes) over by_revision <= ${maxBytes})
        as is_in_page
      from (${sql.join(tableQueries, sql` union all `)}) as changes
      window by_revision as (order by revision)
      order by revision limit ${candidateCount}
    ) as candidates
    order by revision
  `.execute(database);

  const changes = rows.filter((row) => row.isInPage);
  return { changes, hasMore: changes.length < rows.length };
}

/** Returns null for a record that is missing, deleted or another user's. */
export async function findRecord<Table extends SyncTable>(
  database: Database,
  table: Table,
  userId: string,
  recordId: string,
): Promise<SyncRecord<Table> | null> {
  const { rows } = await sql<{ document: SyncRecord<Table> | null }>`
    select document from ${sql.table(table)} where user_id = ${userId} and id = ${recordId}
  `.execute(database);
  return rows[0]?.document ?? null;
}

export async function listRecords<Table extends SyncTable>(
  database: Database,
  table: Table,
  userId: string,
): Promise<SyncRecord<Table>[]> {
  const { rows } = await sql<{ document: SyncRecord<Table> }>`
    select document from ${sql.table(table)}
    where user_id = ${userId} and document is not null
    order by revision
  `.execute(database);
  return rows.map((row) => row.document);
}
