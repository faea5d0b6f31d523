import { MAX_STEP_RESULT_COUNT } from '../sessions/session';
import { getFinalState } from '../sessions/totals';
import { getTransitionSec } from '../workouts/summarize-workout';
import { canPause, hasFixedIntervals, isSetTable } from './rules';
import { createSet, EMPTY_RESULT, hasResult, resolveSets } from './sets';
import { getSet, replaceSet, resolveState } from './state';
import type { SessionSet, SessionState, SetResult } from './types';

export function pauseSession(state: SessionState): SessionState {
  if (state.status === 'ready') return { ...state, countdownMs: 0 };
  return canPause(state.plan) ? { ...state, status: 'paused', countdownMs: 0 } : state;
}

/** The camera stops in the background, so its set pauses. A rest and the set table continue. */
export function pauseUnattendedSet(state: SessionState): SessionState {
  const isUnattended = !state.isForeground && !state.isCameraOff && state.phase === 'work';
  return isUnattended ? pauseSession(state) : state;
}

/** Stores the time of the upcoming set. A repeated set without new reps gets its result back. */
export function leaveSet(state: SessionState): SessionState {
  if (state.phase === 'idle') return state;
  const { replacedResult, ...set } = getSet(state, state.setIndex);
  const leftSet =
    replacedResult && set.repCount === 0
      ? { ...set, ...replacedResult }
      : { ...set, durationMs: state.workMs };
  return replaceSet(state, state.setIndex, leftSet);
}

/** Returns whether ending the session now would store any set. */
export function hasLoggedWork(state: SessionState): boolean {
  return leaveSet(state).sets.some((set) => hasResult(state.plan, set));
}

export function endSession(state: SessionState): SessionState {
  const status = hasLoggedWork(state) ? getFinalState(state.elapsedMs) : 'discarded';
  return { ...leaveSet(state), status, countdownMs: 0 };
}

/** Makes a set the upcoming one, without changing the phase. */
export function selectSet(state: SessionState, setIndex: number): SessionState {
  const workMs = getSet(state, setIndex).durationMs;
  return { ...state, setIndex, workMs, isTimerStarted: false, holdStatus: 'unknown', idleMs: 0 };
}

/** Begins work on the upcoming set. */
export function beginWork(state: SessionState): SessionState {
  const set = { ...getSet(state, state.setIndex), startActiveMs: state.activeMs - state.workMs };
  return pauseUnattendedSet({
    ...replaceSet(state, state.setIndex, set),
    phase: 'work',
    restDurationMs: 0,
    restRemainingMs: 0,
    idleMs: 0,
  });
}

/** Returns the first pending set from `startIndex` on, then from the start of the list, or -1. */
export function findPendingSetIndex(sets: readonly SessionSet[], startIndex: number): number {
  for (let offset = 0; offset < sets.length; offset += 1) {
    const setIndex = (startIndex + offset) % sets.length;
    if (sets[setIndex]?.status === 'pending') return setIndex;
  }
  return -1;
}

function appendRound(state: SessionState): SessionState {
  const { sets, roundSteps, nextSetId } = state;
  const roundSets = roundSteps.map((step, index) => createSet(nextSetId + index, step));
  const allSets = [...sets, ...roundSets].slice(0, MAX_STEP_RESULT_COUNT);
  return {
    ...state,
    sets: resolveSets(allSets, state.history, sets.length),
    nextSetId: nextSetId + roundSets.length,
  };
}

function getRestMs({ plan }: SessionState, set: SessionSet): number {
  return plan.intervalSec === undefined
    ? set.step.restSec * 1000
    : Math.max(0, plan.intervalSec * 1000 - set.durationMs);
}

