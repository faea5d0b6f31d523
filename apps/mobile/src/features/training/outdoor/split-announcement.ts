import { convertFromMetres, type DistanceUnit, sumBy } from '@fitness/domain/common';
import { computeSplits, getSplitDistanceM, type OutdoorSport } from '@fitness/domain/routes';
import type { RoutePoint } from '@fitness/domain/sessions';

import { formatCount } from '@/ui/format';
import { computePaceSec, formatSpeedValue } from './route-format';

const UNIT_NAMES: Record<DistanceUnit, string> = { km: 'kilometre', mi: 'mile' };

/** "1 hour 2 minutes 5 seconds". Speech engines read "1:02:05" as a time of day. */
export function formatSpokenDuration(durationSec: number): string {
  const parts = [
    { count: Math.floor(durationSec / 3600), name: 'hour' },
    { count: Math.floor(durationSec / 60) % 60, name: 'minute' },
    { count: durationSec % 60, name: 'second' },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, name }) => formatCount(count, name))
    .join(' ');
}

/** Returns what to say about the latest full split of the route, or null if it has none. */
export function formatSplitAnnouncement(
  points: readonly RoutePoint[],
  sport: OutdoorSport,
  unit: DistanceUnit,
): string | null {
  const splits = computeSplits(points, getSplitDistanceM(sport, unit)).filter(
    (split) => !split.isPartial,
  );
  const latestSplit = splits.at(-1);
  if (!latestSplit) return null;

  const unitName = UNIT_NAMES[unit];
  const unitCount = Math.round(convertFromMetres(splits.length * latestSplit.distanceM, unit));
  const totalSec = Math.round(sumBy(splits, (split) => split.durationMs) / 1000);
  const speedMps = latestSplit.distanceM / (latestSplit.durationMs / 1000);
  const rateText =
    sport === 'running'
      ? `Pace ${formatSpokenDuration(computePaceSec(speedMps, unit))} per ${unitName}`
      : `Speed ${formatSpeedValue(speedMps, unit)} ${unitName}s per hour`;
  return `${formatCount(unitCount, unitName)} in ${formatSpokenDuration(totalSec)}. ${rateText}.`;
}
