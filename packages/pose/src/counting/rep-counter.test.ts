import { describe, expect, test } from 'vitest';

import {
  generateExerciseTrace,
  generateIdleTrace,
  generateWalkingTrace,
  type ExerciseTraceOptions,
} from '../../../../dev/pose-generator/generate-trace';
import { COUNTED_EXERCISE_IDS } from './exercises';
import { findReps } from './find-reps';

describe.each(COUNTED_EXERCISE_IDS)('%s', (exerciseId) => {
  const generateSet = (options: Partial<ExerciseTraceOptions> = {}) =>
    generateExerciseTrace(exerciseId, { repCount: 3, fps: 15, ...options });

  test.each<[string, Partial<ExerciseTraceOptions>]>([
    ['from the front', { viewAngleDeg: 0 }],
    ['from the side', { viewAngleDeg: 90 }],
    ['from behind', { viewAngleDeg: 160 }],
    ['from a camera that looks up by 25°', { tiltDeg: 25 }],
    ['from a camera that looks down by 25°', { tiltDeg: -25 }],
    ['mirrored', { isMirrored: true }],
    ['at 10 fps', { fps: 10 }],
    ['at 30 fps', { fps: 30 }],
    ['with 2 cm of landmark noise', { noiseM: 0.02, seed: 7 }],
    ['that begins on the first frame', { holdMs: 0 }],
    ['at 6 s a rep', { repDurationMs: 6000, fps: 10 }],
  ])('counts every rep of a set %s', (_, options) => {
    expect(findReps(exerciseId, generateSet(options))).toHaveLength(3);
  });

  test('counts every rep when each third frame is dropped', () => {
    const frames = generateSet().filter((_, index) => index % 3 !== 2);
    expect(findReps(exerciseId, frames)).toHaveLength(3);
  });

  test('registers a rep no later than 250 ms after its end', () => {
    const frames = generateSet({ repCount: 1, repDurationMs: 1000, holdMs: 1000, fps: 10 });
    expect(findReps(exerciseId, frames)[0]?.timestampMs).toBeLessThanOrEqual(2250);
  });

  test('reports the duration of a rep within 20%', () => {
    const [rep] = findReps(exerciseId, generateSet({ repCount: 1, repDurationMs: 3000 }));
    expect(rep?.durationMs).toBeGreaterThan(2400);
    expect(rep?.durationMs).toBeLessThan(3600);
  });

  test('does not count a quarter of the movement', () => {
    expect(findReps(exerciseId, generateSet({ amplitude: 0.25 }))).toEqual([]);
  });

  test('does not count noise in the start pose', () => {
    const frames = generateIdleTrace(exerciseId, { durationMs: 8000, fps: 15, noiseM: 0.02 });
    expect(findReps(exerciseId, frames)).toEqual([]);
  });

  test('does not count walking', () => {
    const frames = generateWalkingTrace({ durationMs: 6000, fps: 15, noiseM: 0.01 });
    expect(findReps(exerciseId, frames)).toEqual([]);
  });
});

test.each([
  ['squat', 'high-knees'],
  ['squat', 'push-up'],
  ['squat', 'sit-up'],
  ['push-up', 'dumbbell-row'],
  ['push-up', 'bicep-curl'],
  ['sit-up', 'burpee'],
  ['jumping-jack', 'lateral-raise'],
  ['jumping-jack', 'shoulder-press'],
  ['burpee', 'squat'],
  ['burpee', 'sit-up'],
  ['high-knees', 'squat'],
  ['high-knees', 'lunge'],
  ['mountain-climber', 'burpee'],
  ['triceps-extension', 'shoulder-press'],
] as const)('the %s counter does not count a set of %s', (counterId, performedId) => {
  expect(findReps(counterId, generateExerciseTrace(performedId, { repCount: 2, fps: 15 }))).toEqual(
    [],
  );
});
