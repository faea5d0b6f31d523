import { findInterval } from '@fitness/domain/plans';
import { computeActiveMs } from '@fitness/domain/routes';
import type { RunInterval } from '@fitness/domain/sessions';

import { VOICE_SETTING } from '@/components/hud';
import type { LocalStore } from '@/data/store/local-store';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';
import type { Clock } from '@/services/clock';
import type { Speech } from '@/services/speech';
import { ACTIVITY_SETTING, openActivityClock } from './activity-storage';
import { formatSpokenDuration } from './split-announcement';

/** `sessionId/index`. It is stored, because the location task can run in a new process. */
const ANNOUNCED_INTERVAL_SETTING: Setting<string> = {
  key: 'outdoor.announcedInterval',
  defaultValue: '',
};

function formatAnnouncement(intervals: readonly RunInterval[], index: number): string {
  const interval = intervals[index];
  if (!interval) return 'Workout complete. Well done.';
  const duration = formatSpokenDuration(interval.durationSec);
  const isLastRun = !intervals.slice(index + 1).some(({ phase }) => phase === 'run');
  switch (interval.phase) {
    case 'warm-up':
      return `Warm up with a brisk walk for ${duration}.`;
    case 'run':
      return `${isLastRun && index > 1 ? 'Last run. ' : ''}Run for ${duration}.`;
    case 'walk':
      return `Walk for ${duration}.`;
    case 'cool-down':
      return `Running done. Cool down with a walk for ${duration}.`;
  }
}

/** Speaks the interval in progress once. Returns whether it is a new one. It needs no React tree. */
export function announceInterval(store: LocalStore, clock: Clock, speech: Speech): boolean {
  const activity = readSetting(store, ACTIVITY_SETTING);
  if (!activity?.plannedRun || activity.isPaused) return false;
  const { intervals } = activity.plannedRun;
  const nowMs = openActivityClock(store, clock, activity).getTimestampMs();
  const index =
    findInterval(intervals, computeActiveMs(activity, nowMs) / 1000)?.index ?? intervals.length;
  const key = `${activity.sessionId}/${index}`;
  if (readSetting(store, ANNOUNCED_INTERVAL_SETTING) === key) return false;

  writeSetting(store, ANNOUNCED_INTERVAL_SETTING, key);
  if (readSetting(store, VOICE_SETTING)) void speech.speak(formatAnnouncement(intervals, index));
  return true;
}
