import { describe, expect, test } from 'vitest';

import { importText } from './test-support';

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
    ['name: Cindy\nAMRAP 20 min: [5 pull-ups]', { name: 'Cindy', amrapCapSec: 1200 }],
    ['type: AMRAP 12\nexercises: [5 pull-ups]', { amrapCapSec: 720 }],
    ['type: amrap\ncap: 600\nrest: 15\nexercises: [5 pull-ups]', { steps: [{ restSec: 15 }] }],
    ['type: Ｔａｂａｔａ\nexercises: [burpees]', { format: 'tabata' }],
    ['tabata: [burpees, squats]', { format: 'tabata' }],
    ['type: tabata\nexercise: burpees', { format: 'tabata', steps: [{ exerciseId: 'burpee' }] }],
    ['type: tabata\nsettings: { rounds: 4 }\nexercises: [burpees]', { tabata: { roundCount: 4 } }],
    [
      'type: tabata\nexercises: [{ name: Burpee, time: 40, rest: 20 }]',
      { tabata: { workSec: 40, restSec: 20 } },
    ],
    [
      'defaults: { reps: 8, rest: 45 }\nexercises: [squats]',
      { steps: [{ targetReps: 8, restSec: 45 }] },
    ],
    ['name: Legs\nlevel: 2\nSquat: 1x10', { name: 'Legs', steps: [{ targetReps: 10 }] }],
    [
      'exercises: { Squat: 5, Rest: 30s, Burpee: 5, Rest: 10s }',
      { steps: [{ restSec: 30 }, { restSec: 10 }] },
    ],
    [
      'workout: |\n  10 squats\n  30s plank',
      { name: 'Leg day', steps: [{ targetReps: 10 }, { targetSec: 30 }] },
    ],
    [
      'exercises: [10 squats]\ncore: { Plank: 30s }',
      { steps: [{ targetReps: 10 }, { targetSec: 30 }] },
    ],
    ['workouts: [{ name: Tempo, watch: { steps: [5 min run] } }]', { name: 'Tempo' }],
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

  test('is read from each day of a week', () => {
    const result = importText(
      'Monday: { Squat: [10, 8] }\nTuesday: Rest\nWednesday: [5 burpees]\nThursday: 30 min run',
    );

    expect(result.workouts.map(({ definition }) => definition.name)).toEqual([
      'Monday',
      'Wednesday',
      'Thursday',
    ]);
  });

  test.each([
    'heart_rate: { z1: { min: 100, max: 130 } }',
    'maxes: { squat: 140 }',
    'server: { port: 80, routes: [{ timeout: 30 }] }',
  ])('is not read from %s', (text) => {
    expect(importText(text)).toEqual({ error: expect.stringContaining('No workout') });
  });

  test.each([
    ['more than 50 steps', 'pyramid: { start: 1, peak: 30 }\nexercises: [squats]'],
    ['more than 50 steps', 'type: tabata\nexercises: [{ name: Burpee, sets: 9 }]'],
    ['no time cap', 'type: amrap\nexercises: [5 squats]'],
  ])('is skipped with the reason "%s" for %j', (reason, text) => {
    expect(importText(text).skippedEntries).toMatchObject([
      { reason: expect.stringContaining(reason) },
    ]);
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

  test('contains the lifts and the run that a file lists as routines', () => {
    const result = importText('name: Legs\nroutines: [Squat 3x5, Deadlift 1x5, Run 20 min]');

    expect(result.workouts).toMatchObject([{ definition: { name: 'Legs' } }]);
  });

  test('contains a block whose name mentions the end of the day', () => {
    const result = importText('Leg day:\n  Main: [10 squats]\n  End of day: [30s plank]');

    expect(result.workouts).toHaveLength(1);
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

describe('an anchor at the top level', () => {
  const listNames = (text) => importText(text).workouts.map(({ definition }) => definition.name);
  const definition = 'base: &b { sets: 3, reps: 10 }';
  const exercises = '[{ <<: *b, name: Squat }]';

  test.each([
    `${definition}\nworkouts: [{ name: Legs, exercises: ${exercises} }]`,
    `${definition}\nLegs: ${exercises}`,
    'base: &b [10 squats]\nworkouts: [{ name: Legs, exercises: *b }]',
    'base: &b 3x10\nLegs: [Squat: *b]',
  ])('is not a workout in %j', (text) => {
    expect(listNames(text)).toEqual(['Legs']);
  });

  test('is not a step', () => {
    const [workout] = importText(`${definition}\nexercises: ${exercises}`).workouts;

    expect(workout.definition.steps).toMatchObject(Array(3).fill({ exerciseId: 'squat' }));
  });

  test('is listed with its line and reason', () => {
    expect(importText(`${definition}\nexercises: ${exercises}`).skippedEntries).toMatchObject([
      { lineNumber: 1, reason: '“base” is read only where an alias refers to it.' },
    ]);
  });

  test.each([
    ['Monday: &a [10 squats]\nFriday: *a', ['Monday', 'Friday']],
    ['Legs A: &a [10 squats]\nLegs B: *a', ['Legs A', 'Legs B']],
  ])('stays a workout in %j', (text, expectedNames) => {
    expect(listNames(text)).toEqual(expectedNames);
  });

  test('stays a step if its key is an exercise', () => {
    const [workout] = importText('Squat: &a { reps: 10 }\nBurpee: *a').workouts;

    expect(workout.definition.steps).toHaveLength(2);
  });
});
