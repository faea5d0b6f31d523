import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ExerciseReference, getExerciseName } from '@fitness/domain/exercises';
import { findStandardId, type StandardId } from '@fitness/pose/standards';

import { ExerciseIllustration } from '@/components/exercises';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

/** The poses of a valid rep, in their order. */
const REP_ENDS = ['peak', 'start'] as const;
type StandardTexts = Record<(typeof REP_ENDS)[number], string>;

const STANDARD_TEXTS: Record<StandardId, StandardTexts> = {
  squat: { peak: 'Hips down to knee height', start: 'Stand fully upright' },
  'push-up': { peak: 'Shoulders down to elbow height', start: 'Arms and body straight, knees up' },
  'knee-push-up': { peak: 'Shoulders down to elbow height', start: 'Arms straight' },
  'pull-up': { peak: 'Chin up to the bar', start: 'Hang with straight arms' },
  lunge: { peak: 'Back knee close to the floor', start: 'Up to straight legs' },
  'sit-up': { peak: 'Sit all the way up', start: 'Shoulders back down' },
  burpee: { peak: 'Down to a full plank', start: 'Stand fully upright' },
  'jumping-jack': { peak: 'Hands overhead, feet wide', start: 'Hands down, feet together' },
};
const DEFAULT_TEXTS: StandardTexts = {
  peak: 'Move through the range',
  start: 'Return to the start',
};

interface RepStandardCardProps {
  exercise: ExerciseReference;
  figureSize: number;
  note?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows what a rep of a camera-counted exercise must do to count in a competition. */
export function RepStandardCard({ exercise, figureSize, note, style }: RepStandardCardProps) {
  const standardId = findStandardId(exercise.exerciseId);
  const texts = standardId === null ? DEFAULT_TEXTS : STANDARD_TEXTS[standardId];
  return (
    <Card style={[styles.card, style]}>
      <Text role="heading" variant="label" numberOfLines={1}>
        {getExerciseName(exercise)} · what counts
      </Text>
      <Row align="stretch" gap={spacing.sm}>
        {REP_ENDS.map((repEnd) => (
          <Column key={repEnd} isFlexible align="center" gap={spacing.xs} style={styles.pose}>
            <ExerciseIllustration
              exercise={exercise}
              size={figureSize}
              color={colors.accent}
              repEnd={repEnd}
            />
            <Text variant="captionStrong" isCentered>
              {texts[repEnd]}
            </Text>
          </Column>
        ))}
      </Row>
      {note !== undefined && <Text variant="caption">{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  pose: { padding: spacing.sm, borderRadius: radii.medium, backgroundColor: colors.surfaceRaised },
});
