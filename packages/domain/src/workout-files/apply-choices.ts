import type { WeightUnit } from '../common/units';
import type { ExerciseReference } from '../exercises/exercise-reference';
import { convertToValidWeightKg } from '../weights/weight-code';
import { changeExercise } from '../workouts/create-step';
import type { ImportedWorkout } from './import-result';
import { resolveExercise } from './names';

/** What the user decided in the preview, once for the whole file. */
export interface ImportChoices {
  /** Null leaves weights without a unit out. */
  weightUnit: WeightUnit | null;
  /** The exercises that replace the matches of these names. */
  exercisesByName: ReadonlyMap<string, ExerciseReference>;
}

export const describeUnitlessWeight = (weight: number) =>
  `The weight “${weight}” has no unit (kg or lb) and is left out.`;

/** Returns each exercise name of the file with its match, in the order of first use. */
export function listExerciseMatches(workouts: readonly ImportedWorkout[]) {
  const sources = workouts.flatMap(({ stepSources }) => stepSources);
  return new Map(sources.map(({ name }) => [name, resolveExercise(name)]));
}

export function applyChoices(
  workout: ImportedWorkout,
  { weightUnit, exercisesByName }: ImportChoices,
): ImportedWorkout {
  const { definition, conversions, stepSources } = workout;
  const steps = definition.steps.map((step, index) => {
    const { name = '', unitlessWeight = null } = stepSources[index] ?? {};
    const exercise = exercisesByName.get(name);
    const changedStep = exercise ? changeExercise(step, exercise) : step;
    if (unitlessWeight === null || weightUnit === null) return changedStep;
    return { ...changedStep, plannedWeightKg: convertToValidWeightKg(unitlessWeight, weightUnit) };
  });
  const openConversions = conversions.filter(({ stepIndex, message }) => {
    if (stepIndex === null || steps[stepIndex]?.plannedWeightKg === null) return true;
    return message !== describeUnitlessWeight(stepSources[stepIndex]?.unitlessWeight ?? 0);
  });
  return { definition: { ...definition, steps }, conversions: openConversions, stepSources };
}
