import { clampToRange, sumBy } from '../common/numbers';
import { getExerciseKey } from '../exercises/exercise-reference';
import { createRepStep, createTimedStep, pickStepAnnotations } from '../workouts/create-step';
import { createWorkoutDefinition } from '../workouts/create-workout';
import { expandWorkout } from '../workouts/expand-workout';
import {
  AMRAP_CAP_SEC_RANGE,
  type Step,
  TABATA_REST_SEC_RANGE,
  TARGET_REPS_RANGE,
  TARGET_SEC_RANGE,
  type WorkoutDefinition,
  workoutDefinitionSchema,
} from '../workouts/workout';
import { isSetDone } from './activity';
import type { Session, StepResult } from './session';
import { getSessionTitle } from './title';

/** A session does not store its rests. */
const DEFAULT_REST_SEC = { weighted: 90, unweighted: 30 };

/** Within a superset, a rest follows only the last exercise of a round. */
function getRestSec(results: readonly StepResult[], result: StepResult, index: number): number {
  const { supersetId, weightEntries } = result;
  const nextResult = results[index + 1];
  if (supersetId !== undefined && nextResult?.supersetId === supersetId) {
    const firstResult = results.find((other) => other.supersetId === supersetId) ?? result;
    const nextKey = getExerciseKey(nextResult);
    if (nextKey !== getExerciseKey(firstResult) && nextKey !== getExerciseKey(result)) return 0;
  }
  return weightEntries.length > 0 ? DEFAULT_REST_SEC.weighted : DEFAULT_REST_SEC.unweighted;
}

function createStep(result: StepResult, repCount: number, durationSec: number, restSec = 0): Step {
  const plannedWeightKg = result.weightEntries.at(-1)?.weightKg ?? null;
  const options = { ...pickStepAnnotations(result), restSec, plannedWeightKg };
  return repCount > 0
    ? createRepStep(result, clampToRange(repCount, TARGET_REPS_RANGE), options)
    : createTimedStep(result, clampToRange(durationSec, TARGET_SEC_RANGE), options);
}

function createTargetStep(result: StepResult): Step {
  const repCount = result.targetReps ?? result.plannedRepCount ?? 0;
  return createStep(result, repCount, result.targetSec ?? result.durationSec);
}

function listDoneSteps(stepResults: readonly StepResult[]): Step[] {
  const doneResults = stepResults.filter(isSetDone);
  return doneResults.map((result, index) =>
    createStep(result, result.repCount, result.durationSec, getRestSec(doneResults, result, index)),
  );
}

function deriveFormat(session: Session): Omit<Partial<WorkoutDefinition>, 'name'> {
  const { workoutFormat, roundStepCount } = session;
  const { activeSec } = session.recordedTimes ?? session;
  const recordedResults = session.recordedStepResults ?? session.stepResults;
  if (workoutFormat === 'amrap') {
    return {
      format: 'amrap',
      steps: recordedResults.slice(0, roundStepCount).map(createTargetStep),
      amrapCapSec: clampToRange(activeSec, AMRAP_CAP_SEC_RANGE),
    };
  }
  if (workoutFormat === 'tabata') {
    const roundCount = recordedResults.length;
    const totalRestSec = activeSec - sumBy(recordedResults, (result) => result.durationSec);
    const restSec = Math.round(totalRestSec / Math.max(1, roundCount - 1));
    return {
      format: 'tabata',
      steps: recordedResults.map(createTargetStep),
      tabata: {
        workSec: recordedResults[0]?.targetSec ?? 0,
        restSec: clampToRange(restSec, TABATA_REST_SEC_RANGE),
        roundCount,
      },
    };
  }
  return { steps: listDoneSteps(session.stepResults) };
}

/**
 * Returns a workout whose targets are the sets that were done in `session`. A Tabata or an AMRAP
 * keeps its format and targets. Returns null if the sets are too few or too many for a workout.
 */
export function deriveWorkoutDefinition(session: Session): WorkoutDefinition | null {
  const definition = createWorkoutDefinition({
    name: getSessionTitle(session),
    steps: [],
    ...deriveFormat(session),
  });
  return workoutDefinitionSchema.safeParse(definition).data ?? null;
}

/** Returns whether running `workout` again repeats the exercises of `session`. */
export function isRepeatOfSession(workout: WorkoutDefinition, session: Session): boolean {
  if (workout.format !== session.workoutFormat) return false;
  if (workout.format !== 'standard') return true;
  const listKeys = (steps: readonly (Step | StepResult)[]) => steps.map(getExerciseKey).join('\n');
  return listKeys(expandWorkout(workout)) === listKeys(session.stepResults);
}
