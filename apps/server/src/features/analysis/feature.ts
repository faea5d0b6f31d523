import type { ServerFeature } from '../../feature';
import { registerAnalysisRoutes } from './routes';

export const analysisFeature: ServerFeature = { registerRoutes: registerAnalysisRoutes };
