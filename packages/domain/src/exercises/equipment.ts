import type { WeightUnit } from '../common/units';

export type Equipment =
  | 'none'
  | 'dumbbell'
  | 'barbell'
  | 'kettlebell'
  | 'plate'
  | 'cable'
  | 'machine'
  | 'smith-machine'
  | 'band'
  | 'pull-up-bar'
  | 'dip-bars'
  | 'bench'
  | 'rope'
  | 'other';

/**
 * What the weight of a set means. `external`: the load, which every set has. `bodyweight`: an
 * optional added load. `assistance`: not a load; it adds no tonnage, and less of it is better.
 */
export type LoadType = 'external' | 'bodyweight' | 'assistance';

type WeightSteps = Record<WeightUnit, number>;

/** A pair of the smallest common plates. */
const DEFAULT_WEIGHT_STEPS: WeightSteps = { kg: 2.5, lb: 5 };

/** Has an entry exactly for the equipment that is itself a load. */
const WEIGHT_STEPS: Partial<Record<Equipment, WeightSteps>> = {
  barbell: DEFAULT_WEIGHT_STEPS,
  'smith-machine': DEFAULT_WEIGHT_STEPS,
  plate: DEFAULT_WEIGHT_STEPS,
  cable: DEFAULT_WEIGHT_STEPS,
  dumbbell: { kg: 2, lb: 5 },
  kettlebell: { kg: 4, lb: 5 },
  machine: { kg: 5, lb: 10 },
};

export function isLoadedEquipment(equipment: Equipment): boolean {
  return equipment in WEIGHT_STEPS;
}

/** Returns the smallest weight change of `equipment`, in `unit`. */
export function getWeightStep(equipment: Equipment, unit: WeightUnit): number {
  return (WEIGHT_STEPS[equipment] ?? DEFAULT_WEIGHT_STEPS)[unit];
}
