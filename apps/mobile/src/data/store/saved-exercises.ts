import {
  createSavedExerciseReference,
  CUSTOM_EXERCISE_ID,
  type ExerciseReference,
  getExerciseKey,
  getSavedExerciseKey,
  replaceExerciseReferences,
  type SavedExercise,
} from '@fitness/domain/exercises';
import { setStepResults } from '@fitness/domain/sessions';

import { createEmitter } from '@/utilities/emitter';
import type { StoreConnection } from './connection';
import { findDocument, selectDocuments } from './documents';
import type { createRecordWrites } from './record-writes';

/** `reference` now stands for every exercise with one of `exerciseKeys`. */
export interface ExerciseReplacement {
  exerciseKeys: readonly string[];
  reference: ExerciseReference;
}

/** The user's own exercises. Two phones can save one name offline; such records count as one. */
export function createSavedExercises(
  { database, runTransaction }: StoreConnection,
  writes: ReturnType<typeof createRecordWrites>,
) {
  const replacements = createEmitter<ExerciseReplacement>();
  const selectExercises = () => selectDocuments(database, 'exercises', 'ORDER BY id');
  const selectByKey = (exerciseKey: string) =>
    selectExercises().filter((exercise) => getSavedExerciseKey(exercise) === exerciseKey);

  function selectWithCustomExercise<Table extends 'workouts' | 'sessions'>(table: Table) {
    return selectDocuments(database, table, 'WHERE instr(document, ?)', [
      `"exerciseId":"${CUSTOM_EXERCISE_ID}"`,
    ]);
  }

  function updateReferences({ exerciseKeys, reference }: ExerciseReplacement): void {
    const replaceIn = <Item extends ExerciseReference>(items: readonly Item[]) =>
      replaceExerciseReferences(items, exerciseKeys, reference);
    const hasReference = (items: readonly ExerciseReference[]) =>
      items.some((item) => exerciseKeys.includes(getExerciseKey(item)));

    for (const workout of selectWithCustomExercise('workouts')) {
      if (hasReference(workout.steps))
        writes.save('workouts', { ...workout, steps: replaceIn(workout.steps) });
    }
    for (const session of selectWithCustomExercise('sessions')) {
      const { stepResults, editedSteps } = session;
      if (!hasReference([...stepResults, ...(editedSteps ?? [])])) continue;
      writes.save('sessions', {
        ...setStepResults(session, replaceIn(stepResults)),
        editedSteps: editedSteps && replaceIn(editedSteps),
      });
    }
  }

  function removeByKey(exerciseKey: string, keptId?: string): void {
    for (const { id } of selectByKey(exerciseKey))
      if (id !== keptId) writes.remove('exercises', id);
  }

  return {
    /** Sorted by name. */
    listExercises(): SavedExercise[] {
      const exercisesByKey = new Map(
        selectExercises()
          .reverse()
          .map((exercise) => [getSavedExerciseKey(exercise), exercise]),
      );
      return [...exercisesByKey.values()].sort((first, second) =>
        first.name.localeCompare(second.name),
      );
    },

    /** `exerciseKey` is a result of `getExerciseKey`. */
    findExercise: (exerciseKey: string): SavedExercise | null =>
      selectByKey(exerciseKey)[0] ?? null,

    /**
     * Saves `exercise`, and copies it into every workout and session that has its name, the name
     * of `original`, or `unsavedKey`. Returns false, and saves nothing, if `original` has been deleted.
     */
    saveExercise(
      exercise: SavedExercise,
      original: SavedExercise | null = null,
      unsavedKey?: string,
    ): boolean {
      if (original !== null && findDocument(database, 'exercises', original.id) === null)
        return false;
      let replacement: ExerciseReplacement | undefined;
      runTransaction(() => {
        if (original === null) writes.save('exercises', exercise);
        else writes.saveEdit('exercises', original, exercise);
        const saved = findDocument(database, 'exercises', exercise.id) ?? exercise;
        const exerciseKeys = [original ?? saved, saved].map(getSavedExerciseKey);
        if (unsavedKey !== undefined) exerciseKeys.push(unsavedKey);
        for (const exerciseKey of exerciseKeys) removeByKey(exerciseKey, saved.id);
        replacement = { exerciseKeys, reference: createSavedExerciseReference(saved) };
        updateReferences(replacement);
      });
      if (replacement) replacements.emit(replacement);
      return true;
    },

    /** Lets a draft that is not stored yet follow `saveExercise`. */
    subscribeToReplacements: replacements.subscribe,

    /** Workouts and sessions keep their copies. */
    removeExercise(exercise: SavedExercise): void {
      runTransaction(() => removeByKey(getSavedExerciseKey(exercise)));
    },
  };
}
