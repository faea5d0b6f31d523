import Flame from 'lucide-react-native/icons/flame';
import Link2 from 'lucide-react-native/icons/link-2';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Unlink2 from 'lucide-react-native/icons/unlink-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getExerciseName } from '@fitness/domain/exercises';
import {
  addWarmUpSet,
  changeRoundCount,
  type DraftExercise,
  type DraftGroup,
  getMainSet,
  getRoundCount,
  linkWithNextGroup,
  listWarmUpSets,
  listWorkingSets,
  resizeWorkingSets,
  unlinkExercise,
} from '@fitness/domain/workouts';

import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { FieldError } from '@/ui/field-error';
import { formatCount } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { colors, spacing } from '@/ui/tokens';
import { listSetErrors } from './set-fields';
import { SetInputs } from './set-inputs';
import { SetTable } from './set-table';
import type { DraftEditor } from './use-draft-editor';
import { ValueInput } from './value-input';

interface ExerciseEditorProps {
  editor: DraftEditor;
  group: DraftGroup;
  exercise: DraftExercise;
}

/** The inputs of an expanded exercise card: one value for all working sets, or one for each. */
export function ExerciseEditor({ editor, group, exercise }: ExerciseEditorProps) {
  const { context } = editor;
  const { id } = exercise;
  const [hasEverySet, setHasEverySet] = useState(false);
  const isStandard = context.format === 'standard';
  const isTableShown = isStandard && hasEverySet;
  const warmUpCount = listWarmUpSets(exercise).length;
  const countLabel = group.length > 1 ? 'Rounds' : 'Sets';

  function applyRoundCount(roundCount: number | null): void {
    if (roundCount !== null && Number.isInteger(roundCount) && roundCount > 0)
      editor.updateDraft((draft) => changeRoundCount(draft, id, roundCount));
  }

  function addSet(): void {
    editor.updateExercise(id, (current) =>
      resizeWorkingSets(current, listWorkingSets(current).length + 1),
    );
  }

  return (
    <Column gap={6}>
      {!isTableShown && (
        <Row gap={spacing.sm} align="stretch">
          {isStandard && (
            <ValueInput
              label={countLabel}
              heading={countLabel}
              kind="integer"
              values={[getRoundCount(group)]}
              maxLength={2}
              onChange={applyRoundCount}
            />
          )}
          <SetInputs
            exercise={exercise}
            selector="working"
            context={context}
            onUpdate={(updateSet) => editor.updateSets(id, 'working', updateSet)}
            onShowOptions={() => editor.showOptions({ exerciseId: id, selector: 'all' })}
          />
        </Row>
      )}
      {isStandard && (
        <SetTable
          exercise={exercise}
          hasEverySet={hasEverySet}
          context={context}
          onUpdateSet={(setIndex, updateSet) => editor.updateSets(id, setIndex, updateSet)}
          onShowOptions={(setIndex) => editor.showOptions({ exerciseId: id, selector: setIndex })}
        />
      )}
      {listSetErrors(exercise.sets, context.weightUnit).map((message) => (
        <FieldError key={message} message={message} />
      ))}
      {isTableShown && (
        <Button label="Add set" icon={Plus} variant="plain" isCompact onPress={addSet} />
      )}
      {isStandard && (
        <View style={styles.chips}>
          <Chip
            label={warmUpCount === 0 ? 'Warm-up' : formatCount(warmUpCount, 'warm-up')}
            accessibilityLabel="Add a warm-up set"
            icon={Flame}
            iconColor={colors.warning}
            onPress={() =>
              editor.updateExercise(id, (current) => addWarmUpSet(current, context.weightUnit))
            }
          />
          <SupersetChips editor={editor} group={group} exercise={exercise} />
          <Chip
            label="Each set"
            icon={List}
            isSelected={hasEverySet}
            onPress={() => setHasEverySet(!hasEverySet)}
          />
        </View>
      )}
    </Column>
  );
}

/** Links with the next exercise. The last exercise of the workout links with the previous one. */
function SupersetChips({ editor, group, exercise }: ExerciseEditorProps) {
  const groupIndex = editor.groups.indexOf(group);
  const isLinked = group.length > 1;
  const next = editor.groups[groupIndex + 1]?.[0];
  const previous = isLinked ? undefined : editor.groups[groupIndex - 1]?.at(-1);
  const partner = next ?? previous;
  const linkLabel = isLinked ? 'Circuit' : 'Superset';
  return (
    <>
      {isLinked && (
        <Chip
          label="Unlink"
          icon={Unlink2}
          iconColor={colors.game}
          onPress={() => editor.updateDraft((draft) => unlinkExercise(draft, exercise.id))}
        />
      )}
      {partner !== undefined && (
        <Chip
          label={linkLabel}
          accessibilityLabel={`${linkLabel} with ${getExerciseName(getMainSet(partner))}`}
          icon={Link2}
          iconColor={colors.game}
          onPress={() => {
            const firstId = partner === next ? exercise.id : partner.id;
            editor.updateDraft((draft) => linkWithNextGroup(draft, firstId));
            editor.expandExercise(next?.id ?? exercise.id);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
