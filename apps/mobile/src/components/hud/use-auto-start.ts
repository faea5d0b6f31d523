import { useEffect, useEffectEvent } from 'react';

import { useIsForeground } from '@/services/device-hooks';

const AUTO_START_DELAY_MS = 3000;

/** Calls `onStart` once the user has stayed in position, so that starting needs no tap. */
export function useAutoStart(isInPosition: boolean, onStart: () => void): void {
  const isWaiting = useIsForeground() && isInPosition;
  const handleStart = useEffectEvent(onStart);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => handleStart(), AUTO_START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);
}
