export { FriendPickerSheet } from './friend-picker-sheet';
export { FriendsLink } from './friends-link';
export { useFriendList } from './queries';
