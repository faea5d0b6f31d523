import { describe, expect, it } from 'vitest';

import { createRequest, SQUAT, startSession } from '../session-engine/test-support';
import { createRepStep } from '../workouts/create-step';
import { computeMeanForm } from './form';

describe('computeMeanForm', () => {
  it('weights each step by its camera reps', () => {
    const driver = startSession(createRequest([createRepStep(SQUAT, 3), createRepStep(SQUAT, 1)]));
    driver.performReps(3, 1);
    driver.performReps(1, 0.6);

    expect(computeMeanForm(driver.endSession().stepResults)).toEqual({
      depth: 0.9,
      repDurationMs: 2000,
    });
  });
});
