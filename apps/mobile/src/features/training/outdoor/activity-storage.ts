import { type LocationFix, type OutdoorActivity, recoverActivity } from '@fitness/domain/routes';

import type { LocalStore } from '@/data/store/local-store';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';

export const FIXES_TOPIC = 'location_fixes';

export const ACTIVITY_SETTING: Setting<OutdoorActivity | null> = {
  key: 'outdoor.activity',
  defaultValue: null,
};

/** The latest time at which the process was known to be recording. */
const HEARTBEAT_SETTING: Setting<number> = { key: 'outdoor.heartbeatMs', defaultValue: 0 };

interface StoredFix extends LocationFix {
  id: number;
  /** The activity's `pauseCount` when the fix arrived. */
  pauseCount: number;
}

export function writeHeartbeat(store: LocalStore): void {
  writeSetting(store, HEARTBEAT_SETTING, Date.now());
}

/** Applies `update` to the activity in progress, if there is one. */
export function updateActivity(
  store: LocalStore,
  update: (activity: OutdoorActivity, nowMs: number) => OutdoorActivity,
): void {
  const activity = readSetting(store, ACTIVITY_SETTING);
  if (activity) writeSetting(store, ACTIVITY_SETTING, update(activity, Date.now()));
}

/** Pauses an activity that a killed process left behind. Call it before recording anything. */
export function recoverStoredActivity(store: LocalStore): void {
  const heartbeatMs = readSetting(store, HEARTBEAT_SETTING);
  updateActivity(store, (activity, nowMs) => recoverActivity(activity, heartbeatMs, nowMs));
}

export function insertFixes(
  store: LocalStore,
  fixes: readonly LocationFix[],
  pauseCount: number,
): void {
  store.runTransaction(() => {
    for (const { timestampMs, lat, lng, accuracyM } of fixes) {
      store.database.run(
        'INSERT INTO location_fixes (pause_count, timestamp_ms, lat, lng, accuracy_m) VALUES (?, ?, ?, ?, ?)',
        [pauseCount, timestampMs, lat, lng, accuracyM],
      );
    }
    writeHeartbeat(store);
    store.notifyChange(FIXES_TOPIC);
  });
}

export function listFixesAfter(store: LocalStore, fixId: number): StoredFix[] {
  return store.database.select<StoredFix>(
    `SELECT id, pause_count AS pauseCount, timestamp_ms AS timestampMs, lat, lng, accuracy_m AS accuracyM
     FROM location_fixes WHERE id > ? ORDER BY id`,
    [fixId],
  );
}

export function deleteActivity(store: LocalStore): void {
  store.runTransaction(() => {
    store.database.run('DELETE FROM location_fixes');
    writeSetting(store, ACTIVITY_SETTING, null);
  });
}
