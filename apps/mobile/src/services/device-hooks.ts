import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from './services-context';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}

/** Keeps the screen on while the calling component is mounted. */
export function useKeepScreenAwake(): void {
  const { device } = useServices();
  useEffect(() => device.keepScreenAwake(), [device]);
}
