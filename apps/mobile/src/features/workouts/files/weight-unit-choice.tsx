import type { WeightUnit } from '@fitness/domain/common';

import { QuestionCard } from './question-card';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;
const NONE_OPTION = { value: 'none', label: 'Leave out' } as const;

interface WeightUnitChoiceProps {
  /** Null until the user has chosen a unit. */
  value: WeightUnit | null;
  onChange: (value: WeightUnit | null) => void;
  /** A weight of the file, which helps the user to identify its unit. */
  example: string;
  /** Offers to import without the weights. */
  isOptional?: boolean;
}

/** Asks once for the unit of all weights that a file gives without one. */
export function WeightUnitChoice({ value, onChange, example, isOptional }: WeightUnitChoiceProps) {
  return (
    <QuestionCard<WeightUnit | 'none'>
      question="Kilograms or pounds?"
      detail={`The file has weights without a unit, such as ${example}.`}
      label="Unit of the weights"
      options={isOptional ? [...UNIT_OPTIONS, NONE_OPTION] : UNIT_OPTIONS}
      value={value ?? 'none'}
      onChange={(option) => onChange(option === 'none' ? null : option)}
    />
  );
}
