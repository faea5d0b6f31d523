export { FriendPickerSheet } from './friend-picker-sheet';
export { useFriendList } from './queries';
