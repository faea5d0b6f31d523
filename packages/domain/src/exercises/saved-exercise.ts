import { z } from 'zod';

import { idSchema } from '../common/schemas';
import { customNameSchema, customTraitsSchema } from './custom-exercise';
import { CUSTOM_EXERCISE_ID, getExerciseKey, type ExerciseReference } from './exercise-reference';

const KEPT_ALIAS_COUNT = 20;
/** Leaves room for the aliases that several phones add concurrently. */
const MAX_ALIAS_COUNT = 100;

/** A user's own exercise. References identify it by its name, ignoring case, and not by `id`. */
export const savedExerciseSchema = customTraitsSchema.extend({
  id: idSchema,
  name: customNameSchema,
  /** Every name of a renamed exercise, latest last. Another phone can have written any of them. */
  aliases: z.array(customNameSchema).max(MAX_ALIAS_COUNT).optional(),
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

function listAliasKeys(exercise: SavedExercise): string[] {
  return (exercise.aliases ?? []).map((name) => getSavedExerciseKey({ ...exercise, name }));
}

/** An exercise that has had only one name gets no alias. */
export function addAliases(exercise: SavedExercise, names: readonly string[]): SavedExercise {
  const aliases = [...new Set([...(exercise.aliases ?? []), ...names])].slice(-KEPT_ALIAS_COUNT);
  return aliases.some((alias) => alias !== exercise.name) ? { ...exercise, aliases } : exercise;
}

export function removeAliases(exercise: SavedExercise, names: readonly string[]): SavedExercise {
  const removedNames = names.map((name) => name.toLowerCase());
  const aliases = exercise.aliases?.filter((alias) => !removedNames.includes(alias.toLowerCase()));
  return { ...exercise, aliases };
}

/** Returns `items` with the current reference of each of `exercises`. A name outranks an alias. */
export function updateExerciseReferences<Item extends ExerciseReference>(
  items: readonly Item[],
  exercises: readonly SavedExercise[],
): Item[] {
  return items.map((item) => {
    if (item.exerciseId !== CUSTOM_EXERCISE_ID) return item;
    const key = getExerciseKey(item);
    const exercise =
      exercises.find((candidate) => getSavedExerciseKey(candidate) === key) ??
      exercises.find((candidate) => listAliasKeys(candidate).includes(key));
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
