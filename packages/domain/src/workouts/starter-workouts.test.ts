import { describe, expect, it } from 'vitest';

import { STARTER_WORKOUTS } from './starter-workouts';
import { workoutSchema } from './workout';

describe('STARTER_WORKOUTS', () => {
  it.each(STARTER_WORKOUTS)('has a valid "$name"', (workout) => {
    expect(workoutSchema.safeParse(workout).error).toBeUndefined();
  });

  it('covers all four formats at all three levels', () => {
    expect(new Set(STARTER_WORKOUTS.map(({ format, level }) => `${format} ${level}`)).size).toBe(
      12,
    );
  });

  it('has distinct ids', () => {
    expect(new Set(STARTER_WORKOUTS.map(({ id }) => id)).size).toBe(STARTER_WORKOUTS.length);
  });
});
