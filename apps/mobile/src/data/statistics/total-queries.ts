import { type Bests, mergeBests } from '@fitness/domain/analysis';
import type { Muscle, MuscleSetCounts } from '@fitness/domain/exercises';
import { listWeeks, type Period, shiftPeriod, type Totals } from '@fitness/domain/statistics';

import type { StoreConnection } from '@/data/store/connection';

const STREAK_PAGE_WEEK_COUNT = 52;

/** Joins `session_totals` to a `json_each` row named `period`, made by `serializePeriods`. */
const IS_IN_PERIOD =
  'session_totals.started_at_ms >= period.value ->> 0 AND session_totals.started_at_ms < period.value ->> 1';

export type PeriodTotals = Totals & { period: Period };

export function createTotalQueries({ database }: StoreConnection) {
  function serializePeriods(periods: readonly Period[]): string {
    return JSON.stringify(periods.map(({ start, end }) => [start.getTime(), end.getTime()]));
  }

  /** Returns the totals of each of `periods`, in the same order. */
  function listTotals(periods: readonly Period[]): PeriodTotals[] {
    const rows = database.select<Omit<Totals, 'hrZoneSec'> & { hrZoneJson: string }>(
      `SELECT count(session_id) AS sessionCount, total(rep_count) AS repCount, total(tonnage_kg) AS tonnageKg,
       total(active_sec) AS activeSec, total(distance_m) AS distanceM,
       round(total(hr_avg * active_sec) / sum(active_sec) FILTER (WHERE hr_avg IS NOT NULL)) AS hrAvg,
       json_array(total(zone_1_sec), total(zone_2_sec), total(zone_3_sec), total(zone_4_sec), total(zone_5_sec)) AS hrZoneJson
     FROM json_each(?) AS period LEFT JOIN session_totals ON ${IS_IN_PERIOD}
     GROUP BY period.key ORDER BY period.key`,
      [serializePeriods(periods)],
    );
    return rows.map(({ hrZoneJson, ...totals }, index) => ({
      ...totals,
      hrZoneSec: JSON.parse(hrZoneJson) as number[],
      period: periods[index] as Period,
    }));
  }

  function readTotals(period: Period): PeriodTotals {
    return listTotals([period])[0] as PeriodTotals;
  }

  /** Counts the working sets of `period` for each muscle. */
  function countMuscleSets(period: Period): MuscleSetCounts {
    const rows = database.select<{ muscle: Muscle; setCount: number }>(
      `SELECT muscle.key AS muscle, total(muscle.value) AS setCount
     FROM json_each(?) AS period CROSS JOIN session_totals ON ${IS_IN_PERIOD}
     CROSS JOIN json_each(muscle_set_counts) AS muscle GROUP BY muscle.key`,
      [serializePeriods([period])],
    );
    return Object.fromEntries(rows.map(({ muscle, setCount }) => [muscle, setCount]));
  }

  /** Returns the best set of each exercise and the best pace of `period`. */
  function readBests({ start, end }: Period): Bests {
    const rows = database.select<{ bests: string }>(
      'SELECT bests FROM session_totals WHERE started_at_ms >= ? AND started_at_ms < ?',
      [start.getTime(), end.getTime()],
    );
    return mergeBests(rows.map(({ bests }) => JSON.parse(bests) as Bests));
  }

  /** Returns when the earliest finished session started, or null without one. */
  function findFirstSessionStart(): Date | null {
    const statement = 'SELECT min(started_at_ms) AS startedAtMs FROM session_totals';
    const startedAtMs =
      database.select<{ startedAtMs: number | null }>(statement)[0]?.startedAtMs ?? null;
    return startedAtMs === null ? null : new Date(startedAtMs);
  }

  /** Counts the finished sessions, and stops at `maxCount`. */
  function countFinishedSessions(maxCount: number): number {
    return database.select('SELECT 1 FROM session_totals LIMIT ?', [maxCount]).length;
  }

  /** Counts the consecutive weeks with a session, going back from `lastWeek`. */
  function countActiveWeeks(lastWeek: Period): number {
    const [firstEmptyWeek] = database.select<{ weekOffset: number }>(
      `SELECT period.key AS weekOffset FROM json_each(?) AS period
     WHERE NOT EXISTS (SELECT 1 FROM session_totals WHERE ${IS_IN_PERIOD}) ORDER BY period.key LIMIT 1`,
      [serializePeriods(listWeeks(lastWeek, STREAK_PAGE_WEEK_COUNT).reverse())],
    );
    return (
      firstEmptyWeek?.weekOffset ??
      STREAK_PAGE_WEEK_COUNT + countActiveWeeks(shiftPeriod(lastWeek, -STREAK_PAGE_WEEK_COUNT))
    );
  }

  /** Counts consecutive weeks with a session. The current week does not break the streak while it is empty. */
  function countStreakWeeks(currentWeek: Period): number {
    const hasTrainedThisWeek = readTotals(currentWeek).sessionCount > 0;
    return countActiveWeeks(hasTrainedThisWeek ? currentWeek : shiftPeriod(currentWeek, -1));
  }

  return {
    listTotals,
    readTotals,
    countMuscleSets,
    readBests,
    findFirstSessionStart,
    countFinishedSessions,
    countStreakWeeks,
  };
}
