import { alignWithRecordedSteps } from './recorded-session';
import { computeRounds } from './rounds';
import type { Session, StepResult } from './session';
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
