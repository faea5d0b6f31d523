import { advanceClock, isTimerWaiting, startClock } from './clock';
import { applyEditAction } from './editing';
import { applyFreeTrainingAction } from './free-training';
import { applyLogAction } from './logging';
import {
  canChangeRest,
  canEditSets,
  canSkipSet,
  getPreviousSetIndex,
  getStepKind,
  hasEnded,
  isAttempt,
  isResting,
  isSetTable,
} from './rules';
import { findSetIndex, getSet } from './state';
import {
  abandonSet,
  beginWork,
  endSession,
  jumpToSet,
  pauseSession,
  pauseUnattendedSet,
  repeatSet,
} from './transitions';
import type { SessionAction, SessionEvent, SessionState } from './types';

const COUNTDOWN_DURATION_MS = 3000;
export const REST_EXTENSION_SEC = 15;

/** The countdown lets the user walk back from the phone, which the set table does not need. */
function getCountdownMs(state: SessionState): number {
  return state.phase === 'work' && !isSetTable(state) ? COUNTDOWN_DURATION_MS : 0;
}

function startSession(state: SessionState): SessionState {
  if (state.status !== 'ready' || state.countdownMs > 0) return state;
  const countdownMs = getCountdownMs(state);
  return countdownMs === 0 ? startClock(state) : { ...state, countdownMs };
}

function setCameraOff(state: SessionState, isCameraOff: boolean): SessionState {
  if (isAttempt(state.plan) || isCameraOff === state.isCameraOff) return state;
  const nextState = { ...state, isCameraOff, idleMs: 0, isTimerStarted: state.workMs > 0 };
  return { ...nextState, countdownMs: state.status === 'running' ? getCountdownMs(nextState) : 0 };
}

function skipPhase(state: SessionState): SessionState {
  if (isResting(state)) return canChangeRest(state) ? beginWork(state) : state;
  if (!canSkipSet(state)) return state;
  const { step, repCount } = getSet(state, state.setIndex);
  const isFinishedOpenSet = getStepKind(state.plan, step) === 'open' && repCount > 0;
  return abandonSet(state, isFinishedOpenSet ? 'done' : 'skipped');
}

function extendRest(state: SessionState): SessionState {
  if (!isResting(state) || !canChangeRest(state)) return state;
  return {
    ...state,
    phase: 'rest',
    restDurationMs: state.restDurationMs + REST_EXTENSION_SEC * 1000,
    restRemainingMs: state.restRemainingMs + REST_EXTENSION_SEC * 1000,
  };
}

/** Applies the actions that move between the sets of a running or paused session. */
function applyNavigationAction(state: SessionState, action: SessionAction): SessionState {
  switch (action.type) {
    case 'skip':
      return skipPhase(state);
    case 'previous': {
      const setIndex = getPreviousSetIndex(state);
      return setIndex === -1 ? state : repeatSet(state, setIndex);
    }
    case 'selectSet': {
      const setIndex = findSetIndex(state.sets, action.setId);
      return setIndex === -1 || !canEditSets(state.plan) ? state : jumpToSet(state, setIndex);
    }
    case 'extendRest':
      return extendRest(state);
    case 'startTimer':
      return isTimerWaiting(state) ? { ...beginWork(state), isTimerStarted: true } : state;
    default:
      return state;
  }
}

function applyAction(state: SessionState, action: SessionAction): SessionState {
  switch (action.type) {
    case 'start':
      return startSession(state);
    case 'pause':
      return pauseSession(state);
    case 'resume':
      if (state.status !== 'paused') return state;
      return { ...state, status: 'running', countdownMs: getCountdownMs(state), idleMs: 0 };
    case 'end':
      return endSession(state);
    case 'cancelAutoAdvance':
      return { ...state, idleMs: 0 };
    case 'setTimerMode':
      return { ...state, isTimerMode: action.isTimerMode, idleMs: 0 };
    case 'setCameraOff':
      return setCameraOff(state, action.isCameraOff);
    case 'setHoldStatus':
      if (state.holdStatus === 'ignored') return state;
      return { ...state, holdStatus: action.holdStatus, idleMs: 0 };
    case 'setForeground':
      return pauseUnattendedSet({ ...state, isForeground: action.isForeground });
    case 'cameraRep':
    case 'manualRep':
    case 'removeRep':
    case 'setLoad':
    case 'logSet':
    case 'confirmSet':
    case 'setDuration':
    case 'setRpe':
      return applyLogAction(state, action);
    case 'copySets':
    case 'addSteps':
    case 'removeSets':
    case 'moveSets':
    case 'swapExercise':
    case 'replaceExercise':
    case 'setWarmUp':
    case 'setNote':
      return applyEditAction(state, action);
    case 'startRecognizedSet':
    case 'endRecognizedSet':
    case 'correctExercise':
      return applyFreeTrainingAction(state, action);
    default:
      return state.status === 'ready' ? state : applyNavigationAction(state, action);
  }
}

/** A finished session takes the values that the user was still entering for a set when it ended. */
function applyLateEntry(state: SessionState, action: SessionAction): SessionState {
  switch (action.type) {
    case 'setLoad':
    case 'confirmSet':
    case 'setDuration':
    case 'setRpe':
      return state.status === 'finished' && action.setId !== undefined
        ? applyLogAction(state, action)
        : state;
    default:
      return state;
  }
}

/** The session engine. An event that does not apply to the current state only advances the clock. */
export function reduceSession(state: SessionState, event: SessionEvent): SessionState {
  if (hasEnded(state)) return applyLateEntry(state, event);
  const advancedState = advanceClock(state, event.timestampMs);
  return hasEnded(advancedState)
    ? applyLateEntry(advancedState, event)
    : applyAction(advancedState, event);
}
