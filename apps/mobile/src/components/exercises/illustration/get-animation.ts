import { findExercise, type ExerciseId } from '@fitness/domain/exercises';

import type { FigureAnimation } from './animation';
import { CARDIO_ANIMATIONS } from './animations/cardio';
import { CORE_ANIMATIONS } from './animations/core';
import { CUSTOM_EXERCISE_ANIMATION } from './animations/custom';
import { HINGE_ANIMATIONS } from './animations/hinge';
import { LEG_ANIMATIONS } from './animations/legs';
import { LOCOMOTION_ANIMATIONS } from './animations/locomotion';
import { PULL_ANIMATIONS } from './animations/pull';
import { PUSH_ANIMATIONS } from './animations/push';

const ANIMATIONS: Partial<Record<ExerciseId, FigureAnimation>> = {
  ...LEG_ANIMATIONS,
  ...HINGE_ANIMATIONS,
  ...PUSH_ANIMATIONS,
  ...PULL_ANIMATIONS,
  ...CORE_ANIMATIONS,
  ...CARDIO_ANIMATIONS,
  ...LOCOMOTION_ANIMATIONS,
};

export function getAnimation(exerciseId: string): FigureAnimation {
  const exercise = findExercise(exerciseId);
  return exercise === null
    ? CUSTOM_EXERCISE_ANIMATION
    : (ANIMATIONS[exercise.id] ?? ANIMATIONS[exercise.movementId] ?? CUSTOM_EXERCISE_ANIMATION);
}
