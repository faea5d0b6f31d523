import { getExercise } from '../exercises/exercise-reference';
import type { Step, WorkoutFormat } from '../workouts/workout';
import type { HoldStatus, SessionPlan, SessionState } from './types';

/**
 * How a set ends. `reps`: at its target. `timed`: when its time is up. `planned`: by a tap that
 * logs its `plannedRepCount`. `open`: by a tap, without a target.
 */
export type StepKind = 'reps' | 'timed' | 'planned' | 'open';

export function getStepKind(plan: SessionPlan, step: Step): StepKind {
  if (step.targetReps !== null) return 'reps';
  if (step.targetSec === null) return 'open';
  if (!plan.isSelfPaced || plan.workout?.format === 'tabata') return 'timed';
  if (step.isOpen) return 'open';
  return step.plannedRepCount === null ? 'timed' : 'planned';
}

/** Returns whether the result of `step` is a time and not a number of reps. */
export function isMeasuredByTime(plan: SessionPlan, step: Step): boolean {
  const kind = getStepKind(plan, step);
  return kind === 'timed' || (kind === 'open' && !getExercise(step).hasReps);
}

/** Tabata and AMRAP are HIIT and have a score. */
export function isScoredFormat(format: WorkoutFormat | undefined): boolean {
  return format === 'tabata' || format === 'amrap';
}

/** Each step of a Tabata or an EMOM starts at a fixed time. */
export function hasFixedIntervals({ workout }: SessionPlan): boolean {
  return workout?.format === 'tabata' || workout?.format === 'emom';
}

/** A clock runs the whole workout, so it has no set table and its sets cannot be rearranged. */
export function hasWorkoutClock(plan: SessionPlan): boolean {
  return hasFixedIntervals(plan) || plan.capSec !== null;
}

export function isAttempt(plan: SessionPlan): boolean {
  return plan.competitionId !== null;
}

export function canCountByHand({ attemptRules }: SessionPlan): boolean {
  return attemptRules?.isCameraOnly !== true;
}

/** A pause against a clock would be free rest. */
export function canPause(plan: SessionPlan): boolean {
  return !(isAttempt(plan) && hasWorkoutClock(plan));
}

export function canEditSets(plan: SessionPlan): boolean {
  return !isAttempt(plan) && !hasWorkoutClock(plan);
}

export function hasEnded({ status }: Pick<SessionState, 'status'>): boolean {
  return status === 'finished' || status === 'discarded';
}

export function isResting({ phase }: Pick<SessionState, 'phase'>): boolean {
  return phase === 'rest' || phase === 'transition';
}

/** Returns whether the user logs the sets by hand, at their own pace. */
export function isSetTable({ plan, isCameraOff, phase }: SessionState): boolean {
  return phase === 'idle' || (isCameraOff && !hasWorkoutClock(plan));
}

/** Returns whether the camera decides the exercise, the start and the end of the next set. */
export function isRecognizing(state: SessionState): boolean {
  const { plan, isCameraOff, phase, sets, setIndex, recognizedSetId } = state;
  if (!plan.isFreeTraining || isCameraOff) return false;
  return phase === 'idle' || sets[setIndex]?.id === recognizedSetId;
}

/** A hold is a plain timer without the camera, in a fixed interval, and under an attempt's rules. */
export function getHoldStatus({
  plan,
  isTimerMode,
  isCameraOff,
  holdStatus,
}: SessionState): HoldStatus {
  return isTimerMode || isCameraOff || hasFixedIntervals(plan) || isAttempt(plan)
    ? 'ignored'
    : holdStatus;
}

export function isHoldReleased(state: SessionState): boolean {
  return state.phase === 'work' && getHoldStatus(state) === 'released';
}

/** Returns whether a rep that the camera sees now belongs to the upcoming set. */
export function isCountingReps(state: SessionState): boolean {
  return state.status === 'running' && state.phase === 'work' && state.countdownMs === 0;
}

/** Returns the index of the set that Previous repeats, or -1. It would add work to an attempt. */
export function getPreviousSetIndex(state: SessionState): number {
  if (isAttempt(state.plan) || state.phase === 'idle' || isRecognizing(state)) return -1;
  return state.phase === 'work' ? state.setIndex - 1 : state.lastSetIndex;
}

/** Returns whether the rest can be skipped or extended. */
export function canChangeRest({ plan }: SessionState): boolean {
  return canPause(plan) && plan.intervalSec === undefined;
}

/** In an attempt, a timed set runs its full time, and nothing is skipped against a clock. */
export function canSkipSet({ plan, sets, setIndex }: SessionState): boolean {
  const set = sets[setIndex];
  if (set === undefined) return false;
  return !isAttempt(plan) || (canPause(plan) && getStepKind(plan, set.step) !== 'timed');
}
