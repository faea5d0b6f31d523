import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { getExercise } from '@fitness/domain/exercises';

import { PoseCamera, useCamera } from '@/components/camera';
import { CountdownOverlay, HudFrame } from '@/components/hud';
import { useEasierOffer } from '@/features/training/variants/use-easier-offer';
import { type Coach, useFramingSpeech } from './coach/use-coach';
import { useInvalidRep } from './coach/use-invalid-rep';
import { useRace } from './race/use-race';
import { findTimedHoldId, useHoldTiming } from './use-hold-timing';
import { usePoseCounting } from './use-pose-counting';
import { useSetScanner } from './use-set-scanner';
import { GetReadyView } from './views/get-ready-view';
import { RestView } from './views/rest-view';
import { ScanView } from './views/scan-view';
import { SessionControls } from './views/session-controls';
import { StepView } from './views/step-view';
import type { SetViewProps, SheetOpener } from './views/view-props';

/** The camera is off during a rest, and starts this long before the next step. */
const CAMERA_WARM_UP_SEC = 5;

interface CameraSessionProps extends SetViewProps, SheetOpener {
  coach: Coach;
  isSheetOpen: boolean;
}

/** The hands-free session, and its timer mode. */
export function CameraSession({ runner, view, coach, isSheetOpen, openSheet }: CameraSessionProps) {
  const camera = useCamera();
  const { offer, handleFormCue } = useEasierOffer(runner, view, coach);
  const invalidRep = useInvalidRep(coach.offerCue);
  const counting = usePoseCounting(runner, handleFormCue, invalidRep);
  const holdTiming = useHoldTiming(runner, coach.showHint);
  const holdId = findTimedHoldId(view);
  const { framing, handlePoseFrame } = holdId === null ? counting : holdTiming;
  const race = useRace(runner, coach.offerCue);
  const scanner = useSetScanner(runner, view);

  const exercise = getExercise(view.upcomingStep);
  const isTimerMode = camera.isUnavailable || view.isCameraOff;
  const isPaused = view.status === 'paused';
  const isScanning = scanner.isOpen && !isTimerMode && !isPaused;
  const isUserAtPhone = isScanning || isSheetOpen;
  const isStepNear = view.phase === 'work' || (view.remainingSec ?? 0) <= CAMERA_WARM_UP_SEC;
  const hasMovement = exercise.poseModelKey !== null || holdId !== null;
  const isTrackingPose = hasMovement && isStepNear && !isPaused && !isTimerMode;
  const isFramingRelevant = isTrackingPose && view.phase === 'work' && !isUserAtPhone;
  const relevantFraming = isFramingRelevant ? framing : null;
  useFramingSpeech(relevantFraming, coach.offerCue);

  useEffect(
    () => runner.dispatch({ type: 'setTimerMode', isTimerMode: camera.isUnavailable }),
    [runner, camera.isUnavailable],
  );

  const isAutoAdvancing = view.autoAdvanceSec !== null;
  useEffect(() => {
    if (isUserAtPhone && isAutoAdvancing) runner.dispatch({ type: 'cancelAutoAdvance' });
  }, [runner, isUserAtPhone, isAutoAdvancing]);

  const enterWeight = () => openSheet({ kind: 'weight', setId: view.upcomingSet.id });
  const onWeightPress = isTimerMode ? enterWeight : scanner.open;
  const viewProps = { runner, view, openSheet, onWeightPress };

  function renderView() {
    if (isPaused) return null;
    if (isScanning) return <ScanView {...viewProps} scanner={scanner} />;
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
      return <GetReadyView {...viewProps} camera={camera} framing={relevantFraming} race={race} />;
    if (view.phase !== 'work') return <RestView {...viewProps} easierOffer={offer} />;
    return (
      <StepView
        {...viewProps}
        camera={camera}
        framing={relevantFraming}
        race={race}
        motion={counting.motion}
        invalidRepText={invalidRep.notice?.text ?? null}
        easierOffer={offer}
        hintText={coach.hintText}
      />
    );
  }

  return (
    <>
      {!view.isCameraOff && (
        <PoseCamera
          camera={camera}
          isActive={isTrackingPose || isScanning}
          movementId={holdId ?? (view.isCountingReps ? exercise.poseModelKey : null)}
          highlight={invalidRep.notice?.highlight}
          onPoseFrame={handlePoseFrame}
          isScanning={isScanning && !scanner.isConsentPending}
          facing={isScanning ? scanner.facing : 'front'}
          onCodeScanned={scanner.handleCode}
        />
      )}
      {renderView()}
    </>
  );
}

const styles = StyleSheet.create({
  countdownControls: { justifyContent: 'flex-end' },
});
