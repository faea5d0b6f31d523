import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  type ExerciseReference,
  getSavedExerciseKey,
  type SavedExercise,
  savedExerciseSchema,
} from '@fitness/domain/exercises';

import { useStoreWrite } from '@/components/sync';
import { useAccount } from '@/data/account/account-context';
import { useServices } from '@/services/services-context';
import { Button, IconButton } from '@/ui/button';
import { getSaveErrorMessage } from '@/ui/error-message';
import { FieldError } from '@/ui/field-error';
import { Sheet } from '@/ui/sheet';
import { Row } from '@/ui/stack';
import { sizes } from '@/ui/tokens';
import { useConfirmClose } from '@/ui/use-confirm-leave';
import { SavedExerciseFields } from './saved-exercise-fields';

interface SavedExerciseSheetProps {
  /** Omit it to create an exercise. */
  original?: SavedExercise;
  /** The name of a new exercise. */
  initialName?: string;
  /** An exercise that so far exists only in workouts and sessions. The new one replaces it there. */
  unsaved?: ExerciseReference;
  onSaved: (exercise: SavedExercise) => void;
  onDeleted?: () => void;
  /** Also called after `onSaved` and `onDeleted`. */
  onClose: () => void;
}

/** Creates, edits and deletes one of the user's own exercises. */
export function SavedExerciseSheet({
  original,
  initialName = '',
  unsaved,
  onSaved,
  onDeleted,
  onClose,
}: SavedExerciseSheetProps) {
  const { store } = useAccount();
  const writeToStore = useStoreWrite();
  const { device, dialogs, haptics } = useServices();
  const confirmClose = useConfirmClose(onClose);
  const [defaultValues] = useState<SavedExercise>(
    () =>
      original ?? {
        id: device.generateId(),
        name: unsaved?.customName ?? initialName,
        type: 'barbell',
        primaryMuscles: [],
        secondaryMuscles: [],
        ...unsaved?.customTraits,
      },
  );
  const { control, handleSubmit, setError, formState } = useForm<SavedExercise>({
    resolver: zodResolver(savedExerciseSchema),
    defaultValues,
  });
  const { isDirty, errors } = formState;

  const saveExercise = handleSubmit((exercise) => {
    const namesake = store.exercises.findExercise(getSavedExerciseKey(exercise));
    if (namesake !== null && namesake.id !== exercise.id) {
      return setError('name', { type: 'duplicate' }, { shouldFocus: true });
    }
    try {
      if (!store.exercises.saveExercise(exercise, original, unsaved?.customName)) {
        return setError('root', { message: 'This exercise was deleted on another phone.' });
      }
    } catch (error) {
      return setError('root', {
        message: getSaveErrorMessage(error, 'The exercise could not be saved. Try again.'),
      });
    }
    haptics.play('success');
    onSaved(exercise);
    onClose();
  });

  async function confirmDeletion(exercise: SavedExercise): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete exercise?',
      message: `"${exercise.name}" leaves your list. Your workouts and history keep it.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed || !writeToStore(() => store.exercises.removeExercise(exercise))) return;
    onDeleted?.();
    onClose();
  }

  const footer = (
    <>
      <FieldError message={errors.root?.message} />
      <Row>
        {original && (
          <IconButton
            label="Delete exercise"
            icon={Trash}
            variant="destructive"
            size={sizes.button}
            onPress={() => void confirmDeletion(original)}
          />
        )}
        <Button
          label="Save exercise"
          variant="accent"
          isFlexible
          onPress={() => void saveExercise()}
        />
      </Row>
    </>
  );
  return (
    <Sheet
      title={original ? 'Edit exercise' : 'New exercise'}
      footer={footer}
      onClose={() => void confirmClose(isDirty)}
    >
      <SavedExerciseFields control={control} />
    </Sheet>
  );
}
