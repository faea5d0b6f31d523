import { reportPresenceEndpoint } from '@fitness/domain/presence';

import type { ServerFeature } from '../../feature';
import { deleteExpiredPresence, reportPresence } from './service';

// There is nothing to export or to delete with an account: no row names a user.
export const presenceFeature: ServerFeature = {
  registerRoutes(router, context) {
    router.registerEndpoint(reportPresenceEndpoint, async ({ userId, body }) => {
      await reportPresence(context, userId, body);
      return {};
    });
  },
  jobs: [{ name: 'delete-expired-presence', schedule: '10 * * * *', run: deleteExpiredPresence }],
};
