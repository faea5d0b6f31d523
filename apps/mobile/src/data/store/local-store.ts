import {
  createDocument,
  type SyncRecord,
  type SyncTable,
  TABLE_DEFINITIONS,
  type TableDefinition,
} from '@fitness/domain/sync';

import { indexPendingSessions } from '@/data/statistics/index-pending-sessions';
import { createPerformanceQueries } from '@/data/statistics/performance-queries';
import { createTotalQueries } from '@/data/statistics/total-queries';
import type { SqlDatabase } from '@/services/databases';
import { createAnalysisQueries } from './analysis-queries';
import { createStoreConnection } from './connection';
import { findDocument, selectDocuments, writeDocument } from './documents';
import { removeDuplicateImports } from './duplicate-imports';
import { createHeartRateSamples } from './heart-rate-samples';
import { createImportQueries } from './import-queries';
import { createLocationFixes } from './location-fixes';
import { createOutbox } from './outbox';
import { createQuarantine } from './quarantine';
import { createRecordWrites } from './record-writes';
import { replaceUserId } from './replace-user-id';
import { createSavedExercises } from './saved-exercises';
import { createServerRecords } from './server-records';
import { createSessionLog } from './session-log';
import { createSessionQueries } from './session-queries';
import { createSettingQueries } from './setting-queries';
import { createSyncCursors } from './sync-cursors';
import { createWorkoutQueries } from './workout-queries';

export type LocalStore = ReturnType<typeof createLocalStore>;

interface StoreOptions {
  /** The id of this launch. Without it, writes are sent under that of the launch that pushes them. */
  deviceId?: string;
  tableDefinitions?: Record<SyncTable, TableDefinition>;
}

/** The source of truth for one account's data. All its SQL is behind named queries. */
export function createLocalStore(database: SqlDatabase, options: StoreOptions = {}) {
  const { deviceId = null, tableDefinitions = TABLE_DEFINITIONS } = options;
  const connection = createStoreConnection(database, tableDefinitions);
  const outbox = createOutbox(connection, deviceId);
  const writes = createRecordWrites(connection, outbox);

  return {
    runTransaction: connection.runTransaction,
    subscribe: connection.subscribe,
    getVersion: connection.getVersion,
    /** The synced tables that this release knows, in download order. */
    tables: Object.keys(tableDefinitions) as SyncTable[],
    isSynced: outbox.isSynced,
    ...writes,
    indexPendingSessions: (signal?: AbortSignal) => indexPendingSessions(connection, signal),
    removeDuplicateImports: (sessionIds: readonly string[]) =>
      removeDuplicateImports(connection, writes, outbox, sessionIds),
    replaceUserId: (userId: string) => replaceUserId(connection, userId),

    analyses: createAnalysisQueries(connection),
    exercises: createSavedExercises(connection, writes),
    heartRateSamples: createHeartRateSamples(connection),
    imports: createImportQueries(connection),
    locationFixes: createLocationFixes(connection),
    outbox,
    performances: createPerformanceQueries(connection),
    quarantine: createQuarantine(connection),
    serverRecords: createServerRecords(connection, outbox),
    sessionLog: createSessionLog(connection),
    sessions: createSessionQueries(connection),
    settings: createSettingQueries(connection),
    syncCursors: createSyncCursors(connection),
    totals: createTotalQueries(connection),
    workouts: createWorkoutQueries(connection),

    list<Table extends SyncTable>(table: Table): SyncRecord<Table>[] {
      return selectDocuments(database, table);
    },

    get<Table extends SyncTable>(table: Table, recordId: string): SyncRecord<Table> | null {
      return findDocument(database, table, recordId);
    },

    /** Stores a record that the server has written, ahead of the pull that brings its versions. */
    applyServerRecord<Table extends SyncTable>(
      table: Table,
      recordId: string,
      record: SyncRecord<Table>,
    ): void {
      writeDocument(connection, table, recordId, createDocument(tableDefinitions[table], record));
    },
  };
}
