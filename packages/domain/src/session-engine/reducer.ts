import { roundToDecimals } from '../common/numbers';
import { getExerciseKey } from '../exercises/exercise-reference';
import { addRep, applySet, removeRep, type RepSource } from '../sessions/rep-tally';
import type { Load } from '../weights/load';
import { advanceClock } from './clock';
import { getLoad, getStep, getUpcomingStepIndex, hasEnded } from './state';
import { completeStep, endSession, enterStep, isPassComplete } from './transitions';
import type { SessionAction, SessionEvent, SessionState, StepProgress } from './types';

const COUNTDOWN_DURATION_MS = 3000;
export const REST_EXTENSION_SEC = 15;

/** Returns whether a rep that the camera sees now belongs to the current step. */
export function isCountingReps(state: SessionState): boolean {
  return state.status === 'running' && state.phase === 'work' && state.countdownMs === 0;
}

/** A competition attempt cannot go back, which would add work time. */
export function canGoBack(state: SessionState): boolean {
  return state.plan.competitionId === null && getUpcomingStepIndex(state) > 0;
}

function updateProgress(state: SessionState, progress: StepProgress): SessionState {
  const passStartRepCount = Math.min(progress.passStartRepCount, progress.repCount);
  const nextState = { ...state, idleMs: 0, progress: { ...progress, passStartRepCount } };
  const step = getStep(state.plan, state.stepIndex);
  return state.phase === 'work' && isPassComplete(step, nextState.progress)
    ? completeStep(nextState)
    : nextState;
}

/** A correction during a rest uses the step's own weight, because a new load is for the next step. */
function getRepLoad(state: SessionState): Load | null {
  return state.phase === 'work'
    ? getLoad(state, state.stepIndex)
    : (state.progress.weightEntries.at(-1) ?? null);
}

function countRep(state: SessionState, progress: StepProgress, source: RepSource): SessionState {
  return updateProgress(state, addRep(progress, source, getRepLoad(state)));
}

function setLoad(state: SessionState, load: Load | null): SessionState {
  const stepIndex = getUpcomingStepIndex(state);
  const exerciseKey = getExerciseKey(getStep(state.plan, stepIndex));
  const progress =
    state.phase === 'work'
      ? { ...state.progress, expectedWeightKg: load?.weightKg ?? null }
      : state.progress;
  const loads = { ...state.loads, [exerciseKey]: { load, stepIndex } };
  return { ...state, idleMs: 0, progress, loads };
}

/** Applies the actions that need a running or paused session. */
function applyStepAction(state: SessionState, action: SessionAction): SessionState {
  const { progress } = state;
  switch (action.type) {
    case 'cameraRep': {
      if (!isCountingReps(state)) return state;
      const { depth, isValid, invalidReason } = action;
      const cameraRep = {
        offsetMs: Math.round(state.elapsedMs),
        durationMs: Math.round(action.durationMs),
        depth: roundToDecimals(depth, 2),
        ...(isValid !== undefined && { isValid }),
        ...(invalidReason !== undefined && { invalidReason }),
      };
      const measuredProgress = {
        ...progress,
        cameraReps: [...(progress.cameraReps ?? []), cameraRep],
        measuredRepCount: progress.measuredRepCount + 1,
        depthSum: progress.depthSum + action.depth,
        repDurationSumMs: progress.repDurationSumMs + action.durationMs,
      };
      return countRep(state, measuredProgress, 'camera');
    }
    case 'manualRep':
      return countRep(state, progress, 'manual');
    case 'removeRep':
      return updateProgress(state, removeRep(progress, getRepLoad(state)));
    case 'confirmSet':
      if (state.phase === 'work') return state;
      return updateProgress(state, { ...applySet(progress, action.set), isSetConfirmed: true });
    case 'skip':
      return state.phase === 'work'
        ? completeStep({ ...state, progress: { ...progress, isSkipped: true } })
        : enterStep(state, state.stepIndex + 1);
    case 'previous':
      return canGoBack(state) ? enterStep(state, getUpcomingStepIndex(state) - 1) : state;
    case 'extendRest':
      if (state.phase === 'work') return state;
      return {
        ...state,
        phase: 'rest',
        restDurationMs: state.restDurationMs + REST_EXTENSION_SEC * 1000,
        restRemainingMs: state.restRemainingMs + REST_EXTENSION_SEC * 1000,
      };
    default:
      return state;
  }
}

function applyAction(state: SessionState, action: SessionAction): SessionState {
  switch (action.type) {
    case 'start':
      return state.status === 'ready' && state.countdownMs === 0
        ? { ...state, countdownMs: COUNTDOWN_DURATION_MS }
        : state;
    case 'pause':
      return { ...state, status: state.status === 'ready' ? 'ready' : 'paused', countdownMs: 0 };
    case 'resume': {
      if (state.status !== 'paused') return state;
      // The countdown lets the user walk back from the phone.
      const countdownMs = state.phase === 'work' ? COUNTDOWN_DURATION_MS : 0;
      return { ...state, status: 'running', countdownMs, idleMs: 0 };
    }
    case 'end':
      return endSession(state);
    case 'cancelAutoAdvance':
      return { ...state, idleMs: 0 };
    case 'setTimerMode':
      return { ...state, isTimerMode: action.isTimerMode, idleMs: 0 };
    case 'setLoad':
      return setLoad(state, action.load);
    default:
      return state.status === 'ready' ? state : applyStepAction(state, action);
  }
}

/** The session engine. An event that does not apply to the current state only advances the clock. */
export function reduceSession(state: SessionState, event: SessionEvent): SessionState {
  if (hasEnded(state)) return state;
  const advancedState = advanceClock(state, event.timestampMs);
  return hasEnded(advancedState) ? advancedState : applyAction(advancedState, event);
}
