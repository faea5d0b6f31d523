import type { ServerFeature } from '../../feature';
import { registerCompetitionsRoutes } from './routes';

export const competitionsFeature: ServerFeature = { registerRoutes: registerCompetitionsRoutes };
