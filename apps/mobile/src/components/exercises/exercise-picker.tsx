import { Sheet } from '@/ui/sheet';
import { ExerciseList, type ExerciseListProps } from './exercise-list';

interface ExercisePickerProps extends Omit<ExerciseListProps, 'isOnSurface'> {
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
