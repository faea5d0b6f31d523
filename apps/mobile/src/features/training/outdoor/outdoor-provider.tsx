import {
  createContext,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

import type { OutdoorSport } from '@fitness/domain/routes';

import { useRecordHeartRate } from '@/components/heart-rate';
import { useAccount } from '@/data/account/account-context';
import { useSetting } from '@/data/hooks';
import { useIsForeground } from '@/services/device-hooks';
import { useServices } from '@/services/services-context';
import { useRequiredContext } from '@/utilities/use-required-context';
import { ACTIVITY_SETTING, recoverStoredActivity, writeHeartbeat } from './activity-storage';
import { recordFixes } from './record-fixes';
import { SPORT_TEXTS } from './route-format';
import { createRouteReader, type RouteReader } from './route-reader';

const HEARTBEAT_INTERVAL_MS = 5000;

interface OutdoorContextValue {
  readRoute: RouteReader;
  /** True when the system refused to start location updates. */
  isLocationRefused: boolean;
}

const OutdoorContext = createContext<OutdoorContextValue | null>(null);

export function useOutdoorContext(): OutdoorContextValue {
  return useRequiredContext(OutdoorContext, 'OutdoorContext');
}

/** Keeps location updates on while `sport` is not null. Returns whether the system refused them. */
function useLocationUpdates(sport: OutdoorSport | null): boolean {
  const { location } = useServices();
  const isForeground = useIsForeground();
  const [isRefused, setIsRefused] = useState(false);

  // There is no clean-up: the updates must outlive the React tree.
  useEffect(() => {
    if (sport === null) {
      location
        .stopRecording()
        .catch((error: unknown) => console.warn('failed to stop location updates', error));
    } else if (isForeground) {
      // Android starts them only in the foreground. Each return also retries after a refusal.
      location
        .startRecording({
          title: `Recording your ${SPORT_TEXTS[sport].noun}`,
          body: 'Open the app to pause or finish.',
        })
        .then(
          () => setIsRefused(false),
          () => setIsRefused(true),
        );
    }
  }, [location, sport, isForeground]);

  return isRefused;
}

function HeartRateRecording({ target }: { target: Parameters<typeof useRecordHeartRate>[0] }) {
  useRecordHeartRate(target);
  return null;
}

/** Records the run or ride in progress, whichever screen is open. */
export function OutdoorProvider({ children }: { children: ReactNode }) {
  const { store, user } = useAccount();
  const { location, speech } = useServices();
  const [activity] = useSetting(ACTIVITY_SETTING);
  const [readRoute] = useState(createRouteReader);
  const recordingActivity = activity?.isPaused ? null : activity;
  const isRecording = recordingActivity !== null;

  useLayoutEffect(() => {
    recoverStoredActivity(store);
    return location.setRecordingListener((fixes) => {
      recordFixes({ store, userId: user.id, speech, readRoute }, fixes);
    });
  }, [store, user.id, location, speech, readRoute]);

  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => {
      try {
        writeHeartbeat(store);
      } catch (error) {
        console.warn('failed to write the recording heartbeat', error);
      }
    }, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, isRecording]);

  const isLocationRefused = useLocationUpdates(recordingActivity?.sport ?? null);
  const value = useMemo(() => ({ readRoute, isLocationRefused }), [readRoute, isLocationRefused]);

  return (
    <OutdoorContext value={value}>
      {recordingActivity && (
        <HeartRateRecording target={{ ...recordingActivity, getTimestampMs: Date.now }} />
      )}
      {children}
    </OutdoorContext>
  );
}
