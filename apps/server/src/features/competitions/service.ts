import { ApiError, type EndpointRequest } from '@fitness/domain/api';
import {
  assertNotEnded,
  type Competition,
  createCompetitionError,
  createCompetitionNotFoundError,
  resolveCompetitionSave,
  type saveCompetitionEndpoint,
} from '@fitness/domain/competitions';
import { listWorkoutTexts } from '@fitness/domain/workouts';

import type { ServerContext } from '../../context';
import { authorizePublication } from '../limits';
import {
  assertOwner,
  getCompetitionWithRank,
  getVisibleCompetition,
  runCompetitionTransaction,
} from './access';
import { announceCancellation, announceSave } from './notifications/announcements';
import { notifyInvitees } from './notifications/invitations';
import { restrictAccess } from './organiser/service';
import {
  deleteInvitations,
  type ParticipantKey,
  upsertJoinedParticipant,
} from './participant-repository';
import { addInvitees } from './participant-service';
import { listInvitableIds } from './private-groups';
import {
  countOpenCompetitions,
  deleteDrafts,
  findVisibleCompetition,
  markCompetitionCancelled,
  upsertCompetition,
  type VisibleCompetition,
} from './repository';
import { scheduleStateUpdates } from './state-job';

type SaveRequest = EndpointRequest<typeof saveCompetitionEndpoint>['body'];

const MAX_OPEN_COMPETITION_COUNT = 50;

async function assertBelowLimit({ database, clock }: ServerContext, userId: string): Promise<void> {
  if ((await countOpenCompetitions(database, userId, clock.now())) >= MAX_OPEN_COMPETITION_COUNT) {
    throw createCompetitionError(
      'competition_limit_reached',
      `a user can own at most ${MAX_OPEN_COMPETITION_COUNT} draft, upcoming or live competitions`,
    );
  }
}

/** Takes `removedInviteeIds` off a draft, and the invitees whom the owner can no longer invite. */
async function pruneDraftInvitees(
  { database }: ServerContext,
  ownerId: string,
  draft: VisibleCompetition,
  removedInviteeIds: readonly string[] = [],
): Promise<void> {
  const invitableIds = await listInvitableIds(database, ownerId);
  const userIds = draft.draftInviteeIds.filter(
    (inviteeId) => removedInviteeIds.includes(inviteeId) || !invitableIds.has(inviteeId),
  );
  await deleteInvitations(database, draft.id, userIds);
}

/** The owner joins a new competition. */
export function saveCompetition(
  serverContext: ServerContext,
  key: ParticipantKey,
  request: SaveRequest,
): Promise<Competition> {
  const { competitionId, userId } = key;
  return runCompetitionTransaction(serverContext, key, async (context) => {
    const { database } = context;
    const now = context.clock.now();
    const existing = await findVisibleCompetition(database, userId, competitionId, now);
    if (existing) assertOwner(existing, userId);
    else await assertBelowLimit(context, userId);

    const competition = resolveCompetitionSave(existing, request, now.getTime());
    if (!request.isDraft) {
      await authorizePublication(context, userId, {
        texts: [
          competition.title,
          ...(competition.workout ? listWorkoutTexts(competition.workout) : []),
        ],
        isNew: !existing || existing.state === 'draft',
      });
    }
    if (!(await upsertCompetition(database, { competitionId, ownerId: userId }, competition))) {
      throw createCompetitionNotFoundError(competitionId);
    }
    if (!existing) await upsertJoinedParticipant(database, key);
    if (existing?.state === 'draft') {
      await pruneDraftInvitees(context, userId, existing, request.removedInviteeIds);
    }
    if (existing?.visibility === 'public' && competition.visibility === 'invite') {
      await restrictAccess(context, key, request);
    }
    if (request.inviteeIds.length > 0) await addInvitees(context, key, request.inviteeIds);
    if (!request.isDraft) {
      await scheduleStateUpdates(database, competitionId, competition);
      await announceSave(context, competitionId, existing, competition);
      if (existing?.state === 'draft') await notifyInvitees(context, competitionId);
    }
    return getCompetitionWithRank(context, key);
  });
}

export function cancelCompetition(
  serverContext: ServerContext,
  key: ParticipantKey,
): Promise<Competition> {
  return runCompetitionTransaction(serverContext, key, async (context) => {
    const competition = await getCompetitionWithRank(context, key);
    assertOwner(competition, key.userId);
    if (competition.state === 'cancelled') return competition;
    if (competition.state === 'draft') {
      throw new ApiError(400, 'invalid_request', 'params.id is a draft, which can only be deleted');
    }
    assertNotEnded(competition, context.clock.now().getTime());
    await markCompetitionCancelled(context.database, competition.id);
    await announceCancellation(context, competition.id);
    return getCompetitionWithRank(context, key);
  });
}

export function deleteDraft(serverContext: ServerContext, key: ParticipantKey): Promise<void> {
  return runCompetitionTransaction(serverContext, key, async (context) => {
    const competition = await getVisibleCompetition(context, key);
    assertOwner(competition, key.userId);
    if (competition.state !== 'draft') {
      throw createCompetitionError('competition_published', 'only a draft can be deleted');
    }
    await deleteDrafts(context.database, key.userId, key.competitionId);
  });
}
