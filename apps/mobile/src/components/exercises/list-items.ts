import {
  createExerciseReference,
  createSavedExerciseReference,
  type Exercise,
  type ExerciseFilter,
  type ExerciseId,
  type ExerciseReference,
  EXERCISES,
  getExercise,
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

/** Returns the search results by relevance, or sections if `filter` has no query. */
export function createListItems(
  savedExercises: readonly SavedExercise[],
  filter: ExerciseFilter,
): ListItem[] {
  const sections = {
    'Your exercises': savedExercises.map(createSavedExerciseReference).map(createListedExercise),
    Popular: POPULAR_EXERCISES,
    'More, A to Z': OTHER_EXERCISES,
  };
  if (filter.query.trim() !== '') return searchExercises(Object.values(sections).flat(), filter);
  return Object.entries(sections).flatMap(([heading, exercises]) => {
    const matches = searchExercises(exercises, filter);
    return matches.length === 0 ? [] : [heading, ...matches];
  });
}
