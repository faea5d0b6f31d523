import {
  createCompetitionLinkEndpoint,
  getLinkedCompetitionEndpoint,
  joinLinkedCompetitionEndpoint,
  revokeCompetitionLinkEndpoint,
} from '@fitness/domain/links';

import type { ServerContext } from '../../../context';
import type { Router } from '../../../http/router';
import { getCallerKey } from '../access';
import { createLink, getLinkedCompetition, joinLinkedCompetition, revokeLink } from './service';

export function registerLinkRoutes(router: Router, context: ServerContext): void {
  router.registerEndpoint(createCompetitionLinkEndpoint, (request) =>
    createLink(context, getCallerKey(request)),
  );
  router.registerEndpoint(revokeCompetitionLinkEndpoint, async (request) => {
    await revokeLink(context, getCallerKey(request));
    return {};
  });
  router.registerEndpoint(getLinkedCompetitionEndpoint, ({ userId, params }) =>
    getLinkedCompetition(context, userId, params.token),
  );
  router.registerEndpoint(joinLinkedCompetitionEndpoint, ({ userId, params }) =>
    joinLinkedCompetition(context, userId, params.token),
  );
}
