import { deriveWorkoutDefinition } from '../sessions/derive-workout';
import type { Session } from '../sessions/session';
import type { WorkoutDefinition } from '../workouts/workout';

const MIN_ROUTINE_SESSION_COUNT = 2;
const MAX_ROUTINE_COUNT = 6;

export interface Routine {
  /** The sets of the routine's latest session. */
  definition: WorkoutDefinition;
  sessionCount: number;
}

/** Lists the most repeated workouts of `sessions`, without those named like an existing workout. */
export function listRoutines(
  sessions: readonly Session[],
  existingNames: readonly string[],
): Routine[] {
  const routinesByName = new Map<string, { latestSession: Session; sessionCount: number }>();
  for (const session of sessions) {
    const name = session.workoutName?.toLowerCase();
    if (name === undefined) continue;
    const { latestSession = session, sessionCount = 0 } = routinesByName.get(name) ?? {};
    routinesByName.set(name, {
      latestSession: session.startedAt > latestSession.startedAt ? session : latestSession,
      sessionCount: sessionCount + 1,
    });
  }
  for (const name of existingNames) routinesByName.delete(name.toLowerCase());
  return [...routinesByName.values()]
    .filter(({ sessionCount }) => sessionCount >= MIN_ROUTINE_SESSION_COUNT)
    .sort((first, second) => second.sessionCount - first.sessionCount)
    .slice(0, MAX_ROUTINE_COUNT)
    .flatMap(({ latestSession, sessionCount }) => {
      const definition = deriveWorkoutDefinition(latestSession);
      return definition ? [{ definition, sessionCount }] : [];
    });
}