/** Moves from the set that has just ended to its rest, a transition, the next set or the end. */
function advanceToNextSet(endedState: SessionState): SessionState {
  const { plan, setIndex, sets } = endedState;
  const endedSet = getSet(endedState, setIndex);
  const isRoundOver = plan.capSec !== null && setIndex === sets.length - 1;
  const restMs = getRestMs(endedState, endedSet);
  const state = {
    ...(isRoundOver ? appendRound(endedState) : endedState),
    lastSetIndex: setIndex,
    restDurationMs: restMs,
    restRemainingMs: restMs,
  };

  const nextIndex = findPendingSetIndex(state.sets, setIndex + 1);
  if (nextIndex === -1) {
    const idleState: SessionState = { ...state, phase: 'idle', setIndex: -1, workMs: 0, idleMs: 0 };
    return isSetTable(state) || plan.isFreeTraining ? idleState : endSession(idleState);
  }
  const nextState = selectSet(state, nextIndex);
  if (restMs > 0) return { ...nextState, phase: 'rest' };

  const format = plan.workout?.format ?? 'standard';
  const transitionMs =
    getTransitionSec(format, endedSet.step, getSet(state, nextIndex).step) * 1000;
  return transitionMs === 0 || isSetTable(state)
    ? beginWork(nextState)
    : {
        ...nextState,
        phase: 'transition',
        restDurationMs: transitionMs,
        restRemainingMs: transitionMs,
      };
}

/** Ends the upcoming set with what it has logged. */
export function completeSet(state: SessionState): SessionState {
  const { replacedResult: _replacedResult, ...set } = getSet(state, state.setIndex);
  const doneSet: SessionSet = { ...set, status: 'done', durationMs: state.workMs };
  return advanceToNextSet(replaceSet(state, state.setIndex, doneSet));
}

/** Ends the upcoming set before its target. It keeps its reps. */
export function abandonSet(state: SessionState, status: 'done' | 'skipped'): SessionState {
  const leftState = leaveSet(state);
  const set = getSet(leftState, state.setIndex);
  const endedSet = set.status === 'pending' ? { ...set, status } : set;
  return advanceToNextSet(replaceSet(leftState, state.setIndex, endedSet));
}

function pickResult(set: SessionSet): SetResult {
  const { status, durationMs, isConfirmed } = set;
  const { repCount, cameraRepCount, manualRepCount, weightEntries, cameraReps } = set;
  const tally = { repCount, cameraRepCount, manualRepCount, weightEntries, cameraReps };
  return { ...tally, status, durationMs, isConfirmed };
}

/** Rewinds a Tabata or an EMOM to the start of an interval, so that repeating it adds no time. */
function rewindToSet(state: SessionState, setIndex: number): SessionState {
  const sets = state.sets.map((set, index) =>
    index < setIndex ? set : { ...set, ...EMPTY_RESULT },
  );
  const activeMs = getSet(state, setIndex).startActiveMs;
  return beginWork(selectSet(resolveState({ ...state, sets, activeMs }), setIndex));
}

/** Goes back to a set. An incomplete one continues, and a complete one is done again. */
export function repeatSet(state: SessionState, setIndex: number): SessionState {
  if (hasFixedIntervals(state.plan)) return rewindToSet(state, setIndex);
  const leftState = leaveSet(state);
  const set = getSet(leftState, setIndex);
  const isComplete = set.status === 'done' && set.repCount >= (set.step.targetReps ?? 0);
  const reopenedSet: SessionSet = isComplete
    ? { ...set, ...EMPTY_RESULT, replacedResult: pickResult(set) }
    : { ...set, status: 'pending' };
  return beginWork(selectSet(resolveState(replaceSet(leftState, setIndex, reopenedSet)), setIndex));
}

/** Makes any set the upcoming one. A logged set is cleared, and still shows its reps. */
export function jumpToSet(state: SessionState, setIndex: number): SessionState {
  if (setIndex === state.setIndex) return state;
  const leftState = leaveSet(state);
  const set = getSet(leftState, setIndex);
  const isLogged = set.status === 'done' && set.isConfirmed;
  const pendingSet: SessionSet =
    set.status === 'pending'
      ? set
      : { ...set, ...EMPTY_RESULT, ...(isLogged && { enteredRepCount: set.repCount }) };
  const nextState = selectSet(resolveState(replaceSet(leftState, setIndex, pendingSet)), setIndex);
  if (setIndex === state.lastSetIndex) return beginWork({ ...nextState, lastSetIndex: -1 });
  return continueRest(nextState);
}

/** Continues the rest after the last set if any of it is left, and otherwise begins work. */
export function continueRest(state: SessionState): SessionState {
  return state.restRemainingMs > 0 ? { ...state, phase: 'rest' } : beginWork(state);
}
