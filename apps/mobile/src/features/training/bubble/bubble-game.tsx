import { getRemainingSec } from '@fitness/domain/bubble';
import type { PoseFrame } from '@fitness/pose/landmarks';
import type { ViewPose } from '@fitness/pose/overlay';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { PoseCamera, useCamera } from '@/components/camera';
import { PauseOverlay, TimedCountdown } from '@/components/hud';
import { useServices } from '@/services/services-context';
import { formatClock } from '@/ui/format';
import { MetricCard } from '@/ui/metric';
import { Row } from '@/ui/stack';
import { colors } from '@/ui/tokens';
import { BubbleLayer } from './bubble-layer';
import { CameraUnavailableView } from './camera-unavailable-view';
import { createPlayer } from './create-player';
import { GAME_MODE_TEXTS } from './game-appearance';
import { GameHud } from './game-hud';
import { GetReadyView } from './get-ready-view';
import { useBubbleField } from './use-bubble-field';
import { useGameFraming } from './use-game-framing';
import type { RunningRound } from './use-round';
import { useRoundLifecycle } from './use-round-lifecycle';

export function BubbleGame({ runningRound }: { runningRound: RunningRound }) {
  const { round, dispatch } = runningRound;
  const { audio, haptics } = useServices();
  const { phase, gameMode } = round;
  const camera = useCamera();
  const { framing, updateFraming } = useGameFraming(gameMode);
  const { bubbles, poppedBubbles, updateField, clearField } = useBubbleField(gameMode);
  useRoundLifecycle(runningRound);

  useEffect(() => {
    if (camera.isUnavailable) dispatch({ type: 'pause' });
  }, [camera.isUnavailable, dispatch]);

  function handlePoseFrame({ timestampMs }: PoseFrame, viewPose: ViewPose): void {
    const player = createPlayer(viewPose);
    updateFraming(player, timestampMs);
    const bubbleCount = phase === 'playing' ? updateField(player, timestampMs) : 0;
    if (bubbleCount === 0) return;
    dispatch({ type: 'pop', bubbleCount });
    audio.playSound('pop');
    haptics.play('light');
  }

  function startCountdown(): void {
    clearField();
    dispatch({ type: 'start' });
  }

  const endRound = () => dispatch({ type: 'end' });

  if (camera.isUnavailable) {
    return (
      <CameraUnavailableView
        camera={camera}
        hasStarted={round.startedAtMs !== null}
        onEnd={endRound}
      />
    );
  }
  return (
    <View style={styles.screen}>
      <PoseCamera
        camera={camera}
        isActive={phase !== 'paused' && phase !== 'ended'}
        movementId={phase === 'playing' ? gameMode : null}
        onPoseFrame={handlePoseFrame}
      />
      {phase === 'ready' && (
        <GetReadyView round={round} framing={framing} onStart={startCountdown} onClose={endRound} />
      )}
      {phase === 'countdown' && (
        <TimedCountdown caption="Pop the bubbles" onFinish={() => dispatch({ type: 'play' })} />
      )}
      {phase === 'playing' && (
        <>
          <BubbleLayer bubbles={bubbles} poppedBubbles={poppedBubbles} />
          <GameHud
            round={round}
            framing={framing}
            onPause={() => dispatch({ type: 'pause' })}
            onEnd={endRound}
          />
        </>
      )}
      {phase === 'paused' && (
        <PauseOverlay
          caption={`Bubble game · ${GAME_MODE_TEXTS[gameMode].title}`}
          onResume={startCountdown}
          onEnd={endRound}
        >
          <Row align="stretch">
            <MetricCard label="Score" value={String(round.score)} />
            <MetricCard label="Time left" value={formatClock(getRemainingSec(round))} />
          </Row>
        </PauseOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
