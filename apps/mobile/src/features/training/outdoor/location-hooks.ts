import { useEffect, useState } from 'react';

import type { LocationFix } from '@fitness/domain/routes';

import { useIsForeground } from '@/services/device-hooks';
import type { LocationService } from '@/services/location';
import { useServices } from '@/services/services-context';

/** Android's location switch is in the notification shade, which does not background the app. */
const RECHECK_INTERVAL_MS = 2000;

export type LocationProblem = 'denied' | 'approximate' | 'disabled';
type LocationAccess = 'checking' | 'available' | LocationProblem;

async function getLocationAccess(location: LocationService): Promise<LocationAccess> {
  if (!(await location.isEnabled())) return 'disabled';
  const permission = await location.getPermission();
  if (permission === 'undetermined') return 'denied';
  return permission === 'granted' ? 'available' : permission;
}

/** Asks for the permission once, and follows later changes in the phone's settings. */
export function useLocationAccess(): LocationAccess {
  const { location } = useServices();
  const isForeground = useIsForeground();
  const [hasAsked, setHasAsked] = useState(false);
  const [access, setAccess] = useState<LocationAccess>('checking');

  useEffect(() => {
    const markAsked = () => setHasAsked(true);
    location.requestPermission().then(markAsked, markAsked);
  }, [location]);

  useEffect(() => {
    if (!hasAsked || !isForeground) return;
    const updateAccess = () =>
      void getLocationAccess(location).then(setAccess, () => setAccess('disabled'));
    updateAccess();
    const timer = setInterval(updateAccess, RECHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [location, hasAsked, isForeground]);

  return access;
}

/** Watches the position while the app is in the foreground, which also warms the receiver up. */
export function useLatestFix(): LocationFix | null {
  const { location } = useServices();
  const isForeground = useIsForeground();
  const [fix, setFix] = useState<LocationFix | null>(null);
  useEffect(
    () => (isForeground ? location.watchFixes(setFix) : undefined),
    [location, isForeground],
  );
  return fix;
}
