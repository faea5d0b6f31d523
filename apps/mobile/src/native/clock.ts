import { requireNativeModule } from 'expo';

import type { Clock } from '@/services/clock';

/** The Swift and Kotlin sources are in `modules/uptime`. */
export function createNativeClock(): Clock {
  const uptimeModule = requireNativeModule<Clock>('Uptime');
  const bootId = uptimeModule.getBootId();
  return { getUptimeMs: () => uptimeModule.getUptimeMs(), getBootId: () => bootId };
}
