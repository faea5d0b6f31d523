import { describe, expect, it } from 'vitest';

import { getStarterLevelScale, STARTER_WORKOUTS } from './starter-workouts';
import { workoutSchema } from './workout';

describe('STARTER_WORKOUTS', () => {
  it.each(STARTER_WORKOUTS)('has a valid "$name"', (workout) => {
    expect(workoutSchema.safeParse(workout).error).toBeUndefined();
  });

  it('covers all five formats at all three levels', () => {
    expect(new Set(STARTER_WORKOUTS.map(({ format, level }) => `${format} ${level}`)).size).toBe(
      15,
    );
  });

  it('has distinct ids', () => {
    expect(new Set(STARTER_WORKOUTS.map(({ id }) => id)).size).toBe(STARTER_WORKOUTS.length);
  });
});

describe('getStarterLevelScale', () => {
  it("does not scale a starter of the user's own level", () => {
    expect(getStarterLevelScale({ level: 'beginner' }, { fitnessLevel: 'beginner' })).toBe(1);
  });

  it("scales a starter of another level to the user's", () => {
    expect(getStarterLevelScale({ level: 'advanced' }, { fitnessLevel: 'beginner' })).toBe(0.7);
  });

  it('keeps the scale to which the user has progressed', () => {
    const profile = { fitnessLevel: 'beginner', starterLevelScales: { first: 1.2 } };

    expect(getStarterLevelScale({ id: 'first', level: 'beginner' }, profile)).toBe(1.2);
  });
});
