import {
  addAliases,
  createSavedExerciseReference,
  CUSTOM_EXERCISE_ID,
  type ExerciseReference,
  getExerciseKey,
  getSavedExerciseKey,
  removeAliases,
  type SavedExercise,
  updateExerciseReferences,
} from '@fitness/domain/exercises';
import { type Session, setStepResults } from '@fitness/domain/sessions';
import { isJsonEqual } from '@fitness/domain/sync';
import type { Workout } from '@fitness/domain/workouts';

import { createEmitter } from '@/utilities/emitter';
import type { StoreConnection } from './connection';
import { findDocument, selectDocuments } from './documents';
import type { RecordWrites } from './record-writes';

/** `reference` now stands for every exercise with one of `exerciseKeys`. */
export interface ExerciseReplacement {
  exerciseKeys: readonly string[];
  reference: ExerciseReference;
}

/** The user's own exercises. Two phones can save one name offline; such records count as one. */
export function createSavedExercises(
  { database, runTransaction }: StoreConnection,
  writes: RecordWrites,
) {
  const replacements = createEmitter<ExerciseReplacement>();
  const selectExercises = () => selectDocuments(database, 'exercises', 'ORDER BY id');
  const selectByKey = (exerciseKey: string) =>
    selectExercises().filter((exercise) => getSavedExerciseKey(exercise) === exerciseKey);

  function updateWorkout(workout: Workout, exercises: readonly SavedExercise[]): void {
    const steps = updateExerciseReferences(workout.steps, exercises);
    if (!isJsonEqual(steps, workout.steps))
      writes.saveConditionally('workouts', { ...workout, steps });
  }

  function updateSession(session: Session, exercises: readonly SavedExercise[]): void {
    const stepResults = updateExerciseReferences(session.stepResults, exercises);
    const editedSteps =
      session.editedSteps && updateExerciseReferences(session.editedSteps, exercises);
    if (!isJsonEqual([stepResults, editedSteps], [session.stepResults, session.editedSteps]))
      writes.saveConditionally('sessions', {
        ...setStepResults(session, stepResults),
        editedSteps,
      });
  }

  /**
   * Copies the saved exercises into the workouts and sessions that refer to them, or only into the
   * records with `recordIds`. A write that loses to another phone's edit is repeated after the pull.
   */
  function updateReferences(table: 'workouts' | 'sessions', recordIds?: readonly string[]): void {
    const exercises = selectExercises();
    if (exercises.length === 0) return;
    const clauses = `WHERE instr(document, ?) ${recordIds ? 'AND id IN (SELECT value FROM json_each(?))' : ''}`;
    const parameters = [`"exerciseId":"${CUSTOM_EXERCISE_ID}"`];
    if (recordIds) parameters.push(JSON.stringify(recordIds));
    for (const record of selectDocuments(database, table, clauses, parameters)) {
      if ('stepResults' in record) updateSession(record, exercises);
      else updateWorkout(record, exercises);
    }
  }

  /** A name belongs to the exercise that had it last. */
  function assignAliases(exerciseId: string, names: readonly string[]): void {
    for (const exercise of selectExercises()) {
      const updateNames = exercise.id === exerciseId ? addAliases : removeAliases;
      writes.save('exercises', updateNames(exercise, names));
    }
  }

  function removeByKey(exerciseKey: string, keptId?: string): void {
    for (const { id } of selectByKey(exerciseKey))
      if (id !== keptId) writes.remove('exercises', id);
  }

  return {
    updateReferences,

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
     * Saves `exercise`, and copies it into every workout and session that has its name, an alias
     * or `unsavedName`. Returns false, and saves nothing, if `original` has been deleted.
     */
    saveExercise(
      exercise: SavedExercise,
      original: SavedExercise | null = null,
      unsavedName?: string | null,
    ): boolean {
      const previous = findDocument(database, 'exercises', exercise.id);
      if (original !== null && previous === null) return false;
      const replacedNames = [previous?.name, unsavedName].flatMap((name) => name ?? []);
      let saved = exercise;
      runTransaction(() => {
        if (original === null) writes.save('exercises', exercise);
        else writes.saveEdit('exercises', original, exercise);
        saved = findDocument(database, 'exercises', exercise.id) ?? exercise;
        assignAliases(saved.id, [...replacedNames, saved.name]);
        for (const version of [previous ?? saved, saved])
          removeByKey(getSavedExerciseKey(version), saved.id);
        updateReferences('workouts');
        updateReferences('sessions');
      });
      const reference = createSavedExerciseReference(saved);
      const exerciseKeys = [saved.name, ...replacedNames].map((customName) =>
        getExerciseKey({ ...reference, customName }),
      );
      replacements.emit({ exerciseKeys, reference });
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
