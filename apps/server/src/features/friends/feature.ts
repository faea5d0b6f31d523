import type { ServerFeature } from '../../feature';
import { registerFriendsRoutes } from './routes';

export const friendsFeature: ServerFeature = { registerRoutes: registerFriendsRoutes };
