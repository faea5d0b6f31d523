import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import {
  type Bounds,
  type Marker,
  type MarkerKind,
  searchMarkersEndpoint,
} from '@fitness/domain/map';

import { useAccount } from '@/data/account/account-context';
import { useBookmarks } from '@/features/map/bookmarks/use-bookmarks';
import { useToday } from '@/features/map/events/event-queries';
import { useIsOnline } from '@/services/device-hooks';

const CACHE_TIME_MS = 5 * 60_000;

export type ViewportMarkers = ReturnType<typeof useMarkers>;

/** Returns the server's markers within `bounds` and all bookmarks. Offline, only the bookmarks. */
export function useMarkers(bounds: Bounds, hiddenKinds: readonly MarkerKind[]) {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const bookmarks = useBookmarks();
  const body = { bounds, today: useToday() };
  const query = useQuery({
    queryKey: ['markers', body],
    queryFn: () => api.call(searchMarkersEndpoint, { body }),
    // Being always stale, the query reloads whenever the tab is focused or the phone reconnects.
    enabled: isOnline && isFocused,
    staleTime: 0,
    gcTime: CACHE_TIME_MS,
    placeholderData: keepPreviousData,
  });
  const shared = isOnline ? query.data : undefined;

  const content = useMemo(() => {
    const isShown = ({ kind }: { kind: MarkerKind }) => !hiddenKinds.includes(kind);
    const markers: Marker[] = [
      ...(shared?.markers ?? []),
      ...bookmarks.map((bookmark) => ({ ...bookmark, kind: 'bookmark' as const })),
    ];
    return {
      markers: markers.filter(isShown),
      aggregates: shared?.aggregates.filter(isShown) ?? [],
    };
  }, [shared, bookmarks, hiddenKinds]);

  return {
    ...content,
    isLoading: isOnline && (query.isPending || query.isPlaceholderData),
    error: isOnline ? query.error : null,
    refetch: query.refetch,
  };
}
