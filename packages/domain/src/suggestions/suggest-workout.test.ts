import { expect, test } from 'vitest';

import { buildSession, buildStep, buildStepResult, buildWorkout } from '../../../../test/factories';
import { suggestWorkout } from './suggest-workout';

const legWorkout = buildWorkout({ name: 'Legs', steps: [buildStep({ exerciseId: 'squat' })] });
const chestWorkout = buildWorkout({ name: 'Chest', steps: [buildStep({ exerciseId: 'push-up' })] });

function suggestFrom(fields) {
  return suggestWorkout({
    ownWorkouts: [legWorkout, chestWorkout],
    fitnessLevel: 'beginner',
    recentSessions: [],
    joinedCompetitions: [],
    nowMs: Date.parse('2026-03-05T10:00:00Z'),
    ...fields,
  });
}

function buildPushUpCompetition(endsAt) {
  return { title: 'Push-ups', state: 'live', endsAt, exerciseId: 'push-up', workout: null };
}

test('suggests a starter workout of the level to a user without workouts', () => {
  expect(suggestFrom({ ownWorkouts: [], fitnessLevel: 'advanced' })).toMatchObject({
    workout: { level: 'advanced' },
    reason: { kind: 'level' },
  });
});

test('avoids the muscles that were trained yesterday', () => {
  const session = buildSession({
    startedAt: '2026-03-04T18:00:00Z',
    stepResults: [buildStepResult({ exerciseId: 'lunge' })],
  });

  expect(suggestFrom({ recentSessions: [session] })).toMatchObject({
    workout: chestWorkout,
    reason: { kind: 'recovery', restingMuscleGroup: 'legs' },
  });
});

test('does not claim that push-ups rest the arms after curls', () => {
  const session = buildSession({
    startedAt: '2026-03-04T18:00:00Z',
    stepResults: [buildStepResult({ exerciseId: 'bicep-curl' })],
  });

  const suggestion = suggestFrom({ ownWorkouts: [chestWorkout], recentSessions: [session] });

  expect(suggestion).toMatchObject({ workout: chestWorkout, reason: { kind: 'rotation' } });
});

test('prefers the workout that has gone unused for longest', () => {
  const session = buildSession({ startedAt: '2026-02-25T18:00:00Z', workoutId: legWorkout.id });

  expect(suggestFrom({ recentSessions: [session] })?.workout).toBe(chestWorkout);
});

test('suggests practice for a competition that ends soon', () => {
  expect(
    suggestFrom({ joinedCompetitions: [buildPushUpCompetition('2026-03-06T10:00:00Z')] }),
  ).toMatchObject({
    workout: chestWorkout,
    reason: { kind: 'competition', competitionTitle: 'Push-ups' },
  });
});

test('ignores a competition that ends in weeks', () => {
  expect(
    suggestFrom({ joinedCompetitions: [buildPushUpCompetition('2026-03-30T10:00:00Z')] })?.workout,
  ).toBe(legWorkout);
});
