import { describe, expect, test } from 'vitest';

import {
  addMs,
  buildCameraStep,
  buildRoutePoints,
  HOUR_MS,
} from '../../../../test/competition-factories';
import { buildStepResult, buildWorkout } from '../../../../test/factories';
import { evaluateTestAttempt, START } from '../../../../test/support/evaluate-test-attempt';
import type { Session } from '../sessions/session';

describe('any metric', () => {
  test.each<[string, Partial<Session>, string]>([
    ['was discarded', { state: 'discarded' }, 'session_not_finished'],
    ['is of another sport', { sport: 'hiit' }, 'sport_mismatch'],
    ['started before the competition', { startedAt: addMs(START, -1) }, 'session_outside_period'],
    ['started at the end', { startedAt: addMs(START, 48 * HOUR_MS) }, 'session_outside_period'],
    ['ends in the future', { startedAt: addMs(START, 2 * HOUR_MS) }, 'implausible_session'],
    [
      'was active for longer than it lasted',
      { endedAt: addMs(START, 60_000) },
      'implausible_session',
    ],
    [
      'has over 5 reps a second',
      { stepResults: [buildStepResult({ repCount: 601, manualRepCount: 601 })] },
      'implausible_session',
    ],
    [
      'has more camera reps than fit its step',
      { stepResults: [buildStepResult({ repCount: 40, durationSec: 3 })] },
      'implausible_session',
    ],
    [
      'has a total that differs from its parts',
      { stepResults: [buildStepResult({ repCount: 40, cameraRepCount: 10 })] },
      'implausible_session',
    ],
    [
      'has a rep after its end',
      { stepResults: [buildCameraStep([10, 130])] },
      'implausible_session',
    ],
    ['has reps out of order', { stepResults: [buildCameraStep([20, 10])] }, 'implausible_session'],
    ['was imported', { source: 'imported' }, 'import_not_allowed'],
  ])('rejects a session that %s', (_description, fields, expectedCode) => {
    expect(evaluateTestAttempt({}, fields)).toBe(expectedCode);
  });
});

describe('reps', () => {
  const stepResults = [
    buildStepResult({ exerciseId: 'squat', repCount: 30 }),
    buildStepResult({ exerciseId: 'push-up', repCount: 12, manualRepCount: 2 }),
  ];

  test('adds up all exercises and marks manual reps', () => {
    expect(evaluateTestAttempt({}, { stepResults })).toEqual({
      metricValue: 42,
      hasManualReps: true,
      hasImportedActivity: false,
    });
  });

  test('counts only the named exercise', () => {
    expect(evaluateTestAttempt({ exerciseId: 'squat' }, { stepResults })).toEqual({
      metricValue: 30,
      hasManualReps: false,
      hasImportedActivity: false,
    });
  });

  test('leaves out manual reps under the camera-only rule', () => {
    expect(evaluateTestAttempt({ isCameraOnly: true }, { stepResults })).toEqual({
      metricValue: 40,
      hasManualReps: false,
      hasImportedActivity: false,
    });
  });

  test('rejects a session of manual reps under the camera-only rule', () => {
    const manualResults = [buildStepResult({ repCount: 40, manualRepCount: 40 })];

    expect(evaluateTestAttempt({ isCameraOnly: true }, { stepResults: manualResults })).toBe(
      'camera_reps_required',
    );
  });

  test.each([true, false])('leaves out invalid reps with isCameraOnly %s', (isCameraOnly) => {
    const results = [buildCameraStep([2, 4, 6], { invalidCount: 2 })];

    expect(evaluateTestAttempt({ isCameraOnly }, { stepResults: results })).toMatchObject({
      metricValue: 1,
    });
  });

  test('rejects a session of invalid reps', () => {
    const results = [buildCameraStep([2, 4], { invalidCount: 2 })];

    expect(evaluateTestAttempt({}, { stepResults: results })).toBe('reps_invalid');
  });

  test('counts a rep that was stored without a validity', () => {
    const cameraReps = [{ offsetMs: 2000, durationMs: 1000, depth: 0.4 }];
    const results = [buildStepResult({ repCount: 1, cameraReps })];

    expect(evaluateTestAttempt({ isCameraOnly: true }, { stepResults: results })).toMatchObject({
      metricValue: 1,
    });
  });

  test('marks an imported session where imports are allowed', () => {
    expect(evaluateTestAttempt({ isImportAllowed: true }, { source: 'imported' })).toMatchObject({
      hasImportedActivity: true,
    });
  });

  test('rejects a session without the named exercise', () => {
    expect(evaluateTestAttempt({ exerciseId: 'burpee' })).toBe('no_result');
  });
});

describe('score', () => {
  const rules = { sport: 'hiit', metric: 'score' } as const;
  const game: Partial<Session> = {
    kind: 'bubble',
    sport: 'hiit',
    gameMode: 'full-body',
    activeSec: 60,
    stepResults: [],
  };

  test('rejects the hands-only bubble game', () => {
    expect(evaluateTestAttempt(rules, { ...game, gameMode: 'hands', score: 30 })).toBe(
      'game_mismatch',
    );
  });

  test('rejects more pops than a round has bubbles', () => {
    expect(evaluateTestAttempt(rules, { ...game, score: 1000 })).toBe('implausible_session');
  });

  test('rejects an AMRAP that ran past the linked cap', () => {
    const workout = buildWorkout({ format: 'amrap', amrapCapSec: 60 });
    const stepResults = [buildStepResult({ targetReps: 10 })];

    expect(
      evaluateTestAttempt(
        { ...rules, workout },
        { sport: 'hiit', workoutId: workout.id, workoutFormat: 'amrap', stepResults },
      ),
    ).toBe('workout_mismatch');
  });
});

describe('a run', () => {
  const run: Partial<Session> = {
    kind: 'outdoor',
    sport: 'running',
    activeSec: 900,
    stepResults: [],
  };
  const distanceRules = { sport: 'running', metric: 'distance' } as const;
  const timeRules = { sport: 'running', metric: 'time', targetDistanceM: 2000 } as const;
  const route = buildRoutePoints({ distanceM: 3000, durationSec: 900 });

  test("is measured on its route, whatever the session's distanceM says", () => {
    expect(evaluateTestAttempt(distanceRules, { ...run, distanceM: 42_195 }, route)).toMatchObject({
      metricValue: 3000,
    });
  });

  test('is rejected when it is shorter than the target distance', () => {
    expect(evaluateTestAttempt({ ...timeRules, targetDistanceM: 5000 }, run, route)).toBe(
      'distance_too_short',
    );
  });

  test('is rejected without a route', () => {
    expect(evaluateTestAttempt(distanceRules, { ...run, source: 'manual', distanceM: 3000 })).toBe(
      'route_required',
    );
  });

  test('is rejected at the speed of a bicycle', () => {
    expect(
      evaluateTestAttempt(
        distanceRules,
        run,
        buildRoutePoints({ distanceM: 8000, durationSec: 900 }),
      ),
    ).toBe('implausible_session');
  });

  test('is rejected when only its fastest effort is impossible', () => {
    const points = buildRoutePoints(
      { distanceM: 2000, durationSec: 200 },
      { distanceM: 700, durationSec: 700 },
    );

    expect(evaluateTestAttempt(timeRules, run, points)).toBe('implausible_session');
  });

  test('is rejected when its points are out of order', () => {
    expect(evaluateTestAttempt(timeRules, run, [...route].reverse())).toBe('implausible_session');
  });
});
