import type { ServerFeature } from '../../feature';
import { listBlockedUsers, listFriendships } from './repository';
import { registerFriendsRoutes } from './routes';

export const friendsFeature: ServerFeature = {
  registerRoutes: registerFriendsRoutes,
  exportUserData: async ({ database }, userId) => ({
    friendships: await listFriendships(database, userId),
    blockedUsers: await listBlockedUsers(database, userId),
  }),
};
