import { getExerciseKey } from '../exercises/exercise-reference';
import { MAX_STEP_RESULT_COUNT, type PlannedSet } from '../sessions/session';
import type { Load } from '../weights/load';
import type { Step } from '../workouts/workout';
import type { SessionPlan, SessionState, StepProgress } from './types';

export function getStep(plan: SessionPlan, stepIndex: number): Step {
  const step = plan.steps[stepIndex % plan.steps.length];
  if (!step) {
    throw new RangeError(`stepIndex ${stepIndex} is invalid for ${plan.steps.length} steps`);
  }
  return step;
}

export function hasStep(plan: SessionPlan, stepIndex: number): boolean {
  return stepIndex < (plan.capSec === null ? plan.steps.length : MAX_STEP_RESULT_COUNT);
}

export function hasEnded({ status }: Pick<SessionState, 'status'>): boolean {
  return status === 'finished' || status === 'discarded';
}

/** Returns the current load of the exercise at `stepIndex`. */
export function getLoad(state: SessionState, stepIndex: number): Load | null {
  return state.loads[getExerciseKey(getStep(state.plan, stepIndex))]?.load ?? null;
}

/** Returns the index of the step in progress, or of the next step during a rest. */
export function getUpcomingStepIndex(state: SessionState): number {
  return state.phase === 'work' ? state.stepIndex : state.stepIndex + 1;
}

/** Returns the set to offer for confirmation, or null if the step has logged what was planned. */
export function getUnconfirmedSet(step: Step, progress: StepProgress): PlannedSet | null {
  const isMissingReps = step.plannedRepCount !== null && progress.repCount === 0;
  const isMissingWeight =
    step.plannedWeightKg !== null && progress.repCount > 0 && progress.weightEntries.length === 0;
  if (progress.isSetConfirmed || !(isMissingReps || isMissingWeight)) return null;
  return {
    repCount: progress.repCount || (step.plannedRepCount ?? 0),
    weightKg: progress.expectedWeightKg,
  };
}

export function createStepProgress(expectedWeightKg: number | null): StepProgress {
  return {
    repCount: 0,
    cameraRepCount: 0,
    manualRepCount: 0,
    weightEntries: [],
    activeMs: 0,
    isSkipped: false,
    passStartRepCount: 0,
    passStartMs: 0,
    measuredRepCount: 0,
    depthSum: 0,
    repDurationSumMs: 0,
    expectedWeightKg,
    isSetConfirmed: false,
  };
}

export function createSessionState(plan: SessionPlan): SessionState {
  return {
    plan,
    status: 'ready',
    phase: 'work',
    isTimerMode: false,
    clockMs: 0,
    startedAtMs: null,
    elapsedMs: 0,
    activeMs: 0,
    countdownMs: 0,
    restDurationMs: 0,
    restRemainingMs: 0,
    idleMs: 0,
    stepIndex: 0,
    progress: createStepProgress(getStep(plan, 0).plannedWeightKg),
    storedProgress: [],
    loads: {},
  };
}

/** Returns the progress of every step that has been reached, by index. */
export function listStepProgress(state: SessionState): StepProgress[] {
  const progressList = [...state.storedProgress];
  progressList[state.stepIndex] = state.progress;
  return progressList;
}
