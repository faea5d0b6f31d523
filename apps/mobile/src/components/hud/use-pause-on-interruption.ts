import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/services-context';

/** Calls `onPause` when the user leaves the app, the screen locks or a call arrives. */
export function usePauseOnInterruption(onPause: () => void): void {
  const { audio, lifecycle } = useServices();
  const handleInterruption = useEffectEvent(onPause);

  useEffect(() => audio.subscribeToInterruptions(() => handleInterruption()), [audio]);
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) handleInterruption();
      }),
    [lifecycle],
  );
}
