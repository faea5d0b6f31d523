import { describe, expect, test } from 'vitest';

import { addMs, buildCompetitionSettings, HOUR_MS } from '../../../../test/competition-factories';
import { buildStep, buildWorkout } from '../../../../test/factories';
import type { CompetitionSettings } from './competition';
import { resolveCompetitionSave } from './lifecycle';
import { findSettingsViolations, normalizeRules, type SettingsRule } from './settings';

const NOW = new Date('2026-03-04T12:00:00.000Z');
const standard = buildWorkout();
const withTimedStep = buildWorkout({ steps: [buildStep({ targetReps: null, targetSec: 30 })] });
const amrap = buildWorkout({ format: 'amrap', amrapCapSec: 60 });

describe('findSettingsViolations', () => {
  test.each<[string, Partial<CompetitionSettings>, SettingsRule]>([
    ['a bodyweight score', { metric: 'score' }, 'metric_fits_sport'],
    ['a duration under 5 minutes', { endsAt: addMs(NOW, 60_000) }, 'duration_in_range'],
    [
      'an end in the past',
      { startsAt: addMs(NOW, -2 * HOUR_MS), endsAt: addMs(NOW, -HOUR_MS) },
      'end_in_future',
    ],
    [
      'a timed run without a distance',
      { sport: 'running', metric: 'time' },
      'target_distance_required',
    ],
    [
      'a workout in a run',
      { sport: 'running', metric: 'distance', workout: standard },
      'field_applies',
    ],
    ['a time without a workout', { metric: 'time' }, 'workout_required'],
    [
      'the time of a workout with a timed step',
      { metric: 'time', workout: withTimedStep },
      'workout_fits_metric',
    ],
    ['the time of an AMRAP', { metric: 'time', workout: amrap }, 'workout_fits_metric'],
    [
      'the score of a standard workout',
      { sport: 'hiit', metric: 'score', workout: standard },
      'workout_fits_metric',
    ],
    [
      'reps of an exercise that the camera cannot count',
      { exerciseId: 'plank' },
      'exercise_is_counted',
    ],
    [
      'an exercise that the workout lacks',
      { exerciseId: 'push-up', workout: standard },
      'exercise_in_workout',
    ],
  ])('reports %s', (_description, fields, expectedRule) => {
    const violations = findSettingsViolations(buildCompetitionSettings(NOW, fields), NOW.getTime());

    expect(violations[0]?.rule).toBe(expectedRule);
  });
});

describe('normalizeRules', () => {
  const indoorRules = buildCompetitionSettings(NOW, {
    exerciseId: 'squat',
    workout: standard,
    isCameraOnly: true,
  });

  test('resets the indoor rules after a change to running', () => {
    expect(normalizeRules({ ...indoorRules, sport: 'running' })).toMatchObject({
      metric: 'distance',
      exerciseId: null,
      workout: null,
      isCameraOnly: false,
    });
  });

  test('keeps the rules that fit the new sport', () => {
    expect(normalizeRules({ ...indoorRules, sport: 'hiit' })).toEqual({
      ...indoorRules,
      sport: 'hiit',
    });
  });
});

describe('resolveCompetitionSave', () => {
  const settings = buildCompetitionSettings(NOW);

  test('moves a start in the past to the time of publication', () => {
    const request = { settings: { ...settings, startsAt: addMs(NOW, -HOUR_MS) }, isDraft: false };

    expect(resolveCompetitionSave(undefined, request, NOW.getTime())).toMatchObject({
      startsAt: NOW.toISOString(),
      state: 'live',
    });
  });

  test('changes the rules of an upcoming competition', () => {
    const request = { settings: { ...settings, isCameraOnly: true }, isDraft: false };

    expect(
      resolveCompetitionSave({ ...settings, state: 'upcoming' }, request, NOW.getTime() - 1)
        .isCameraOnly,
    ).toBe(true);
  });

  test('rejects turning a published competition back into a draft', () => {
    const saveSettings = () =>
      resolveCompetitionSave(
        { ...settings, state: 'live' },
        { settings, isDraft: true },
        NOW.getTime(),
      );

    expect(saveSettings).toThrow('isDraft must be false');
  });
});
