import { convertFromKilograms, convertToKilograms, type WeightUnit } from '../../common/units';
import { getWeightStep } from '../../exercises/equipment';
import { getExercise } from '../../exercises/exercise-reference';
import { changeTargetType } from '../create-step';
import type { Step } from '../workout';
import { type DraftExercise, getMainSet, listWarmUpSets, listWorkingSets } from './draft';

/** The fraction of the working weight for each warm-up set. Further sets repeat the last one. */
const WARM_UP_WEIGHT_FRACTIONS = [0.5, 0.7, 0.85] as const;
const MAX_WARM_UP_REST_SEC = 60;

/** Selects the working sets, all sets, or the set at an index. */
export type SetSelector = 'working' | 'all' | number;

function replaceSets({ id }: DraftExercise, sets: Step[]): DraftExercise {
  return { id, sets: [...listWarmUpSets({ sets }), ...listWorkingSets({ sets })] };
}

function isSelected(exercise: DraftExercise, selector: SetSelector, setIndex: number): boolean {
  if (selector === 'all') return true;
  if (selector !== 'working') return selector === setIndex;
  return !exercise.sets[setIndex]?.isWarmUp || listWorkingSets(exercise).length === 0;
}

/** `working` selects the warm-up sets of an exercise that has no others. */
export function selectSets(exercise: DraftExercise, selector: SetSelector): Step[] {
  return exercise.sets.filter((_, setIndex) => isSelected(exercise, selector, setIndex));
}

export function updateSets(
  exercise: DraftExercise,
  selector: SetSelector,
  updateSet: (step: Step) => Step,
): DraftExercise {
  const sets = exercise.sets.map((step, setIndex) =>
    isSelected(exercise, selector, setIndex) ? updateSet(step) : step,
  );
  return replaceSets(exercise, sets);
}

/** The only set of an exercise is not removed. */
export function removeSet(exercise: DraftExercise, setIndex: number): DraftExercise {
  if (exercise.sets.length === 1) return exercise;
  return replaceSets(
    exercise,
    exercise.sets.filter((_, index) => index !== setIndex),
  );
}

export function toggleWarmUp({ isWarmUp, ...step }: Step): Step {
  return isWarmUp ? step : { ...step, isWarmUp: true };
}

/**
 * Returns `exercise` with `setCount` working sets, by repeating or removing its last ones. Typing
 * "12" passes through 1, so sets that were removed just before are restored with their values.
 */
export function resizeWorkingSets(exercise: DraftExercise, setCount: number): DraftExercise {
  const knownSets = [...listWorkingSets(exercise), ...(exercise.truncatedSets ?? [])];
  const lastSet = knownSets.at(-1) ?? toggleWarmUp(getMainSet(exercise));
  const workingSets = Array.from({ length: setCount }, (_, index) => knownSets[index] ?? lastSet);
  return {
    id: exercise.id,
    sets: [...listWarmUpSets(exercise), ...workingSets],
    truncatedSets: knownSets.slice(setCount),
  };
}

/** Returns a lighter weight that the equipment can be loaded to. Assistance stays as it is. */
function computeWarmUpWeightKg(step: Step, warmUpIndex: number, unit: WeightUnit): number | null {
  const { equipment, loadType } = getExercise(step);
  if (step.plannedWeightKg === null || loadType === 'assistance') return step.plannedWeightKg;
  const fraction = WARM_UP_WEIGHT_FRACTIONS[warmUpIndex] ?? WARM_UP_WEIGHT_FRACTIONS[2];
  const weightStep = getWeightStep(equipment, unit);
  const weight = convertFromKilograms(step.plannedWeightKg, unit) * fraction;
  const stepCount = Math.round(weight / weightStep);
  return stepCount > 0 ? convertToKilograms(stepCount * weightStep, unit) : null;
}

/** Adds a lighter copy of the first working set after the other warm-up sets. */
export function addWarmUpSet(exercise: DraftExercise, unit: WeightUnit): DraftExercise {
  const mainSet = getMainSet(exercise);
  const targetType = getExercise(mainSet).hasReps ? 'reps' : 'seconds';
  const warmUpSet = {
    ...(mainSet.isOpen ? changeTargetType(mainSet, targetType) : mainSet),
    isWarmUp: true,
    restSec: Math.min(mainSet.restSec, MAX_WARM_UP_REST_SEC),
    plannedWeightKg: computeWarmUpWeightKg(mainSet, listWarmUpSets(exercise).length, unit),
  };
  return replaceSets(exercise, [...exercise.sets, warmUpSet]);
}
