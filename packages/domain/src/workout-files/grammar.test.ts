import { describe, expect, test } from 'vitest';

import { describeSteps, importText } from './test-support';

const importEntry = (entry) => importText(`exercises:\n  - ${entry}`).workouts[0];

describe('an entry', () => {
  test.each([
    ['Squat 3x8 (2s hold)', '3× squat 8 (2s hold)'],
    ['Lunge 3x10, 3 sec down', '3× lunge 10 (3 sec down)'],
    ['10 squats with 2s pause', 'squat 10 (2s pause)'],
    ['Squat (3s pause) 3x5', '3× squat 5 (3s pause)'],
    ['Push–ups 3x12 - elbows in', '3× push-up 12 (elbows in)'],
    ['Bench 3x5, last set AMRAP', '3× bench-press 5 (last set AMRAP)'],
    ['Deadlift 1x5 @ 80%', 'deadlift 5 (80%)'],
    ['Squat 3x5 @ RPE 8', '3× squat 5 (RPE 8)'],
    ['Squat 3x10 - 60kg - rest 90s', '3× squat 10 60kg rest 90s'],
    ['Squat 100kg x 5', 'squat 5 100kg'],
    ['Squat 40x5', 'squat 5'],
    ['Dumbbell curl 3x10 @ 2x12kg', '3× bicep-curl 10 24kg'],
    ['Burpees 40/20 x 3', '3× burpee 40s rest 20s'],
    ['Burpees 8 x 20s on / 10s off', '8× burpee 20s rest 10s'],
    ['Plank 30s rest 60s', 'plank 30s rest 60s'],
    ['30-second plank', 'plank 30s'],
    ['Run 1h30', 'run 5400s'],
    ['Plank 2 x 1/2 min', '2× plank 30s'],
    ['Plank 1½ min', 'plank 90s'],
    ['Side plank 30s L/R', 'side-plank 30s (Left side), side-plank 30s (Right side)'],
    ['"Min 1: 10 burpees"', 'burpee 10'],
    ['"Round 2: 15 squats"', 'squat 15'],
    ['{ name: Lunge (each leg), reps: 10 }', 'lunge 20 (10 per side)'],
    ['Station 2: 15 squats', 'squat 15 (Station 2)'],
    ['{ nom: Squat, séries: 2, répétitions: 12, repos: 1mn30 }', '2× squat 12 rest 90s'],
    ['Squat: { set: 3, reps: 10 }', '3× squat 10'],
    ['Run 5 km in 30 min', 'run 1800s (5 km)'],
    ['5 x 3 min @ 4:30/km, 90s recovery', '5× Interval 180s rest 90s (4:30/km)'],
    ['2 x (3 min hard / 2 min easy)', 'A: Hard 180s, A: Easy 120s, A: Hard 180s, A: Easy 120s'],
    ['Side plank 30s each side', 'side-plank 30s (Left side), side-plank 30s (Right side)'],
    ['Pull-ups 3 sets to failure', '3× pull-up open'],
    ['Squat 2x5 warm-up', '2× warm-up squat 5'],
    ['Bench 60kg x 10, 70kg x 8', 'bench-press 10 60kg, bench-press 8 70kg'],
    ['Deadlift - Romanian 3x8', '3× romanian-deadlift 8'],
    ['Curl (leg) 3x12', '3× leg-curl 12'],
    ['Incline bench 3x8', '3× incline-bench-press 8'],
    ['Figure-8 swing 1x10', 'Figure-8 swing 10'],
    [
      'Figure-4 stretch | 1 min each side',
      'Figure-4 stretch 60s (Left side), Figure-4 stretch 60s (Right side)',
    ],
    ['RDL 3x8', '3× romanian-deadlift 8'],
    ['{ name: Row, equipment: dumbbell, reps: 8 }', 'dumbbell-row 8'],
    ['{ name: Squat, sets: 3 }', '3× squat open'],
    ['{ name: Dips, reps: [8, max] }', 'dip 8, dip open'],
    ['{ name: Lunge, reps_per_side: 10 }', 'lunge 20 (10 per side)'],
    ['{ name: Plank, duration: 1m, rest: 2m }', 'plank 60s rest 120s'],
    ['{ name: Rowing, sets: 4, reps: 40s on / 20s off }', '4× rowing 40s rest 20s'],
    ['{ name: Squat, reps: 5, rpe: 8, stance: wide }', 'squat 5 (RPE: 8 · Stance: wide)'],
    ['{ name: Squat, reps: 5, steps: [Stand tall, Sit down] }', 'squat 5 (Stand tall, Sit down)'],
    ['{ name: Squat, sets: [{ reps: 8, type: warmup }, { reps: 5 }] }', 'warm-up squat 8, squat 5'],
    ['{ name: Squat, reps: 5, warmup: [20kg x 8] }', 'warm-up squat 8 20kg, squat 5'],
    [
      '{ superset: [10 squats, 5 burpees], sets: 2, rest: 60 }',
      'A: squat 10, A: burpee 5 rest 60s, A: squat 10, A: burpee 5 rest 60s',
    ],
  ])('%s gives %s', (entry, expectedSteps) => {
    expect(describeSteps(importEntry(entry).definition.steps)).toBe(expectedSteps);
  });

  test.each([
    ['Squat 3x10 60', '“60” is not read'],
    ['Squat 3x5 @ 8', '“8” is not read'],
    ['Squat 12x3', 'sets × reps'],
    ['Squat 100', 'is read as reps'],
    ['{ name: Treadmill, duration: 20 }', 'is read as seconds'],
    ['Squat 40x5', 'has no unit (kg or lb)'],
    ['Squat 1x5 @ 900 kg', 'is left out'],
    ['{ name: Forearm Plank (15 seconds), sets: 3 x 20 }', 'The target in the name'],
    ['{ name: Figure 4 stretch, sets: 2 }', 'and not as the name'],
    ['3 way lunge 5 each side', 'is not read'],
    ['Plank 3x30', 'is read as seconds'],
    ['{ name: Run, duration: 20 }', 'is read as seconds'],
    ['{ name: Squat, reps: 5, rest: 1.5 }', 'is read as minutes'],
    ['{ name: Squat, reps: 8-12 }', 'lower bound'],
    ['{ name: Squat, sets: 3, reps: [5, 3] }', '3 sets but values for 2'],
  ])('%s is flagged with "%s"', (entry, message) => {
    expect(importEntry(entry).conversions[0].message).toContain(message);
  });
});

