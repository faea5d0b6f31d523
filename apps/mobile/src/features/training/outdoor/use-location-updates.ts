import { useEffect, useRef, useState } from 'react';

import type { OutdoorActivity } from '@fitness/domain/routes';

import { useIsForeground } from '@/services/device-hooks';
import type { LocationService } from '@/services/location';
import { useServices } from '@/services/services-context';
import { SPORT_TEXTS } from './route-format';

export function stopLocationUpdates(location: LocationService): void {
  location
    .stopRecording()
    .catch((error: unknown) => console.warn('failed to stop location updates', error));
}

/** "Allow once" lapses while the app is unused. iOS then reports `undetermined` and Android `denied`. */
async function renewPermission(location: LocationService): Promise<void> {
  if ((await location.getPermission()) !== 'granted') await location.requestPermission();
}

/** Keeps location updates on while `activity` is recording. Returns whether the system rejected them. */
export function useLocationUpdates(activity: OutdoorActivity | null): boolean {
  const { location } = useServices();
  const isForeground = useIsForeground();
  const [isRejected, setIsRejected] = useState(false);
  const hasActivity = activity !== null;
  const sport = hasActivity && !activity.isPaused ? activity.sport : null;
  // One renewal for each resume or launch: the prompt itself takes the app out of the foreground.
  const renewalRef = useRef<Promise<void> | null>(null);

  // The clean-up does not stop the updates: they must continue without a React tree.
  useEffect(() => {
    if (sport === null) {
      // A new activity needs no renewal, because its start screen asks.
      renewalRef.current = hasActivity ? null : Promise.resolve();
      stopLocationUpdates(location);
      return;
    }
    // Android starts them only in the foreground. Each return also retries after a rejection.
    if (!isForeground) return;

    let isCurrent = true;
    renewalRef.current ??= renewPermission(location).catch((error: unknown) =>
      console.warn('failed to renew the location permission', error),
    );
    renewalRef.current
      .then(async () => {
        if (!isCurrent) return;
        await location.startRecording({
          title: `Recording your ${SPORT_TEXTS[sport].noun}`,
          body: 'Open the app to pause or finish.',
        });
        setIsRejected(false);
      })
      .catch(() => setIsRejected(true));
    return () => {
      isCurrent = false;
    };
  }, [location, hasActivity, sport, isForeground]);

  return isRejected;
}
