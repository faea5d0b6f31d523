import type { ServerFeature } from '../../feature';
import { listJoinedEvents, listOrganisedEvents } from './repository';
import { registerEventsRoutes } from './routes';
import { cancelEventsOfOrganiser } from './service';

export const eventsFeature: ServerFeature = {
  registerRoutes: registerEventsRoutes,
  exportUserData: async ({ database }, userId) => ({
    organisedEvents: await listOrganisedEvents(database, userId),
    joinedEvents: await listJoinedEvents(database, userId),
  }),
  prepareUserDeletion: cancelEventsOfOrganiser,
};
