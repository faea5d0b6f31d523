import { type LocationFix, type OutdoorActivity, recoverActivity } from '@fitness/domain/routes';

import type { LocalStore } from '@/data/store/local-store';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';

export const ACTIVITY_SETTING: Setting<OutdoorActivity | null> = {
  key: 'outdoor.activity',
  defaultValue: null,
};

/** The latest time at which the process was known to be recording. */
const HEARTBEAT_SETTING: Setting<number> = { key: 'outdoor.heartbeatMs', defaultValue: 0 };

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
    for (const fix of fixes) store.locationFixes.insertFix(fix, pauseCount);
    writeHeartbeat(store);
  });
}

export function deleteActivity(store: LocalStore): void {
  store.runTransaction(() => {
    store.locationFixes.deleteFixes();
    writeSetting(store, ACTIVITY_SETTING, null);
  });
}
