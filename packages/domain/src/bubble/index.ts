export { advanceField, type Bubble, createField, listBubbles } from './field';
export type { PlayArea } from './placement';
export { checkGameFraming, type Limb, type Player } from './player';
export {
  createRound,
  createRoundSession,
  getRemainingSec,
  reduceRound,
  restoreRound,
  ROUND_DURATION_MS,
  type Round,
  type RoundAction,
} from './round';
