import { useQuery } from '@tanstack/react-query';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { type Competition, getLeaderboardEndpoint } from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import { competitionKeys, refreshCompetitions } from '@/features/competitions/queries';
import { useIsForeground, useIsOnline } from '@/services/device-hooks';
import { useServices } from '@/services/services-context';
import { type LeaderboardSnapshot, subscribeToLeaderboard } from './leaderboard-subscription';

/** Keeps the leaderboard current on a network that blocks WebSockets. */
const FALLBACK_POLL_INTERVAL_MS = 15_000;

/** Returns the socket's latest snapshot, or null without a connection. */
function useLiveSnapshot(competitionId: string): LeaderboardSnapshot | null {
  const { api, queryClient } = useAccount();
  const { transport } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [snapshot, setSnapshot] = useState<LeaderboardSnapshot | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isOnline || !isForeground) return undefined;
      return subscribeToLeaderboard({
        transport,
        api,
        competitionId,
        onSnapshot: setSnapshot,
        onDisconnect(lastSnapshot) {
          setSnapshot(null);
          queryClient.setQueryData(competitionKeys.getLeaderboardKey(competitionId), lastSnapshot);
          // The lists show the user's rank, which may have changed meanwhile.
          void queryClient.invalidateQueries({ queryKey: competitionKeys.lists });
        },
        onNotFound: () => refreshCompetitions(queryClient),
      });
    }, [api, competitionId, isForeground, isOnline, queryClient, transport]),
  );
  return snapshot;
}

/** Follows the leaderboard while the screen is visible, and keeps its last state otherwise. */
export function useLeaderboard(competitionId: string) {
  const { api, queryClient } = useAccount();
  const liveSnapshot = useLiveSnapshot(competitionId);
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({
    queryKey: competitionKeys.getLeaderboardKey(competitionId),
    queryFn: () => api.call(getLeaderboardEndpoint, { params: { id: competitionId } }),
    enabled: isFocused && liveSnapshot === null,
    staleTime: 0,
    refetchInterval: FALLBACK_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
  const snapshot = liveSnapshot ?? data;

  // The leaderboard is how an open screen learns of the organiser's edits.
  const { state, revision } = snapshot?.leaderboard ?? {};
  useEffect(() => {
    const cached = queryClient.getQueryData<Competition>(
      competitionKeys.getDetailKey(competitionId),
    );
    if (state && cached && (cached.state !== state || cached.revision !== revision)) {
      refreshCompetitions(queryClient);
    }
  }, [competitionId, queryClient, state, revision]);

  return { snapshot, error: liveSnapshot ? null : error, refetch };
}
