import {
  MAX_PUSH_WRITE_COUNT,
  type SyncRejection,
  type SyncTable,
  type SyncWrite,
} from '@fitness/domain/sync';

import type { StoreConnection } from './connection';
import { findDocument } from './documents';

/** A batch stops growing at this size. A single larger write is sent alone. */
const BATCH_CHARACTER_COUNT = 256 * 1024;

type OutboxRow = Omit<SyncWrite, 'document'>;
export type RejectedWrite = OutboxRow & SyncRejection;

const OUTBOX_COLUMNS = `sequence_number AS sequenceNumber, table_name AS "table", record_id AS recordId`;

export function createOutbox({ database, runTransaction, notifyChange }: StoreConnection) {
  /** Queues the record's current document under a new sequence number, and clears a rejection. */
  function enqueueWrite(table: SyncTable, recordId: string): void {
    database.run('INSERT OR REPLACE INTO outbox (table_name, record_id) VALUES (?, ?)', [
      table,
      recordId,
    ]);
    notifyChange('outbox');
  }

  function isSynced(table: SyncTable, recordId: string): boolean {
    const statement = 'SELECT 1 FROM outbox WHERE table_name = ? AND record_id = ?';
    return database.select(statement, [table, recordId]).length === 0;
  }

  /** Returns the oldest pending writes, each with its record's current document. */
  function readPendingBatch(): SyncWrite[] {
    const rows = database.select<OutboxRow>(
      `SELECT ${OUTBOX_COLUMNS} FROM outbox WHERE error_code IS NULL ORDER BY sequence_number LIMIT ?`,
      [MAX_PUSH_WRITE_COUNT],
    );
    const writes: SyncWrite[] = [];
    let characterCount = 0;
    for (const row of rows) {
      const document = findDocument(database, row.table, row.recordId);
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
  function settleWrites(writes: readonly SyncWrite[], rejections: readonly SyncRejection[]): void {
    runTransaction(() => {
      for (const { sequenceNumber, errorCode, message } of rejections) {
        database.run(
          'UPDATE outbox SET error_code = ?, error_message = ? WHERE sequence_number = ?',
          [errorCode, message, sequenceNumber],
        );
      }
      for (const { sequenceNumber } of writes) {
        database.run('DELETE FROM outbox WHERE sequence_number = ? AND error_code IS NULL', [
          sequenceNumber,
        ]);
      }
      notifyChange('outbox');
    });
  }

  function countPendingWrites(): number {
    const statement = 'SELECT count(*) AS rowCount FROM outbox WHERE error_code IS NULL';
    return database.select<{ rowCount: number }>(statement)[0]?.rowCount ?? 0;
  }

  function listRejectedWrites(): RejectedWrite[] {
    return database.select<RejectedWrite>(
      `SELECT ${OUTBOX_COLUMNS}, error_code AS errorCode, error_message AS message
     FROM outbox WHERE error_code IS NOT NULL ORDER BY sequence_number`,
    );
  }

  return {
    enqueueWrite,
    isSynced,
    readPendingBatch,
    settleWrites,
    countPendingWrites,
    listRejectedWrites,
  };
}
