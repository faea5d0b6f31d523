import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { Exercise, LoadType } from '@fitness/domain/exercises';
import {
  ENTERED_REP_COUNT_RANGE,
  ENTERED_SET_DURATION_SEC_RANGE,
  type EnteredSet,
  enteredSetSchema,
} from '@fitness/domain/sessions';

import { LoadField } from '@/features/training/weights/load-field';
import { Button } from '@/ui/button';
import { formatNumber } from '@/ui/format';
import { Sheet } from '@/ui/sheet';
import { Row } from '@/ui/stack';
import { Stepper } from '@/ui/stepper';

const DURATION_INCREMENT_SEC = 5;

const WEIGHT_HINTS: Record<LoadType, string | undefined> = {
  external: undefined,
  bodyweight: 'What you add. Leave it empty for body weight.',
  assistance: 'The assistance. Less is harder.',
};

interface SetFormSheetProps {
  title: string;
  exercise: Exercise;
  set: EnteredSet;
  isWeightFocused?: boolean;
  onSubmit: (set: EnteredSet) => void;
  /** Adds a main button that saves and logs the set. */
  onLog?: (set: EnteredSet) => void;
  onClose: () => void;
  /** Further fields. */
  children?: ReactNode;
}

/** Edits the time, the reps and the weight of one set. */
export function SetFormSheet(props: SetFormSheetProps) {
  const { title, exercise, set, isWeightFocused, onSubmit, onLog, onClose } = props;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(enteredSetSchema),
    defaultValues: set,
  });

  return (
    <Sheet
      title={title}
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
      {set.durationSec !== undefined && (
        <Controller
          control={control}
          name="durationSec"
          render={({ field, fieldState }) => (
            <Stepper
              label="Seconds"
              range={ENTERED_SET_DURATION_SEC_RANGE}
              increment={DURATION_INCREMENT_SEC}
              value={field.value ?? 0}
              onChange={field.onChange}
              error={
                fieldState.error &&
                `Enter a whole number from 0 to ${formatNumber(ENTERED_SET_DURATION_SEC_RANGE.max)}`
              }
            />
          )}
        />
      )}
      {exercise.hasReps && (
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
      )}
      <Controller
        control={control}
        name="weightKg"
        render={({ field, fieldState }) => (
          <LoadField
            initialWeightKg={set.weightKg}
            equipment={exercise.equipment}
            autoFocus={isWeightFocused}
            onChange={field.onChange}
            hint={WEIGHT_HINTS[exercise.loadType]}
            isInvalid={fieldState.invalid}
          />
        )}
      />
      {props.children}
    </Sheet>
  );
}
