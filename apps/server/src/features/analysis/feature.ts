import { createAnalysisEndpoint } from '@fitness/domain/analysis';

import type { ServerFeature } from '../../feature';
import { listUsage } from './repository';
import { createAnalysis } from './service';

export const analysisFeature: ServerFeature = {
  registerRoutes(router, context) {
    router.registerEndpoint(createAnalysisEndpoint, ({ userId, body }) =>
      createAnalysis(context, userId, body),
    );
  },
  exportUserData: async ({ database }, userId) => ({
    analysisUsage: await listUsage(database, userId),
  }),
};
