import { StyleSheet } from 'react-native';

import { getExerciseName } from '@fitness/domain/exercises';
import type { SessionView } from '@fitness/domain/session-engine';

import { ExerciseIllustration, getPhonePlacement } from '@/components/exercises';
import { useHudLayout } from '@/components/hud';
import { useProfile } from '@/data/hooks';
import { describeTarget } from '@/features/training/session/session-text';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

const CAMERA_VIEW_TEXTS = { front: 'face the camera', side: 'side to camera' };
const MAX_SHORT_WORD_LENGTH = 8;
const MAX_SHORT_NAME_LENGTH = 16;

interface UpNextCardProps {
  overline: string;
  view: SessionView;
  color: string;
  /** Shown under the card's content, in place of the short camera hint. */
  note?: string;
}

export function UpNextCard({ overline, view, color, note }: UpNextCardProps) {
  const { weightUnit } = useProfile();
  const { isCompact } = useHudLayout();
  const { upcomingStep, load, isTimerMode } = view;
  const name = getExerciseName(upcomingStep);
  const phonePlacement = getPhonePlacement(upcomingStep);
  const target = describeTarget(
    { ...upcomingStep, plannedWeightKg: load?.weightKg ?? upcomingStep.plannedWeightKg },
    weightUnit,
  );
  const hasCameraHint = phonePlacement !== null && !isTimerMode && note === undefined;
  const isShortName =
    name.length <= MAX_SHORT_NAME_LENGTH &&
    name.split(' ').every((word) => word.length <= MAX_SHORT_WORD_LENGTH);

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
          <Text
            variant="title"
            numberOfLines={2}
            style={createDisplayStyle(isCompact ? 30 : isShortName ? 48 : 34)}
          >
            {name}
          </Text>
          <Text variant="bodyStrong">
            {hasCameraHint ? `${target} · ${CAMERA_VIEW_TEXTS[phonePlacement.view]}` : target}
          </Text>
        </Column>
      </Row>
      {note !== undefined && <Text color={colors.textMuted}>{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, backgroundColor: colors.background },
  compactCard: { paddingVertical: spacing.md },
  cardOnCamera: { backgroundColor: colors.surface },
});
