import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { getExercise, isCameraCounted } from '@fitness/domain/exercises';
import {
  type DraftExercise,
  type DraftGroup,
  getMainSet,
  getRoundCount,
  listWarmUpSets,
  selectSets,
} from '@fitness/domain/workouts';

import { EQUIPMENT_LABELS, ExerciseTile, SetNotes } from '@/components/exercises';
import { describeSets, describeTempo, formatSpokenSets } from '@/features/workouts/describe-sets';
import { joinDetails } from '@/features/workouts/describe-workout';
import { FORMAT_COLORS } from '@/features/workouts/formats';
import { GroupFrame } from '@/features/workouts/group-frame';
import { SetsLine } from '@/features/workouts/set-summary';
import { useServices } from '@/services/services-context';
import { IconButton } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { formatCount } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { ExerciseEditor } from './exercise-editor';
import { listSetErrors } from './set-fields';
import type { DraftEditor } from './use-draft-editor';

interface GroupCardProps {
  editor: DraftEditor;
  group: DraftGroup;
}

/** One item of the reorderable list: an exercise, or a superset that moves as a whole. */
export function GroupCard({ editor, group }: GroupCardProps) {
  const isExpanded = group.some(({ id }) => id === editor.expandedId);
  return (
    <GroupFrame
      exerciseCount={group.length}
      roundCount={getRoundCount(group)}
      headingAction={<DragHandle />}
      style={[styles.card, isExpanded && styles.expandedCard]}
    >
      {group.map((exercise) => (
        <ExerciseCard key={exercise.id} editor={editor} group={group} exercise={exercise} />
      ))}
    </GroupFrame>
  );
}

function ExerciseCard({ editor, group, exercise }: GroupCardProps & { exercise: DraftExercise }) {
  const { context } = editor;
  const { id, sets } = exercise;
  const mainSet = getMainSet(exercise);
  const { name, equipment } = getExercise(mainSet);
  const isExpanded = id === editor.expandedId;
  const errors = listSetErrors(sets, context.weightUnit);
  const isValid = errors.length === 0;
  const description = describeSets(selectSets(exercise, 'working'), context, group.length > 1);
  const warmUpCount = listWarmUpSets(exercise).length;
  const warmUps = warmUpCount > 0 && formatCount(warmUpCount, 'warm-up');
  const isStandard = context.format === 'standard';
  const traits = joinDetails([
    equipment !== 'none' && equipment !== 'other' && EQUIPMENT_LABELS[equipment],
    isCameraCounted(mainSet) && 'Camera counts',
    isValid && describeTempo(sets),
  ]);

  return (
    <>
      <Row gap={0} align="stretch">
        <Touchable
          label={`Edit ${name}: ${isValid ? formatSpokenSets(description) : errors.join(' ')}`}
          aria-expanded={isExpanded}
          onPress={() => editor.expandExercise(isExpanded ? null : id)}
          style={styles.summary}
        >
          <ExerciseTile exercise={mainSet} size={48} color={FORMAT_COLORS[context.format]} />
          <Column gap={0} isFlexible>
            <Text variant="bodyStrong">{name}</Text>
            {isExpanded && <Text variant="caption">{traits}</Text>}
            {!isExpanded && isValid && (
              <SetsLine
                description={description}
                details={[warmUps, !isStandard && describeTempo(sets)]}
              />
            )}
            {!isExpanded && <FieldError message={errors[0]} />}
          </Column>
        </Touchable>
        {isExpanded && (
          <IconButton
            label={`Options for ${name}`}
            icon={Ellipsis}
            onPress={() => editor.showOptions({ exerciseId: id, selector: 'all' })}
            style={[styles.options, group.length > 1 && styles.lastControl]}
          />
        )}
        {group.length === 1 && <DragHandle />}
      </Row>
      {isExpanded && (
        <Column gap={spacing.sm} style={styles.body}>
          <SetNotes sets={sets} />
          <ExerciseEditor editor={editor} group={group} exercise={exercise} />
        </Column>
      )}
    </>
  );
}

/** Screen readers reorder through Move up and Move down in an exercise's options. */
function DragHandle() {
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={() => {
        haptics.play('light');
        startDrag();
      }}
      style={styles.handle}
    >
      <GripVertical size={sizes.icon} color={colors.textMuted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, borderWidth: 1.5, borderColor: colors.surface },
  expandedCard: { borderColor: colors.accent },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  options: { alignSelf: 'center' },
  lastControl: { marginRight: spacing.md },
  body: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  handle: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
