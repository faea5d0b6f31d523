import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Load } from '@fitness/domain/weights';
import { weightKgSchema } from '@fitness/domain/workouts';

import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Row } from '@/ui/stack';
import { LoadField } from './load-field';

const formSchema = z.object({ weightKg: weightKgSchema.nullable().pipe(weightKgSchema) });

interface WeightEntrySheetProps {
  load: Load | null;
  exerciseName: string;
  /** Receives null when the user removes the weight. */
  onSubmit: (load: Load | null) => void;
  onClose: () => void;
}

export function WeightEntrySheet({ load, exerciseName, onSubmit, onClose }: WeightEntrySheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { weightKg: load?.weightKg ?? null },
  });
  const submitForm = () =>
    void handleSubmit(({ weightKg }) => onSubmit({ weightKg, scannedCode: null }))();

  return (
    <Sheet
      title="Enter weight"
      onClose={onClose}
      footer={
        <Row gap={10}>
          {load && <Button label="No weight" isFlexible onPress={() => onSubmit(null)} />}
          <Button label="Save" variant="accent" isFlexible onPress={submitForm} />
        </Row>
      }
    >
      <Controller
        control={control}
        name="weightKg"
        render={({ field, fieldState }) => (
          <LoadField
            initialWeightKg={load?.weightKg ?? null}
            onChange={field.onChange}
            onSubmitEditing={submitForm}
            hint={`The total you lift in each rep of ${exerciseName}.`}
            isInvalid={fieldState.invalid}
            autoFocus
          />
        )}
      />
    </Sheet>
  );
}
