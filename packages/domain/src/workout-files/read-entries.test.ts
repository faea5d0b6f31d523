import { describe, expect, test } from 'vitest';

import { importText } from './test-support';

/** Imports a workout whose `exercises` are `entries`. The first entry is on line 3. */
function importEntries(...entries) {
  return importText(`name: Test\nexercises:\n${entries.map((entry) => `  - ${entry}\n`).join('')}`);
}

const getSteps = (result) => result.workouts[0].definition.steps;
const getExerciseIds = (result) => getSteps(result).map((step) => step.exerciseId);

describe('a step', () => {
  test.each([
    ['15x Air Squats', { exerciseId: 'squat', targetReps: 15 }],
    ['Push-ups x 10', { exerciseId: 'push-up', targetReps: 10 }],
    ['45s plank', { exerciseId: 'plank', targetSec: 45 }],
    ['Plank: 1:30', { targetSec: 90 }],
    [
      '90/90 hip switch 30s',
      { customName: '90/90 hip switch', targetSec: 30, plannedRepCount: null },
    ],
    ['Lunges 1x20, 10 each side', { exerciseId: 'lunge', targetReps: 20 }],
    ['Plank 1 min 15 s', { targetSec: 75 }],
    ['Squat 8-12 reps', { targetReps: 8 }],
    ['Squat 1x5 @ 20,5 kg, rest 2 min', { targetReps: 5, plannedWeightKg: 20.5, restSec: 120 }],
    ['{ EXERCISE: PushUps, Target_Reps: "10" }', { exerciseId: 'push-up', targetReps: 10 }],
    ['{ name: Plank, reps: 30s }', { targetSec: 30, plannedRepCount: null }],
    ['{ name: Squat, reps: 5, weight_lbs: 100 }', { plannedWeightKg: 45.359 }],
    ['{ name: Squat, reps: 5, rest: { value: 3, unit: min } }', { restSec: 180 }],
    ['Squat: { reps: 7 }', { exerciseId: 'squat', targetReps: 7 }],
    ['{ power: 90, duration: "12:00" }', { customName: 'Interval', targetSec: 720 }],
    [
      '{ name: Sled drag, reps: 20 }',
      { customName: 'Sled drag', targetSec: 60, plannedRepCount: 20 },
    ],
    ['{ name: Sled drag, reps: 4 }', { targetSec: 30, plannedRepCount: 4 }],
    ['Squat 1x8 | 2s up, 3s lower | heavy (40 kg)', { targetReps: 8, plannedWeightKg: 40 }],
    ['Plank: 45', { targetSec: 45, plannedRepCount: null }],
    ['A1: 10 squats', { exerciseId: 'squat', targetReps: 10 }],
    ['Lunges 10/side', { exerciseId: 'lunge', targetReps: 20, note: '10 per side' }],
    ['Squat 1x8 tempo 3-1-1', { exerciseId: 'squat', targetReps: 8 }],
    ['{ stepType: interval, endCondition: time, endConditionValue: 300 }', { targetSec: 300 }],
    ['{ name: Plank, amount: 2, unit: minutes }', { targetSec: 120 }],
    ['{ name: Plank, duration: 2, duration_unit: min }', { targetSec: 120 }],
    ['{ name: Plank, minutes: 1, seconds: 30 }', { targetSec: 90 }],
    ['{ name: Squat, target: { reps: 10 } }', { targetReps: 10 }],
    ['{ name: Squat, target: 150, reps: 10 }', { targetReps: 10 }],
    [
      '{ pace: { min: "5:00", max: "6:00" }, duration: 60 }',
      { customName: 'Interval', targetSec: 60 },
    ],
  ])('is read from %s', (entry, expectedStep) => {
    expect(getSteps(importEntries(entry))).toMatchObject([expectedStep]);
  });

  test('has no weight and a conversion when the weight has no unit', () => {
    expect(importEntries('{ name: Squat, reps: 5, weight: 45 }').workouts[0]).toMatchObject({
      definition: { steps: [{ plannedWeightKg: null }] },
      conversions: [{ lineNumber: 3, stepIndex: 0, message: expect.stringContaining('no unit') }],
    });
  });

  test('does not take the body weight of a logged workout', () => {
    expect(getSteps(importText('weight: 80 kg\nexercises: [10 squats]'))).toMatchObject([
      { plannedWeightKg: null },
    ]);
  });

  test('takes the weight unit that the file declares', () => {
    const result = importText(
      'units: { weight: kg }\nworkouts:\n  - exercises: [{ name: Squat, reps: 5, weight: 45 }]',
    );

    expect(getSteps(result)[0].plannedWeightKg).toBe(45);
  });

  test('takes the rest entry that follows it', () => {
    expect(getSteps(importEntries('10 squats', 'Rest 30 sec'))).toMatchObject([{ restSec: 30 }]);
  });
});

