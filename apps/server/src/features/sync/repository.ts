import { ApiError } from '@fitness/domain/api';
import {
  createServerVersion,
  type FieldVersions,
  type RecordKey,
  type StoredRecord,
  type SyncChange,
  type SyncRecord,
  type SyncTable,
  type TableCursor,
} from '@fitness/domain/sync';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectCheckpoint } from './checkpoints';

/** Bounds the memory of a push whose small writes name large records. */
const MAX_MERGED_BYTES = 32 * 1024 * 1024;

/** A row that was stored before versions existed has none. */
type Row<Value> = Omit<Value, 'fieldVersions'> & {
  revision: number;
  fieldVersions: FieldVersions | null;
};

function addMissingVersions<Value>(row: Row<Value>) {
  return { ...row, fieldVersions: row.fieldVersions ?? { id: createServerVersion(row.revision) } };
}

function groupByTable<Item extends RecordKey>(items: readonly Item[]): [SyncTable, Item[]][] {
  const tables = [...new Set(items.map((item) => item.table))];
  return tables.map((table) => [table, items.filter((item) => item.table === table)]);
}

/** Returns the records and tombstones that exist for `keys`. */
export async function findStoredRecords(
  database: Database,
  userId: string,
  keys: readonly RecordKey[],
): Promise<StoredRecord[]> {
  const tableQueries = groupByTable(keys).map(
    ([table, tableKeys]) => sql`
      select ${sql.lit(table)} as "table", id, revision, document, document_bytes, field_versions,
        sequence_numbers
      from ${sql.table(table)}
      where user_id = ${userId} and id = any(${tableKeys.map((key) => key.recordId)})
    `,
  );
  const { rows } = await sql<Row<StoredRecord & { isWithinLimit: boolean }>>`
    select "table", id as record_id, revision, field_versions, sequence_numbers, is_within_limit,
      case when is_within_limit then document end as document
    from (
      select *, sum(document_bytes) over () <= ${MAX_MERGED_BYTES} as is_within_limit
      from (${sql.join(tableQueries, sql` union all `)}) as records
    ) as measured_records
  `.execute(database);
  if (rows.some((row) => !row.isWithinLimit)) {
    const message = `the stored records of body.writes exceed ${MAX_MERGED_BYTES} bytes`;
    throw new ApiError(413, 'payload_too_large', message);
  }
  return rows.map(addMissingVersions);
}

export async function upsertRecords(
  transaction: Database,
  userId: string,
  records: readonly StoredRecord[],
): Promise<void> {
  for (const [table, tableRecords] of groupByTable(records)) {
    const rows = tableRecords.map(
      ({ recordId, revision, document, fieldVersions, sequenceNumbers }) => sql`(
        ${userId}, ${recordId}, ${revision}, ${document && JSON.stringify(document)},
        ${JSON.stringify(fieldVersions)}, ${JSON.stringify(sequenceNumbers)}
      )`,
    );
    await sql`
      insert into ${sql.table(table)}
        (user_id, id, revision, document, field_versions, sequence_numbers)
      values ${sql.join(rows)}
      on conflict (user_id, id) do update set
        revision = excluded.revision,
        document = excluded.document,
        field_versions = excluded.field_versions,
        sequence_numbers = excluded.sequence_numbers
    `.execute(transaction);
  }
}

interface PageOptions {
  /** At least one. */
  cursors: readonly TableCursor[];
  /** The latest commit that the device has seen. */
  checkpoint: number;
  /** Orders by the position in `cursors` first, and then by revision. */
  isOrderedByTable: boolean;
  limit: number;
  maxBytes: number;
}

interface PageRow {
  latestCheckpoint: number;
  isCheckpointKnown: boolean;
  /** Null in the only row of a page without changes. */
  isInPage: boolean | null;
}

/** Reads all tables and the checkpoint in one statement, and so from one snapshot. */
export async function readPage(
  database: Database,
  userId: string,
  { cursors, checkpoint, isOrderedByTable, limit, maxBytes }: PageOptions,
) {
  const candidateCount = limit + 1;
  const tableQueries = cursors.map(
    ({ table, afterRevision }, index) => sql`(
      select ${sql.lit(table)} as "table", ${sql.lit(isOrderedByTable ? index : 0)} as table_index,
        id, revision, document, document_bytes, field_versions
      from ${sql.table(table)}
      where user_id = ${userId} and revision > ${afterRevision}
      order by revision limit ${candidateCount}
    )`,
  );
  const { rows } = await sql<Row<SyncChange> & PageRow>`
    with checkpoints as materialized (
      select ${selectCheckpoint(userId)} as latest_checkpoint,
        ${selectCheckpoint(userId, checkpoint)} = ${checkpoint} as is_checkpoint_known
    )
    select checkpoints.*, "table", id as record_id, revision, field_versions, is_in_page,
      case when is_in_page then document end as document
    from checkpoints left join (
      select *, row_number() over page_order = 1
        or (row_number() over page_order <= ${limit} and sum(document_bytes) over page_order <= ${maxBytes})
        as is_in_page
      from (${sql.join(tableQueries, sql` union all `)}) as changes
      window page_order as (order by table_index, revision)
      order by table_index, revision limit ${candidateCount}
    ) as candidates on true
    order by table_index, revision
  `.execute(database);

  const { latestCheckpoint, isCheckpointKnown } = rows[0] as PageRow;
  const changes = rows.filter((row) => row.isInPage).map(addMissingVersions<SyncChange>);
  const hasMore = rows.some((row) => row.isInPage === false);
  return { changes, hasMore, checkpoint: latestCheckpoint, isCheckpointKnown };
}

/** Leaves out a record that is missing, deleted or another user's. */
export async function findRecords<Table extends SyncTable>(
  database: Database,
  table: Table,
  userId: string,
  recordIds: readonly string[],
): Promise<SyncRecord<Table>[]> {
  if (recordIds.length === 0) return [];
  const { rows } = await sql<{ document: SyncRecord<Table> }>`
    select document from ${sql.table(table)}
    where user_id = ${userId} and id = any(${recordIds}) and document is not null
  `.execute(database);
  return rows.map((row) => row.document);
}

export async function findRecord<Table extends SyncTable>(
  database: Database,
  table: Table,
  userId: string,
  recordId: string,
): Promise<SyncRecord<Table> | null> {
  const [record] = await findRecords(database, table, userId, [recordId]);
  return record ?? null;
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
