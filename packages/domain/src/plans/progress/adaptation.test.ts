import { describe, expect, it } from 'vitest';

import { buildSession, buildStepResult } from '../../../../../test/factories';
import { createPlanFixture, MONDAY } from '../../../../../test/support/plan-fixture';
import { getLocalDate } from '../schedule/days';
import { changePlanSettings, setExerciseExcluded } from '../training-plan';
import { FITNESS_TEST } from '../workouts/fitness-test';
import { deriveProgress, getSessionDay } from './derive-progress';

const [WEDNESDAY, FRIDAY] = [MONDAY + 2, MONDAY + 4];

function getPushChange(fixture, today) {
  const { after, reason } = fixture.deriveDay(today).progress.trackChanges.push;
  return { exerciseId: after.exercise.id, target: after.target, weightKg: after.weightKg, reason };
}

function editPushResults(session, fields) {
  for (const result of session.stepResults)
    if (result.exerciseId === 'incline-push-up') Object.assign(result, fields);
}

describe('after a session', () => {
  it.each([
    { fraction: 1, rating: undefined, target: 7, reason: 'met' },
    { fraction: 1, rating: 'too-easy', target: 8, reason: 'too-easy' },
    { fraction: 1, rating: 'too-hard', target: 5, reason: 'too-hard' },
    { fraction: 0.9, rating: 'too-easy', target: 6, reason: 'short' },
    { fraction: 0.7, rating: undefined, target: 4, reason: 'missed' },
  ])('turns 6 reps into $target for $reason', ({ fraction, rating, target, reason }) => {
    const fixture = createPlanFixture();
    fixture.performDay(MONDAY, fraction, rating);

    expect(getPushChange(fixture, WEDNESDAY)).toMatchObject({ target, reason });
  });

  it('takes the easier variant when almost no rep was completed', () => {
    const fixture = createPlanFixture();
    fixture.performDay(MONDAY, 0.2);

    expect(getPushChange(fixture, WEDNESDAY).exerciseId).toBe('wall-push-up');
  });

  it('holds the target while the reps are shallow', () => {
    const fixture = createPlanFixture();
    editPushResults(fixture.performDay(MONDAY), { meanDepth: 0.55 });

    expect(getPushChange(fixture, WEDNESDAY)).toMatchObject({ target: 6, reason: 'shallow' });
  });

  it('keeps a variant that the user chose during the session', () => {
    const fixture = createPlanFixture();
    editPushResults(fixture.performDay(MONDAY), { exerciseId: 'knee-push-up' });

    expect(getPushChange(fixture, WEDNESDAY).exerciseId).toBe('knee-push-up');
  });

  it('keeps the variant when the highest target was met once', () => {
    const fixture = createPlanFixture();
    editPushResults(fixture.performDay(MONDAY), { targetReps: 10, repCount: 10 });

    expect(getPushChange(fixture, WEDNESDAY)).toMatchObject({
      exerciseId: 'incline-push-up',
      reason: 'met-once',
    });
  });

  it('takes the next variant once the highest target was met twice', () => {
    const fixture = createPlanFixture();
    editPushResults(fixture.performDay(MONDAY), { targetReps: 10, repCount: 10 });
    fixture.performDay(WEDNESDAY);

    expect(getPushChange(fixture, FRIDAY)).toMatchObject({
      exerciseId: 'knee-push-up',
      reason: 'met-twice',
    });
  });

  it('lowers the weight of a missed lift by about a tenth', () => {
    const fixture = createPlanFixture({ goal: 'strength', equipment: ['gym'] });
    fixture.performDay(MONDAY, 0.5);

    expect(getPushChange(fixture, WEDNESDAY)).toMatchObject({ target: 8, weightKg: 17.5 });
  });

  it('advances once when two phones did the same workout', () => {
    const fixture = createPlanFixture();
    fixture.sessions.push({ ...fixture.performDay(MONDAY), id: crypto.randomUUID() });

    expect(getPushChange(fixture, WEDNESDAY).target).toBe(7);
  });
});

