import { type ReactNode, useCallback } from 'react';

import { useAccount } from '@/data/account/account-context';
import type { LocalStore } from '@/data/store/local-store';
import { readSetting } from '@/data/store/settings';
import { SessionInProgressContext } from '@/features/account';
import { ROUND_SETTING } from './bubble/round-storage';
import { ACTIVITY_SETTING } from './outdoor/activity-storage';
import { OutdoorProvider } from './outdoor/outdoor-provider';
import { SPORT_TEXTS } from './outdoor/route-format';

function findSessionNoun(store: LocalStore): string | null {
  const activity = readSetting(store, ACTIVITY_SETTING);
  if (activity) return SPORT_TEXTS[activity.sport].noun;
  const workoutState = store.sessionLog.replaySessionLog();
  if (workoutState && workoutState.startedAtMs !== null) return 'workout';
  return readSetting(store, ROUND_SETTING) && 'bubble game';
}

/** Keeps a run or ride recording, and reports any session in progress to Sign out. */
export function TrainingProvider({ children }: { children: ReactNode }) {
  const { store } = useAccount();
  const findNoun = useCallback(() => findSessionNoun(store), [store]);
  return (
    <SessionInProgressContext value={findNoun}>
      <OutdoorProvider>{children}</OutdoorProvider>
    </SessionInProgressContext>
  );
}
