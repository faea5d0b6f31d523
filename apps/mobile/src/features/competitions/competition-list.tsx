import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import type { Sport } from '@fitness/domain/common';
import { type CompetitionScope, listCompetitionsEndpoint } from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import { loadNextPage, usePagedQuery } from '@/data/use-paged-query';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState, StaleDataNotice } from '@/ui/error-state';
import { NextPageFooter } from '@/ui/next-page-footer';
import { ScreenList } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { Column } from '@/ui/stack';
import { CompetitionRow } from './competition-row';
import { FriendRequestsLink, FriendsLink } from './friends/friends-link';
import { InvitationCard } from './invitation-card';
import { PodiumPreview } from './podium-preview';
import { competitionKeys, useInvitations } from './queries';

export type ListScope = Exclude<CompetitionScope, 'invited'>;

interface ListFilter {
  scope: ListScope;
  search: string;
  sport: Sport | undefined;
}

/** The user's own short list needs no search. */
const MIN_FILTERABLE_OWN_COUNT = 6;

const EMPTY_STATES = {
  mine: {
    icon: Trophy,
    title: 'Put it to the test',
    message: 'Challenge your friends, or join a public competition.',
  },
  friends: {
    icon: Users,
    title: 'Better with friends',
    message: 'Competitions that your friends organise or join appear here.',
  },
  public: {
    icon: Globe,
    title: 'Nothing open yet',
    message: 'Organise the first public competition. Anyone can join it.',
  },
};

/** A competition starts as invite-only, unless it is created from the public list. */
export function openCompetitionEditor(scope: ListScope): void {
  router.navigate(`/competitions/edit${scope === 'public' ? '?visibility=public' : ''}`);
}

function EmptyList({ scope, onBrowsePublic }: { scope: ListScope; onBrowsePublic: () => void }) {
  return (
    <EmptyState preview={<PodiumPreview />} {...EMPTY_STATES[scope]}>
      {scope === 'friends' ? (
        <Button
          label="Add friends"
          icon={UserPlus}
          variant="light"
          onPress={() => router.navigate('/friends')}
        />
      ) : (
        <Button
          label="Create a competition"
          icon={Plus}
          variant="light"
          onPress={() => openCompetitionEditor(scope)}
        />
      )}
      {scope === 'mine' && <Button label="Find one to join" onPress={onBrowsePublic} />}
    </EmptyState>
  );
}

function useCompetitionPages(filter: ListFilter, isFiltered: boolean) {
  const { api } = useAccount();
  return usePagedQuery({
    queryKey: [...competitionKeys.lists, filter],
    fetchPage: (cursor) => api.call(listCompetitionsEndpoint, { query: { ...filter, cursor } }),
    isPersisted: filter.scope === 'mine' && !isFiltered,
  });
}

interface CompetitionListProps {
  filter: ListFilter;
  /** Scrolls with the list. */
  filterControls: ReactElement;
  onClearFilter: () => void;
  onBrowsePublic: () => void;
}

export function CompetitionList({
  filter,
  filterControls,
  onClearFilter,
  onBrowsePublic,
}: CompetitionListProps) {
  const { queryClient } = useAccount();
  const isFiltered = filter.search !== '' || filter.sport !== undefined;
  const query = useCompetitionPages(filter, isFiltered);
  const allInvitations = useInvitations();
  const invitations = filter.scope === 'mine' && !isFiltered ? allInvitations : [];
  const competitions = query.data;
  const hasFilterControls =
    isFiltered ||
    (filter.scope === 'mine'
      ? (competitions?.length ?? 0) >= MIN_FILTERABLE_OWN_COUNT
      : competitions?.length !== 0);

  function renderPlaceholder(): ReactElement | null {
    if (query.isPending) return <Skeleton />;
    if (!query.data) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    if (invitations.length > 0) return null;
    if (!isFiltered) return <EmptyList scope={filter.scope} onBrowsePublic={onBrowsePublic} />;
    return (
      <EmptyState icon={SearchX} title="No matches" message="Try another name or sport.">
        <Button label="Clear filters" onPress={onClearFilter} />
      </EmptyState>
    );
  }

  return (
    <ScreenList
      data={competitions}
      keyExtractor={(competition) => competition.id}
      renderItem={({ item }) => <CompetitionRow competition={item} />}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <Column>
          {filter.scope === 'mine' && <FriendRequestsLink />}
          {filter.scope === 'friends' && <FriendsLink />}
          {hasFilterControls && filterControls}
          <StaleDataNotice query={query} message="Ranks may have changed since they were loaded." />
          {invitations.map((competition) => (
            <InvitationCard key={competition.id} competition={competition} />
          ))}
        </Column>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: competitionKeys.lists })}
    />
  );
}
