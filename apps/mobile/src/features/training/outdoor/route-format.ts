import { convertFromMetres, convertToMetres, type DistanceUnit } from '@fitness/domain/common';
import type { OutdoorSport } from '@fitness/domain/routes';

import { formatClock, type Quantity } from '@/ui/format';

const SPEED_UNITS: Record<DistanceUnit, string> = { km: 'km/h', mi: 'mph' };

/** A slower pace is standing still, and would not fit its column. */
const MAX_PACE_SEC = 3599;

export const SPORT_TEXTS = {
  running: { title: 'Run', noun: 'run', rateLabel: 'Pace', averageRateLabel: 'Avg pace' },
  cycling: { title: 'Ride', noun: 'ride', rateLabel: 'Speed', averageRateLabel: 'Avg speed' },
} satisfies Record<OutdoorSport, object>;

export function computePaceSec(speedMps: number, unit: DistanceUnit): number {
  return Math.round(convertToMetres(1, unit) / speedMps);
}

export function formatSpeedValue(speedMps: number, unit: DistanceUnit): string {
  return convertFromMetres(speedMps * 3600, unit).toFixed(1);
}

/** Returns a run's pace ("5:12", "/km") or a ride's speed ("27.4", "km/h"). */
export function getRateQuantity(
  sport: OutdoorSport,
  speedMps: number | null,
  unit: DistanceUnit,
): Quantity {
  if (sport === 'cycling') {
    return {
      value: speedMps === null ? '--' : formatSpeedValue(speedMps, unit),
      unit: SPEED_UNITS[unit],
    };
  }
  const paceSec = speedMps === null ? Infinity : computePaceSec(speedMps, unit);
  return { value: paceSec > MAX_PACE_SEC ? '--' : formatClock(paceSec), unit: `/${unit}` };
}

/** Always has two decimals, so that its width is steady, and never rounds up to a split. */
export function formatDistanceValue(distanceM: number, unit: DistanceUnit): string {
  return (Math.floor(convertFromMetres(Math.round(distanceM) * 100, unit)) / 100).toFixed(2);
}
