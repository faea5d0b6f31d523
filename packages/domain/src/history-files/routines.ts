import { deriveWorkoutDefinition } from '../sessions/derive-workout';
import type { Session } from '../sessions/session';
import type { WorkoutDefinition } from '../workouts/workout';

const MAX_ROUTINE_COUNT = 6;
/** Twelve weeks, counted back from the latest session of a log. */
const RECENT_PERIOD_MS = 84 * 86_400_000;

export interface Routine {
  /** The sets of the routine's latest session. */
  definition: WorkoutDefinition;
  sessionCount: number;
}

const getStartMs = ({ startedAt }: Session) => Date.parse(startedAt);

/**
 * Lists the workouts of `sessions` that were repeated most, recently and then overall, without
 * those named like an existing workout.
 */
export function listRoutines(
  sessions: readonly Session[],
  existingNames: readonly string[],
): Routine[] {
  const sortedSessions = [...sessions].sort(
    (first, second) => getStartMs(second) - getStartMs(first),
  );
  const recentStartMs = (sortedSessions[0] ? getStartMs(sortedSessions[0]) : 0) - RECENT_PERIOD_MS;
  const usageByName = new Map<
    string,
    { latestSession: Session; sessionCount: number; recentCount: number }
  >();
  for (const session of sortedSessions) {
    const name = session.workoutName?.toLowerCase();
    if (name === undefined) continue;
    const usage = usageByName.get(name) ?? {
      latestSession: session,
      sessionCount: 0,
      recentCount: 0,
    };
    usage.sessionCount += 1;
    if (getStartMs(session) >= recentStartMs) usage.recentCount += 1;
    usageByName.set(name, usage);
  }
  for (const name of existingNames) usageByName.delete(name.toLowerCase());
  return [...usageByName.values()]
    .sort(
      (first, second) =>
        second.recentCount - first.recentCount || second.sessionCount - first.sessionCount,
    )
    .slice(0, MAX_ROUTINE_COUNT)
    .flatMap(({ latestSession, sessionCount }) => {
      const definition = deriveWorkoutDefinition(latestSession);
      return definition ? [{ definition, sessionCount }] : [];
    });
}
