import type { SyncTable } from '@fitness/domain/sync';

import type { StoreConnection } from './connection';

export const SYNC_CURSORS_TOPIC = 'sync_cursors';

export interface SyncCursor {
  table: SyncTable;
  /** The last revision received. It is 0 for a table that this phone has never pulled. */
  afterRevision: number;
  /** Whether a pull has reached the table's end at least once. */
  isDownloaded: boolean;
}

export function createSyncCursors({ database, notifyChange }: StoreConnection) {
  return {
    getCursor(table: SyncTable): SyncCursor {
      const [row] = database.select<{ after_revision: number; is_downloaded: number }>(
        'SELECT after_revision, is_downloaded FROM sync_cursors WHERE table_name = ?',
        [table],
      );
      return {
        table,
        afterRevision: row?.after_revision ?? 0,
        isDownloaded: row?.is_downloaded === 1,
      };
    },

    saveCursor({ table, afterRevision, isDownloaded }: SyncCursor): void {
      const statement = 'INSERT OR REPLACE INTO sync_cursors VALUES (?, ?, ?)';
      database.run(statement, [table, afterRevision, Number(isDownloaded)]);
      notifyChange(SYNC_CURSORS_TOPIC);
    },

    /** Makes the next pull list every record again. */
    resetCursors(): void {
      database.run('UPDATE sync_cursors SET after_revision = 0');
    },
  };
}
