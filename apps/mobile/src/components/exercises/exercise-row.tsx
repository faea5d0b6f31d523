import Camera from 'lucide-react-native/icons/camera';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import type { ExerciseReference } from '@fitness/domain/exercises';

import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { ExerciseTile } from './exercise-tile';
import { EQUIPMENT_LABELS, formatMuscles } from './labels';
import type { ListedExercise } from './list-items';

interface ExerciseRowProps {
  exercise: ListedExercise;
  /** The index in a multiple selection, or -1 if the exercise is not in it. */
  selectionIndex?: number;
  onSelect: (reference: ExerciseReference) => void;
  onShowDetail: (reference: ExerciseReference) => void;
}

export function ExerciseRow({
  exercise,
  selectionIndex,
  onSelect,
  onShowDetail,
}: ExerciseRowProps) {
  const { reference, name, equipment, primaryMuscles, poseModelKey } = exercise;
  const isCounted = poseModelKey !== null;
  const isSelected = selectionIndex === undefined ? undefined : selectionIndex >= 0;
  const caption = [EQUIPMENT_LABELS[equipment], formatMuscles(primaryMuscles)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row gap={0}>
      <Touchable
        label={name}
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        accessibilityHint={isCounted ? `${caption}. Camera counts.` : caption}
        onPress={() => onSelect(reference)}
        style={styles.target}
      >
        <View>
          <ExerciseTile exercise={reference} size={64} />
          {selectionIndex !== undefined && isSelected && (
            <View style={styles.selectionMark}>
              <Text variant="numberSmall" color={colors.textOnColor}>
                {selectionIndex + 1}
              </Text>
            </View>
          )}
        </View>
        <Column gap={2} isFlexible>
          <Text variant="heading" color={isSelected ? colors.accent : colors.text}>
            {name}
          </Text>
          <Row gap={6}>
            {isCounted && <Camera size={14} color={colors.accent} style={styles.icon} />}
            <Text variant="caption" numberOfLines={1} style={styles.caption}>
              {caption}
            </Text>
          </Row>
        </Column>
      </Touchable>
      <IconButton
        label={`About ${name}`}
        icon={Info}
        variant="plain"
        onPress={() => onShowDetail(reference)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { flexShrink: 0 },
  caption: { flexShrink: 1 },
  selectionMark: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.accent,
  },
});
