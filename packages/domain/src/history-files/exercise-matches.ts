import {
  CUSTOM_EXERCISE_ID,
  createExerciseReference,
  type ExerciseReference,
} from '../exercises/exercise-reference';
import { matchExerciseName } from '../exercises/names/match-exercise-name';
import type { Progress } from '../import-files';
import type { History, LoggedSet } from './types';

/** The exercise that the sets under one name are imported as. */
export interface LoggedExercise {
  name: string;
  setCount: number;
  exercise: ExerciseReference;
}

function matchSets(name: string, sets: readonly LoggedSet[]): ExerciseReference {
  const exportedExercise = sets[0]?.exercise;
  if (exportedExercise) return exportedExercise;
  const exerciseId = matchExerciseName(name)?.id;
  if (exerciseId === undefined) return { exerciseId: CUSTOM_EXERCISE_ID, customName: name };
  // A log that says only "Squat" and states weights means the barbell lift.
  const isBackSquat =
    /^squats?$/i.test(name) &&
    sets.some(({ loads }) => loads.some(({ weight }) => weight !== null));
  return createExerciseReference(isBackSquat ? 'back-squat' : exerciseId);
}

/** Matches each name in `history` to the catalogue. The most used name comes first. */
export function* matchExercises(history: History): Progress<LoggedExercise[]> {
  const setsByName = new Map<string, LoggedSet[]>();
  for (const session of history.sessions) {
    for (const set of session.sets) {
      const sets = setsByName.get(set.exerciseName) ?? [];
      setsByName.set(set.exerciseName, sets);
      sets.push(set);
    }
    yield 0;
  }
  const exercises: LoggedExercise[] = [];
  for (const [name, sets] of setsByName) {
    exercises.push({ name, setCount: sets.length, exercise: matchSets(name, sets) });
    yield exercises.length / setsByName.size;
  }
  return exercises.sort((first, second) => second.setCount - first.setCount);
}
