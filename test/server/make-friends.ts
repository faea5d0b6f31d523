import { acceptFriendshipEndpoint, requestFriendshipEndpoint } from '@fitness/domain/friends';

import type { TestUser } from './test-user';

export async function makeFriends(requester: TestUser, recipient: TestUser): Promise<void> {
  await requester.call(requestFriendshipEndpoint, { body: { friendCode: recipient.friendCode } });
  await recipient.call(acceptFriendshipEndpoint, { params: { id: requester.id } });
}
