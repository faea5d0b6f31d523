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

const INDEXED_EXERCISES = EXERCISES.map((exercise) => ({
  exercise,
  nameKey: createNameKey(exercise.name),
  aliasKeys: [exercise.id, ...exercise.aliases].map(createNameKey),
}));

const EXERCISES_BY_NAME_KEY = new Map(
  INDEXED_EXERCISES.flatMap(({ exercise, nameKey, aliasKeys }) =>
    [nameKey, ...aliasKeys].map((key) => [key, exercise] as const),
  ),
);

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
  const stems = splitIntoStems(filter.query);
  const containsQuery = (key: string) => stems.every((stem) => key.includes(stem));
  const candidates = INDEXED_EXERCISES.filter(
    ({ exercise }) =>
      (filter.muscleGroup === null || exercise.muscleGroups.includes(filter.muscleGroup)) &&
      (!filter.isCameraCountedOnly || exercise.poseModelKey !== null),
  );
  const nameMatches = candidates.filter(({ nameKey }) => containsQuery(nameKey));
  const aliasMatches = candidates.filter(
    ({ nameKey, aliasKeys }) => !containsQuery(nameKey) && aliasKeys.some(containsQuery),
  );
  return [...nameMatches, ...aliasMatches].map(({ exercise }) => exercise);
}