describe('a file', () => {
  test.each([
    [
      'core: Crunch 2x20\nexercises: [Squat 2x10]',
      { 'Leg day': '2× crunch 20 (Core), 2× squat 10' },
    ],
    [
      'heavy: { exercise: Deadlift, reps: 5 }\nexercises: [10 squats]',
      { 'Leg day': 'deadlift 5 (Heavy), squat 10' },
    ],
    [
      'workouts:\n  hills:\n  - warmup: 10min\n  - repeat(4): [run: 60sec, recovery: 90sec]\n  - cooldown: 5min',
      { Hills: 'warm-up Warm-up 600s, 4× run 60s rest 90s, Cooldown 300s' },
    ],
    [
      'paces: { easy: 6:10-6:40 }\nworkouts: [{ name: Base, steps: [30 min run] }]',
      { Base: 'run 1800s' },
    ],
    [
      'Push day: { Prep: [5 push-ups], Strength: [Bench 1x5] }',
      { 'Push day': 'push-up 5 (Prep), bench-press 5 (Strength)' },
    ],
    [
      'Squat: { week1: 1x5, week2: 1x6 }',
      { 'Squat – Week1': 'squat 5 (Week1)', 'Squat – Week2': 'squat 6 (Week2)' },
    ],
    ['exercises: [{ id: ohp, reps: 5 }]', { 'Leg day': 'overhead-press 5' }],
    ['Push: [Bench 1x5]\nPull: [5 pull-ups]', { Push: 'bench-press 5', Pull: 'pull-up 5' }],
    [
      'Week 1: { Monday: [5 squats] }\nWeek 2: { Monday: [6 squats] }',
      { 'Week 1 – Monday': 'squat 5', 'Week 2 – Monday': 'squat 6' },
    ],
    [
      'cooldown: 5 min walk\nexercises: [5 squats]\nwarmup: 30s plank',
      { 'Leg day': 'warm-up plank 30s, squat 5, walk 300s (Cooldown)' },
    ],
    [
      'exercises: [A1: Squat 2x5, A2: Burpee 1x3]',
      { 'Leg day': 'A: squat 5, A: burpee 3, A: squat 5' },
    ],
    ['workout: |\n  2 rounds:\n  10 squats\n  rest 60s', { 'Leg day': '2× squat 10 rest 60s' }],
    ['steps: [10 min run, repeat 3: [Run 400m, rest 90s]]', { 'Leg day': 'run 600s' }],
    [
      'lift: Squat\nsets: 2\nreps: 3\nday: Monday\naccessories: [Dips 1x10]',
      { Monday: '2× squat 3, dip 10 (Accessories)' },
    ],
  ])('%j gives %j', (text, expectedStepsByName) => {
    const entries = importText(text).workouts.map(({ definition }) => [
      definition.name,
      describeSteps(definition.steps),
    ]);

    expect(Object.fromEntries(entries)).toEqual(expectedStepsByName);
  });

  test.each([
    'type: EMOM\nduration: 12 min\nexercises: [10 squats, 5 burpees]',
    'emom: { minutes: 12, exercises: [5 burpees] }',
    'EMOM 12: [10 squats, 5 burpees]',
  ])('%j is an EMOM of 12 minutes', (text) => {
    expect(importText(text).workouts[0].definition).toMatchObject({
      format: 'emom',
      emom: { intervalSec: 60, roundCount: 12 },
    });
  });

  test('keeps an edit that goes beyond the app’s own format', () => {
    const text =
      'fitnessWorkoutsVersion: 1\nworkouts: [{ name: A, steps: [{ exerciseId: squat, targetReps: 5, sets: 2 }] }]';

    expect(describeSteps(importText(text).workouts[0].definition.steps)).toBe('2× squat 5');
  });
});

describe('a `round` or `set` key', () => {
  const describeItems = (...items) =>
    describeSteps(importEntry(items.join('\n  - ')).definition.steps);

  test('repeats no round when it counts up from 1', () => {
    expect(
      describeItems('{ round: 1, steps: [10 burpees] }', '{ round: 2, steps: [15 squats] }'),
    ).toBe('burpee 10, squat 15');
  });

  test('repeats no set when it counts up for each exercise', () => {
    expect(
      describeItems(
        '{ name: Squat, set: 1, reps: 8 }',
        '{ name: Squat, set: 2, reps: 6 }',
        '{ name: Dip, set: 1, reps: 5 }',
      ),
    ).toBe('squat 8, squat 6, dip 5');
  });

  test('numbers the sets of a list of sets from any start', () => {
    expect(describeItems('Squat: [{ set: 4, reps: 8 }, { set: 6, reps: 6 }]')).toBe(
      'squat 8, squat 6',
    );
  });

  test('is a count when its values do not count up from 1', () => {
    expect(
      describeItems('{ name: Squat, set: 3, reps: 8 }', '{ name: Dip, set: 4, reps: 5 }'),
    ).toBe('3× squat 8, 4× dip 5');
  });
});
