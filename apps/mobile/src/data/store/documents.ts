import type { Session } from '@fitness/domain/sessions';
import type { SyncRecord, SyncTable } from '@fitness/domain/sync';

import { indexSession } from '@/data/statistics/index-session';
import type { SqlDatabase, SqlValue } from '@/services/databases';
import type { StoreConnection } from './connection';
import { quarantineCorruptRecords } from './quarantine';

function parseDocument(json: string): object {
  const document: unknown = JSON.parse(json);
  if (typeof document === 'object' && document !== null) return document;
  throw new TypeError('stored document is not a JSON object');
}

/**
 * `clauses` is constant SQL, such as `WHERE kind = ? LIMIT 1`. A corrupt row is moved to the
 * quarantine, and the result lacks it.
 */
export function selectDocuments<Table extends SyncTable>(
  database: SqlDatabase,
  table: Table,
  clauses = '',
  parameters: readonly SqlValue[] = [],
): SyncRecord<Table>[] {
  try {
    return database
      .select<{ document: string }>(`SELECT document FROM ${table} ${clauses}`, parameters)
      .map((row) => parseDocument(row.document) as SyncRecord<Table>);
  } catch (error) {
    if (quarantineCorruptRecords(database, table) === 0) throw error;
    return selectDocuments(database, table, clauses, parameters);
  }
}

export function findDocument<Table extends SyncTable>(
  database: SqlDatabase,
  table: Table,
  recordId: string,
): SyncRecord<Table> | null {
  return selectDocuments(database, table, 'WHERE id = ?', [recordId])[0] ?? null;
}

/** Stores `document`, or deletes the row for null, without an outbox row. */
export function writeDocument(
  { database, notifyChange }: StoreConnection,
  table: SyncTable,
  recordId: string,
  document: object | null,
): void {
  database.run(`DELETE FROM ${table} WHERE id = ?`, [recordId]);
  if (document !== null) {
    database.run(`INSERT INTO ${table} (id, document) VALUES (?, ?)`, [
      recordId,
      JSON.stringify(document),
    ]);
  }
  if (table === 'sessions') indexSession(database, recordId, document as Session | null);
  notifyChange(table);
}
