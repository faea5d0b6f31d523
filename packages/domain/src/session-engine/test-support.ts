import { createExerciseReference } from '../exercises/exercise-reference';
import { createRepStep } from '../workouts/create-step';
import { createWorkoutDefinition } from '../workouts/create-workout';
import type { Step, WorkoutDefinition } from '../workouts/workout';
import { createSessionPlan, type SessionRequest } from './plan';
import { reduceSession } from './reducer';
import { getEndedSession } from './result';
import { getShownSet } from './sets';
import { createSessionState, getSet } from './state';
import type { SessionAction, SessionPlan } from './types';
import { getSessionView } from './view';

export const SESSION_ID = '0b0e3d0c-6f0b-4c5e-9a55-0d6c1f1f0001';
export const WORKOUT_ID = '0b0e3d0c-6f0b-4c5e-9a55-0d6c1f1f0002';
export const COMPETITION_ID = '0b0e3d0c-6f0b-4c5e-9a55-0d6c1f1f0003';
export const START_TIME_MS = Date.UTC(2026, 0, 10, 18);
export const SQUAT = createExerciseReference('squat');
export const LUNGE = createExerciseReference('lunge');
export const PLANK = createExerciseReference('plank');
export const BENCH_PRESS = createExerciseReference('bench-press');
/** The camera never counts a user's own exercise. */
export const SLED_PUSH = { exerciseId: 'custom', customName: 'Sled push' };
export const ATTEMPT = { competitionId: COMPETITION_ID, sport: 'hiit' } as const;

export function createRequest(steps: Step[], fields: Partial<WorkoutDefinition> = {}) {
  const workout = {
    id: WORKOUT_ID,
    ...createWorkoutDefinition({ name: 'Legs', steps, ...fields }),
  };
  return { workout, levelScale: workout.levelScale };
}

export const LEGS = createRequest([
  createRepStep(SQUAT, 5, { restSec: 30 }),
  createRepStep(LUNGE, 4),
]);

/** Returns a driver for a session whose countdown has ended at `START_TIME_MS`. */
export function startSession(request: SessionRequest, planFields: Partial<SessionPlan> = {}) {
  let state = createSessionState({ ...createSessionPlan(SESSION_ID, request), ...planFields });
  let timestampMs = START_TIME_MS - 3000;

  function dispatchAction(action: SessionAction) {
    state = reduceSession(state, { ...action, timestampMs });
  }

  function advanceTime(durationSec: number) {
    timestampMs += durationSec * 1000;
    dispatchAction({ type: 'tick' });
  }

  dispatchAction({ type: 'start' });
  advanceTime(3);

  return {
    dispatch: dispatchAction,
    advanceTime,
    getView: () => getSessionView(state),
    listShownSets: () => state.sets.map(getShownSet),
    /** Taps Log `setCount` times, a minute apart. */
    logSets(setCount: number) {
      for (let index = 0; index < setCount; index += 1) {
        advanceTime(60);
        dispatchAction({ type: 'logSet', setId: getSet(state, state.setIndex).id });
      }
    },
    /** Each rep takes 2 s. */
    performReps(repCount: number, depth = 1) {
      for (let repIndex = 0; repIndex < repCount; repIndex += 1) {
        advanceTime(2);
        dispatchAction({ type: 'cameraRep', depth, durationMs: 2000 });
      }
    },
    /** Ends the session unless it has ended by itself. */
    endSession() {
      dispatchAction({ type: 'end' });
      const session = getEndedSession(state);
      if (!session) throw new Error(`No session record in status ${state.status}`);
      return session;
    },
  };
}

/** Returns a driver for a session with the camera off. */
export function startSetTable(request: SessionRequest, planFields: Partial<SessionPlan> = {}) {
  return startSession(request, { isCameraOff: true, ...planFields });
}
