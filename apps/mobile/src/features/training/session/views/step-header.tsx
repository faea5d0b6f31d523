import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { getExerciseName } from '@fitness/domain/exercises';

import { HeartRateChip } from '@/components/heart-rate';
import { useHudLayout } from '@/components/hud';
import { useProfile } from '@/data/hooks';
import { describeLastTime, describePosition } from '@/features/training/session/session-text';
import { hasSeveralSteps } from '@/features/training/session/set-groups';
import { IconButton } from '@/ui/button';
import { formatClock } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title } from '@/ui/title';
import { colors, spacing } from '@/ui/tokens';
import { LoadChip } from './load-chip';
import { ProgressBar } from './progress-bar';
import type { SetViewProps } from './view-props';

const MAX_SHORT_NAME_LENGTH = 18;

export function StepHeader({ runner, view }: SetViewProps) {
  const { isLandscape, isCompact } = useHudLayout();
  const name = getExerciseName(view.upcomingStep);
  const position = describePosition(runner.plan, view);
  const lastTime = describeLastTime(view.upcomingSet, useProfile().weightUnit);
  const fontSize = name.length > MAX_SHORT_NAME_LENGTH ? 36 : isCompact ? 44 : 56;
  const Accessories = isLandscape ? Row : Column;

  return (
    <Column>
      <ProgressBar runner={runner} view={view} />
      <Row align="flex-start">
        <Column gap={0} isFlexible>
          <Title size={fontSize} numberOfLines={isLandscape ? 1 : 2}>
            {name}
          </Title>
          <Text variant="heading">
            {view.capRemainingSec === null
              ? `${position} · ${formatClock(view.activeSec)}`
              : position}
          </Text>
          {lastTime !== null && <Text variant="bodyStrong">{lastTime}</Text>}
          {view.capRemainingSec !== null && (
            <Text variant={isCompact ? 'number' : 'numberLarge'} color={colors.accent}>
              {formatClock(view.capRemainingSec)} left
            </Text>
          )}
        </Column>
        <Accessories gap={spacing.sm} align={isLandscape ? 'center' : 'flex-end'}>
          <HeartRateChip />
          {view.load && <LoadChip load={view.load} />}
          {hasSeveralSteps(runner.plan, view) && (
            <Row gap={spacing.sm}>
              {view.canGoBack && (
                <IconButton
                  label="Previous step"
                  icon={SkipBack}
                  onPress={() => runner.dispatch({ type: 'previous' })}
                />
              )}
              {view.canSkip && (
                <IconButton
                  label="Skip step"
                  icon={SkipForward}
                  onPress={() => runner.dispatch({ type: 'skip' })}
                />
              )}
            </Row>
          )}
        </Accessories>
      </Row>
    </Column>
  );
}
