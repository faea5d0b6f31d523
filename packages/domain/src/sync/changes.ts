import { copyFields, expandToMergeUnits, isJsonEqual, listChangedFields } from './fields';
import type { SyncDocument, TableRules } from './tables';

/** A change is named by its field, or by `field.key` for one entry of a collection. */
function parseChange(change: string): { field: string; key: string | null } {
  const index = change.indexOf('.');
  return index === -1
    ? { field: change, key: null }
    : { field: change.slice(0, index), key: change.slice(index + 1) };
}

function findCollection({ collections = {} }: TableRules, field: string) {
  return Object.hasOwn(collections, field) ? collections[field] : undefined;
}

export function listChanges(
  rules: TableRules,
  original: SyncDocument,
  edited: SyncDocument,
): string[] {
  return listChangedFields(original, edited).flatMap((field) => {
    const collection = findCollection(rules, field);
    if (!collection) return [field];
    const before = collection.toEntries(original[field]);
    const after = collection.toEntries(edited[field]);
    return [...new Set([...before.keys(), ...after.keys()])]
      .filter((key) => !isJsonEqual(before.get(key), after.get(key)))
      .map((key) => `${field}.${key}`);
  });
}

export function getChangedField(change: string): string {
  return parseChange(change).field;
}

export function isEntryChange(change: string): boolean {
  return parseChange(change).key !== null;
}

function copyChange(
  rules: TableRules,
  target: SyncDocument,
  source: SyncDocument,
  change: string,
): SyncDocument {
  const { field, key } = parseChange(change);
  const collection = findCollection(rules, field);
  if (!collection || key === null)
    return copyFields(target, source, expandToMergeUnits(rules, [field]));
  const entries = collection.toEntries(target[field]);
  const entry = collection.toEntries(source[field]).get(key);
  if (entry === undefined) entries.delete(key);
  else entries.set(key, entry);
  return { ...target, [field]: collection.fromEntries(entries) };
}

/** Returns `target` with those merge units and entries of `source` that `changes` names. */
export function copyChanges(
  rules: TableRules,
  target: SyncDocument,
  source: SyncDocument,
  changes: readonly string[],
): SyncDocument {
  return changes.reduce((result, change) => copyChange(rules, result, source, change), target);
}
