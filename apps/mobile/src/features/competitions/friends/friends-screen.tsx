import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import type { FriendList, PublicUser } from '@fitness/domain/friends';

import { EmptyState } from '@/ui/empty-state';
import { ErrorState, StaleDataNotice } from '@/ui/error-state';
import { formatNumber } from '@/ui/format';
import { NavigationHeader } from '@/ui/header';
import { ScreenFrame, ScreenList } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Skeleton } from '@/ui/skeleton';
import { Column } from '@/ui/stack';
import { AddFriendForm } from './add-friend-form';
import { FriendCodeCard } from './friend-code-card';
import { FriendsPreview } from './friends-preview';
import { PersonRow, type Relation } from './person-row';
import { useFriendList } from './queries';

/** Two people who exchange codes in person see each other's request without a refresh. */
const POLL_INTERVAL_MS = 10_000;

const SECTIONS: { relation: Relation; title: string }[] = [
  { relation: 'incomingRequests', title: 'Requests' },
  { relation: 'friends', title: 'Your friends' },
  { relation: 'outgoingRequests', title: 'Waiting for an answer' },
  { relation: 'blockedUsers', title: 'Blocked' },
];

type Item = { key: string } & (
  { title: string; personCount: number } | { person: PublicUser; relation: Relation }
);

function listItems(friendList: FriendList): Item[] {
  return SECTIONS.filter(({ relation }) => friendList[relation].length > 0).flatMap(
    ({ relation, title }) => [
      { key: relation, title, personCount: friendList[relation].length },
      ...friendList[relation].map((person) => ({ key: person.id, person, relation })),
    ],
  );
}

function renderItem({ item }: { item: Item }): ReactElement {
  return 'person' in item ? (
    <PersonRow person={item.person} relation={item.relation} />
  ) : (
    <SectionHeader title={item.title} detail={formatNumber(item.personCount)} />
  );
}

export function FriendsScreen() {
  const { friendCode } = useLocalSearchParams<{ friendCode?: string }>();
  const query = useFriendList({ refetchInterval: POLL_INTERVAL_MS });

  function renderPlaceholder(): ReactElement {
    if (query.isPending) return <Skeleton rowCount={3} rowHeight={68} />;
    if (!query.data) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return (
      <EmptyState
        icon={Users}
        preview={<FriendsPreview />}
        title="No friends yet"
        message="Share your code or enter theirs, then challenge each other."
      />
    );
  }

  return (
    <ScreenFrame header={<NavigationHeader title="Friends" />}>
      <ScreenList
        data={query.data && listItems(query.data)}
        renderItem={renderItem}
        ListHeaderComponent={
          <Column>
            <FriendCodeCard />
            <AddFriendForm linkedCode={friendCode} />
            <StaleDataNotice
              query={query}
              message="Adding and changing friends needs a connection."
            />
          </Column>
        }
        ListEmptyComponent={renderPlaceholder()}
        onRefresh={query.refetch}
      />
    </ScreenFrame>
  );
}
