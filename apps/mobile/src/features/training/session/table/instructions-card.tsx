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

interface InstructionsCardProps extends SheetOpener {
  set: SessionSet;
  /** Animates the movement, and shows its first instruction. */
  isProminent: boolean;
}

export function InstructionsCard({ set, isProminent, openSheet }: InstructionsCardProps) {
  const { name, instructions } = getExercise(set.step);
  if (instructions.length === 0) return null;
  return (
    <TouchableCard
      label={`How to: ${name}`}
      onPress={() => openSheet({ kind: 'instructions', setId: set.id })}
      style={styles.card}
    >
      <ExerciseIllustration
        exercise={set.step}
        size={isProminent ? 88 : 44}
        color={colors.accent}
        isAnimated={isProminent}
      />
      <Column gap={0} isFlexible>
        <Text variant="label">How to</Text>
        <Text variant={isProminent ? 'body' : 'bodyStrong'}>
          {isProminent ? instructions[0] : name}
        </Text>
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
