import { ApiError } from '@fitness/domain/api';
import {
  assertNotEnded,
  canInviteFriends,
  type Competition,
  createCompetitionError,
} from '@fitness/domain/competitions';

import type { ServerContext } from '../../context';
import { getCompetitionWithRank, getVisibleCompetition, runCompetitionTransaction } from './access';
import { enterEarlierSessions } from './entries/follow-sessions';
import { notifyInvitees } from './notifications/invitations';
import { deleteRemovals, listRemovals } from './organiser/repository';
import {
  countMembers,
  deleteParticipant,
  insertInvitations,
  listParticipantPage,
  type ParticipantKey,
  upsertJoinedParticipant,
} from './participant-repository';
import { listInvitableIds } from './private-groups';
import type { VisibleCompetition } from './repository';

/** Joins a user who has access to `competition`. It must run in `runCompetitionTransaction`. */
export async function admitParticipant(
  context: ServerContext,
  competition: VisibleCompetition,
  userId: string,
): Promise<void> {
  const key = { competitionId: competition.id, userId };
  assertNotEnded(competition, context.clock.now().getTime());
  const removals = await listRemovals(context.database, userId);
  if (removals.some(({ competitionId }) => competitionId === competition.id)) {
    throw createCompetitionError(
      'removed_by_organiser',
      `user was removed from competition ${competition.id}`,
    );
  }
  await upsertJoinedParticipant(context.database, key);
  await enterEarlierSessions(context, key);
}

export async function joinCompetition(
  serverContext: ServerContext,
  key: ParticipantKey,
): Promise<Competition> {
  await runCompetitionTransaction(serverContext, key, async (context) =>
    admitParticipant(context, await getVisibleCompetition(context, key), key.userId),
  );
  return getCompetitionWithRank(serverContext, key);
}

/** A participant cannot leave after the end, because the results are then final. */
export function leaveCompetition(serverContext: ServerContext, key: ParticipantKey): Promise<void> {
  return runCompetitionTransaction(serverContext, key, async (context) => {
    const competition = await getVisibleCompetition(context, key);
    if (competition.ownStatus === 'joined')
      assertNotEnded(competition, context.clock.now().getTime());
    await deleteParticipant(context.database, key);
  });
}

/** It must run in `runCompetitionTransaction`. */
export async function addInvitees(
  context: ServerContext,
  key: ParticipantKey,
  inviteeIds: readonly string[],
): Promise<{ invitedCount: number }> {
  const competition = await getVisibleCompetition(context, key);
  if (!canInviteFriends(competition, key.userId)) {
    throw new ApiError(403, 'forbidden', `user cannot invite to competition ${competition.id}`);
  }
  assertNotEnded(competition, context.clock.now().getTime());

  const invitableIds = await listInvitableIds(context.database, key.userId);
  const otherId = inviteeIds.find((inviteeId) => !invitableIds.has(inviteeId));
  if (otherId !== undefined) {
    throw createCompetitionError(
      'not_a_friend',
      `inviteeIds contains ${otherId}, who is neither a friend nor in a shared private group`,
    );
  }
  const memberCount = await countMembers(context.database, competition.id, inviteeIds);
  if (competition.owner?.id === key.userId)
    await deleteRemovals(context.database, competition.id, inviteeIds);
  const invitedIds = await insertInvitations(context.database, key, inviteeIds);
  if (competition.state !== 'draft') await notifyInvitees(context, competition.id, invitedIds);
  return { invitedCount: new Set(inviteeIds).size - memberCount };
}

export function inviteFriends(
  serverContext: ServerContext,
  key: ParticipantKey,
  inviteeIds: readonly string[],
): Promise<{ invitedCount: number }> {
  return runCompetitionTransaction(serverContext, key, (context) =>
    addInvitees(context, key, inviteeIds),
  );
}

export async function listParticipants(
  context: ServerContext,
  key: ParticipantKey,
  page: { cursor?: string; limit: number },
) {
  const competition = await getVisibleCompetition(context, key);
  const includesInvitees = competition.owner?.id === key.userId;
  return listParticipantPage(context.database, key, { ...page, includesInvitees });
}
