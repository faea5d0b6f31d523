import {
  applyWrites,
  createServerRecord,
  formatRecordKey,
  listAffectedKeys,
  parseCursors,
  pullChangesEndpoint,
  pushWritesEndpoint,
  type StoredRecord,
  type SyncDocument,
  type SyncRecord,
  type SyncTable,
  TABLE_DEFINITIONS,
} from '@fitness/domain/sync';

import type { createRouter } from './router';

/** Registers the sync endpoints, and returns direct access to the records. */
export function registerSync(router: ReturnType<typeof createRouter>) {
  const recordsByUserId = new Map<string, Map<string, StoredRecord>>();
  let checkpoint = 0;

  function getRecords(userId: string): Map<string, StoredRecord> {
    const records = recordsByUserId.get(userId) ?? new Map<string, StoredRecord>();
    recordsByUserId.set(userId, records);
    return records;
  }

  const listTableRecords = (userId: string, table: SyncTable) =>
    [...getRecords(userId).values()].filter((record) => record.table === table);

  router.handle(pushWritesEndpoint, ({ userId, body }) => {
    const records = getRecords(userId);
    const { updatedRecords, ...results } = applyWrites(
      { ...body, userId },
      [...records.values()],
      checkpoint + 1,
    );
    checkpoint += listAffectedKeys(body.writes).length;
    for (const record of updatedRecords) records.set(formatRecordKey(record), record);
    return { ...results, checkpoint };
  });

  router.handle(pullChangesEndpoint, ({ userId, query }) => {
    const changes = parseCursors(query.cursors ?? '').flatMap(({ table, afterRevision }) =>
      listTableRecords(userId, table)
        .filter((record) => record.revision > afterRevision)
        .sort((first, second) => first.revision - second.revision),
    );
    const hasMore = changes.length > query.limit;
    return { changes: changes.slice(0, query.limit), hasMore, checkpoint };
  });

  function storeRecord(userId: string, table: SyncTable, record: SyncDocument & { id: string }) {
    const records = getRecords(userId);
    const key = formatRecordKey({ table, recordId: record.id });
    checkpoint += 1;
    records.set(key, createServerRecord(table, record, records.get(key), checkpoint));
  }

  return {
    /** Throws if the real server would reject `record`. */
    saveRecord<Table extends SyncTable>(
      userId: string,
      table: Table,
      record: SyncRecord<Table>,
    ): void {
      storeRecord(userId, table, {
        ...TABLE_DEFINITIONS[table].schema.parse(record),
        id: record.id,
      });
    },
    /** Stores `record` without validation, as the server of a newer release would accept it. */
    saveNewerRecord: storeRecord,
    listRecords<Table extends SyncTable>(userId: string, table: Table): SyncRecord<Table>[] {
      return listTableRecords(userId, table).flatMap(({ document }) =>
        document === null ? [] : [document as SyncRecord<Table>],
      );
    },
  };
}
