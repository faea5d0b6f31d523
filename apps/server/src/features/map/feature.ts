import { searchMarkersEndpoint } from '@fitness/domain/map';

import type { ServerFeature } from '../../feature';
import { rebuildAggregates } from './aggregates';
import { searchMarkers } from './service';

export const mapFeature: ServerFeature = {
  registerRoutes(router, context) {
    router.registerEndpoint(searchMarkersEndpoint, ({ userId, body }) =>
      searchMarkers(context, userId, body),
    );
  },
  jobs: [{ name: 'rebuild-marker-aggregates', schedule: '*/5 * * * *', run: rebuildAggregates }],
};
