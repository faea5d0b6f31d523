import type { DistanceUnit } from '@fitness/domain/common';
import {
  computeGapToNextRank,
  type LeaderboardRow,
  type Metric,
  type Standing,
} from '@fitness/domain/competitions';

import { formatMetricValue, formatOrdinal } from '@/features/competitions/competition-text';
import { formatClock, formatCount, formatDistance } from '@/ui/format';

const MIN_SHOWN_GAP_M = 20;

/** A row as the screen shows it. */
export interface DisplayRow extends LeaderboardRow {
  isOwn: boolean;
  /** The value without its unit. */
  valueText: string;
  /** Set for a distance. */
  unit: DistanceUnit | undefined;
  /** Accessible name. */
  label: string;
  /** Ranks gained since the board was opened; negative for ranks lost. */
  rankChange: number;
}

export function describeRow(row: LeaderboardRow, metric: Metric, unit: DistanceUnit): string {
  const value = formatMetricValue(metric, row.metricValue, unit);
  return `${formatOrdinal(row.rank)}, ${row.displayName}, ${value}${row.hasManualReps ? ', with manual reps' : ''}`;
}

function formatGap(metric: Metric, gap: number, unit: DistanceUnit): string {
  switch (metric) {
    case 'reps':
      return formatCount(gap, 'more rep');
    case 'score':
      return formatCount(gap, 'more point');
    case 'time':
      return `${gap < 60 ? `${gap} s` : formatClock(gap)} faster`;
    case 'distance':
      // A smaller gap would round to 0 km or 0 mi.
      return `${formatDistance(Math.max(gap, MIN_SHOWN_GAP_M), unit)} more`;
  }
}

/** Returns a sentence in two parts, such as "4 more reps" and "takes 2nd place". */
export function describeGap(
  metric: Metric,
  standing: Standing,
  unit: DistanceUnit,
): [string, string] {
  const gap = computeGapToNextRank(standing);
  if (gap === null || standing.next === null) return ['You lead', 'the board'];
  return [formatGap(metric, gap, unit), `takes ${formatOrdinal(standing.next.rank)} place`];
}
