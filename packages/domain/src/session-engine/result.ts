import { roundToDecimals, sumBy } from '../common/numbers';
import { getExercise, pickExerciseReference } from '../exercises/exercise-reference';
import { createSession } from '../sessions/create-session';
import type { CameraRep, Session, StepResult, WeightEntry } from '../sessions/session';
import { setStepResults } from '../sessions/update-session';
import { pickStepAnnotations } from '../workouts/create-step';
import { STEP_COUNT_RANGE } from '../workouts/workout';
import { getStepKind, isScoredFormat } from './rules';
import { getUnconfirmedSet, hasResult } from './sets';
import type { SessionPlan, SessionSet, SessionState } from './types';

function summarizeCameraReps(cameraReps: CameraRep[]) {
  const { length } = cameraReps;
  if (length === 0) return { meanDepth: null, meanRepDurationMs: null };
  return {
    meanDepth: roundToDecimals(sumBy(cameraReps, (rep) => rep.depth) / length, 2),
    meanRepDurationMs: Math.round(sumBy(cameraReps, (rep) => rep.durationMs) / length),
    cameraReps,
  };
}

/** A hold or a carry has no reps, so its weight is an entry without any. */
function listWeightEntries({ step, status, load, weightEntries }: SessionSet): WeightEntry[] {
  if (getExercise(step).hasReps || weightEntries.length > 0) return weightEntries;
  return load === null || status === 'skipped' ? [] : [{ ...load, repCount: 0 }];
}

function createStepResult(plan: SessionPlan, set: SessionSet): StepResult {
  const { step, rpe } = set;
  const { plannedRepCount, plannedWeightKg } = step;
  const kind = getStepKind(plan, step);
  const unconfirmedSet = getUnconfirmedSet(set);
  return {
    ...pickExerciseReference(step),
    targetReps: step.targetReps,
    targetSec: step.targetSec,
    repCount: set.repCount,
    cameraRepCount: set.cameraRepCount,
    manualRepCount: set.manualRepCount,
    durationSec: Math.round(set.durationMs / 1000),
    isSkipped: set.status === 'skipped',
    weightEntries: listWeightEntries(set),
    ...summarizeCameraReps(set.cameraReps ?? []),
    ...pickStepAnnotations({ ...step, note: set.note ?? step.note }),
    ...(kind === 'planned' && plannedRepCount !== null && { plannedRepCount }),
    ...(kind === 'open' && step.targetSec !== null && { isOpen: true }),
    ...(plannedWeightKg !== null && { plannedWeightKg }),
    ...(rpe !== undefined && { rpe }),
    ...(unconfirmedSet && { unconfirmedSet }),
  };
}

export function listStepResults(plan: SessionPlan, sets: readonly SessionSet[]): StepResult[] {
  return sets.filter((set) => hasResult(plan, set)).map((set) => createStepResult(plan, set));
}

/** Returns the steps to offer as the workout's new ones, or null if there are none to offer. */
function getEditedSteps({ plan, sets, isEdited }: SessionState) {
  const fitsWorkout = sets.length >= STEP_COUNT_RANGE.min && sets.length <= STEP_COUNT_RANGE.max;
  return isEdited && plan.authoredSteps && fitsWorkout ? sets.map((set) => set.authoredStep) : null;
}

/** Returns the record of a session that has ended, or null if it is in progress or never started. */
export function getEndedSession(state: SessionState): Session | null {
  const { plan, status, startedAtMs, note } = state;
  if (startedAtMs === null || (status !== 'finished' && status !== 'discarded')) return null;

  const roundStepCount = plan.workout?.format === 'amrap' ? plan.steps.length : 1;
  const editedSteps = getEditedSteps(state);
  const session = createSession({
    id: plan.sessionId,
    kind: 'workout',
    sport: plan.sport,
    state: status,
    workoutId: plan.workout?.id ?? null,
    workoutName: plan.workout?.name ?? null,
    workoutFormat: plan.workout?.format ?? null,
    levelScale: plan.workout?.levelScale ?? null,
    competitionId: plan.competitionId,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(startedAtMs + state.elapsedMs).toISOString(),
    activeSec: Math.round(state.activeMs / 1000),
    ...(isScoredFormat(plan.workout?.format) && { roundStepCount }),
    ...(note && { note }),
    ...(editedSteps && { editedSteps }),
  });
  return setStepResults(session, listStepResults(plan, state.sets));
}
