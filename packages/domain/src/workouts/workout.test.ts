import { describe, expect, it } from 'vitest';
import type { z } from 'zod';

import { createExerciseReference, CUSTOM_EXERCISE_ID } from '../exercises/exercise-reference';
import { createRepStep } from './create-step';
import { createWorkoutDefinition, DEFAULT_TABATA } from './create-workout';
import { STARTER_WORKOUTS } from './starter-workouts';
import {
  stepSchema,
  workoutDefinitionSchema,
  workoutSchema,
  type Step,
  type WorkoutDefinition,
} from './workout';

const SQUAT_STEP = createRepStep(createExerciseReference('squat'), 10);

/** Returns each issue as "path: rule", or as "path: code" for a single-field issue. */
function listIssues(schema: z.ZodType, value: unknown): string[] {
  const issues = schema.safeParse(value).error?.issues ?? [];
  return issues.map(
    (issue) =>
      `${issue.path.join('.')}: ${issue.code === 'custom' ? String(issue.params?.rule) : issue.code}`,
  );
}

const listStepIssues = (fields: Partial<Step>) =>
  listIssues(stepSchema, { ...SQUAT_STEP, ...fields });

const listDefinitionIssues = (fields: Partial<WorkoutDefinition>) =>
  listIssues(
    workoutDefinitionSchema,
    createWorkoutDefinition({ name: 'Legs', steps: [SQUAT_STEP], ...fields }),
  );

const createSteps = (stepCount: number) => Array.from({ length: stepCount }, () => SQUAT_STEP);

describe('stepSchema', () => {
  it.each([
    [29, ['bpm: too_small']],
    [30, []],
    [200, []],
    [201, ['bpm: too_big']],
  ])('checks a bpm of %i', (bpm, expected) => {
    expect(listStepIssues({ bpm })).toEqual(expected);
  });

  it('rejects a step without a target', () => {
    expect(listStepIssues({ targetReps: null })).toEqual(['targetReps: one_target_required']);
  });

  it('rejects a step with two targets', () => {
    expect(listStepIssues({ targetSec: 30 })).toEqual(['targetReps: one_target_required']);
  });

  it('rejects a rep target for an exercise that the camera cannot count', () => {
    expect(listStepIssues({ exerciseId: 'power-clean' })).toEqual([
      'targetReps: uncounted_exercise_is_timed',
    ]);
  });

  it('rejects a custom exercise without a name', () => {
    expect(
      listStepIssues({ exerciseId: CUSTOM_EXERCISE_ID, targetReps: null, targetSec: 30 }),
    ).toEqual(['customName: custom_name_required']);
  });
});

describe('workoutDefinitionSchema', () => {
  it.each([
    [0, ['steps: too_small']],
    [1, []],
    [50, []],
    [51, ['steps: too_big']],
  ])('checks a step count of %i', (stepCount, expected) => {
    expect(listDefinitionIssues({ steps: createSteps(stepCount) })).toEqual(expected);
  });

  it.each([
    [59, ['amrapCapSec: too_small']],
    [60, []],
    [3600, []],
    [3601, ['amrapCapSec: too_big']],
  ])('checks an AMRAP cap of %i s', (amrapCapSec, expected) => {
    expect(listDefinitionIssues({ format: 'amrap', amrapCapSec })).toEqual(expected);
  });

  it('requires the settings of the format', () => {
    expect(listDefinitionIssues({ format: 'tabata' })).toEqual(['tabata: settings_match_format']);
  });

  it('rejects the settings of another format', () => {
    expect(listDefinitionIssues({ amrapCapSec: 600 })).toEqual([
      'amrapCapSec: settings_match_format',
    ]);
  });

  it('rejects a Tabata with fewer rounds than exercises', () => {
    expect(
      listDefinitionIssues({ format: 'tabata', tabata: DEFAULT_TABATA, steps: createSteps(9) }),
    ).toEqual(['tabata.roundCount: round_for_each_step']);
  });

  it('rejects a pyramid whose peak is not above its start', () => {
    const pyramid = { startReps: 6, peakReps: 6, repIncrement: 2 };
    expect(listDefinitionIssues({ format: 'pyramid', pyramid })).toEqual([
      'pyramid.peakReps: peak_above_start',
    ]);
  });

  it('rejects a pyramid increment of zero', () => {
    const pyramid = { startReps: 2, peakReps: 6, repIncrement: 0 };
    expect(listDefinitionIssues({ format: 'pyramid', pyramid })).toEqual([
      'pyramid.repIncrement: too_small',
    ]);
  });

  it.each([
    [10, []],
    [11, ['steps: expanded_step_limit']],
  ])('applies the step limit after expanding 5 levels of %i exercises', (stepCount, expected) => {
    const pyramid = { startReps: 2, peakReps: 6, repIncrement: 2 };
    expect(
      listDefinitionIssues({ format: 'pyramid', pyramid, steps: createSteps(stepCount) }),
    ).toEqual(expected);
  });
});

describe('workoutSchema', () => {
  it('applies the rules of the definition', () => {
    const workout = { ...STARTER_WORKOUTS[0], format: 'amrap' };
    expect(listIssues(workoutSchema, workout)).toEqual(['amrapCapSec: settings_match_format']);
  });
});
