import Plus from 'lucide-react-native/icons/plus';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  NAME_LENGTH_RANGE,
  STEP_COUNT_RANGE,
  summarizeWorkout,
  type WorkoutDefinition,
} from '@fitness/domain/workouts';

import { FORMAT_OPTIONS } from '@/features/workouts/formats';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { formatCount, formatDuration } from '@/ui/format';
import { SectionHeader } from '@/ui/section-header';
import { SegmentedControl } from '@/ui/segmented-control';
import { Column } from '@/ui/stack';
import { TextField } from '@/ui/text-field';
import { colors, spacing, withOpacity } from '@/ui/tokens';
import type { EditorControl, EditorValues } from './editor-form';
import { FormatCard } from './format-card';

interface EditorFieldsProps {
  control: EditorControl;
  values: EditorValues;
  previewDefinition: WorkoutDefinition | null;
}

function describeSize(definition: WorkoutDefinition): string {
  const { stepCount, durationSec } = summarizeWorkout(definition);
  const steps = formatCount(stepCount, 'step');
  const duration = formatDuration(durationSec);
  return definition.format === 'amrap'
    ? `${steps} a round · ${duration}`
    : `${steps} · about ${duration}`;
}

/** Everything above the steps. An empty name is an error only after the first attempt to save. */
export function EditorFields({ control, values, previewDefinition }: EditorFieldsProps) {
  const name = useController({ control, name: 'name' });
  const format = useController({ control, name: 'format' });
  const isNameErrorShown =
    name.fieldState.invalid && (name.formState.isSubmitted || values.name.trim() !== '');
  return (
    <Column style={styles.fields}>
      <TextField
        label="Name"
        placeholder="Name your workout"
        enterKeyHint="done"
        value={name.field.value}
        error={
          isNameErrorShown
            ? `Enter a name of ${NAME_LENGTH_RANGE.min} to ${NAME_LENGTH_RANGE.max} characters.`
            : undefined
        }
        onChangeText={name.field.onChange}
      />
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={format.field.value}
        onChange={format.field.onChange}
      />
      <FormatCard control={control} values={values} previewDefinition={previewDefinition} />
      <SectionHeader
        title="Exercises"
        detail={previewDefinition === null ? undefined : describeSize(previewDefinition)}
      />
      <StepCountError control={control} values={values} />
    </Column>
  );
}

function StepCountError({
  control,
  values: { steps },
}: Omit<EditorFieldsProps, 'previewDefinition'>) {
  const { errors, isSubmitted } = useFormState({ control, name: 'steps' });
  const error = errors.steps?.root ?? errors.steps;
  if (error === undefined || (steps.length === 0 && !isSubmitted)) return null;
  const limit = `A workout has ${STEP_COUNT_RANGE.min} to ${STEP_COUNT_RANGE.max} steps.`;
  if (steps.length === 0) return <FieldError message={`Add an exercise. ${limit}`} />;
  if (error.type !== 'custom') return <FieldError message={`Remove an exercise. ${limit}`} />;
  return (
    <FieldError
      message={`This pyramid is too long. ${limit} Lower the peak, raise the step size or remove an exercise.`}
    />
  );
}

export function AddExerciseButton({
  isDisabled,
  onPress,
}: {
  isDisabled: boolean;
  onPress: () => void;
}) {
  return (
    <Button
      label={isDisabled ? `Limit of ${STEP_COUNT_RANGE.max} steps reached` : 'Add exercise'}
      icon={Plus}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.addButton}
    />
  );
}

const styles = StyleSheet.create({
  fields: { marginBottom: spacing.md },
  addButton: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: withOpacity(colors.textMuted, 0.45),
    backgroundColor: 'transparent',
  },
});
