import { clampToRange } from '../common/numbers';
import {
  type ExerciseReference,
  getExercise,
  getExerciseKey,
} from '../exercises/exercise-reference';
import { isSetDone } from '../sessions/activity';
import type { Session } from '../sessions/session';
import { createDefaultStep, createRepStep, createTimedStep } from '../workouts/create-step';
import {
  STEP_COUNT_RANGE,
  type Step,
  TARGET_REPS_RANGE,
  TARGET_SEC_RANGE,
} from '../workouts/workout';
import { getLastWeightKg } from './load';
import type { WeightProgression } from './weight-progression';

const DEFAULT_SET_COUNT = 3;
const MAX_REPEATED_SET_COUNT = 10;
const REST_SEC = { loaded: 90, bodyweight: 60 };

export interface PastSet {
  isWarmUp: boolean;
  repCount: number;
  durationSec: number;
  weightKg: number | null;
}

/** What a session knows of an exercise from earlier sessions. */
export interface ExerciseHistory {
  /** The sets of the latest session with the exercise. */
  sets: PastSet[];
  progression: WeightProgression | null;
}

/** Lists the sets that were performed of one exercise, at most as many as a workout has. */
export function listPastSets(session: Session, exerciseKey: string): PastSet[] {
  return session.stepResults
    .filter((result) => getExerciseKey(result) === exerciseKey && isSetDone(result))
    .slice(0, STEP_COUNT_RANGE.max)
    .map((result) => ({
      isWarmUp: result.isWarmUp ?? false,
      repCount: result.repCount,
      durationSec: result.durationSec,
      weightKg: getLastWeightKg(result),
    }));
}

/**
 * Returns the weight of a set for which the user has entered none: the progression's, the planned
 * one, or last time's unless the exercise uses body weight.
 *
 * @param ordinal The index of the set among the exercise's warm-up sets or its working sets.
 */
export function getDefaultWeight(
  history: ExerciseHistory | undefined,
  step: Step,
  ordinal: number,
) {
  const pastSets = history?.sets.filter((set) => set.isWarmUp === (step.isWarmUp ?? false)) ?? [];
  const lastTime = pastSets[ordinal] ?? null;

  const suggestedSets = step.isWarmUp ? [] : (history?.progression?.sets ?? []);
  const suggestedSet = suggestedSets[ordinal] ?? suggestedSets.at(-1);
  if (suggestedSet?.plannedWeightKg === step.plannedWeightKg) {
    return { weightKg: suggestedSet.weightKg, isSuggested: true, lastTime };
  }
  const isLoaded = getExercise(step).loadType !== 'bodyweight';
  const lastWeightKg = isLoaded ? ((lastTime ?? pastSets.at(-1))?.weightKg ?? null) : null;
  return { weightKg: step.plannedWeightKg ?? lastWeightKg, isSuggested: false, lastTime };
}

/** Creates the sets of an exercise that is added to a session: last time's, or three default ones. */
export function createStepsFromHistory(
  reference: ExerciseReference,
  history: ExerciseHistory | undefined,
): Step[] {
  const isLoaded = getExercise(reference).loadType !== 'bodyweight';
  const restSec = isLoaded ? REST_SEC.loaded : REST_SEC.bodyweight;
  const pastSets = history?.sets ?? [];
  if (pastSets.length === 0) {
    return Array.from({ length: DEFAULT_SET_COUNT }, () => ({
      ...createDefaultStep(reference),
      restSec,
    }));
  }
  return pastSets.slice(0, MAX_REPEATED_SET_COUNT).map(({ repCount, durationSec, isWarmUp }) =>
    repCount > 0
      ? createRepStep(reference, clampToRange(repCount, TARGET_REPS_RANGE), { restSec, isWarmUp })
      : createTimedStep(reference, clampToRange(durationSec, TARGET_SEC_RANGE), {
          restSec,
          isWarmUp,
        }),
  );
}
