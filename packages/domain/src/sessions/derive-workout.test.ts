import { expect, test } from 'vitest';

import { buildSession, buildStepResult } from '../../../../test/factories';
import { deriveWorkoutDefinition } from './derive-workout';

const deriveWorkout = (stepResults, fields = {}) =>
  deriveWorkoutDefinition(buildSession({ stepResults, ...fields }));

test('makes the reps and weight that were done the targets', () => {
  const weightEntries = [{ weightKg: 20, repCount: 7, scannedCode: null }];

  expect(
    deriveWorkout([buildStepResult({ targetReps: 10, repCount: 7, weightEntries })]).steps,
  ).toMatchObject([{ exerciseId: 'squat', targetReps: 7, plannedWeightKg: 20 }]);
});

test('makes a hold a timed step', () => {
  const plank = buildStepResult({ exerciseId: 'plank', repCount: 0, durationSec: 45 });

  expect(deriveWorkout([plank]).steps).toMatchObject([{ targetSec: 45 }]);
});

test('omits a set that was not done', () => {
  expect(deriveWorkout([buildStepResult(), buildStepResult({ repCount: 0 })]).steps).toHaveLength(
    1,
  );
});

test('rests only after each round of a superset', () => {
  const stepResults = ['squat', 'lunge', 'squat', 'lunge'].map((exerciseId) =>
    buildStepResult({ exerciseId, supersetId: 'a' }),
  );

  expect(deriveWorkout(stepResults).steps.map((step) => step.restSec)).toEqual([0, 30, 0, 30]);
});

test('keeps one round of an AMRAP', () => {
  const stepResults = [5, 5, 5, 2].map((repCount) => buildStepResult({ targetReps: 5, repCount }));

  expect(
    deriveWorkout(stepResults, { workoutFormat: 'amrap', roundStepCount: 2, activeSec: 300 }),
  ).toMatchObject({ amrapCapSec: 300, steps: [{ targetReps: 5 }, { targetReps: 5 }] });
});

test('recovers the clock of a Tabata', () => {
  const stepResults = Array(8).fill(buildStepResult({ targetSec: 20, durationSec: 20 }));

  expect(deriveWorkout(stepResults, { workoutFormat: 'tabata', activeSec: 230 }).tabata).toEqual({
    workSec: 20,
    restSec: 10,
    roundCount: 8,
  });
});

test('returns null for more sets than a workout holds', () => {
  expect(deriveWorkout(Array(51).fill(buildStepResult()))).toBeNull();
});
