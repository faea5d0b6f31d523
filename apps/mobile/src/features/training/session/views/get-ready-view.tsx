import CameraOff from 'lucide-react-native/icons/camera-off';
import Play from 'lucide-react-native/icons/play';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Timer from 'lucide-react-native/icons/timer';

import { getExercise, isCameraCounted } from '@fitness/domain/exercises';
import { canCountByHand, isAttempt, isMeasuredByTime } from '@fitness/domain/session-engine';
import type { FramingStatus } from '@fitness/pose/counting';

import type { CameraState } from '@/components/camera';
import { FramingPrompt, GetReadyFrame, useAutoStart, useHudLayout } from '@/components/hud';
import { getPhonePlacement } from '@/components/phone-placement';
import { getReferenceName, ReferenceButton } from '@/features/training/session/race/race-views';
import type { Race } from '@/features/training/session/race/use-race';
import { getPlanTitle } from '@/features/training/session/session-text';
import { findTimedHoldId } from '@/features/training/session/use-hold-timing';
import { Button } from '@/ui/button';
import { Glow } from '@/ui/glow';
import type { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, sizes, spacing } from '@/ui/tokens';
import { AttemptStandards } from './attempt-standards';
import { CameraToggle } from './camera-toggle';
import { TimerModeNotice } from './timer-mode-notice';
import { UpNextCard } from './up-next-card';
import type { WeightedViewProps } from './view-props';

interface GetReadyViewProps extends WeightedViewProps {
  camera: CameraState;
  framing: FramingStatus | null;
  race: Race | null;
}

interface NoCameraStatusProps {
  title: string;
  message: string;
  icon?: Icon;
}

function NoCameraStatus({ title, message, icon: IconComponent = Timer }: NoCameraStatusProps) {
  const { isCompact } = useHudLayout();
  return (
    <Column gap={spacing.lg}>
      {!isCompact && (
        <Glow size={120} color={colors.accent}>
          <IconComponent size={52} color={colors.accent} strokeWidth={1.5} />
        </Glow>
      )}
      <Column gap={2} align="center">
        <Text variant="titleSmall">{title}</Text>
        <Text color={colors.textMuted} isCentered>
          {message}
        </Text>
      </Column>
    </Column>
  );
}

export function GetReadyView({
  runner,
  view,
  camera,
  framing,
  race,
  onWeightPress,
}: GetReadyViewProps) {
  const exercise = getExercise(view.upcomingStep);
  const isOnCamera = exercise.poseModelKey !== null || findTimedHoldId(view) !== null;
  const hasStandards =
    isAttempt(runner.plan) && !view.isTimerMode && runner.plan.steps.some(isCameraCounted);
  const isCameraMissing = view.isTimerMode && !canCountByHand(runner.plan);
  const startCountdown = () => runner.dispatch({ type: 'start' });
  useAutoStart(framing === 'ok', startCountdown);

  function getSubtitle(): string {
    if (race) return `Racing ${getReferenceName(race.referenceEntry).toLowerCase()}, rep for rep`;
    return isAttempt(runner.plan) ? 'Competition attempt' : getPlanTitle(runner.plan);
  }

  function renderStatus() {
    if (isCameraMissing) {
      return (
        <NoCameraStatus
          icon={CameraOff}
          title="Camera needed"
          message="This competition counts only reps that the camera sees."
        />
      );
    }
    if (!isOnCamera) {
      return isMeasuredByTime(runner.plan, view.upcomingStep) ? (
        <NoCameraStatus title="Timed step" message="Start when you are ready." />
      ) : (
        <NoCameraStatus title="Log by hand" message="One tap logs the set when you are done." />
      );
    }
    if (view.isTimerMode) {
      return <NoCameraStatus title="Count by hand" message="Tap +1 after each rep." />;
    }
    return <FramingPrompt framing={framing} />;
  }

  return (
    <GetReadyFrame
      subtitle={getSubtitle()}
      status={renderStatus()}
      isOpaque={!isOnCamera}
      onClose={() => runner.dispatch({ type: 'end' })}
    >
      {view.isTimerMode && !view.isCameraOff && (
        <TimerModeNotice camera={camera} plan={runner.plan} />
      )}
      {hasStandards ? (
        <AttemptStandards steps={runner.plan.steps} />
      ) : (
        <UpNextCard
          overline="First up"
          view={view}
          history={runner.getState().history}
          color={colors.accent}
          note={
            view.isTimerMode
              ? undefined
              : (getPhonePlacement(view.upcomingStep)?.instruction ?? exercise.instructions[0])
          }
        />
      )}
      <Row gap={10}>
        {race && <ReferenceButton race={race} />}
        <CameraToggle runner={runner} view={view} size={sizes.button} />
        <Button
          label="Weight"
          accessibilityLabel="Set weight"
          icon={ScanQrCode}
          isFlexible
          onPress={onWeightPress}
        />
        <Button
          label="Start"
          icon={Play}
          variant="accent"
          isFlexible
          isDisabled={isCameraMissing}
          onPress={startCountdown}
        />
      </Row>
    </GetReadyFrame>
  );
}
