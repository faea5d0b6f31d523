import type { Step } from '../workout';

/** One card of the editor. Its values are as typed, so they can be out of range or NaN. */
export interface DraftExercise {
  /** Unique within the draft. */
  id: number;
  /** At least one, warm-up sets first. None has a `supersetId`. */
  sets: Step[];
  /** The sets that the latest change removed, if it lowered the set count. */
  truncatedSets?: Step[];
}

/** One exercise, or the exercises of a superset or circuit. */
export type DraftGroup = DraftExercise[];

/** A workout's steps in the structure in which they are edited. */
export type Draft = DraftGroup[];

export function listWarmUpSets({ sets }: Pick<DraftExercise, 'sets'>): Step[] {
  return sets.filter((step) => step.isWarmUp);
}

export function listWorkingSets({ sets }: Pick<DraftExercise, 'sets'>): Step[] {
  return sets.filter((step) => !step.isWarmUp);
}

/** Returns the first working set, or the first set of an exercise that has only warm-up sets. */
export function getMainSet(exercise: Pick<DraftExercise, 'sets'>): Step {
  const step = listWorkingSets(exercise)[0] ?? exercise.sets[0];
  if (step === undefined) throw new Error('sets must not be empty');
  return step;
}

export function getRoundCount(group: DraftGroup): number {
  return Math.max(...group.map((exercise) => listWorkingSets(exercise).length));
}
