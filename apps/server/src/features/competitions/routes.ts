import {
  cancelCompetitionEndpoint,
  deleteCompetitionEndpoint,
  getCompetitionEndpoint,
  getLeaderboardEndpoint,
  inviteFriendsEndpoint,
  joinCompetitionEndpoint,
  leaveCompetitionEndpoint,
  listCompetitionsEndpoint,
  listParticipantsEndpoint,
  listReferenceEntriesEndpoint,
  listSessionEntriesEndpoint,
  saveCompetitionEndpoint,
  submitEntryEndpoint,
} from '@fitness/domain/competitions';

import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getCompetitionWithRank } from './access';
import { listSessionEntries, submitEntry } from './entries/service';
import { getLeaderboard, listReferenceEntries } from './leaderboard-service';
import { listCompetitions } from './list-repository';
import { registerLeaderboardSocket } from './live/socket-route';
import type { ParticipantKey } from './participant-repository';
import {
  inviteFriends,
  joinCompetition,
  leaveCompetition,
  listParticipants,
} from './participant-service';
import { cancelCompetition, deleteDraft, saveCompetition } from './service';

function getKey(request: { userId: string; params: { id: string } }): ParticipantKey {
  return { competitionId: request.params.id, userId: request.userId };
}

export function registerCompetitionsRoutes(router: Router, context: ServerContext): void {
  router.registerEndpoint(listCompetitionsEndpoint, ({ userId, query }) =>
    listCompetitions(context.database, userId, query, context.clock.now()),
  );
  router.registerEndpoint(getCompetitionEndpoint, (request) =>
    getCompetitionWithRank(context, getKey(request)),
  );
  router.registerEndpoint(saveCompetitionEndpoint, (request) =>
    saveCompetition(context, getKey(request), request.body),
  );
  router.registerEndpoint(deleteCompetitionEndpoint, async (request) => {
    await deleteDraft(context, getKey(request));
    return {};
  });
  router.registerEndpoint(cancelCompetitionEndpoint, (request) =>
    cancelCompetition(context, getKey(request)),
  );

  router.registerEndpoint(joinCompetitionEndpoint, (request) =>
    joinCompetition(context, getKey(request)),
  );
  router.registerEndpoint(leaveCompetitionEndpoint, async (request) => {
    await leaveCompetition(context, getKey(request));
    return {};
  });
  router.registerEndpoint(inviteFriendsEndpoint, (request) =>
    inviteFriends(context, getKey(request), request.body.inviteeIds),
  );
  router.registerEndpoint(listParticipantsEndpoint, (request) =>
    listParticipants(context, getKey(request), request.query),
  );

  router.registerEndpoint(submitEntryEndpoint, (request) =>
    submitEntry(context, getKey(request), request.body.sessionId),
  );
  router.registerEndpoint(getLeaderboardEndpoint, (request) =>
    getLeaderboard(context, getKey(request)),
  );
  router.registerEndpoint(listSessionEntriesEndpoint, async ({ userId, params }) => ({
    entries: await listSessionEntries(context, userId, params.id),
  }));
  router.registerEndpoint(listReferenceEntriesEndpoint, async (request) => ({
    referenceEntries: await listReferenceEntries(context, getKey(request)),
  }));
  registerLeaderboardSocket(router.app, context);
}
