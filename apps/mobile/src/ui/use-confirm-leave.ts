import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import type { Confirmation } from '@/services/dialogs';
import { useServices } from '@/services/services-context';

const DISCARD_CHANGES_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: 'What you changed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before Back, a swipe or Android back leaves a screen with unsaved changes.
 * Call the returned function after saving, so that the next navigation asks nothing.
 */
export function useConfirmLeave(hasUnsavedChanges: boolean): () => void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowed.current) return navigation.dispatch(data.action);
    void dialogs.confirm(DISCARD_CHANGES_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}

/** Returns a function that calls `onClose`, after a confirmation if a sheet has unsaved changes. */
export function useConfirmClose(
  onClose: () => void,
): (hasUnsavedChanges: boolean) => Promise<void> {
  const { dialogs } = useServices();
  return async (hasUnsavedChanges) => {
    if (!hasUnsavedChanges || (await dialogs.confirm(DISCARD_CHANGES_CONFIRMATION))) onClose();
  };
}
