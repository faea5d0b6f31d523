import type { ServerFeature } from '../../feature';
import { registerSyncRoutes } from './routes';
import { exportRecords } from './service';

export const syncFeature: ServerFeature = {
  registerRoutes: registerSyncRoutes,
  exportUserData: exportRecords,
};
