import { describe, expect, test } from 'vitest';

import { addMs, buildCameraStep, buildRepSession } from '../../../../test/competition-factories';
import { buildStep, buildStepResult, buildWorkout } from '../../../../test/factories';
import { evaluateTestAttempt, START } from '../../../../test/support/evaluate-test-attempt';
import type { Session, StepResult } from '../sessions/session';
import { applySetDrafts, createSessionDraft } from '../sessions/session-draft';

/** Returns the fields of a session after the user has typed `repCounts` for its sets. */
function correctRepCounts(fields: Partial<Session>, repCounts: number[]): Session {
  const session = buildRepSession(START, 0, fields);
  const sets = createSessionDraft(session).sets.map((set, index) => ({
    ...set,
    parts: [{ repCount: repCounts[index], weightKg: null }],
  }));
  return applySetDrafts(session, sets);
}

describe('the time of a workout', () => {
  const workout = buildWorkout({ steps: [buildStep(), buildStep()] });
  const rules = { metric: 'time', workout } as const;

  function buildFields(lastStepFields: Partial<StepResult> = {}): Partial<Session> {
    const stepResults = [{}, lastStepFields].map((fields) =>
      buildStepResult({ targetReps: 10, ...fields }),
    );
    return { workoutId: workout.id, workoutFormat: 'standard', stepResults };
  }

  test('includes pauses', () => {
    expect(
      evaluateTestAttempt(rules, { ...buildFields(), endedAt: addMs(START, 300_000) }),
    ).toMatchObject({
      metricValue: 300,
    });
  });

  test.each<[string, Partial<StepResult>, string]>([
    ['a skipped step', { isSkipped: true }, 'workout_incomplete'],
    ['a step below its target', { repCount: 9 }, 'workout_incomplete'],
    ['a scaled target', { targetReps: 7 }, 'workout_mismatch'],
    ['another exercise', { exerciseId: 'lunge' }, 'workout_mismatch'],
  ])('rejects %s', (_description, stepFields, expectedCode) => {
    expect(evaluateTestAttempt(rules, buildFields(stepFields))).toBe(expectedCode);
  });

  test('rejects a session that ended before the last step', () => {
    expect(
      evaluateTestAttempt(rules, {
        ...buildFields(),
        stepResults: [buildStepResult({ targetReps: 10 })],
      }),
    ).toBe('workout_incomplete');
  });

  test('rejects a target that was reached by hand under the camera-only rule', () => {
    expect(
      evaluateTestAttempt({ ...rules, isCameraOnly: true }, buildFields({ manualRepCount: 1 })),
    ).toBe('camera_reps_required');
  });
});

describe('a time attempt that ended after 1 of 30 reps', () => {
  test('is not completed by a correction, even where manual reps count', () => {
    const workout = buildWorkout({ steps: [buildStep({ targetReps: 30 })] });
    const stepResults = [buildCameraStep([2], { targetReps: 30 })];
    const session = correctRepCounts(
      { workoutId: workout.id, workoutFormat: 'standard', stepResults },
      [30],
    );

    expect(evaluateTestAttempt({ metric: 'time', workout }, session)).toBe('workout_incomplete');
  });
});

describe('a linked Tabata', () => {
  const workout = buildWorkout({
    format: 'tabata',
    tabata: { workSec: 20, restSec: 10, roundCount: 2 },
  });
  const rules = { sport: 'hiit', metric: 'score', isCameraOnly: true, workout } as const;
  const buildInterval = (offsetsSec: number[], durationSec = 20) =>
    buildCameraStep(offsetsSec, { targetSec: 20, durationSec });
  const fields: Partial<Session> = {
    sport: 'hiit',
    workoutId: workout.id,
    workoutFormat: 'tabata',
    activeSec: 50,
    stepResults: [buildInterval([5, 15]), buildInterval([35, 45])],
  };

  test('counts the reps of its intervals', () => {
    expect(evaluateTestAttempt(rules, fields)).toMatchObject({ metricValue: 4 });
  });

  test.each<[string, Partial<Session>, string]>([
    ['a pause', { endedAt: addMs(START, 80_000) }, 'clock_paused'],
    ['an interval that ran twice', { stepResults: [buildInterval([5], 40)] }, 'timing_changed'],
    [
      'a skipped rest',
      { stepResults: [buildInterval([5]), buildInterval([25])] },
      'timing_changed',
    ],
    [
      'an extended rest',
      { activeSec: 65, stepResults: [buildInterval([5]), buildInterval([60])] },
      'timing_changed',
    ],
  ])('rejects %s', (_description, changedFields, expectedCode) => {
    expect(evaluateTestAttempt(rules, { ...fields, ...changedFields })).toBe(expectedCode);
  });
});

describe('a linked AMRAP', () => {
  const steps = [buildStep({ targetReps: 2, restSec: 0 })];
  const workout = buildWorkout({ format: 'amrap', amrapCapSec: 120, steps });
  const rules = { sport: 'hiit', metric: 'score', isCameraOnly: true, workout } as const;

  function buildFields(invalidCount: number): Partial<Session> {
    const stepResults = [
      buildCameraStep([2, 4], { targetReps: 2, durationSec: 4, invalidCount }),
      buildCameraStep([6], { targetReps: 2, durationSec: 116 }),
    ];
    return { sport: 'hiit', workoutId: workout.id, workoutFormat: 'amrap', stepResults };
  }

  test('rejects a step that invalid reps completed', () => {
    expect(evaluateTestAttempt(rules, buildFields(1))).toBe('reps_invalid');
  });

  test('still rejects it after a correction removed those reps', () => {
    expect(evaluateTestAttempt(rules, correctRepCounts(buildFields(1), [1, 1]))).toBe(
      'reps_invalid',
    );
  });

  test('follows a correction that takes a step below its target', () => {
    expect(evaluateTestAttempt(rules, correctRepCounts(buildFields(0), [1, 1]))).toMatchObject({
      metricValue: 2,
    });
  });
});
