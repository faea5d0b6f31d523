import { getSessionTitle, type Session } from '@fitness/domain/sessions';

import { useStoreWrite } from '@/components/sync';
import { useServices } from '@/services/services-context';

/** Returns a function that asks, deletes a session with its recording, and resolves to whether it did. */
export function useDeleteSession(): (session: Session) => Promise<boolean> {
  const writeToStore = useStoreWrite();
  const { dialogs } = useServices();
  return async (session) => {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this session?',
      message: `“${getSessionTitle(session)}” is removed from your history, stats and records.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return writeToStore((store) => {
      store.remove('sessions', session.id);
      store.remove('recordings', session.id);
    });
  };
}
