import { CARDIO_EXERCISES } from './cardio';
import { CORE_EXERCISES } from './core';
import { LEG_EXERCISES } from './legs';
import { PULL_EXERCISES } from './pull';
import { PUSH_EXERCISES } from './push';
import type { Exercise } from '../exercise';

const exercises = [
  ...LEG_EXERCISES,
  ...PUSH_EXERCISES,
  ...PULL_EXERCISES,
  ...CORE_EXERCISES,
  ...CARDIO_EXERCISES,
];

export type ExerciseId = (typeof exercises)[number]['id'];

export const EXERCISES: readonly Exercise<ExerciseId>[] = exercises;

const EXERCISES_BY_ID = new Map<string, Exercise<ExerciseId>>(
  EXERCISES.map((exercise) => [exercise.id, exercise]),
);

/** Returns null for `CUSTOM_EXERCISE_ID` and for any other id that is not in the catalogue. */
export function findExercise(exerciseId: string): Exercise<ExerciseId> | null {
  return EXERCISES_BY_ID.get(exerciseId) ?? null;
}
