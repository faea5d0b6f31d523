import { describe, expect, it } from 'vitest';

import {
  createExerciseReference,
  CUSTOM_EXERCISE_ID,
  getExercise,
  getExerciseKey,
  getExerciseName,
  isCameraCounted,
} from './exercise-reference';

const createCustomReference = (customName: string) => ({
  exerciseId: CUSTOM_EXERCISE_ID,
  customName,
});

describe('getExerciseName', () => {
  it('returns the catalogue name', () => {
    expect(getExerciseName(createExerciseReference('push-up'))).toBe('Push-up');
  });

  it('returns the name of a custom exercise', () => {
    expect(getExerciseName(createCustomReference('Zottman carry'))).toBe('Zottman carry');
  });

  it('does not expose an id from a newer catalogue', () => {
    expect(getExerciseName(createExerciseReference('sled-push'))).toBe('Exercise');
  });
});

describe('getExercise', () => {
  it('resolves a custom exercise from the reference alone', () => {
    const exercise = getExercise({
      ...createCustomReference('Assisted ring dip'),
      customTraits: { type: 'assisted', primaryMuscles: ['triceps'], secondaryMuscles: ['chest'] },
    });
    expect(exercise).toMatchObject({ loadType: 'assistance', muscleGroups: ['arms', 'chest'] });
  });
});

describe('getExerciseKey', () => {
  it('distinguishes custom exercises by name', () => {
    expect(getExerciseKey(createCustomReference('Sled push'))).not.toBe(
      getExerciseKey(createCustomReference('Sled pull')),
    );
  });

  it('ignores the case of a custom name', () => {
    expect(getExerciseKey(createCustomReference('Sled push'))).toBe(
      getExerciseKey(createCustomReference('SLED PUSH')),
    );
  });
});

describe('isCameraCounted', () => {
  it.each([
    ['squat', true],
    ['face-pull', false],
    [CUSTOM_EXERCISE_ID, false],
  ])('for %s is %s', (exerciseId, expected) => {
    expect(isCameraCounted(createExerciseReference(exerciseId))).toBe(expected);
  });
});
