import { convertFromKilograms, type WeightUnit } from '../../common/units';
import { getWeightStep } from '../../exercises/equipment';
import { convertToValidWeightKg } from '../../weights/weight-code';
import type { Prescription } from '../workouts/prescription';
import type { Track } from '../workouts/tracks';

const WEIGHT_REDUCTION_FRACTION = 0.1;
/** With a smaller share of its lowest target, a variant is too hard. */
const MIN_REACHABLE_FRACTION = 0.6;

function findVariant({ exercises }: Track, { exercise }: Prescription, offset: number) {
  return exercises[exercises.findIndex(({ id }) => id === exercise.id) + offset];
}

/** Adds one step of the equipment, or removes the steps nearest to 10%. */
function changeWeight({ exercise, weightKg }: Prescription, direction: 1 | -1, unit: WeightUnit) {
  if (weightKg === null) return null;
  const step = getWeightStep(exercise.equipment, unit);
  const weight = Math.round(convertFromKilograms(weightKg, unit) * 4) / 4;
  const stepCount =
    direction === 1 ? 1 : -Math.max(1, Math.round((weight * WEIGHT_REDUCTION_FRACTION) / step));
  return convertToValidWeightKg(weight + stepCount * step, unit);
}

/** Returns the same exercise with up to `stepCount` more steps of its target, largest first. */
export function listHigherTargets({ range }: Track, current: Prescription, stepCount: number) {
  return Array.from({ length: stepCount }, (_, index) => ({
    ...current,
    target: current.target + (stepCount - index) * range.step,
  })).filter(({ target }) => target <= range.max);
}

/** Returns the next weight or variant, at its entry target, or null if there is none. */
export function findHarderStage(
  track: Track,
  current: Prescription,
  unit: WeightUnit,
): Prescription | null {
  const weightKg = changeWeight(current, 1, unit);
  if (weightKg !== null) return { ...current, weightKg, target: track.range.entry };
  const exercise = findVariant(track, current, 1);
  return exercise ? { exercise, target: track.range.entry, weightKg: null } : null;
}

/**
 * Returns easier work than `current`, most preferred first. The last has no higher target.
 *
 * @param reachedAmount What the user managed in a set, in the unit of the target.
 */
export function listEasierPrescriptions(
  track: Track,
  current: Prescription,
  reachedAmount: number,
  unit: WeightUnit,
): Prescription[] {
  const { min, entry, start, step } = track.range;
  const weightKg = changeWeight(current, -1, unit);
  if (weightKg !== null) return [{ ...current, weightKg }];

  const target = Math.min(current.target - step, Math.floor(reachedAmount / step) * step);
  const exercise = findVariant(track, current, -1);
  if (exercise && target < Math.max(min, entry * MIN_REACHABLE_FRACTION)) {
    return [Math.max(start, current.target), current.target].map((easierTarget) => ({
      exercise,
      target: easierTarget,
      weightKg: null,
    }));
  }
  return [{ ...current, target: Math.max(min, target) }];
}
