import { createRound, restoreRound, type Round } from '@fitness/domain/bubble';
import { idSchema } from '@fitness/domain/common';
import { type GameMode, gameModeSchema } from '@fitness/domain/sessions';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';

import { SAVE_FAILURE_MESSAGE } from '@/components/hud';
import { useAccount } from '@/data/account/account-context';
import { readSetting } from '@/data/store/settings';
import { useServices } from '@/services/services-context';
import { useShowToast } from '@/ui/toast';
import { GameModeChoice } from './game-mode-choice';
import { RoundFlow } from './round-flow';
import { ROUND_SETTING, useFinishRound } from './round-storage';

const paramsSchema = z.object({
  gameMode: gameModeSchema.nullable().catch(null),
  competitionId: idSchema.nullable().catch(null),
});

/** A link that names another game or competition starts a new round instead of resuming. */
function isResumable(
  round: Round,
  { gameMode, competitionId }: z.infer<typeof paramsSchema>,
): boolean {
  return (
    gameMode === null || (gameMode === round.gameMode && competitionId === round.competitionId)
  );
}

export function BubbleScreen() {
  const { store } = useAccount();
  const { device } = useServices();
  const params = paramsSchema.parse(useLocalSearchParams());
  const finishRound = useFinishRound();
  const showToast = useShowToast();

  const createNewRound = (gameMode: GameMode) =>
    createRound({ sessionId: device.generateId(), gameMode, competitionId: params.competitionId });

  const [storedRound] = useState(() => readSetting(store, ROUND_SETTING));
  const [initialRound, setInitialRound] = useState(() => {
    if (storedRound !== null && isResumable(storedRound, params)) return restoreRound(storedRound);
    return params.gameMode && createNewRound(params.gameMode);
  });

  const saveSupersededRound = useEffectEvent(() => {
    if (storedRound === null || storedRound.sessionId === initialRound?.sessionId) return;
    try {
      finishRound(storedRound);
    } catch (error) {
      console.warn('Bubble round save failed', error);
      showToast(SAVE_FAILURE_MESSAGE, 'error');
    }
  });
  useEffect(() => saveSupersededRound(), []);

  return initialRound === null ? (
    <GameModeChoice onPlay={(gameMode) => setInitialRound(createNewRound(gameMode))} />
  ) : (
    <RoundFlow initialRound={initialRound} />
  );
}
