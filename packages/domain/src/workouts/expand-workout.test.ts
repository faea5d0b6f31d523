import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createExerciseReference } from '../exercises/exercise-reference';
import { createRepStep, createTimedStep } from './create-step';
import { createWorkoutDefinition } from './create-workout';
import { expandWorkout } from './expand-workout';
import { computePyramidLevels } from './pyramid';
import {
  pyramidSettingsArbitrary,
  workoutDefinitionArbitrary,
} from '../../../../test/arbitraries/workout';
import { STEP_COUNT_RANGE, type Step, type WorkoutDefinition } from './workout';

const PROPERTY_OPTIONS = { seed: 20_260_101, numRuns: 300 };

const SQUAT_STEP = createRepStep(createExerciseReference('squat'), 10, { restSec: 20 });
const PUSH_UP_STEP = createRepStep(createExerciseReference('push-up'), 5, { restSec: 15 });

function expandFields(fields: Partial<WorkoutDefinition>): Step[] {
  return expandWorkout(
    createWorkoutDefinition({ name: 'Test', steps: [SQUAT_STEP, PUSH_UP_STEP], ...fields }),
  );
}

function expandPyramid(steps: Step[], levelScale = 1): Step[] {
  return expandFields({
    format: 'pyramid',
    pyramid: { startReps: 2, peakReps: 4, repIncrement: 2 },
    steps,
    levelScale,
  });
}

function assertForAllDefinitions(check: (definition: WorkoutDefinition) => void) {
  fc.assert(fc.property(workoutDefinitionArbitrary, check), PROPERTY_OPTIONS);
}

describe('computePyramidLevels', () => {
  it.each([
    [6, [2, 4, 6, 4, 2]],
    [7, [2, 4, 6, 7, 6, 4, 2]],
  ])('expands 2/%i/2 to %j', (peakReps, expected) => {
    expect(computePyramidLevels({ startReps: 2, peakReps, repIncrement: 2 })).toEqual(expected);
  });

  it('is symmetric for any settings', () => {
    fc.assert(
      fc.property(pyramidSettingsArbitrary, (pyramid) => {
        const levels = computePyramidLevels(pyramid);
        expect([...levels].reverse()).toEqual(levels);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reaches the peak exactly once for any settings', () => {
    fc.assert(
      fc.property(pyramidSettingsArbitrary, (pyramid) => {
        expect(computePyramidLevels(pyramid).filter((reps) => reps >= pyramid.peakReps)).toEqual([
          pyramid.peakReps,
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('expandWorkout', () => {
  it('removes the rest after the last step', () => {
    expect(expandFields({}).map((step) => step.restSec)).toEqual([20, 0]);
  });

  it('keeps the rest between the rounds of an AMRAP', () => {
    expect(expandFields({ format: 'amrap', amrapCapSec: 300 }).map((step) => step.restSec)).toEqual(
      [20, 15],
    );
  });

  it('cycles through the exercises in the rounds of a Tabata', () => {
    expect(
      expandFields({ format: 'tabata', tabata: { workSec: 20, restSec: 10, roundCount: 3 } }),
    ).toMatchObject([
      { exerciseId: 'squat', targetReps: null, targetSec: 20, restSec: 10 },
      { exerciseId: 'push-up', targetReps: null, targetSec: 20, restSec: 10 },
      { exerciseId: 'squat', targetReps: null, targetSec: 20, restSec: 0 },
    ]);
  });

  it('cycles through the exercises in the intervals of an EMOM, without their rests', () => {
    expect(expandFields({ format: 'emom', emom: { intervalSec: 60, roundCount: 3 } })).toEqual(
      [SQUAT_STEP, PUSH_UP_STEP, SQUAT_STEP].map((step) => ({ ...step, restSec: 0 })),
    );
  });

  it('shortens a timed step to the interval of an EMOM', () => {
    const steps = [createTimedStep(createExerciseReference('plank'), 90)];
    expect(
      expandFields({ format: 'emom', emom: { intervalSec: 60, roundCount: 1 }, steps }),
    ).toMatchObject([{ targetSec: 60 }]);
  });

  it('runs all exercises at each level of a pyramid', () => {
    expect(
      expandPyramid([SQUAT_STEP, PUSH_UP_STEP]).map(
        (step) => `${step.targetReps} ${step.exerciseId}`,
      ),
    ).toEqual(['2 squat', '2 push-up', '4 squat', '4 push-up', '2 squat', '2 push-up']);
  });

  it('scales the levels of a pyramid', () => {
    expect(expandPyramid([SQUAT_STEP], 1.5).map((step) => step.targetReps)).toEqual([3, 6, 3]);
  });

  it('plans the reps of each pyramid level for an uncounted lift', () => {
    const steps = expandPyramid([createRepStep(createExerciseReference('power-clean'), 10)]);
    expect(steps.map((step) => step.plannedRepCount)).toEqual([2, 4, 2]);
  });

  it('keeps the duration of a hold at each pyramid level', () => {
    const steps = expandPyramid([createTimedStep(createExerciseReference('plank'), 45)]);
    expect(steps.map((step) => step.targetSec)).toEqual([45, 45, 45]);
  });

  it('stays within the step limit for any valid workout', () => {
    assertForAllDefinitions((definition) => {
      expect(expandWorkout(definition).length).toBeLessThanOrEqual(STEP_COUNT_RANGE.max);
    });
  });

  it('starts with every authored exercise, in order, for any valid workout', () => {
    assertForAllDefinitions((definition) => {
      const expandedIds = expandWorkout(definition).map((step) => step.exerciseId);
      expect(expandedIds.slice(0, definition.steps.length)).toEqual(
        definition.steps.map((step) => step.exerciseId),
      );
    });
  });

  it('gives each step exactly one positive target for any valid workout', () => {
    assertForAllDefinitions((definition) => {
      for (const { targetReps, targetSec } of expandWorkout(definition)) {
        expect([targetReps, targetSec].filter((target) => target !== null).map(Math.sign)).toEqual([
          1,
        ]);
      }
    });
  });

  it('never lowers a target at a higher level scale for any valid workout', () => {
    assertForAllDefinitions((definition) => {
      const easierSteps = expandWorkout(definition, 0.7);
      expandWorkout(definition, 1.3).forEach((step, index) => {
        expect(step.targetReps ?? 0).toBeGreaterThanOrEqual(easierSteps[index]?.targetReps ?? 0);
      });
    });
  });
});
