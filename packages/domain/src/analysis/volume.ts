import { computePercentChange } from '../statistics/weeks';
import type { WeeklyTotals } from './endpoints';

/** A change of at most this many percent counts as the same work. */
const STEADY_PERCENT = 10;

// The first measure that is not zero in either week is the one that gets compared.
const MEASURES = [
  { field: 'tonnageKg', name: 'tonnage' },
  { field: 'repCount', name: 'rep count' },
  { field: 'distanceM', name: 'distance' },
  { field: 'activeMinutes', name: 'active time' },
] as const;

export interface VolumeChange {
  measureName: string;
  percent: number;
}

/**
 * Returns how the training volume changed, or null when the weeks have no measure in common.
 * A measure that contradicts the active time only shows a different mix of exercises, so it is skipped.
 */
export function compareVolume(week: WeeklyTotals, previousWeek: WeeklyTotals): VolumeChange | null {
  const timePercent = computePercentChange(week.activeMinutes, previousWeek.activeMinutes) ?? 0;
  for (const { field, name } of MEASURES) {
    const percent = computePercentChange(week[field], previousWeek[field]);
    if (percent === null || week[field] === 0) continue;
    const contradictsTime =
      !isSteady(timePercent) && (isSteady(percent) || percent * timePercent < 0);
    if (!contradictsTime) return { measureName: name, percent };
  }
  return null;
}

export function isSteady(percent: number): boolean {
  return Math.abs(percent) <= STEADY_PERCENT;
}

export function isSameVolume(week: WeeklyTotals, previousWeek: WeeklyTotals): boolean {
  const change = compareVolume(week, previousWeek);
  return change !== null && isSteady(change.percent);
}
