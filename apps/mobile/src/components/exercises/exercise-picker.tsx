import { useState } from 'react';

import { type ExerciseReference, getExerciseKey } from '@fitness/domain/exercises';

import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { ExerciseList, type ExerciseListProps } from './exercise-list';

interface ExercisePickerProps extends Pick<
  ExerciseListProps,
  'onSelect' | 'isCameraCountedOnly' | 'isCustomAllowed' | 'replaced'
> {
  isVisible: boolean;
  /** Also called after a selection. */
  onClose: () => void;
}

export function ExercisePicker({
  isVisible,
  onClose,
  onSelect,
  ...listProps
}: ExercisePickerProps) {
  if (!isVisible) return null;
  return (
    <Sheet title="Choose exercise" isFullHeight onClose={onClose}>
      <ExerciseList
        {...listProps}
        isOnSurface
        onSelect={(reference) => {
          onSelect(reference);
          onClose();
        }}
      />
    </Sheet>
  );
}

interface MultiExercisePickerProps {
  /** Receives the exercises in the order of their selection. */
  onSelect: (references: ExerciseReference[]) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A sheet that selects several exercises at once. It is open while it is mounted. */
export function MultiExercisePicker({ onSelect, onClose }: MultiExercisePickerProps) {
  const [selection, setSelection] = useState<ExerciseReference[]>([]);

  function toggleExercise(reference: ExerciseReference): void {
    setSelection((current) => {
      const others = current.filter((item) => getExerciseKey(item) !== getExerciseKey(reference));
      return others.length < current.length ? others : [...current, reference];
    });
  }

  function updateSelection(previousKey: string, reference: ExerciseReference | null): void {
    setSelection((current) =>
      current.flatMap((item) => (getExerciseKey(item) === previousKey ? (reference ?? []) : item)),
    );
  }

  const footer = selection.length > 0 && (
    <Button
      label={selection.length === 1 ? 'Add 1 exercise' : `Add ${selection.length} exercises`}
      variant="accent"
      onPress={() => {
        onSelect(selection);
        onClose();
      }}
    />
  );
  return (
    <Sheet title="Add exercises" isFullHeight footer={footer} onClose={onClose}>
      <ExerciseList
        isOnSurface
        isCustomAllowed
        selectedKeys={selection.map(getExerciseKey)}
        onSelect={toggleExercise}
        onSavedExerciseChange={updateSelection}
      />
    </Sheet>
  );
}
