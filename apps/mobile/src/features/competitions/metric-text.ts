import { convertFromMetres, type DistanceUnit } from '@fitness/domain/common';
import type { Metric } from '@fitness/domain/competitions';

import {
  formatClock,
  formatCount,
  formatDistance,
  formatNumber,
  formatQuantity,
  getDistanceQuantity,
  getNominalDistanceQuantity,
} from '@/ui/format';

const DEFAULT_DECIMAL_COUNT = 2;
/** Enough to distinguish one metre in miles. */
const MAX_DECIMAL_COUNT = 4;
const MAX_GAP_IN_METRES = 100;

/** How the values of one leaderboard are written. */
export interface MetricFormat {
  metric: Metric;
  unit: DistanceUnit;
  /** Of a distance. */
  decimalCount?: number;
}

/** Returns the shortest format in which no two different `metricValues` look equal. */
export function chooseMetricFormat(
  metric: Metric,
  unit: DistanceUnit,
  metricValues: readonly number[],
): MetricFormat {
  const values = [...new Set(metricValues)];
  for (
    let decimalCount = DEFAULT_DECIMAL_COUNT;
    decimalCount < MAX_DECIMAL_COUNT;
    decimalCount += 1
  ) {
    const format = { metric, unit, decimalCount };
    if (new Set(values.map((value) => formatMetricNumber(format, value))).size === values.length) {
      return format;
    }
  }
  return { metric, unit, decimalCount: MAX_DECIMAL_COUNT };
}

/** The number alone, as the leaderboard shows it: "58", "24:10", "5.10". */
export function formatMetricNumber(format: MetricFormat, metricValue: number): string {
  const { metric, unit, decimalCount = DEFAULT_DECIMAL_COUNT } = format;
  if (metric === 'time') return formatClock(metricValue);
  if (metric !== 'distance') return formatNumber(metricValue);
  const { value } = getDistanceQuantity(metricValue, unit, decimalCount);
  const [integerPart = '', fractionPart = ''] = value.split('.');
  return `${integerPart}.${fractionPart.padEnd(decimalCount, '0')}`;
}

/** "58 reps", "24:10", "5.13 km", "41 points". */
export function formatMetricValue(format: MetricFormat, metricValue: number): string {
  const { metric, unit, decimalCount } = format;
  if (metric === 'time') return formatClock(metricValue);
  if (metric === 'distance') return formatDistance(metricValue, unit, decimalCount);
  return formatCount(metricValue, metric === 'reps' ? 'rep' : 'point');
}

/** A value that the organiser chose, which is not rounded down: "1,000 reps", "21.1 km". */
export function formatTargetValue(metric: Metric, targetValue: number, unit: DistanceUnit): string {
  return metric === 'distance'
    ? formatQuantity(getNominalDistanceQuantity(targetValue, unit))
    : formatMetricValue({ metric, unit }, targetValue);
}

/** A difference that is still to be made up, so a distance is rounded up: "4 reps", "30 m", "1.25 km". */
export function formatMetricGap({ metric, unit }: MetricFormat, gap: number): string {
  if (metric === 'time' && gap < 60) return `${gap} s`;
  if (metric !== 'distance') return formatMetricValue({ metric, unit }, gap);
  if (gap < MAX_GAP_IN_METRES) return `${gap} m`;
  const hundredths = Math.ceil(convertFromMetres(gap * 100, unit));
  return `${formatNumber(hundredths / 100, DEFAULT_DECIMAL_COUNT)} ${unit}`;
}
