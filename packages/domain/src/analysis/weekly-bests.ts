import { getExercise } from '../exercises/exercise-reference';
import type { Session, StepResult } from '../sessions/session';
import { isBetterSet } from './best-set';
import { type BestSet, MAX_WEEKLY_EXERCISE_COUNT, type WeeklyTotals } from './endpoints';

/** The pace of a shorter run says little about fitness. */
const MIN_PACE_DISTANCE_M = 1000;

function listWorkingSets(stepResult: StepResult): BestSet[] {
  const { isWarmUp, repCount, weightEntries } = stepResult;
  if (isWarmUp || getExercise(stepResult).loadType === 'assistance') return [];
  const sets = weightEntries.length > 0 ? weightEntries : [{ weightKg: null, repCount }];
  return sets
    .filter((set) => set.repCount > 0)
    .map(({ weightKg, repCount }) => ({ weightKg, repCount }));
}

function summarizeExercises(sessions: readonly Session[]): WeeklyTotals['exercises'] {
  const totalsById = new Map<string, { sessionIds: Set<string>; bestSet?: BestSet }>();
  for (const session of sessions) {
    for (const stepResult of session.stepResults) {
      const { exerciseId, repCount, durationSec, isSkipped } = stepResult;
      if (repCount === 0 && (isSkipped || durationSec === 0)) continue;
      const totals = totalsById.get(exerciseId) ?? { sessionIds: new Set() };
      totalsById.set(exerciseId, totals);
      totals.sessionIds.add(session.id);
      for (const set of listWorkingSets(stepResult)) {
        if (totals.bestSet === undefined || isBetterSet(set, totals.bestSet)) totals.bestSet = set;
      }
    }
  }
  return [...totalsById]
    .slice(0, MAX_WEEKLY_EXERCISE_COUNT)
    .map(([exerciseId, { sessionIds, bestSet }]) => ({
      exerciseId,
      sessionCount: sessionIds.size,
      bestSet,
    }));
}

function findBestPace(sessions: readonly Session[]): number | undefined {
  const paces = sessions.flatMap(({ sport, distanceM, activeSec }) =>
    sport === 'running' && distanceM !== null && distanceM >= MIN_PACE_DISTANCE_M && activeSec > 0
      ? [activeSec / (distanceM / 1000)]
      : [],
  );
  return paces.length > 0 ? Math.min(...paces) : undefined;
}

/** Returns the parts of a week's totals that need the sets and runs of its `sessions`. */
export function summarizeWeeklyBests(
  sessions: readonly Session[],
): Pick<WeeklyTotals, 'exercises' | 'bestPaceSecPerKm'> {
  return { exercises: summarizeExercises(sessions), bestPaceSecPerKm: findBestPace(sessions) };
}
