import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flame from 'lucide-react-native/icons/flame';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { getExerciseName, isCameraCounted } from '@fitness/domain/exercises';
import {
  changeExercise,
  type DraftExercise,
  type DraftGroup,
  getMainSet,
  moveGroup,
  moveWithinGroup,
  removeExercise,
  removeSet,
  selectSets,
  toggleWarmUp,
} from '@fitness/domain/workouts';

import { ExerciseIllustration, ExercisePicker } from '@/components/exercises';
import { FORMAT_COLORS } from '@/features/workouts/formats';
import { Button, IconButton } from '@/ui/button';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, sizes, spacing } from '@/ui/tokens';
import { SetOptions } from './set-options';
import { getSetName } from './set-table';
import type { DraftEditor } from './use-draft-editor';

interface SheetProps {
  editor: DraftEditor;
  exercise: DraftExercise;
}

/** The options of an exercise or of one of its sets. A change applies to the editor at once. */
export function OptionsSheet({ editor }: { editor: DraftEditor }) {
  const { groups, optionsTarget } = editor;
  const isTarget = ({ id }: DraftExercise) => id === optionsTarget?.exerciseId;
  const group = groups.find((exercises) => exercises.some(isTarget));
  const exercise = group?.find(isTarget);
  if (optionsTarget === null || group === undefined || exercise === undefined) return null;
  return optionsTarget.selector === 'all' ? (
    <ExerciseSheet editor={editor} group={group} exercise={exercise} />
  ) : (
    <SetSheet editor={editor} exercise={exercise} setIndex={optionsTarget.selector} />
  );
}

function ExerciseSheet({ editor, group, exercise }: SheetProps & { group: DraftGroup }) {
  const { id } = exercise;
  const { format } = editor.context;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const mainSet = getMainSet(exercise);
  const closeSheet = () => editor.showOptions(null);

  /** Moves the exercise within its superset, and from the superset's edge moves all of it. */
  function renderMoveButton(offset: -1 | 1) {
    const toIndex = group.indexOf(exercise) + offset;
    const groupIndex = editor.groups.indexOf(group);
    const isWithinGroup = group[toIndex] !== undefined;
    return (
      <IconButton
        label={offset === -1 ? 'Move up' : 'Move down'}
        icon={offset === -1 ? ArrowUp : ArrowDown}
        size={sizes.button}
        isDisabled={!isWithinGroup && editor.groups[groupIndex + offset] === undefined}
        onPress={() => {
          editor.updateDraft((draft) =>
            isWithinGroup
              ? moveWithinGroup(draft, id, toIndex)
              : moveGroup(draft, format, groupIndex, groupIndex + offset),
          );
          closeSheet();
        }}
      />
    );
  }

  return (
    <>
      <Sheet
        title="Exercise options"
        onClose={closeSheet}
        footer={
          <Row gap={spacing.sm}>
            <RemoveButton
              label="Remove exercise"
              onPress={() => {
                closeSheet();
                editor.updateDraft((draft) => removeExercise(draft, id));
              }}
            />
            {renderMoveButton(-1)}
            {renderMoveButton(1)}
            <Button label="Done" variant="accent" isFlexible onPress={closeSheet} />
          </Row>
        }
      >
        <ListGroup isOnSurface>
          <ListRow
            title={getExerciseName(mainSet)}
            subtitle={isCameraCounted(mainSet) ? 'Camera counts' : 'You log it with a tap'}
            accessibilityLabel="Change exercise"
            leading={
              <ExerciseIllustration
                exercise={mainSet}
                size={56}
                color={FORMAT_COLORS[format]}
                isAnimated
              />
            }
            trailing={
              <Text variant="captionStrong" color={colors.accent}>
                Change
              </Text>
            }
            onPress={() => setIsPickerVisible(true)}
          />
        </ListGroup>
        <SetOptions
          sets={exercise.sets}
          format={format}
          onUpdate={(updateSet) => editor.updateSets(id, 'all', updateSet)}
        />
      </Sheet>
      <ExercisePicker
        isVisible={isPickerVisible}
        isCustomAllowed
        replaced={exercise.sets[0]}
        onSelect={(reference) =>
          editor.updateSets(id, 'all', (step) => changeExercise(step, reference))
        }
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

function SetSheet({ editor, exercise, setIndex }: SheetProps & { setIndex: number }) {
  const { id } = exercise;
  const closeSheet = () => editor.showOptions(null);
  return (
    <Sheet
      title={`${getExerciseName(getMainSet(exercise))} · ${getSetName(exercise, setIndex)}`}
      onClose={closeSheet}
      footer={
        <Row gap={spacing.sm}>
          {exercise.sets.length > 1 && (
            <RemoveButton
              label="Remove set"
              onPress={() => {
                closeSheet();
                editor.updateExercise(id, (current) => removeSet(current, setIndex));
              }}
            />
          )}
          <Button label="Done" variant="accent" isFlexible onPress={closeSheet} />
        </Row>
      }
    >
      <SetOptions
        sets={selectSets(exercise, setIndex)}
        format={editor.context.format}
        onUpdate={(updateSet) => editor.updateSets(id, setIndex, updateSet)}
      />
      <ListGroup isOnSurface>
        <ListRow
          title={exercise.sets[setIndex]?.isWarmUp ? 'Make it a working set' : 'Make it a warm-up'}
          icon={Flame}
          iconColor={colors.warning}
          trailing={false}
          onPress={() => {
            closeSheet();
            editor.updateSets(id, setIndex, toggleWarmUp);
          }}
        />
      </ListGroup>
    </Sheet>
  );
}

function RemoveButton(props: { label: string; onPress: () => void }) {
  return <IconButton {...props} icon={Trash2} variant="destructive" size={sizes.button} />;
}
