import { strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';

import { importFile } from './import-file';

function importText(text) {
  return importFile('leg-day.yml', strToU8(text));
}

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
  ])('is read from %s', (entry, expectedStep) => {
    expect(getSteps(importEntries(entry))).toMatchObject([expectedStep]);
  });

  test('has no weight and a conversion when the weight has no unit', () => {
    expect(importEntries('{ name: Squat, reps: 5, weight: 45 }').workouts[0]).toMatchObject({
      definition: { steps: [{ plannedWeightKg: null }] },
      conversions: [{ lineNumber: 3, stepIndex: 0, message: expect.stringContaining('no unit') }],
    });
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

describe('a skipped entry', () => {
  test.each([
    ['whatever feels good', 'no reps or time'],
    ['{ name: Squat, reps: -4 }', 'reps: -4'],
    ['{ name: Run, duration: 400m }', 'metres'],
    ['!include warm-up.yaml', '!include'],
    ['{ exercise_ref: missing }', 'does not define'],
  ])('lists %s with its file, line and reason', (entry, reason) => {
    expect(importEntries('10 squats', entry).skippedEntries).toEqual([
      { file: 'leg-day.yml', lineNumber: 4, reason: expect.stringContaining(reason) },
    ]);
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

  test('makes a step of each listed rep count', () => {
    expect(getSteps(importEntries('Burpees 21-15-9')).map((step) => step.targetReps)).toEqual([
      21, 15, 9,
    ]);
  });

  test.each([
    ['a superset with sets', ['{ superset: [10 squats, 5 burpees], sets: 2 }']],
    ['a superset of exercises with sets', ['superset: [Squat 2x10, Burpee 2x5]']],
    ['a circuit count', ['{ circuit: 2, steps: [10 squats, 5 burpees] }']],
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

describe('a workout', () => {
  test.each([
    [
      'type: Tabata\nwork: 30s\nexercises: [burpees]',
      { tabata: { workSec: 30, restSec: 10, roundCount: 8 } },
    ],
    ['type: AMRAP\ntime_cap: "10:00"\nexercises: [5 burpees]', { amrapCapSec: 600 }],
    [
      'pyramid: { start: 2, peak: 6, step: 2 }\nexercises: [squats]',
      { pyramid: { startReps: 2, peakReps: 6, repIncrement: 2 } },
    ],
    ['exercises: [10 squats]', { format: 'standard', levelScale: 1, name: 'Leg day' }],
    [
      'Monday:\n  Squat: 1x10\n  Plank: 45s',
      { name: 'Monday', steps: [{ targetReps: 10 }, { targetSec: 45 }] },
    ],
    [
      'plan:\n  weeks:\n    - days:\n        - { focus: Legs, exercises: [10 squats] }',
      { name: 'Legs' },
    ],
  ])('is read from %j', (text, expectedDefinition) => {
    expect(importText(text).workouts).toMatchObject([{ definition: expectedDefinition }]);
  });

  test('resolves a template and its exercise references', () => {
    const result = importText(`
      exercise_library: [{ id: a, name: Squat, default_sets: 2, default_reps: 8 }]
      workout_templates: [{ id: legs, name: Legs, exercises: [{ exercise_ref: a, target_reps: 5 }] }]
      cycle: { days: [{ template_ref: legs }] }`);

    expect(result.workouts).toMatchObject([
      { definition: { name: 'Legs', steps: [{ targetReps: 5 }, { targetReps: 5 }] } },
    ]);
  });

  test('is read from each document of a file', () => {
    expect(importText('exercises: [10 squats]\n---\nexercises: [5 burpees]').workouts).toHaveLength(
      2,
    );
  });

  test.each([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['CR', (text) => text.replaceAll('\n', '\r')],
    ['no-break spaces', (text) => text.replace(/(?<=[\n :-]) /g, '\u00a0')],
    ['a Markdown fence', (text) => `\`\`\`yaml${text}\`\`\``],
    ['upper-case keys', (text) => text.replace(/\w+:/g, (key) => key.toUpperCase())],
  ])('is the same with %s', (_variant, transform) => {
    const text = '\nname: Früh\nexercises:\n  - 10 squats\n  - nonsense\n';

    expect(importText(transform(text))).toEqual(importText(text));
  });
});
