import { ApiError } from '../api/errors';
import { copyChanges, getChangedField } from './changes';
import type { SyncReceipt, SyncRejection, SyncWrite } from './endpoints';
import { createServerVersion, type FieldVersion, setFieldVersions } from './field-versions';
import { copyFields, expandToMergeUnits, isJsonEqual, listChangedFields } from './fields';
import { mergeRecords, type VersionedRecord } from './merge-records';
import {
  formatRecordKey,
  type RecordKey,
  SYNC_TABLES,
  type SyncDocument,
  type SyncRecord,
  type SyncTable,
  TABLE_DEFINITIONS,
} from './tables';
import { parseDocument, validateWrite } from './validate-write';

export interface StoredRecord extends RecordKey, VersionedRecord {
  revision: number;
  /** By device id, the sequence number of that device's latest write to the record. */
  sequenceNumbers: Record<string, number>;
}

/** A record before and after a push. Null means that it is missing or deleted. */
export type RecordChange = {
  [Table in SyncTable]: {
    table: Table;
    recordId: string;
    previousDocument: SyncRecord<Table> | null;
    document: SyncRecord<Table> | null;
  };
}[SyncTable];

export interface Push {
  userId: string;
  deviceId: string;
  writes: readonly SyncWrite[];
}

/** The stored records that a push can change, and the source of its revisions. */
interface RecordSet {
  recordsByKey: Map<string, StoredRecord>;
  nextRevision: number;
}

function listChildKeys({ table, recordId }: RecordKey): RecordKey[] {
  return SYNC_TABLES.filter((name) => TABLE_DEFINITIONS[name].parentTable === table).map(
    (childTable) => ({ table: childTable, recordId }),
  );
}

function getParentKey({ table, recordId }: RecordKey): RecordKey | null {
  const { parentTable } = TABLE_DEFINITIONS[table];
  return parentTable === undefined ? null : { table: parentTable as SyncTable, recordId };
}

/** Lists the records that `applyWrites` reads for `writes`. It takes at most one revision for each. */
export function listAffectedKeys(writes: readonly SyncWrite[]): RecordKey[] {
  return writes.flatMap((write) => [
    write,
    ...(write.document === null ? listChildKeys(write) : []),
    ...[getParentKey(write)].filter((key) => key !== null),
  ]);
}

function findRecord({ recordsByKey }: RecordSet, key: RecordKey | null): StoredRecord | undefined {
  return key === null ? undefined : recordsByKey.get(formatRecordKey(key));
}

/** Stores `record`, under a new revision if it differs from the stored one. */
function putRecord(
  records: RecordSet,
  { table, recordId }: RecordKey,
  { document, fieldVersions }: VersionedRecord,
  sequenceNumbers: Record<string, number> = {},
): StoredRecord {
  const stored = findRecord(records, { table, recordId });
  const isUnchanged =
    stored !== undefined &&
    isJsonEqual(stored.fieldVersions, fieldVersions) &&
    isJsonEqual(stored.document, document);
  const record = {
    table,
    recordId,
    document,
    fieldVersions,
    revision: isUnchanged ? stored.revision : records.nextRevision++,
    sequenceNumbers: { ...stored?.sequenceNumbers, ...sequenceNumbers },
  };
  records.recordsByKey.set(formatRecordKey(record), record);
  return record;
}

/** Returns whether a write that names its changed fields sets all fields nevertheless. */
function isFirstCreation(stored: StoredRecord, changedFields: string[], deviceId: string): boolean {
  const isRepeated =
    deviceId in stored.sequenceNumbers || stored.fieldVersions.id.deviceId === deviceId;
  return changedFields.includes('id') && !isRepeated;
}

/** Returns the record as it would be if `write` won every conflict. */
function createIncomingRecord(
  stored: StoredRecord | undefined,
  { table, document, changedFields, fieldVersions }: SyncWrite,
  version: FieldVersion,
): VersionedRecord {
  const definition = TABLE_DEFINITIONS[table];
  const isKnownField = (field: string) => Object.hasOwn(definition.schema.shape, field);
  if (fieldVersions) {
    const knownEntries = Object.entries(fieldVersions).filter(([field]) => isKnownField(field));
    return {
      document,
      fieldVersions: { ...Object.fromEntries(knownEntries), id: fieldVersions.id },
    };
  }
  if (!document || !stored?.document) return { document, fieldVersions: { id: version } };

  const isPartial = changedFields && !isFirstCreation(stored, changedFields, version.deviceId);
  const changes = (isPartial ? changedFields : Object.keys(document)).filter((change) =>
    isKnownField(getChangedField(change)),
  );
  const fields = isPartial ? expandToMergeUnits(definition, changes.map(getChangedField)) : changes;
  return {
    document: isPartial
      ? copyChanges(definition, stored.document, document, changes)
      : copyFields(stored.document, document, fields),
    fieldVersions: setFieldVersions(stored.fieldVersions, fields, version),
  };
}

