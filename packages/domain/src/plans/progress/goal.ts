import { listWorkingSets } from '../../sessions/activity';
import type { Session } from '../../sessions/session';
import { listPathVariants } from '../variants/variant-path';
import { FITNESS_TEST } from '../workouts/fitness-test';
import { getPrescription } from '../workouts/prescription';
import { GOAL_TRACK_IDS } from '../workouts/tracks';
import type { PlanContext, PlanProgress } from './progress';

const GOAL_DISTANCE_M = 5000;

function isSteady5k({ distanceM, plannedIntervals = [] }: Session): boolean {
  return (
    (distanceM ?? 0) >= GOAL_DISTANCE_M && plannedIntervals.every(({ phase }) => phase !== 'walk')
  );
}

/**
 * Returns whether one of the plan's `sessions` had 5 km without a walking interval, or a set of the
 * goal's exercise from which the plan has not stepped back. The other goals have no end.
 */
export function hasReachedGoal(
  { plan, tracks }: PlanContext,
  progress: PlanProgress,
  sessions: readonly Session[],
): boolean {
  if (plan.goal === 'first-5k') return sessions.some(isSteady5k);
  const track = tracks.find(({ id }) => id === GOAL_TRACK_IDS[plan.goal]);
  if (!track) return false;
  const easierVariants = listPathVariants(track.startExercise.id).slice(0, -1);
  const goalIds = track.exercises
    .filter((exercise) => !easierVariants.some(({ id }) => id === exercise.id))
    .map(({ id }) => id);
  return (
    goalIds.includes(getPrescription(progress.prescriptions, track).exercise.id) &&
    sessions
      .filter(({ workoutId }) => workoutId !== FITNESS_TEST.id)
      .flatMap(({ stepResults }) => listWorkingSets(stepResults))
      .some(({ exerciseId }) => goalIds.includes(exerciseId))
  );
}
