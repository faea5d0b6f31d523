import type { Session } from '@fitness/domain/sessions';

import { useStoreWrite } from '@/components/sync';
import { useShowToast } from '@/ui/toast';

/** Returns a function that saves an edit, shows a failure and returns whether the editor can close. */
export function useSaveSessionEdit(): (original: Session, edited: Session) => boolean {
  const writeToStore = useStoreWrite();
  const showToast = useShowToast();
  return (original, edited) =>
    writeToStore((store) => {
      if (!store.saveEdit('sessions', original, edited))
        showToast('This session was deleted on another phone', 'error');
    });
}
