import { convertFromMetres, convertToMetres, roundToDecimals } from '@fitness/domain/common';
import { GOAL_VALUE_RANGE, type Scoring } from '@fitness/domain/competitions';

import { useProfile } from '@/data/hooks';
import { formatTargetValue } from '@/features/competitions/metric-text';
import { NumberField } from '@/ui/number-field';
import { type Option, SegmentedControl } from '@/ui/segmented-control';
import type { SettingsFieldsProps } from './use-competition-form';

const SCORING_OPTIONS: Option<Scoring>[] = [
  { value: 'best', label: 'Best session' },
  { value: 'total', label: 'Total' },
];

function GoalField({ settings: { metric, goalValue }, errors, onChange }: SettingsFieldsProps) {
  const { distanceUnit: unit } = useProfile();
  const maxText = formatTargetValue(metric, GOAL_VALUE_RANGE.max, unit);
  const props = {
    label: 'Goal for each person',
    placeholder: 'Optional',
    error: errors.goalValue && `Enter a goal of up to ${maxText}, or leave it empty.`,
  };
  return metric === 'distance' ? (
    <NumberField
      {...props}
      unit={unit}
      value={goalValue && roundToDecimals(convertFromMetres(goalValue, unit), 2)}
      onChange={(goal) => onChange({ goalValue: goal && Math.round(convertToMetres(goal, unit)) })}
    />
  ) : (
    <NumberField
      {...props}
      unit="reps"
      isInteger
      value={goalValue}
      onChange={(goal) => onChange({ goalValue: goal })}
    />
  );
}

export function ScoringFields(props: SettingsFieldsProps) {
  const { settings, onChange } = props;
  return (
    <>
      <SegmentedControl
        label="What counts"
        options={SCORING_OPTIONS}
        value={settings.scoring}
        onChange={(scoring) => onChange({ scoring })}
      />
      {settings.scoring === 'total' && <GoalField {...props} />}
    </>
  );
}
