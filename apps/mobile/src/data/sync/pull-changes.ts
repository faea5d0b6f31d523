import type { EndpointResponse } from '@fitness/domain/api';
import { formatCursors, pullChangesEndpoint, type SyncTable } from '@fitness/domain/sync';

import { REQUEST_TIMEOUT_MS } from '@/data/api/call-endpoint';
import { TimeoutError } from '@/data/api/network-error';
import type { LocalStore } from '@/data/store/local-store';
import type { ServerRecord } from '@/data/store/server-records';
import type { SyncCursor } from '@/data/store/sync-cursors';
import { getCheckpoint, saveCheckpoint } from './checkpoint';
import type { SyncContext } from './sync-context';

const MAX_PAGE_TIMEOUT_MS = 256_000;

function storeChange(store: LocalStore, record: ServerRecord): void {
  // The receipt of this phone's own write has already brought that revision.
  if (store.serverRecords.findVersion(record)?.revision === record.revision) return;
  store.serverRecords.applyRecord(record);
}

/** Repairs what phones wrote without knowledge of each other. A pull also lists this phone's writes. */
function reconcileRecords(store: LocalStore, table: SyncTable, recordIds: readonly string[]): void {
  if (table === 'sessions') store.removeDuplicateImports(recordIds);
  if (table === 'sessions' || table === 'workouts')
    store.exercises.updateReferences(table, recordIds);
}

/**
 * Stores the changes of the tables in `cursors`, and returns those that can have more. The server
 * lists the tables in the order of `cursors`, so a page completes each one before its last change.
 */
function storePage(
  store: LocalStore,
  cursors: readonly SyncCursor[],
  { changes, hasMore, checkpoint }: EndpointResponse<typeof pullChangesEndpoint>,
): SyncTable[] {
  const lastIndex = cursors.findIndex(({ table }) => table === changes.at(-1)?.table);
  const remainingTables: SyncTable[] = [];
  store.runTransaction(() => {
    for (const [index, cursor] of cursors.entries()) {
      const { table } = cursor;
      // Finding a corrupt record during the request has reset the cursor.
      const isReset = store.syncCursors.getCursor(table).afterRevision !== cursor.afterRevision;
      const isComplete = !isReset && (!hasMore || index < lastIndex);
      if (!isComplete) remainingTables.push(table);
      if (isReset) continue;

      const tableChanges = changes.filter((change) => change.table === table);
      for (const change of tableChanges) storeChange(store, { ...change, table });
      const recordIds = tableChanges.map((change) => change.recordId);
      if (recordIds.length > 0) reconcileRecords(store, table, recordIds);
      if (tableChanges.length === 0 && (cursor.isDownloaded || !isComplete)) continue;
      store.syncCursors.saveCursor({
        table,
        afterRevision: tableChanges.at(-1)?.revision ?? cursor.afterRevision,
        isDownloaded: cursor.isDownloaded || isComplete,
      });
    }
    saveCheckpoint(store, checkpoint);
  });
  return remainingTables;
}

/** Each timeout doubles the next one, so that a long recording arrives over a slow connection. */
export function createPuller({ store, api }: SyncContext) {
  let timeoutMs = REQUEST_TIMEOUT_MS;
  let isFetching = false;

  async function fetchPage(cursors: readonly SyncCursor[], signal: AbortSignal) {
    const query = { cursors: formatCursors(cursors), checkpoint: getCheckpoint(store) };
    isFetching = true;
    try {
      const page = await api.call(pullChangesEndpoint, { query }, { signal, timeoutMs });
      timeoutMs = REQUEST_TIMEOUT_MS;
      return page;
    } catch (error) {
      if (error instanceof TimeoutError) timeoutMs = Math.min(timeoutMs * 2, MAX_PAGE_TIMEOUT_MS);
      throw error;
    } finally {
      isFetching = false;
    }
  }

  return {
    isInExtendedRequest: () => isFetching && timeoutMs > REQUEST_TIMEOUT_MS,

    /** Stores one page, and returns the tables that can have more changes. */
    async pullPage(signal: AbortSignal): Promise<SyncTable[]> {
      const cursors = store.tables.map((table) => store.syncCursors.getCursor(table));
      return storePage(store, cursors, await fetchPage(cursors, signal));
    },
  };
}
