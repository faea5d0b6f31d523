import { createSet, resolveSets, showLoggedLoad } from './sets';
import type { SessionPlan, SessionSet, SessionState } from './types';

export function createSessionState(plan: SessionPlan): SessionState {
  const { steps, authoredSteps, history = {} } = plan;
  const sets = steps.map((step, index) => createSet(index, step, authoredSteps?.[index]));
  return {
    plan,
    status: 'ready',
    phase: steps.length > 0 ? 'work' : 'idle',
    isTimerMode: false,
    isCameraOff: plan.isCameraOff ?? false,
    isForeground: true,
    clockMs: 0,
    startedAtMs: null,
    elapsedMs: 0,
    activeMs: 0,
    countdownMs: 0,
    workMs: 0,
    isTimerStarted: false,
    holdStatus: 'unknown',
    restDurationMs: 0,
    restRemainingMs: 0,
    idleMs: 0,
    sets: resolveSets(sets, history),
    setIndex: steps.length > 0 ? 0 : -1,
    lastSetIndex: -1,
    nextSetId: steps.length,
    recognizedSetId: null,
    roundSteps: steps,
    history,
    isEdited: false,
  };
}

export function getSet({ sets }: SessionState, setIndex: number): SessionSet {
  const set = sets[setIndex];
  if (!set) throw new RangeError(`setIndex ${setIndex} is invalid for ${sets.length} sets`);
  return set;
}

/** Returns -1 if no set has `setId`. */
export function findSetIndex(sets: readonly SessionSet[], setId: number | undefined): number {
  return sets.findIndex((set) => set.id === setId);
}

export function replaceSet(state: SessionState, setIndex: number, set: SessionSet): SessionState {
  const sets = [...state.sets];
  sets[setIndex] = showLoggedLoad(set);
  return { ...state, sets };
}

/** Applies a changed entry, step or order to the weights of the sets that have not been started. */
export function resolveState(state: SessionState): SessionState {
  return { ...state, sets: resolveSets(state.sets, state.history) };
}
