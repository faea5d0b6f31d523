import { createRoundSession, type Round } from '@fitness/domain/bubble';
import type { GameMode, Session } from '@fitness/domain/sessions';
import { useCallback } from 'react';

import { useSaveRecordedSession } from '@/components/heart-rate';
import { useAccount } from '@/data/account/account-context';
import { useLocalQuery } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { type Setting, writeSetting } from '@/data/store/settings';

const listPersonalRecords = (store: LocalStore) => store.performances.listPersonalRecords();

/** The round that has started and is not yet saved as a session. */
export const ROUND_SETTING: Setting<Round | null> = { key: 'bubbleRound', defaultValue: null };

/**
 * Returns a function that replaces the stored round with its session in one transaction. That
 * function returns the session, or null if the round never started.
 */
export function useFinishRound(): (round: Round) => Session | null {
  const { store } = useAccount();
  const saveRecordedSession = useSaveRecordedSession();
  return useCallback(
    (round) => {
      const session = createRoundSession(round);
      if (session === null) return null;
      store.runTransaction(() => {
        saveRecordedSession(session);
        writeSetting(store, ROUND_SETTING, null);
      });
      return session;
    },
    [store, saveRecordedSession],
  );
}

/** Returns null until a round of `gameMode` has been finished. */
export function useBestScore(gameMode: GameMode): number | null {
  const record = useLocalQuery(['sessions'], listPersonalRecords).find(
    ({ metric, subject }) => metric === 'bubbleScore' && subject === gameMode,
  );
  return record?.value ?? null;
}
