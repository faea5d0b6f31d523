import { describe, expect, it } from 'vitest';

import { EXERCISES } from '../exercises/catalogue/exercises';
import { createExerciseReference } from '../exercises/exercise-reference';
import { createDefaultStep, createRepStep } from './create-step';
import { stepSchema } from './workout';

describe('createRepStep', () => {
  it('targets reps for a camera-counted exercise', () => {
    expect(createRepStep(createExerciseReference('squat'), 12)).toMatchObject({
      targetReps: 12,
      targetSec: null,
      plannedRepCount: null,
    });
  });

  it.each([
    [5, 30],
    [15, 45],
  ])('turns %i uncounted reps into a step of %i s', (repCount, targetSec) => {
    expect(createRepStep(createExerciseReference('deadlift'), repCount)).toMatchObject({
      targetReps: null,
      targetSec,
      plannedRepCount: repCount,
    });
  });
});

describe('createDefaultStep', () => {
  it('plans no reps for a hold', () => {
    expect(createDefaultStep(createExerciseReference('plank'))).toMatchObject({
      targetSec: 30,
      plannedRepCount: null,
    });
  });

  it('creates a valid step for every exercise', () => {
    const steps = EXERCISES.map(({ id }) => createDefaultStep(createExerciseReference(id)));
    expect(steps.filter((step) => !stepSchema.safeParse(step).success)).toEqual([]);
  });
});
