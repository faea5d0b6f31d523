import { getStep, hasEnded } from './state';
import { completeStep, endSession, enterStep } from './transitions';
import type { SessionState } from './types';

const IDLE_TIMEOUT_MS = 20_000;
export const AUTO_ADVANCE_COUNTDOWN_MS = 10_000;

/** Returns the time until an idle rep step ends by itself, or Infinity if it never does. */
export function getAutoAdvanceRemainingMs(state: SessionState): number {
  const isRepStep =
    state.phase === 'work' && getStep(state.plan, state.stepIndex).targetReps !== null;
  return isRepStep && !state.isTimerMode && state.plan.competitionId === null
    ? IDLE_TIMEOUT_MS + AUTO_ADVANCE_COUNTDOWN_MS - state.idleMs
    : Infinity;
}

/** Returns the time left in a rest or a timed step, or Infinity in any other step. */
export function getPhaseRemainingMs(state: SessionState): number {
  if (state.phase !== 'work') return state.restRemainingMs;
  const { targetReps, targetSec } = getStep(state.plan, state.stepIndex);
  if (targetReps !== null || targetSec === null) return Infinity;
  return targetSec * 1000 - (state.progress.activeMs - state.progress.passStartMs);
}

/** Returns the time left until an AMRAP's cap, or Infinity in any other format. */
export function getCapRemainingMs({ plan, activeMs }: SessionState): number {
  return plan.capSec === null ? Infinity : plan.capSec * 1000 - activeMs;
}

function getTimeToDeadlineMs(state: SessionState): number {
  if (state.countdownMs > 0) return state.countdownMs;
  if (state.status !== 'running') return Infinity;
  return Math.min(
    getPhaseRemainingMs(state),
    getAutoAdvanceRemainingMs(state),
    getCapRemainingMs(state),
  );
}

function addActiveTime(state: SessionState, durationMs: number): SessionState {
  const activeMs = state.activeMs + durationMs;
  if (state.phase !== 'work') {
    return { ...state, activeMs, restRemainingMs: state.restRemainingMs - durationMs };
  }
  const progress = { ...state.progress, activeMs: state.progress.activeMs + durationMs };
  return { ...state, activeMs, progress, idleMs: state.idleMs + durationMs };
}

/** `durationMs` must not reach past the next deadline. */
function addTime(state: SessionState, durationMs: number): SessionState {
  const nextState = {
    ...state,
    clockMs: state.clockMs + durationMs,
    elapsedMs: state.status === 'ready' ? 0 : state.elapsedMs + durationMs,
  };
  if (state.countdownMs > 0) return { ...nextState, countdownMs: state.countdownMs - durationMs };
  return state.status === 'running' ? addActiveTime(nextState, durationMs) : nextState;
}

function applyDeadline(state: SessionState): SessionState {
  if (state.status === 'ready') return { ...state, status: 'running', startedAtMs: state.clockMs };
  if (getCapRemainingMs(state) <= 0) return endSession(state);
  if (getPhaseRemainingMs(state) > 0 && getAutoAdvanceRemainingMs(state) > 0) return state;
  return state.phase === 'work' ? completeStep(state) : enterStep(state, state.stepIndex + 1);
}

/**
 * Moves the session to `timestampMs`, applying each deadline on the way at its exact time. The
 * result therefore does not depend on how often ticks arrive. No time passes if `timestampMs` is
 * earlier than the last event, which a stored log with wall-clock timestamps can contain.
 */
export function advanceClock(initialState: SessionState, timestampMs: number): SessionState {
  let state = { ...initialState, clockMs: Math.min(initialState.clockMs, timestampMs) };
  while (!hasEnded(state)) {
    const timeToDeadlineMs = getTimeToDeadlineMs(state);
    const availableMs = timestampMs - state.clockMs;
    if (timeToDeadlineMs > availableMs) return addTime(state, availableMs);
    state = applyDeadline(addTime(state, timeToDeadlineMs));
  }
  return state;
}
