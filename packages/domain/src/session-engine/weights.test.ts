import { describe, expect, it } from 'vitest';

import { createRepStep, createTimedStep } from '../workouts/create-step';
import { DEFAULT_TABATA } from '../workouts/create-workout';
import { createRequest, LUNGE, SLED_PUSH, SQUAT, startSession } from './test-support';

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

describe('one weight a set', () => {
  const createSquats = (...weightsKg) =>
    createRequest(weightsKg.map((plannedWeightKg) => createRepStep(SQUAT, 5, { plannedWeightKg })));
  const listLoggedWeights = (driver) =>
    driver
      .endSession()
      .stepResults.map((result) => result.weightEntries.map((entry) => entry.weightKg));

  it('logs the planned weight without a confirmation', () => {
    const driver = startSession(createSquats(60));
    driver.performReps(5);

    expect(driver.endSession().tonnageKg).toBe(300);
  });

  it('carries a scan to later sets with the same planned weight', () => {
    const driver = startSession(createSquats(60, 60, 60));
    driver.dispatch(createLoadAction(70));
    driver.performReps(15);

    expect(listLoggedWeights(driver)).toEqual([[70], [70], [70]]);
  });

  it('keeps the planned weights of a ramp after a scan', () => {
    const driver = startSession(createSquats(20, 40, 60));
    driver.dispatch(createLoadAction(20));
    driver.performReps(15);

    expect(listLoggedWeights(driver)).toEqual([[20], [40], [60]]);
  });

  it('does not carry the weight of a warm-up to a working set', () => {
    const driver = startSession(
      createRequest([createRepStep(SQUAT, 5, { isWarmUp: true }), createRepStep(SQUAT, 5)]),
    );
    driver.dispatch(createLoadAction(20));
    driver.performReps(10);

    expect(listLoggedWeights(driver)).toEqual([[20], []]);
  });

  it('carries "No weight" like any other entry', () => {
    const driver = startSession(createSquats(60, 60));
    driver.dispatch({ type: 'setLoad', load: null });
    driver.performReps(10);

    expect(listLoggedWeights(driver)).toEqual([[], []]);
  });

  it('logs reps that are added in the rest at the weight of their timed step', () => {
    const step = createTimedStep(SLED_PUSH, 30, { restSec: 30 });
    const driver = startSession(createRequest([step, step]));
    driver.dispatch(createLoadAction(16));
    driver.advanceTime(30);
    for (let index = 0; index < 10; index += 1) driver.dispatch({ type: 'manualRep' });

    expect(driver.endSession().tonnageKg).toBe(160);
  });

  it('gives a weight to the set for which it was typed, after that set has ended', () => {
    const driver = startSession(CIRCUIT);
    driver.performReps(5);
    driver.dispatch({ ...createLoadAction(20), setId: 0 });
    driver.advanceTime(10);
    driver.performReps(5);

    expect(listLoggedWeights(driver)).toEqual([[20], []]);
  });

  it('keeps the first weight of a set when its second is corrected', () => {
    const driver = startSession(CIRCUIT);
    driver.dispatch(createLoadAction(20));
    driver.performReps(2);
    driver.dispatch(createLoadAction(25));
    driver.performReps(3);
    driver.dispatch({ type: 'confirmSet', setId: 0, set: { repCount: 5, weightKg: 30 } });

    expect(listLoggedWeights(driver)).toEqual([[20, 30]]);
  });

  it('leaves the planned set of a Tabata interval for confirmation', () => {
    const steps = [createRepStep(SLED_PUSH, 5, { plannedWeightKg: 100 })];
    const driver = startSession(createRequest(steps, { format: 'tabata', tabata: DEFAULT_TABATA }));
    driver.advanceTime(25);

    expect(driver.endSession().stepResults).toMatchObject([
      { repCount: 0, unconfirmedSet: { repCount: 5, weightKg: 100 } },
    ]);
  });
});

it('gives a weight that is entered after the cap to the set that the cap ended', () => {
  const driver = startSession(
    createRequest([createRepStep(SQUAT, 5)], { format: 'amrap', amrapCapSec: 60 }),
  );
  driver.performReps(3);
  driver.advanceTime(60);
  driver.dispatch({ ...createLoadAction(20), setId: 0 });

  expect(driver.endSession().tonnageKg).toBe(60);
});
