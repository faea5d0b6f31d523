import type { ExerciseReference } from '@fitness/domain/exercises';
import type { SessionPlan, SessionSet, SessionView } from '@fitness/domain/session-engine';
import { groupSteps, type StepGroup } from '@fitness/domain/workouts';

export interface SetRow {
  set: SessionSet;
  /** Null for a warm-up set. */
  setNumber: number | null;
}

export interface ExerciseRows {
  reference: ExerciseReference;
  rows: SetRow[];
}

/** One exercise, superset or circuit of a session. */
export interface SetGroup {
  /** The id of its first set. */
  id: number;
  kind: StepGroup['kind'];
  exercises: ExerciseRows[];
  /** In the order in which they are done. */
  sets: SessionSet[];
}

export function groupSets(sets: readonly SessionSet[]): SetGroup[] {
  return groupSteps(sets.map((set) => ({ ...set.step, set }))).map(({ kind, exercises }) => {
    const groupedSets = exercises
      .flatMap((exercise) => exercise.sets)
      .sort((first, second) => first.stepIndex - second.stepIndex)
      .map(({ step }) => step.set);
    return {
      id: groupedSets[0]?.id ?? -1,
      kind,
      sets: groupedSets,
      exercises: exercises.map(({ reference, sets: entries }) => ({
        reference,
        rows: entries.map(({ step, setNumber }) => ({ set: step.set, setNumber })),
      })),
    };
  });
}

/** Returns the rows of the exercise card that has the set `setId`. */
export function findExerciseRows(sets: readonly SessionSet[], setId: number): SetRow[] {
  const exercises = groupSets(sets).flatMap((group) => group.exercises);
  return exercises.find(({ rows }) => rows.some(({ set }) => set.id === setId))?.rows ?? [];
}

/** False for a quick session that still has only its one set, and in free training. */
export function hasSeveralSteps(plan: SessionPlan, view: SessionView): boolean {
  return plan.workout !== null || (view.sets.length > 1 && !view.isRecognizing);
}
