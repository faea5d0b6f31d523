import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useAccount } from '@/data/account/account-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { NavigationHeader } from '@/ui/header';
import { ScreenFrame, ScreenList } from '@/ui/screen';
import { Text } from '@/ui/text';
import { CorruptRowCard, RejectedWriteCard } from './sync-problem-cards';
import { useSyncStatus } from './use-sync-status';

export function SyncScreen() {
  const { sync } = useAccount();
  const { icon, color, title, detail, isSyncing, rejectedWrites, corruptRows } = useSyncStatus();
  const problems = [...rejectedWrites, ...corruptRows];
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
        data={problems}
        keyExtractor={(item) =>
          'rowId' in item ? `${item.table}/${item.rowId}` : String(item.sequenceNumber)
        }
        renderItem={({ item }) =>
          'rowId' in item ? <CorruptRowCard row={item} /> : <RejectedWriteCard write={item} />
        }
        ListHeaderComponent={problems.length > 0 ? statusView : null}
        ListEmptyComponent={statusView}
      />
    </ScreenFrame>
  );
}
