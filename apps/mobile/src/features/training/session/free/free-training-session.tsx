import CameraOff from 'lucide-react-native/icons/camera-off';
import Trash from 'lucide-react-native/icons/trash';
import Weight from 'lucide-react-native/icons/weight';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { getExerciseName } from '@fitness/domain/exercises';
import type { SessionSet, SessionView } from '@fitness/domain/session-engine';

import { type CameraState, PoseCamera, useCamera } from '@/components/camera';
import { HeartRateChip } from '@/components/heart-rate';
import {
  CountdownOverlay,
  FRAMING_TEXTS,
  HudButton,
  HudFrame,
  Instruction,
  useHudLayout,
} from '@/components/hud';
import { LoadChip } from '@/features/training/session/views/load-chip';
import { SessionControls } from '@/features/training/session/views/session-controls';
import { StepReadout } from '@/features/training/session/views/step-readout';
import type { SessionViewProps, SheetOpener } from '@/features/training/session/views/view-props';
import { useServices } from '@/services/services-context';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatClock, formatCount } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title } from '@/ui/title';
import { colors, spacing } from '@/ui/tokens';
import { CorrectionRow } from './correction-row';
import { SetLog } from './set-log';
import { useFreeTraining } from './use-free-training';

const LOGGED_SET_COUNTS = { regular: 3, compact: 1 };

function RemoveSetButton({ runner, set }: Pick<SessionViewProps, 'runner'> & { set: SessionSet }) {
  const { dialogs } = useServices();
  async function removeSet(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove this set?',
      message: `${getExerciseName(set.step)}, ${formatCount(set.repCount, 'rep')}`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) runner.dispatch({ type: 'removeSets', setIds: [set.id] });
  }
  return <IconButton label="Remove set" icon={Trash} onPress={() => void removeSet()} />;
}

function FreeTrainingHeader({ runner, view }: SessionViewProps) {
  const latestSet = view.sets.at(-1);
  const { isCompact, isLandscape } = useHudLayout();
  const setView = view.phase === 'idle' ? null : view;
  const position = setView ? `Set ${view.sets.length}` : formatCount(view.sets.length, 'set');
  return (
    <Row align="flex-start">
      <Column gap={0} isFlexible>
        <Title size={isCompact ? 44 : 56} numberOfLines={isLandscape || !setView ? 1 : 2}>
          {setView ? getExerciseName(setView.upcomingStep) : 'Quick session'}
        </Title>
        <Text variant="heading">
          {latestSet ? `${position} · ` : ''}
          {formatClock(view.activeSec)}
        </Text>
      </Column>
      <Column gap={spacing.sm} align="flex-end">
        {latestSet && <RemoveSetButton runner={runner} set={latestSet} />}
        <HeartRateChip />
        {setView?.load && <LoadChip load={setView.load} />}
      </Column>
    </Row>
  );
}

function Prompt({ view, isInView }: { view: SessionView; isInView: boolean | null }) {
  if (isInView === null) {
    return (
      <Text variant="heading" isCentered>
        Starting the camera…
      </Text>
    );
  }
  if (!isInView) {
    return (
      <Instruction
        text={FRAMING_TEXTS['step-into-view']}
        detail="Prop the phone 2 to 3 m away"
        color={colors.warning}
      />
    );
  }
  if (view.phase !== 'idle') return null;
  return view.sets.length === 0 ? (
    <Instruction text="Start moving" detail="Two reps name the exercise" color={colors.accent} />
  ) : (
    <Instruction text="Rest" detail="Move to start the next set" color={colors.rest} />
  );
}

function CameraUnavailable({
  camera,
  onLogByHand,
}: {
  camera: CameraState;
  onLogByHand: () => void;
}) {
  const { device } = useServices();
  const isDenied = camera.status === 'denied';
  return (
    <EmptyState
      icon={CameraOff}
      title={isDenied ? 'No camera access' : 'The camera failed'}
      message="The camera names your exercises and counts your reps."
    >
      <Button label="Log sets by hand" variant="accent" onPress={onLogByHand} />
      {isDenied ? (
        <Button label="Open Settings" onPress={device.openSettings} />
      ) : (
        <Button label="Retry" onPress={camera.retry} />
      )}
    </EmptyState>
  );
}

/** A session without a plan, in which the camera names each exercise and starts each set. */
export function FreeTrainingSession({ runner, view, openSheet }: SessionViewProps & SheetOpener) {
  const camera = useCamera();
  const { isCompact, isLandscape } = useHudLayout();
  const { isInView, recentSets, handlePoseFrame, correctExercise } = useFreeTraining(runner);
  useEffect(() => runner.dispatch({ type: 'start' }), [runner]);

  const isPaused = view.status === 'paused';
  const latestSet = view.sets.at(-1);

  function renderHud() {
    if (isPaused) return null;
    if (camera.isUnavailable) {
      return (
        <HudFrame>
          <CameraUnavailable
            camera={camera}
            onLogByHand={() => runner.dispatch({ type: 'setCameraOff', isCameraOff: true })}
          />
          <SessionControls runner={runner} />
        </HudFrame>
      );
    }
    if (view.phase !== 'idle' && view.countdownSec > 0) {
      return (
        <CountdownOverlay
          remainingSec={view.countdownSec}
          caption={getExerciseName(view.upcomingStep)}
        />
      );
    }
    const loggedSets = view.sets.slice(-LOGGED_SET_COUNTS[isCompact ? 'compact' : 'regular']);
    return (
      <HudFrame>
        <FreeTrainingHeader runner={runner} view={view} />
        <Column isFlexible style={isLandscape && styles.landscape}>
          <Column isFlexible justify="center">
            <Prompt view={view} isInView={isInView} />
          </Column>
          <Column isFlexible={isLandscape} justify="flex-end">
            {view.phase !== 'idle' && (
              <Row>
                <StepReadout view={view} isShowingReps />
              </Row>
            )}
            {view.phase === 'idle' && latestSet && <SetLog sets={loggedSets} />}
          </Column>
        </Column>
        {latestSet && (
          <CorrectionRow set={latestSet} recentSets={recentSets} onCorrect={correctExercise} />
        )}
        <SessionControls runner={runner}>
          {latestSet && (
            <HudButton
              label="Enter weight"
              icon={Weight}
              onPress={() => openSheet({ kind: 'weight', setId: latestSet.id })}
            />
          )}
        </SessionControls>
      </HudFrame>
    );
  }

  return (
    <>
      <PoseCamera
        camera={camera}
        isActive={!isPaused}
        movementId={null}
        onPoseFrame={handlePoseFrame}
      />
      {renderHud()}
    </>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row-reverse', gap: spacing.xl },
});
