import { convertFromMetres, convertToMetres, roundToDecimals } from '@fitness/domain/common';
import { TARGET_DISTANCE_M_RANGE } from '@fitness/domain/competitions';

import { useProfile } from '@/data/hooks';
import { formatTargetValue } from '@/features/competitions/metric-text';
import { Chip, ChipRow } from '@/ui/chip';
import { formatDistance } from '@/ui/format';
import { NumberField } from '@/ui/number-field';
import { Column } from '@/ui/stack';
import { spacing } from '@/ui/tokens';
import type { SettingsFieldsProps } from './use-competition-form';

const RUNNING_PRESETS = { '1 mile': 1609, '5K': 5000, '10K': 10_000, 'Half marathon': 21_098 };
const CYCLING_PRESETS = { '10K': 10_000, '10 miles': 16_093, '40K': 40_000, '100K': 100_000 };

export function TargetDistanceField({ settings, errors, onChange }: SettingsFieldsProps) {
  const { distanceUnit: unit } = useProfile();
  const { sport, targetDistanceM } = settings;
  const { min, max } = TARGET_DISTANCE_M_RANGE;
  return (
    <Column gap={spacing.xs}>
      <NumberField
        label="Distance to time"
        unit={unit}
        value={targetDistanceM && roundToDecimals(convertFromMetres(targetDistanceM, unit), 3)}
        error={
          errors.targetDistanceM &&
          `Enter a distance from ${formatTargetValue('distance', min, unit)} to ${formatDistance(max, unit, 0)}.`
        }
        onChange={(distance) =>
          onChange({ targetDistanceM: distance && Math.round(convertToMetres(distance, unit)) })
        }
      />
      <ChipRow>
        {Object.entries(sport === 'cycling' ? CYCLING_PRESETS : RUNNING_PRESETS).map(
          ([label, distanceM]) => (
            <Chip
              key={label}
              label={label}
              isSelected={distanceM === targetDistanceM}
              onPress={() => onChange({ targetDistanceM: distanceM })}
            />
          ),
        )}
      </ChipRow>
    </Column>
  );
}
