import type { z } from 'zod';

import { idSchema } from '../common/schemas';
import { customNameSchema, customTraitsSchema } from './custom-exercise';
import { CUSTOM_EXERCISE_ID, getExerciseKey, type ExerciseReference } from './exercise-reference';

/** A user's own exercise. References identify it by its name, ignoring case, and not by `id`. */
export const savedExerciseSchema = customTraitsSchema.extend({
  id: idSchema,
  name: customNameSchema,
});
export type SavedExercise = z.infer<typeof savedExerciseSchema>;

export function createSavedExerciseReference({
  name,
  type,
  primaryMuscles,
  secondaryMuscles,
}: SavedExercise): ExerciseReference {
  return {
    exerciseId: CUSTOM_EXERCISE_ID,
    customName: name,
    customTraits: { type, primaryMuscles, secondaryMuscles },
  };
}

export function getSavedExerciseKey(exercise: SavedExercise): string {
  return getExerciseKey(createSavedExerciseReference(exercise));
}

/** Returns `items` with `replacement` as the reference of each item that has one of `exerciseKeys`. */
export function replaceExerciseReferences<Item extends ExerciseReference>(
  items: readonly Item[],
  exerciseKeys: readonly string[],
  replacement: ExerciseReference,
): Item[] {
  return items.map((item) =>
    exerciseKeys.includes(getExerciseKey(item)) ? { ...item, ...replacement } : item,
  );
}
