import { describe, expect, it } from 'vitest';

import { EXERCISES } from '../catalogue/exercises';
import { searchExercises, type ExerciseFilter } from './search-exercises';

function searchIds(filter: Partial<ExerciseFilter>): string[] {
  return searchExercises(EXERCISES, {
    query: '',
    muscleGroup: null,
    equipment: null,
    isCameraCountedOnly: false,
    ...filter,
  }).map((exercise) => exercise.id);
}

describe('searchExercises', () => {
  it('returns the whole catalogue for an empty filter', () => {
    expect(searchIds({})).toHaveLength(EXERCISES.length);
  });

  it('matches partial words in any order', () => {
    expect(searchIds({ query: 'raise fro cab' })).toEqual(['cable-front-raise']);
  });

  it('lists the exact match first', () => {
    expect(searchIds({ query: 'barbell squat' })[0]).toBe('back-squat');
  });

  it('lists name matches before the other names of a movement', () => {
    expect(searchIds({ query: 'overhead pre' }).slice(0, 3)).toEqual([
      'overhead-press',
      'seated-overhead-press',
      'shoulder-press',
    ]);
  });

  it('expands an abbreviation', () => {
    expect(searchIds({ query: 'rdl' })).toContain('dumbbell-romanian-deadlift');
  });

  it('filters by muscle group', () => {
    expect(searchIds({ query: 'seated curl', muscleGroup: 'legs' })).toEqual(['seated-leg-curl']);
  });

  it('filters by equipment', () => {
    expect(searchIds({ query: 'shrug', equipment: 'barbell' })).toEqual(['barbell-shrug']);
  });

  it('filters by camera counting', () => {
    expect(searchIds({ query: 'stretch', isCameraCountedOnly: true })).toEqual([]);
  });
});
