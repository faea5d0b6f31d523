import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type { NumberRange } from '@fitness/domain/common';

import { formatNumber } from '@/ui/format';
import { Stepper } from '@/ui/stepper';

/** "Enter 60 to 3,600 seconds." */
export function describeRangeError({ min, max }: NumberRange, unit: string): string {
  return `Enter ${formatNumber(min)} to ${formatNumber(max)} ${unit}.`;
}

interface RangeStepperProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, number | null>;
  label: string;
  caption?: string;
  range: NumberRange;
  /** The plural unit in the range message. */
  unit: string;
  increment?: number;
  /** The message for a broken rule that spans several fields. */
  ruleMessage?: string;
}

/** A stepper that is bound to a form field and shows the field's range when it is invalid. */
export function RangeStepper<Values extends FieldValues, Output>({
  control,
  name,
  unit,
  ruleMessage,
  ...stepperProps
}: RangeStepperProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const message =
    fieldState.error?.type === 'custom'
      ? ruleMessage
      : describeRangeError(stepperProps.range, unit);
  return (
    <Stepper
      {...stepperProps}
      value={field.value ?? NaN}
      error={fieldState.error && message}
      onChange={field.onChange}
    />
  );
}
