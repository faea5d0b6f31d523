import { StyleSheet } from 'react-native';

import type { WorkoutDefinition } from '@fitness/domain/workouts';

import { ExerciseTile } from '@/components/exercises';
import { TouchableCard } from '@/ui/card';
import type { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import { describeWorkout, getCoverExercise } from './describe-workout';
import { FORMAT_COLORS, FORMAT_LABELS } from './formats';
import { WorkoutChart } from './workout-chart';

interface WorkoutCardProps {
  workout: WorkoutDefinition;
  /** The scale that the duration and the reps assume. Defaults to the workout's own. */
  levelScale?: number;
  /** A line under the summary, such as the author or the sync status. */
  note?: { text: string; icon?: Icon };
  /** Use it inside a card or a sheet. */
  isOnSurface?: boolean;
  onPress: () => void;
}

export function WorkoutCard({ workout, levelScale, note, isOnSurface, onPress }: WorkoutCardProps) {
  const isNarrow = useIsNarrowWindow();
  const color = FORMAT_COLORS[workout.format];
  const formatLabel = FORMAT_LABELS[workout.format];
  const summary = describeWorkout(workout, levelScale);
  const labelParts = [workout.name, formatLabel, summary, ...(note ? [note.text] : [])];
  return (
    <TouchableCard
      label={labelParts.join(', ')}
      onPress={onPress}
      style={[styles.card, isOnSurface && styles.raisedCard]}
    >
      <ExerciseTile exercise={getCoverExercise(workout)} size={isNarrow ? 68 : 92} color={color} />
      <Column gap={spacing.sm} isFlexible>
        <Column gap={1}>
          <Text variant="heading" numberOfLines={2}>
            {workout.name}
          </Text>
          <Text variant="caption">
            <Text variant="captionStrong" color={color}>
              {formatLabel}
            </Text>
            {` · ${summary}`}
          </Text>
          {note && (
            <Row gap={5}>
              {note.icon && <note.icon size={13} color={colors.textMuted} />}
              <Text variant="caption" numberOfLines={1} style={styles.noteText}>
                {note.text}
              </Text>
            </Row>
          )}
        </Column>
        <WorkoutChart definition={workout} height={22} />
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  raisedCard: { backgroundColor: colors.surfaceRaised },
  noteText: { flexShrink: 1 },
});
