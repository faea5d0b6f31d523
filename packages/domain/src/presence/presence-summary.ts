import { sumBy } from '../common/numbers';
import { type Sport, sportSchema } from '../common/schemas';

/** The smallest group of people that the map reveals. */
export const MIN_PRESENCE_GROUP_SIZE = 3;
export const PRESENCE_PERIOD_DAYS = 7;

const DAY_MS = 24 * 3600 * 1000;

/** The points of one cell on one day. */
export interface PresenceTally {
  day: string;
  pointCountBySport: Partial<Record<Sport, number>>;
}

export interface PresenceSummary {
  /** A lower bound of the points in the period. */
  minPointCount: number;
  sports: Sport[];
  lastDay: string;
}

/** Returns the UTC date of `timeMs`. One definition for all users keeps 3 points 3 people. */
export function getPresenceDay(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the least number of 24-hour periods before `nowMs` that include the UTC date `day`. */
export function countDaysSince(day: string, nowMs: number): number {
  return Math.max(1, Math.ceil((nowMs - Date.parse(day)) / DAY_MS));
}

/** Returns the first day that the map covers at `nowMs`. */
export function getFirstPresenceDay(nowMs: number): string {
  return getPresenceDay(nowMs - (PRESENCE_PERIOD_DAYS - 1) * DAY_MS);
}

function countWholeGroups(tally: PresenceTally): number {
  const pointCount = sumBy(Object.values(tally.pointCountBySport), (count) => count);
  return Math.floor(pointCount / MIN_PRESENCE_GROUP_SIZE);
}

/**
 * Returns what the map may reveal about one cell, or null for nothing. Counts are rounded down
 * to whole groups and sports carry no count, so no difference of two figures is under 3.
 */
export function summarizePresence(tallies: readonly PresenceTally[]): PresenceSummary | null {
  const visibleTallies = tallies.filter((tally) => countWholeGroups(tally) > 0);
  const lastDay = visibleTallies
    .map((tally) => tally.day)
    .sort()
    .at(-1);
  if (lastDay === undefined) return null;
  return {
    minPointCount: sumBy(visibleTallies, countWholeGroups) * MIN_PRESENCE_GROUP_SIZE,
    sports: sportSchema.options.filter((sport) =>
      visibleTallies.some(
        (tally) => (tally.pointCountBySport[sport] ?? 0) >= MIN_PRESENCE_GROUP_SIZE,
      ),
    ),
    lastDay,
  };
}
