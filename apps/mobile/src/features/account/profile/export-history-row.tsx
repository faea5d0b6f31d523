import { useMutation } from '@tanstack/react-query';
import Sheet from 'lucide-react-native/icons/sheet';
import { ActivityIndicator } from 'react-native';

import { formatCsvHeader, formatCsvSession } from '@fitness/domain/history-export';
import type { Progress } from '@fitness/domain/import-files';

import { useAccount } from '@/data/account/account-context';
import type { LocalStore } from '@/data/store/local-store';
import { useIsHistoryDownloading } from '@/data/sync/sync-hooks';
import { useServices } from '@/services/services-context';
import { ListRow } from '@/ui/list-row';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { runInSlices } from '@/utilities/run-in-slices';

function* writeHistory(store: LocalStore, writeChunk: (chunk: Uint8Array) => void): Progress<void> {
  const encoder = new TextEncoder();
  const sessionIds = store.sessions.listSessionIds();
  writeChunk(encoder.encode(formatCsvHeader()));
  for (const [index, sessionId] of sessionIds.entries()) {
    const session = store.get('sessions', sessionId);
    if (session) writeChunk(encoder.encode(formatCsvSession(session)));
    yield index / sessionIds.length;
  }
}

export function ExportHistoryRow() {
  const { store } = useAccount();
  const { files } = useServices();
  const showToast = useShowToast();
  const isHistoryDownloading = useIsHistoryDownloading();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: () =>
      files.shareStreamedFile({
        name: 'training-history.csv',
        mimeType: 'text/csv',
        writeContent: async (writeChunk) =>
          void (await runInSlices(writeHistory(store, writeChunk))),
      }),
    onError: () =>
      showToast(
        'The file could not be saved. Free up some space on this phone, then try again.',
        'error',
      ),
  });

  function exportHistory(): void {
    if (isHistoryDownloading)
      showToast('Your history is still arriving. Export it once it is here.', 'error');
    else if (!isPending) mutate();
  }

  return (
    <ListRow
      icon={Sheet}
      title="Export history as CSV"
      subtitle="Every session and set, for a spreadsheet"
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.textMuted} /> : undefined}
      onPress={exportHistory}
    />
  );
}
