import { addRep, applySet, removeRep } from './rep-tally';
import { computeRounds } from './rounds';
import type { PlannedSet, Session, StepResult } from './session';
import { computeRepCount, computeTonnageKg } from './totals';

/** Returns `session` with `stepResults`, and with the totals that follow from them. */
export function setStepResults(session: Session, stepResults: StepResult[]): Session {
  const updatedSession = { ...session, stepResults, tonnageKg: computeTonnageKg(stepResults) };
  if (session.roundStepCount === undefined) return updatedSession;
  const { roundCount } = computeRounds(stepResults, session.roundStepCount);
  return { ...updatedSession, roundCount, score: computeRepCount(stepResults) };
}

function updateStepResult(
  session: Session,
  stepIndex: number,
  update: (stepResult: StepResult) => StepResult,
): Session {
  const stepResults = session.stepResults.map((stepResult, index) =>
    index === stepIndex ? update(stepResult) : stepResult,
  );
  return setStepResults(session, stepResults);
}

/** Sets a step's count. Reps are added or removed at the step's last weight. */
export function correctRepCount(session: Session, stepIndex: number, repCount: number): Session {
  return updateStepResult(session, stepIndex, (stepResult) => {
    const load = stepResult.weightEntries.at(-1) ?? null;
    let corrected = stepResult;
    while (corrected.repCount < repCount) corrected = addRep(corrected, 'manual', load);
    while (corrected.repCount > Math.max(0, repCount)) corrected = removeRep(corrected, load);
    const { unconfirmedSet } = corrected;
    return unconfirmedSet
      ? { ...corrected, unconfirmedSet: { ...unconfirmedSet, repCount: corrected.repCount } }
      : corrected;
  });
}

/** Logs `set` as what the user did in a step. */
export function confirmSet(session: Session, stepIndex: number, set: PlannedSet): Session {
  return updateStepResult(session, stepIndex, (stepResult) => {
    const confirmed = applySet(stepResult, set);
    delete confirmed.unconfirmedSet;
    return confirmed;
  });
}
