import type { ServerFeature } from '../../feature';
import { registerTilesRoutes } from './routes';

export const tilesFeature: ServerFeature = { registerRoutes: registerTilesRoutes };
