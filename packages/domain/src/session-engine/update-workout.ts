import type { Session } from '../sessions/session';
import { stepSchema, type Step, type Workout } from '../workouts/workout';

/** Parsing puts the keys in the schema's order. */
function serializeSteps(steps: readonly Step[]): string {
  return JSON.stringify(steps.map((step) => stepSchema.safeParse(step).data));
}

/**
 * Returns `workout` with the sets that the user added, removed, swapped or moved in `session`.
 * Returns null if there are none, or if the workout has been edited since the session started.
 * Weights are left out, because the next session takes them from this one.
 */
export function getUpdatedWorkout(workout: Workout, session: Session): Workout | null {
  const steps = session.editedSteps;
  if (steps === undefined || session.workoutId !== workout.id) return null;
  if (workout.format !== 'standard') return null;
  if (Date.parse(workout.updatedAt) > Date.parse(session.startedAt)) return null;
  return serializeSteps(steps) === serializeSteps(workout.steps) ? null : { ...workout, steps };
}
