import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import {
  ENTERED_REP_COUNT_RANGE,
  enteredSetSchema,
  type PlannedSet,
} from '@fitness/domain/sessions';

import { Button } from '@/ui/button';
import { formatNumber } from '@/ui/format';
import { Sheet } from '@/ui/sheet';
import { Stepper } from '@/ui/stepper';
import { LoadField } from './load-field';

interface SetSheetProps {
  exerciseName: string;
  set: PlannedSet;
  onSubmit: (set: PlannedSet) => void;
  onClose: () => void;
}

/** Edits the reps and the weight of one step. */
export function SetSheet({ exerciseName, set, onSubmit, onClose }: SetSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(enteredSetSchema),
    defaultValues: set,
  });

  return (
    <Sheet
      title={exerciseName}
      onClose={onClose}
      footer={
        <Button
          label="Save"
          variant="accent"
          onPress={() => void handleSubmit((values) => onSubmit(values))()}
        />
      }
    >
      <Controller
        control={control}
        name="repCount"
        render={({ field, fieldState }) => (
          <Stepper
            label="Reps"
            range={ENTERED_REP_COUNT_RANGE}
            value={field.value}
            onChange={field.onChange}
            error={
              fieldState.error &&
              `Enter a whole number from 0 to ${formatNumber(ENTERED_REP_COUNT_RANGE.max)}`
            }
          />
        )}
      />
      <Controller
        control={control}
        name="weightKg"
        render={({ field, fieldState }) => (
          <LoadField
            weightKg={field.value}
            onChange={field.onChange}
            hint="Leave it empty for body weight."
            isInvalid={fieldState.invalid}
          />
        )}
      />
    </Sheet>
  );
}
