import { describe, expect, it } from 'vitest';

import { convertFromKilograms, convertToKilograms } from '../common/units';
import { createExerciseReference } from '../exercises/exercise-reference';
import { listPastSets } from '../weights/exercise-history';
import { suggestWeights } from '../weights/weight-progression';
import { createRepStep } from '../workouts/create-step';
import { BENCH_PRESS, createRequest, SQUAT, startSetTable } from './test-support';

function createSets(exercise, plannedWeightKg, setCount = 2) {
  return Array.from({ length: setCount }, () => createRepStep(exercise, 8, { plannedWeightKg }));
}

/** Starts `steps` with the history of `lastSession`. */
function startAfter(lastSession, steps, unit = 'kg') {
  const { exerciseId } = steps[0];
  const history = lastSession && {
    [exerciseId]: {
      sets: listPastSets(lastSession, exerciseId),
      progression: suggestWeights(steps, [lastSession], unit),
    },
  };
  return startSetTable(createRequest(steps), { history });
}

/** Logs every set as it is shown, or the first one with `firstSet`. */
function finishSession(driver, firstSet) {
  if (firstSet) driver.dispatch({ type: 'confirmSet', setId: 0, set: firstSet });
  driver.logSets(driver.listShownSets().length);
  return driver.endSession();
}

const runFirstSession = (steps, firstSet) => finishSession(startAfter(undefined, steps), firstSet);
const listWeights = (driver) => driver.listShownSets().map((set) => set.weightKg);

describe('the weights of the next session', () => {
  const steps = createSets(BENCH_PRESS, 80);

  it('rise by one step after each session that met its targets', () => {
    const secondSession = finishSession(startAfter(runFirstSession(steps), steps));

    expect(listWeights(startAfter(secondSession, steps))).toEqual([85, 85]);
  });

  it('stay at what was lifted after a missed rep', () => {
    const session = runFirstSession(steps, { repCount: 7, weightKg: 85 });

    expect(listWeights(startAfter(session, steps))).toEqual([85, 85]);
  });

  it('stay after a session that ended before the last set', () => {
    const driver = startAfter(undefined, steps);
    driver.logSets(1);

    expect(listWeights(startAfter(driver.endSession(), steps))).toEqual([80, 80]);
  });

  it('follow a planned weight that has changed since', () => {
    const driver = startAfter(runFirstSession(steps), createSets(BENCH_PRESS, 70));

    expect(listWeights(driver)).toEqual([70, 70]);
  });

  it('leave a warm-up as planned, and ignore its reps', () => {
    const allSteps = [
      createRepStep(BENCH_PRESS, 8, { plannedWeightKg: 40, isWarmUp: true }),
      ...steps,
    ];
    const session = runFirstSession(allSteps, { repCount: 3, weightKg: 40 });

    expect(listWeights(startAfter(session, allSteps))).toEqual([40, 82.5, 82.5]);
  });

  it('progress from the lifted weight if the workout plans none', () => {
    const unplannedSteps = createSets(BENCH_PRESS, null);
    const session = runFirstSession(unplannedSteps, { repCount: 8, weightKg: 60 });

    expect(listWeights(startAfter(session, unplannedSteps))).toEqual([62.5, 62.5]);
  });

  it('stay empty for a body-weight exercise that was once done with a weight', () => {
    const squats = createSets(SQUAT, null);
    const session = runFirstSession(squats, { repCount: 8, weightKg: 20 });

    expect(listWeights(startAfter(session, squats))).toEqual([null, null]);
  });

  it('lower an assistance', () => {
    const pullUps = createSets(createExerciseReference('assisted-pull-up'), 30);

    expect(listWeights(startAfter(runFirstSession(pullUps), pullUps))).toEqual([25, 25]);
  });

  it.each([
    ['135 lb', convertToKilograms(135, 'lb'), 140],
    ['80 kg', 80, 180],
  ])('step from %s to a weight that plates in pounds can make', (_, weightKg, expectedLb) => {
    const sets = createSets(BENCH_PRESS, weightKg);
    const [nextWeightKg] = listWeights(startAfter(runFirstSession(sets), sets, 'lb'));

    expect(convertFromKilograms(nextWeightKg, 'lb')).toBeCloseTo(expectedLb, 2);
  });
});

it('prefills last time’s weight from another workout, without a progression', () => {
  const sets = listPastSets(runFirstSession(createSets(BENCH_PRESS, 80)), 'bench-press');
  const history = { 'bench-press': { sets, progression: null } };
  const driver = startSetTable(createRequest(createSets(BENCH_PRESS, null, 3)), { history });

  expect(listWeights(driver)).toEqual([80, 80, 80]);
});
