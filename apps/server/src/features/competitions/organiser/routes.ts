import {
  countStrangersEndpoint,
  removeEntryEndpoint,
  removeParticipantEndpoint,
} from '@fitness/domain/competitions';

import type { ServerContext } from '../../../context';
import type { Router } from '../../../http/router';
import { getCallerKey } from '../access';
import { getStrangerCount, removeParticipant, removeResult } from './service';

export function registerOrganiserRoutes(router: Router, context: ServerContext): void {
  router.registerEndpoint(removeParticipantEndpoint, async (request) => {
    await removeParticipant(context, getCallerKey(request), request.params.userId);
    return {};
  });
  router.registerEndpoint(removeEntryEndpoint, async (request) => {
    const { params, query } = request;
    await removeResult(context, getCallerKey(request), params.userId, query.metricValue);
    return {};
  });
  router.registerEndpoint(countStrangersEndpoint, (request) =>
    getStrangerCount(context, getCallerKey(request)),
  );
}
