import type { CountedExerciseId } from '@fitness/pose/counting';

import { CARDIO_MOTIONS } from './motions/cardio';
import type { ExerciseMotion } from './motions/common';
import { CORE_MOTIONS } from './motions/core';
import { LOWER_BODY_MOTIONS } from './motions/lower-body';
import { UPPER_BODY_MOTIONS } from './motions/upper-body';

export const EXERCISE_MOTIONS: Record<CountedExerciseId, ExerciseMotion> = {
  ...LOWER_BODY_MOTIONS,
  ...UPPER_BODY_MOTIONS,
  ...CORE_MOTIONS,
  ...CARDIO_MOTIONS,
};
