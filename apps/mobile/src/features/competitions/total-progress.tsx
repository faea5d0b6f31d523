import type { DistanceUnit } from '@fitness/domain/common';
import type { Competition } from '@fitness/domain/competitions';

import { useProfile } from '@/data/hooks';
import { FillBar } from '@/ui/fill-bar';
import { formatOrdinal } from '@/ui/format';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { formatMetricGap, formatMetricValue, formatTargetValue } from './metric-text';

/** "412 reps so far · 18 reps behind 2nd place", or "412 of 1,000 reps · …". Null without a total. */
export function describeTotal(competition: Competition, unit: DistanceUnit): string | null {
  const { metric, scoring, goalValue, state, ownStanding } = competition;
  if (scoring !== 'total' || state !== 'live' || !ownStanding) return null;
  const { metricValue, next } = ownStanding;
  const format = { metric, unit };
  const total = formatMetricValue(format, metricValue);
  const progress =
    goalValue === null
      ? `${total} so far`
      : `${total.replace(/ \S+$/, '')} of ${formatTargetValue(metric, goalValue, unit)}`;
  const position = next
    ? `${formatMetricGap(format, next.metricValue - metricValue)} behind ${formatOrdinal(next.rank)} place`
    : 'in 1st place';
  return `${progress} · ${position}`;
}

/** The user's running total, with a bar if there is a goal. It renders nothing without a total. */
export function TotalProgress({ competition }: { competition: Competition }) {
  const text = describeTotal(competition, useProfile().distanceUnit);
  const { goalValue, ownStanding } = competition;
  if (text === null || !ownStanding) return null;
  return (
    <Column gap={spacing.sm}>
      {goalValue !== null && <FillBar fraction={ownStanding.metricValue / goalValue} height={6} />}
      <Text variant="caption">{text}</Text>
    </Column>
  );
}
