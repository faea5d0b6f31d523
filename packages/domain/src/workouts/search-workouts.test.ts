import { describe, expect, it } from 'vitest';

import { createExerciseReference, CUSTOM_EXERCISE_ID } from '../exercises/exercise-reference';
import { createRepStep } from './create-step';
import { createWorkoutDefinition } from './create-workout';
import { filterWorkouts } from './search-workouts';

const MORNING = createWorkoutDefinition({
  name: 'Früh-Zirkel',
  steps: [createRepStep(createExerciseReference('push-up'), 5)],
});
const SLED = createWorkoutDefinition({
  name: 'Race prep',
  format: 'amrap',
  amrapCapSec: 600,
  steps: [createRepStep({ exerciseId: CUSTOM_EXERCISE_ID, customName: 'Sled drag' }, 5)],
});

describe('filterWorkouts', () => {
  it.each([
    ['ignores case and accents', 'FRUH', [MORNING]],
    ['matches word prefixes in any order', 'pre ra', [SLED]],
    ['does not match inside a word', 'irkel', []],
    ['requires every term', 'race zirkel', []],
    ['matches an exercise in the plural', 'push-ups', [MORNING]],
    ['matches an exercise without its hyphen', 'pushup', [MORNING]],
    ['matches a custom exercise', 'sled', [SLED]],
    ['ignores a query of punctuation', ' - ', [MORNING, SLED]],
  ])('%s', (_behaviour, query, expected) => {
    expect(filterWorkouts([MORNING, SLED], { query, format: null })).toEqual(expected);
  });

  it('filters by format', () => {
    expect(filterWorkouts([MORNING, SLED], { query: '', format: 'amrap' })).toEqual([SLED]);
  });
});
