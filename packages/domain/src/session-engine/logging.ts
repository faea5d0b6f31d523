import { roundToDecimals } from '../common/numbers';
import { addRep, changeLastLoad, removeRep, setRepCount } from '../sessions/rep-tally';
import { MAX_CAMERA_REP_COUNT, type PlannedSet } from '../sessions/session';
import { createLoad, type Load } from '../weights/load';
import {
  canEditSets,
  getStepKind,
  hasEnded,
  isAttempt,
  isCountingReps,
  isMeasuredByTime,
  isSetTable,
} from './rules';
import { getShownSet } from './sets';
import { findSetIndex, getSet, replaceSet, resolveState } from './state';
import { completeSet, leaveSet, selectSet } from './transitions';
import type { LogAction, SessionSet, SessionState } from './types';

/** Stores a changed count, and ends the set in progress if that reaches its target. */
function storeCount(state: SessionState, setIndex: number, set: SessionSet): SessionState {
  const nextState = { ...replaceSet(state, setIndex, set), idleMs: 0 };
  const isComplete = state.phase === 'work' && set.repCount >= (set.step.targetReps ?? Infinity);
  return isComplete ? completeSet(nextState) : nextState;
}

function addCameraRep(state: SessionState, rep: LogAction & { type: 'cameraRep' }): SessionState {
  const set = state.sets[state.setIndex];
  if (!set || !isCountingReps(state) || set.cameraRepCount >= MAX_CAMERA_REP_COUNT) return state;
  const { isValid, invalidReason, ageMs = 0 } = rep;
  if (isValid === false && isAttempt(state.plan)) return state;
  const previousOffsetMs = set.cameraReps?.at(-1)?.offsetMs ?? 0;
  // A rep that ended just before its set began must not be dated into the rest.
  const offsetMs = Math.round(state.elapsedMs - Math.min(ageMs, state.workMs));
  const cameraRep = {
    offsetMs: Math.max(previousOffsetMs, offsetMs),
    durationMs: Math.round(rep.durationMs),
    depth: roundToDecimals(rep.depth, 2),
    ...(isValid !== undefined && { isValid }),
    ...(invalidReason !== undefined && { invalidReason }),
  };
  const cameraReps = [...(set.cameraReps ?? []), cameraRep];
  return storeCount(state, state.setIndex, addRep({ ...set, cameraReps }, 'camera', set.load));
}

function correctCount(
  state: SessionState,
  setIndex: number,
  type: 'manualRep' | 'removeRep',
): SessionState {
  const set = getSet(state, setIndex);
  const correctedSet =
    type === 'manualRep' ? addRep(set, 'manual', set.load) : removeRep(set, set.load);
  return storeCount(state, setIndex, correctedSet);
}

/** The end of the session also ends the set in progress. */
function isSetPending(state: SessionState, set: SessionSet): boolean {
  return set.status === 'pending' && !hasEnded(state);
}

/** In a pending set the weight applies to the following reps, and in an ended one to the last. */
function enterLoad(state: SessionState, setIndex: number, load: Load | null): SessionState {
  const set = getSet(state, setIndex);
  const weighedSet = isSetPending(state, set) ? set : changeLastLoad(set, set.load, load);
  const enteredSet = { ...weighedSet, load, isLoadSuggested: false, entry: { load } };
  return { ...resolveState(replaceSet(state, setIndex, enteredSet)), idleMs: 0 };
}

function confirmSet(state: SessionState, setIndex: number, values: PlannedSet): SessionState {
  const { repCount, weightKg } = values;
  const isSameWeight = getShownSet(getSet(state, setIndex)).weightKg === weightKg;
  const weighedState = isSameWeight ? state : enterLoad(state, setIndex, createLoad(weightKg));
  const set = getSet(weighedState, setIndex);
  const confirmedSet = isSetPending(state, set)
    ? { ...set, enteredRepCount: repCount }
    : { ...setRepCount(set, repCount, set.load), isConfirmed: true };
  return { ...replaceSet(weighedState, setIndex, confirmedSet), idleMs: 0 };
}

function enterDuration(state: SessionState, setIndex: number, durationSec: number): SessionState {
  const set = getSet(state, setIndex);
  if (!canEditSets(state.plan) || !isMeasuredByTime(state.plan, set.step)) return state;
  const step = { ...set.step, targetSec: durationSec };
  const durationMs = isSetPending(state, set) ? set.durationMs : durationSec * 1000;
  return { ...replaceSet(state, setIndex, { ...set, step, durationMs }), idleMs: 0 };
}

/** The set table logs any pending set. Elsewhere a tap ends only a set that nothing else ends. */
function canLogSet(state: SessionState, setIndex: number): boolean {
  const { status, step } = getSet(state, setIndex);
  if (status !== 'pending' || isAttempt(state.plan)) return false;
  if (isSetTable(state)) return true;
  const isInProgress = setIndex === state.setIndex && state.phase === 'work';
  return isInProgress && getStepKind(state.plan, step) !== 'timed';
}

function logSet(state: SessionState, setIndex: number): SessionState {
  const selectedState = setIndex === state.setIndex ? state : selectSet(leaveSet(state), setIndex);
  const set = getSet(selectedState, setIndex);
  const loggedSet = { ...setRepCount(set, getShownSet(set).repCount, set.load), isConfirmed: true };
  // A timed set whose clock never ran is logged as planned.
  const isUntimed = isMeasuredByTime(state.plan, set.step) && selectedState.workMs === 0;
  const workMs = isUntimed ? (set.step.targetSec ?? 0) * 1000 : selectedState.workMs;
  return completeSet({ ...replaceSet(selectedState, setIndex, loggedSet), workMs });
}

function getTargetIndex(state: SessionState, action: LogAction & { setId?: number }): number {
  if (action.setId !== undefined) return findSetIndex(state.sets, action.setId);
  const isCorrection = action.type === 'manualRep' || action.type === 'removeRep';
  const isForLastSet = action.type === 'confirmSet' || (isCorrection && state.phase !== 'work');
  return isForLastSet ? state.lastSetIndex : state.setIndex;
}

export function applyLogAction(state: SessionState, action: LogAction): SessionState {
  if (state.status === 'ready' && action.type !== 'setLoad') return state;
  const setIndex = getTargetIndex(state, action);
  if (setIndex === -1) return state;
  switch (action.type) {
    case 'cameraRep':
      return addCameraRep(state, action);
    case 'manualRep':
    case 'removeRep':
      return correctCount(state, setIndex, action.type);
    case 'setLoad':
      return enterLoad(state, setIndex, action.load);
    case 'logSet':
      return canLogSet(state, setIndex) ? logSet(state, setIndex) : state;
    case 'confirmSet':
      return confirmSet(state, setIndex, action.set);
    case 'setDuration':
      return enterDuration(state, setIndex, action.durationSec);
    case 'setRpe':
      return replaceSet(state, setIndex, {
        ...getSet(state, setIndex),
        rpe: action.rpe ?? undefined,
      });
  }
}
