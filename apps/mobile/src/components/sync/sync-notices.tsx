import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudDownload from 'lucide-react-native/icons/cloud-download';

import { useIsHistoryDownloading, useUnsupportedRecords } from '@/data/sync/sync-hooks';
import { useIsOnline } from '@/services/device-hooks';
import { Notice } from '@/ui/notice';
import { colors } from '@/ui/tokens';

export const UPDATE_NEEDED_TITLE = 'Update the app';

/** Says why a screen may show only part of the user's training. It renders nothing otherwise. */
export function SyncNotices() {
  const isOnline = useIsOnline();
  const isHistoryDownloading = useIsHistoryDownloading();
  const unsupportedRecords = useUnsupportedRecords();
  return (
    <>
      {isHistoryDownloading && (
        <Notice
          icon={CloudDownload}
          color={colors.rest}
          title="Your history is still arriving"
          message={
            isOnline
              ? 'Totals and records fill in as it does. You can train meanwhile.'
              : 'It continues when you are back online. You can train meanwhile.'
          }
        />
      )}
      {unsupportedRecords.length > 0 && (
        <Notice
          icon={CircleArrowUp}
          color={colors.warning}
          title={UPDATE_NEEDED_TITLE}
          message="Some of your training was saved with a newer version, and shows after you update."
        />
      )}
    </>
  );
}
