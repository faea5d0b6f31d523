import { z } from 'zod';

import {
  copyChanges,
  copyFields,
  expandToMergeUnits,
  type RecordKey,
  type SyncDocument,
} from '@fitness/domain/sync';

import type { StoreConnection } from './connection';
import { findDocument, writeDocument } from './documents';
import { combineChangedFields, type Outbox } from './outbox';
import { createQuarantine } from './quarantine';
import { findRecordVersion, type RecordVersion, saveRecordVersion } from './record-versions';

export interface ServerRecord extends RecordKey, RecordVersion {
  document: SyncDocument | null;
}

/** Stores the records that the server sends. */
export function createServerRecords(connection: StoreConnection, outbox: Outbox) {
  const { database, getDefinition } = connection;
  const quarantine = createQuarantine(connection);

  function isSupported({ table }: RecordKey, document: SyncDocument | null): boolean {
    return document === null || z.validate(getDefinition(table).schema, document);
  }

  /**
   * Returns what the app shows for an unsupported record: nothing, except for the profile, which
   * every screen needs. That keeps its earlier value in each field that this release cannot read.
   */
  function createFallback(key: RecordKey, document: SyncDocument): SyncDocument | null {
    const previous = key.table === 'profiles' && findDocument(database, key.table, key.recordId);
    if (!previous) return null;
    const supportedFields = Object.keys(document).filter((field) =>
      isSupported(key, copyFields(previous, document, [field])),
    );
    return copyFields(previous, document, supportedFields);
  }

  function storeDocument(key: RecordKey, document: SyncDocument | null): void {
    if (document === null || isSupported(key, document)) {
      writeDocument(connection, key.table, key.recordId, document);
      quarantine.deleteUnsupportedRecord(key);
    } else {
      writeDocument(connection, key.table, key.recordId, createFallback(key, document));
      quarantine.saveUnsupportedJson(key, JSON.stringify(document));
    }
  }

  /**
   * Returns the fields that have a pending or rejected edit, or null for the whole record. A
   * conditional edit counts only if it applies at `revision`.
   */
  function listEditedFields(key: RecordKey, revision?: number): string[] | null {
    const edits = outbox
      .listRecordWrites(key)
      .filter((row) => !row.isReplay && (!row.isConditional || row.baseRevision === revision));
    const changedFields = combineChangedFields(edits);
    if (changedFields === null || changedFields.includes('id')) return null;
    return expandToMergeUnits(getDefinition(key.table), changedFields);
  }

  function findUnsupportedDocument(key: RecordKey): SyncDocument | null {
    const json = quarantine.findUnsupportedJson(key);
    return json === null ? null : (JSON.parse(json) as SyncDocument);
  }

  return {
    listEditedFields,
    findUnsupportedDocument,
    findVersion: (key: RecordKey) => findRecordVersion(database, key),

    /**
     * Stores `record` without overwriting a pending change. Where the two cannot be combined here,
     * the local record stays until the receipt of its write brings the server's merge.
     */
    applyRecord(record: ServerRecord): void {
      const writes = outbox.listRecordWrites(record);
      if (writes.length === 0) {
        storeDocument(record, record.document);
        return saveRecordVersion(database, record, record);
      }

      const editedFields = listEditedFields(record, record.revision);
      const local = findDocument(database, record.table, record.recordId);
      if (!record.document || !local || !editedFields || writes.some((row) => row.isReplay)) return;
      const document = copyChanges(
        getDefinition(record.table),
        record.document,
        local,
        editedFields,
      );
      if (!isSupported(record, document)) return;
      storeDocument(record, document);
      saveRecordVersion(database, record, record);
    },

    /** Releases from the quarantine the records that this release supports. */
    restoreSupportedRecords(): void {
      for (const key of quarantine.listUnsupportedRecords()) {
        const document = findUnsupportedDocument(key);
        if (outbox.listRecordWrites(key).length === 0 && isSupported(key, document)) {
          connection.runTransaction(() => storeDocument(key, document));
        }
      }
    },
  };
}
