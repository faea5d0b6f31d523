import { randomUUID } from 'node:crypto';

import {
  createExerciseReference,
  createSavedExerciseReference,
  type SavedExercise,
} from '@fitness/domain/exercises';
import {
  createRepStep,
  createTimedStep,
  createWorkout,
  createWorkoutDefinition,
  type Step,
  type Workout,
} from '@fitness/domain/workouts';

const SUPERSET_ROUND_COUNT = 3;

/** An exercise that the catalogue lacks. */
export const OWN_EXERCISE: SavedExercise = {
  id: randomUUID(),
  name: 'V-squat machine',
  type: 'machine',
  primaryMuscles: ['quads'],
  secondaryMuscles: ['glutes'],
};

function createSet(exerciseId: string, repCount: number, plannedWeightKg?: number): Step {
  return createRepStep(createExerciseReference(exerciseId), repCount, {
    restSec: 90,
    plannedWeightKg,
  });
}

function repeatSet(setCount: number, step: Step): Step[] {
  return Array<Step>(setCount).fill(step);
}

function createWarmUpSet(exerciseId: string, plannedWeightKg: number): Step {
  return { ...createSet(exerciseId, 10, plannedWeightKg), isWarmUp: true };
}

function createSuperset(firstStep: Step, secondStep: Step): Step[] {
  const supersetId = firstStep.exerciseId;
  const round = [
    { ...firstStep, supersetId, restSec: 0 },
    { ...secondStep, supersetId },
  ];
  return Array<Step[]>(SUPERSET_ROUND_COUNT).fill(round).flat();
}

function createSampleWorkout(name: string, steps: Step[]): Workout {
  const identity = {
    id: randomUUID(),
    source: 'created',
    updatedAt: new Date().toISOString(),
  } as const;
  return createWorkout(createWorkoutDefinition({ name, steps }), identity);
}

export function createSampleWorkouts(): Workout[] {
  const plank = createTimedStep(createExerciseReference('plank'), 60, { restSec: 30 });
  const ownSet = createRepStep(createSavedExerciseReference(OWN_EXERCISE), 10, {
    restSec: 90,
    plannedWeightKg: 40,
  });
  return [
    createSampleWorkout('Leg day', [
      createWarmUpSet('back-squat', 50),
      ...repeatSet(4, createSet('back-squat', 6, 100)),
      ...repeatSet(3, createSet('romanian-deadlift', 8, 80)),
      ...repeatSet(3, ownSet),
      ...repeatSet(2, createSet('lunge', 20)),
    ]),
    createSampleWorkout('Push day', [
      createWarmUpSet('bench-press', 40),
      ...repeatSet(4, createSet('bench-press', 8, 80)),
      ...createSuperset(createSet('lateral-raise', 12, 10), createSet('face-pull', 15, 20)),
      ...repeatSet(3, createSet('shoulder-press', 10, 22)),
      ...repeatSet(2, createSet('push-up', 20)),
    ]),
    createSampleWorkout('Pull day', [
      createWarmUpSet('barbell-row', 30),
      ...repeatSet(4, createSet('barbell-row', 8, 70)),
      ...repeatSet(3, createSet('pull-up', 10)),
      ...createSuperset(createSet('bicep-curl', 12, 14), createSet('sit-up', 20)),
      plank,
    ]),
  ];
}
