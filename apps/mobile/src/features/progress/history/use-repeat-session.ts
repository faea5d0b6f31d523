import { router } from 'expo-router';

import { isGeneratedWorkout } from '@fitness/domain/plans';
import { deriveWorkoutDefinition, isRepeatOfSession, type Session } from '@fitness/domain/sessions';
import { findStarterWorkout, STEP_COUNT_RANGE } from '@fitness/domain/workouts';

import { useAccount } from '@/data/account/account-context';
import { useStartSession } from '@/features/training';
import { useShowToast } from '@/ui/toast';

export const SET_COUNT_MESSAGE = `A workout needs ${STEP_COUNT_RANGE.min} to ${STEP_COUNT_RANGE.max} logged sets`;

/** Returns a function that starts a new session like a past one. */
export function useRepeatSession(): (session: Session) => void {
  const { store } = useAccount();
  const startSession = useStartSession();
  const showToast = useShowToast();

  function repeatWorkout(session: Session): void {
    const { workoutId } = session;
    const workout =
      workoutId && (store.get('workouts', workoutId) ?? findStarterWorkout(workoutId));
    // The workout itself has the rests, and continues the progression.
    if (workout && isRepeatOfSession(workout, session))
      return startSession({ workout, levelScale: session.levelScale ?? workout.levelScale });

    const definition = deriveWorkoutDefinition(session);
    if (definition === null) return showToast(SET_COUNT_MESSAGE, 'error');
    // Sessions are compared by this id. It must not be that of a workout with other exercises,
    // nor that of a plan, which would take the old targets for its own.
    const id =
      workout || workoutId === null || isGeneratedWorkout(workoutId) ? session.id : workoutId;
    startSession({ workout: { ...definition, id }, levelScale: 1 });
  }

  return (session) => {
    const { kind, sport, gameMode } = session;
    if (kind === 'workout') repeatWorkout(session);
    else if (kind === 'outdoor') router.navigate({ pathname: '/outdoor', params: { sport } });
    else router.navigate({ pathname: '/bubble', params: { gameMode } });
  };
}
