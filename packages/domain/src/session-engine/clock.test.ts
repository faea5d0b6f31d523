import { describe, expect, it } from 'vitest';

import { createTimedStep } from '../workouts/create-step';
import { createSessionPlan } from './plan';
import { reduceSession } from './reducer';
import { getEndedSession } from './result';
import { createSessionState } from './state';
import {
  createRequest,
  LEGS,
  LUNGE,
  SESSION_ID,
  SQUAT,
  START_TIME_MS,
  startSession,
} from './test-support';

describe('time', () => {
  it('counts a pause as elapsed time and not as active time', () => {
    const driver = startSession(LEGS);
    driver.advanceTime(12);
    driver.dispatch({ type: 'pause' });
    driver.advanceTime(100);

    expect(driver.endSession()).toMatchObject({
      activeSec: 12,
      startedAt: new Date(START_TIME_MS).toISOString(),
      endedAt: new Date(START_TIME_MS + 112_000).toISOString(),
    });
  });

  it('holds the timer of a step during the countdown after a pause', () => {
    const driver = startSession(createRequest([createTimedStep(SQUAT, 30)]));
    driver.dispatch({ type: 'pause' });
    driver.dispatch({ type: 'resume' });
    driver.advanceTime(2);

    expect(driver.getView()).toMatchObject({ countdownSec: 1, remainingSec: 30 });
  });

  it('keeps running when the clock is set back', () => {
    const driver = startSession({ exerciseId: 'squat' });
    driver.advanceTime(10);
    driver.advanceTime(-3600);
    driver.advanceTime(5);

    expect(driver.endSession().activeSec).toBe(15);
  });

  it.each([
    [9.9, 'discarded'],
    [10, 'finished'],
  ])('ends after %d s as %s', (durationSec, expectedState) => {
    const driver = startSession(LEGS);
    driver.dispatch({ type: 'manualRep' });
    driver.advanceTime(durationSec);

    expect(driver.endSession().state).toBe(expectedState);
  });

  it('discards a session without any set', () => {
    const driver = startSession({ exerciseId: 'squat' });
    driver.advanceTime(60);

    expect(driver.endSession().state).toBe('discarded');
  });

  it('leaves no record when it ends before the start', () => {
    const state = createSessionState(createSessionPlan(SESSION_ID, LEGS));

    expect(getEndedSession(reduceSession(state, { type: 'end', timestampMs: 1 }))).toBeNull();
  });
});

describe('in the background', () => {
  const LEAVE_APP = { type: 'setForeground', isForeground: false } as const;

  it('pauses a camera set', () => {
    const driver = startSession(LEGS);
    driver.dispatch(LEAVE_APP);

    expect(driver.getView().status).toBe('paused');
  });

  it('continues a rest', () => {
    const driver = startSession(LEGS);
    driver.performReps(5);
    driver.dispatch(LEAVE_APP);
    driver.advanceTime(20);

    expect(driver.getView()).toMatchObject({ status: 'running', remainingSec: 10 });
  });

  it('pauses at the start of the camera set after a rest', () => {
    const driver = startSession(LEGS);
    driver.performReps(5);
    driver.dispatch(LEAVE_APP);
    driver.advanceTime(600);

    expect(driver.getView()).toMatchObject({
      status: 'paused',
      upcomingStep: LUNGE,
      activeSec: 40,
    });
  });
});