it('derives the same work and week from the latest 40 of 72 sessions', () => {
  const fixture = createPlanFixture({ goal: 'fitness', equipment: ['dumbbell'] });
  for (let index = 0; index < 72; index++)
    fixture.performDay(
      MONDAY + 7 * Math.floor(index / 3) + 2 * (index % 3),
      index % 5 === 0 ? 0.7 : 1,
    );
  const { context } = fixture.deriveDay(MONDAY + 168);
  const { prescriptions, weekIndex } = deriveProgress(context, fixture.sessions);

  const progress = deriveProgress(
    context,
    fixture.sessions.slice(-40),
    fixture.sessions.map(getSessionDay),
  );

  expect(progress).toMatchObject({ prescriptions, weekIndex });
});

describe('a break', () => {
  it.each([
    { dayCount: 13, target: 7 },
    { dayCount: 14, target: 5 },
    { dayCount: 90, target: 5 },
  ])('of $dayCount days leads to $target reps', ({ dayCount, target }) => {
    const fixture = createPlanFixture();
    fixture.performDay(MONDAY);

    expect(getPushChange(fixture, MONDAY + dayCount).target).toBe(target);
  });

  it('does not consume weeks of the block', () => {
    const fixture = createPlanFixture();
    fixture.performDay(MONDAY);

    expect(fixture.deriveDay(MONDAY + 35).progress.weekIndex).toBe(1);
  });
});

describe('the fitness test', () => {
  it.each([
    { repCount: 0, exerciseId: 'incline-push-up' },
    { repCount: 3, exerciseId: 'knee-push-up' },
    { repCount: 14, exerciseId: 'push-up' },
    { repCount: 30, exerciseId: 'diamond-push-up' },
  ])('starts with $exerciseId after $repCount push-ups', ({ repCount, exerciseId }) => {
    const fixture = createPlanFixture({ goal: 'fitness', level: 'intermediate' });
    const stepResults = [buildStepResult(), buildStepResult({ exerciseId: 'push-up', repCount })];
    const startedAt = getLocalDate(MONDAY, 600).toISOString();
    fixture.sessions.push(buildSession({ workoutId: FITNESS_TEST.id, startedAt, stepResults }));

    expect(getPushChange(fixture, MONDAY)).toMatchObject({ exerciseId, reason: 'test' });
  });
});

describe('a change of the plan', () => {
  it('keeps the progress', () => {
    const fixture = createPlanFixture();
    fixture.performDay(MONDAY);
    const settings = { ...fixture.plan, minutes: 45, weekdays: [1, 2, 4, 5] };
    fixture.plan = changePlanSettings(fixture.plan, settings, getLocalDate(MONDAY + 1));

    expect(getPushChange(fixture, WEDNESDAY).target).toBe(7);
  });

  it('replaces an excluded exercise', () => {
    const fixture = createPlanFixture();
    fixture.plan = setExerciseExcluded(fixture.plan, 'incline-push-up', true, getLocalDate(MONDAY));

    const exerciseIds = fixture.deriveDay(MONDAY).workout.steps.map((step) => step.exerciseId);
    expect(exerciseIds).toContain('wall-push-up');
    expect(exerciseIds).not.toContain('incline-push-up');
  });
});

it.each([
  { goal: 'first-push-up', trackId: 'push', exerciseId: 'push-up' },
  { goal: 'first-pull-up', trackId: 'pull', exerciseId: 'pull-up' },
])('reaches the full $exerciseId in 12 weeks of met targets', ({ goal, trackId, exerciseId }) => {
  const fixture = createPlanFixture({ goal, equipment: ['pull-up-bar'] });
  const exerciseIds = [];
  for (let weekStart = MONDAY; weekStart < MONDAY + 84; weekStart += 7)
    for (const day of [weekStart, weekStart + 2, weekStart + 4]) {
      fixture.performDay(day);
      exerciseIds.push(fixture.deriveDay(day).progress.prescriptions[trackId].exercise.id);
    }

  expect(exerciseIds).toContain(exerciseId);
});
