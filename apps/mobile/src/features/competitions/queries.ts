import {
  type InfiniteData,
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import {
  type Competition,
  type CompetitionScope,
  getCompetitionState,
  isOpenState,
  joinCompetitionEndpoint,
  leaveCompetitionEndpoint,
  listCompetitionsEndpoint,
  listInvitableUsersEndpoint,
} from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import type { ApiClient } from '@/data/api/api-client';
import { createCompetitionQuery, getCompetitionKey } from '@/data/competition-query';
import { useOfferPush } from '@/features/notifications';
import { useNow } from '@/utilities/use-now';

const OVERVIEW_PAGE_SIZE = 50;
const INVITATION_POLL_INTERVAL_MS = 60_000;
const RECENT_RESULT_MS = 3 * 24 * 3600 * 1000;
const NO_COMPETITIONS: Competition[] = [];

export const competitionKeys = {
  all: ['competitions'],
  lists: ['competitions', 'list'],
  getDetailKey: getCompetitionKey,
  getLeaderboardKey: (competitionId: string) => ['competitions', 'leaderboard', competitionId],
  getParticipantsKey: (competitionId: string) => ['competitions', 'participants', competitionId],
};

/** Marks every competition query as stale, after storing the `competition` that a write returned. */
export function refreshCompetitions(queryClient: QueryClient, competition?: Competition): void {
  if (competition)
    queryClient.setQueryData(competitionKeys.getDetailKey(competition.id), competition);
  void queryClient.invalidateQueries({ queryKey: competitionKeys.all });
}

function createOverviewQuery(api: ApiClient, scope: CompetitionScope) {
  return queryOptions({
    queryKey: [...competitionKeys.lists, 'overview', scope],
    async queryFn() {
      const query = { scope, limit: OVERVIEW_PAGE_SIZE };
      return (await api.call(listCompetitionsEndpoint, { query })).items;
    },
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

function isOpenAt(competition: Competition, now: Date): boolean {
  return isOpenState(getCompetitionState(competition, now.getTime()));
}

export function useOverviewQuery(scope: CompetitionScope) {
  const { api } = useAccount();
  return useQuery(createOverviewQuery(api, scope));
}

/** Returns the user's open competitions and those that ended most recently. */
export function useOwnCompetitions(): Competition[] {
  return useOverviewQuery('mine').data ?? NO_COMPETITIONS;
}

/** Returns the upcoming and live competitions that the user has joined, soonest end first. */
export function useJoinedCompetitions(): Competition[] {
  const now = useNow();
  return useOwnCompetitions().filter(
    (competition) => competition.ownStatus === 'joined' && isOpenAt(competition, now),
  );
}

/** Returns the joined competitions that closed in the last three days, the latest first. */
export function useRecentResults(): Competition[] {
  const nowMs = useNow().getTime();
  return useOwnCompetitions().filter(
    (competition) =>
      competition.ownStatus === 'joined' &&
      getCompetitionState(competition, nowMs) === 'closed' &&
      nowMs - Date.parse(competition.endsAt) < RECENT_RESULT_MS,
  );
}

/** Returns the open competitions with an invitation that the user has not accepted or declined. */
export function useInvitations(): Competition[] {
  const { api } = useAccount();
  const now = useNow();
  const { data = NO_COMPETITIONS } = useQuery({
    ...createOverviewQuery(api, 'invited'),
    refetchInterval: INVITATION_POLL_INTERVAL_MS,
  });
  return data.filter((competition) => isOpenAt(competition, now));
}

function findListedCompetition(queryClient: QueryClient, id: string): Competition | undefined {
  return queryClient
    .getQueriesData<Competition[] | InfiniteData<{ items: Competition[] }>>({
      queryKey: competitionKeys.lists,
    })
    .flatMap(([, data = []]) =>
      Array.isArray(data) ? data : data.pages.flatMap((page) => page.items),
    )
    .find((competition) => competition.id === id);
}

/** Starts from the persisted lists, so that a joined one opens offline. */
export function useCompetition(competitionId: string) {
  const { api, queryClient } = useAccount();
  return useQuery({
    ...createCompetitionQuery(api, competitionId),
    initialData: () => findListedCompetition(queryClient, competitionId),
  });
}

/** The user's friends, and those with whom they have shared a small invite-only competition. */
export function useInvitableUsers() {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...competitionKeys.all, 'invitable-users'],
    queryFn: async () => (await api.call(listInvitableUsersEndpoint, {})).users,
    staleTime: 0,
    // A cached list would drop a new friend from the invitees of a challenge.
    gcTime: 0,
  });
}

/** Joins a competition, or accepts the invitation to it. */
export function useJoinCompetition() {
  const { api, queryClient } = useAccount();
  const offerPush = useOfferPush();
  return useMutation({
    mutationFn: (id: string) => api.call(joinCompetitionEndpoint, { params: { id } }),
    onSuccess: offerPush,
    onSettled: (competition) => refreshCompetitions(queryClient, competition),
  });
}

/** Leaves a competition, or declines the invitation to it. */
export function useLeaveCompetition() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (id: string) => api.call(leaveCompetitionEndpoint, { params: { id } }),
    onSettled: () => refreshCompetitions(queryClient),
  });
}
