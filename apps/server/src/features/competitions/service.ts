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
import { lockUser } from '../sync';
import { assertOwner, getCompetitionWithRank, getVisibleCompetition } from './access';
import { type ParticipantKey, upsertJoinedParticipant } from './participant-repository';
import { inviteFriends } from './participant-service';
import {
  countOpenCompetitions,
  deleteDrafts,
  findVisibleCompetition,
  markCompetitionCancelled,
  upsertCompetition,
} from './repository';
import { scheduleStateUpdates } from './state-job';

type SaveRequest = EndpointRequest<typeof saveCompetitionEndpoint>['body'];

const MAX_OPEN_COMPETITION_COUNT = 50;

/** Runs `operation` in a transaction that is serialised with the user's other edits. */
function runOwnerTransaction<Result>(
  context: ServerContext,
  userId: string,
  operation: (transactionContext: ServerContext) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    return operation({ ...context, database: transaction });
  });
}

async function assertBelowLimit({ database, clock }: ServerContext, userId: string): Promise<void> {
  if ((await countOpenCompetitions(database, userId, clock.now())) >= MAX_OPEN_COMPETITION_COUNT) {
    throw createCompetitionError(
      'competition_limit_reached',
      `a user can own at most ${MAX_OPEN_COMPETITION_COUNT} draft, upcoming or live competitions`,
    );
  }
}

/** The owner joins a new competition. */
export function saveCompetition(
  serverContext: ServerContext,
  key: ParticipantKey,
  request: SaveRequest,
): Promise<Competition> {
  const { competitionId, userId } = key;
  return runOwnerTransaction(serverContext, userId, async (context) => {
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
    if (request.inviteeIds.length > 0) await inviteFriends(context, key, request.inviteeIds);
    if (!request.isDraft) await scheduleStateUpdates(database, competitionId, competition);
    return getCompetitionWithRank(context, key);
  });
}

export function cancelCompetition(
  serverContext: ServerContext,
  key: ParticipantKey,
): Promise<Competition> {
  return runOwnerTransaction(serverContext, key.userId, async (context) => {
    const competition = await getCompetitionWithRank(context, key);
    assertOwner(competition, key.userId);
    if (competition.state === 'cancelled') return competition;
    if (competition.state === 'draft') {
      throw new ApiError(400, 'invalid_request', 'params.id is a draft, which can only be deleted');
    }
    assertNotEnded(competition, context.clock.now().getTime());
    await markCompetitionCancelled(context.database, competition.id);
    return { ...competition, state: 'cancelled' };
  });
}

export async function deleteDraft(context: ServerContext, key: ParticipantKey): Promise<void> {
  const competition = await getVisibleCompetition(context, key);
  assertOwner(competition, key.userId);
  if (competition.state !== 'draft') {
    throw createCompetitionError('competition_published', 'only a draft can be deleted');
  }
  await deleteDrafts(context.database, key.userId, key.competitionId);
}
