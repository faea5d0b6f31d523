import { useEffect } from 'react';

import { useAccount } from '@/data/account/account-context';
import { refreshCompetitions } from './queries';

/**
 * Reloads the competitions once a changed session has synced, because the server then changes the
 * user's totals and entries. It renders nothing.
 */
export function CompetitionRefresher() {
  const { store, sync, queryClient } = useAccount();

  useEffect(() => {
    const hasPendingWrites = () => store.outbox.countPendingWrites() > 0;
    // A session can be pending from before this launch.
    let isRefreshDue = hasPendingWrites();
    const unsubscribeFromStore = store.subscribe((topics) => {
      isRefreshDue ||= topics.includes('sessions');
    });
    const unsubscribeFromSync = sync.subscribe(() => {
      if (!isRefreshDue || sync.getActivity().status !== 'idle' || hasPendingWrites()) return;
      isRefreshDue = false;
      refreshCompetitions(queryClient);
    });
    return () => {
      unsubscribeFromStore();
      unsubscribeFromSync();
    };
  }, [store, sync, queryClient]);

  return null;
}
