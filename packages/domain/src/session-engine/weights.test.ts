import { describe, expect, it } from 'vitest';

import { createRepStep } from '../workouts/create-step';
import { BENCH_PRESS, createRequest, LUNGE, SQUAT, startSession } from './test-support';

const createLoadAction = (weightKg: number) =>
  ({ type: 'setLoad', load: { weightKg, scannedCode: `${weightKg}kg` } }) as const;

const CIRCUIT = createRequest(
  [SQUAT, LUNGE, SQUAT].map((exercise) => createRepStep(exercise, 5, { restSec: 10 })),
);

describe('loads', () => {
  it('applies a load to the following reps until it changes', () => {
    const driver = startSession({ exerciseId: 'squat' });
    driver.performReps(2);
    driver.dispatch(createLoadAction(20));
    driver.performReps(10);
    driver.dispatch(createLoadAction(30));
    driver.performReps(1);

    expect(driver.endSession().tonnageKg).toBe(230);
  });

  it('keeps a load for later steps of that exercise only', () => {
    const driver = startSession(CIRCUIT);
    driver.dispatch(createLoadAction(20));
    driver.performReps(25);

    expect(driver.endSession().stepResults.map((result) => result.weightEntries.length)).toEqual([
      1, 0, 1,
    ]);
  });

  it('applies a load that is set during a rest to the next step', () => {
    const driver = startSession(CIRCUIT);
    driver.performReps(5);
    driver.dispatch(createLoadAction(8));
    driver.advanceTime(10);
    driver.performReps(5);

    expect(driver.endSession().stepResults).toMatchObject([
      { weightEntries: [] },
      { weightEntries: [{ weightKg: 8, repCount: 5, scannedCode: '8kg' }] },
    ]);
  });
});

describe('corrections', () => {
  it('records manual reps apart from camera reps', () => {
    const driver = startSession(CIRCUIT);
    driver.performReps(2);
    driver.dispatch({ type: 'manualRep' });

    expect(driver.endSession().stepResults).toMatchObject([
      { repCount: 3, cameraRepCount: 2, manualRepCount: 1 },
    ]);
  });

  it('corrects the count and tonnage of the last step during its rest', () => {
    const driver = startSession(CIRCUIT);
    driver.dispatch(createLoadAction(20));
    driver.performReps(5);
    driver.dispatch({ type: 'removeRep' });

    expect(driver.endSession()).toMatchObject({ tonnageKg: 80, stepResults: [{ repCount: 4 }] });
  });
});

describe('planned sets', () => {
  const lift = createRepStep(BENCH_PRESS, 5, { plannedWeightKg: 100, restSec: 60 });
  const request = createRequest([lift, lift]);

  it('offers the planned reps and weight during the following rest', () => {
    const driver = startSession(request);
    driver.advanceTime(30);

    expect(driver.getView().unconfirmedSet).toEqual({ repCount: 5, weightKg: 100 });
  });

  it('offers the weight that the user set for the step instead of the planned one', () => {
    const driver = startSession(request);
    driver.dispatch(createLoadAction(90));
    driver.advanceTime(30);

    expect(driver.getView().unconfirmedSet).toEqual({ repCount: 5, weightKg: 90 });
  });

  it('offers the planned weight for the reps that the camera counted', () => {
    const squat = createRepStep(SQUAT, 5, { plannedWeightKg: 60, restSec: 60 });
    const driver = startSession(createRequest([squat, squat]));
    driver.performReps(3);
    driver.dispatch({ type: 'skip' });

    expect(driver.getView().unconfirmedSet).toEqual({ repCount: 3, weightKg: 60 });
  });

  it('logs a confirmed set and leaves an unconfirmed one for the summary', () => {
    const driver = startSession(request);
    driver.advanceTime(30);
    driver.dispatch({ type: 'confirmSet', set: { repCount: 5, weightKg: 100 } });
    driver.advanceTime(90);

    expect(driver.endSession()).toMatchObject({
      tonnageKg: 500,
      stepResults: [
        { manualRepCount: 5 },
        { repCount: 0, unconfirmedSet: { repCount: 5, weightKg: 100 } },
      ],
    });
  });
});
