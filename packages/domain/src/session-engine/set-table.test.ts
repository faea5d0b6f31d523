import { describe, expect, it } from 'vitest';

import { getExerciseKey } from '../exercises/exercise-reference';
import { createRepStep, createTimedStep } from '../workouts/create-step';
import {
  BENCH_PRESS,
  createRequest,
  LUNGE,
  PLANK,
  SLED_PUSH,
  SQUAT,
  START_TIME_MS,
  startSetTable,
} from './test-support';
import { getUpdatedWorkout } from './update-workout';

const BENCH_SET = createRepStep(BENCH_PRESS, 8, { plannedWeightKg: 80, restSec: 120 });
const SQUAT_SET = createRepStep(SQUAT, 10, { restSec: 60 });
const REQUEST = createRequest([BENCH_SET, BENCH_SET, SQUAT_SET]);

const listExerciseIds = (driver) => driver.getView().sets.map((set) => set.step.exerciseId);

describe('logging', () => {
  it('logs each set as planned with one tap, also during a rest', () => {
    const driver = startSetTable(REQUEST);
    driver.logSets(3);

    expect(driver.endSession()).toMatchObject({
      tonnageKg: 1280,
      stepResults: [{ repCount: 8 }, { repCount: 8 }, { repCount: 10 }],
    });
  });

  it('logs a set once when it is tapped twice', () => {
    const driver = startSetTable(REQUEST);
    driver.logSets(1);
    driver.dispatch({ type: 'logSet', setId: 0 });

    expect(driver.endSession().stepResults).toMatchObject([{ repCount: 8 }]);
  });

  it('logs typed values and an RPE', () => {
    const driver = startSetTable(REQUEST);
    driver.dispatch({ type: 'confirmSet', setId: 0, set: { repCount: 6, weightKg: 85 } });
    driver.dispatch({ type: 'setRpe', setId: 0, rpe: 9 });
    driver.logSets(1);

    expect(driver.endSession()).toMatchObject({ tonnageKg: 510, stepResults: [{ rpe: 9 }] });
  });

  it('keeps the earlier sets when a later one gets another weight', () => {
    const driver = startSetTable(REQUEST);
    driver.dispatch({ type: 'confirmSet', setId: 1, set: { repCount: 8, weightKg: 60 } });

    expect(driver.listShownSets().map((set) => set.weightKg)).toEqual([80, 60, null]);
  });

  it('returns to the pending sets before the selected one', () => {
    const driver = startSetTable(REQUEST);
    driver.dispatch({ type: 'logSet', setId: 2 });

    expect(driver.getView()).toMatchObject({ phase: 'rest', upcomingSetIndex: 0 });
  });

  it('undoes a logged set and its rest', () => {
    const driver = startSetTable(REQUEST);
    driver.logSets(1);
    driver.dispatch({ type: 'selectSet', setId: 0 });

    expect(driver.getView()).toMatchObject({ phase: 'work', upcomingSetIndex: 0, repCount: 0 });
  });

  it('waits after the last set', () => {
    const driver = startSetTable(REQUEST);
    driver.logSets(3);

    expect(driver.getView()).toMatchObject({ status: 'running', phase: 'idle' });
  });
});

describe('time', () => {
  const planks = createRequest([createTimedStep(PLANK, 45), createTimedStep(PLANK, 45)]);

  it('continues in the background', () => {
    const driver = startSetTable(REQUEST);
    driver.dispatch({ type: 'setForeground', isForeground: false });
    driver.advanceTime(600);

    expect(driver.getView()).toMatchObject({ status: 'running', activeSec: 603 });
  });

  it('does not count the night for a session that was left open', () => {
    const driver = startSetTable(REQUEST);
    driver.logSets(1);
    driver.advanceTime(12 * 3600);

    expect(driver.getView()).toMatchObject({ status: 'paused', activeSec: 183 });
  });

  it('runs only the timed set whose timer was started', () => {
    const driver = startSetTable(planks);
    driver.dispatch({ type: 'startTimer' });
    driver.advanceTime(600);

    expect(driver.endSession().stepResults).toMatchObject([{ durationSec: 45 }]);
  });

  it('logs a timed set as planned without its timer', () => {
    const driver = startSetTable(planks);
    driver.logSets(1);

    expect(driver.endSession().stepResults).toMatchObject([{ durationSec: 45 }]);
  });
});

