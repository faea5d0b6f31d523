import type { PlannedSet } from '../sessions/session';
import type { Load } from '../weights/load';
import type { Step } from '../workouts/workout';
import {
  AUTO_ADVANCE_COUNTDOWN_MS,
  getAutoAdvanceRemainingMs,
  getCapRemainingMs,
  getPhaseRemainingMs,
} from './clock';
import { canGoBack, isCountingReps } from './reducer';
import { getLoad, getStep, getUnconfirmedSet, getUpcomingStepIndex } from './state';
import type { SessionState } from './types';

/** What the user sees and hears. Times are whole seconds, so it changes only a few times a second. */
export interface SessionView extends Pick<
  SessionState,
  'status' | 'phase' | 'isTimerMode' | 'startedAtMs' | 'stepIndex'
> {
  step: Step;
  /** The step in progress, or the next step during a rest. */
  upcomingStep: Step;
  upcomingStepIndex: number;
  /** The load of `upcomingStep`. */
  load: Load | null;
  isCountingReps: boolean;
  canGoBack: boolean;
  /** Reps in the current pass through the step. */
  repCount: number;
  activeSec: number;
  /** 0 outside a countdown. */
  countdownSec: number;
  restDurationSec: number;
  /** Null outside rests and timed steps. */
  remainingSec: number | null;
  /** Null outside an AMRAP. */
  capRemainingSec: number | null;
  /** Null outside the countdown that ends an idle step. */
  autoAdvanceSec: number | null;
  unconfirmedSet: PlannedSet | null;
}

function convertToRemainingSec(remainingMs: number): number | null {
  return remainingMs === Infinity ? null : Math.ceil(remainingMs / 1000);
}

export function getSessionView(state: SessionState): SessionView {
  const { plan, status, phase, isTimerMode, startedAtMs, stepIndex, progress } = state;
  const step = getStep(plan, stepIndex);
  const upcomingStepIndex = getUpcomingStepIndex(state);
  const autoAdvanceMs = getAutoAdvanceRemainingMs(state);
  return {
    status,
    phase,
    isTimerMode,
    startedAtMs,
    stepIndex,
    step,
    upcomingStep: getStep(plan, upcomingStepIndex),
    upcomingStepIndex,
    load: getLoad(state, upcomingStepIndex),
    isCountingReps: isCountingReps(state),
    canGoBack: canGoBack(state),
    repCount: progress.repCount - progress.passStartRepCount,
    activeSec: Math.floor(state.activeMs / 1000),
    countdownSec: Math.ceil(state.countdownMs / 1000),
    restDurationSec: state.restDurationMs / 1000,
    remainingSec: convertToRemainingSec(getPhaseRemainingMs(state)),
    capRemainingSec: convertToRemainingSec(getCapRemainingMs(state)),
    autoAdvanceSec:
      autoAdvanceMs <= AUTO_ADVANCE_COUNTDOWN_MS ? convertToRemainingSec(autoAdvanceMs) : null,
    unconfirmedSet: phase === 'work' ? null : getUnconfirmedSet(step, progress),
  };
}
