import {
  acceptFriendshipEndpoint,
  blockUserEndpoint,
  deleteFriendshipEndpoint,
  listFriendsEndpoint,
  requestFriendshipEndpoint,
  unblockUserEndpoint,
} from '@fitness/domain/friends';

import type { ServerContext } from '../../context';
import type { Router } from '../../http/router';
import { deleteBlock, deleteFriendship } from './repository';
import { acceptFriendship, blockUser, listFriends, requestFriendship } from './service';

export function registerFriendsRoutes(router: Router, context: ServerContext): void {
  router.registerEndpoint(listFriendsEndpoint, ({ userId }) => listFriends(context, userId));

  router.registerEndpoint(requestFriendshipEndpoint, ({ userId, body }) =>
    requestFriendship(context, userId, body.friendCode),
  );

  router.registerEndpoint(acceptFriendshipEndpoint, async ({ userId, params }) => {
    await acceptFriendship(context, userId, params.id);
    return {};
  });

  router.registerEndpoint(deleteFriendshipEndpoint, async ({ userId, params }) => {
    await deleteFriendship(context.database, [userId, params.id]);
    return {};
  });

  router.registerEndpoint(blockUserEndpoint, async ({ userId, params }) => {
    await blockUser(context, userId, params.id);
    return {};
  });

  router.registerEndpoint(unblockUserEndpoint, async ({ userId, params }) => {
    await deleteBlock(context.database, userId, params.id);
    return {};
  });
}
