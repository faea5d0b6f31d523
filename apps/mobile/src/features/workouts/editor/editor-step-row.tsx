import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { WeightUnit } from '@fitness/domain/common';
import { getExerciseName, isCameraCounted } from '@fitness/domain/exercises';
import type { Step, WorkoutFormat } from '@fitness/domain/workouts';

import { ExerciseTile } from '@/components/exercises';
import { useProfile } from '@/data/hooks';
import {
  describePlannedLoad,
  describeRest,
  describeTarget,
  joinDetails,
} from '@/features/workouts/describe-workout';
import { FORMAT_COLORS } from '@/features/workouts/formats';
import { useServices } from '@/services/services-context';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

/** Omits the targets and the rest that the format's settings replace. */
function describeStep(step: Step, format: WorkoutFormat, weightUnit: WeightUnit): string {
  const followsLevels = format === 'pyramid' && (step.targetReps ?? step.plannedRepCount) !== null;
  const countingMode = isCameraCounted(step) ? 'Camera counts' : 'Timed';
  return joinDetails([
    format === 'tabata' || followsLevels ? countingMode : describeTarget(step),
    describePlannedLoad(followsLevels ? { ...step, plannedRepCount: null } : step, weightUnit),
    `${step.bpm} BPM`,
    format !== 'tabata' && describeRest(step),
  ]);
}

interface EditorStepRowProps {
  step: Step;
  index: number;
  stepCount: number;
  format: WorkoutFormat;
  onPress: () => void;
  onMove: (toIndex: number) => void;
}

export function EditorStepRow({
  step,
  index,
  stepCount,
  format,
  onPress,
  onMove,
}: EditorStepRowProps) {
  const { haptics } = useServices();
  const { weightUnit } = useProfile();
  const startListDrag = useReorderableDrag();
  const name = getExerciseName(step);
  const details = describeStep(step, format, weightUnit);

  function startDrag(): void {
    haptics.play('light');
    startListDrag();
  }

  return (
    <Row gap={0} align="stretch" style={styles.card}>
      <Touchable
        label={`Edit step ${index + 1}: ${name}, ${details}`}
        accessibilityActions={[
          ...(index > 0 ? [MOVE_UP_ACTION] : []),
          ...(index < stepCount - 1 ? [MOVE_DOWN_ACTION] : []),
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === MOVE_UP_ACTION.name ? index - 1 : index + 1)
        }
        onPress={onPress}
        onLongPress={startDrag}
        style={styles.content}
      >
        <ExerciseTile exercise={step} size={56} color={FORMAT_COLORS[format]} />
        <Column gap={0} isFlexible>
          <Text variant="heading">{name}</Text>
          <Text variant="caption">{details}</Text>
        </Column>
      </Touchable>
      {/* Screen readers reorder through the row's accessibility actions. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="drag-handle"
        onPressIn={startDrag}
        style={styles.handle}
      >
        <GripVertical size={sizes.icon} color={colors.textMuted} />
      </Pressable>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, borderRadius: radii.card, backgroundColor: colors.surface },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
