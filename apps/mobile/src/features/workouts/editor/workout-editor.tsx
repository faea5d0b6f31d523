import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { type FieldErrors, useFieldArray } from 'react-hook-form';
import { type FlatList, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import {
  createDefaultStep,
  type Step,
  STEP_COUNT_RANGE,
  type Workout,
  type WorkoutDefinition,
} from '@fitness/domain/workouts';

import { ExercisePicker } from '@/components/exercises';
import { useAccount } from '@/data/account/account-context';
import { useSaveWorkout } from '@/features/workouts/use-save-workout';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { NavigationHeader } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
import { ScreenFrame, SCROLL_DEFAULTS } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { useShowToast } from '@/ui/toast';
import { useConfirmLeave } from '@/ui/use-confirm-leave';
import { AddExerciseButton, EditorFields } from './editor-fields';
import { useEditorForm } from './editor-form';
import { EditorStepRow } from './editor-step-row';
import { StepSheet } from './step-sheet';

interface WorkoutEditorProps {
  initialWorkout: Workout;
  isNew: boolean;
}

export function WorkoutEditor({ initialWorkout, isNew }: WorkoutEditorProps) {
  const { store } = useAccount();
  const { device, haptics, network } = useServices();
  const showToast = useShowToast();
  const saveWorkout = useSaveWorkout();
  const { form, values, previewDefinition } = useEditorForm(initialWorkout);
  const stepArray = useFieldArray({ control: form.control, name: 'steps' });
  const allowLeave = useConfirmLeave(form.formState.isDirty);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [openStepIndex, setOpenStepIndex] = useState<number | null>(null);
  const listRef = useRef<FlatList<(typeof stepArray.fields)[number]>>(null);
  // A vertical pan leaves horizontal swipes to the navigator's back gesture.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);
  const openStep = openStepIndex === null ? undefined : values.steps[openStepIndex];

  function finishEditing(definition: WorkoutDefinition, isPublic: boolean): void {
    // The form's own steps keep the fields that a newer release has added to them.
    const workout = { ...initialWorkout, ...definition, steps: values.steps, isPublic };
    const isNewlyShared = isPublic && !initialWorkout.isPublic;
    if (!isNew && store.get('workouts', workout.id) === null) {
      return saveAsCopy({ ...workout, id: device.generateId(), isPublic: isNewlyShared });
    }
    if (!saveWorkout(workout, isNew ? undefined : initialWorkout)) return;
    const sharingMessage = network.isOnline()
      ? 'Workout saved and shared'
      : 'Workout saved. It will be shared when you are online.';
    confirmSave(isNewlyShared ? sharingMessage : 'Workout saved');
    if (isNew) router.replace(`/workouts/${workout.id}`);
    else navigateBack();
  }

  /** Keeps the edits of a workout that another phone has deleted, without undoing the deletion. */
  function saveAsCopy(copy: Workout): void {
    if (!saveWorkout(copy)) return;
    confirmSave('Saved as a new workout. The original was deleted on another phone.');
    router.dismissTo('/workouts');
  }

  function confirmSave(message: string): void {
    haptics.play('success');
    showToast(message);
    allowLeave();
  }

  function revealErrors(errors: FieldErrors): void {
    haptics.play('warning');
    const list = listRef.current;
    if (Object.keys(errors).some((field) => field !== 'steps')) list?.scrollToOffset({ offset: 0 });
    else if (values.steps.length === 0) list?.scrollToEnd();
    else list?.scrollToIndex({ index: 0, viewPosition: 1 });
  }

  function submitWorkout(isPublic: boolean): void {
    void form.handleSubmit((definition) => finishEditing(definition, isPublic), revealErrors)();
  }

  function replaceStep(stepIndex: number, newSteps: Step[]): void {
    stepArray.replace(
      values.steps.flatMap((step, index) => (index === stepIndex ? newSteps : step)),
    );
    setOpenStepIndex(null);
  }

  return (
    <ScreenFrame
      header={<NavigationHeader title={isNew ? 'New workout' : 'Edit workout'} />}
      footer={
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
      }
    >
      <ReorderableList
        {...SCROLL_DEFAULTS}
        ref={listRef}
        contentContainerStyle={[SCROLL_DEFAULTS.contentContainerStyle, styles.listContent]}
        data={stepArray.fields}
        keyExtractor={(field) => field.id}
        panGesture={panGesture}
        onScrollToIndexFailed={() => listRef.current?.scrollToEnd()}
        onReorder={({ from, to }) => stepArray.move(from, to)}
        renderItem={({ item, index }) => (
          <EditorStepRow
            step={item}
            index={index}
            stepCount={stepArray.fields.length}
            format={values.format}
            onPress={() => setOpenStepIndex(index)}
            onMove={(toIndex) => stepArray.move(index, toIndex)}
          />
        )}
        ListHeaderComponent={
          <EditorFields
            control={form.control}
            values={values}
            previewDefinition={previewDefinition}
          />
        }
        ListFooterComponent={
          <AddExerciseButton
            isDisabled={values.steps.length >= STEP_COUNT_RANGE.max}
            onPress={() => setIsPickerVisible(true)}
          />
        }
      />
      <ExercisePicker
        isVisible={isPickerVisible}
        isCustomAllowed
        onSelect={(reference) => stepArray.append(createDefaultStep(reference))}
        onClose={() => setIsPickerVisible(false)}
      />
      {openStepIndex !== null && openStep !== undefined && (
        <StepSheet
          step={openStep}
          stepNumber={openStepIndex + 1}
          format={values.format}
          onReplace={(newSteps) => replaceStep(openStepIndex, newSteps)}
          onClose={() => setOpenStepIndex(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // The list measures its rows to move them, so each row includes its own margin.
  listContent: { gap: 0 },
});
