import { getExercise } from '../exercises/exercise-reference';
import { isSetDone } from '../sessions/activity';
import type { Session, StepResult } from '../sessions/session';
import { computeComparableSpeedMps } from '../statistics/performances';
import { isBetterSet } from './best-set';
import { type BestSet, MAX_WEEKLY_EXERCISE_COUNT, type WeeklyTotals } from './endpoints';

/** The parts of a week's totals that are not sums. Those of one session have the same shape. */
export type Bests = Pick<WeeklyTotals, 'exercises' | 'bestPaceSecPerKm'>;
type ExerciseBest = Bests['exercises'][number];

function listComparableSets(stepResult: StepResult): BestSet[] {
  const { isWarmUp, repCount, weightEntries } = stepResult;
  if (isWarmUp || getExercise(stepResult).loadType === 'assistance') return [];
  const sets = weightEntries.length > 0 ? weightEntries : [{ weightKg: null, repCount }];
  return sets
    .filter((set) => set.repCount > 0)
    .map(({ weightKg, repCount }) => ({ weightKg, repCount }));
}

function pickBetterSet(bestSet?: BestSet, set?: BestSet): BestSet | undefined {
  return set && (!bestSet || isBetterSet(set, bestSet)) ? set : bestSet;
}

export function summarizeSessionBests(session: Session): Bests {
  const exercisesById = new Map<string, ExerciseBest>();
  for (const stepResult of session.stepResults.filter(isSetDone)) {
    const { exerciseId } = stepResult;
    const previousSet = exercisesById.get(exerciseId)?.bestSet;
    const bestSet = listComparableSets(stepResult).reduce(pickBetterSet, previousSet);
    exercisesById.set(exerciseId, { exerciseId, sessionCount: 1, bestSet });
  }
  const speedMps = session.sport === 'running' ? computeComparableSpeedMps(session) : null;
  return {
    exercises: [...exercisesById.values()],
    bestPaceSecPerKm: speedMps === null ? undefined : 1000 / speedMps,
  };
}

export function mergeBests(sessionBests: readonly Bests[]): Bests {
  const exercisesById = new Map<string, ExerciseBest>();
  for (const { exerciseId, sessionCount, bestSet } of sessionBests.flatMap(
    (bests) => bests.exercises,
  )) {
    const previous = exercisesById.get(exerciseId);
    exercisesById.set(exerciseId, {
      exerciseId,
      sessionCount: (previous?.sessionCount ?? 0) + sessionCount,
      bestSet: pickBetterSet(previous?.bestSet, bestSet),
    });
  }
  const paces = sessionBests.flatMap((bests) => bests.bestPaceSecPerKm ?? []);
  return {
    exercises: [...exercisesById.values()].slice(0, MAX_WEEKLY_EXERCISE_COUNT),
    bestPaceSecPerKm: paces.length > 0 ? Math.min(...paces) : undefined,
  };
}
