import { queryOptions } from '@tanstack/react-query';

import { getCompetitionEndpoint } from '@fitness/domain/competitions';

import type { ApiClient } from '@/data/api/api-client';

export function getCompetitionKey(competitionId: string): string[] {
  return ['competitions', 'detail', competitionId];
}

/** One competition, which its own screen and the recorder of an attempt both read. */
export function createCompetitionQuery(api: ApiClient, competitionId: string) {
  return queryOptions({
    queryKey: getCompetitionKey(competitionId),
    queryFn: () => api.call(getCompetitionEndpoint, { params: { id: competitionId } }),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}
