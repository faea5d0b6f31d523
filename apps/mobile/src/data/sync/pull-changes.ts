import { pullChangesEndpoint } from '@fitness/domain/sync';

import { readSetting, type Setting, writeSetting } from '../store/settings';
import type { SyncContext } from './push-writes';

const LAST_REVISION_SETTING: Setting<number> = { key: 'sync.lastRevision', defaultValue: 0 };

/** Stores pages of changes until the server has none left. A pending write is never overwritten. */
export async function pullChanges({ store, api }: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const query = { afterRevision: readSetting(store, LAST_REVISION_SETTING) };
    const page = await api.call(pullChangesEndpoint, { query });
    store.runTransaction(() => {
      for (const { table, recordId, document } of page.changes) {
        if (store.isSynced(table, recordId)) store.writeDocument(table, recordId, document);
      }
      const lastChange = page.changes.at(-1);
      if (lastChange) writeSetting(store, LAST_REVISION_SETTING, lastChange.revision);
    });
    hasMore = page.hasMore;
  }
}
