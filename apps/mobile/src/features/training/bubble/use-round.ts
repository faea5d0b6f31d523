import { reduceRound, type Round, type RoundAction } from '@fitness/domain/bubble';
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { SAVE_FAILURE_MESSAGE } from '@/components/hud';
import { useAccount } from '@/data/account/account-context';
import { writeSetting } from '@/data/store/settings';
import { useShowToast } from '@/ui/toast';
import { createObservable } from '@/utilities/emitter';
import { ROUND_SETTING } from './round-storage';

/** Runs a round against the clock, and stores it on every pop, phase change and second. */
export function useRound(initialRound: Round): [Round, (action: RoundAction) => void] {
  const { store } = useAccount();
  const showToast = useShowToast();
  const [observable] = useState(() => createObservable(initialRound));
  const round = useSyncExternalStore(observable.subscribe, observable.get);
  const hasSaveFailedRef = useRef(false);

  const dispatch = useCallback(
    (action: RoundAction) => {
      if (observable.get().phase === 'ended') return;
      const nextRound = reduceRound(observable.get(), action, Date.now());
      try {
        if (nextRound.startedAtMs !== null) writeSetting(store, ROUND_SETTING, nextRound);
      } catch (error) {
        console.warn('Bubble round write failed', error);
        if (!hasSaveFailedRef.current) showToast(SAVE_FAILURE_MESSAGE, 'error');
        hasSaveFailedRef.current = true;
      }
      observable.set(nextRound);
    },
    [observable, store, showToast],
  );

  useEffect(() => {
    if (round.phase !== 'playing') return;
    const nextSecondMs = round.clockMs + 1000 - (round.activeMs % 1000);
    const delayMs = Math.min(1000, nextSecondMs - Date.now());
    const timer = setTimeout(() => dispatch({ type: 'tick' }), delayMs);
    return () => clearTimeout(timer);
  }, [round, dispatch]);

  return [round, dispatch];
}
