import { ApiError } from '@fitness/domain/api';
import { type Competition, createCompetitionNotFoundError } from '@fitness/domain/competitions';

import type { ServerContext } from '../../context';
import type { ParticipantKey } from './participant-repository';
import { findVisibleCompetition } from './repository';

/** Throws the same 404 for a competition that is invisible to the user as for a missing one. */
export async function getVisibleCompetition(
  { database, clock }: ServerContext,
  { competitionId, userId }: ParticipantKey,
): Promise<Competition> {
  const competition = await findVisibleCompetition(database, userId, competitionId, clock.now());
  if (!competition) throw createCompetitionNotFoundError(competitionId);
  return competition;
}

export function assertOwner(competition: Competition, userId: string): void {
  if (competition.owner?.id !== userId) {
    throw new ApiError(403, 'forbidden', `user is not the owner of competition ${competition.id}`);
  }
}
