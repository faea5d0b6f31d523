import { useMutation, useQuery } from '@tanstack/react-query';

import {
  acceptFriendshipEndpoint,
  deleteFriendshipEndpoint,
  type FriendErrorCode,
  listFriendsEndpoint,
  requestFriendshipEndpoint,
  unblockUserEndpoint,
} from '@fitness/domain/friends';

import { useAccount } from '@/data/account/account-context';
import { getErrorMessage } from '@/ui/error-message';

const FRIENDS_QUERY_KEY = ['friends'];

const ERROR_TEXTS: Record<Exclude<FriendErrorCode, 'block_limit_reached'>, string> = {
  own_friend_code: 'That is your own code. Ask your friend for theirs.',
  unknown_friend_code: 'Nobody has that code. Check it and try again.',
  already_friends: 'You are already friends.',
  already_requested: 'You have already sent them a request.',
  user_blocked: 'You blocked this person. Unblock them first.',
  friendship_limit_reached: 'One of you has reached the limit of friends.',
};

const ENDPOINTS_BY_ACTION = {
  accept: acceptFriendshipEndpoint,
  remove: deleteFriendshipEndpoint,
  unblock: unblockUserEndpoint,
};

export type FriendAction = keyof typeof ENDPOINTS_BY_ACTION;

export function getFriendErrorText(error: unknown): string {
  return getErrorMessage(error, ERROR_TEXTS);
}

export function useFriendList(options: { refetchInterval?: number } = {}) {
  const { api } = useAccount();
  return useQuery({
    queryKey: FRIENDS_QUERY_KEY,
    queryFn: () => api.call(listFriendsEndpoint, {}),
    staleTime: 0,
    meta: { isPersisted: true },
    ...options,
  });
}

export function useRequestFriendship() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (friendCode: string) =>
      api.call(requestFriendshipEndpoint, { body: { friendCode } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FRIENDS_QUERY_KEY }),
  });
}

export function useFriendAction(userId: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (action: FriendAction) =>
      api.call(ENDPOINTS_BY_ACTION[action], { params: { id: userId } }),
    // Friendships and blocks decide what every list of shared content holds.
    onSettled: () => queryClient.invalidateQueries(),
  });
}
