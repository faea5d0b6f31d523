import {
  convertFromKilograms,
  convertToDisplayWeight,
  convertToKilograms,
  type NumberRange,
  type WeightUnit,
} from '@fitness/domain/common';

import { formatNumber } from './format';
import { NumberField, type NumberFieldProps } from './number-field';

interface WeightFieldProps extends Omit<NumberFieldProps, 'value'> {
  unit: WeightUnit;
  weightKg: number | null;
}

/** Shows and takes a weight in `unit`. `onChange` receives kilograms. */
export function WeightField({ unit, weightKg, onChange, ...props }: WeightFieldProps) {
  return (
    <NumberField
      {...props}
      unit={unit}
      value={weightKg === null ? null : convertToDisplayWeight(weightKg, unit)}
      onChange={(weight) => onChange(weight === null ? null : convertToKilograms(weight, unit))}
    />
  );
}

/** "0.5 to 500 kg". The bounds are rounded inwards, so both are valid in `unit`. */
export function describeWeightRange(rangeKg: NumberRange, unit: WeightUnit): string {
  const min = Math.ceil(convertFromKilograms(rangeKg.min, unit) * 10) / 10;
  const max = Math.floor(convertFromKilograms(rangeKg.max, unit));
  return `${formatNumber(min, 1)} to ${formatNumber(max)} ${unit}`;
}
