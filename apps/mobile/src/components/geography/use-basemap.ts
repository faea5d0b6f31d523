import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { BLANK_MAP_STYLE, getMapStyleEndpoint } from '@fitness/domain/map';

import { useAccount } from '@/data/account/account-context';
import { useServices } from '@/services/services-context';

const STYLE_STALE_TIME_MS = 3600_000;
const SLOW_LOAD_MS = 8000;
/** A view spans at least two tiles, so a single error is a gap and not an outage. */
const OUTAGE_TILE_ERROR_COUNT = 2;

/** `slow`: tiles have been awaited for 8 s. `failed`: the style or several tiles in a row failed. */
export type BasemapStatus = 'ok' | 'slow' | 'failed';

export type BasemapState = ReturnType<typeof useBasemap>;

/** Loads the style of a `Basemap` and tracks its tiles. A reconnection retries after a failure. */
export function useBasemap() {
  const { api } = useAccount();
  const { network } = useServices();
  const [retryCount, setRetryCount] = useState(0);
  const [tileErrorCount, setTileErrorCount] = useState(0);
  const [isLoading, setIsLoading] = useState(true);
  const [isSlow, setIsSlow] = useState(false);
  const styleQuery = useQuery({
    queryKey: ['mapStyle'],
    queryFn: () => api.call(getMapStyleEndpoint, {}),
    staleTime: STYLE_STALE_TIME_MS,
  });
  const mapStyle = styleQuery.data ?? BLANK_MAP_STYLE;
  const hasFailed = styleQuery.data
    ? tileErrorCount >= OUTAGE_TILE_ERROR_COUNT
    : styleQuery.isError;

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_MS);
    return () => clearTimeout(timer);
  }, [isLoading, retryCount]);

  function reloadTiles(): void {
    setRetryCount(retryCount + 1);
    setTileErrorCount(0);
    setIsSlow(false);
    if (!styleQuery.data) void styleQuery.refetch();
  }

  const handleNetworkChange = useEffectEvent(() => {
    if (hasFailed && network.isOnline()) reloadTiles();
  });
  useEffect(() => network.subscribe(() => handleNetworkChange()), [network]);

  function onLoadingChange(isNowLoading: boolean): void {
    if (isNowLoading === isLoading) return;
    setIsLoading(isNowLoading);
    if (isNowLoading) return;
    setIsSlow(false);
    setTileErrorCount((count) => (count < OUTAGE_TILE_ERROR_COUNT ? 0 : count));
  }

  const onTileError = useCallback(() => setTileErrorCount((count) => count + 1), []);
  const status: BasemapStatus = hasFailed ? 'failed' : isSlow ? 'slow' : 'ok';
  return {
    status,
    reloadTiles,
    /** Changes when the view must be recreated, which requests its tiles again. */
    viewKey: `${mapStyle === BLANK_MAP_STYLE ? 'blank' : 'loaded'}-${retryCount}`,
    viewProps: { mapStyle, onLoadingChange, onTileError },
  };
}
