export { advanceField, type Bubble, createField, listBubbles } from './field';
export type { PlayArea } from './placement';
export { checkGameFraming, type GameFraming, type Limb, type Player } from './player';
export {
  createRound,
  createRoundSession,
  findBestScore,
  getRemainingSec,
  reduceRound,
  restoreRound,
  type Round,
  type RoundAction,
} from './round';
