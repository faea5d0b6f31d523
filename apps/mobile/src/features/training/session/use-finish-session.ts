import { useCallback } from 'react';

import { getEndedSession, reduceSession, type SessionState } from '@fitness/domain/session-engine';
import type { Session } from '@fitness/domain/sessions';

import { useSaveRecordedSession } from '@/components/heart-rate';
import { useAccount } from '@/data/account/account-context';

/**
 * Returns a function that ends a session as of its last event, and replaces its log with its record
 * in one transaction. That function returns the record, or null if the session never started.
 */
export function useFinishSession(): (state: SessionState) => Session | null {
  const { store } = useAccount();
  const saveRecordedSession = useSaveRecordedSession();
  return useCallback(
    (state) => {
      const session = getEndedSession(
        reduceSession(state, { type: 'end', timestampMs: state.clockMs }),
      );
      store.runTransaction(() => {
        if (session) saveRecordedSession(session);
        store.sessionLog.clearSessionLog();
      });
      return session;
    },
    [store, saveRecordedSession],
  );
}
