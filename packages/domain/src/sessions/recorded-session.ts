import { applySet } from './rep-tally';
import type { Session, StepResult } from './session';
import { computeRepCount } from './totals';

/** A step as it was recorded, and as it is now. A removed step is now skipped and has no reps. */
interface RecordedSlot {
  recorded: StepResult;
  current: StepResult;
}

function setRepCount(result: StepResult, repCount: number): StepResult {
  return applySet(result, { repCount, weightKg: null });
}

function createManualReps(result: StepResult, repCount: number): StepResult {
  return setRepCount(setRepCount(result, 0), repCount);
}

/** Copies the steps to `recordedStepResults`. It precedes every edit of `stepResults`. */
export function preserveRecordedSteps(session: Session): Session {
  if (session.recordedStepResults !== undefined || session.source === 'manual') return session;
  return {
    ...session,
    recordedStepResults: session.stepResults,
    stepResults: session.stepResults.map((result, recordedIndex) => ({ ...result, recordedIndex })),
  };
}

/** Pairs each recorded step with what edits made of it, and lists the steps that they added. */
export function alignWithRecordedSteps(session: Session): {
  slots: RecordedSlot[];
  addedStepResults: StepResult[];
} {
  const { recordedStepResults = [], stepResults } = preserveRecordedSteps(session);
  const resultsByIndex = new Map(stepResults.map((result) => [result.recordedIndex, result]));
  const slots = recordedStepResults.map((recorded, index) => ({
    recorded,
    current: resultsByIndex.get(index) ?? {
      ...setRepCount(recorded, 0),
      durationSec: 0,
      isSkipped: true,
    },
  }));
  const pairedResults = new Set(slots.map((slot) => slot.current));
  return { slots, addedStepResults: stepResults.filter((result) => !pairedResults.has(result)) };
}

function lowerRecordedStep({ recorded, current }: RecordedSlot): StepResult {
  const cameraRepCount = Math.min(recorded.cameraRepCount, current.cameraRepCount);
  return {
    ...setRepCount({ ...recorded, cameraRepCount }, Math.min(recorded.repCount, current.repCount)),
    isSkipped: recorded.isSkipped || current.isSkipped,
    weightEntries: recorded.weightEntries,
  };
}

/**
 * Splits a session for competitions. `recordedSession` has the times, steps, exercises and targets
 * as they were recorded, and only those edits that lower a count. `addedStepResults` has every other
 * rep, as manual reps. A session with `source` "manual" has only added steps.
 */
export function splitRecordedSession(session: Session): {
  recordedSession: Session;
  addedStepResults: StepResult[];
} {
  const timedSession = { ...session, ...session.recordedTimes };
  if (session.recordedStepResults === undefined && session.source !== 'manual')
    return { recordedSession: timedSession, addedStepResults: [] };

  const { slots, addedStepResults } = alignWithRecordedSteps(session);
  const stepResults = slots.map(lowerRecordedStep);
  const score = session.roundStepCount === undefined ? session.score : computeRepCount(stepResults);
  return {
    recordedSession: { ...timedSession, stepResults, score },
    addedStepResults: [
      ...slots
        .filter(({ recorded, current }) => current.repCount > recorded.repCount)
        .map(({ recorded, current }) =>
          createManualReps(current, current.repCount - recorded.repCount),
        ),
      ...addedStepResults.map((result) => createManualReps(result, result.repCount)),
    ],
  };
}
