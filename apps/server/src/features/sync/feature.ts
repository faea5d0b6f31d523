import type { ServerFeature } from '../../feature';
import { registerSyncRoutes } from './routes';

export const syncFeature: ServerFeature = {
  registerRoutes: registerSyncRoutes,
};
