import { type FieldVersions, getFieldVersion, isWrittenAfter } from './field-versions';
import { copyFields, listMergeUnits } from './fields';
import type { SyncDocument, TableDefinition } from './tables';

export interface VersionedRecord {
  /** Null is a tombstone. */
  document: SyncDocument | null;
  fieldVersions: FieldVersions;
}

type LiveRecord = VersionedRecord & { document: SyncDocument };

function isLive(record: VersionedRecord): record is LiveRecord {
  return record.document !== null;
}

/** Returns the record with the later write to `fields`, and `first` if they are equal. */
function selectLater<Candidate extends VersionedRecord>(
  fields: readonly string[],
  first: Candidate,
  second: Candidate,
): Candidate {
  const getRevision = ({ fieldVersions }: Candidate) =>
    Math.max(...fields.map((field) => getFieldVersion(fieldVersions, field).revision));
  return getRevision(second) > getRevision(first) ? second : first;
}

/** Returns `preferred`, unless `other` set `field` with knowledge of its value in `preferred`. */
function selectPreferred<Candidate extends VersionedRecord>(
  field: string,
  preferred: Candidate,
  other: Candidate,
): Candidate {
  const getVersion = ({ fieldVersions }: Candidate) => getFieldVersion(fieldVersions, field);
  return isWrittenAfter(getVersion(other), getVersion(preferred)) ? other : preferred;
}

function selectUnitSource(
  { privacyFields = [] }: TableDefinition,
  unit: readonly string[],
  stored: LiveRecord,
  incoming: LiveRecord,
): LiveRecord {
  const conflictingField = unit.find(
    (field) => privacyFields.includes(field) && stored.document[field] !== incoming.document[field],
  );
  // At equal versions, a replay can hold a conditional write that a restored server has lost.
  if (conflictingField === undefined) return selectLater(unit, incoming, stored);
  return stored.document[conflictingField] === true
    ? selectPreferred(conflictingField, incoming, stored)
    : selectPreferred(conflictingField, stored, incoming);
}

function mergeLiveRecords(
  definition: TableDefinition,
  stored: LiveRecord,
  incoming: LiveRecord,
): LiveRecord {
  let { document } = stored;
  const fieldVersions: FieldVersions = {
    id: selectLater(['id'], stored, incoming).fieldVersions.id,
  };
  for (const unit of listMergeUnits(definition)) {
    const source = selectUnitSource(definition, unit, stored, incoming);
    if (source === incoming) document = copyFields(document, incoming.document, unit);
    for (const field of unit) {
      const version = getFieldVersion(source.fieldVersions, field);
      if (version.revision !== fieldVersions.id.revision) fieldVersions[field] = version;
    }
  }
  return { document, fieldVersions };
}

/**
 * Merges two versions of a record. In each merge unit the later write wins, except that a deletion
 * and a privacy field's `false` win over a write that was made without knowledge of them.
 */
export function mergeRecords(
  definition: TableDefinition,
  stored: VersionedRecord,
  incoming: VersionedRecord,
): VersionedRecord {
  if (isLive(stored) && isLive(incoming)) return mergeLiveRecords(definition, stored, incoming);
  if (isLive(stored)) return selectPreferred('id', incoming, stored);
  if (isLive(incoming)) return selectPreferred('id', stored, incoming);
  return selectLater(['id'], stored, incoming);
}
