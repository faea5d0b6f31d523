import { getComparisonPeriod, listDays, listWeeks, type Period } from '@fitness/domain/statistics';

import { listPersonalRecords } from '@/data/statistics/read-records';
import { listSessionsInPeriod } from '@/data/statistics/read-sessions';
import { findFirstSessionStart, listTotals, readTotals } from '@/data/statistics/read-totals';
import type { LocalStore } from '@/data/store/local-store';

const TREND_WEEK_COUNT = 12;
const PREVIEW_SESSION_COUNT = 5;
const PREVIEW_RECORD_COUNT = 4;

export type WeekStatistics = ReturnType<typeof readWeekStatistics>;

/** Reads everything that Stats shows for `week`. */
export function readWeekStatistics(store: LocalStore, week: Period, now: Date) {
  return {
    firstSessionStart: findFirstSessionStart(store),
    totals: readTotals(store, week),
    comparisonTotals: readTotals(store, getComparisonPeriod(week, now)),
    dailyTotals: listTotals(store, listDays(week)),
    weeklyTotals: listTotals(store, listWeeks(week, TREND_WEEK_COUNT)),
    sessions: listSessionsInPeriod(store, week, PREVIEW_SESSION_COUNT),
    records: listPersonalRecords(store).slice(0, PREVIEW_RECORD_COUNT),
  };
}
