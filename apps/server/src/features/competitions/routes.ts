import {
  cancelCompetitionEndpoint,
  deleteCompetitionEndpoint,
  getCompetitionEndpoint,
  getLeaderboardEndpoint,
  inviteFriendsEndpoint,
  joinCompetitionEndpoint,
  leaveCompetitionEndpoint,
  listCompetitionsEndpoint,
  listInvitableUsersEndpoint,
  listParticipantsEndpoint,
  listReferenceEntriesEndpoint,
  listSessionEntriesEndpoint,
  saveCompetitionEndpoint,
  submitEntryEndpoint,
} from '@fitness/domain/competitions';

import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getCallerKey, getCompetitionWithRank } from './access';
import { listReferenceEntries } from './entries/reference-entries';
import { listSessionEntries, submitEntry } from './entries/service';
import { getLeaderboard } from './leaderboard-service';
import { registerLinkRoutes } from './links/routes';
import { listCompetitions } from './list-repository';
import { registerLeaderboardSocket } from './live/socket-route';
import { registerOrganiserRoutes } from './organiser/routes';
import {
  inviteFriends,
  joinCompetition,
  leaveCompetition,
  listParticipants,
} from './participant-service';
import { listInvitableUsers } from './private-groups';
import { cancelCompetition, deleteDraft, saveCompetition } from './service';

export function registerCompetitionsRoutes(router: Router, context: ServerContext): void {
  router.registerEndpoint(listCompetitionsEndpoint, ({ userId, query }) =>
    listCompetitions(context.database, userId, query, context.clock.now()),
  );
  router.registerEndpoint(getCompetitionEndpoint, (request) =>
    getCompetitionWithRank(context, getCallerKey(request)),
  );
  router.registerEndpoint(saveCompetitionEndpoint, (request) =>
    saveCompetition(context, getCallerKey(request), request.body),
  );
  router.registerEndpoint(deleteCompetitionEndpoint, async (request) => {
    await deleteDraft(context, getCallerKey(request));
    return {};
  });
  router.registerEndpoint(cancelCompetitionEndpoint, (request) =>
    cancelCompetition(context, getCallerKey(request)),
  );

  router.registerEndpoint(joinCompetitionEndpoint, (request) =>
    joinCompetition(context, getCallerKey(request)),
  );
  router.registerEndpoint(leaveCompetitionEndpoint, async (request) => {
    await leaveCompetition(context, getCallerKey(request));
    return {};
  });
  router.registerEndpoint(inviteFriendsEndpoint, (request) =>
    inviteFriends(context, getCallerKey(request), request.body.inviteeIds),
  );
  router.registerEndpoint(listInvitableUsersEndpoint, async ({ userId }) => ({
    users: await listInvitableUsers(context.database, userId),
  }));
  router.registerEndpoint(listParticipantsEndpoint, (request) =>
    listParticipants(context, getCallerKey(request), request.query),
  );

  router.registerEndpoint(submitEntryEndpoint, (request) =>
    submitEntry(context, getCallerKey(request), request.body.sessionId),
  );
  router.registerEndpoint(getLeaderboardEndpoint, (request) =>
    getLeaderboard(context, getCallerKey(request)),
  );
  router.registerEndpoint(listSessionEntriesEndpoint, async ({ userId, params }) => ({
    entries: await listSessionEntries(context, userId, params.id),
  }));
  router.registerEndpoint(listReferenceEntriesEndpoint, async (request) => ({
    referenceEntries: await listReferenceEntries(context, getCallerKey(request)),
  }));
  registerLinkRoutes(router, context);
  registerOrganiserRoutes(router, context);
  registerLeaderboardSocket(router.app, context);
}
