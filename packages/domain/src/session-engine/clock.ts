import {
  getStepKind,
  hasEnded,
  isHoldReleased,
  isMeasuredByTime,
  isResting,
  isSetTable,
} from './rules';
import { getSet } from './state';
import { abandonSet, beginWork, completeSet, endSession } from './transitions';
import type { SessionState } from './types';

const IDLE_TIMEOUT_MS = 20_000;
export const AUTO_ADVANCE_COUNTDOWN_MS = 10_000;
const MIN_HOLD_MS = 1000;
/** A set table without a tap for this long was left open. It pauses, and drops that time. */
const SET_TABLE_TIMEOUT_MS = 30 * 60_000;

/** Returns the time until an idle rep set or hold ends by itself, or Infinity if it never does. */
export function getAutoAdvanceRemainingMs(state: SessionState): number {
  const { plan } = state;
  if (state.phase !== 'work' || state.isTimerMode || state.isCameraOff) return Infinity;
  const { step, load } = getSet(state, state.setIndex);
  const isOwnPace = load !== null || plan.capSec !== null || plan.intervalSec !== undefined;
  const isExempt = plan.competitionId !== null || (plan.isSelfPaced === true && isOwnPace);
  const isWaitingForUser = step.targetReps !== null || isHoldReleased(state);
  return !isWaitingForUser || isExempt
    ? Infinity
    : IDLE_TIMEOUT_MS + AUTO_ADVANCE_COUNTDOWN_MS - state.idleMs;
}

/** Returns whether the upcoming set is in the set table and its clock has not been started. */
export function isTimerWaiting(state: SessionState): boolean {
  return (
    state.phase !== 'idle' &&
    isSetTable(state) &&
    !state.isTimerStarted &&
    isMeasuredByTime(state.plan, getSet(state, state.setIndex).step)
  );
}

/** Returns the time left in a rest or a running timed set, and otherwise Infinity. */
export function getPhaseRemainingMs(state: SessionState): number {
  if (isResting(state)) return state.restRemainingMs;
  if (state.phase === 'idle' || isTimerWaiting(state)) return Infinity;
  const { step } = getSet(state, state.setIndex);
  if (step.targetSec === null || getStepKind(state.plan, step) !== 'timed') return Infinity;
  return Math.max(0, step.targetSec * 1000 - state.workMs);
}

/** Returns the time left until an AMRAP's cap, or Infinity in any other format. */
export function getCapRemainingMs({ plan, activeMs }: SessionState): number {
  return plan.capSec === null ? Infinity : plan.capSec * 1000 - activeMs;
}

/** Returns the time left for the work of an EMOM's interval, and otherwise Infinity. */
export function getIntervalRemainingMs({ plan, phase, workMs }: SessionState): number {
  if (plan.intervalSec === undefined || phase !== 'work') return Infinity;
  return plan.intervalSec * 1000 - workMs;
}

function getSetTableRemainingMs(state: SessionState): number {
  const isWaiting = isSetTable(state) && getPhaseRemainingMs(state) === Infinity;
  return isWaiting ? Math.max(0, SET_TABLE_TIMEOUT_MS - state.idleMs) : Infinity;
}

function pauseIdleSetTable(state: SessionState): SessionState {
  const { activeMs, workMs, idleMs } = state;
  return {
    ...state,
    status: 'paused',
    activeMs: activeMs - idleMs,
    workMs: Math.max(0, workMs - idleMs),
    idleMs: 0,
  };
}

/** A hold that never started does not count as work. */
function endIdleSet(state: SessionState): SessionState {
  return abandonSet(
    state,
    isHoldReleased(state) && state.workMs < MIN_HOLD_MS ? 'skipped' : 'done',
  );
}

interface Deadline {
  getRemainingMs: (state: SessionState) => number;
  apply: (state: SessionState) => SessionState;
}

/** The deadlines of a running session. Of those that are due together, the first applies. */
const DEADLINES: Deadline[] = [
  { getRemainingMs: getCapRemainingMs, apply: endSession },
  {
    getRemainingMs: (state) => (isHoldReleased(state) ? Infinity : getPhaseRemainingMs(state)),
    apply: (state) => (state.phase === 'work' ? completeSet(state) : beginWork(state)),
  },
  { getRemainingMs: getIntervalRemainingMs, apply: completeSet },
  { getRemainingMs: getAutoAdvanceRemainingMs, apply: endIdleSet },
  { getRemainingMs: getSetTableRemainingMs, apply: pauseIdleSetTable },
];

function getTimeToDeadlineMs(state: SessionState): number {
  if (state.countdownMs > 0) return state.countdownMs;
  if (state.status !== 'running') return Infinity;
  return Math.min(...DEADLINES.map(({ getRemainingMs }) => getRemainingMs(state)));
}

/** `durationMs` must not reach past the next deadline. */
function addTime(state: SessionState, durationMs: number): SessionState {
  if (durationMs === 0) return state;
  const isCountingDown = state.countdownMs > 0;
  const activeDurationMs = state.status === 'running' && !isCountingDown ? durationMs : 0;
  const isWorking = state.phase === 'work' && !isTimerWaiting(state) && !isHoldReleased(state);
  return {
    ...state,
    clockMs: state.clockMs + durationMs,
    elapsedMs: state.status === 'ready' ? 0 : state.elapsedMs + durationMs,
    countdownMs: isCountingDown ? state.countdownMs - durationMs : 0,
    activeMs: state.activeMs + activeDurationMs,
    workMs: state.workMs + (isWorking ? activeDurationMs : 0),
    restRemainingMs: Math.max(0, state.restRemainingMs - activeDurationMs),
    idleMs: state.idleMs + activeDurationMs,
  };
}

export function startClock(state: SessionState): SessionState {
  return { ...state, status: 'running', startedAtMs: state.clockMs, countdownMs: 0 };
}

function applyDeadline(state: SessionState): SessionState {
  if (state.status === 'ready') return startClock(state);
  return DEADLINES.find(({ getRemainingMs }) => getRemainingMs(state) <= 0)?.apply(state) ?? state;
}

/**
 * Moves the session to `timestampMs`, applying each deadline on the way at its exact time. The
 * result therefore does not depend on how often ticks arrive. No time passes if `timestampMs` is
 * earlier than the last event, which a stored log with wall-clock timestamps can contain.
 */
export function advanceClock(initialState: SessionState, timestampMs: number): SessionState {
  let state =
    timestampMs < initialState.clockMs ? { ...initialState, clockMs: timestampMs } : initialState;
  while (!hasEnded(state)) {
    const timeToDeadlineMs = getTimeToDeadlineMs(state);
    const availableMs = timestampMs - state.clockMs;
    if (timeToDeadlineMs > availableMs) return addTime(state, availableMs);
    state = applyDeadline(addTime(state, timeToDeadlineMs));
  }
  return state;
}
