import { useEffect, useRef, useState } from 'react';

import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '@fitness/domain/import-files';

import { useServices } from '@/services/services-context';
import { runInSlices } from '@/utilities/run-in-slices';
import { type ImportContent, readImport } from './read-import';

type FileImportState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; fraction: number }
  | { status: 'failed'; message: string }
  | ({ status: 'ready'; fileName: string } & ImportContent);

export function useFileImport() {
  const { files } = useServices();
  const [state, setState] = useState<FileImportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function pickAndRead(): Promise<void> {
    const file = await files.pickFile();
    if (file === null) return;
    if (file.sizeBytes > MAX_FILE_BYTES)
      return setState({ status: 'failed', message: FILE_TOO_LARGE_MESSAGE });
    const fileName = file.name;
    const onProgress = (fraction: number) => setState({ status: 'reading', fileName, fraction });
    onProgress(0);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const result = await runInSlices(readImport(fileName, await file.readBytes()), {
      signal,
      onProgress,
    });
    if (result === null) setState({ status: 'idle' });
    else if ('error' in result) setState({ status: 'failed', message: result.error });
    else setState({ status: 'ready', fileName, ...result });
  }

  return {
    state,
    chooseFile() {
      pickAndRead().catch((error: unknown) => {
        console.warn('picked file is unreadable', error);
        setState({ status: 'failed', message: 'The file could not be opened.' });
      });
    },
    cancelReading: () => controllerRef.current?.abort(),
    /** Moves on from a zip's history to its workouts. */
    dismissHistory: () =>
      setState((current) => (current.status === 'ready' ? { ...current, history: null } : current)),
  };
}
