import type { ServerFeature } from '../../feature';
import { registerPresenceRoutes } from './routes';

export const presenceFeature: ServerFeature = { registerRoutes: registerPresenceRoutes };
