import type { ServerFeature } from '../../feature';
import { registerSyncRoutes } from './routes';

/** Creates the feature that syncs a user's records and reports their changes to `features`. */
export function createSyncFeature(features: readonly ServerFeature[]): ServerFeature {
  return { registerRoutes: (router, context) => registerSyncRoutes(router, context, features) };
}
