import type { FirstWeekday } from '@fitness/domain/profile';
import { getWeek, listDays } from '@fitness/domain/statistics';

import { listRecentSessions } from '@/data/statistics/read-sessions';
import { countStreakWeeks, listTotals, readTotals } from '@/data/statistics/read-totals';
import type { LocalStore } from '@/data/store/local-store';

const RECENT_SESSION_COUNT = 40;
const MAX_CANDIDATE_WORKOUT_COUNT = 200;

export type HomeData = ReturnType<typeof readHomeData>;

export function readHomeData(store: LocalStore, firstWeekday: FirstWeekday, now: Date) {
  const week = getWeek(now, firstWeekday);
  return {
    weekTotals: readTotals(store, week),
    dailyTotals: listTotals(store, listDays(week)),
    streakWeekCount: countStreakWeeks(store, week),
    recentSessions: listRecentSessions(store, RECENT_SESSION_COUNT),
    ownWorkouts: store
      .list('workouts', 'ORDER BY rowid DESC LIMIT ?', [MAX_CANDIDATE_WORKOUT_COUNT])
      .reverse(),
  };
}
