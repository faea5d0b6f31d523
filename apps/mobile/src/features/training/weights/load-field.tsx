import type { ComponentProps } from 'react';

import { WEIGHT_KG_RANGE } from '@fitness/domain/workouts';

import { useProfile } from '@/data/hooks';
import { describeWeightRange, WeightField } from '@/ui/weight-field';

type LoadFieldProps = Omit<ComponentProps<typeof WeightField>, 'label' | 'unit' | 'error'> & {
  isInvalid: boolean;
};

/** The weight field of a sheet, in the user's unit. */
export function LoadField({ isInvalid, ...props }: LoadFieldProps) {
  const { weightUnit } = useProfile();
  const error = `Enter a weight from ${describeWeightRange(WEIGHT_KG_RANGE, weightUnit)}`;
  return (
    <WeightField
      {...props}
      label="Weight"
      unit={weightUnit}
      error={isInvalid ? error : undefined}
      isOnSurface
    />
  );
}
