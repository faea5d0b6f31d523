import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { getExercise } from '@fitness/domain/exercises';
import type { SessionSet } from '@fitness/domain/session-engine';

import { ExerciseIllustration } from '@/components/exercises';
import type { SheetOpener } from '@/features/training/session/views/view-props';
import { TouchableCard } from '@/ui/card';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, sizes, spacing } from '@/ui/tokens';

/** Shows the movement of `set`. An exercise with an earlier result gets a small, still picture. */
export function InstructionsCard({ set, openSheet }: SheetOpener & { set: SessionSet }) {
  const { name, instructions } = getExercise(set.step);
  if (instructions.length === 0) return null;
  const isNew = set.lastTime === null;
  return (
    <TouchableCard
      label={`How to: ${name}`}
      onPress={() => openSheet({ kind: 'instructions', setId: set.id })}
      style={styles.card}
    >
      <ExerciseIllustration
        exercise={set.step}
        size={isNew ? 88 : 44}
        color={colors.accent}
        isAnimated={isNew}
      />
      <Column gap={0} isFlexible>
        <Text variant="label">How to</Text>
        <Text variant={isNew ? 'body' : 'bodyStrong'}>{isNew ? instructions[0] : name}</Text>
      </Column>
      <ChevronRight size={sizes.icon} color={colors.textMuted} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingLeft: spacing.md,
  },
});
