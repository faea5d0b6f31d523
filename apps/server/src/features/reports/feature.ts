import { reportContentEndpoint } from '@fitness/domain/reports';

import type { ServerFeature } from '../../feature';
import { listHiddenContent, listOwnSuspensions, listReportsByReporter } from './repository';
import { reportContent } from './service';
import { hideContentIfSuspended } from './suspension';

export const reportsFeature: ServerFeature = {
  registerRoutes(router, context) {
    router.registerEndpoint(reportContentEndpoint, async ({ userId, body }) => {
      await reportContent(context, userId, body);
      return {};
    });
  },
  exportUserData: async ({ database }, userId) => ({
    reports: await listReportsByReporter(database, userId),
    hiddenContent: await listHiddenContent(database, userId),
    suspensions: await listOwnSuspensions(database, userId),
  }),
  prepareUserDeletion: hideContentIfSuspended,
};
