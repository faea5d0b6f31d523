import type { ServerFeature } from '../../feature';
import { registerWorkoutsRoutes } from './routes';

export const workoutsFeature: ServerFeature = { registerRoutes: registerWorkoutsRoutes };
