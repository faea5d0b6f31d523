import { ApiError } from '@fitness/domain/api';
import { type Competition, createCompetitionNotFoundError } from '@fitness/domain/competitions';

import type { ServerContext } from '../../context';
import { findStanding } from './leaderboard-repository';
import type { ParticipantKey } from './participant-repository';
import { findVisibleCompetition, type VisibleCompetition } from './repository';

/** Throws the same 404 for a competition that is invisible to the user as for a missing one. */
export async function getVisibleCompetition(
  { database, clock }: ServerContext,
  { competitionId, userId }: ParticipantKey,
): Promise<VisibleCompetition> {
  const competition = await findVisibleCompetition(database, userId, competitionId, clock.now());
  if (!competition) throw createCompetitionNotFoundError(competitionId);
  return competition;
}

export async function getCompetitionWithRank(
  context: ServerContext,
  key: ParticipantKey,
): Promise<Competition> {
  const competition = await getVisibleCompetition(context, key);
  const standing = await findStanding(context.database, key);
  return { ...competition, ownRank: standing?.rank ?? null };
}

export function assertOwner(competition: VisibleCompetition, userId: string): void {
  if (competition.owner?.id !== userId) {
    throw new ApiError(403, 'forbidden', `user is not the owner of competition ${competition.id}`);
  }
}
