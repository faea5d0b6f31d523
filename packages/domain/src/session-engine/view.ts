import type { Load } from '../weights/load';
import type { Step } from '../workouts/workout';
import {
  AUTO_ADVANCE_COUNTDOWN_MS,
  getAutoAdvanceRemainingMs,
  getCapRemainingMs,
  getIntervalRemainingMs,
  getPhaseRemainingMs,
  isTimerWaiting,
} from './clock';
import {
  canChangeRest,
  canSkipSet,
  getHoldStatus,
  getPreviousSetIndex,
  isCountingReps,
  isRecognizing,
  isResting,
  isSetTable,
} from './rules';
import { getSet } from './state';
import type { HoldStatus, SessionPhase, SessionSet, SessionState } from './types';

interface BaseView extends Pick<
  SessionState,
  'status' | 'isCameraOff' | 'startedAtMs' | 'sets' | 'note'
> {
  isSetTable: boolean;
  /** True while free training names the exercises. It takes precedence over `isSetTable`. */
  isRecognizing: boolean;
  /** The set that ended last. */
  lastSet: SessionSet | null;
  activeSec: number;
}

/** The view of a session that has a pending set. */
export interface SetView extends BaseView {
  phase: Exclude<SessionPhase, 'idle'>;
  /** True while reps are counted by hand, because the camera is off or unavailable. */
  isTimerMode: boolean;
  /** The set in progress, or the next set during a rest. */
  upcomingSet: SessionSet;
  upcomingSetIndex: number;
  /** The step and the weight of `upcomingSet`. */
  upcomingStep: Step;
  load: Load | null;
  /** The reps of the set in progress, or of the last set during a rest. */
  repCount: number;
  isCountingReps: boolean;
  isTimerWaiting: boolean;
  holdStatus: HoldStatus;
  canGoBack: boolean;
  /** Whether `skip` applies to the current set or rest. */
  canSkip: boolean;
  workSec: number;
  /** 0 outside a countdown. */
  countdownSec: number;
  restDurationSec: number;
  /** Null outside rests and running timed sets. */
  remainingSec: number | null;
  /** The time left to an AMRAP's cap or for the work of an EMOM's interval, and otherwise null. */
  capRemainingSec: number | null;
  /** Null outside the countdown that ends an idle set. */
  autoAdvanceSec: number | null;
}

/**
 * The state that the screen and the audio cues present. Times are whole seconds and objects keep their identity until they
 * change, so a shallow comparison of two views detects whether anything visible has changed.
 */
export type SessionView = SetView | (BaseView & { phase: 'idle' });

function convertToRemainingSec(remainingMs: number): number | null {
  return remainingMs === Infinity ? null : Math.ceil(remainingMs / 1000);
}

export function getSessionView(state: SessionState): SessionView {
  const { status, phase, isCameraOff, startedAtMs, sets, note } = state;
  const lastSet = sets[state.lastSetIndex] ?? null;
  const baseView = {
    status,
    isCameraOff,
    startedAtMs,
    sets,
    note,
    isSetTable: isSetTable(state),
    isRecognizing: isRecognizing(state),
    lastSet,
    activeSec: Math.floor(state.activeMs / 1000),
  };
  if (phase === 'idle') return { ...baseView, phase };

  const upcomingSet = getSet(state, state.setIndex);
  const autoAdvanceMs = getAutoAdvanceRemainingMs(state);
  return {
    ...baseView,
    phase,
    isTimerMode: state.isTimerMode || isCameraOff,
    upcomingSet,
    upcomingSetIndex: state.setIndex,
    upcomingStep: upcomingSet.step,
    load: upcomingSet.load,
    repCount: (phase === 'work' ? upcomingSet : lastSet)?.repCount ?? 0,
    isCountingReps: isCountingReps(state),
    isTimerWaiting: isTimerWaiting(state),
    holdStatus: getHoldStatus(state),
    canGoBack: getPreviousSetIndex(state) !== -1,
    canSkip: isResting(state) ? canChangeRest(state) : canSkipSet(state),
    workSec: Math.floor(state.workMs / 1000),
    countdownSec: Math.ceil(state.countdownMs / 1000),
    restDurationSec: Math.ceil(state.restDurationMs / 1000),
    remainingSec: convertToRemainingSec(getPhaseRemainingMs(state)),
    capRemainingSec: convertToRemainingSec(
      Math.min(getCapRemainingMs(state), getIntervalRemainingMs(state)),
    ),
    autoAdvanceSec:
      autoAdvanceMs <= AUTO_ADVANCE_COUNTDOWN_MS ? convertToRemainingSec(autoAdvanceMs) : null,
  };
}
