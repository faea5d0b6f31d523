import { MAX_PUSH_WRITE_COUNT, type SyncRejection, type SyncWrite } from '@fitness/domain/sync';

import type { LocalStore } from '@/data/store/local-store';

/** A batch stops growing at this size. A single larger write is sent alone. */
const BATCH_CHARACTER_COUNT = 256 * 1024;

type OutboxRow = Omit<SyncWrite, 'document'>;
export type RejectedWrite = OutboxRow & SyncRejection;

const OUTBOX_COLUMNS = `sequence_number AS sequenceNumber, table_name AS "table", record_id AS recordId`;

/** Returns the oldest pending writes, each with its record's current document. */
export function readPendingBatch(store: LocalStore): SyncWrite[] {
  const rows = store.database.select<OutboxRow>(
    `SELECT ${OUTBOX_COLUMNS} FROM outbox WHERE error_code IS NULL ORDER BY sequence_number LIMIT ?`,
    [MAX_PUSH_WRITE_COUNT],
  );
  const writes: SyncWrite[] = [];
  let characterCount = 0;
  for (const row of rows) {
    const document = store.get(row.table, row.recordId);
    characterCount += JSON.stringify(document).length;
    if (writes.length > 0 && characterCount > BATCH_CHARACTER_COUNT) break;
    writes.push({ ...row, document });
  }
  return writes;
}

/**
 * Deletes the outbox row of each stored write and marks each rejected one. A record that changed
 * during the request has a row with a later sequence number, which remains.
 */
export function settleWrites(
  store: LocalStore,
  writes: readonly SyncWrite[],
  rejections: readonly SyncRejection[],
): void {
  store.runTransaction(() => {
    for (const { sequenceNumber, errorCode, message } of rejections) {
      store.database.run(
        'UPDATE outbox SET error_code = ?, error_message = ? WHERE sequence_number = ?',
        [errorCode, message, sequenceNumber],
      );
    }
    for (const { sequenceNumber } of writes) {
      store.database.run('DELETE FROM outbox WHERE sequence_number = ? AND error_code IS NULL', [
        sequenceNumber,
      ]);
    }
    store.notifyChange('outbox');
  });
}

export function countPendingWrites(store: LocalStore): number {
  const statement = 'SELECT count(*) AS rowCount FROM outbox WHERE error_code IS NULL';
  return store.database.select<{ rowCount: number }>(statement)[0]?.rowCount ?? 0;
}

export function listRejectedWrites(store: LocalStore): RejectedWrite[] {
  return store.database.select<RejectedWrite>(
    `SELECT ${OUTBOX_COLUMNS}, error_code AS errorCode, error_message AS message
     FROM outbox WHERE error_code IS NOT NULL ORDER BY sequence_number`,
  );
}
