import { describe, expect, it } from 'vitest';

import { BPM_RANGE } from '../../workouts/workout';
import { EXERCISES } from './exercises';

describe('EXERCISES', () => {
  it('has at least 40 distinct ids', () => {
    const ids = EXERCISES.map((exercise) => exercise.id);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.length).toBeGreaterThanOrEqual(40);
  });

  it('has 15 camera-counted exercises', () => {
    expect(EXERCISES.filter((exercise) => exercise.poseModelKey !== null)).toHaveLength(15);
  });

  it('gives every exercise a default BPM that a step accepts', () => {
    const invalidExercises = EXERCISES.filter(
      ({ defaultBpm }) => defaultBpm < BPM_RANGE.min || defaultBpm > BPM_RANGE.max,
    );
    expect(invalidExercises).toEqual([]);
  });

  it.each(['instructions', 'muscleGroups', 'aliases'] as const)(
    'gives every exercise %s',
    (field) => {
      expect(EXERCISES.filter((exercise) => exercise[field].length === 0)).toEqual([]);
    },
  );
});
