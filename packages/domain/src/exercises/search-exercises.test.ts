import { describe, expect, it } from 'vitest';

import { EXERCISES } from './catalogue/exercises';
import { findExerciseByName, searchExercises, type ExerciseFilter } from './search-exercises';

function searchIds(filter: Partial<ExerciseFilter>): string[] {
  return searchExercises({
    query: '',
    muscleGroup: null,
    isCameraCountedOnly: false,
    ...filter,
  }).map((exercise) => exercise.id);
}

describe('findExerciseByName', () => {
  it.each([
    ['PushUps', 'push-up'],
    ['pull_ups', 'pull-up'],
    ['Air Squats', 'squat'],
    ['Bicycle Crunches', 'bicycle-crunch'],
    ['barbell_biceps_curl', 'bicep-curl'],
    ['Farmers Carries', 'farmers-carry'],
    ['KB swings', 'kettlebell-swing'],
    ['Bench Presses', 'bench-press'],
  ])('resolves "%s" to %s', (name, expectedId) => {
    expect(findExerciseByName(name)?.id).toBe(expectedId);
  });

  it.each(['Zottman carry', 'squat clean', ''])('returns null for "%s"', (name) => {
    expect(findExerciseByName(name)).toBeNull();
  });

  it('resolves every id, name and alias to its own exercise', () => {
    const ambiguousNames = EXERCISES.flatMap(({ id, name, aliases }) =>
      [id, name, ...aliases].filter((text) => findExerciseByName(text)?.id !== id),
    );
    expect(ambiguousNames).toEqual([]);
  });
});

describe('searchExercises', () => {
  it('returns the whole catalogue for an empty filter', () => {
    expect(searchIds({})).toHaveLength(EXERCISES.length);
  });

  it('matches partial words in any order', () => {
    expect(searchIds({ query: 'raise lat' })).toEqual(['lateral-raise']);
  });

  it('lists name matches before alias matches', () => {
    const ids = searchIds({ query: 'overhead press' });
    expect(ids).toEqual(['overhead-press', 'shoulder-press']);
  });

  it('filters by muscle group', () => {
    expect(searchIds({ query: 'curl', muscleGroup: 'legs' })).toEqual(['leg-curl']);
  });

  it('filters by camera counting', () => {
    expect(searchIds({ query: 'row', isCameraCountedOnly: true })).toEqual(['dumbbell-row']);
  });
});
