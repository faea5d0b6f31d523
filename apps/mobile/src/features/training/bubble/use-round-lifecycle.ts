import { getRemainingSec } from '@fitness/domain/bubble';
import { useEffect } from 'react';

import { useRecordHeartRate } from '@/components/heart-rate';
import { useActiveAudio, useLeaveGuard, usePauseOnInterruption } from '@/components/hud';
import { useCancellationText } from '@/features/training/attempt-hooks';
import { useKeepScreenAwake } from '@/services/device-hooks';
import { useServices } from '@/services/services-context';
import { useShowToast } from '@/ui/toast';
import type { RunningRound } from './use-round';

const FINAL_BEEP_COUNT = 3;

/** Ties a round to the screen lock, the audio, the heart-rate monitor, the back button and its competition. */
export function useRoundLifecycle({ round, dispatch, getTimestampMs }: RunningRound): void {
  const { audio } = useServices();
  const showToast = useShowToast();
  const { phase, sessionId, startedAtMs } = round;

  useKeepScreenAwake();
  useActiveAudio();
  usePauseOnInterruption(() => dispatch({ type: 'pause' }));
  useRecordHeartRate(
    phase === 'playing' && startedAtMs !== null ? { sessionId, startedAtMs, getTimestampMs } : null,
  );
  useCancellationText(round.competitionId, (text) => showToast(text, 'error'));
  useLeaveGuard({
    isEnabled: startedAtMs !== null && phase !== 'ended',
    message: 'Your score so far is saved.',
    onConfirm: () => dispatch({ type: 'end' }),
  });

  const remainingSec = phase === 'playing' ? getRemainingSec(round) : Infinity;
  useEffect(() => {
    if (remainingSec <= FINAL_BEEP_COUNT) audio.playSound('countdown');
  }, [audio, remainingSec]);
}
