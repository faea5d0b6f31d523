export {
  isBlockedBetween,
  selectDisplayName,
  selectFriendIds,
  type UserIdOperand,
} from './expressions';
export { listFriendIds } from './repository';
