import Check from 'lucide-react-native/icons/check';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Timer from 'lucide-react-native/icons/timer';
import { Pressable, StyleSheet, View } from 'react-native';

import { getExercise } from '@fitness/domain/exercises';
import { canCountByHand, getShownSet, getStepKind } from '@fitness/domain/session-engine';
import type { FramingStatus } from '@fitness/pose/counting';

import type { CameraState } from '@/components/camera';
import { ExerciseIllustration } from '@/components/exercises';
import { FRAMING_TEXTS, HudButton, HudFrame, Instruction, useHudLayout } from '@/components/hud';
import { useProfile } from '@/data/hooks';
import { getTempo } from '@/features/training/session/coach/pace-monitor';
import { RaceBar, RaceGap } from '@/features/training/session/race/race-views';
import type { Race } from '@/features/training/session/race/use-race';
import { describeTarget } from '@/features/training/session/session-text';
import { hasSeveralSteps } from '@/features/training/session/set-groups';
import { findTimedHoldId } from '@/features/training/session/use-hold-timing';
import type { MotionValues } from '@/features/training/session/use-pose-counting';
import type { EasierOffer } from '@/features/training/variants/use-easier-offer';
import { EasierOfferButton } from '@/features/training/variants/variant-controls';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { FittedSquare } from './fitted-square';
import { InvalidRepBanner } from './invalid-rep-banner';
import { ManualRepButtons } from './manual-rep-buttons';
import { MetronomePulse } from './metronome-pulse';
import { MotionMeter } from './motion-meter';
import { SessionControls } from './session-controls';
import { SetConfirmation } from './set-confirmation';
import { StepHeader } from './step-header';
import { StepReadout } from './step-readout';
import { TimerModeNotice } from './timer-mode-notice';
import type { WeightedViewProps } from './view-props';

interface StepViewProps extends WeightedViewProps {
  camera: CameraState;
  framing: FramingStatus | null;
  motion: MotionValues;
  race: Race | null;
  hintText: string | null;
  easierOffer: EasierOffer | null;
  /** Why an attempt did not count the last rep. */
  invalidRepText: string | null;
}

/** The movement, the most urgent instruction and the range of motion, over the camera's picture. */
function CameraStage({ view, framing, motion, hintText, invalidRepText }: StepViewProps) {
  const { isCompact, isLandscape } = useHudLayout();
  const isHold = findTimedHoldId(view) !== null;

  function renderInstruction() {
    if (view.autoAdvanceSec !== null) {
      return (
        <Instruction
          text={`Moving on in\u00a0${view.autoAdvanceSec}`}
          detail={isHold ? 'Hold the pose or tap to stay' : 'Do a rep or tap to stay'}
          color={colors.rest}
        />
      );
    }
    if (framing !== null && framing !== 'ok')
      return <Instruction text={FRAMING_TEXTS[framing]} color={colors.warning} />;
    if (view.holdStatus === 'released')
      return (
        <Instruction
          text="Clock stopped"
          detail="It runs while you hold the pose"
          color={colors.warning}
        />
      );
    return hintText !== null && <Instruction text={hintText} color={colors.accent} />;
  }

  if (invalidRepText !== null) {
    return (
      <Column isFlexible style={styles.passive}>
        <InvalidRepBanner reasonText={invalidRepText} />
      </Column>
    );
  }
  const instruction = renderInstruction();
  return (
    <Row isFlexible style={styles.passive}>
      <Column isFlexible>{instruction}</Column>
      {!instruction && (
        <View style={[styles.movement, isLandscape ? styles.besideMeter : styles.atLeftEdge]}>
          <ExerciseIllustration
            exercise={view.upcomingStep}
            size={isCompact ? 56 : 76}
            color={colors.accent}
            isAnimated
          />
        </View>
      )}
      {!isHold && <MotionMeter {...motion} />}
    </Row>
  );
}

/** Demonstrates an exercise that the camera cannot count. */
function UncountedStage({ view: { upcomingSet } }: StepViewProps) {
  const { step } = upcomingSet;
  const { weightUnit } = useProfile();
  const { isCompact } = useHudLayout();
  return (
    <Column isFlexible align="center">
      <FittedSquare maxSize={280}>
        {(size) => (
          <ExerciseIllustration exercise={step} size={size} color={colors.accent} isAnimated />
        )}
      </FittedSquare>
      {step.plannedRepCount !== null && (
        <Text variant={isCompact ? 'number' : 'numberLarge'} allowFontScaling={false} isCentered>
          {describeTarget(upcomingSet, weightUnit)}
        </Text>
      )}
      {step.note !== undefined && (
        <Text color={colors.textMuted} numberOfLines={2} isCentered>
          {step.note}
        </Text>
      )}
    </Column>
  );
}

