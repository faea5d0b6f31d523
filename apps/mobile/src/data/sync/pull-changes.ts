import type { EndpointResponse } from '@fitness/domain/api';
import { formatCursors, pullChangesEndpoint, type SyncTable } from '@fitness/domain/sync';

import { REQUEST_TIMEOUT_MS } from '@/data/api/call-endpoint';
import { TimeoutError } from '@/data/api/network-error';
import type { LocalStore } from '@/data/store/local-store';
import { getCheckpoint, saveCheckpoint } from './checkpoint';
import type { SyncContext } from './sync-context';

const MAX_PAGE_TIMEOUT_MS = 256_000;

/**
 * Stores the changes of the tables that this release knows. The server lists the tables in the
 * order of `store.tables`, so a page completes each one before that of its last change.
 * Returns the tables that can have more changes.
 */
function storePage(store: LocalStore, page: EndpointResponse<typeof pullChangesEndpoint>) {
  const { changes, hasMore, checkpoint } = page;
  const lastIndex = store.tables.findIndex((table) => table === changes.at(-1)?.table);
  const remainingTables = hasMore ? store.tables.slice(Math.max(lastIndex, 0)) : [];
  store.runTransaction(() => {
    for (const table of store.tables) {
      const tableChanges = changes.filter((change) => change.table === table);
      for (const change of tableChanges) {
        const record = { ...change, table };
        // The receipt of this phone's own write has already brought that revision.
        if (store.serverRecords.findVersion(record)?.revision === record.revision) continue;
        store.serverRecords.applyRecord(record);
      }
      const cursor = store.syncCursors.getCursor(table);
      const afterRevision = tableChanges.at(-1)?.revision ?? cursor.afterRevision;
      const isDownloaded = cursor.isDownloaded || !remainingTables.includes(table);
      if (afterRevision !== cursor.afterRevision || isDownloaded !== cursor.isDownloaded) {
        store.syncCursors.saveCursor({ table, afterRevision, isDownloaded });
      }
    }
    saveCheckpoint(store, checkpoint);
  });
  return remainingTables;
}

/** Each timeout doubles the next one, so that a long recording arrives over a slow connection. */
export function createPuller({ store, api }: SyncContext) {
  let timeoutMs = REQUEST_TIMEOUT_MS;
  let isFetching = false;

  async function fetchPage(signal: AbortSignal) {
    const cursors = formatCursors(store.tables.map(store.syncCursors.getCursor));
    const query = { cursors, checkpoint: getCheckpoint(store) };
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
      return storePage(store, await fetchPage(signal));
    },
  };
}
