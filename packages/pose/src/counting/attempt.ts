import type { Cycle } from './cycle-detector';
import type { SideSelection } from './observation';
import type { Rep } from './types';

/** A cycle that is not another view of a counted rep. */
export interface Attempt {
  cycle: Cycle;
  /** The side whose signal the cycle is from. */
  side: SideSelection;
  /** Null if the cycle was too short or in another posture. */
  rep: Rep | null;
}
