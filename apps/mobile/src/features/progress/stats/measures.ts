import { convertFromKilograms, convertFromMetres } from '@fitness/domain/common';
import type { Profile } from '@fitness/domain/profile';
import type { Totals } from '@fitness/domain/statistics';

import { colors } from '@/ui/tokens';

export type MeasureId = 'reps' | 'tonnage' | 'minutes' | 'distance';

/** One of the totals that the charts can show, in the user's units. */
export interface Measure {
  label: string;
  unit: string;
  color: string;
  decimalCount: number;
  getValue(totals: Totals): number;
}

export function createMeasures({ weightUnit, distanceUnit }: Profile): Record<MeasureId, Measure> {
  return {
    reps: {
      label: 'Reps',
      unit: 'reps',
      color: colors.accent,
      decimalCount: 0,
      getValue: (totals) => totals.repCount,
    },
    tonnage: {
      label: 'Tonnage',
      unit: weightUnit,
      color: colors.game,
      decimalCount: 0,
      getValue: (totals) => convertFromKilograms(totals.tonnageKg, weightUnit),
    },
    minutes: {
      label: 'Minutes',
      unit: 'min',
      color: colors.rest,
      decimalCount: 0,
      getValue: (totals) => totals.activeSec / 60,
    },
    distance: {
      label: 'Distance',
      unit: distanceUnit,
      color: colors.running,
      decimalCount: 1,
      getValue: (totals) => convertFromMetres(totals.distanceM, distanceUnit),
    },
  };
}

/** Returns a measure in which `weeks` are not empty, so that a runner does not see "0 reps". */
export function chooseDefaultMeasureId(weeks: readonly Totals[]): MeasureId {
  if (weeks.some(({ repCount }) => repCount > 0)) return 'reps';
  return weeks.some(({ distanceM }) => distanceM > 0) ? 'distance' : 'minutes';
}
