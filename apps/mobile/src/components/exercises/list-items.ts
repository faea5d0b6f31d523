import {
  createExerciseReference,
  createSavedExerciseReference,
  type Exercise,
  type ExerciseFilter,
  type ExerciseId,
  type ExerciseReference,
  EXERCISES,
  getExercise,
  getExerciseKey,
  type SavedExercise,
  searchExercises,
} from '@fitness/domain/exercises';

export interface ListedExercise extends Exercise {
  reference: ExerciseReference;
}

/** A string is the heading of a section. */
export type ListItem = ListedExercise | string;

const POPULAR_IDS: readonly ExerciseId[] = [
  'squat',
  'push-up',
  'bench-press',
  'back-squat',
  'deadlift',
  'pull-up',
  'lunge',
  'plank',
  'overhead-press',
  'barbell-row',
  'lat-pulldown',
  'bicep-curl',
  'lateral-raise',
  'triceps-pushdown',
  'leg-press',
  'romanian-deadlift',
  'sit-up',
  'burpee',
];

const MAX_ALTERNATIVE_COUNT = 6;

function createListedExercise(reference: ExerciseReference): ListedExercise {
  return { ...getExercise(reference), reference };
}

const listExercises = (ids: readonly string[]) =>
  ids.map(createExerciseReference).map(createListedExercise);

const POPULAR_EXERCISES = listExercises(POPULAR_IDS);
const OTHER_EXERCISES = listExercises(
  EXERCISES.filter(({ id }) => !POPULAR_IDS.includes(id))
    .sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1))
    .map(({ id }) => id),
);

/** Lists the exercises with the same main muscle as `reference`, by the muscles that they share. */
function listAlternatives(reference: ExerciseReference): ListedExercise[] {
  const { primaryMuscles, secondaryMuscles, hasReps } = getExercise(reference);
  const countSharedMuscles = (other: Exercise) =>
    other.primaryMuscles.filter((muscle) => primaryMuscles.includes(muscle)).length +
    other.secondaryMuscles.filter((muscle) => secondaryMuscles.includes(muscle)).length;
  return [...POPULAR_EXERCISES, ...OTHER_EXERCISES]
    .filter((other) => other.primaryMuscles[0] === primaryMuscles[0] && other.hasReps === hasReps)
    .filter((other) => getExerciseKey(other.reference) !== getExerciseKey(reference))
    .sort((first, second) => countSharedMuscles(second) - countSharedMuscles(first))
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

/** Returns the search results by relevance, or sections if `filter` has no query. */
export function createListItems(
  savedExercises: readonly SavedExercise[],
  filter: ExerciseFilter,
  replaced?: ExerciseReference,
): ListItem[] {
  const alternatives = replaced && filter.query.trim() === '' ? listAlternatives(replaced) : [];
  const isUnlisted = (exercise: ListedExercise) => !alternatives.includes(exercise);
  const sections = {
    'Same muscles': alternatives,
    'Your exercises': savedExercises.map(createSavedExerciseReference).map(createListedExercise),
    Popular: POPULAR_EXERCISES.filter(isUnlisted),
    'More, A to Z': OTHER_EXERCISES.filter(isUnlisted),
  };
  if (filter.query.trim() !== '') return searchExercises(Object.values(sections).flat(), filter);
  return Object.entries(sections).flatMap(([heading, exercises]) => {
    const matches = searchExercises(exercises, filter);
    return matches.length === 0 ? [] : [heading, ...matches];
  });
}
