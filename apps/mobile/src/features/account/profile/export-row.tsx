import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { exportAccountEndpoint } from '@fitness/domain/account';

import { useAccount } from '@/data/account/account-context';
import { FileWriteError } from '@/services/files';
import { useServices } from '@/services/services-context';
import { getErrorMessage } from '@/ui/error-message';
import { ListRow } from '@/ui/list-row';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';

const BYTES_PER_MB = 1_000_000;

function getExportErrorMessage(error: unknown): string {
  if (error instanceof FileWriteError) {
    return 'The file could not be saved. Free up some space on this phone, then try again.';
  }
  return getErrorMessage(error, {
    rate_limited: 'You have exported many times in a row. Try again in an hour.',
  });
}

function describeProgress(downloadedMb: number): string {
  return downloadedMb === 0
    ? 'Preparing your file…'
    : `${downloadedMb} MB so far. Keep the app open.`;
}

export function ExportRow() {
  const { api, sync } = useAccount();
  const { files } = useServices();
  const showToast = useShowToast();
  const [downloadedMb, setDownloadedMb] = useState(0);

  function downloadExport(writeChunk: (chunk: Uint8Array) => void): Promise<void> {
    let byteCount = 0;
    return api.download(exportAccountEndpoint, (chunk) => {
      writeChunk(chunk);
      byteCount += chunk.length;
      setDownloadedMb(Math.floor(byteCount / BYTES_PER_MB));
    });
  }

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await sync.syncNow();
      await files.shareStreamedFile({
        name: 'fitness-data.json',
        mimeType: 'application/json',
        writeContent: downloadExport,
      });
    },
    onError: (error) => showToast(getExportErrorMessage(error), 'error'),
    onSettled: () => setDownloadedMb(0),
  });
  return (
    <ListRow
      icon={Download}
      title="Export my data"
      subtitle={isPending ? describeProgress(downloadedMb) : 'Everything we store, in one file'}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.textMuted} /> : undefined}
      onPress={() => !isPending && mutate()}
    />
  );
}
