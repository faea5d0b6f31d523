import { useCallback } from 'react';

import {
  finishActivity,
  type OutdoorActivity,
  type OutdoorSport,
  pauseActivity,
  resumeActivity,
  startActivity,
} from '@fitness/domain/routes';

import { useSaveRecordedSession } from '@/components/heart-rate';
import { useAccount } from '@/data/account/account-context';
import { useLocalQuery } from '@/data/hooks';
import { writeSetting } from '@/data/store/settings';
import { FIXES_TOPIC } from '@/data/store/location-fixes';
import { useServices } from '@/services/services-context';
import { useShowToast } from '@/ui/toast';
import { ACTIVITY_SETTING, deleteActivity, updateActivity } from './activity-storage';
import { useOutdoorContext } from './outdoor-provider';
import { SPORT_TEXTS } from './route-format';
import type { LiveRoute } from './route-reader';

export function useLiveRoute(activity: OutdoorActivity): LiveRoute {
  const { readRoute } = useOutdoorContext();
  return useLocalQuery(
    [FIXES_TOPIC],
    useCallback((store) => readRoute(store, activity), [readRoute, activity]),
  );
}

export function useActivityActions() {
  const { store } = useAccount();
  const { device, haptics } = useServices();
  const { readRoute } = useOutdoorContext();
  const saveRecordedSession = useSaveRecordedSession();
  const showToast = useShowToast();

  return {
    start(sport: OutdoorSport, competitionId: string | null) {
      haptics.play('heavy');
      const activity = startActivity(
        { sessionId: device.generateId(), sport, competitionId },
        Date.now(),
      );
      writeSetting(store, ACTIVITY_SETTING, activity);
    },

    pause() {
      haptics.play('light');
      updateActivity(store, pauseActivity);
    },

    resume() {
      haptics.play('light');
      updateActivity(store, resumeActivity);
    },

    /** Saves the activity as a session. Returns false, and leaves it paused, if that fails. */
    finish(activity: OutdoorActivity): boolean {
      const pausedActivity = pauseActivity(activity, Date.now());
      try {
        writeSetting(store, ACTIVITY_SETTING, pausedActivity);
        const { points } = readRoute(store, pausedActivity);
        const { session, routePoints } = finishActivity(pausedActivity, points, Date.now());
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
