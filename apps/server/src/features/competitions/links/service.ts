import { randomBytes } from 'node:crypto';

import { ApiError } from '@fitness/domain/api';
import type { Competition } from '@fitness/domain/competitions';

import type { ServerContext } from '../../../context';
import {
  assertOwner,
  getCompetitionWithRank,
  getVisibleCompetition,
  runCompetitionTransaction,
} from '../access';
import type { ParticipantKey } from '../participant-repository';
import { admitParticipant } from '../participant-service';
import { findLinkedCompetition } from '../repository';
import { deleteLink, upsertLink } from './repository';

const TOKEN_BYTE_COUNT = 16;

export function createLink(
  serverContext: ServerContext,
  key: ParticipantKey,
): Promise<{ token: string }> {
  return runCompetitionTransaction(serverContext, key, async (context) => {
    const competition = await getVisibleCompetition(context, key);
    if (competition.visibility === 'invite') assertOwner(competition, key.userId);
    if (competition.state === 'draft') {
      throw new ApiError(400, 'invalid_request', 'params.id is a draft, which has no link');
    }
    return upsertLink(
      context.database,
      competition.id,
      randomBytes(TOKEN_BYTE_COUNT).toString('hex'),
    );
  });
}

export async function revokeLink(context: ServerContext, key: ParticipantKey): Promise<void> {
  assertOwner(await getVisibleCompetition(context, key), key.userId);
  await deleteLink(context.database, key.competitionId);
}

export async function getLinkedCompetition(
  { database, clock }: ServerContext,
  userId: string,
  token: string,
): Promise<Competition> {
  const competition = await findLinkedCompetition(database, userId, token, clock.now());
  if (!competition) throw new ApiError(404, 'not_found', 'params.token matches no competition');
  return competition;
}

export async function joinLinkedCompetition(
  serverContext: ServerContext,
  userId: string,
  token: string,
): Promise<Competition> {
  const { id } = await getLinkedCompetition(serverContext, userId, token);
  const key = { competitionId: id, userId };
  // The link is read again, because it can be revoked before the competition is locked.
  await runCompetitionTransaction(serverContext, key, async (context) =>
    admitParticipant(context, await getLinkedCompetition(context, userId, token), userId),
  );
  return getCompetitionWithRank(serverContext, key);
}
