import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { Pressable, StyleSheet, View } from 'react-native';

import { getExercise } from '@fitness/domain/exercises';
import type { FramingStatus } from '@fitness/pose/counting';

import { useProfile } from '../../../data/hooks';
import { Column, Row } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { colors, spacing } from '../../../ui/tokens';
import type { CameraState } from '../../camera';
import { ExerciseIllustration } from '../../exercises';
import { FRAMING_TEXTS, HudButton, HudFrame, Instruction, useHudLayout } from '../../hud';
import { getTempo } from '../coach/pace-monitor';
import { describeTarget } from '../session-text';
import type { MotionValues } from '../use-pose-counting';
import { FittedSquare } from './fitted-square';
import { ManualRepButtons } from './manual-rep-buttons';
import { MetronomePulse } from './metronome-pulse';
import { MotionMeter } from './motion-meter';
import { SessionControls } from './session-controls';
import { StepHeader } from './step-header';
import { StepReadout } from './step-readout';
import { TimerModeNotice } from './timer-mode-notice';
import type { WeightedViewProps } from './view-props';

const LANDSCAPE_CONTROLS_WIDTH = 340;

interface StepViewProps extends WeightedViewProps {
  camera: CameraState;
  framing: FramingStatus | null;
  motion: MotionValues;
  hintText: string | null;
}

/** The most urgent instruction and the range-of-motion meter, over the camera's picture. */
function CameraStage({ view, framing, motion, hintText }: StepViewProps) {
  function renderInstruction() {
    if (view.autoAdvanceSec !== null) {
      return (
        <Instruction
          text={`Moving on in ${view.autoAdvanceSec}`}
          detail="Do a rep or tap to stay"
          color={colors.rest}
        />
      );
    }
    if (framing !== null && framing !== 'ok')
      return <Instruction text={FRAMING_TEXTS[framing]} color={colors.warning} />;
    return hintText !== null && <Instruction text={hintText} color={colors.accent} />;
  }

  return (
    <Row isFlexible style={styles.passive}>
      <Column isFlexible>{renderInstruction()}</Column>
      <MotionMeter {...motion} />
    </Row>
  );
}

/** Demonstrates an exercise that the camera cannot count. */
function UncountedStage({ view: { step } }: StepViewProps) {
  const { weightUnit } = useProfile();
  return (
    <Column isFlexible align="center">
      <FittedSquare maxSize={280}>
        {(size) => (
          <ExerciseIllustration exercise={step} size={size} color={colors.accent} isAnimated />
        )}
      </FittedSquare>
      {step.plannedRepCount !== null && (
        <Text variant="numberLarge">{describeTarget(step, weightUnit)}</Text>
      )}
    </Column>
  );
}

export function StepView(props: StepViewProps) {
  const { runner, view, camera, onWeightPress } = props;
  const { isLandscape } = useHudLayout();
  const isCounted = getExercise(view.step).poseModelKey !== null;
  const hasManualButtons = isCounted && view.isTimerMode;

  function renderStage() {
    if (!isCounted) return <UncountedStage {...props} />;
    if (!hasManualButtons) return <CameraStage {...props} />;
    return (
      <View style={[styles.timerModeStage, isLandscape && styles.landscapeTimerModeStage]}>
        <Column isFlexible={isLandscape}>
          <TimerModeNotice camera={camera} />
        </Column>
        <Row isFlexible align="flex-end" style={styles.buttonArea}>
          <ManualRepButtons runner={runner} view={view} />
        </Row>
      </View>
    );
  }

  const controls = (
    <SessionControls runner={runner}>
      {view.isTimerMode ? (
        <HudButton label="Enter weight" icon={Keyboard} onPress={onWeightPress} />
      ) : (
        <HudButton label="Scan weight" icon={ScanQrCode} onPress={onWeightPress} />
      )}
    </SessionControls>
  );

  return (
    <HudFrame style={!isCounted && styles.opaque}>
      {view.autoAdvanceSec !== null && (
        <Pressable
          role="button"
          aria-label="Stay on this step"
          onPress={() => runner.dispatch({ type: 'cancelAutoAdvance' })}
          style={StyleSheet.absoluteFill}
        />
      )}
      <StepHeader runner={runner} view={view} />
      {renderStage()}
      <Row align="flex-end" style={styles.readoutRow}>
        <StepReadout view={view} isShowingReps={isCounted} />
        <MetronomePulse key={view.stepIndex} {...getTempo(view.step)} />
        {isLandscape && <View style={styles.landscapeControls}>{controls}</View>}
      </Row>
      {!isLandscape && controls}
    </HudFrame>
  );
}

const styles = StyleSheet.create({
  opaque: { backgroundColor: colors.background },
  passive: { pointerEvents: 'none' },
  readoutRow: { pointerEvents: 'box-none', paddingVertical: spacing.xs },
  timerModeStage: { flex: 1, gap: spacing.md },
  landscapeTimerModeStage: { flexDirection: 'row' },
  buttonArea: { alignItems: 'stretch' },
  landscapeControls: { width: LANDSCAPE_CONTROLS_WIDTH },
});