describe('editing', () => {
  it('does a set that is added after the last one before the next exercise', () => {
    const driver = startSetTable(REQUEST);
    driver.logSets(2);
    driver.dispatch({ type: 'copySets', setIds: [1], afterSetId: 1 });

    expect(driver.getView()).toMatchObject({ upcomingStep: BENCH_PRESS, load: { weightKg: 80 } });
  });

  it('rests before a set that is added at the end', () => {
    const driver = startSetTable(REQUEST);
    driver.logSets(3);
    driver.advanceTime(20);
    driver.dispatch({ type: 'copySets', setIds: [2], afterSetId: 2 });

    expect(driver.getView()).toMatchObject({ phase: 'rest', remainingSec: 40 });
  });

  it('moves on when the upcoming sets are removed', () => {
    const driver = startSetTable(REQUEST);
    driver.dispatch({ type: 'removeSets', setIds: [0, 1] });

    expect(driver.getView().upcomingStep).toMatchObject(SQUAT);
  });

  it('begins with an exercise that is moved to the top', () => {
    const driver = startSetTable(REQUEST);
    driver.dispatch({ type: 'moveSets', setIds: [2], beforeSetId: 0 });

    expect(driver.getView().upcomingStep).toMatchObject(SQUAT);
  });

  it('swaps only the sets that are still to do', () => {
    const driver = startSetTable(REQUEST);
    driver.logSets(1);
    driver.dispatch({ type: 'swapExercise', setIds: [0, 1], exercise: LUNGE, history: {} });

    expect(listExerciseIds(driver)).toEqual(['bench-press', 'lunge', 'squat']);
  });

  it('keeps the reps and drops the weight of a swapped set', () => {
    const driver = startSetTable(REQUEST);
    driver.dispatch({ type: 'swapExercise', setIds: [0], exercise: LUNGE, history: {} });

    expect(driver.listShownSets()[0]).toEqual({ repCount: 8, weightKg: null });
  });

  it('starts empty', () => {
    const driver = startSetTable({ isEmpty: true });
    driver.dispatch({ type: 'addSteps', steps: [BENCH_SET], history: {} });
    driver.logSets(1);

    expect(driver.endSession()).toMatchObject({ state: 'finished', tonnageKg: 640 });
  });

  it('stores notes', () => {
    const driver = startSetTable(REQUEST);
    driver.dispatch({ type: 'setNote', setId: null, note: 'Slept badly ' });
    driver.dispatch({ type: 'setNote', setId: 0, note: 'Pin 4' });
    driver.logSets(1);

    expect(driver.endSession()).toMatchObject({
      note: 'Slept badly',
      stepResults: [{ note: 'Pin 4' }],
    });
  });
});

describe('getUpdatedWorkout', () => {
  const workout = { ...REQUEST.workout, updatedAt: new Date(START_TIME_MS - 60_000).toISOString() };

  function runEditedSession(...actions) {
    const driver = startSetTable({ workout, levelScale: 1.3 });
    actions.forEach(driver.dispatch);
    driver.logSets(1);
    return driver.endSession();
  }
  const ADD_SQUAT_SET = { type: 'copySets', setIds: [2], afterSetId: 2 };

  it('has the added set with its unscaled target, and the sets that were not reached', () => {
    expect(getUpdatedWorkout(workout, runEditedSession(ADD_SQUAT_SET)).steps).toEqual([
      ...workout.steps,
      SQUAT_SET,
    ]);
  });

  it('is null after an edit that was undone', () => {
    const session = runEditedSession(ADD_SQUAT_SET, { type: 'removeSets', setIds: [3] });

    expect(getUpdatedWorkout(workout, session)).toBeNull();
  });

  it('is null for a workout that has been edited since', () => {
    const updatedAt = new Date(START_TIME_MS + 60_000).toISOString();

    expect(
      getUpdatedWorkout({ ...workout, updatedAt }, runEditedSession(ADD_SQUAT_SET)),
    ).toBeNull();
  });
});

describe('a set that is measured by time', () => {
  const carry = createTimedStep({ exerciseId: 'farmers-carry', customName: null }, 30, {
    plannedWeightKg: 24,
  });

  it('is logged with the time that was typed for it', () => {
    const driver = startSetTable(createRequest([carry]));
    driver.dispatch({ type: 'setDuration', setId: 0, durationSec: 45 });
    driver.logSets(1);

    expect(driver.endSession().stepResults).toMatchObject([{ durationSec: 45 }]);
  });

  it('takes a corrected time after it has ended', () => {
    const driver = startSetTable(createRequest([carry]));
    driver.logSets(1);
    driver.dispatch({ type: 'setDuration', setId: 0, durationSec: 20 });

    expect(driver.endSession().stepResults).toMatchObject([{ durationSec: 20 }]);
  });

  it('logs the weight that it showed, which adds no tonnage', () => {
    const driver = startSetTable(createRequest([carry]));
    driver.logSets(1);

    expect(driver.endSession()).toMatchObject({
      tonnageKg: 0,
      stepResults: [{ weightEntries: [{ weightKg: 24, repCount: 0 }] }],
    });
  });
});

it('renames the logged and the pending sets of an edited own exercise', () => {
  const step = createRepStep(SLED_PUSH, 5);
  const reference = { ...SLED_PUSH, customName: 'Prowler' };
  const driver = startSetTable(createRequest([step, step]));
  driver.logSets(1);
  driver.dispatch({ type: 'replaceExercise', exerciseKeys: [getExerciseKey(step)], reference });
  driver.logSets(1);

  expect(driver.endSession().stepResults).toMatchObject([reference, reference]);
});
