import {
  createServerVersion,
  formatRecordKey,
  MAX_PUSH_WRITE_COUNT,
  isEntryChange,
  setFieldVersions,
  type SyncReceipt,
  type SyncWrite,
} from '@fitness/domain/sync';

import type { LocalStore } from '@/data/store/local-store';
import type { OutboxRow } from '@/data/store/outbox';
import type { SyncContext } from './sync-context';

/** A batch stops growing at this size. A single larger write is sent alone. */
const BATCH_CHARACTER_COUNT = 256 * 1024;
const OLDEST_VERSION = createServerVersion(0);

export interface PushBatch {
  deviceId: string;
  writes: SyncWrite[];
}

/** Returns the write of `row` with the record's current document, or null if that is corrupt. */
function createWrite(store: LocalStore, row: OutboxRow): SyncWrite | null {
  const { table, recordId, sequenceNumber, changedFields, baseRevision, isConditional } = row;
  const write = { table, recordId, sequenceNumber, document: store.get(table, recordId) };
  // Reading a corrupt document has moved it to the quarantine and removed its writes.
  if (store.isSynced(table, recordId)) return null;
  if (!row.isReplay)
    return {
      ...write,
      baseRevision,
      ...(changedFields && { changedFields }),
      ...(isConditional && { isConditional }),
    };

  // A field with a pending edit no longer holds the value of its version. A collection keeps its
  // version, because the edit that follows restores only the edited entries.
  const editedFields = store.serverRecords
    .listEditedFields(row)
    ?.filter((field) => !isEntryChange(field));
  const version = editedFields && store.serverRecords.findVersion(row);
  return {
    ...write,
    document: store.serverRecords.findUnsupportedDocument(row) ?? write.document,
    fieldVersions: version
      ? setFieldVersions(version.fieldVersions, editedFields, OLDEST_VERSION)
      : { id: OLDEST_VERSION },
  };
}

/** Returns the next pending writes that share a device id, or null if none is pending. */
export function readPushBatch(context: SyncContext): PushBatch | null {
  const rows = context.store.outbox.listPendingWrites(MAX_PUSH_WRITE_COUNT);
  const [firstRow] = rows;
  if (!firstRow) return null;

  const writes: SyncWrite[] = [];
  let characterCount = 0;
  for (const row of rows) {
    if (row.deviceId !== firstRow.deviceId || row.isReplay !== firstRow.isReplay) break;
    // The receipt of an earlier write to the record updates the `baseRevision` of a conditional one.
    const hasSameKey = (write: SyncWrite) => formatRecordKey(write) === formatRecordKey(row);
    if (row.isConditional && writes.some(hasSameKey)) break;
    const write = createWrite(context.store, row);
    if (write === null) continue;
    characterCount += JSON.stringify(write.document).length;
    if (writes.length > 0 && characterCount > BATCH_CHARACTER_COUNT) break;
    writes.push(write);
  }
  if (writes.length === 0) return readPushBatch(context);
  return { deviceId: firstRow.deviceId ?? context.deviceId, writes };
}

/** Removes an acknowledged write from the outbox, and stores the record as the server merged it. */
export function applyReceipt(store: LocalStore, batch: PushBatch, receipt: SyncReceipt): void {
  const write = batch.writes.find(
    ({ sequenceNumber }) => sequenceNumber === receipt.sequenceNumber,
  );
  if (!write) return;
  store.outbox.deleteWrite(write.sequenceNumber);

  // A later edit was made with knowledge of this write, but not of any other device's.
  for (const { sequenceNumber, baseRevision } of store.outbox.listRecordWrites(write)) {
    const isUpToDate = Object.values(receipt.fieldVersions).every(
      (version) => version.revision <= baseRevision || version.deviceId === batch.deviceId,
    );
    if (isUpToDate) store.outbox.setBaseRevision(sequenceNumber, receipt.revision);
  }

  const { revision, fieldVersions, document = write.document } = receipt;
  const { table, recordId } = write;
  store.serverRecords.applyRecord({ table, recordId, document, revision, fieldVersions });
}
