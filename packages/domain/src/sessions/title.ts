import { getExerciseName } from '../exercises/exercise-reference';
import type { Session } from './session';

export function getSessionTitle(session: Session): string {
  if (session.kind === 'bubble') return 'Bubble game';
  if (session.kind === 'outdoor') return session.sport === 'cycling' ? 'Ride' : 'Run';
  if (session.workoutName !== null) return session.workoutName;
  const [firstName, secondName] = new Set(session.stepResults.map(getExerciseName));
  return firstName === undefined || secondName !== undefined ? 'Workout' : firstName;
}
