import { alignWithRecordedSteps } from './recorded-session';
import { applySet, setRepCount } from './rep-tally';
import { computeRounds } from './rounds';
import type { PlannedSet, Session, StepResult } from './session';
import { computeRepCount, computeTonnageKg } from './totals';

/** Counts the rounds of a Tabata or AMRAP. Adding or removing a set does not shift later rounds. */
export function computeSessionRounds(session: Session) {
  const { slots, addedStepResults } = alignWithRecordedSteps(session);
  const { roundCount, extraRepCount } = computeRounds(
    slots.map((slot) => slot.current),
    session.roundStepCount ?? 1,
  );
  return { roundCount, extraRepCount: extraRepCount + computeRepCount(addedStepResults) };
}

/** Returns `session` with `stepResults`, and with the totals that follow from them. */
export function setStepResults(session: Session, stepResults: StepResult[]): Session {
  const updatedSession = { ...session, stepResults, tonnageKg: computeTonnageKg(stepResults) };
  if (session.roundStepCount === undefined) return updatedSession;
  const { roundCount } = computeSessionRounds(updatedSession);
  return { ...updatedSession, roundCount, score: computeRepCount(stepResults) };
}

/** Returns the reps and the last weight of a step, or the planned set if it awaits confirmation. */
export function getEditableSet(stepResult: StepResult): PlannedSet {
  const weightKg = stepResult.weightEntries.at(-1)?.weightKg ?? null;
  return stepResult.unconfirmedSet ?? { repCount: stepResult.repCount, weightKg };
}

function correctStepResult(stepResult: StepResult, set: PlannedSet): StepResult {
  const { unconfirmedSet, ...confirmedResult } = stepResult;
  const load = stepResult.weightEntries.at(-1) ?? null;
  if (set.weightKg !== (load?.weightKg ?? null)) return applySet(confirmedResult, set);
  return setRepCount(confirmedResult, set.repCount, load);
}

/**
 * Logs `set` as what the user did in a step. A new weight applies to all reps of the step. With the
 * weight unchanged, reps are added or removed at that weight and earlier weights stay.
 */
export function correctSet(session: Session, stepIndex: number, set: PlannedSet): Session {
  const stepResults = session.stepResults.map((stepResult, index) =>
    index === stepIndex ? correctStepResult(stepResult, set) : stepResult,
  );
  return setStepResults(session, stepResults);
}
