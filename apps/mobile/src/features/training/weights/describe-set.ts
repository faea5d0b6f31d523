import type { WeightUnit } from '@fitness/domain/common';
import type { PlannedSet } from '@fitness/domain/sessions';

import { formatCount, formatWeight } from '@/ui/format';

/** "100 kg × 5", or "12 reps" without a weight. */
export function describeSet({ repCount, weightKg }: PlannedSet, unit: WeightUnit): string {
  return weightKg === null
    ? formatCount(repCount, 'rep')
    : `${formatWeight(weightKg, unit)} × ${repCount}`;
}
