import { describe, expect, it } from 'vitest';

import { createRepStep } from '../workouts/create-step';
import { DEFAULT_TABATA } from '../workouts/create-workout';
import { ATTEMPT, createRequest, LUNGE, SLED_PUSH, SQUAT, startSession } from './test-support';

const STEPS = [createRepStep(SQUAT, 4), createRepStep(LUNGE, 3)];

describe('Tabata', () => {
  const request = createRequest(STEPS, { format: 'tabata', tabata: DEFAULT_TABATA });

  it('runs 8 rounds of 20 s with 10 s of rest between them', () => {
    const driver = startSession(request);
    driver.advanceTime(3600);

    expect(driver.endSession()).toMatchObject({ sport: 'hiit', activeSec: 230, roundCount: 8 });
  });

  it('scores the reps of the work intervals', () => {
    const driver = startSession(request);
    driver.performReps(9);
    driver.advanceTime(12);
    driver.performReps(3);

    expect(driver.endSession().score).toBe(12);
  });

  it('replaces a repeated interval, and does not get longer', () => {
    const driver = startSession(request);
    driver.performReps(12);
    driver.dispatch({ type: 'previous' });
    driver.performReps(3);
    driver.advanceTime(3600);

    expect(driver.endSession()).toMatchObject({ activeSec: 230, score: 3 });
  });

  it('keeps its work time for a swapped exercise', () => {
    const driver = startSession(
      createRequest([createRepStep(SLED_PUSH, 8)], { format: 'tabata', tabata: DEFAULT_TABATA }),
    );
    driver.dispatch({ type: 'swapExercise', setIds: [0], exercise: SQUAT, history: {} });

    expect(driver.getView()).toMatchObject({ upcomingStep: SQUAT, remainingSec: 20 });
  });

  it.each([
    { type: 'pause' },
    { type: 'extendRest' },
    { type: 'skip' },
    { type: 'setForeground', isForeground: false },
  ])('keeps the clock of an attempt after $type', (action) => {
    const driver = startSession({ ...request, attempt: ATTEMPT });
    driver.advanceTime(25);
    driver.dispatch(action);
    driver.advanceTime(3600);
    const { startedAt, endedAt } = driver.endSession();

    expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(230_000);
  });
});

describe('AMRAP', () => {
  const request = createRequest(STEPS, { format: 'amrap', amrapCapSec: 60 });

  it('repeats its steps without transitions until the cap', () => {
    const driver = startSession(request);
    driver.performReps(40);

    expect(driver.endSession()).toMatchObject({ activeSec: 60, roundCount: 4, score: 29 });
  });

  it('does not count a round with a skipped step', () => {
    const driver = startSession(request);
    driver.dispatch({ type: 'skip' });
    driver.performReps(3 + 7);

    expect(driver.endSession()).toMatchObject({ roundCount: 1, score: 10 });
  });

  it('counts a round whose uncounted step was logged before its estimate', () => {
    const driver = startSession(
      createRequest([createRepStep(SLED_PUSH, 8)], { format: 'amrap', amrapCapSec: 60 }),
    );
    driver.advanceTime(15);
    driver.dispatch({ type: 'logSet', setId: 0 });

    expect(driver.endSession().roundCount).toBe(1);
  });

  it('keeps a swapped exercise in later rounds', () => {
    const driver = startSession(request);
    driver.dispatch({ type: 'swapExercise', setIds: [0], exercise: LUNGE, history: {} });
    driver.performReps(7);

    expect(driver.getView()).toMatchObject({ upcomingSetIndex: 2, upcomingStep: LUNGE });
  });
});

describe('EMOM', () => {
  const request = createRequest(STEPS, {
    format: 'emom',
    emom: { intervalSec: 60, roundCount: 4 },
  });

  it('rests for what is left of the interval', () => {
    const driver = startSession(request);
    driver.performReps(4);

    expect(driver.getView()).toMatchObject({ phase: 'rest', remainingSec: 52 });
  });

  it('starts the next step on the interval, even if the target was missed', () => {
    const driver = startSession(request);
    driver.performReps(1);
    driver.advanceTime(58);

    expect(driver.getView()).toMatchObject({ upcomingStep: LUNGE, capRemainingSec: 60 });
  });

  it('keeps the interval when the user asks for more rest', () => {
    const driver = startSession(request);
    driver.performReps(4);
    driver.dispatch({ type: 'extendRest' });

    expect(driver.getView().remainingSec).toBe(52);
  });
});

describe('Pyramid', () => {
  it('runs every level up and down, and has no score', () => {
    const pyramid = { startReps: 2, peakReps: 6, repIncrement: 2 };
    const driver = startSession(createRequest(STEPS.slice(0, 1), { format: 'pyramid', pyramid }));
    driver.performReps(18);

    expect(driver.endSession()).toMatchObject({
      sport: 'bodyweight',
      score: null,
      stepResults: [2, 4, 6, 4, 2].map((repCount) => ({ repCount })),
    });
  });
});
