import {
  ANALYSIS_WEEK_COUNT,
  type AnalysisRequest,
  type WeeklyTotals,
} from '@fitness/domain/analysis';

const BALANCED_EXERCISE_IDS = ['squat', 'push-up', 'dumbbell-row', 'sit-up'];

/** A week with `repCount` reps at five a minute. Zero reps give a week without a session. */
export function buildWeeklyTotals(
  repCount: number,
  fields: Partial<WeeklyTotals> = {},
): WeeklyTotals {
  const exerciseIds = repCount === 0 ? [] : BALANCED_EXERCISE_IDS;
  return {
    sessionCount: repCount === 0 ? 0 : 2,
    repCount,
    tonnageKg: 0,
    activeMinutes: Math.round(repCount / 5),
    distanceM: 0,
    hrAvg: null,
    exercises: exerciseIds.map((exerciseId) => ({ exerciseId, sessionCount: 1 })),
    ...fields,
  };
}

/** `recentWeeks` starts with the current week. Earlier weeks are empty. */
export function buildAnalysisRequest(
  recentWeeks: WeeklyTotals[],
  fields: Partial<AnalysisRequest> = {},
): AnalysisRequest {
  return {
    timeZone: 'UTC',
    firstWeekday: 'monday',
    fitnessLevel: 'beginner',
    distanceUnit: 'km',
    weeks: Array.from(
      { length: ANALYSIS_WEEK_COUNT },
      (_, index) => recentWeeks[index] ?? buildWeeklyTotals(0),
    ),
    hasOlderSessions: false,
    ...fields,
  };
}
