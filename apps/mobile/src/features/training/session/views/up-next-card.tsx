import { StyleSheet } from 'react-native';

import { getExerciseName } from '@fitness/domain/exercises';
import type { SessionHistory, SetView } from '@fitness/domain/session-engine';

import { ExerciseIllustration } from '@/components/exercises';
import { useHudLayout } from '@/components/hud';
import { getPhonePlacement } from '@/components/phone-placement';
import { useProfile } from '@/data/hooks';
import { describeLastTime, describeTarget } from '@/features/training/session/session-text';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title } from '@/ui/title';
import { colors, spacing } from '@/ui/tokens';
import { ProgressionHint } from './progression-hint';

const CAMERA_VIEW_TEXTS = { front: 'face the camera', side: 'side to camera' };

interface UpNextCardProps {
  overline: string;
  view: SetView;
  history: SessionHistory;
  color: string;
  /** Shown under the card's content, in place of the short camera hint. */
  note?: string;
}

export function UpNextCard({ overline, view, history, color, note }: UpNextCardProps) {
  const { weightUnit } = useProfile();
  const { isCompact } = useHudLayout();
  const { upcomingSet, upcomingStep, isTimerMode } = view;
  const name = getExerciseName(upcomingStep);
  const phonePlacement = getPhonePlacement(upcomingStep);
  const target = describeTarget(upcomingSet, weightUnit);
  const lastTime = describeLastTime(upcomingSet, weightUnit);
  const hasCameraHint = phonePlacement !== null && !isTimerMode && note === undefined;

  return (
    <Card
      style={[
        styles.card,
        isCompact && styles.compactCard,
        view.phase === 'work' && styles.cardOnCamera,
      ]}
    >
      <Row gap={spacing.lg}>
        <ExerciseIllustration
          exercise={upcomingStep}
          size={isCompact ? 72 : 116}
          color={color}
          isAnimated
        />
        <Column gap={0} isFlexible>
          <Text variant="label">{overline}</Text>
          <Title role="none" size={isCompact ? 30 : 48} numberOfLines={2}>
            {name}
          </Title>
          <Text variant="bodyStrong">
            {hasCameraHint ? `${target} · ${CAMERA_VIEW_TEXTS[phonePlacement.view]}` : target}
          </Text>
          {lastTime !== null && <Text variant="caption">{lastTime}</Text>}
        </Column>
      </Row>
      {!isCompact && <ProgressionHint history={history} set={upcomingSet} />}
      {note !== undefined && <Text color={colors.textMuted}>{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, backgroundColor: colors.background },
  compactCard: { paddingVertical: spacing.md },
  cardOnCamera: { backgroundColor: colors.surface },
});
