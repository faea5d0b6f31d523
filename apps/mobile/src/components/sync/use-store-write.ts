import { useAccount } from '@/data/account/account-context';
import type { LocalStore } from '@/data/store/local-store';
import { getSaveErrorMessage } from '@/ui/error-message';
import { useShowToast } from '@/ui/toast';

/** Returns a function that runs `write` atomically, shows a failure and returns whether it succeeded. */
export function useStoreWrite(): (write: (store: LocalStore) => void) => boolean {
  const { store } = useAccount();
  const showToast = useShowToast();
  return (write) => {
    try {
      store.runTransaction(() => write(store));
      return true;
    } catch (error) {
      console.warn('Store write failed', error);
      showToast(getSaveErrorMessage(error, 'Could not save, try again'), 'error');
      return false;
    }
  };
}
