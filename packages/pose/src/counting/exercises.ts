import { ARM_EXERCISES } from './definitions/arm-exercises';
import { CARDIO_EXERCISES } from './definitions/cardio-exercises';
import { CORE_EXERCISES } from './definitions/core-exercises';
import type { ExerciseDefinition } from './definitions/exercise-definition';
import { HINGE_EXERCISES } from './definitions/hinge-exercises';
import { LEG_EXERCISES } from './definitions/leg-exercises';
import { PULL_EXERCISES } from './definitions/pull-exercises';
import { PUSH_EXERCISES } from './definitions/push-exercises';
import type { CameraView } from './types';

const EXERCISE_DEFINITIONS = {
  ...LEG_EXERCISES,
  ...HINGE_EXERCISES,
  ...PUSH_EXERCISES,
  ...PULL_EXERCISES,
  ...ARM_EXERCISES,
  ...CORE_EXERCISES,
  ...CARDIO_EXERCISES,
};

export type CountedExerciseId = keyof typeof EXERCISE_DEFINITIONS;

export function isCountedExerciseId(exerciseId: string): exerciseId is CountedExerciseId {
  return Object.hasOwn(EXERCISE_DEFINITIONS, exerciseId);
}

export const COUNTED_EXERCISE_IDS: readonly CountedExerciseId[] =
  Object.keys(EXERCISE_DEFINITIONS).filter(isCountedExerciseId);

export function getExerciseDefinition(exerciseId: CountedExerciseId): ExerciseDefinition {
  return EXERCISE_DEFINITIONS[exerciseId];
}

export function getBestCameraView(exerciseId: CountedExerciseId): CameraView {
  return EXERCISE_DEFINITIONS[exerciseId].bestCameraView;
}
