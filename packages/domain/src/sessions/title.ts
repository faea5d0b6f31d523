import { getExerciseName } from '../exercises/exercise-reference';
import type { Session } from './session';

export function getSessionTitle(session: Session): string {
  if (session.kind === 'bubble') return 'Bubble game';
  if (session.kind === 'outdoor') return session.sport === 'cycling' ? 'Ride' : 'Run';
  const [firstStepResult] = session.stepResults;
  return session.workoutName ?? (firstStepResult ? getExerciseName(firstStepResult) : 'Workout');
}
