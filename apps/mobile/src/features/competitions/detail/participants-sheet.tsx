import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Competition, listParticipantsEndpoint } from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import { loadNextPage, usePagedQuery } from '@/data/use-paged-query';
import { useParticipantMenu } from '@/features/competitions/participants/use-participant-menu';
import { competitionKeys } from '@/features/competitions/queries';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState, StaleDataNotice } from '@/ui/error-state';
import { NextPageFooter } from '@/ui/next-page-footer';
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
  const { showMenu, reportSheet } = useParticipantMenu(competition);
  const query = usePagedQuery({
    queryKey: competitionKeys.getParticipantsKey(id),
    fetchPage: (cursor) =>
      api.call(listParticipantsEndpoint, { params: { id }, query: { cursor } }),
  });

  function renderPlaceholder(): ReactElement {
    if (query.isPending) return <Skeleton rowCount={3} rowHeight={58} />;
    if (!query.data) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return (
      <EmptyState icon={Users} title="Nobody yet" message="People appear here when they join." />
    );
  }

  return (
    <>
      <Sheet title="Participants" isFullHeight isExpandable onClose={onClose}>
        <ScreenList
          data={query.data}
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
              {item.id !== user.id && (
                <IconButton
                  label={`More options for ${item.displayName}`}
                  icon={Ellipsis}
                  variant="plain"
                  onPress={() => showMenu(item)}
                />
              )}
            </Row>
          )}
          ListHeaderComponent={
            <StaleDataNotice query={query} message="This list may be out of date." />
          }
          ListFooterComponent={<NextPageFooter query={query} rowHeight={58} />}
          ListEmptyComponent={renderPlaceholder()}
          onEndReached={() => loadNextPage(query)}
        />
      </Sheet>
      {reportSheet}
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
