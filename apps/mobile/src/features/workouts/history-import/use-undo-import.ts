import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/data/account/account-context';
import { useServices } from '@/services/services-context';
import { getSaveErrorMessage } from '@/ui/error-message';
import { formatCount } from '@/ui/format';
import { useShowToast } from '@/ui/toast';
import { runInSlices } from '@/utilities/run-in-slices';
import { deleteImport } from './store-history';

/** Asks, and deletes the sessions of one import. Its result is whether it did. */
export function useUndoImport() {
  const { store } = useAccount();
  const { dialogs } = useServices();
  const showToast = useShowToast();
  return useMutation({
    networkMode: 'always',
    async mutationFn(importId: string) {
      const summary = store.imports.listImports().find((other) => other.importId === importId);
      const { sessionCount = 0, editedSessionCount = 0 } = summary ?? {};
      const warning =
        editedSessionCount > 0
          ? ` You have edited ${editedSessionCount} of them, and those edits are lost.`
          : '';
      const isConfirmed = await dialogs.confirm({
        title: 'Undo this import?',
        message: `This deletes the ${formatCount(sessionCount, 'session')} that it added.${warning} You can import the file again.`,
        confirmLabel: 'Undo import',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      await runInSlices(deleteImport(store, importId));
      showToast('Import undone');
      return true;
    },
    onError: (error) =>
      showToast(getSaveErrorMessage(error, 'Could not undo all of it. Try again.'), 'error'),
  });
}
