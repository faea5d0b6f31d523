import { useEffect, useMemo, useState } from 'react';

import type { OutdoorActivity } from '@fitness/domain/routes';

import { useAccount } from '@/data/account/account-context';
import type { SessionClock } from '@/features/training/session-clock';
import { useServices } from '@/services/services-context';
import { openActivityClock } from './activity-storage';

export function useActivityClock({ sessionId, changedAtMs }: OutdoorActivity): SessionClock {
  const { store } = useAccount();
  const { clock } = useServices();
  return useMemo(
    () => openActivityClock(store, clock, { sessionId, changedAtMs }),
    [store, clock, sessionId, changedAtMs],
  );
}

/** Returns the result of `getTimeMs`, and renders the caller again every `intervalMs`. */
export function usePolledTime(getTimeMs: () => number, intervalMs: number): number {
  const [timeMs, setTimeMs] = useState(getTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(getTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [getTimeMs, intervalMs]);
  return timeMs;
}
