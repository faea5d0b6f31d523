import { getExercise } from '../exercises/exercise-reference';
import { countMuscleSets, type MuscleSetCounts } from '../exercises/muscles';
import { listWorkingSets } from '../sessions/activity';
import type { Session } from '../sessions/session';

/** Counts the working sets of a session for each muscle. */
export function countSessionMuscleSets(session: Session): MuscleSetCounts {
  return countMuscleSets(listWorkingSets(session.stepResults).map(getExercise));
}
