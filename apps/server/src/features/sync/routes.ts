import {
  getProfileEndpoint,
  getSessionEndpoint,
  MAX_PUSH_BODY_BYTES,
  pullChangesEndpoint,
  pushWritesEndpoint,
} from '@fitness/domain/sync';

import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { getRecord, pullChanges, pushWrites } from './service';

export function registerSyncRoutes(router: Router, context: ServerContext): void {
  router.registerEndpoint(
    pushWritesEndpoint,
    ({ userId, body }) => pushWrites(context, userId, body),
    {
      maxBodyBytes: MAX_PUSH_BODY_BYTES,
    },
  );
  router.registerEndpoint(pullChangesEndpoint, ({ userId, query }) =>
    pullChanges(context, userId, query),
  );
  router.registerEndpoint(getProfileEndpoint, ({ userId }) =>
    getRecord(context, 'profiles', userId, userId),
  );
  router.registerEndpoint(getSessionEndpoint, ({ userId, params }) =>
    getRecord(context, 'sessions', userId, params.id),
  );
}
