import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import {
  ENTERED_REP_COUNT_RANGE,
  enteredSetSchema,
  type PlannedSet,
} from '@fitness/domain/sessions';
import { WEIGHT_KG_RANGE } from '@fitness/domain/workouts';

import { useProfile } from '../../data/hooks';
import { Button } from '../../ui/button';
import { formatNumber } from '../../ui/format';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { describeWeightRange, WeightField } from '../../ui/weight-field';

interface SetSheetProps {
  exerciseName: string;
  set: PlannedSet;
  onSubmit: (set: PlannedSet) => void;
  onClose: () => void;
}

/** Edits the reps and the weight of one step. */
export function SetSheet({ exerciseName, set, onSubmit, onClose }: SetSheetProps) {
  const { weightUnit } = useProfile();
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
          <WeightField
            label="Weight"
            unit={weightUnit}
            weightKg={field.value}
            onChange={field.onChange}
            hint="Leave it empty for body weight."
            error={
              fieldState.error &&
              `Enter a weight from ${describeWeightRange(WEIGHT_KG_RANGE, weightUnit)}`
            }
            isOnSurface
          />
        )}
      />
    </Sheet>
  );
}
