import type { Round } from '@fitness/domain/bubble';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { SaveFailureScreen } from '@/components/hud';
import { navigateBack } from '@/ui/navigate-back';
import { BubbleGame } from './bubble-game';
import { useFinishRound } from './round-storage';
import { useRound } from './use-round';

/** Shows the game until the round ends, then saves it and opens its summary. */
export function RoundFlow({ initialRound }: { initialRound: Round }) {
  const runningRound = useRound(initialRound);
  const { round } = runningRound;
  const finishRound = useFinishRound();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function saveRound(): void {
    try {
      const session = finishRound(round);
      if (session === null) navigateBack();
      else router.replace(`/summary/${session.id}`);
    } catch (error) {
      console.warn('Bubble round save failed', error);
      setHasSaveFailed(true);
    }
  }

  const saveEndedRound = useEffectEvent(saveRound);
  useEffect(() => {
    if (round.phase === 'ended') queueMicrotask(() => saveEndedRound());
  }, [round.phase]);

  return hasSaveFailed ? (
    <SaveFailureScreen onRetry={saveRound} />
  ) : (
    <BubbleGame runningRound={runningRound} />
  );
}
