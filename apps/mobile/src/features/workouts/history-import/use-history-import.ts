import { useEffect, useRef, useState } from 'react';

import type { History, ImportChoices } from '@fitness/domain/history-files';
import type { Session } from '@fitness/domain/sessions';

import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { useServices } from '@/services/services-context';
import { getSaveErrorMessage } from '@/ui/error-message';
import { useShowToast } from '@/ui/toast';
import { runInSlices } from '@/utilities/run-in-slices';
import { deleteImport, storeHistory } from './store-history';

type HistoryImportState =
  | { status: 'previewing' }
  | { status: 'storing'; fraction: number }
  | { status: 'stored'; importId: string; sessions: Session[] };

/** Stores a history. Cancelling, or leaving the screen, deletes what has been stored of it. */
export function useHistoryImport() {
  const { store } = useAccount();
  const { device, haptics } = useServices();
  const { maxHeartRateBpm } = useProfile();
  const showToast = useShowToast();
  const [state, setState] = useState<HistoryImportState>({ status: 'previewing' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function importHistory(history: History, choices: ImportChoices): Promise<void> {
    const context = {
      importId: device.generateId(),
      generateId: device.generateId,
      maxHeartRateBpm,
    };
    const onProgress = (fraction: number) => setState({ status: 'storing', fraction });
    onProgress(0);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const sessions = await runInSlices(storeHistory(store, history, choices, context), {
      signal,
      onProgress,
    });
    if (sessions === null) {
      await runInSlices(deleteImport(store, context.importId));
      showToast('Import cancelled');
      return setState({ status: 'previewing' });
    }
    haptics.play('success');
    setState({ status: 'stored', importId: context.importId, sessions });
  }

  return {
    state,
    startImport(history: History, choices: ImportChoices): void {
      importHistory(history, choices).catch((error: unknown) => {
        console.warn('history import failed', error);
        showToast(
          getSaveErrorMessage(error, 'The import stopped. Try again to add the rest.'),
          'error',
        );
        setState({ status: 'previewing' });
      });
    },
    cancelImport: () => controllerRef.current?.abort(),
    returnToPreview: () => setState({ status: 'previewing' }),
  };
}
