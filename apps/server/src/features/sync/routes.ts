import {
  findCheckpointEndpoint,
  getProfileEndpoint,
  getSessionEndpoint,
  MAX_PUSH_BODY_BYTES,
  pullChangesEndpoint,
  pushWritesEndpoint,
} from '@fitness/domain/sync';

import type { ServerContext } from '../../context';
import type { ServerFeature } from '../../feature';
import type { Router } from '../../http/router';
import { findCheckpoint } from './checkpoints';
import { pushWrites } from './push-writes';
import { getRecord, pullChanges } from './service';

export function registerSyncRoutes(
  router: Router,
  context: ServerContext,
  features: readonly ServerFeature[],
): void {
  router.registerEndpoint(
    pushWritesEndpoint,
    ({ userId, body }) => pushWrites(context, features, { ...body, userId }),
    {
      maxBodyBytes: MAX_PUSH_BODY_BYTES,
    },
  );
  router.registerEndpoint(pullChangesEndpoint, ({ userId, query }) =>
    pullChanges(context, userId, query),
  );
  router.registerEndpoint(findCheckpointEndpoint, async ({ userId, query }) => ({
    checkpoint: await findCheckpoint(context.database, userId, query.maxRevision),
  }));
  router.registerEndpoint(getProfileEndpoint, ({ userId }) =>
    getRecord(context, 'profiles', userId, userId),
  );
  router.registerEndpoint(getSessionEndpoint, ({ userId, params }) =>
    getRecord(context, 'sessions', userId, params.id),
  );
}
