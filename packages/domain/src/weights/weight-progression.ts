import { convertFromKilograms, type WeightUnit } from '../common/units';
import { getWeightStep } from '../exercises/equipment';
import type { Exercise } from '../exercises/exercise';
import { getExercise, getExerciseKey } from '../exercises/exercise-reference';
import type { Session, StepResult } from '../sessions/session';
import type { Step } from '../workouts/workout';
import { getLastWeightKg } from './load';
import { convertToValidWeightKg } from './weight-code';

/** A weight that is further than this from a multiple of 0.25 was entered in the other unit. */
const QUARTER_TOLERANCE = 0.02;

/** The weights that follow from the last session of the same workout. */
export interface WeightProgression {
  /** `advance`: every working set met its target. `repeat`: the weights stay as they were lifted. */
  kind: 'advance' | 'repeat';
  /** The start of the session on which it rests. */
  startedAt: string;
  /** One for each working set of that session. It applies while the planned weight is the same. */
  sets: {
    plannedWeightKg: number | null;
    previousWeightKg: number | null;
    repCount: number;
    weightKg: number | null;
  }[];
}

/** Returns the next heavier load, or the next lighter assistance, which is none after the last. */
function getNextWeightKg(weightKg: number, exercise: Exercise, unit: WeightUnit): number | null {
  const weightStep = getWeightStep(exercise.equipment, unit);
  const weight = convertFromKilograms(weightKg, unit);
  const isInUnit = Math.abs(weight * 4 - Math.round(weight * 4)) < QUARTER_TOLERANCE;
  const gridSize = isInUnit ? 0.25 : weightStep;
  const baseWeight = Math.round(weight / gridSize) * gridSize;
  return exercise.loadType === 'assistance'
    ? convertToValidWeightKg(baseWeight - weightStep, unit)
    : (convertToValidWeightKg(baseWeight + weightStep, unit) ?? weightKg);
}

/** The target can have been raised since, and a set with two weights met it with neither. */
function hasMetTarget(result: StepResult | undefined, step: Step | undefined): boolean {
  const pastTarget = result?.targetReps ?? result?.plannedRepCount;
  if (result === undefined || pastTarget === undefined) return false;
  const target = Math.max(pastTarget, step?.targetReps ?? step?.plannedRepCount ?? 0);
  return result.repCount >= target && result.weightEntries.length <= 1;
}

/**
 * Suggests the weights of one exercise. Returns null if it had no weight last time, and for a
 * body-weight exercise whose workout plans none.
 *
 * @param steps The exercise's steps in the workout that is about to start.
 * @param latestSessions The finished sessions of that workout, newest first.
 */
export function suggestWeights(
  steps: readonly Step[],
  latestSessions: readonly Session[],
  unit: WeightUnit,
): WeightProgression | null {
  const workingSteps = steps.filter((step) => !step.isWarmUp);
  const [firstStep] = workingSteps;
  if (firstStep === undefined) return null;
  const exercise = getExercise(firstStep);
  const hasPlannedWeight = workingSteps.some((step) => step.plannedWeightKg !== null);
  if (exercise.loadType === 'bodyweight' && !hasPlannedWeight) return null;

  const isWorkingResult = (result: StepResult) =>
    getExerciseKey(result) === getExerciseKey(firstStep) && !result.isWarmUp;
  const session = latestSessions.find(({ stepResults }) =>
    stepResults.some((result) => isWorkingResult(result) && result.repCount > 0),
  );
  const results = session?.stepResults.filter(isWorkingResult) ?? [];
  if (!session || results.every((result) => getLastWeightKg(result) === null)) return null;

  const setCount = Math.max(results.length, workingSteps.length);
  const isAdvance = Array.from({ length: setCount }).every((_, index) =>
    hasMetTarget(results[index], workingSteps[index]),
  );
  const sets = results
    .filter((result) => result.repCount > 0)
    .map((result) => {
      const previousWeightKg = getLastWeightKg(result);
      return {
        plannedWeightKg: result.plannedWeightKg ?? null,
        previousWeightKg,
        repCount: result.repCount,
        weightKg:
          isAdvance && previousWeightKg !== null
            ? getNextWeightKg(previousWeightKg, exercise, unit)
            : previousWeightKg,
      };
    });
  return { kind: isAdvance ? 'advance' : 'repeat', startedAt: session.startedAt, sets };
}
