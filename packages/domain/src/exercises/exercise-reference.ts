import { z } from 'zod';

import { createTextSchema } from '../common/schemas';
import { findExercise } from './catalogue/exercises';
import { createCustomExercise, customNameSchema, customTraitsSchema } from './custom-exercise';
import type { Exercise } from './exercise';

export const CUSTOM_EXERCISE_ID = 'custom';

/** Identifies an exercise: a catalogue id, or `CUSTOM_EXERCISE_ID` with a `customName`. */
export const exerciseReferenceSchema = z.object({
  exerciseId: createTextSchema(1, 40),
  customName: customNameSchema.nullable(),
  /** A copy from the author's saved exercise, so that a reference resolves for every user. */
  customTraits: customTraitsSchema.optional(),
});
export type ExerciseReference = z.infer<typeof exerciseReferenceSchema>;

export function createExerciseReference(exerciseId: string): ExerciseReference {
  return { exerciseId, customName: null };
}

/** Returns the reference fields of a step or a step result, without its other fields. */
export function pickExerciseReference({
  exerciseId,
  customName,
  customTraits,
}: ExerciseReference): ExerciseReference {
  return { exerciseId, customName, ...(customTraits && { customTraits }) };
}

/**
 * Returns the catalogue entry, or an uncounted exercise with the `customTraits` for an id that is
 * not in the catalogue. A `customName` replaces the name in both cases.
 */
export function getExercise(reference: ExerciseReference): Exercise {
  const exercise =
    findExercise(reference.exerciseId) ??
    createCustomExercise(CUSTOM_EXERCISE_ID, reference.customTraits);
  return reference.customName === null ? exercise : { ...exercise, name: reference.customName };
}

export function getExerciseName(reference: ExerciseReference): string {
  return getExercise(reference).name;
}

/** Returns a key that is equal for two references to the same exercise. */
export function getExerciseKey({ exerciseId, customName }: ExerciseReference): string {
  return exerciseId === CUSTOM_EXERCISE_ID
    ? `${exerciseId}:${customName?.toLowerCase() ?? ''}`
    : exerciseId;
}

export function isCameraCounted(reference: ExerciseReference): boolean {
  return getExercise(reference).poseModelKey !== null;
}
