import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import {
  convertFromKilograms,
  convertFromMetres,
  type DistanceUnit,
  formatNumber,
  type WeightUnit,
} from '@fitness/domain/common';

export { formatCount, formatNumber } from '@fitness/domain/common';

const METRE_ROUNDING_MARGIN = 0.499;
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

const padToTwoDigits = (value: number) => String(value).padStart(2, '0');

/** "1st", "12th", "1,022nd". */
export function formatOrdinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return formatNumber(rank) + (isTeen ? 'th' : (ORDINAL_SUFFIXES[rank % 10] ?? 'th'));
}

/** "0:31", "14:08", "1:02:45". */
export function formatClock(durationSec: number): string {
  const wholeSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = padToTwoDigits(wholeSec % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "45 s", "14 min", "1 h 5 min". Rounded to minutes from one minute on. */
export function formatDuration(durationSec: number): string {
  if (durationSec < 59.5) return `${Math.round(durationSec)} s`;
  const totalMinutes = Math.round(durationSec / 60);
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** A number and its unit apart, as `Metric` takes them. */
export interface Quantity {
  value: string;
  unit: string;
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

export function getRepQuantity(repCount: number): Quantity {
  return { value: formatNumber(repCount), unit: repCount === 1 ? 'rep' : 'reps' };
}

export function getWeightQuantity(weightKg: number, unit: WeightUnit): Quantity {
  const weight = convertFromKilograms(weightKg, unit);
  return { value: formatNumber(weight, weight >= 1000 ? 0 : 2), unit };
}

/** A sum of weights has no decimals, which would show the rounding of its terms. */
export function getTonnageQuantity(tonnageKg: number, unit: WeightUnit): Quantity {
  return { value: formatNumber(convertFromKilograms(tonnageKg, unit)), unit };
}

/** "840 kg", "5.4 t", "7.3k lb". */
export function getShortTonnageQuantity(tonnageKg: number, unit: WeightUnit): Quantity {
  return unit === 'kg' && tonnageKg >= 1000
    ? { value: formatNumber(tonnageKg / 1000, 1), unit: 't' }
    : { value: formatCompactNumber(convertFromKilograms(tonnageKg, unit)), unit };
}

/** For a distance that is no result, such as a course. It is rounded to the nearest digit. */
export function getNominalDistanceQuantity(
  distanceM: number,
  unit: DistanceUnit,
  maxDecimalCount = 2,
): Quantity {
  return { value: formatNumber(convertFromMetres(distanceM, unit), maxDecimalCount), unit };
}

/** For a distance that was covered. It is rounded down, so that 4,997 m never reads "5 km". */
export function getDistanceQuantity(
  distanceM: number,
  unit: DistanceUnit,
  maxDecimalCount = 2,
): Quantity {
  const factor = 10 ** maxDecimalCount;
  // Distances are stored in whole metres, and 1,609 m stands for a mile.
  const distance = convertFromMetres(Math.round(distanceM) + METRE_ROUNDING_MARGIN, unit);
  return { value: formatNumber(Math.floor(distance * factor) / factor, maxDecimalCount), unit };
}

/** "20 kg", "46.25 lb". */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return formatQuantity(getWeightQuantity(weightKg, unit));
}

/** "5.13 km", "3.18 mi". */
export function formatDistance(distanceM: number, unit: DistanceUnit, maxDecimalCount = 2): string {
  return formatQuantity(getDistanceQuantity(distanceM, unit, maxDecimalCount));
}

/** "10 Jan". */
export function formatDayAndMonth(date: Date): string {
  return format(date, 'd MMM');
}

/** "Sun 10 Jan", with the year if it is not the current one. */
export function formatDate(date: Date): string {
  return format(date, isThisYear(date) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "Today", "Yesterday", or the result of `formatDate`. */
export function formatPastDate(date: Date): string {
  if (isToday(date)) return 'Today';
  return isYesterday(date) ? 'Yesterday' : formatDate(date);
}

/** "Sunday 10 January". */
export function formatLongDate(date: Date): string {
  return format(date, 'EEEE d MMMM');
}

let timePattern = 'HH:mm';

/** Sets the format of `formatTime`. The root layout keeps it equal to the phone's setting. */
export function setUses24HourClock(uses24HourClock: boolean): void {
  timePattern = uses24HourClock ? 'HH:mm' : 'h:mm\u00a0a';
}

/** "18:42" or "6:42 PM". It is for display only. */
export function formatTime(date: Date): string {
  return format(date, timePattern);
}

/** "642", "3.4k", "12k". */
export function formatCompactNumber(value: number, maxDecimalCount = 0): string {
  if (value < 1000) return formatNumber(value, maxDecimalCount);
  return `${formatNumber(value / 1000, value < 10_000 ? 1 : 0)}k`;
}
