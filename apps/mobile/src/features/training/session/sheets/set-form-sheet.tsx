import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  ENTERED_REP_COUNT_RANGE,
  enteredSetSchema,
  type PlannedSet,
} from '@fitness/domain/sessions';

import { Button } from '@/ui/button';
import { formatNumber } from '@/ui/format';
import { Sheet } from '@/ui/sheet';
import { Row } from '@/ui/stack';
import { Stepper } from '@/ui/stepper';
import { LoadField } from './load-field';

interface SetSheetProps {
  exerciseName: string;
  set: PlannedSet;
  /** What the buttons beside the weight add or remove, in the user's unit. */
  weightStep?: number;
  isWeightFocused?: boolean;
  onSubmit: (set: PlannedSet) => void;
  /** Adds a main button that saves and logs the set. */
  onLog?: (set: PlannedSet) => void;
  onClose: () => void;
  /** Further fields. */
  children?: ReactNode;
}

/** Edits the reps and the weight of one step. */
export function SetSheet(props: SetSheetProps) {
  const { exerciseName, set, weightStep, isWeightFocused, onSubmit, onLog, onClose } = props;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(enteredSetSchema),
    defaultValues: set,
  });

  return (
    <Sheet
      title={exerciseName}
      onClose={onClose}
      footer={
        <Row gap={10}>
          <Button
            label="Save"
            variant={onLog ? 'secondary' : 'accent'}
            isFlexible
            onPress={() => void handleSubmit((values) => onSubmit(values))()}
          />
          {onLog && (
            <Button
              label="Log set"
              variant="accent"
              isFlexible
              onPress={() => void handleSubmit((values) => onLog(values))()}
            />
          )}
        </Row>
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
            initialWeightKg={set.weightKg}
            weightStep={weightStep}
            autoFocus={isWeightFocused}
            onChange={field.onChange}
            hint="Leave it empty for body weight."
            isInvalid={fieldState.invalid}
          />
        )}
      />
      {props.children}
    </Sheet>
  );
}
