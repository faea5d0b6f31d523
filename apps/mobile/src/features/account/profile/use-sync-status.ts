import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useSyncExternalStore } from 'react';

import { useAccount } from '@/data/account/account-context';
import { useLocalQuery, useSetting } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { LAST_SYNCED_AT_SETTING } from '@/data/sync/sync-engine';
import { useIsOnline } from '@/services/device-hooks';
import { getErrorMessage } from '@/ui/error-message';
import { formatCount, formatPastDate, formatTime } from '@/ui/format';
import { colors } from '@/ui/tokens';

const countPendingWrites = (store: LocalStore) => store.outbox.countPendingWrites();
const listRejectedWrites = (store: LocalStore) => store.outbox.listRejectedWrites();

export function useSyncStatus() {
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const activity = useSyncExternalStore(sync.subscribe, sync.getActivity);
  const pendingCount = useLocalQuery(['outbox'], countPendingWrites);
  const rejectedWrites = useLocalQuery(['outbox'], listRejectedWrites);
  const [lastSyncedAt] = useSetting(LAST_SYNCED_AT_SETTING);

  function describeStatus() {
    const pendingText = `${formatCount(pendingCount, 'change')} waiting to sync`;
    if (rejectedWrites.length > 0) {
      const title = `${formatCount(rejectedWrites.length, 'change')} not accepted`;
      return {
        icon: CloudAlert,
        color: colors.error,
        title,
        detail: 'Nothing is lost. It stays on this phone.',
      };
    }
    if (!isOnline) {
      return {
        icon: CloudOff,
        color: colors.rest,
        title: 'Offline',
        detail: pendingCount > 0 ? pendingText : 'Nothing is waiting to sync',
      };
    }
    if (activity.status === 'failed') {
      const title = pendingCount > 0 ? pendingText : 'Sync will try again';
      return {
        icon: CloudAlert,
        color: colors.warning,
        title,
        detail: getErrorMessage(activity.error),
      };
    }
    if (pendingCount > 0 || lastSyncedAt === null) {
      return { icon: CloudUpload, color: colors.rest, title: 'Syncing', detail: pendingText };
    }
    const date = new Date(lastSyncedAt);
    return {
      icon: CloudCheck,
      color: colors.accent,
      title: 'Everything is synced',
      detail: `${formatPastDate(date)}, ${formatTime(date)}`,
    };
  }

  return {
    ...describeStatus(),
    isSyncing: activity.status === 'syncing',
    unsyncedCount: pendingCount + rejectedWrites.length,
    rejectedWrites,
  };
}
