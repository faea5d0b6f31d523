import { useMemo, useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { type FlatList, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import type { ExerciseReference } from '@fitness/domain/exercises';
import {
  addExercises,
  type DraftExercise,
  type DraftGroup,
  getNextExerciseId,
  moveGroup,
  type Workout,
} from '@fitness/domain/workouts';

import { MultiExercisePicker } from '@/components/exercises';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { NavigationHeader } from '@/ui/header';
import { ScreenFrame, SCROLL_DEFAULTS } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { useConfirmLeave } from '@/ui/use-confirm-leave';
import { FooterFields, HeaderFields, StepCountError } from './editor-fields';
import { useEditorForm } from './editor-form';
import { GroupCard } from './group-card';
import { OptionsSheet } from './options-sheet';
import { listSetErrors } from './set-fields';
import { useFinishEditing } from './use-finish-editing';

interface WorkoutEditorProps {
  initialWorkout: Workout;
  isNew: boolean;
}

export function WorkoutEditor({ initialWorkout, isNew }: WorkoutEditorProps) {
  const { haptics } = useServices();
  const { form, values, editor, previewDefinition } = useEditorForm(initialWorkout);
  const { groups, steps } = editor;
  const allowLeave = useConfirmLeave(form.formState.isDirty || editor.isDirty);
  const finishEditing = useFinishEditing({ initialWorkout, isNew, allowLeave });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const listRef = useRef<FlatList<DraftGroup>>(null);
  // A vertical pan leaves horizontal swipes to the navigator's back gesture.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);

  function revealErrors(errors: FieldErrors): void {
    haptics.play('warning');
    if (Object.keys(errors).some((field) => field !== 'steps'))
      return listRef.current?.scrollToOffset({ offset: 0 });
    const isInvalid = ({ sets }: DraftExercise) =>
      listSetErrors(sets, editor.context.weightUnit).length > 0;
    const invalidExercise = groups.flat().find(isInvalid);
    if (invalidExercise === undefined) return;
    editor.expandExercise(invalidExercise.id);
    const index = groups.findIndex((group) => group.includes(invalidExercise));
    listRef.current?.scrollToIndex({ index });
  }

  function submitWorkout(isPublic: boolean): void {
    void form.handleSubmit(
      // The draft's own steps keep the fields that a newer release has added to them.
      (definition) => finishEditing({ ...initialWorkout, ...definition, steps, isPublic }),
      revealErrors,
    )();
  }

  function appendExercises(references: ExerciseReference[]): void {
    editor.expandExercise(getNextExerciseId(groups));
    editor.updateDraft((draft) => addExercises(draft, references, values.format));
  }

  return (
    <ScreenFrame
      header={<NavigationHeader title={isNew ? 'New workout' : 'Edit workout'} />}
      footer={
        <>
          <StepCountError control={form.control} values={values} stepCount={steps.length} />
          <Row gap={10}>
            {!initialWorkout.isPublic && (
              <Button label="Save & Share" isFlexible onPress={() => submitWorkout(true)} />
            )}
            <Button
              label="Save"
              variant="accent"
              isFlexible
              onPress={() => submitWorkout(initialWorkout.isPublic)}
            />
          </Row>
        </>
      }
    >
      <ReorderableList
        {...SCROLL_DEFAULTS}
        ref={listRef}
        contentContainerStyle={[SCROLL_DEFAULTS.contentContainerStyle, styles.listContent]}
        data={groups}
        keyExtractor={(group) => String(Math.min(...group.map(({ id }) => id)))}
        panGesture={panGesture}
        onScrollToIndexFailed={() => listRef.current?.scrollToEnd()}
        onReorder={({ from, to }) =>
          editor.updateDraft((draft) => moveGroup(draft, values.format, from, to))
        }
        renderItem={({ item }) => <GroupCard editor={editor} group={item} />}
        ListHeaderComponent={
          <HeaderFields
            control={form.control}
            editor={editor}
            values={values}
            previewDefinition={previewDefinition}
          />
        }
        ListFooterComponent={
          <FooterFields
            control={form.control}
            editor={editor}
            onAddExercises={() => setIsPickerVisible(true)}
          />
        }
      />
      {isPickerVisible && (
        <MultiExercisePicker onSelect={appendExercises} onClose={() => setIsPickerVisible(false)} />
      )}
      <OptionsSheet editor={editor} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // The list measures its rows to move them, so each row includes its own margin.
  listContent: { gap: 0 },
});
