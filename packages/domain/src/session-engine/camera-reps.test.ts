import { expect, it } from 'vitest';

import { COMPETITION_ID, startSession } from './test-support';

const INVALID_REP = {
  type: 'cameraRep',
  depth: 0.6,
  durationMs: 1500,
  isValid: false,
  invalidReason: 'hips-above-knees',
} as const;

it('counts an invalid rep in training, and stores its reason', () => {
  const session = startSession({ exerciseId: 'squat' });
  session.advanceTime(12);
  session.dispatch(INVALID_REP);

  expect(session.endSession().stepResults[0]).toMatchObject({
    repCount: 1,
    cameraReps: [
      {
        offsetMs: 12_000,
        depth: 0.6,
        durationMs: 1500,
        isValid: false,
        invalidReason: 'hips-above-knees',
      },
    ],
  });
});

it('does not count an invalid rep in an attempt', () => {
  const attempt = { competitionId: COMPETITION_ID, sport: 'bodyweight' } as const;
  const session = startSession({ exerciseId: 'squat', attempt });
  session.performReps(6);
  session.dispatch(INVALID_REP);

  expect(session.endSession().stepResults[0]).toMatchObject({ repCount: 6, cameraRepCount: 6 });
});

it('stores a rep that is reported late at its own time', () => {
  const session = startSession({ exerciseId: 'squat' });
  session.advanceTime(12);
  session.dispatch({ type: 'cameraRep', depth: 1, durationMs: 2000, ageMs: 2500 });

  expect(session.endSession().stepResults[0]?.cameraReps).toMatchObject([{ offsetMs: 9500 }]);
});
