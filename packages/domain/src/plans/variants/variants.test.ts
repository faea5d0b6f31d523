import { describe, expect, it } from 'vitest';

import {
  buildSession,
  buildStep,
  buildStepResult,
  buildWorkout,
} from '../../../../../test/factories';
import { applyVariantChoices, chooseVariant } from './choices';
import { suggestHarderVariant } from './suggest-variant';

describe('chooseVariant', () => {
  it('follows a second step from the chosen variant', () => {
    const choices = chooseVariant({ 'push-up': 'knee-push-up' }, 'knee-push-up', 'incline-push-up');

    expect(choices['push-up']).toBe('incline-push-up');
  });

  it('clears a choice after the step back', () => {
    const choices = chooseVariant({ 'push-up': 'knee-push-up' }, 'knee-push-up', 'push-up');

    expect(choices['push-up']).toBeUndefined();
  });
});

it('applies a choice to the sets without a weight', () => {
  const workout = buildWorkout({ steps: [buildStep(), buildStep({ plannedWeightKg: 20 })] });

  const { steps } = applyVariantChoices(workout, { squat: 'chair-squat' });

  expect(steps.map((step) => step.exerciseId)).toEqual(['chair-squat', 'squat']);
});

it.each([
  { exerciseId: 'knee-push-up', repCounts: [6, 6], expectedId: 'push-up' },
  { exerciseId: 'knee-push-up', repCounts: [6], expectedId: undefined },
  { exerciseId: 'knee-push-up', repCounts: [6, 5], expectedId: undefined },
  { exerciseId: 'push-up', repCounts: [6, 6], expectedId: undefined },
  { exerciseId: 'push-up', repCounts: [10, 10], expectedId: 'diamond-push-up' },
])(
  'offers $expectedId after $repCounts of 6 $exerciseId',
  ({ exerciseId, repCounts, expectedId }) => {
    const sessions = repCounts.map((repCount) =>
      buildSession({ stepResults: [buildStepResult({ exerciseId, repCount, targetReps: 6 })] }),
    );

    expect(suggestHarderVariant(exerciseId, sessions)?.id).toBe(expectedId);
  },
);
