import type { RecordKey, SyncRejection, SyncTable } from '@fitness/domain/sync';

import type { SqlValue } from '@/services/databases';
import type { StoreConnection } from './connection';

/** A write that the server has not acknowledged. Its document is the record's current one. */
export interface OutboxRow extends RecordKey {
  sequenceNumber: number;
  /** Null means the launch that sends the write. */
  deviceId: string | null;
  /** Null is the whole record, and `id` its creation. */
  changedFields: string[] | null;
  baseRevision: number;
  /** Whether it sends a record that a restored server has lost, instead of an edit. */
  isReplay: boolean;
  /** Whether the server applies it only to the record at `baseRevision`. */
  isConditional: boolean;
  errorCode: string | null;
  message: string | null;
}

export type RejectedWrite = OutboxRow & SyncRejection;

type StoredRow = Omit<OutboxRow, 'changedFields' | 'isReplay' | 'isConditional'> & {
  changedFields: string | null;
  isReplay: number;
  isConditional: number;
};

interface Edit extends RecordKey {
  changedFields: string[] | null;
  /** The record's revision on this phone. */
  revision: number;
  /** Whether the edit overrides a deletion or a privacy choice that the user has seen. */
  isOverride: boolean;
  isConditional: boolean;
}

/** Returns the fields that any of `writes` changes, or null for the whole record. */
export function combineChangedFields(writes: readonly Pick<OutboxRow, 'changedFields'>[]) {
  if (writes.some((write) => write.changedFields === null)) return null;
  return [...new Set(writes.flatMap((write) => write.changedFields ?? []))];
}

export type Outbox = ReturnType<typeof createOutbox>;

/**
 * `deviceId` is new at each launch, and a row keeps the one that it was written under. A database
 * restored from a device backup therefore repeats its old writes as duplicates, and its new writes
 * never share an id and a sequence number with those of the original phone.
 */
export function createOutbox({ database, notifyChange }: StoreConnection, deviceId: string | null) {
  function selectRows(clauses: string, parameters: readonly SqlValue[] = []): OutboxRow[] {
    const statement = `
      SELECT sequence_number AS sequenceNumber, table_name AS "table", record_id AS recordId,
        device_id AS deviceId, changed_fields AS changedFields, base_revision AS baseRevision,
        is_replay AS isReplay, is_conditional AS isConditional,
        error_code AS errorCode, error_message AS message
      FROM outbox ${clauses}`;
    return database.select<StoredRow>(statement, parameters).map((row) => ({
      ...row,
      changedFields:
        row.changedFields === null ? null : (JSON.parse(row.changedFields) as string[]),
      isReplay: row.isReplay === 1,
      isConditional: row.isConditional === 1,
    }));
  }

  function updateRows(statement: string, parameters: readonly SqlValue[]): void {
    database.run(statement, parameters);
    notifyChange('outbox');
  }

  function listRecordWrites({ table, recordId }: RecordKey): OutboxRow[] {
    return selectRows('WHERE table_name = ? AND record_id = ?', [table, recordId]);
  }

  function deleteWrite(sequenceNumber: number): void {
    updateRows('DELETE FROM outbox WHERE sequence_number = ?', [sequenceNumber]);
  }

  return {
    listRecordWrites,
    deleteWrite,
    isSynced: (table: SyncTable, recordId: string) =>
      listRecordWrites({ table, recordId }).length === 0,

    /**
     * Queues `edit` as one write with the record's rejected edits and those of this launch.
     * Conditional edits are combined only with each other.
     */
    enqueueEdit(edit: Edit): void {
      const replacedRows = listRecordWrites(edit).filter(
        (row) =>
          !row.isReplay &&
          row.isConditional === edit.isConditional &&
          (row.deviceId === deviceId || row.errorCode !== null),
      );
      for (const row of replacedRows) deleteWrite(row.sequenceNumber);
      const changedFields = combineChangedFields([...replacedRows, edit]);
      const hasOwnBase = edit.isOverride || edit.isConditional;
      const earlierBases = hasOwnBase ? [] : replacedRows.map((row) => row.baseRevision);
      updateRows(
        `INSERT INTO outbox (table_name, record_id, device_id, changed_fields, base_revision, is_conditional)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [
          edit.table,
          edit.recordId,
          deviceId,
          changedFields && JSON.stringify(changedFields),
          Math.min(edit.revision, ...earlierBases),
          Number(edit.isConditional),
        ],
      );
    },

    /** Queues a replay of each record and tombstone that this phone received after `revision`. */
    enqueueReplays(revision: number): void {
      updateRows(
        `INSERT INTO outbox (table_name, record_id, is_replay)
         SELECT table_name, record_id, TRUE FROM record_versions AS version
         WHERE revision > ? AND NOT EXISTS (
           SELECT 1 FROM outbox WHERE table_name = version.table_name AND record_id = version.record_id
             AND (is_replay OR changed_fields IS NULL)
         )
         ORDER BY table_name = 'recordings', revision`,
        [revision],
      );
    },

    /** Replays come first, because an edit builds on the state that they restore. */
    listPendingWrites: (maxCount: number) =>
      selectRows('WHERE error_code IS NULL ORDER BY is_replay DESC, sequence_number LIMIT ?', [
        maxCount,
      ]),

    listRejectedWrites: () =>
      selectRows('WHERE error_code IS NOT NULL ORDER BY sequence_number') as RejectedWrite[],

    countPendingWrites(): number {
      const statement = 'SELECT count(*) AS rowCount FROM outbox WHERE error_code IS NULL';
      return database.select<{ rowCount: number }>(statement)[0]?.rowCount ?? 0;
    },

    setBaseRevision(sequenceNumber: number, revision: number): void {
      const statement = 'UPDATE outbox SET base_revision = ? WHERE sequence_number = ?';
      database.run(statement, [revision, sequenceNumber]);
    },

    rejectWrite({ sequenceNumber, errorCode, message }: SyncRejection): void {
      const statement =
        'UPDATE outbox SET error_code = ?, error_message = ? WHERE sequence_number = ?';
      updateRows(statement, [errorCode, message, sequenceNumber]);
    },

    retryWrite(sequenceNumber: number): void {
      const statement =
        'UPDATE outbox SET error_code = NULL, error_message = NULL WHERE sequence_number = ?';
      updateRows(statement, [sequenceNumber]);
    },
  };
}
