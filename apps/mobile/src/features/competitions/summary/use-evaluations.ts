import { useMemo } from 'react';

import { type Competition, evaluateAttempt, type Evaluation } from '@fitness/domain/competitions';
import type { Session } from '@fitness/domain/sessions';

import { useRecord } from '@/data/hooks';
import { useOwnCompetitions } from '@/features/competitions/queries';

type CompetitionEvaluation = Evaluation & { competition: Competition; isAttempted: boolean };

/**
 * Evaluates the session for each published competition that the user has joined, including those
 * that have ended since. The one that it was an attempt at comes first.
 */
export function useEvaluations(session: Session): CompetitionEvaluation[] {
  const competitions = useOwnCompetitions();
  const recording = useRecord('recordings', session.id);
  return useMemo(() => {
    const attempt = { session, routePoints: recording?.routePoints ?? [] };
    return competitions
      .filter(({ ownStatus, state }) => ownStatus === 'joined' && state !== 'draft')
      .map((competition) => ({
        ...evaluateAttempt(competition, attempt, Date.parse(session.endedAt)),
        competition,
        isAttempted: competition.id === session.competitionId,
      }))
      .sort((first, second) => Number(second.isAttempted) - Number(first.isAttempted));
  }, [competitions, recording, session]);
}

/** Keeps the evaluations that give an entry in a competition with `scoring` that is not cancelled. */
export function listAccepted(
  evaluations: readonly CompetitionEvaluation[],
  scoring: Competition['scoring'],
) {
  return evaluations
    .filter((evaluation) => 'entry' in evaluation)
    .filter(
      ({ competition }) => competition.scoring === scoring && competition.state !== 'cancelled',
    );
}
