import { ApiError, type EndpointRequest } from '@fitness/domain/api';
import {
  createServerRecord,
  parseCursors,
  type pullChangesEndpoint,
  SYNC_TABLES,
  type SyncRecord,
  type SyncTable,
} from '@fitness/domain/sync';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { createUnknownCheckpointError, reserveRevisions } from './checkpoints';
import { findRecord, findStoredRecords, readPage, upsertRecords } from './repository';

/** A pull page ends at this size, unless its first record alone is larger. */
const MAX_PULL_PAGE_BYTES = 128 * 1024;

export async function pullChanges(
  { database }: ServerContext,
  userId: string,
  query: EndpointRequest<typeof pullChangesEndpoint>['query'],
) {
  const { afterRevision, checkpoint, limit } = query;
  const cursors =
    query.cursors === undefined
      ? SYNC_TABLES.map((table) => ({ table, afterRevision }))
      : parseCursors(query.cursors);
  if (cursors.length === 0)
    throw new ApiError(400, 'invalid_request', 'query.cursors: must name a known table');

  const { isCheckpointKnown, ...page } = await readPage(database, userId, {
    cursors,
    checkpoint,
    isOrderedByTable: query.cursors !== undefined,
    limit,
    maxBytes: MAX_PULL_PAGE_BYTES,
  });
  if (!isCheckpointKnown) throw createUnknownCheckpointError(checkpoint);
  return page;
}

/** Writes a record on the server's behalf. The user's phones receive it with their next pull. */
export async function saveRecord<Table extends SyncTable>(
  database: Database,
  table: Table,
  userId: string,
  record: SyncRecord<Table>,
): Promise<void> {
  if (!database.isTransaction) {
    return database
      .transaction()
      .execute((transaction) => saveRecord(transaction, table, userId, record));
  }
  const { firstRevision } = await reserveRevisions(database, userId, 1);
  const [stored] = await findStoredRecords(database, userId, [{ table, recordId: record.id }]);
  await upsertRecords(database, userId, [createServerRecord(table, record, stored, firstRevision)]);
}

export async function getRecord<Table extends SyncTable>(
  { database }: ServerContext,
  table: Table,
  userId: string,
  recordId: string,
): Promise<SyncRecord<Table>> {
  const record = await findRecord(database, table, userId, recordId);
  if (!record) throw new ApiError(404, 'not_found', `${table} has no record with id ${recordId}`);
  return record;
}
