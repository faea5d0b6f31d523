import { describe, expect, it } from 'vitest';

import { EXERCISES } from '../exercises/catalogue/exercises';
import { createExerciseReference } from '../exercises/exercise-reference';
import {
  changeExercise,
  changeTargetType,
  createDefaultStep,
  createRepStep,
  createTimedStep,
} from './create-step';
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
    expect(createRepStep(createExerciseReference('power-clean'), repCount)).toMatchObject({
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

describe('changeTargetType', () => {
  it('replaces a rep target with a time', () => {
    expect(
      changeTargetType(createRepStep(createExerciseReference('squat'), 12), 'seconds'),
    ).toMatchObject({ targetReps: null, targetSec: 30 });
  });

  it('gives an uncounted lift planned reps', () => {
    const step = createTimedStep({ exerciseId: 'custom', customName: 'Tire flip' }, 45);
    expect(changeTargetType(step, 'reps')).toMatchObject({ targetReps: null, plannedRepCount: 10 });
  });

  it('gives an open set an estimated time and no reps', () => {
    const step = createRepStep(createExerciseReference('squat'), 12);
    expect(changeTargetType(step, 'open')).toMatchObject({
      isOpen: true,
      targetReps: null,
      targetSec: 45,
    });
  });

  it('restores a rep step from an open set', () => {
    const step = createRepStep(createExerciseReference('squat'), 10, { note: 'Deep' });
    expect(changeTargetType(changeTargetType(step, 'open'), 'reps')).toStrictEqual(step);
  });
});

describe('changeExercise', () => {
  const squatStep = createRepStep(createExerciseReference('squat'), 8, {
    restSec: 90,
    plannedWeightKg: 40,
  });

  it('keeps the reps, rest and weight for an uncounted lift', () => {
    expect(changeExercise(squatStep, createExerciseReference('power-clean'))).toMatchObject({
      targetReps: null,
      plannedRepCount: 8,
      restSec: 90,
      plannedWeightKg: 40,
    });
  });

  it('drops the traits of a custom exercise', () => {
    const customTraits = { type: 'barbell', primaryMuscles: [], secondaryMuscles: [] };
    const step = createRepStep({ exerciseId: 'custom', customName: 'Tire flip', customTraits }, 5);
    expect(changeExercise(step, createExerciseReference('squat'))).not.toHaveProperty(
      'customTraits',
    );
  });

  it('drops the reps for a hold', () => {
    expect(changeExercise(squatStep, createExerciseReference('plank'))).toMatchObject({
      targetReps: null,
      targetSec: 30,
      plannedRepCount: null,
    });
  });
});
