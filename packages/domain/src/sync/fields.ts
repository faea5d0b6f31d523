import type { SyncDocument, TableDefinition, TableRules } from './tables';

function isObject(value: unknown): value is SyncDocument {
  return typeof value === 'object' && value !== null;
}

/** Compares two JSON values. An undefined property equals an absent one. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  if (!isObject(first) || !isObject(second)) return first === second;
  if (Array.isArray(first) && Array.isArray(second)) {
    return (
      first.length === second.length &&
      first.every((item, index) => isJsonEqual(item, second[index]))
    );
  }
  return listChangedFields(first, second).length === 0;
}

export function listChangedFields<Value extends object>(original: Value, edited: Value) {
  const fields = Object.keys({ ...original, ...edited }) as (keyof Value & string)[];
  return fields.filter((field) => !isJsonEqual(original[field], edited[field]));
}

/** Returns every merge unit of a table, those of one field included. */
export function listMergeUnits({ schema, mergeUnits = [] }: TableDefinition) {
  const groupedFields = mergeUnits.flat();
  const singleFields = Object.keys(schema.shape).filter((field) => !groupedFields.includes(field));
  return [...mergeUnits, ...singleFields.map((field) => [field])];
}

/** Returns `fields` and every field that shares a merge unit with one of them. */
export function expandToMergeUnits({ mergeUnits = [] }: TableRules, fields: readonly string[]) {
  const units = mergeUnits.filter((unit) => unit.some((field) => fields.includes(field)));
  return [...new Set([...fields, ...units.flat()])];
}

/** Returns `target` with the `fields` of `source`. A field that `source` lacks is removed. */
export function copyFields(
  target: SyncDocument,
  source: SyncDocument,
  fields: readonly string[],
): SyncDocument {
  const result = { ...target };
  for (const field of fields) {
    if (source[field] === undefined) delete result[field];
    else result[field] = source[field];
  }
  return result;
}

/** Returns `parsed` with the properties, at any depth, that parsing removed from `input`. */
export function restoreUnknownFields(parsed: unknown, input: unknown): unknown {
  if (!isObject(parsed) || !isObject(input)) return parsed;
  if (Array.isArray(parsed)) {
    return parsed.map((item, index) => restoreUnknownFields(item, input[index]));
  }
  const result = { ...input };
  for (const key of Object.keys(parsed))
    result[key] = restoreUnknownFields(parsed[key], input[key]);
  return result;
}
