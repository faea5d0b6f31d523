import { getSplitDistanceM, type LocationFix } from '@fitness/domain/routes';

import { VOICE_SETTING } from '@/components/hud';
import type { LocalStore } from '@/data/store/local-store';
import { readSetting } from '@/data/store/settings';
import type { Clock } from '@/services/clock';
import type { Speech } from '@/services/speech';
import { ACTIVITY_SETTING, insertFixes } from './activity-storage';
import { announceInterval } from './interval-announcement';
import type { RouteReader } from './route-reader';
import { formatSplitAnnouncement } from './split-announcement';

interface RecordingContext {
  store: LocalStore;
  userId: string;
  clock: Clock;
  speech: Speech;
  readRoute: RouteReader;
}

/**
 * Stores `fixes` and speaks a new interval, or else the split that they complete. It needs no
 * React tree. Returns false when no activity is recording.
 */
export function recordFixes(
  { store, userId, clock, speech, readRoute }: RecordingContext,
  fixes: LocationFix[],
): boolean {
  const activity = readSetting(store, ACTIVITY_SETTING);
  if (!activity || activity.isPaused) return false;

  const previousDistanceM = readRoute(store, activity).distanceM;
  insertFixes(store, clock, activity, fixes);
  const { points, distanceM } = readRoute(store, activity);

  const unit = store.get('profiles', userId)?.distanceUnit ?? 'km';
  const splitDistanceM = getSplitDistanceM(activity.sport, unit);
  const hasNewSplit =
    Math.floor(distanceM / splitDistanceM) > Math.floor(previousDistanceM / splitDistanceM);
  const hasNewInterval = announceInterval(store, clock, speech);
  if (hasNewSplit && !hasNewInterval && readSetting(store, VOICE_SETTING)) {
    const announcement = formatSplitAnnouncement(points, activity.sport, unit);
    if (announcement !== null) void speech.speak(announcement);
  }
  return true;
}
