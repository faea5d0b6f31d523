import type { FieldVersions, RecordKey } from '@fitness/domain/sync';

import type { SqlDatabase } from '@/services/databases';

/** A record's state on the server, as this phone last received it. */
export interface RecordVersion {
  revision: number;
  fieldVersions: FieldVersions;
}

export function findRecordVersion(
  database: SqlDatabase,
  { table, recordId }: RecordKey,
): RecordVersion | null {
  const [row] = database.select<{ revision: number; json: string }>(
    'SELECT revision, field_versions AS json FROM record_versions WHERE table_name = ? AND record_id = ?',
    [table, recordId],
  );
  return row
    ? { revision: row.revision, fieldVersions: JSON.parse(row.json) as FieldVersions }
    : null;
}

export function saveRecordVersion(
  database: SqlDatabase,
  { table, recordId }: RecordKey,
  { revision, fieldVersions }: RecordVersion,
): void {
  database.run('INSERT OR REPLACE INTO record_versions VALUES (?, ?, ?, ?)', [
    table,
    recordId,
    revision,
    JSON.stringify(fieldVersions),
  ]);
}
