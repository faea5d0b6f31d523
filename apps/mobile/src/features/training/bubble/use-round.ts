import { reduceRound, type Round, type RoundAction } from '@fitness/domain/bubble';
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { SAVE_FAILURE_MESSAGE } from '@/components/hud';
import { useAccount } from '@/data/account/account-context';
import { writeSetting } from '@/data/store/settings';
import { openSessionClock } from '@/features/training/session-clock';
import { useServices } from '@/services/services-context';
import { useShowToast } from '@/ui/toast';
import { createObservable } from '@/utilities/emitter';
import { ROUND_SETTING } from './round-storage';

export interface RunningRound {
  round: Round;
  dispatch: (action: RoundAction) => void;
  getTimestampMs: () => number;
}

/** Runs a round against the clock, and stores it on every pop, phase change and second. */
export function useRound(initialRound: Round): RunningRound {
  const { store } = useAccount();
  const { clock } = useServices();
  const showToast = useShowToast();
  const [{ getTimestampMs, saveCheckpoint }] = useState(() =>
    openSessionClock(store, clock, {
      kind: 'bubble',
      sessionId: initialRound.sessionId,
      latestTimestampMs: initialRound.clockMs,
    }),
  );
  const [observable] = useState(() => createObservable(initialRound));
  const round = useSyncExternalStore(observable.subscribe, observable.get);
  const hasSaveFailedRef = useRef(false);

  const dispatch = useCallback(
    (action: RoundAction) => {
      if (observable.get().phase === 'ended') return;
      const nextRound = reduceRound(observable.get(), action, getTimestampMs());
      try {
        if (nextRound.startedAtMs !== null) {
          store.runTransaction(() => {
            writeSetting(store, ROUND_SETTING, nextRound);
            saveCheckpoint();
          });
        }
      } catch (error) {
        console.warn('Bubble round write failed', error);
        if (!hasSaveFailedRef.current) showToast(SAVE_FAILURE_MESSAGE, 'error');
        hasSaveFailedRef.current = true;
      }
      observable.set(nextRound);
    },
    [observable, store, showToast, getTimestampMs, saveCheckpoint],
  );

  useEffect(() => {
    if (round.phase !== 'playing') return;
    const nextSecondMs = round.clockMs + 1000 - (round.activeMs % 1000);
    const delayMs = nextSecondMs - getTimestampMs();
    const timer = setTimeout(() => dispatch({ type: 'tick' }), delayMs);
    return () => clearTimeout(timer);
  }, [round, dispatch, getTimestampMs]);

  return { round, dispatch, getTimestampMs };
}
