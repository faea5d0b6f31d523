import { type SyncTable, type TableDefinition } from '@fitness/domain/sync';

import { runTransaction } from '@/data/database/run-transaction';
import type { SqlDatabase } from '@/services/databases';
import { createChangeTracker } from './change-tracker';

/** What the store's query modules share. Nothing outside `data` receives it. */
export type StoreConnection = ReturnType<typeof createStoreConnection>;

export function createStoreConnection(
  database: SqlDatabase,
  definitionsByTable: Record<SyncTable, TableDefinition>,
) {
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

  return {
    database,
    getDefinition: (table: SyncTable) => definitionsByTable[table],
    runTransaction: runStoreTransaction,
    notifyChange,
    subscribe: changeTracker.subscribe,
    getVersion: changeTracker.getVersion,
  };
}
