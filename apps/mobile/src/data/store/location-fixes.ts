import type { LocationFix } from '@fitness/domain/routes';

import type { StoreConnection } from './connection';

export const FIXES_TOPIC = 'location_fixes';

interface StoredFix extends LocationFix {
  id: number;
  /** The activity's `pauseCount` when the fix arrived. */
  pauseCount: number;
}

/** The fixes of the run or ride in progress. */
export function createLocationFixes({ database, notifyChange }: StoreConnection) {
  return {
    insertFix({ timestampMs, lat, lng, accuracyM }: LocationFix, pauseCount: number): void {
      database.run(
        'INSERT INTO location_fixes (pause_count, timestamp_ms, lat, lng, accuracy_m) VALUES (?, ?, ?, ?, ?)',
        [pauseCount, timestampMs, lat, lng, accuracyM],
      );
      notifyChange(FIXES_TOPIC);
    },

    listFixesAfter(fixId: number): StoredFix[] {
      return database.select<StoredFix>(
        `SELECT id, pause_count AS pauseCount, timestamp_ms AS timestampMs, lat, lng, accuracy_m AS accuracyM
         FROM location_fixes WHERE id > ? ORDER BY id`,
        [fixId],
      );
    },

    deleteFixes(): void {
      database.run('DELETE FROM location_fixes');
    },
  };
}
