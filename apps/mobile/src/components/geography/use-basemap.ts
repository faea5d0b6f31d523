import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getMapStyleEndpoint } from '@fitness/domain/map';

import { useAccount } from '@/data/account/account-context';
import { useServices } from '@/services/services-context';

const STYLE_STALE_TIME_MS = 3600_000;
const TRANSITION_MS = 450;

/** Loads the map style and tracks whether it or a tile has failed. A reconnection retries. */
export function useBasemap() {
  const { api } = useAccount();
  const { network } = useServices();
  const isMotionReduced = useReducedMotion();
  const [hasTileError, setHasTileError] = useState(false);
  const styleQuery = useQuery({
    queryKey: ['mapStyle'],
    queryFn: () => api.call(getMapStyleEndpoint, {}),
    staleTime: STYLE_STALE_TIME_MS,
  });

  useEffect(
    () =>
      network.subscribe(() => {
        if (network.isOnline()) setHasTileError(false);
      }),
    [network],
  );

  const onLoadError = useCallback(() => setHasTileError(true), []);
  const mapStyle = styleQuery.data;
  const hasFailed = hasTileError || (!mapStyle && styleQuery.isError);
  return {
    /** For a `MapView`. Null while loading and after a failure. */
    viewProps:
      mapStyle && !hasFailed
        ? { mapStyle, onLoadError, transitionMs: isMotionReduced ? 0 : TRANSITION_MS }
        : null,
    hasFailed,
    retry(): void {
      setHasTileError(false);
      void styleQuery.refetch();
    },
  };
}
