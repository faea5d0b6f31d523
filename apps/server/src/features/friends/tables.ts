export interface FriendsTables {}
