import Play from 'lucide-react-native/icons/play';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { getExercise } from '@fitness/domain/exercises';
import type { FramingStatus } from '@fitness/pose/counting';

import { Button, IconButton } from '../../../ui/button';
import { Glow } from '../../../ui/glow';
import { Column, Row } from '../../../ui/stack';
import { createDisplayStyle, Text } from '../../../ui/text';
import { colors, spacing } from '../../../ui/tokens';
import type { CameraState } from '../../camera';
import { HeartRateChip } from '../../heart-rate';
import { FRAMING_TEXTS, HudFrame, Instruction, useAutoStart, useHudLayout } from '../../hud';
import { getPlanTitle } from '../session-text';
import { TimerModeNotice } from './timer-mode-notice';
import { UpNextCard } from './up-next-card';
import type { WeightedViewProps } from './view-props';

interface GetReadyViewProps extends WeightedViewProps {
  camera: CameraState;
  framing: FramingStatus | null;
}

function NoCameraStatus({ title, message }: { title: string; message: string }) {
  const { isCompact } = useHudLayout();
  return (
    <Column gap={spacing.lg}>
      {!isCompact && (
        <Glow size={120} color={colors.accent}>
          <Timer size={52} color={colors.accent} strokeWidth={1.5} />
        </Glow>
      )}
      <Column gap={2} align="center">
        <Text variant="titleSmall">{title}</Text>
        <Text color={colors.textMuted}>{message}</Text>
      </Column>
    </Column>
  );
}

export function GetReadyView({ runner, view, camera, framing, onWeightPress }: GetReadyViewProps) {
  const { isLandscape, isCompact } = useHudLayout();
  const exercise = getExercise(view.step);
  const isCounted = exercise.poseModelKey !== null;
  const startCountdown = () => runner.dispatch({ type: 'start' });
  useAutoStart(framing === 'ok', startCountdown);

  function renderStatus() {
    if (!isCounted)
      return <NoCameraStatus title="Timed step" message="Start when you are ready." />;
    if (view.isTimerMode)
      return <NoCameraStatus title="Count by hand" message="Tap +1 after each rep." />;
    if (framing === null)
      return (
        <Text variant="heading" isCentered>
          Starting the camera…
        </Text>
      );
    return framing === 'ok' ? (
      <Instruction text="In position" detail="Hold it there to start" color={colors.accent} />
    ) : (
      <Instruction
        text={FRAMING_TEXTS[framing]}
        detail="Starts when you are in position"
        color={colors.warning}
      />
    );
  }

  return (
    <HudFrame style={!isCounted && styles.opaque}>
      <Row align="flex-start" gap={spacing.sm}>
        <Column gap={0} isFlexible>
          <Text role="heading" variant="title" style={createDisplayStyle(isCompact ? 40 : 48)}>
            Get ready
          </Text>
          <Text variant="heading" numberOfLines={1}>
            {runner.plan.competitionId === null ? getPlanTitle(runner.plan) : 'Competition attempt'}
          </Text>
        </Column>
        <HeartRateChip />
        <IconButton label="Close" icon={X} onPress={() => runner.dispatch({ type: 'end' })} />
      </Row>
      <Column isFlexible style={isLandscape && styles.landscape}>
        <Column isFlexible justify="center">
          {renderStatus()}
        </Column>
        <Column isFlexible={isLandscape} justify="flex-end">
          {view.isTimerMode && <TimerModeNotice camera={camera} />}
          <UpNextCard
            overline="First up"
            view={view}
            color={colors.accent}
            note={
              view.isTimerMode
                ? undefined
                : (exercise.phonePlacement?.instruction ?? exercise.instructions[0])
            }
          />
          <Row gap={10}>
            <Button
              label="Weight"
              accessibilityLabel="Set weight"
              icon={ScanQrCode}
              onPress={onWeightPress}
            />
            <Button
              label="Start"
              icon={Play}
              variant="accent"
              isFlexible
              onPress={startCountdown}
            />
          </Row>
        </Column>
      </Column>
    </HudFrame>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row', gap: spacing.xxl },
  opaque: { backgroundColor: colors.background },
});
