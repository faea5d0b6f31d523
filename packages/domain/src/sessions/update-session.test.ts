import { describe, expect, it } from 'vitest';

import {
  ATTEMPT,
  createRequest,
  SLED_PUSH,
  SQUAT,
  startSession,
} from '../session-engine/test-support';
import { createRepStep } from '../workouts/create-step';
import { computeMeanForm } from './form';
import { correctSet } from './update-session';

function recordWeightedSquats() {
  const driver = startSession({ exerciseId: 'squat' });
  driver.dispatch({ type: 'setLoad', load: { weightKg: 20, scannedCode: null } });
  driver.performReps(10);
  return driver.endSession();
}

describe('correctSet', () => {
  it('adds manual reps at the last weight', () => {
    expect(correctSet(recordWeightedSquats(), 0, { repCount: 12, weightKg: 20 })).toMatchObject({
      tonnageKg: 240,
      stepResults: [{ repCount: 12, cameraRepCount: 10, manualRepCount: 2 }],
    });
  });

  it('removes reps from the tonnage', () => {
    expect(correctSet(recordWeightedSquats(), 0, { repCount: 7, weightKg: 20 }).tonnageKg).toBe(
      140,
    );
  });

  it('updates the score and rounds of an AMRAP', () => {
    const request = createRequest([createRepStep(SQUAT, 5)], { format: 'amrap', amrapCapSec: 60 });
    const driver = startSession(request);
    driver.performReps(9);

    expect(correctSet(driver.endSession(), 1, { repCount: 5, weightKg: null })).toMatchObject({
      score: 10,
      roundCount: 2,
    });
  });

  it('applies a new weight to every rep', () => {
    expect(correctSet(recordWeightedSquats(), 0, { repCount: 10, weightKg: 25 }).tonnageKg).toBe(
      250,
    );
  });

  it('logs a planned set and withdraws the offer', () => {
    const request = createRequest([createRepStep(SLED_PUSH, 5, { plannedWeightKg: 100 })]);
    const driver = startSession({ ...request, attempt: ATTEMPT });
    driver.advanceTime(30);

    const session = correctSet(driver.endSession(), 0, { repCount: 5, weightKg: 100 });

    expect(session.tonnageKg).toBe(500);
    expect(session.stepResults[0]).not.toHaveProperty('unconfirmedSet');
  });
});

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
