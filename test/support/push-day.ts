import { createExerciseReference } from '@fitness/domain/exercises';
import { createRepStep } from '@fitness/domain/workouts';

import { buildWorkout } from '../factories';

function createSets(setCount, exerciseId, repCount, plannedWeightKg, options = {}) {
  const step = createRepStep(createExerciseReference(exerciseId), repCount, {
    plannedWeightKg,
    restSec: 90,
    ...options,
  });
  return Array.from({ length: setCount }, () => step);
}

/** Six exercises and 20 sets, with a warm-up and a superset. */
export function buildPushDay() {
  const supersetRound = [
    ...createSets(1, 'lateral-raise', 12, 10, { supersetId: 'shoulders', restSec: 0 }),
    ...createSets(1, 'face-pull', 15, 20, { supersetId: 'shoulders' }),
  ];
  const steps = [
    ...createSets(1, 'bench-press', 10, 40, { isWarmUp: true }),
    ...createSets(4, 'bench-press', 8, 80, { restSec: 120 }),
    ...supersetRound,
    ...supersetRound,
    ...supersetRound,
    ...createSets(3, 'shoulder-press', 10, 22),
    ...createSets(3, 'triceps-pushdown', 12, 25),
    ...createSets(3, 'push-up', 15, null),
  ];
  return buildWorkout({ name: 'Push day', steps });
}