/** The button that ends a set which neither a target nor a clock ends. */
function SetEndButton({ runner, view, openSheet }: StepViewProps) {
  const { upcomingSet, upcomingStep } = view;
  const kind = getStepKind(runner.plan, upcomingStep);
  if (kind === 'reps' || kind === 'timed' || !hasSeveralSteps(runner.plan, view)) return null;

  const logSet = () => runner.dispatch({ type: 'logSet', setId: upcomingSet.id });
  const { hasReps, poseModelKey } = getExercise(upcomingStep);
  if (kind === 'open' && (poseModelKey !== null || !hasReps)) {
    const finishSet = hasReps ? () => runner.dispatch({ type: 'skip' }) : logSet;
    return <Button label="Finish set" icon={Check} variant="accent" onPress={finishSet} />;
  }
  return (
    <SetConfirmation
      set={getShownSet(upcomingSet)}
      variant="accent"
      onConfirm={logSet}
      onEdit={() => openSheet({ kind: 'set', setId: upcomingSet.id })}
    />
  );
}

export function StepView(props: StepViewProps) {
  const { runner, view, camera, race, onWeightPress } = props;
  const { isLandscape } = useHudLayout();
  const isCounted = getExercise(view.upcomingStep).poseModelKey !== null;
  const isOnCamera = isCounted || findTimedHoldId(view) !== null;
  const isCameraMissing = isCounted && view.isTimerMode;
  const hasManualButtons = isCameraMissing && canCountByHand(runner.plan);

  const notice = isCameraMissing && !view.isCameraOff && (
    <TimerModeNotice camera={camera} plan={runner.plan} />
  );
  const raceBar = race && <RaceBar race={race} />;
  // An uncounted set counts up, except against an EMOM's interval.
  const intervalSec =
    !isCounted && runner.plan.intervalSec !== undefined ? view.capRemainingSec : null;
  const readout = (
    <StepReadout
      view={{ ...view, remainingSec: view.remainingSec ?? intervalSec }}
      isShowingReps={isCounted}
    />
  );
  const pace = (
    <Column gap={spacing.sm} style={styles.transparentToTouch}>
      {race && <RaceGap race={race} />}
      <MetronomePulse key={view.upcomingSet.id} {...getTempo(view.upcomingStep)} />
    </Column>
  );
  let stage = isOnCamera ? <CameraStage {...props} /> : <UncountedStage {...props} />;
  if (hasManualButtons) stage = <ManualRepButtons runner={runner} view={view} />;
  const controls = (
    <>
      {view.holdStatus === 'released' && (
        <Button
          label="Use a plain timer"
          icon={Timer}
          onPress={() => runner.dispatch({ type: 'setHoldStatus', holdStatus: 'ignored' })}
        />
      )}
      <EasierOfferButton offer={props.easierOffer} />
      <SetEndButton {...props} />
      <SessionControls runner={runner}>
        {view.isTimerMode ? (
          <HudButton label="Enter weight" icon={Keyboard} onPress={onWeightPress} />
        ) : (
          <HudButton label="Scan weight" icon={ScanQrCode} onPress={onWeightPress} />
        )}
      </SessionControls>
    </>
  );

  return (
    <HudFrame style={!isOnCamera && styles.opaque}>
      {view.autoAdvanceSec !== null && (
        <Pressable
          role="button"
          aria-label="Stay on this step"
          onPress={() => runner.dispatch({ type: 'cancelAutoAdvance' })}
          style={StyleSheet.absoluteFill}
        />
      )}
      <StepHeader runner={runner} view={view} />
      {isLandscape ? (
        <Row isFlexible align="stretch" gap={spacing.xl} style={styles.transparentToTouch}>
          <Column isFlexible style={styles.transparentToTouch}>
            {notice || raceBar}
            {readout}
          </Column>
          <Column style={[styles.landscapeColumn, styles.transparentToTouch]}>
            <Row isFlexible align="stretch" style={styles.transparentToTouch}>
              {stage}
              <Column justify="flex-end">{pace}</Column>
            </Row>
            {controls}
          </Column>
        </Row>
      ) : (
        <>
          {notice || raceBar}
          {!hasManualButtons && stage}
          <Row align="flex-end" style={[styles.readoutRow, styles.transparentToTouch]}>
            {readout}
            {pace}
          </Row>
          {hasManualButtons && stage}
          {controls}
        </>
      )}
    </HudFrame>
  );
}

const styles = StyleSheet.create({
  opaque: { backgroundColor: colors.background },
  movement: {
    position: 'absolute',
    top: 0,
    padding: spacing.xs,
    borderRadius: radii.medium,
    backgroundColor: colors.scrim,
  },
  atLeftEdge: { left: 0 },
  besideMeter: { right: 40 },
  passive: { pointerEvents: 'none' },
  transparentToTouch: { pointerEvents: 'box-none' },
  readoutRow: { paddingVertical: spacing.xs },
  landscapeColumn: { width: '50%' },
});
