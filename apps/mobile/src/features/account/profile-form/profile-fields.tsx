import { type Control, useController, useWatch } from 'react-hook-form';

import { containsAbusiveLanguage } from '@fitness/domain/moderation';
import {
  BODY_WEIGHT_KG_RANGE,
  DISPLAY_NAME_LENGTH_RANGE,
  type Profile,
} from '@fitness/domain/profile';

import { TextField } from '@/ui/text-field';
import { describeWeightRange, WeightField } from '@/ui/weight-field';

export function DisplayNameField({ control }: { control: Control<Profile> }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'displayName' });
  const { min, max } = DISPLAY_NAME_LENGTH_RANGE;
  const errorText = containsAbusiveLanguage(value)
    ? 'Others may find this name offensive. Choose another.'
    : `Use ${min} to ${max} characters.`;
  return (
    <TextField
      ref={ref}
      label="Display name"
      placeholder="What others see"
      autoComplete="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      value={value}
      error={fieldState.error && errorText}
      onChangeText={onChange}
    />
  );
}

export function BodyWeightField({ control }: { control: Control<Profile> }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'bodyWeightKg' });
  const unit = useWatch({ control, name: 'weightUnit' });
  return (
    <WeightField
      ref={ref}
      label="Body weight (optional)"
      unit={unit}
      weightKg={value}
      error={
        fieldState.error &&
        `Enter a weight from ${describeWeightRange(BODY_WEIGHT_KG_RANGE, unit)}.`
      }
      onChange={onChange}
    />
  );
}
