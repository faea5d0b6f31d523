import { copyChanges, listChanges } from './changes';
import { restoreUnknownFields } from './fields';
import type { SyncDocument, TableDefinition } from './tables';

/** Validates `record` and drops its unknown top-level fields. Nested unknown fields stay. */
export function createDocument({ schema }: TableDefinition, record: SyncDocument): SyncDocument {
  const parsed = schema.parse(record);
  return Object.fromEntries(
    Object.entries(parsed).map(([field, value]) => [
      field,
      restoreUnknownFields(value, record[field]),
    ]),
  );
}

/**
 * Applies to `current` the merge units and entries in which `edited` differs from `original`. Everything else
 * in `current` stays, including the fields that `definition` does not know.
 */
export function editDocument(
  definition: TableDefinition,
  { current, original, edited }: Record<'current' | 'original' | 'edited', SyncDocument>,
): { document: SyncDocument; changedFields: string[] } {
  const { schema } = definition;
  const editedDocument = createDocument(definition, edited);
  const changedFields = listChanges(
    definition,
    schema.safeParse(original).data ?? original,
    schema.parse(edited),
  );
  return {
    document: copyChanges(definition, current, editedDocument, changedFields),
    changedFields,
  };
}
