export const MUSCLE_GROUPS = [
  'legs',
  'glutes',
  'chest',
  'back',
  'shoulders',
  'arms',
  'core',
  'cardio',
] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

/** The regions of the muscle map. `upper-back` includes the lats. */
export const MUSCLES = [
  'chest',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'traps',
  'upper-back',
  'lower-back',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'calves',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export interface ExerciseMuscles {
  primaryMuscles: readonly Muscle[];
  secondaryMuscles: readonly Muscle[];
}

/** A muscle that no set trains is absent. */
export type MuscleSetCounts = Partial<Record<Muscle, number>>;

const SECONDARY_SET_FRACTION = 0.5;

const GROUPS_BY_MUSCLE: Record<Muscle, MuscleGroup> = {
  chest: 'chest',
  shoulders: 'shoulders',
  biceps: 'arms',
  triceps: 'arms',
  forearms: 'arms',
  traps: 'back',
  'upper-back': 'back',
  'lower-back': 'back',
  abs: 'core',
  obliques: 'core',
  glutes: 'glutes',
  quads: 'legs',
  hamstrings: 'legs',
  adductors: 'legs',
  calves: 'legs',
};

/** Returns the distinct groups of `muscles`, in their order. */
export function listGroupsOfMuscles(muscles: readonly Muscle[]): MuscleGroup[] {
  return [...new Set(muscles.map((muscle) => GROUPS_BY_MUSCLE[muscle]))];
}

/** Counts each of `sets` as 1 for its primary muscles and as 0.5 for its secondary muscles. */
export function countMuscleSets(sets: readonly ExerciseMuscles[]): MuscleSetCounts {
  const setCounts: MuscleSetCounts = {};
  const addSet = (muscles: readonly Muscle[], fraction: number) => {
    for (const muscle of muscles) setCounts[muscle] = (setCounts[muscle] ?? 0) + fraction;
  };
  for (const { primaryMuscles, secondaryMuscles } of sets) {
    addSet(primaryMuscles, 1);
    addSet(secondaryMuscles, SECONDARY_SET_FRACTION);
  }
  return setCounts;
}
