import { useInfiniteQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Competition, listParticipantsEndpoint } from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import { competitionKeys } from '@/features/competitions/queries';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { ScreenList } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Skeleton } from '@/ui/skeleton';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';

export function ParticipantsSheet({
  competition,
  onClose,
}: {
  competition: Competition;
  onClose: () => void;
}) {
  const { api, user } = useAccount();
  const { id, owner } = competition;
  const query = useInfiniteQuery({
    queryKey: competitionKeys.getParticipantsKey(id),
    queryFn: ({ pageParam }) =>
      api.call(listParticipantsEndpoint, { params: { id }, query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });

  function renderPlaceholder(): ReactElement {
    if (query.isPending) return <Skeleton rowCount={3} rowHeight={58} />;
    if (!query.data) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return (
      <EmptyState icon={Users} title="Nobody yet" message="People appear here when they join." />
    );
  }

  return (
    <Sheet title="Participants" isFullHeight isExpandable onClose={onClose}>
      <ScreenList
        data={query.data?.pages.flatMap((page) => page.items)}
        renderItem={({ item }) => (
          <Row>
            <Avatar
              name={item.displayName}
              color={item.id === user.id ? colors.accent : undefined}
            />
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {item.id === user.id ? 'You' : item.displayName}
            </Text>
            {item.id === owner?.id && <Badge label="Organiser" color={colors.record} />}
            {item.status === 'invited' && <Badge label="Invited" />}
          </Row>
        )}
        ListEmptyComponent={renderPlaceholder()}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
