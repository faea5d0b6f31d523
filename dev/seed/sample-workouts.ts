import { randomUUID } from 'node:crypto';

import { createExerciseReference } from '@fitness/domain/exercises';
import {
  createRepStep,
  createTimedStep,
  createWorkout,
  createWorkoutDefinition,
  type Step,
  type Workout,
} from '@fitness/domain/workouts';

function createSets(
  setCount: number,
  exerciseId: string,
  repCount: number,
  plannedWeightKg: number | null = null,
): Step[] {
  const step = createRepStep(createExerciseReference(exerciseId), repCount, {
    restSec: 60,
    plannedWeightKg,
  });
  return Array.from({ length: setCount }, () => step);
}

export function createSampleWorkout(name: string, steps: Step[]): Workout {
  const identity = {
    id: randomUUID(),
    source: 'created',
    updatedAt: new Date().toISOString(),
  } as const;
  return createWorkout(createWorkoutDefinition({ name, steps }), identity);
}

export function createSampleWorkouts(): Workout[] {
  const plank = createTimedStep(createExerciseReference('plank'), 60, { restSec: 30 });
  return [
    createSampleWorkout('Leg day strength', [
      ...createSets(3, 'squat', 15, 20),
      ...createSets(2, 'lunge', 20),
    ]),
    createSampleWorkout('Push and press', [
      ...createSets(3, 'push-up', 15),
      ...createSets(3, 'shoulder-press', 10, 16),
      plank,
    ]),
    createSampleWorkout('Back and arms', [
      ...createSets(3, 'dumbbell-row', 12, 18),
      ...createSets(3, 'bicep-curl', 12, 10),
      ...createSets(2, 'sit-up', 20),
    ]),
  ];
}
