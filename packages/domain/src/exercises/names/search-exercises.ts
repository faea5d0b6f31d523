import type { Equipment } from '../equipment';
import type { Exercise } from '../exercise';
import type { MuscleGroup } from '../muscles';
import { matchExerciseName } from './match-exercise-name';
import { splitIntoTerms, splitIntoWords } from './split-name';

export interface ExerciseFilter {
  query: string;
  muscleGroup: MuscleGroup | null;
  equipment: Equipment | null;
  isCameraCountedOnly: boolean;
}

/** The texts that a query word can be a prefix of. */
interface SearchKeys {
  nameKeys: string[];
  allKeys: string[];
}

const searchKeysByExercise = new WeakMap<Exercise, SearchKeys>();

/** A key runs from a word to the end of `text`, so that "pushup" finds "Push-up". */
function listKeys(text: string): string[] {
  return splitIntoWords(text).map((_, index, words) => words.slice(index).join(''));
}

function getSearchKeys(exercise: Exercise): SearchKeys {
  const cachedKeys = searchKeysByExercise.get(exercise);
  if (cachedKeys) return cachedKeys;
  const { name, aliases, movementNames, equipment, primaryMuscles } = exercise;
  const keys = {
    nameKeys: listKeys(name),
    allKeys: [name, ...aliases, ...movementNames, equipment, ...primaryMuscles].flatMap(listKeys),
  };
  searchKeysByExercise.set(exercise, keys);
  return keys;
}

/** Returns the `exercises` that pass `filter`: an exact match, then name matches, then the rest. */
export function searchExercises<Item extends Exercise>(
  exercises: readonly Item[],
  { query, muscleGroup, equipment, isCameraCountedOnly }: ExerciseFilter,
): Item[] {
  const candidates = exercises.filter(
    (exercise) =>
      (muscleGroup === null || exercise.muscleGroups.includes(muscleGroup)) &&
      (equipment === null || exercise.equipment === equipment) &&
      (!isCameraCountedOnly || exercise.poseModelKey !== null),
  );
  if (query.trim() === '') return candidates;
  const exactMatchId = matchExerciseName(query)?.id;
  const listMatches = (prefixes: readonly string[], field: keyof SearchKeys) =>
    candidates.filter((exercise) => {
      const keys = getSearchKeys(exercise)[field];
      return (
        prefixes.length > 0 &&
        prefixes.every((prefix) => keys.some((key) => key.startsWith(prefix)))
      );
    });
  const words = splitIntoWords(query);
  return [
    ...new Set([
      ...candidates.filter(({ id }) => id === exactMatchId),
      ...listMatches(words, 'nameKeys'),
      ...listMatches(words, 'allKeys'),
      ...listMatches(splitIntoTerms(query), 'allKeys'),
    ]),
  ];
}
