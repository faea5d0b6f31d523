import type { ServerFeature } from '../../feature';
import { registerMapRoutes } from './routes';

export const mapFeature: ServerFeature = { registerRoutes: registerMapRoutes };
