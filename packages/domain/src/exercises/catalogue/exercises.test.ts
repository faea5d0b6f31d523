import { describe, expect, it } from 'vitest';

import { BPM_RANGE } from '../../workouts/workout';
import { createExerciseReference, exerciseReferenceSchema } from '../exercise-reference';
import { EXERCISES, findExercise, type CatalogueExercise } from './exercises';

const FIRST_RELEASE_IDS =
  `squat lunge goblet-squat back-squat front-squat split-squat step-up deadlift
  romanian-deadlift kettlebell-swing glute-bridge hip-thrust calf-raise wall-sit leg-press leg-curl
  push-up shoulder-press lateral-raise front-raise triceps-extension bench-press incline-press
  chest-fly overhead-press pike-push-up dip triceps-pushdown pull-up bicep-curl dumbbell-row
  barbell-row lat-pulldown band-pull-apart farmers-carry sit-up plank side-plank crunch
  bicycle-crunch leg-raise hanging-knee-raise dead-bug bird-dog superman hollow-hold jumping-jack
  burpee high-knees mountain-climber jump-squat box-jump jump-rope shadow-boxing run walk cycling
  rowing stretch`.split(/\s+/);

function listIds(predicate: (exercise: CatalogueExercise) => boolean) {
  return EXERCISES.filter(predicate).map(({ id }) => id);
}

describe('EXERCISES', () => {
  it('has at least 150 exercises', () => {
    expect(EXERCISES.length).toBeGreaterThanOrEqual(150);
  });

  it.each(['id', 'name'] as const)('gives every exercise a distinct %s', (field) => {
    expect(new Set(EXERCISES.map((exercise) => exercise[field])).size).toBe(EXERCISES.length);
  });

  it('keeps every id of the first release', () => {
    expect(FIRST_RELEASE_IDS.filter((id) => findExercise(id) === null)).toEqual([]);
  });

  it('has only ids that a reference accepts', () => {
    expect(
      listIds(({ id }) => !exerciseReferenceSchema.safeParse(createExerciseReference(id)).success),
    ).toEqual([]);
  });

  it('has at least 80 camera-counted exercises', () => {
    expect(listIds(({ poseModelKey }) => poseModelKey !== null).length).toBeGreaterThanOrEqual(80);
  });

  it('gives every exercise a default BPM that a step accepts', () => {
    expect(
      listIds(({ defaultBpm }) => defaultBpm < BPM_RANGE.min || defaultBpm > BPM_RANGE.max),
    ).toEqual([]);
  });

  it('gives every exercise a primary muscle', () => {
    expect(listIds(({ primaryMuscles }) => primaryMuscles.length === 0)).toEqual([]);
  });

  it('lists no muscle as both primary and secondary', () => {
    expect(
      listIds(({ primaryMuscles, secondaryMuscles }) =>
        primaryMuscles.some((muscle) => secondaryMuscles.includes(muscle)),
      ),
    ).toEqual([]);
  });

  it('gives a variant the counter of its movement', () => {
    expect(findExercise('hammer-curl')?.poseModelKey).toBe('bicep-curl');
  });

  it('lists the bench of a bench press as required', () => {
    expect(findExercise('bench-press')?.requiredEquipment).toEqual(['barbell', 'bench']);
  });

  it.each([
    ['back-squat', 'external'],
    ['pull-up', 'bodyweight'],
    ['weighted-pull-up', 'external'],
    ['assisted-pull-up', 'assistance'],
    ['cycling', 'bodyweight'],
  ])('gives %s the load type %s', (id, expectedLoadType) => {
    expect(findExercise(id)?.loadType).toBe(expectedLoadType);
  });
});