describe('an ambiguous entry', () => {
  test.each([
    ['{ name: Squat, reps: 5, superset_with: Lunge }', 'done alone'],
    ['{ name: Squat, reps: 5, type: superset }', 'done alone'],
    ['Plank circuit (5 mins)', 'done alone'],
    ['{ name: Squat, reps: 5, working_set_count: 3 }', 'working_set_count: 3'],
    ['{ name: Lunge, reps: 5, unilateral: true }', 'unilateral: true'],
    ['Dips 3x8 -20kg', 'not as assistance'],
    ['Lunge 3x10 1 min each side', '1 min each side'],
    [
      'Start easy for 5 minutes and keep your breathing calm so that you can still talk to a friend',
      'can be an instruction',
    ],
  ])('flags %s', (entry, message) => {
    expect(importEntries(entry).workouts[0].conversions).toContainEqual(
      expect.objectContaining({ message: expect.stringContaining(message) }),
    );
  });
});

describe('a skipped entry', () => {
  test.each([
    ['whatever feels good', 'no reps or time'],
    ['{ name: Squat, reps: -4 }', 'reps: -4'],
    ['Run 400m', 'a distance'],
    ['{ name: Run, endCondition: distance, endConditionValue: 400 }', 'a distance'],
    ['{ name: Row, endCondition: calories, endConditionValue: 20 }', 'no reps or time'],
    ['!include warm-up.yaml', '!include'],
    ['{ exercise_ref: missing }', 'does not define'],
  ])('lists %s with its file, line and reason', (entry, reason) => {
    expect(importEntries('10 squats', entry).skippedEntries).toEqual([
      { file: 'leg-day.yml', lineNumber: 4, reason: expect.stringContaining(reason) },
    ]);
  });

  test.each([
    ['a cool-down without a time', 'exercises: [10 squats]\ncooldown: stretch'],
    ['a section of names alone', 'exercises: [10 squats]\naccessories: [push-ups]'],
    ['the warm-up of a Tabata', 'type: tabata\nwarmup: 5 min jog\nexercises: [burpees]'],
    ['a day without a target', 'Monday: [10 squats]\nTuesday: yoga'],
    ['a named workout without exercises', 'workouts: { a: [10 squats],\n  b: { name: Empty } }'],
  ])('lists %s', (_description, text) => {
    expect(importText(text).skippedEntries).toMatchObject([{ lineNumber: 2 }]);
  });

  test('is listed once however many rounds repeat it', () => {
    expect(importText('rounds: 3\nexercises: [10 squats, nonsense]').skippedEntries).toHaveLength(
      1,
    );
  });

  test.each([51, 1_000_000_000])('replaces a workout of %i steps', (setCount) => {
    expect(importEntries(`{ name: Squat, sets: ${setCount}, reps: 5 }`)).toMatchObject({
      workouts: [],
      skippedEntries: [{ reason: expect.stringContaining('more than 50 steps') }],
    });
  });
});

