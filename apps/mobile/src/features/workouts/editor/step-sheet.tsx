import { zodResolver } from '@hookform/resolvers/zod';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  type ExerciseReference,
  getExerciseName,
  isCameraCounted,
} from '@fitness/domain/exercises';
import {
  changeExercise,
  type Step,
  stepSchema,
  type WorkoutFormat,
} from '@fitness/domain/workouts';

import { ExerciseIllustration, ExerciseList } from '@/components/exercises';
import { FORMAT_COLORS } from '@/features/workouts/formats';
import { useServices } from '@/services/services-context';
import { Button, IconButton } from '@/ui/button';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, sizes, spacing } from '@/ui/tokens';
import { DISCARD_CHANGES_CONFIRMATION } from '@/ui/use-confirm-leave';
import { StepFields } from './step-fields';

interface StepSheetProps {
  step: Step;
  stepNumber: number;
  format: WorkoutFormat;
  /** Receives what replaces the step: the edited step, two copies of it, or nothing. */
  onReplace: (steps: Step[]) => void;
  onClose: () => void;
}

export function StepSheet({ step, stepNumber, format, onReplace, onClose }: StepSheetProps) {
  const { dialogs } = useServices();
  const [isChoosingExercise, setIsChoosingExercise] = useState(false);
  const form = useForm<Step>({
    // The raw values keep the fields that a newer release has added to the step.
    resolver: zodResolver(stepSchema, undefined, { raw: true }),
    defaultValues: step,
    mode: 'onChange',
  });
  const { isDirty } = form.formState;
  const editedStep = useWatch({ control: form.control, compute: (values: Step) => values });
  const applyStep = form.handleSubmit((validStep) => onReplace([validStep]));
  const duplicateStep = form.handleSubmit((validStep) => onReplace([validStep, validStep]));

  async function confirmClose(): Promise<void> {
    if (!isDirty || (await dialogs.confirm(DISCARD_CHANGES_CONFIRMATION))) onClose();
  }

  function selectExercise(reference: ExerciseReference): void {
    form.reset(changeExercise(editedStep, reference), { keepDefaultValues: true });
    setIsChoosingExercise(false);
  }

  if (isChoosingExercise) {
    return (
      <Sheet title="Change exercise" isFullHeight onClose={() => setIsChoosingExercise(false)}>
        <ExerciseList isOnSurface isCustomAllowed onSelect={selectExercise} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`Step ${stepNumber}`}
      onClose={() => void confirmClose()}
      footer={
        <Row gap={spacing.sm}>
          <IconButton
            label="Remove step"
            icon={Trash2}
            variant="destructive"
            size={sizes.button}
            onPress={() => onReplace([])}
          />
          <IconButton
            label="Duplicate step"
            icon={Copy}
            size={sizes.button}
            onPress={() => void duplicateStep()}
          />
          <Button label="Done" variant="accent" isFlexible onPress={() => void applyStep()} />
        </Row>
      }
    >
      <ListGroup isOnSurface>
        <ListRow
          title={getExerciseName(editedStep)}
          subtitle={isCameraCounted(editedStep) ? 'Camera counts' : 'Runs on a timer'}
          leading={
            <ExerciseIllustration
              exercise={editedStep}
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
          onPress={() => setIsChoosingExercise(true)}
        />
      </ListGroup>
      <StepFields form={form} format={format} />
    </Sheet>
  );
}
