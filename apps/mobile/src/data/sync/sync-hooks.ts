import { useCallback } from 'react';

import type { RecordKey, SyncTable } from '@fitness/domain/sync';

import { useLocalQuery } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { QUARANTINE_TOPIC } from '@/data/store/quarantine';
import { SYNC_CURSORS_TOPIC } from '@/data/store/sync-cursors';

/** Returns whether this phone has received all records of `table` at least once. */
export function useIsDownloaded(table: SyncTable): boolean {
  return useLocalQuery(
    [SYNC_CURSORS_TOPIC],
    useCallback((store) => store.syncCursors.getCursor(table).isDownloaded, [table]),
  );
}

/** Returns whether the first download has brought the profile, but not yet every session. */
export function useIsHistoryDownloading(): boolean {
  const hasProfile = useIsDownloaded('profiles');
  const hasSessions = useIsDownloaded('sessions');
  return hasProfile && !hasSessions;
}

const listUnsupportedRecords = (store: LocalStore) => store.quarantine.listUnsupportedRecords();

/** Lists the records that only a newer release can read. */
export function useUnsupportedRecords(): RecordKey[] {
  return useLocalQuery([QUARANTINE_TOPIC], listUnsupportedRecords);
}
