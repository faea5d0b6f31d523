import { roundToDecimals } from '../common/numbers';
import { createSession } from '../sessions/create-session';
import type { Session, StepResult } from '../sessions/session';
import { setStepResults } from '../sessions/update-session';
import type { Step } from '../workouts/workout';
import { isClockFormat } from './plan';
import { getStep, getUnconfirmedSet, listStepProgress } from './state';
import type { SessionState, StepProgress } from './types';

function createStepResult(step: Step, progress: StepProgress): StepResult {
  const { measuredRepCount } = progress;
  const isMeasured = measuredRepCount > 0;
  const unconfirmedSet = getUnconfirmedSet(step, progress);
  return {
    exerciseId: step.exerciseId,
    customName: step.customName,
    targetReps: step.targetReps,
    targetSec: step.targetSec,
    repCount: progress.repCount,
    cameraRepCount: progress.cameraRepCount,
    manualRepCount: progress.manualRepCount,
    durationSec: Math.round(progress.activeMs / 1000),
    isSkipped: progress.isSkipped,
    weightEntries: progress.weightEntries,
    meanDepth: isMeasured ? roundToDecimals(progress.depthSum / measuredRepCount, 2) : null,
    meanRepDurationMs: isMeasured ? Math.round(progress.repDurationSumMs / measuredRepCount) : null,
    ...(progress.cameraReps && { cameraReps: progress.cameraReps }),
    ...(unconfirmedSet && { unconfirmedSet }),
  };
}

/**
 * Returns the record of a session that has ended, with one result for each step that was reached.
 * Returns null while it is in progress, and if it ended before it started.
 */
export function getEndedSession(state: SessionState): Session | null {
  const { plan, status, startedAtMs } = state;
  if (startedAtMs === null || (status !== 'finished' && status !== 'discarded')) return null;

  const roundStepCount = plan.workout?.format === 'amrap' ? plan.steps.length : 1;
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
    ...(isClockFormat(plan.workout?.format) && { roundStepCount }),
  });
  const stepResults = listStepProgress(state).map((progress, stepIndex) =>
    createStepResult(getStep(plan, stepIndex), progress),
  );
  return setStepResults(session, stepResults);
}
