import type { Exercise } from '../exercise';
import { CHEST_PRESS_EXERCISES } from './movements/chest-presses';
import { CONDITIONING_EXERCISES } from './movements/conditioning';
import { CURL_EXERCISES } from './movements/curls';
import { ENDURANCE_EXERCISES } from './movements/endurance';
import { HINGE_EXERCISES } from './movements/hinges';
import { LEG_ISOLATION_EXERCISES } from './movements/leg-isolation';
import { LUNGE_EXERCISES } from './movements/lunges';
import { OBLIQUE_EXERCISES } from './movements/obliques';
import { OLYMPIC_LIFT_EXERCISES } from './movements/olympic-lifts';
import { PUSH_UP_EXERCISES } from './movements/push-ups';
import { ROW_EXERCISES } from './movements/rows';
import { SHOULDER_PRESS_EXERCISES } from './movements/shoulder-presses';
import { SHOULDER_RAISE_EXERCISES } from './movements/shoulder-raises';
import { SQUAT_EXERCISES } from './movements/squats';
import { TRICEPS_EXERCISES } from './movements/triceps';
import { TRUNK_FLEXION_EXERCISES } from './movements/trunk-flexion';
import { TRUNK_STABILITY_EXERCISES } from './movements/trunk-stability';
import { VERTICAL_PULL_EXERCISES } from './movements/vertical-pulls';

const exercises = [
  ...SQUAT_EXERCISES,
  ...LUNGE_EXERCISES,
  ...LEG_ISOLATION_EXERCISES,
  ...HINGE_EXERCISES,
  ...OLYMPIC_LIFT_EXERCISES,
  ...CHEST_PRESS_EXERCISES,
  ...PUSH_UP_EXERCISES,
  ...SHOULDER_PRESS_EXERCISES,
  ...SHOULDER_RAISE_EXERCISES,
  ...VERTICAL_PULL_EXERCISES,
  ...ROW_EXERCISES,
  ...CURL_EXERCISES,
  ...TRICEPS_EXERCISES,
  ...TRUNK_FLEXION_EXERCISES,
  ...OBLIQUE_EXERCISES,
  ...TRUNK_STABILITY_EXERCISES,
  ...CONDITIONING_EXERCISES,
  ...ENDURANCE_EXERCISES,
];

export type ExerciseId = (typeof exercises)[number]['id'];
export type MovementId = (typeof exercises)[number]['movementId'];
export type CatalogueExercise = Exercise<ExerciseId, MovementId>;

export const EXERCISES: readonly CatalogueExercise[] = exercises;

const EXERCISES_BY_ID = new Map<string, CatalogueExercise>(
  EXERCISES.map((exercise) => [exercise.id, exercise]),
);

/** Returns null for `CUSTOM_EXERCISE_ID` and for any other id that is not in the catalogue. */
export function findExercise(exerciseId: string): CatalogueExercise | null {
  return EXERCISES_BY_ID.get(exerciseId) ?? null;
}
