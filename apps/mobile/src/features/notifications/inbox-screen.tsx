import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useEffect } from 'react';

import { loadNextPage } from '@/data/use-paged-query';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState, StaleDataNotice } from '@/ui/error-state';
import { NavigationHeader } from '@/ui/header';
import { NextPageFooter } from '@/ui/next-page-footer';
import { ScreenFrame, ScreenList } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { Column } from '@/ui/stack';
import { InboxPreview } from './inbox-preview';
import { NotificationRow } from './notification-row';
import { PushPermissionRow } from './push-permission-row';
import { useInbox, useMarkRead } from './queries';

const ROW_HEIGHT = 68;

export function InboxScreen() {
  const query = useInbox();
  const { mutate: markRead } = useMarkRead();
  const latestUnreadAt = query.data?.find(({ isRead }) => !isRead)?.createdAt;
  const { dataUpdatedAt } = query;
  // `dataUpdatedAt` repeats a request that failed offline once the list has loaded again.
  useEffect(() => {
    if (latestUnreadAt !== undefined) markRead(latestUnreadAt);
  }, [dataUpdatedAt, latestUnreadAt, markRead]);

  function renderPlaceholder(): ReactElement {
    if (query.isPending) return <Skeleton rowHeight={ROW_HEIGHT} />;
    if (!query.data) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return (
      <EmptyState
        icon={Bell}
        preview={<InboxPreview />}
        title="Nothing new"
        message="Invitations and results arrive here."
      >
        <Button label="Find a competition" onPress={() => router.dismissTo('/compete')} />
      </EmptyState>
    );
  }

  const header = (
    <NavigationHeader title="Notifications">
      <IconButton
        label="Notification settings"
        icon={Settings}
        onPress={() => router.push('/notifications/settings')}
      />
    </NavigationHeader>
  );
  return (
    <ScreenFrame header={header}>
      <ScreenList
        data={query.data}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        ListHeaderComponent={
          <Column>
            <PushPermissionRow />
            <StaleDataNotice query={query} message="There may be newer notifications." />
          </Column>
        }
        ListFooterComponent={<NextPageFooter query={query} rowHeight={ROW_HEIGHT} />}
        ListEmptyComponent={renderPlaceholder()}
        onEndReached={() => loadNextPage(query)}
        onRefresh={query.refetch}
      />
    </ScreenFrame>
  );
}
