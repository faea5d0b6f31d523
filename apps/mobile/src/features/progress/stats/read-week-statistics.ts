import { getComparisonPeriod, listDays, listWeeks, type Period } from '@fitness/domain/statistics';

import type { LocalStore } from '@/data/store/local-store';

const TREND_WEEK_COUNT = 12;
const PREVIEW_SESSION_COUNT = 5;
const PREVIEW_RECORD_COUNT = 4;

export type WeekStatistics = ReturnType<typeof readWeekStatistics>;

/** Reads everything that Stats shows for `week`. */
export function readWeekStatistics(store: LocalStore, week: Period, now: Date) {
  return {
    hasSessions: store.sessions.listRecentSessions(1).length > 0,
    firstSessionStart: store.totals.findFirstSessionStart(),
    totals: store.totals.readTotals(week),
    comparisonTotals: store.totals.readTotals(getComparisonPeriod(week, now)),
    dailyTotals: store.totals.listTotals(listDays(week)),
    weeklyTotals: store.totals.listTotals(listWeeks(week, TREND_WEEK_COUNT)),
    muscleSetCounts: store.totals.countMuscleSets(week),
    sessions: store.sessions.listSessionsInPeriod(week, PREVIEW_SESSION_COUNT),
    records: store.performances.listPersonalRecords().slice(0, PREVIEW_RECORD_COUNT),
  };
}
