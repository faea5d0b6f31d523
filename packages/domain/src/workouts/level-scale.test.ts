import { describe, expect, it } from 'vitest';

import { createExerciseReference } from '../exercises/exercise-reference';
import { createRepStep, createTimedStep } from './create-step';
import { getDefaultLevelScale, scaleStep } from './level-scale';

const SQUAT = createExerciseReference('squat');

describe('getDefaultLevelScale', () => {
  it.each([
    ['beginner', 0.7],
    ['intermediate', 1],
    ['advanced', 1.3],
  ] as const)('for %s is %d', (fitnessLevel, expected) => {
    expect(getDefaultLevelScale(fitnessLevel)).toBe(expected);
  });
});

describe('scaleStep', () => {
  it.each([
    [10, 0.7, 7],
    [5, 1.3, 7],
    [45, 0.7, 32],
    [1, 0.5, 1],
  ])('scales %i reps by %d to %i', (repCount, levelScale, expected) => {
    expect(scaleStep(createRepStep(SQUAT, repCount), levelScale).targetReps).toBe(expected);
  });

  it('does not scale a step with a planned weight', () => {
    expect(scaleStep(createRepStep(SQUAT, 5, { plannedWeightKg: 100 }), 1.3).targetReps).toBe(5);
  });

  it('does not scale a timed step', () => {
    const step = createTimedStep(SQUAT, 40);
    expect(scaleStep(step, 0.7)).toEqual(step);
  });
});
