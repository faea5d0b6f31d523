import { ApiError } from '@fitness/domain/api';
import {
  type SyncChange,
  type SyncRecord,
  type SyncRejection,
  type SyncTable,
  type SyncWrite,
  validateWrite,
} from '@fitness/domain/sync';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { isInvalidDataError } from '../../database/errors';
import { findRecord, listChanges, reserveRevisions, upsertRecords } from './repository';

/** A pull page ends at this size, unless its first record alone is larger. */
const MAX_PULL_PAGE_BYTES = 128 * 1024;
/** Stands for the server in `sequenceNumbers`. No device has this id, because it is not a UUID. */
const SERVER_DEVICE_ID = 'server';

/** Keeps the latest write of each record, in ascending sequence number. */
function selectLatestWrites(writes: readonly SyncWrite[]): SyncWrite[] {
  const writesByRecord = new Map<string, SyncWrite>();
  for (const write of writes.toSorted(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  )) {
    const recordKey = `${write.table}/${write.recordId}`;
    writesByRecord.delete(recordKey);
    writesByRecord.set(recordKey, write);
  }
  return [...writesByRecord.values()];
}

async function storeWrites(
  database: Database,
  userId: string,
  deviceId: string,
  writes: readonly SyncWrite[],
) {
  await database.transaction().execute(async (transaction) => {
    const firstRevision = await reserveRevisions(transaction, userId, writes.length);
    const changes = writes.map((write, index) => ({ ...write, revision: firstRevision + index }));
    for (const table of new Set(writes.map((write) => write.table))) {
      const tableChanges = changes.filter((change) => change.table === table);
      await upsertRecords(transaction, table, { userId, deviceId }, tableChanges);
    }
  });
}

/** Stores `writes` in one transaction. If PostgreSQL refuses a value, only its write is rejected. */
async function storeOrRejectWrites(
  database: Database,
  userId: string,
  deviceId: string,
  writes: readonly SyncWrite[],
): Promise<SyncRejection[]> {
  const [firstWrite] = writes;
  if (!firstWrite) return [];
  try {
    await storeWrites(database, userId, deviceId, writes);
    return [];
  } catch (error) {
    if (!isInvalidDataError(error)) throw error;
    if (writes.length === 1) {
      const message = `document cannot be stored (SQLSTATE ${error.code})`;
      return [{ sequenceNumber: firstWrite.sequenceNumber, errorCode: 'invalid_request', message }];
    }
  }

  const rejections: SyncRejection[] = [];
  for (const write of writes) {
    rejections.push(...(await storeOrRejectWrites(database, userId, deviceId, [write])));
  }
  return rejections;
}

export async function pushWrites(
  { database }: ServerContext,
  userId: string,
  { deviceId, writes }: { deviceId: string; writes: SyncWrite[] },
): Promise<{ rejections: SyncRejection[] }> {
  const results = writes.map((write) => validateWrite(userId, write));
  const validWrites = selectLatestWrites(
    results.flatMap((result) => (result.isValid ? [result.write] : [])),
  );
  return {
    rejections: [
      ...results.flatMap((result) => (result.isValid ? [] : [result.rejection])),
      ...(await storeOrRejectWrites(database, userId, deviceId, validWrites)),
    ],
  };
}

export function pullChanges(
  { database }: ServerContext,
  userId: string,
  query: { afterRevision: number; limit: number },
): Promise<{ changes: SyncChange[]; hasMore: boolean }> {
  return listChanges(database, userId, { ...query, maxBytes: MAX_PULL_PAGE_BYTES });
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
  const revision = await reserveRevisions(database, userId, 1);
  await upsertRecords(database, table, { userId, deviceId: SERVER_DEVICE_ID }, [
    { recordId: record.id, document: record, revision, sequenceNumber: revision },
  ]);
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
