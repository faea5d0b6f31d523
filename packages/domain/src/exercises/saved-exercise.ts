import { z } from 'zod';

import { idSchema } from '../common/schemas';
import { customNameSchema, customTraitsSchema } from './custom-exercise';
import { CUSTOM_EXERCISE_ID, getExerciseKey, type ExerciseReference } from './exercise-reference';

const MAX_FORMER_NAME_COUNT = 50;

/** A user's own exercise. References identify it by its name, ignoring case, and not by `id`. */
export const savedExerciseSchema = customTraitsSchema.extend({
  id: idSchema,
  name: customNameSchema,
  /** Another phone can still have written these. The latest comes last. */
  formerNames: z.array(customNameSchema).max(MAX_FORMER_NAME_COUNT).optional(),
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

/** Lists the keys of the name and the former names of `exercise`. */
export function listSavedExerciseKeys(exercise: SavedExercise): string[] {
  const { name, formerNames = [] } = exercise;
  return [name, ...formerNames].map((name) => getSavedExerciseKey({ ...exercise, name }));
}

export function addFormerNames(exercise: SavedExercise, names: readonly string[]): SavedExercise {
  const formerNames = [...new Set([...(exercise.formerNames ?? []), ...names])]
    .filter((name) => name !== exercise.name)
    .slice(-MAX_FORMER_NAME_COUNT);
  return { ...exercise, formerNames: formerNames.length > 0 ? formerNames : undefined };
}

export function removeFormerNames(
  exercise: SavedExercise,
  names: readonly string[],
): SavedExercise {
  const removedNames = names.map((name) => name.toLowerCase());
  const formerNames = exercise.formerNames?.filter(
    (name) => !removedNames.includes(name.toLowerCase()),
  );
  return { ...exercise, formerNames };
}

/** Returns `items` with the current reference of each of `exercises`. A name outranks a former name. */
export function updateExerciseReferences<Item extends ExerciseReference>(
  items: readonly Item[],
  exercises: readonly SavedExercise[],
): Item[] {
  return items.map((item) => {
    if (item.exerciseId !== CUSTOM_EXERCISE_ID) return item;
    const key = getExerciseKey(item);
    const exercise =
      exercises.find((candidate) => getSavedExerciseKey(candidate) === key) ??
      exercises.find((candidate) => listSavedExerciseKeys(candidate).includes(key));
    return exercise ? { ...item, ...createSavedExerciseReference(exercise) } : item;
  });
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
