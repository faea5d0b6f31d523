import { ApiError } from '@fitness/domain/api';
import { assertLive, assertNotEnded } from '@fitness/domain/competitions';

import type { ServerContext } from '../../../context';
import { assertOwner, getVisibleCompetition, runCompetitionTransaction } from '../access';
import { removeEntries } from '../entries/service';
import { deleteLink } from '../links/repository';
import { deleteParticipant, type ParticipantKey } from '../participant-repository';
import { countStrangers, deleteStrangers, insertRemoval } from './repository';

async function getOwnedCompetition(context: ServerContext, ownerKey: ParticipantKey) {
  const competition = await getVisibleCompetition(context, ownerKey);
  assertOwner(competition, ownerKey.userId);
  return competition;
}

/** Withdraws an invitation, or removes a participant, who then cannot join again uninvited. */
export function removeParticipant(
  serverContext: ServerContext,
  ownerKey: ParticipantKey,
  userId: string,
): Promise<void> {
  return runCompetitionTransaction(serverContext, ownerKey, async (context) => {
    const { database, clock } = context;
    assertNotEnded(await getOwnedCompetition(context, ownerKey), clock.now().getTime());
    if (userId === ownerKey.userId) {
      throw new ApiError(400, 'invalid_request', "params.userId must differ from the caller's id");
    }
    const key = { ...ownerKey, userId };
    if ((await deleteParticipant(database, key)) === 'joined') await insertRemoval(database, key);
  });
}

export function removeResult(
  serverContext: ServerContext,
  ownerKey: ParticipantKey,
  userId: string,
  expectedValue?: number,
): Promise<void> {
  return runCompetitionTransaction(serverContext, ownerKey, async (context) => {
    assertLive(await getOwnedCompetition(context, ownerKey), context.clock.now().getTime());
    await removeEntries(context, { ...ownerKey, userId }, expectedValue);
  });
}

export async function getStrangerCount(context: ServerContext, ownerKey: ParticipantKey) {
  await getOwnedCompetition(context, ownerKey);
  return countStrangers(context.database, ownerKey);
}

/** Runs when a public competition becomes invite-only. Anybody may hold its link, so that is revoked. */
export async function restrictAccess(
  { database }: ServerContext,
  ownerKey: ParticipantKey,
  { removesStrangers }: { removesStrangers?: boolean },
): Promise<void> {
  await deleteLink(database, ownerKey.competitionId);
  if (removesStrangers) await deleteStrangers(database, ownerKey);
}
