import { expect, it } from 'vitest';

import { createExerciseReference } from '../exercises/exercise-reference';
import { LUNGE, SQUAT, startSession } from './test-support';

const GOBLET_SQUAT = createExerciseReference('goblet-squat');

/** Starts a set of squats, recognized after 4 s, and does 5 reps of 2 s. */
function startSquats() {
  const session = startSession({ isFreeTraining: true });
  session.advanceTime(10);
  session.dispatch({ type: 'startRecognizedSet', exercise: SQUAT, history: {}, ageMs: 4000 });
  session.performReps(5);
  return session;
}

it('waits for the next set after one has ended', () => {
  const session = startSquats();
  session.dispatch({ type: 'endRecognizedSet' });

  expect(session.getView()).toMatchObject({
    status: 'running',
    phase: 'idle',
    isRecognizing: true,
  });
});

it('times a set from its first rep to its last', () => {
  const session = startSquats();
  session.advanceTime(10);
  session.dispatch({ type: 'endRecognizedSet' });

  expect(session.endSession().stepResults).toMatchObject([{ durationSec: 14 }]);
});

it('ends a set when another starts', () => {
  const session = startSquats();
  session.dispatch({ type: 'startRecognizedSet', exercise: LUNGE, history: {}, ageMs: 0 });
  session.performReps(3);

  expect(session.endSession().stepResults).toMatchObject([
    { exerciseId: 'squat', cameraRepCount: 5, isSkipped: false },
    { exerciseId: 'lunge', cameraRepCount: 3, isSkipped: false },
  ]);
});

it('keeps the camera reps of a set that is corrected to a variant', () => {
  const session = startSquats();
  session.dispatch({
    type: 'correctExercise',
    setId: 0,
    exercise: GOBLET_SQUAT,
    history: {},
    isSameStandard: true,
  });

  expect(session.endSession().stepResults).toMatchObject([
    { exerciseId: 'goblet-squat', cameraRepCount: 5, manualRepCount: 0 },
  ]);
});

it.each([
  ['another movement', LUNGE, true],
  ['another standard', GOBLET_SQUAT, false],
])('makes the reps manual when a set is corrected to %s', (_, exercise, isSameStandard) => {
  const session = startSquats();
  session.dispatch({ type: 'correctExercise', setId: 0, exercise, history: {}, isSameStandard });

  expect(session.endSession().stepResults).toMatchObject([
    { repCount: 5, cameraRepCount: 0, manualRepCount: 5 },
  ]);
});

it("gives a corrected set last time's weight for its new exercise", () => {
  const session = startSquats();
  const history = {
    'goblet-squat': {
      sets: [{ repCount: 8, weightKg: 16, durationSec: 30, isWarmUp: false }],
      progression: null,
    },
  };
  session.dispatch({
    type: 'correctExercise',
    setId: 0,
    exercise: GOBLET_SQUAT,
    history,
    isSameStandard: true,
  });

  expect(session.endSession().tonnageKg).toBe(5 * 16);
});

it('ignores a recognized set outside free training', () => {
  const session = startSession({ exerciseId: 'squat' });
  session.dispatch({ type: 'startRecognizedSet', exercise: LUNGE, history: {}, ageMs: 0 });

  expect(session.getView().sets).toHaveLength(1);
});
