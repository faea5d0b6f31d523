import { findExercise, type MovementId } from '@fitness/domain/exercises';

import type { ExerciseAnimations, FigureAnimation } from './animation';
import { CHEST_PRESS_ANIMATIONS } from './animations/chest-presses';
import { CONDITIONING_ANIMATIONS } from './animations/conditioning';
import { CURL_ANIMATIONS } from './animations/curls';
import { CUSTOM_EXERCISE_ANIMATION } from './animations/custom';
import { ENDURANCE_ANIMATIONS } from './animations/endurance';
import { HINGE_ANIMATIONS } from './animations/hinges';
import { LEG_ISOLATION_ANIMATIONS } from './animations/leg-isolation';
import { LUNGE_ANIMATIONS } from './animations/lunges';
import { OLYMPIC_LIFT_ANIMATIONS } from './animations/olympic-lifts';
import { PUSH_UP_ANIMATIONS } from './animations/push-ups';
import { ROW_ANIMATIONS } from './animations/rows';
import { SHOULDER_ANIMATIONS } from './animations/shoulders';
import { SQUAT_ANIMATIONS } from './animations/squats';
import { TRICEPS_ANIMATIONS } from './animations/triceps';
import { TRUNK_FLEXION_ANIMATIONS } from './animations/trunk-flexion';
import { TRUNK_STABILITY_ANIMATIONS } from './animations/trunk-stability';
import { VERTICAL_PULL_ANIMATIONS } from './animations/vertical-pulls';
import { applyEquipment } from './apply-equipment';

/** Every movement has an entry. An exercise has one if its posture differs from its movement's. */
const ANIMATIONS: ExerciseAnimations & Record<MovementId, FigureAnimation> = {
  ...SQUAT_ANIMATIONS,
  ...LUNGE_ANIMATIONS,
  ...LEG_ISOLATION_ANIMATIONS,
  ...HINGE_ANIMATIONS,
  ...OLYMPIC_LIFT_ANIMATIONS,
  ...CHEST_PRESS_ANIMATIONS,
  ...PUSH_UP_ANIMATIONS,
  ...SHOULDER_ANIMATIONS,
  ...VERTICAL_PULL_ANIMATIONS,
  ...ROW_ANIMATIONS,
  ...CURL_ANIMATIONS,
  ...TRICEPS_ANIMATIONS,
  ...TRUNK_FLEXION_ANIMATIONS,
  ...TRUNK_STABILITY_ANIMATIONS,
  ...CONDITIONING_ANIMATIONS,
  ...ENDURANCE_ANIMATIONS,
};

const animationsByExerciseId = new Map<string, FigureAnimation>();

/** Returns the same object for every call with `exerciseId`. */
export function getAnimation(exerciseId: string): FigureAnimation {
  const exercise = findExercise(exerciseId);
  if (exercise === null) return CUSTOM_EXERCISE_ANIMATION;
  const animation =
    animationsByExerciseId.get(exerciseId) ??
    applyEquipment(ANIMATIONS[exercise.id] ?? ANIMATIONS[exercise.movementId], exercise.equipment);
  animationsByExerciseId.set(exerciseId, animation);
  return animation;
}
