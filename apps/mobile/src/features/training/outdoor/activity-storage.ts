import {
  convertFixTimes,
  type FixAnchor,
  type LocationFix,
  type OutdoorActivity,
  pauseActivity,
  recoverActivity,
  startActivity,
} from '@fitness/domain/routes';

import type { LocalStore } from '@/data/store/local-store';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';
import { openSessionClock, type SessionClock } from '@/features/training/session-clock';
import type { Clock } from '@/services/clock';

export const ACTIVITY_SETTING: Setting<OutdoorActivity | null> = {
  key: 'outdoor.activity',
  defaultValue: null,
};

/** The latest session time at which the process was known to be running. */
const HEARTBEAT_SETTING: Setting<number> = { key: 'outdoor.heartbeatMs', defaultValue: 0 };

const FIX_ANCHOR_SETTING: Setting<FixAnchor | null> = {
  key: 'outdoor.fixAnchor',
  defaultValue: null,
};

export function openActivityClock(
  store: LocalStore,
  clock: Clock,
  { sessionId, changedAtMs }: Pick<OutdoorActivity, 'sessionId' | 'changedAtMs'>,
): SessionClock {
  return openSessionClock(store, clock, {
    kind: 'outdoor',
    sessionId,
    latestTimestampMs: changedAtMs,
  });
}

export function writeHeartbeat(store: LocalStore, activityClock: SessionClock): void {
  store.runTransaction(() => {
    writeSetting(store, HEARTBEAT_SETTING, activityClock.getTimestampMs());
    activityClock.saveCheckpoint();
  });
}

function writeActivity(
  store: LocalStore,
  activityClock: SessionClock,
  activity: OutdoorActivity,
): void {
  store.runTransaction(() => {
    writeSetting(store, ACTIVITY_SETTING, activity);
    writeHeartbeat(store, activityClock);
  });
}

export function createActivity(
  store: LocalStore,
  clock: Clock,
  fields: Parameters<typeof startActivity>[0],
): void {
  const activityClock = openActivityClock(store, clock, { ...fields, changedAtMs: 0 });
  writeActivity(store, activityClock, startActivity(fields, activityClock.getTimestampMs()));
}

/** Applies `update` to the activity in progress, if there is one. */
export function updateActivity(
  store: LocalStore,
  clock: Clock,
  update: (activity: OutdoorActivity, nowMs: number) => OutdoorActivity,
): void {
  const activity = readSetting(store, ACTIVITY_SETTING);
  if (!activity) return;
  const activityClock = openActivityClock(store, clock, activity);
  writeActivity(store, activityClock, update(activity, activityClock.getTimestampMs()));
}

/**
 * Pauses an activity that a killed process left behind. Call it before recording anything. A reboot
 * always pauses it, because only the wall clock could measure how long the phone was off.
 */
export function recoverStoredActivity(store: LocalStore, clock: Clock): void {
  const heartbeatMs = readSetting(store, HEARTBEAT_SETTING);
  updateActivity(store, clock, (activity, nowMs) =>
    openActivityClock(store, clock, activity).hasRebooted
      ? pauseActivity(activity, heartbeatMs)
      : recoverActivity(activity, heartbeatMs, nowMs),
  );
}

/** Stores the fixes that have just been delivered, with session time as their timestamps. */
export function insertFixes(
  store: LocalStore,
  clock: Clock,
  activity: OutdoorActivity,
  reportedFixes: readonly LocationFix[],
): void {
  const activityClock = openActivityClock(store, clock, activity);
  const { fixes, anchor } = convertFixTimes(
    {
      reportedFixes,
      requestedAtMs: activity.changedAtMs,
      receivedAtMs: activityClock.getTimestampMs(),
      wallTimeMs: Date.now(),
    },
    readSetting(store, FIX_ANCHOR_SETTING),
  );
  store.runTransaction(() => {
    for (const fix of fixes) store.locationFixes.insertFix(fix, activity.pauseCount);
    writeSetting(store, FIX_ANCHOR_SETTING, anchor);
    writeHeartbeat(store, activityClock);
  });
}

export function deleteActivity(store: LocalStore): void {
  store.runTransaction(() => {
    store.locationFixes.deleteFixes();
    writeSetting(store, FIX_ANCHOR_SETTING, null);
    writeSetting(store, ACTIVITY_SETTING, null);
  });
}
