import { router } from 'expo-router';

import { type Competition, isOutdoorSport } from '@fitness/domain/competitions';

import { useStartOutdoorAttempt, useStartSession } from '@/features/training';

/** Returns a function that opens the recorder in which an attempt at the competition takes place. */
export function useStartAttempt(): (competition: Competition) => void {
  const startSession = useStartSession();
  const startOutdoorAttempt = useStartOutdoorAttempt();
  return ({ id: competitionId, sport, metric, workout, exerciseId, isCameraOnly }) => {
    if (isOutdoorSport(sport)) return void startOutdoorAttempt({ competitionId, sport });
    const attempt = { competitionId, sport, rules: { isCameraOnly, exerciseId } };
    if (workout) return startSession({ workout, levelScale: 1, attempt });
    if (exerciseId) return startSession({ exerciseId, attempt });
    router.navigate(
      metric === 'score'
        ? { pathname: '/bubble', params: { competitionId, gameMode: 'full-body' } }
        : {
            pathname: '/quick-session',
            params: { competitionId, sport, isCameraOnly: String(isCameraOnly) },
          },
    );
  };
}
