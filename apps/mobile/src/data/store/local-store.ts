import type { Session } from '@fitness/domain/sessions';
import { RECORD_SCHEMAS, type SyncRecord, type SyncTable } from '@fitness/domain/sync';

import { runTransaction } from '@/data/database/run-transaction';
import { indexSession } from '@/data/statistics/index-session';
import type { SqlDatabase, SqlValue } from '@/services/databases';
import { createChangeTracker } from './change-tracker';

export type LocalStore = ReturnType<typeof createLocalStore>;

/** The source of truth for one account's data. */
export function createLocalStore(database: SqlDatabase) {
  const changeTracker = createChangeTracker();
  let uncommittedTopics: Set<string> | null = null;

  /** Runs `operation` atomically, and notifies subscribers after the outermost commit. */
  function runStoreTransaction(operation: () => void): void {
    if (uncommittedTopics !== null) return runTransaction(database, operation);
    const topics = new Set<string>();
    uncommittedTopics = topics;
    try {
      runTransaction(database, operation);
    } finally {
      uncommittedTopics = null;
    }
    if (topics.size > 0) changeTracker.notify([...topics]);
  }

  function notifyChange(topic: string): void {
    if (uncommittedTopics === null) changeTracker.notify([topic]);
    else uncommittedTopics.add(topic);
  }

  /** Stores `document`, or deletes the row for null, without an outbox row. */
  function writeDocument(table: SyncTable, recordId: string, document: object | null): void {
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

  /** Queues the record's current document under a new sequence number, and clears a rejection. */
  function enqueueWrite(table: SyncTable, recordId: string): void {
    database.run('INSERT OR REPLACE INTO outbox (table_name, record_id) VALUES (?, ?)', [
      table,
      recordId,
    ]);
    notifyChange('outbox');
  }

  function writeWithOutboxRow(table: SyncTable, recordId: string, document: object | null): void {
    runStoreTransaction(() => {
      writeDocument(table, recordId, document);
      enqueueWrite(table, recordId);
    });
  }

  /** Lists the records of `table`. `clauses` is constant SQL, such as `WHERE kind = ? LIMIT 1`. */
  function listRecords<Table extends SyncTable>(
    table: Table,
    clauses = '',
    parameters: readonly SqlValue[] = [],
  ): SyncRecord<Table>[] {
    return database
      .select<{ document: string }>(`SELECT document FROM ${table} ${clauses}`, parameters)
      .map((row) => JSON.parse(row.document) as SyncRecord<Table>);
  }

  return {
    /** For a feature's own tables. Call `notifyChange` after a write. */
    database,
    runTransaction: runStoreTransaction,
    notifyChange,
    subscribe: changeTracker.subscribe,
    getVersion: changeTracker.getVersion,
    writeDocument,
    enqueueWrite,
    list: listRecords,

    get<Table extends SyncTable>(table: Table, recordId: string): SyncRecord<Table> | null {
      return listRecords(table, 'WHERE id = ?', [recordId])[0] ?? null;
    },

    /** Validates `record` and commits it together with its outbox row. */
    save<Table extends SyncTable>(table: Table, record: SyncRecord<Table>): void {
      const validRecord = RECORD_SCHEMAS[table].parse(record);
      writeWithOutboxRow(table, validRecord.id, validRecord);
    },

    remove(table: SyncTable, recordId: string): void {
      writeWithOutboxRow(table, recordId, null);
    },

    isSynced(table: SyncTable, recordId: string): boolean {
      const statement = 'SELECT 1 FROM outbox WHERE table_name = ? AND record_id = ?';
      return database.select(statement, [table, recordId]).length === 0;
    },
  };
}
