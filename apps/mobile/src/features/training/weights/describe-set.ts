import type { WeightUnit } from '@fitness/domain/common';
import type { PlannedSet } from '@fitness/domain/sessions';

import { formatCount, formatWeight } from '@/ui/format';

/** "5 × 100 kg", or "12 reps" without a weight. */
export function describeSet({ repCount, weightKg }: PlannedSet, unit: WeightUnit): string {
  return weightKg === null
    ? formatCount(repCount, 'rep')
    : `${repCount} × ${formatWeight(weightKg, unit)}`;
}
