import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useSyncExternalStore } from 'react';

import { UPDATE_NEEDED_TITLE } from '@/components/sync';
import { useAccount } from '@/data/account/account-context';
import { useLocalQuery, useSetting } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { QUARANTINE_TOPIC } from '@/data/store/quarantine';
import { LAST_SYNCED_AT_SETTING } from '@/data/sync/sync-engine';
import { useIsDownloaded, useUnsupportedRecords } from '@/data/sync/sync-hooks';
import { useIsOnline } from '@/services/device-hooks';
import { getErrorMessage } from '@/ui/error-message';
import { formatCount, formatPastDate, formatTime } from '@/ui/format';
import { colors } from '@/ui/tokens';

const countPendingWrites = (store: LocalStore) => store.outbox.countPendingWrites();
const listRejectedWrites = (store: LocalStore) => store.outbox.listRejectedWrites();

const listCorruptRows = (store: LocalStore) => store.quarantine.listCorruptRows();

export function useSyncStatus() {
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const activity = useSyncExternalStore(sync.subscribe, sync.getActivity);
  const pendingCount = useLocalQuery(['outbox'], countPendingWrites);
  const rejectedWrites = useLocalQuery(['outbox'], listRejectedWrites);
  // A read finds a corrupt row without notifying, so each sync checks again.
  const corruptRows = useLocalQuery(
    [QUARANTINE_TOPIC, LAST_SYNCED_AT_SETTING.key],
    listCorruptRows,
  );
  const unsupportedCount = useUnsupportedRecords().length;
  const hasSessions = useIsDownloaded('sessions');
  const hasRecordings = useIsDownloaded('recordings');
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
    if (corruptRows.length > 0) {
      const title = `${formatCount(corruptRows.length, 'damaged item')} set aside`;
      return {
        icon: CloudAlert,
        color: colors.warning,
        title,
        detail: 'Everything else keeps syncing.',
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
    if (pendingCount === 0 && !hasRecordings) {
      const detail = hasSessions ? 'Routes and heart rate come last' : 'You can train meanwhile';
      return { icon: CloudDownload, color: colors.rest, title: 'Getting your history', detail };
    }
    if (pendingCount > 0 || lastSyncedAt === null) {
      return { icon: CloudUpload, color: colors.rest, title: 'Syncing', detail: pendingText };
    }
    if (unsupportedCount > 0) {
      const detail = `${formatCount(unsupportedCount, 'item')} saved with a newer version`;
      return { icon: CircleArrowUp, color: colors.warning, title: UPDATE_NEEDED_TITLE, detail };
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
    corruptRows,
  };
}
