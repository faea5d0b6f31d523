export { FriendPickerSheet } from './friend-picker-sheet';
export { FriendRequestsLink, FriendsLink } from './friends-link';
export { useFriendList } from './queries';
