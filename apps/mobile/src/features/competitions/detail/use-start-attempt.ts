import { router } from 'expo-router';

import { type Competition, isOutdoorSport } from '@fitness/domain/competitions';

import { useStartSession } from '@/features/training';

/** Returns a function that opens the recorder in which an attempt at the competition takes place. */
export function useStartAttempt(): (competition: Competition) => void {
  const startSession = useStartSession();
  return ({ id: competitionId, sport, metric, workout, exerciseId }) => {
    const attempt = { competitionId, sport };
    if (workout) return startSession({ workout, levelScale: 1, attempt });
    if (exerciseId) return startSession({ exerciseId, attempt });
    if (metric === 'score') {
      return router.navigate({
        pathname: '/bubble',
        params: { competitionId, gameMode: 'full-body' },
      });
    }
    router.navigate({
      pathname: isOutdoorSport(sport) ? '/outdoor' : '/quick-session',
      params: attempt,
    });
  };
}
