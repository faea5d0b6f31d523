import { expect, it } from 'vitest';

import { createExerciseReference } from '../exercises/exercise-reference';
import { createRepStep, createTimedStep } from '../workouts/create-step';
import { COMPETITION_ID, createRequest, SQUAT, startSession } from './test-support';

const PLANK_STEP = createTimedStep(createExerciseReference('plank'), 30);
const REQUEST = createRequest([PLANK_STEP, PLANK_STEP, createRepStep(SQUAT, 5)]);
const HOLD = { type: 'setHoldStatus', holdStatus: 'held' } as const;
const RELEASE = { type: 'setHoldStatus', holdStatus: 'released' } as const;

/** Holds the first plank for 10 s, and leaves the pose. */
function releasePlank(request: Parameters<typeof startSession>[0] = REQUEST) {
  const session = startSession(request);
  session.advanceTime(10);
  session.dispatch(RELEASE);
  return session;
}

it('stops the clock while the pose is not held', () => {
  const session = releasePlank();
  session.advanceTime(15);

  expect(session.getView()).toMatchObject({ remainingSec: 20, activeSec: 25 });
});

it('ends the set once the pose has been held for its target', () => {
  const session = releasePlank();
  session.advanceTime(15);
  session.dispatch(HOLD);
  session.advanceTime(20);

  expect(session.getView()).toMatchObject({ upcomingSetIndex: 1, lastSet: { durationMs: 30_000 } });
});

it('moves on from an abandoned hold with the time that was held', () => {
  const session = releasePlank();
  session.advanceTime(30);

  expect(session.getView()).toMatchObject({
    lastSet: { status: 'done', durationMs: 10_000 },
    holdStatus: 'unknown',
  });
});

it('skips a hold that was never held', () => {
  const session = startSession(REQUEST);
  session.dispatch(RELEASE);
  session.advanceTime(30);

  expect(session.getView().lastSet?.status).toBe('skipped');
});

it('runs as a plain timer once the user ignores the camera', () => {
  const session = releasePlank();
  session.dispatch({ type: 'setHoldStatus', holdStatus: 'ignored' });
  session.dispatch(RELEASE);
  session.advanceTime(5);

  expect(session.getView()).toMatchObject({ remainingSec: 15 });
});

it('runs as a plain timer once the camera fails', () => {
  const session = releasePlank();
  session.dispatch({ type: 'setTimerMode', isTimerMode: true });
  session.advanceTime(5);

  expect(session.getView()).toMatchObject({ remainingSec: 15 });
});

it('does not stop the clock in an attempt', () => {
  const session = releasePlank({
    ...REQUEST,
    attempt: { competitionId: COMPETITION_ID, sport: 'bodyweight' },
  });
  session.advanceTime(5);

  expect(session.getView()).toMatchObject({ remainingSec: 15 });
});