/** A write without `baseRevision` counts as knowing the record's fields, but not its deletion. */
function getBaseRevision(stored: StoredRecord | undefined, { baseRevision }: SyncWrite): number {
  if (stored?.document) return baseRevision ?? stored.revision;
  // A replayed deletion keeps its old version, so only the tombstone's revision shows who has seen it.
  return baseRevision !== undefined && baseRevision >= (stored?.revision ?? 0) ? baseRevision : 0;
}

function mergeWrite(records: RecordSet, deviceId: string, write: SyncWrite): VersionedRecord {
  const parent = findRecord(records, getParentKey(write));
  if (parent?.document === null) return parent;

  const stored = findRecord(records, write);
  if (stored && write.isConditional && write.baseRevision !== stored.revision) return stored;

  const revision = records.nextRevision;
  const baseRevision = Math.min(getBaseRevision(stored, write), revision - 1);
  const version = { revision, baseRevision, deviceId };
  const incoming = createIncomingRecord(stored, write, version);
  const { document, fieldVersions } = stored
    ? mergeRecords(TABLE_DEFINITIONS[write.table], stored, incoming)
    : incoming;
  return {
    document: document && parseDocument(write.table, document),
    // With new versions, a derived change would outrank an edit that is replayed after a restore.
    fieldVersions:
      write.isConditional && document && stored?.document ? stored.fieldVersions : fieldVersions,
  };
}

function applyWrite(records: RecordSet, { userId, deviceId }: Push, write: SyncWrite) {
  validateWrite(userId, write, records.nextRevision);
  // Merged first, so that an invalid document is rejected whatever its sequence number.
  const merged = mergeWrite(records, deviceId, write);
  const stored = findRecord(records, write);
  // A replay is idempotent, so its sequence number is neither checked nor stored.
  const isReplay = write.fieldVersions !== undefined;
  if (!isReplay && stored && write.sequenceNumber <= (stored.sequenceNumbers[deviceId] ?? 0)) {
    return stored;
  }

  const sequenceNumbers = isReplay ? {} : { [deviceId]: write.sequenceNumber };
  const record = putRecord(records, write, merged, sequenceNumbers);
  if (record.document === null) {
    for (const childKey of listChildKeys(write)) {
      if (findRecord(records, childKey)?.document) putRecord(records, childKey, record);
    }
  }
  return record;
}

/**
 * Applies a push to `storedRecords`, the existing records of `listAffectedKeys`, with revisions from
 * `firstRevision`. Returns the records to store, and a receipt or a rejection for each write.
 */
export function applyWrites(
  push: Push,
  storedRecords: readonly StoredRecord[],
  firstRevision: number,
) {
  const recordsByKey = new Map(storedRecords.map((record) => [formatRecordKey(record), record]));
  const records = { recordsByKey, nextRevision: firstRevision };
  const receipts: SyncReceipt[] = [];
  const rejections: SyncRejection[] = [];

  const writes = [...push.writes].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
  for (const write of writes) {
    const { sequenceNumber } = write;
    try {
      const { revision, fieldVersions, document } = applyWrite(records, push, write);
      const isAsWritten = isJsonEqual(document, write.document);
      receipts.push({ sequenceNumber, revision, fieldVersions, ...(!isAsWritten && { document }) });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      rejections.push({ sequenceNumber, errorCode: error.errorCode, message: error.message });
    }
  }

  const updatedRecords = [...recordsByKey.values()].filter(
    (record) => !storedRecords.includes(record),
  );
  return { updatedRecords, receipts, rejections };
}

/** Lists the documents that differ between `storedRecords` and the `updatedRecords` of a push. */
export function listRecordChanges(
  storedRecords: readonly StoredRecord[],
  updatedRecords: readonly StoredRecord[],
): RecordChange[] {
  const storedByKey = new Map(storedRecords.map((record) => [formatRecordKey(record), record]));
  return updatedRecords.flatMap((record) => {
    const { table, recordId, document } = record;
    const previousDocument = storedByKey.get(formatRecordKey(record))?.document ?? null;
    const change = { table, recordId, previousDocument, document } as RecordChange;
    return isJsonEqual(previousDocument, document) ? [] : [change];
  });
}

/** Returns `stored` after the server has replaced its document. Unchanged fields keep their versions. */
export function createServerRecord(
  table: SyncTable,
  document: SyncDocument & { id: string },
  stored: StoredRecord | undefined,
  revision: number,
): StoredRecord {
  const version = createServerVersion(revision);
  const fieldVersions = stored?.document
    ? setFieldVersions(stored.fieldVersions, listChangedFields(stored.document, document), version)
    : { id: version };
  const sequenceNumbers = stored?.sequenceNumbers ?? {};
  return { table, recordId: document.id, document, fieldVersions, revision, sequenceNumbers };
}
