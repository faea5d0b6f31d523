import { ARM_EXERCISES } from './definitions/arm-exercises';
import type { ExerciseDefinition } from './definitions/exercise-definition';
import { FLOOR_EXERCISES } from './definitions/floor-exercises';
import { LEG_EXERCISES } from './definitions/leg-exercises';
import type { CameraView } from './types';

const EXERCISE_DEFINITIONS = { ...LEG_EXERCISES, ...FLOOR_EXERCISES, ...ARM_EXERCISES };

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
