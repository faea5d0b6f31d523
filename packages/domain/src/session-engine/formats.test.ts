import { describe, expect, it } from 'vitest';

import { createRepStep } from '../workouts/create-step';
import { DEFAULT_TABATA } from '../workouts/create-workout';
import { createRequest, LUNGE, SQUAT, startSession } from './test-support';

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
