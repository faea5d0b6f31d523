import { roundToDecimals } from '../common/numbers';
import { convertFromKilograms, convertFromMetres } from '../common/units';
import { computePercentChange } from '../statistics/weeks';
import type { AnalysisRequest } from './endpoints';
import { formatValue, getWeeklyTotals } from './finding';

export type MeasureName = 'sessions' | 'reps' | 'tonnage' | 'distance' | 'active time';

/** A weekly total in the user's unit, rounded as the text shows it. */
export interface Measure {
  name: MeasureName;
  value: number;
  /** Null for a count. */
  unit: string | null;
}

export interface MeasureChange extends Measure {
  previousValue: number;
  /** Null when `previousValue` is zero. */
  percent: number | null;
}

export function listMeasures(request: AnalysisRequest, weekOffset: number): Measure[] {
  const { distanceUnit, weightUnit = 'kg' } = request;
  const week = getWeeklyTotals(request, weekOffset);
  const tonnage = Math.round(convertFromKilograms(week.tonnageKg, weightUnit));
  const distance = roundToDecimals(convertFromMetres(week.distanceM, distanceUnit), 1);
  return [
    { name: 'sessions', value: week.sessionCount, unit: null },
    { name: 'reps', value: week.repCount, unit: null },
    { name: 'tonnage', value: tonnage, unit: weightUnit },
    { name: 'distance', value: distance, unit: distanceUnit },
    { name: 'active time', value: week.activeMinutes, unit: 'min' },
  ];
}

/** Compares a week with the one before it, in each measure that is not zero in both. */
export function listChanges(request: AnalysisRequest, weekOffset: number): MeasureChange[] {
  const previousMeasures = listMeasures(request, weekOffset + 1);
  return listMeasures(request, weekOffset)
    .map((measure, index) => {
      const previousValue = previousMeasures[index]?.value ?? 0;
      return {
        ...measure,
        previousValue,
        percent: computePercentChange(measure.value, previousValue),
      };
    })
    .filter(({ value, previousValue }) => value > 0 || previousValue > 0);
}

export const hasRisen = ({ value, previousValue }: MeasureChange) => value > previousValue;
export const hasFallen = ({ value, previousValue }: MeasureChange) => value < previousValue;
export const isUnchanged = ({ value, previousValue }: MeasureChange) => value === previousValue;

export function formatMeasure(value: number, unit: string | null): string {
  return unit === null ? formatValue(value) : `${formatValue(value)} ${unit}`;
}
