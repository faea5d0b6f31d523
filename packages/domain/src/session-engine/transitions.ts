import { getExerciseKey } from '../exercises/exercise-reference';
import { getFinalState } from '../sessions/totals';
import type { Step } from '../workouts/workout';
import { isClockFormat } from './plan';
import { createStepProgress, getStep, hasStep, listStepProgress } from './state';
import type { SessionState, StepProgress } from './types';

const TRANSITION_DURATION_MS = 3000;

export function endSession(state: SessionState): SessionState {
  return { ...state, status: getFinalState(state.elapsedMs), countdownMs: 0 };
}

/** Returns whether the current pass through `step` has reached the step's target. */
export function isPassComplete(step: Step, progress: StepProgress): boolean {
  if (step.targetReps !== null) {
    return progress.repCount - progress.passStartRepCount >= step.targetReps;
  }
  return (
    step.targetSec !== null && progress.activeMs - progress.passStartMs >= step.targetSec * 1000
  );
}

/** A weight that the user set for this very step replaces the planned one. */
function getExpectedWeightKg(state: SessionState, stepIndex: number): number | null {
  const step = getStep(state.plan, stepIndex);
  const entry = state.loads[getExerciseKey(step)];
  const loadWeightKg = entry?.load?.weightKg ?? null;
  return entry?.stepIndex === stepIndex ? loadWeightKg : (step.plannedWeightKg ?? loadWeightKg);
}

/**
 * Begins work on a step. A step that was left incomplete continues from its count. A completed
 * step begins another pass, whose reps add to those of the earlier passes.
 */
export function enterStep(state: SessionState, stepIndex: number): SessionState {
  const storedProgress = listStepProgress(state);
  let progress =
    storedProgress[stepIndex] ?? createStepProgress(getExpectedWeightKg(state, stepIndex));
  if (isPassComplete(getStep(state.plan, stepIndex), progress)) {
    progress = {
      ...progress,
      passStartRepCount: progress.repCount,
      passStartMs: progress.activeMs,
    };
  }
  return {
    ...state,
    phase: 'work',
    restDurationMs: 0,
    restRemainingMs: 0,
    idleMs: 0,
    stepIndex,
    progress: { ...progress, isSkipped: false },
    storedProgress,
  };
}

function beginRest(state: SessionState, phase: 'rest' | 'transition', durationMs: number) {
  return { ...state, phase, restDurationMs: durationMs, restRemainingMs: durationMs, idleMs: 0 };
}

/** Leaves the current step for its rest, a transition, the next step or the end. */
export function completeStep(state: SessionState): SessionState {
  const { plan, stepIndex } = state;
  if (!hasStep(plan, stepIndex + 1)) return endSession(state);

  const step = getStep(plan, stepIndex);
  if (step.restSec > 0) return beginRest(state, 'rest', step.restSec * 1000);

  const isExerciseChange = getExerciseKey(step) !== getExerciseKey(getStep(plan, stepIndex + 1));
  return isExerciseChange && !isClockFormat(plan.workout?.format)
    ? beginRest(state, 'transition', TRANSITION_DURATION_MS)
    : enterStep(state, stepIndex + 1);
}
