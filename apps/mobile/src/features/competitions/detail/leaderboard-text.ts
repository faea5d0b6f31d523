import type { DistanceUnit } from '@fitness/domain/common';
import {
  computeGapToNextRank,
  type LeaderboardRow,
  type Standing,
} from '@fitness/domain/competitions';

import {
  formatMetricGap,
  formatMetricValue,
  type MetricFormat,
} from '@/features/competitions/metric-text';
import { formatCount, formatOrdinal } from '@/ui/format';

/** A row as the screen shows it. */
export interface DisplayRow extends LeaderboardRow {
  isOwn: boolean;
  /** The value without its unit. */
  valueText: string;
  /** Set for a distance. */
  unit: DistanceUnit | undefined;
  /** Accessible name. */
  label: string;
  /** Ranks gained since the leaderboard was opened; negative for ranks lost. */
  rankChange: number;
  /** Absent for the user's own row and an anonymous one. */
  showMenu?: () => void;
}

export function describeRow(row: LeaderboardRow, format: MetricFormat): string {
  return [
    formatOrdinal(row.rank),
    row.displayName,
    formatMetricValue(format, row.metricValue),
    ...(row.hasManualReps ? ['with manual reps'] : []),
    ...(row.hasImportedActivity ? ['with imported sessions'] : []),
  ].join(', ');
}

function formatImprovement(format: MetricFormat, gap: number): string {
  switch (format.metric) {
    case 'reps':
      return formatCount(gap, 'more rep');
    case 'score':
      return formatCount(gap, 'more point');
    case 'time':
      return `${formatMetricGap(format, gap)} faster`;
    case 'distance':
      return `${formatMetricGap(format, gap)} more`;
  }
}

export interface StandingContext {
  format: MetricFormat;
  isFinal: boolean;
  /** Several participants have rank 1. */
  isLeadShared: boolean;
}

/** Returns a sentence in two parts, such as "4 more reps" and "takes 2nd place". */
export function describeStanding(
  standing: Standing,
  { format, isFinal, isLeadShared }: StandingContext,
): [string, string] {
  const gap = computeGapToNextRank(standing);
  if (gap === null || standing.next === null) {
    if (isFinal) return [isLeadShared ? 'You share the win.' : 'You won.', 'Well done'];
    return isLeadShared ? ['You share', 'the lead'] : ['You lead', 'the board'];
  }
  if (isFinal) return [`You finished ${formatOrdinal(standing.rank)}.`, 'Well done'];
  return [formatImprovement(format, gap), `takes ${formatOrdinal(standing.next.rank)} place`];
}
