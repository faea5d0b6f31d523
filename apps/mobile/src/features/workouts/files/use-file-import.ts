import { useEffect, useRef, useState } from 'react';

import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '@fitness/domain/import-files';
import {
  importFileInSteps,
  type ImportPreview,
  type ImportResult,
} from '@fitness/domain/workout-files';

import type { PickedFile } from '@/services/files';
import { useServices } from '@/services/services-context';

/** How long the importer runs before it lets the screen render. */
const TIME_SLICE_MS = 40;

export type FileImportState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; fraction: number }
  | { status: 'failed'; fileName: string | null; message: string }
  | { status: 'ready'; fileName: string; preview: ImportPreview };

/** Resolves to null if `signal` aborts the import. */
async function readFile(
  file: PickedFile,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<ImportResult | null> {
  if (file.sizeBytes > MAX_FILE_BYTES) return { error: FILE_TOO_LARGE_MESSAGE };
  const steps = importFileInSteps(file.name, await file.readBytes());
  let sliceEndMs = Date.now() + TIME_SLICE_MS;
  while (!signal.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() < sliceEndMs) continue;
    onProgress(step.value);
    await new Promise((resolve) => setTimeout(resolve));
    sliceEndMs = Date.now() + TIME_SLICE_MS;
  }
  return null;
}

export function useFileImport() {
  const { files } = useServices();
  const [state, setState] = useState<FileImportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function pickAndRead(): Promise<void> {
    const file = await files.pickFile();
    if (file === null) return;
    const fileName = file.name;
    const showProgress = (fraction: number) => setState({ status: 'reading', fileName, fraction });
    showProgress(0);
    controllerRef.current = new AbortController();
    const result = await readFile(file, controllerRef.current.signal, showProgress);
    if (result === null) setState({ status: 'idle' });
    else if ('error' in result) setState({ status: 'failed', fileName, message: result.error });
    else setState({ status: 'ready', fileName, preview: result });
  }

  return {
    state,
    chooseFile() {
      pickAndRead().catch((error: unknown) => {
        console.warn('picked file is unreadable', error);
        setState({ status: 'failed', fileName: null, message: 'The file could not be opened.' });
      });
    },
    cancelReading: () => controllerRef.current?.abort(),
  };
}
