import { StyleSheet } from 'react-native';

import { getExerciseName } from '@fitness/domain/exercises';
import { getShownSet, type SessionSet } from '@fitness/domain/session-engine';

import { ExerciseIllustration } from '@/components/exercises';
import { useProfile } from '@/data/hooks';
import { describeSet } from '@/features/training/weights/describe-set';
import { Card } from '@/ui/card';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

/** The sets that have ended, in their order. */
export function SetLog({ sets }: { sets: readonly SessionSet[] }) {
  const { weightUnit } = useProfile();
  return (
    <Card style={styles.card}>
      {sets.map((set) => (
        <Row
          key={set.id}
          accessible
          role="group"
          aria-label={`${getExerciseName(set.step)}, ${describeSet(getShownSet(set), weightUnit)}`}
        >
          <ExerciseIllustration exercise={set.step} size={36} color={colors.accent} />
          <Text variant="heading" numberOfLines={1} style={styles.name}>
            {getExerciseName(set.step)}
          </Text>
          <Text variant="numberSmall">{describeSet(getShownSet(set), weightUnit)}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  name: { flex: 1 },
});
