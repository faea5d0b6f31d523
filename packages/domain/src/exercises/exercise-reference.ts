import { z } from 'zod';

import { createTextSchema } from '../common/schemas';
import { findExercise } from './catalogue/exercises';
import type { Exercise } from './exercise';

export const CUSTOM_EXERCISE_ID = 'custom';
const CUSTOM_NAME_LENGTH_RANGE = { min: 1, max: 80 };

/** Identifies an exercise: a catalogue id, or `CUSTOM_EXERCISE_ID` with a `customName`. */
export const exerciseReferenceSchema = z.object({
  exerciseId: createTextSchema(1, 40),
  customName: createTextSchema(
    CUSTOM_NAME_LENGTH_RANGE.min,
    CUSTOM_NAME_LENGTH_RANGE.max,
  ).nullable(),
});
export type ExerciseReference = z.infer<typeof exerciseReferenceSchema>;

const CUSTOM_EXERCISE: Exercise = {
  id: CUSTOM_EXERCISE_ID,
  name: 'Exercise',
  poseModelKey: null,
  cameraFraming: null,
  hasReps: true,
  defaultBpm: 60,
  beatsPerRep: 2,
  muscleGroups: [],
  equipment: 'none',
  instructions: [],
  aliases: [],
};

export function createExerciseReference(exerciseId: string): ExerciseReference {
  return { exerciseId, customName: null };
}

/**
 * Returns the catalogue entry, or a generic uncounted exercise for an id that is not in the
 * catalogue. A `customName` replaces the name in both cases.
 */
export function getExercise(reference: ExerciseReference): Exercise {
  const exercise = findExercise(reference.exerciseId) ?? CUSTOM_EXERCISE;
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
