import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Competition } from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import { createCompetitionQuery } from '@/data/competition-query';

const POLL_INTERVAL_MS = 30_000;

/** Follows the competition from which a session was started. Returns undefined without one. */
export function useAttemptedCompetition(competitionId: string | null): Competition | undefined {
  const { api } = useAccount();
  return useQuery({
    ...createCompetitionQuery(api, competitionId ?? ''),
    enabled: competitionId !== null,
    refetchInterval: POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  }).data;
}

/** Returns the text that explains a cancellation, or null, and passes it to `announce` once. */
export function useCancellationText(
  competitionId: string | null,
  announce: (text: string) => void,
): string | null {
  const text =
    useAttemptedCompetition(competitionId)?.state === 'cancelled'
      ? 'The competition was cancelled. This session still counts toward your stats.'
      : null;
  const announceText = useEffectEvent(announce);
  useEffect(() => {
    if (text !== null) announceText(text);
  }, [text]);
  return text;
}
