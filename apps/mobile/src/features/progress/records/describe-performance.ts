import { convertFromKilograms } from '@fitness/domain/common';
import { getExerciseName } from '@fitness/domain/exercises';
import type { Profile } from '@fitness/domain/profile';
import type { Performance, PerformanceMetric } from '@fitness/domain/statistics';

import { getHoldQuantity } from '@/features/progress/sets/describe-set-result';
import {
  formatNumber,
  getDistanceQuantity,
  getRepQuantity,
  getWeightQuantity,
  type Quantity,
} from '@/ui/format';
import { getRateQuantity } from '@/features/training';

const METRIC_LABELS: Record<PerformanceMetric, string> = {
  oneRepMaxKg: 'Estimated one-rep max',
  assistanceKg: 'Least assistance',
  setRepCount: 'Most reps in a set',
  weightKg: 'Heaviest weight',
  setDurationSec: 'Longest set',
  distanceM: 'Longest distance',
  speedMps: 'Fastest average',
  bubbleScore: 'Best score',
};

const SUBJECT_NAMES: Partial<Record<string, string>> = {
  running: 'Run',
  cycling: 'Ride',
  hands: 'Bubbles, hands only',
  'full-body': 'Bubbles, full body',
};

export interface PerformanceText extends Quantity {
  /** The exercise, sport or game. */
  label: string;
  metricLabel: string;
}

function getQuantity({ metric, subject, value }: Performance, profile: Profile): Quantity {
  switch (metric) {
    case 'setRepCount':
      return getRepQuantity(value);
    case 'oneRepMaxKg':
      return {
        value: formatNumber(convertFromKilograms(value, profile.weightUnit), 1),
        unit: profile.weightUnit,
      };
    case 'assistanceKg':
    case 'weightKg':
      return getWeightQuantity(value, profile.weightUnit);
    case 'setDurationSec':
      return getHoldQuantity(value);
    case 'distanceM':
      return getDistanceQuantity(value, profile.distanceUnit);
    case 'speedMps':
      return getRateQuantity(
        subject === 'cycling' ? 'cycling' : 'running',
        value,
        profile.distanceUnit,
      );
    case 'bubbleScore':
      return { value: formatNumber(value), unit: 'popped' };
  }
}

export function describePerformance(performance: Performance, profile: Profile): PerformanceText {
  const { metric, subject, exercise } = performance;
  return {
    ...getQuantity(performance, profile),
    label: exercise ? getExerciseName(exercise) : (SUBJECT_NAMES[subject] ?? 'Session'),
    metricLabel: METRIC_LABELS[metric],
  };
}
