import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useIsRecordingActivity } from '@/features/training';
import { useIsForeground } from '@/services/device-hooks';
import { useServices } from '@/services/services-context';

/**
 * Hermes caches UTC offsets and React Native never resets them, so `Date` keeps the time zone of
 * the launch. This restarts the app after a change, on Home, where no input or session is lost.
 */
export function TimeZoneRestart() {
  const { device } = useServices();
  const isOnHome = usePathname() === '/';
  const isForeground = useIsForeground();
  const isRecordingActivity = useIsRecordingActivity();
  const canRestart = isOnHome && isForeground && !isRecordingActivity;
  useEffect(() => {
    if (canRestart && device.hasTimeZoneChanged()) device.restartApp();
  }, [canRestart, device]);
  return null;
}
