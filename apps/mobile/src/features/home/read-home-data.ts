import type { FirstWeekday } from '@fitness/domain/profile';
import { getWeek, listDays } from '@fitness/domain/statistics';

import type { LocalStore } from '@/data/store/local-store';

const RECENT_SESSION_COUNT = 40;
const MAX_CANDIDATE_WORKOUT_COUNT = 200;

export type HomeData = ReturnType<typeof readHomeData>;

export function readHomeData(store: LocalStore, firstWeekday: FirstWeekday, now: Date) {
  const week = getWeek(now, firstWeekday);
  return {
    weekTotals: store.totals.readTotals(week),
    dailyTotals: store.totals.listTotals(listDays(week)),
    streakWeekCount: store.totals.countStreakWeeks(week),
    recentSessions: store.sessions.listRecentSessions(RECENT_SESSION_COUNT),
    ownWorkouts: store.workouts.listNewestWorkouts(MAX_CANDIDATE_WORKOUT_COUNT),
  };
}
