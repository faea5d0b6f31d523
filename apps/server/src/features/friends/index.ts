export {
  DEFAULT_DISPLAY_NAME,
  isBlockedBetween,
  selectDisplayName,
  selectFriendIds,
  type UserIdOperand,
} from './expressions';
