import { pullChangesEndpoint } from '@fitness/domain/sync';

import { REQUEST_TIMEOUT_MS } from '@/data/api/call-endpoint';
import { TimeoutError } from '@/data/api/network-error';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';
import type { SyncContext } from './push-writes';

const LAST_REVISION_SETTING: Setting<number> = { key: 'sync.lastRevision', defaultValue: 0 };
const MAX_PAGE_TIMEOUT_MS = 256_000;

/** Each timeout doubles the next one, so that a long recording arrives over a slow connection. */
export function createPuller({ store, api }: SyncContext) {
  let timeoutMs = REQUEST_TIMEOUT_MS;
  let isFetching = false;

  async function fetchPage(signal: AbortSignal) {
    const query = { afterRevision: readSetting(store, LAST_REVISION_SETTING) };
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

    /** Stores pages until the server has none left. A pending write is never overwritten. */
    async pullChanges(signal: AbortSignal): Promise<void> {
      let hasMore = true;
      while (hasMore) {
        const page = await fetchPage(signal);
        store.runTransaction(() => {
          for (const { table, recordId, document } of page.changes) {
            if (store.isSynced(table, recordId)) store.applyServerRecord(table, recordId, document);
          }
          const lastChange = page.changes.at(-1);
          if (lastChange) writeSetting(store, LAST_REVISION_SETTING, lastChange.revision);
        });
        hasMore = page.hasMore;
      }
    },
  };
}
