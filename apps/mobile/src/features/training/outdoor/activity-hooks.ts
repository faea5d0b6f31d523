import { useCallback } from 'react';

import {
  finishActivity,
  type OutdoorActivity,
  pauseActivity,
  resumeActivity,
} from '@fitness/domain/routes';

import { useSaveRecordedSession } from '@/components/heart-rate';
import { useAccount } from '@/data/account/account-context';
import { useLocalQuery, useSetting } from '@/data/hooks';
import { writeSetting } from '@/data/store/settings';
import { FIXES_TOPIC } from '@/data/store/location-fixes';
import { useServices } from '@/services/services-context';
import { useShowToast } from '@/ui/toast';
import {
  ACTIVITY_SETTING,
  createActivity,
  deleteActivity,
  openActivityClock,
  updateActivity,
} from './activity-storage';
import { useOutdoorContext } from './outdoor-provider';
import { SPORT_TEXTS } from './route-format';
import type { LiveRoute } from './route-reader';

export function useIsRecordingActivity(): boolean {
  const [activity] = useSetting(ACTIVITY_SETTING);
  return activity !== null && !activity.isPaused;
}

export function useLiveRoute(activity: OutdoorActivity): LiveRoute {
  const { readRoute } = useOutdoorContext();
  return useLocalQuery(
    [FIXES_TOPIC],
    useCallback((store) => readRoute(store, activity), [readRoute, activity]),
  );
}

export function useActivityActions() {
  const { store } = useAccount();
  const { clock, device, haptics } = useServices();
  const { readRoute } = useOutdoorContext();
  const saveRecordedSession = useSaveRecordedSession();
  const showToast = useShowToast();

  return {
    start(fields: Pick<OutdoorActivity, 'sport' | 'competitionId' | 'plannedRun'>) {
      haptics.play('heavy');
      createActivity(store, clock, { ...fields, sessionId: device.generateId() });
    },

    pause() {
      haptics.play('light');
      updateActivity(store, clock, pauseActivity);
    },

    resume() {
      haptics.play('light');
      updateActivity(store, clock, resumeActivity);
    },

    /** Saves the activity as a session. Returns false, and leaves it paused, if that fails. */
    finish(activity: OutdoorActivity): boolean {
      const nowMs = openActivityClock(store, clock, activity).getTimestampMs();
      const pausedActivity = pauseActivity(activity, nowMs);
      try {
        writeSetting(store, ACTIVITY_SETTING, pausedActivity);
        const { points } = readRoute(store, pausedActivity);
        const { session, routePoints } = finishActivity(pausedActivity, points, nowMs);
        store.runTransaction(() => {
          saveRecordedSession(session, routePoints);
          deleteActivity(store);
        });
        haptics.play('success');
        return true;
      } catch (error) {
        console.warn(`failed to save session ${activity.sessionId}`, error);
        showToast(
          `Could not save your ${SPORT_TEXTS[activity.sport].noun}. Free some storage and try again.`,
          'error',
        );
        return false;
      }
    },
  };
}
