import { normalizeSearchText } from '../common/search-text';
import { EXERCISES, type ExerciseId } from './catalogue/exercises';
import type { Exercise, MuscleGroup } from './exercise';

const ABBREVIATIONS = new Map([
  ['db', 'dumbbell'],
  ['bb', 'barbell'],
  ['kb', 'kettlebell'],
]);

function stemWord(word: string): string {
  return (ABBREVIATIONS.get(word) ?? word)
    .replace(/ies$/, 'y')
    .replace(/(ch|sh|ss|x)es$/, '$1')
    .replace(/s$/, '');
}

function splitIntoStems(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/['’]/g, '')
    .split(/[\s\-_.,:;/()]+/)
    .map(stemWord)
    .filter((stem) => stem !== '');
}

/** Maps "Push-ups", "push_up" and "PushUps" to the same key. */
function createNameKey(name: string): string {
  return splitIntoStems(name).join('');
}

const EXERCISES_BY_NAME_KEY = new Map(
  EXERCISES.flatMap((exercise) =>
    [exercise.id, exercise.name, ...exercise.aliases].map(
      (name) => [createNameKey(name), exercise] as const,
    ),
  ),
);

/** Each stem must match from the start of a word, and may run on into the next: "pushup". */
function containsStems(name: string, queryStems: readonly string[]): boolean {
  const suffixes = splitIntoStems(name).map((_, index, stems) => stems.slice(index).join(''));
  return queryStems.every((stem) => suffixes.some((suffix) => suffix.startsWith(stem)));
}

/** Matches a whole id, name or alias, ignoring case, accents, punctuation and plurals. */
export function findExerciseByName(name: string): Exercise<ExerciseId> | null {
  return EXERCISES_BY_NAME_KEY.get(createNameKey(name)) ?? null;
}

export interface ExerciseFilter {
  query: string;
  muscleGroup: MuscleGroup | null;
  isCameraCountedOnly: boolean;
}

/** Returns the exercises that pass `filter`. Name matches precede alias matches. */
export function searchExercises(filter: ExerciseFilter): Exercise[] {
  const queryStems = splitIntoStems(filter.query);
  const containsQuery = (name: string) => containsStems(name, queryStems);
  const candidates = EXERCISES.filter(
    (exercise) =>
      (filter.muscleGroup === null || exercise.muscleGroups.includes(filter.muscleGroup)) &&
      (!filter.isCameraCountedOnly || exercise.poseModelKey !== null),
  );
  const nameMatches = candidates.filter(({ name }) => containsQuery(name));
  const aliasMatches = candidates.filter(({ aliases }) => aliases.some(containsQuery));
  return [...new Set([...nameMatches, ...aliasMatches])];
}
