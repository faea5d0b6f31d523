import Plus from 'lucide-react-native/icons/plus';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  computePyramidLevels,
  isScalableStep,
  pyramidSettingsSchema,
  STEP_COUNT_RANGE,
  type WorkoutDefinition,
} from '@fitness/domain/workouts';

import { FORMAT_OPTIONS } from '@/features/workouts/formats';
import { LevelCard } from '@/features/workouts/level-card';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { SegmentedControl } from '@/ui/segmented-control';
import { Column } from '@/ui/stack';
import { colors, spacing, withOpacity } from '@/ui/tokens';
import type { EditorControl, EditorValues } from './editor-form';
import { EditorHero } from './editor-hero';
import { FormatCard } from './format-card';
import type { DraftEditor } from './use-draft-editor';

interface FieldsProps {
  control: EditorControl;
  editor: DraftEditor;
}

interface HeaderFieldsProps extends FieldsProps {
  values: EditorValues;
  previewDefinition: WorkoutDefinition | null;
}

/** Everything above the exercises. */
export function HeaderFields({ control, editor, values, previewDefinition }: HeaderFieldsProps) {
  const format = useController({ control, name: 'format' });
  return (
    <Column style={styles.header}>
      <EditorHero control={control} editor={editor} previewDefinition={previewDefinition} />
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={format.field.value}
        onChange={format.field.onChange}
      />
      {(values.format !== 'standard' || editor.steps.length === 0) && (
        <FormatCard
          control={control}
          values={values}
          steps={editor.steps}
          previewDefinition={previewDefinition}
        />
      )}
    </Column>
  );
}

/** Everything below the exercises. */
export function FooterFields({
  control,
  editor: { steps, context },
  onAddExercises,
}: FieldsProps & { onAddExercises: () => void }) {
  const levelScale = useController({ control, name: 'levelScale' });
  const isFull = steps.length >= STEP_COUNT_RANGE.max;
  return (
    <Column>
      <Button
        label={isFull ? `Limit of ${STEP_COUNT_RANGE.max} sets reached` : 'Add exercises'}
        icon={Plus}
        isDisabled={isFull}
        onPress={onAddExercises}
        style={styles.addButton}
      />
      {context.format !== 'tabata' && steps.some(isScalableStep) && (
        <LevelCard levelScale={levelScale.field.value} onChange={levelScale.field.onChange} />
      )}
    </Column>
  );
}

interface StepCountErrorProps {
  control: EditorControl;
  values: EditorValues;
  stepCount: number;
}

/** A workout without steps is an error only after Save. */
export function StepCountError({ control, values, stepCount }: StepCountErrorProps) {
  const { isSubmitted } = useFormState({ control });
  const { min, max } = STEP_COUNT_RANGE;
  const limit = `A workout has ${min} to ${max} sets.`;
  if (stepCount === 0)
    return <FieldError message={isSubmitted ? `Add an exercise. ${limit}` : undefined} />;
  if (stepCount > max) return <FieldError message={`${limit} This one has ${stepCount}.`} />;
  const pyramid = pyramidSettingsSchema.safeParse(values.pyramid).data;
  if (values.format !== 'pyramid' || pyramid === undefined) return null;
  return computePyramidLevels(pyramid).length * stepCount > max ? (
    <FieldError
      message={`This pyramid is too long. ${limit} Lower the peak, raise the step size or remove an exercise.`}
    />
  ) : null;
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  addButton: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: withOpacity(colors.textMuted, 0.45),
    backgroundColor: 'transparent',
  },
});
