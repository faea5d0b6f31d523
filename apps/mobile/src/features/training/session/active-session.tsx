import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getExercise } from '@fitness/domain/exercises';
import { hasEnded } from '@fitness/domain/session-engine';
import type { Load } from '@fitness/domain/weights';

import { PoseCamera, useCamera } from '@/components/camera';
import { CountdownOverlay, HudButton, HudFrame } from '@/components/hud';
import { useWeightScanner } from '@/features/training/weights/use-weight-scanner';
import { WeightEntrySheet } from '@/features/training/weights/weight-entry-sheet';
import { WeightScanPanel } from '@/features/training/weights/weight-scan-panel';
import { colors } from '@/ui/tokens';
import { useCoach, useFramingSpeech } from './coach/use-coach';
import type { SessionRunner } from './session-runner';
import { usePoseCounting } from './use-pose-counting';
import { useSessionLifecycle } from './use-session-lifecycle';
import { GetReadyView } from './views/get-ready-view';
import { PausedView } from './views/paused-view';
import { RestView } from './views/rest-view';
import { SessionControls } from './views/session-controls';
import { StepView } from './views/step-view';

/** The camera is off during a rest, and starts this long before the next step. */
const CAMERA_WARM_UP_SEC = 5;

export function ActiveSession({ runner }: { runner: SessionRunner }) {
  const view = useSessionLifecycle(runner);
  const camera = useCamera();
  const coach = useCoach(runner);
  const { framing, motion, handlePoseFrame } = usePoseCounting(runner, coach.showHint);
  const setLoad = (load: Load | null) => runner.dispatch({ type: 'setLoad', load });
  const scanner = useWeightScanner(view.load, setLoad);
  const [isEnteringWeight, setIsEnteringWeight] = useState(false);

  const exercise = getExercise(view.upcomingStep);
  const isTimerMode = camera.status === 'denied' || camera.status === 'failed';
  const isPaused = view.status === 'paused';
  const isScanning = scanner.isOpen && !isTimerMode && !isPaused;
  const isHandlingWeight = isScanning || isEnteringWeight;
  const isStepNear = view.phase === 'work' || (view.remainingSec ?? 0) <= CAMERA_WARM_UP_SEC;
  const isTrackingPose = exercise.poseModelKey !== null && isStepNear && !isPaused && !isTimerMode;
  const isFramingRelevant = isTrackingPose && view.phase === 'work' && !isHandlingWeight;
  const relevantFraming = isFramingRelevant ? framing : null;
  useFramingSpeech(relevantFraming, coach.offerCue);

  useEffect(() => runner.dispatch({ type: 'setTimerMode', isTimerMode }), [runner, isTimerMode]);

  const isAutoAdvancing = view.autoAdvanceSec !== null;
  useEffect(() => {
    if (isHandlingWeight && isAutoAdvancing) runner.dispatch({ type: 'cancelAutoAdvance' });
  }, [runner, isHandlingWeight, isAutoAdvancing]);

  const enterWeight = () => {
    scanner.close();
    setIsEnteringWeight(true);
  };
  const viewProps = { runner, view, onWeightPress: isTimerMode ? enterWeight : scanner.open };

  function renderView() {
    if (hasEnded(view)) return null;
    if (isPaused) return <PausedView runner={runner} view={view} />;
    if (isScanning) {
      return (
        <WeightScanPanel
          scanner={scanner}
          load={view.load}
          exerciseName={exercise.name}
          onEnterWeight={enterWeight}
        >
          <SessionControls runner={runner}>
            <HudButton label="Done" icon={Check} onPress={scanner.close} />
          </SessionControls>
        </WeightScanPanel>
      );
    }
    if (view.countdownSec > 0) {
      return (
        <>
          <CountdownOverlay remainingSec={view.countdownSec} caption={exercise.name} />
          <HudFrame style={styles.countdownControls}>
            <SessionControls runner={runner} />
          </HudFrame>
        </>
      );
    }
    if (view.status === 'ready')
      return <GetReadyView {...viewProps} camera={camera} framing={relevantFraming} />;
    if (view.phase !== 'work') return <RestView {...viewProps} />;
    return (
      <StepView
        {...viewProps}
        camera={camera}
        framing={relevantFraming}
        motion={motion}
        hintText={coach.hintText}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <PoseCamera
        camera={camera}
        isActive={(isTrackingPose || isScanning) && !hasEnded(view)}
        movementId={view.isCountingReps ? exercise.poseModelKey : null}
        onPoseFrame={(frame) => {
          const { repCount } = runner.getView();
          handlePoseFrame(frame);
          // A user who has begun to lift is done with scanning.
          if (isScanning && runner.getView().repCount > repCount) scanner.close();
        }}
        isScanning={isScanning && !scanner.isConsentPending}
        facing={isScanning ? scanner.facing : 'front'}
        onCodeScanned={scanner.handleCode}
      />
      {renderView()}
      {isEnteringWeight && !hasEnded(view) && (
        <WeightEntrySheet
          load={view.load}
          exerciseName={exercise.name}
          onSubmit={(load) => {
            setLoad(load);
            setIsEnteringWeight(false);
          }}
          onClose={() => setIsEnteringWeight(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  countdownControls: { justifyContent: 'flex-end' },
});
