import { isSyncTable, type RecordKey, type SyncTable } from '@fitness/domain/sync';

import { runTransaction } from '@/data/database/run-transaction';
import { indexSession } from '@/data/statistics/index-session';
import type { SqlDatabase } from '@/services/databases';
import type { StoreConnection } from './connection';

export const QUARANTINE_TOPIC = 'quarantine';

export interface CorruptRow {
  table: SyncTable | 'settings';
  rowId: string;
}

/** Moves each row of `table` that holds no JSON object to the quarantine, and returns their count. */
export function quarantineCorruptRecords(database: SqlDatabase, table: SyncTable): number {
  const rows = database.select<{ id: string }>(
    `SELECT id FROM ${table} WHERE iif(json_valid(document), json_type(document) <> 'object', TRUE)`,
  );
  runTransaction(database, () => {
    for (const { id } of rows) {
      database.run(
        `INSERT OR REPLACE INTO quarantine SELECT ?, id, 'corrupt', document FROM ${table} WHERE id = ?`,
        [table, id],
      );
      database.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
      if (table === 'sessions') indexSession(database, id, null);
      // A pending write without its document would be sent as a deletion.
      for (const name of ['outbox', 'record_versions']) {
        database.run(`DELETE FROM ${name} WHERE table_name = ? AND record_id = ?`, [table, id]);
      }
      // The next pull restores the server's copy.
      database.run('DELETE FROM sync_cursors WHERE table_name = ?', [table]);
    }
  });
  return rows.length;
}

export function quarantineSetting(database: SqlDatabase, key: string): void {
  runTransaction(database, () => {
    database.run(
      `INSERT OR REPLACE INTO quarantine SELECT 'settings', key, 'corrupt', value FROM settings WHERE key = ?`,
      [key],
    );
    database.run('DELETE FROM settings WHERE key = ?', [key]);
  });
}

/** Rows that this release cannot read: corrupt ones, and records of a newer release. */
export function createQuarantine({ database, notifyChange }: StoreConnection) {
  const UNSUPPORTED_ROW = `table_name = ? AND row_id = ? AND reason = 'unsupported'`;

  function findUnsupportedJson({ table, recordId }: RecordKey): string | null {
    const statement = `SELECT content FROM quarantine WHERE ${UNSUPPORTED_ROW}`;
    return database.select<{ content: string }>(statement, [table, recordId])[0]?.content ?? null;
  }

  return {
    findUnsupportedJson,

    saveUnsupportedJson({ table, recordId }: RecordKey, json: string): void {
      const statement = `INSERT OR REPLACE INTO quarantine VALUES (?, ?, 'unsupported', ?)`;
      database.run(statement, [table, recordId, json]);
      notifyChange(QUARANTINE_TOPIC);
    },

    deleteUnsupportedRecord(key: RecordKey): void {
      if (findUnsupportedJson(key) === null) return;
      database.run(`DELETE FROM quarantine WHERE ${UNSUPPORTED_ROW}`, [key.table, key.recordId]);
      notifyChange(QUARANTINE_TOPIC);
    },

    listUnsupportedRecords(): RecordKey[] {
      return database
        .select<RecordKey>(
          `SELECT table_name AS "table", row_id AS recordId FROM quarantine WHERE reason = 'unsupported'`,
        )
        .filter((key) => isSyncTable(key.table));
    },

    listCorruptRows(): CorruptRow[] {
      return database.select<CorruptRow>(
        `SELECT table_name AS "table", row_id AS rowId FROM quarantine WHERE reason = 'corrupt'`,
      );
    },

    deleteCorruptRow({ table, rowId }: CorruptRow): void {
      const statement = `DELETE FROM quarantine WHERE table_name = ? AND row_id = ? AND reason = 'corrupt'`;
      database.run(statement, [table, rowId]);
      notifyChange(QUARANTINE_TOPIC);
    },
  };
}
