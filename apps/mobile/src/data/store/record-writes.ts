import {
  createDocument,
  editDocument,
  type RecordKey,
  type SyncDocument,
  type SyncRecord,
  type SyncTable,
} from '@fitness/domain/sync';

import type { StoreConnection } from './connection';
import { findDocument, writeDocument } from './documents';
import type { Outbox } from './outbox';
import { findRecordVersion } from './record-versions';

export type RecordWrites = ReturnType<typeof createRecordWrites>;

/** The user's writes. Each commits a record together with its outbox row. */
export function createRecordWrites(connection: StoreConnection, outbox: Outbox) {
  const { database, getDefinition } = connection;

  function commitWrite(
    key: RecordKey,
    document: SyncDocument | null,
    changedFields: string[] | null,
    isConditional = false,
  ): void {
    const { privacyFields = [] } = getDefinition(key.table);
    const isOverride = changedFields?.some((field) => privacyFields.includes(field)) ?? true;
    const revision = findRecordVersion(database, key)?.revision ?? 0;
    connection.runTransaction(() => {
      writeDocument(connection, key.table, key.recordId, document);
      outbox.enqueueEdit({ ...key, changedFields, revision, isOverride, isConditional });
    });
  }

  function commitEdit(
    key: RecordKey,
    versions: Parameters<typeof editDocument>[1],
    isConditional = false,
  ): void {
    const { document, changedFields } = editDocument(getDefinition(key.table), versions);
    if (changedFields.length > 0) commitWrite(key, document, changedFields, isConditional);
  }

  return {
    /** Validates `record`, and creates it or saves the fields that differ from the stored ones. */
    save<Table extends SyncTable>(table: Table, record: SyncRecord<Table>): void {
      const key = { table, recordId: record.id };
      const current = findDocument(database, table, record.id);
      if (current !== null) return commitEdit(key, { current, original: current, edited: record });
      const hasTombstone = findRecordVersion(database, key) !== null;
      commitWrite(key, createDocument(getDefinition(table), record), hasTombstone ? null : ['id']);
    },

    /**
     * Saves what an editor changed since it opened with `original`, and keeps what has been synced
     * meanwhile. Returns false, and saves nothing, if the record has been deleted.
     */
    saveEdit<Table extends SyncTable>(
      table: Table,
      original: SyncRecord<Table>,
      edited: SyncRecord<Table>,
    ): boolean {
      const current = findDocument(database, table, original.id);
      if (current === null) return false;
      commitEdit({ table, recordId: original.id }, { current, original, edited });
      return true;
    },

    /** Saves a derived change to a stored record. The server ignores it if the record has changed. */
    saveConditionally<Table extends SyncTable>(table: Table, edited: SyncRecord<Table>): void {
      const current = findDocument(database, table, edited.id);
      if (current !== null)
        commitEdit({ table, recordId: edited.id }, { current, original: current, edited }, true);
    },

    remove(table: SyncTable, recordId: string): void {
      commitWrite({ table, recordId }, null, null);
    },
  };
}
