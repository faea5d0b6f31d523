import {
  createContext,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

import { type OutdoorActivity, pauseActivity } from '@fitness/domain/routes';

import { useRecordHeartRate } from '@/components/heart-rate';
import { useAccount } from '@/data/account/account-context';
import { useAuthenticator } from '@/data/auth/auth-context';
import { useSetting } from '@/data/hooks';
import { useServices } from '@/services/services-context';
import { useRequiredContext } from '@/utilities/use-required-context';
import { useActivityClock } from './activity-clock-hooks';
import {
  ACTIVITY_SETTING,
  recoverStoredActivity,
  updateActivity,
  writeHeartbeat,
} from './activity-storage';
import { announceInterval } from './interval-announcement';
import { recordFixes } from './record-fixes';
import { createRouteReader, type RouteReader } from './route-reader';
import { stopLocationUpdates, useLocationUpdates } from './use-location-updates';

const HEARTBEAT_INTERVAL_MS = 5000;
const INTERVAL_CHECK_MS = 1000;

interface OutdoorContextValue {
  readRoute: RouteReader;
  /** True when the system rejected the request for location updates. */
  isLocationRejected: boolean;
}

const OutdoorContext = createContext<OutdoorContextValue | null>(null);

export function useOutdoorContext(): OutdoorContextValue {
  return useRequiredContext(OutdoorContext, 'OutdoorContext');
}

/** Runs while `activity` is not paused. It renders nothing. */
function ActiveRecording({ activity }: { activity: OutdoorActivity }) {
  const { store } = useAccount();
  const { clock, location, speech } = useServices();
  const authenticator = useAuthenticator();
  const activityClock = useActivityClock(activity);

  useRecordHeartRate({ ...activity, getTimestampMs: activityClock.getTimestampMs });

  useEffect(() => {
    const timer = setInterval(() => {
      try {
        writeHeartbeat(store, activityClock);
      } catch (error) {
        console.warn('failed to write the recording heartbeat', error);
      }
    }, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, activityClock]);

  // Each location fix also checks, but none arrives without a signal.
  const hasIntervals = activity.plannedRun !== undefined;
  useEffect(() => {
    if (!hasIntervals) return;
    const timer = setInterval(() => {
      try {
        announceInterval(store, clock, speech);
      } catch (error) {
        console.warn('failed to announce the interval', error);
      }
    }, INTERVAL_CHECK_MS);
    return () => clearInterval(timer);
  }, [hasIntervals, store, clock, speech]);

  // The listener runs before the sign-out unmounts this tree and closes the database.
  useEffect(
    () =>
      authenticator.subscribe(({ status }) => {
        if (status === 'signedIn') return;
        stopLocationUpdates(location);
        try {
          updateActivity(store, clock, pauseActivity);
        } catch (error) {
          console.warn('failed to pause the activity at sign-out', error);
        }
      }),
    [authenticator, store, clock, location],
  );

  return null;
}

/** Records the run or ride in progress, whichever screen is open. */
export function OutdoorProvider({ children }: { children: ReactNode }) {
  const { store, user } = useAccount();
  const { clock, location, speech } = useServices();
  const [activity] = useSetting(ACTIVITY_SETTING);
  const [readRoute] = useState(createRouteReader);

  useLayoutEffect(() => {
    recoverStoredActivity(store, clock);
    return location.setRecordingListener((fixes) => {
      recordFixes({ store, userId: user.id, clock, speech, readRoute }, fixes);
    });
  }, [store, user.id, clock, location, speech, readRoute]);

  const isLocationRejected = useLocationUpdates(activity);
  const value = useMemo(() => ({ readRoute, isLocationRejected }), [readRoute, isLocationRejected]);

  return (
    <OutdoorContext value={value}>
      {activity && !activity.isPaused && <ActiveRecording activity={activity} />}
      {children}
    </OutdoorContext>
  );
}
