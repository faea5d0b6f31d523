import { RECORD_SCHEMAS, type SyncRecord, type SyncTable } from '@fitness/domain/sync';

import { createPerformanceQueries } from '@/data/statistics/performance-queries';
import { createTotalQueries } from '@/data/statistics/total-queries';
import type { SqlDatabase } from '@/services/databases';
import { createAnalysisQueries } from './analysis-queries';
import { createStoreConnection } from './connection';
import { findDocument, selectDocuments, writeDocument } from './documents';
import { createHeartRateSamples } from './heart-rate-samples';
import { createLocationFixes } from './location-fixes';
import { createOutbox } from './outbox';
import { createSessionLog } from './session-log';
import { createSessionQueries } from './session-queries';
import { createSettingQueries } from './setting-queries';
import { createWorkoutQueries } from './workout-queries';

export type LocalStore = ReturnType<typeof createLocalStore>;

/** The source of truth for one account's data. All its SQL is behind named queries. */
export function createLocalStore(database: SqlDatabase) {
  const connection = createStoreConnection(database);
  const outbox = createOutbox(connection);

  function writeWithOutboxRow(table: SyncTable, recordId: string, document: object | null): void {
    connection.runTransaction(() => {
      writeDocument(connection, table, recordId, document);
      outbox.enqueueWrite(table, recordId);
    });
  }

  return {
    runTransaction: connection.runTransaction,
    subscribe: connection.subscribe,
    getVersion: connection.getVersion,
    isSynced: outbox.isSynced,

    analyses: createAnalysisQueries(connection),
    heartRateSamples: createHeartRateSamples(connection),
    locationFixes: createLocationFixes(connection),
    outbox,
    performances: createPerformanceQueries(connection),
    sessionLog: createSessionLog(connection),
    sessions: createSessionQueries(connection),
    settings: createSettingQueries(connection),
    totals: createTotalQueries(connection),
    workouts: createWorkoutQueries(connection),

    list<Table extends SyncTable>(table: Table): SyncRecord<Table>[] {
      return selectDocuments(database, table);
    },

    get<Table extends SyncTable>(table: Table, recordId: string): SyncRecord<Table> | null {
      return findDocument(database, table, recordId);
    },

    /** Validates `record` and commits it together with its outbox row. */
    save<Table extends SyncTable>(table: Table, record: SyncRecord<Table>): void {
      const validRecord = RECORD_SCHEMAS[table].parse(record);
      writeWithOutboxRow(table, validRecord.id, validRecord);
    },

    remove(table: SyncTable, recordId: string): void {
      writeWithOutboxRow(table, recordId, null);
    },

    /** Validates and stores a record that the server already has, or its deletion for null. */
    applyServerRecord(table: SyncTable, recordId: string, document: object | null): void {
      writeDocument(connection, table, recordId, document && RECORD_SCHEMAS[table].parse(document));
    },
  };
}