describe('expansion', () => {
  test('makes a step of each listed set', () => {
    const result = importEntries(
      '{ name: Squat, sets: [{ reps: 5, weight_kg: 60 }, { reps: 3, weight_kg: 80 }] }',
    );

    expect(getSteps(result)).toMatchObject([
      { targetReps: 5, plannedWeightKg: 60 },
      { targetReps: 3, plannedWeightKg: 80 },
    ]);
  });

  test.each([
    '10 squats x 2',
    'Squats x10 x2',
    '2x Squats 10',
    'Squat 10 reps x 2 sets',
    'Squats 2 x 10 x 60',
    'Squat 1x10, 1x10',
    'Squat: [{ sets: 2 }, { reps: 10 }]',
    '{ name: Squat 2x10 }',
    '{ name: Squat, sets: 2x10 }',
    'Squat | 2 x 10',
    'Squat 2-3 x 10-12',
    '2-3 sets of 10 squats',
    'Squat - 2 sets - 10 reps',
    'Squat 2s x 10r',
    'Squat 60x10x2',
    '{ name: Squat, scheme: 2x10 }',
    '{ name: Squat, sets: { min: 2, max: 3 }, reps: 10 }',
    '{ name: Squat, sets: [{ set: 1, reps: 10 }, { set: 2, reps: 10 }] }',
  ])('makes two sets of ten squats of %s', (entry) => {
    const expectedStep = { exerciseId: 'squat', targetReps: 10 };

    expect(getSteps(importEntries(entry))).toMatchObject([expectedStep, expectedStep]);
  });

  test('gives each set its listed rest', () => {
    const result = importEntries('{ name: Squat, sets: 2, reps: 5, rest: [30, 60] }');

    expect(getSteps(result).map((step) => step.restSec)).toEqual([30, 60]);
  });

  test('makes a step of each listed rep count', () => {
    expect(getSteps(importEntries('Burpees 21-15-9')).map((step) => step.targetReps)).toEqual([
      21, 15, 9,
    ]);
  });

  test.each([
    ['a superset with sets', ['{ superset: [10 squats, 5 burpees], sets: 2 }']],
    ['a superset of exercises with sets', ['superset: [Squat 2x10, Burpee 2x5]']],
    ['a circuit count', ['{ circuit: 2, steps: [10 squats, 5 burpees] }']],
    ['a line with rounds', ['2 rounds of 10 squats, 5 burpees']],
    ['an iteration count', ['{ numberOfIterations: 2, steps: [10 squats, 5 burpees] }']],
    [
      'an exercise that names the next one',
      ['{ name: Squat, sets: 2, reps: 10, superset_with: burpees }', 'Burpee 2x5'],
    ],
    [
      'an exercise that names the previous one',
      ['Squat 2x10', '{ name: Burpee, sets: 2, reps: 5, superset: Squat }'],
    ],
    ['a rounds key', ['2 rounds: [10 squats, 5 burpees]']],
    [
      'a shared group',
      [
        '{ name: Squat, sets: 2, reps: 10, group: A }',
        '{ name: Burpee, sets: 2, reps: 5, group: A }',
      ],
    ],
  ])('interleaves %s', (_description, entries) => {
    expect(getExerciseIds(importEntries(...entries))).toEqual([
      'squat',
      'burpee',
      'squat',
      'burpee',
    ]);
  });

  test.each([
    'rounds: 2\nmain: [10 squats]\naccessories: [5 burpees]',
    'rounds: 2\nlower: [10 squats]\ncardio: [5 burpees]',
    'rounds: 2\nworkout: [10 squats, 5 burpees]',
    'rounds: 2\nwatch: { steps: [10 squats, 5 burpees] }',
    '2 rounds: [10 squats, 5 burpees]',
    'on: 40\noff: 20\nintervals: 2\nexercises: squats, burpees',
  ])('repeats all sections of %j together', (text) => {
    expect(getExerciseIds(importText(text))).toEqual(['squat', 'burpee', 'squat', 'burpee']);
  });

  test('does not repeat the warm-up with the rounds', () => {
    expect(
      getExerciseIds(importText('rounds: 2\nwarmup: [30s plank]\nexercises: [10 squats]')),
    ).toEqual(['plank', 'squat', 'squat']);
  });

  test('resolves aliases and merge keys', () => {
    const result = importEntries('&set { name: Squat, reps: 5 }', '*set', '{ <<: *set, reps: 3 }');

    expect(getSteps(result).map((step) => step.targetReps)).toEqual([5, 5, 3]);
  });
});
