import { useEffect, useState } from 'react';

import {
  convertFixTimes,
  type FixAnchor,
  type LocationFix,
  MAX_FIX_AGE_MS,
} from '@fitness/domain/routes';

import { useIsForeground } from '@/services/device-hooks';
import type { LocationService } from '@/services/location';
import { useServices } from '@/services/services-context';

/** Android's location switch is in the notification shade, which does not background the app. */
const RECHECK_INTERVAL_MS = 2000;

export type LocationProblem = 'denied' | 'approximate' | 'disabled';
type LocationAccess = 'checking' | 'available' | LocationProblem;

async function getLocationAccess(location: LocationService): Promise<LocationAccess> {
  if (!(await location.isEnabled())) return 'disabled';
  let permission = await location.getPermission();
  // On iOS, "Allow once" can lapse while this screen waits in the background.
  if (permission === 'undetermined') permission = await location.requestPermission();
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

/**
 * Watches the position while the app is in the foreground, which also warms the receiver up.
 * The fix's `timestampMs` is an uptime.
 */
export function useLatestFix(): LocationFix | null {
  const { clock, location } = useServices();
  const isForeground = useIsForeground();
  const [fix, setFix] = useState<LocationFix | null>(null);
  useEffect(() => {
    if (!isForeground) return;
    const requestedAtMs = clock.getUptimeMs() - MAX_FIX_AGE_MS;
    let anchor: FixAnchor | null = null;
    return location.watchFixes((reportedFix) => {
      const times = { requestedAtMs, receivedAtMs: clock.getUptimeMs(), wallTimeMs: Date.now() };
      const result = convertFixTimes({ reportedFixes: [reportedFix], ...times }, anchor);
      anchor = result.anchor;
      if (result.fixes[0]) setFix(result.fixes[0]);
    });
  }, [clock, location, isForeground]);
  return fix;
}
