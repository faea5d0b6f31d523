import type { Friendship } from '@fitness/domain/friends';

export interface FriendsTables {
  /** At most one row for a pair of users. */
  friendships: Friendship & { createdAt: Date };
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
}
