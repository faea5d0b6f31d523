import type { ServerFeature } from '../../feature';
import { deleteExpiredRateLimitWindows } from '../../security/rate-limits';
import { deleteExpiredCredentials } from './repository';
import { registerAuthRoutes } from './routes';

export const authFeature: ServerFeature = {
  registerRoutes: registerAuthRoutes,
  jobs: [
    {
      name: 'delete-expired-credentials',
      schedule: '17 * * * *',
      run: ({ database, clock }) => deleteExpiredCredentials(database, clock.now()),
    },
    {
      name: 'delete-expired-rate-limit-windows',
      schedule: '*/15 * * * *',
      run: deleteExpiredRateLimitWindows,
    },
  ],
};
