import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { ApiError } from '@fitness/domain/api';
import { getSessionTitle } from '@fitness/domain/sessions';
import type { SyncTable } from '@fitness/domain/sync';

import { useAccount } from '@/data/account/account-context';
import type { LocalStore } from '@/data/store/local-store';
import type { RejectedWrite } from '@/data/store/outbox';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { getErrorMessage } from '@/ui/error-message';
import { NavigationHeader } from '@/ui/header';
import { ScreenFrame, ScreenList } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { useSyncStatus } from './use-sync-status';

const TABLE_LABELS: Record<SyncTable, string> = {
  profiles: 'Profile',
  workouts: 'Workout',
  sessions: 'Session',
  recordings: 'Route and heart rate',
  bookmarks: 'Bookmark',
  analyses: 'Analysis',
};

const REJECTION_MESSAGES = {
  storage_limit_reached:
    'Your account is full, so this is only on this phone. Delete old runs or rides, then try again.',
};

function findRecordName(store: LocalStore, { table, recordId }: RejectedWrite): string | undefined {
  if (table === 'workouts' || table === 'bookmarks') return store.get(table, recordId)?.name;
  const session = store.get('sessions', recordId);
  return session ? getSessionTitle(session) : undefined;
}

function RejectedWriteCard({ write }: { write: RejectedWrite }) {
  const { store, sync } = useAccount();
  const name = findRecordName(store, write);

  function retryWrite(): void {
    store.outbox.retryWrite(write.sequenceNumber);
    sync.requestSync();
  }

  return (
    <Card>
      <Column gap={2}>
        <Text variant="label">{TABLE_LABELS[write.table]}</Text>
        {name !== undefined && <Text variant="heading">{name}</Text>}
        <Text color={colors.error}>
          {getErrorMessage(new ApiError(400, write.errorCode, write.message), REJECTION_MESSAGES)}
        </Text>
        <Text variant="caption" selectable>
          Server’s reason: {write.message}
        </Text>
      </Column>
      <Button label="Try again" isCompact onPress={retryWrite} />
    </Card>
  );
}

export function SyncScreen() {
  const { sync } = useAccount();
  const { icon, color, title, detail, isSyncing, rejectedWrites } = useSyncStatus();
  const statusView = <EmptyState icon={icon} color={color} title={title} message={detail} />;
  const footer = (
    <>
      <Text variant="caption" isCentered>
        Everything is saved on this phone first, and syncs by itself when you are online.
      </Text>
      <Button
        label="Sync now"
        icon={RefreshCw}
        variant="accent"
        isLoading={isSyncing}
        onPress={sync.requestSync}
      />
    </>
  );
  return (
    <ScreenFrame header={<NavigationHeader title="Sync" />} footer={footer}>
      <ScreenList
        data={rejectedWrites}
        keyExtractor={(write) => String(write.sequenceNumber)}
        renderItem={({ item }) => <RejectedWriteCard write={item} />}
        ListHeaderComponent={rejectedWrites.length > 0 ? statusView : null}
        ListEmptyComponent={statusView}
      />
    </ScreenFrame>
  );
}
