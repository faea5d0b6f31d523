import { describe, expect, test } from 'vitest';

import {
  addMs,
  buildCameraStep,
  buildCompetitionSettings,
  buildRepSession,
  buildRoutePoints,
  HOUR_MS,
} from '../../../../test/competition-factories';
import { buildStep, buildStepResult, buildWorkout } from '../../../../test/factories';
import type { RoutePoint } from '../sessions/recording';
import type { Session, StepResult } from '../sessions/session';
import { applySetDrafts, createSessionDraft } from '../sessions/session-draft';
import type { CompetitionSettings } from './competition';
import { evaluateAttempt } from './evaluate-attempt';

const START = new Date('2026-03-04T12:00:00.000Z');
const NOW_MS = START.getTime() + HOUR_MS;

/** Returns the entry, or the rejection code. The default session is 40 squats in two minutes. */
function evaluateTestAttempt(
  rules: Partial<CompetitionSettings>,
  fields: Partial<Session> = {},
  routePoints: RoutePoint[] = [],
) {
  const attempt = { session: buildRepSession(START, 40, fields), routePoints };
  const evaluation = evaluateAttempt(buildCompetitionSettings(START, rules), attempt, NOW_MS);
  return 'entry' in evaluation ? evaluation.entry : evaluation.rejectionCode;
}

/** Returns the fields of a session after the user has typed `repCounts` for its sets. */
function correctRepCounts(fields: Partial<Session>, repCounts: number[]): Session {
  const session = buildRepSession(START, 0, fields);
  const sets = createSessionDraft(session).sets.map((set, index) => ({
    ...set,
    parts: [{ repCount: repCounts[index], weightKg: null }],
  }));
  return applySetDrafts(session, sets);
}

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
