import { ApiError } from '@fitness/domain/api';
import { type Competition, createCompetitionNotFoundError } from '@fitness/domain/competitions';

import type { ServerContext } from '../../context';
import { lockUser } from '../sync';
import type { ParticipantKey } from './participant-repository';
import {
  findCompetitionWithRank,
  findVisibleCompetition,
  lockCompetition,
  type VisibleCompetition,
} from './repository';

export function getCallerKey(request: { userId: string; params: { id: string } }): ParticipantKey {
  return { competitionId: request.params.id, userId: request.userId };
}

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
  { database, clock }: ServerContext,
  { competitionId, userId }: ParticipantKey,
): Promise<Competition> {
  const competition = await findCompetitionWithRank(database, userId, competitionId, clock.now());
  if (!competition) throw createCompetitionNotFoundError(competitionId);
  return competition;
}

/** Runs `operation` in a transaction that is serialised with the user's pushes and other edits. */
export function runUserTransaction<Result>(
  context: ServerContext,
  userId: string,
  operation: (transactionContext: ServerContext) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    return operation({ ...context, database: transaction });
  });
}

/**
 * Runs `operation` in a transaction of the calling user that is also serialised with every change
 * of the competition's settings and members, so that the access that it checks holds until it ends.
 */
export function runCompetitionTransaction<Result>(
  context: ServerContext,
  { competitionId, userId }: ParticipantKey,
  operation: (transactionContext: ServerContext) => Promise<Result>,
): Promise<Result> {
  return runUserTransaction(context, userId, async (transactionContext) => {
    await lockCompetition(transactionContext.database, competitionId);
    return operation(transactionContext);
  });
}

export function assertOwner(competition: VisibleCompetition, userId: string): void {
  if (competition.owner?.id !== userId) {
    throw new ApiError(403, 'forbidden', `user is not the owner of competition ${competition.id}`);
  }
}
