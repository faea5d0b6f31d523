import { ANALYSIS_WEEK_COUNT, type AnalysisRequest } from '@fitness/domain/analysis';
import type { Profile } from '@fitness/domain/profile';
import { getWeek, listWeeks, shiftPeriod } from '@fitness/domain/statistics';

import type { LocalStore } from '@/data/store/local-store';

export function readAnalysisRequest(
  store: LocalStore,
  profile: Profile,
  now: Date,
): AnalysisRequest {
  const { firstWeekday, fitnessLevel, distanceUnit, weightUnit } = profile;
  const currentWeek = getWeek(now, firstWeekday);
  const weeks = store.totals.listTotals(listWeeks(currentWeek, ANALYSIS_WEEK_COUNT).reverse());
  return {
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    firstWeekday,
    fitnessLevel,
    distanceUnit,
    weightUnit,
    weeks: weeks.map(
      ({ period, sessionCount, repCount, tonnageKg, activeSec, distanceM, hrAvg }) => ({
        sessionCount,
        repCount,
        tonnageKg,
        activeMinutes: Math.round(activeSec / 60),
        distanceM,
        hrAvg,
        ...store.totals.readBests(period),
      }),
    ),
    hasOlderSessions:
      (store.totals.findFirstSessionStart() ?? now) <
      shiftPeriod(currentWeek, -ANALYSIS_WEEK_COUNT).end,
  };
}
