import type { ServerFeature } from '../../feature';
import { registerEventsRoutes } from './routes';

export const eventsFeature: ServerFeature = { registerRoutes: registerEventsRoutes };
