import type { Endpoint, EndpointInput } from '@fitness/domain/api';
import { acceptFriendshipEndpoint, requestFriendshipEndpoint } from '@fitness/domain/friends';

import type { ApiUser } from '../../dev/server/api-user';

type Caller = Pick<ApiUser, 'id' | 'friendCode'> & {
  call<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
  ): Promise<unknown>;
};

export async function makeFriends(requester: Caller, recipient: Caller): Promise<void> {
  await requester.call(requestFriendshipEndpoint, { body: { friendCode: recipient.friendCode } });
  await recipient.call(acceptFriendshipEndpoint, { params: { id: requester.id } });
}
