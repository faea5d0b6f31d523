import Camera from 'lucide-react-native/icons/camera';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import {
  createExerciseReference,
  type Exercise,
  type ExerciseReference,
} from '@fitness/domain/exercises';

import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { ExerciseTile } from './exercise-tile';
import { MUSCLE_GROUP_LABELS } from './labels';

interface ExerciseRowProps {
  exercise: Exercise;
  /** The row's index in a multiple selection, or -1 if it is not selected. */
  selectionIndex?: number;
  onSelect: (reference: ExerciseReference) => void;
  onShowDetail: (reference: ExerciseReference) => void;
}

export function ExerciseRow({
  exercise,
  selectionIndex = -1,
  onSelect,
  onShowDetail,
}: ExerciseRowProps) {
  const reference = createExerciseReference(exercise.id);
  const isCounted = exercise.poseModelKey !== null;
  const muscleGroupText = exercise.muscleGroups
    .map((group) => MUSCLE_GROUP_LABELS[group])
    .join(', ');
  return (
    <Row gap={0}>
      <Touchable
        label={exercise.name}
        accessibilityHint={`${muscleGroupText}. ${isCounted ? 'Camera counts' : 'Timed'}.`}
        onPress={() => onSelect(reference)}
        style={styles.target}
      >
        <ExerciseTile
          exercise={reference}
          size={64}
          color={selectionIndex < 0 ? colors.accent : colors.text}
        />
        <Column gap={2} isFlexible>
          <Text variant="heading">{exercise.name}</Text>
          <Row gap={6}>
            {isCounted && <Camera size={14} color={colors.accent} />}
            <Text variant="caption" numberOfLines={1} style={styles.caption}>
              {muscleGroupText}
            </Text>
          </Row>
        </Column>
      </Touchable>
      <IconButton
        label={`About ${exercise.name}`}
        icon={Info}
        variant="plain"
        onPress={() => onShowDetail(reference)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flexShrink: 1 },
});
