import type { GameMode } from '../sessions/session';
import { computeDistance, computeMidpoint, type Point, type Segment } from './plane-geometry';

export type LimbKind = 'hand' | 'foot';

/** A joint is null while it is not visible. */
export interface Limb {
  /** Shoulder or hip. */
  root: Point | null;
  /** Elbow or knee. */
  middle: Point | null;
  /** Wrist or ankle. */
  end: Point | null;
  /** Index finger or toe. */
  tip: Point | null;
}

export interface Player {
  head: Point | null;
  /** The left and the right limb of each kind. */
  limbs: Record<LimbKind, readonly [Limb, Limb]>;
}

export interface Torso {
  shoulderCenter: Point;
  hipCenter: Point;
  /** The unit of every distance in the game, so that it is the same at any distance. */
  length: number;
}

type GameFraming = 'ok' | 'step-into-view' | 'feet-out-of-view';

/** Returns null unless both shoulders and both hips are visible. */
export function findTorso({ limbs }: Player): Torso | null {
  const [leftShoulder, rightShoulder] = limbs.hand.map((limb) => limb.root);
  const [leftHip, rightHip] = limbs.foot.map((limb) => limb.root);
  if (!leftShoulder || !rightShoulder || !leftHip || !rightHip) return null;
  const shoulderCenter = computeMidpoint(leftShoulder, rightShoulder);
  const hipCenter = computeMidpoint(leftHip, rightHip);
  return { shoulderCenter, hipCenter, length: computeDistance(shoulderCenter, hipCenter) };
}

/** Returns the visible parts of the body as line segments. */
export function listBodySegments({ head, limbs }: Player, torso: Torso): Segment[] {
  const chains = [
    [head, torso.shoulderCenter, torso.hipCenter],
    [limbs.hand[0].root, limbs.foot[0].root],
    [limbs.hand[1].root, limbs.foot[1].root],
    ...[...limbs.hand, ...limbs.foot].map((limb) => [limb.root, limb.middle, limb.end, limb.tip]),
  ];
  return chains.flatMap((chain) => {
    const joints = chain.filter((joint) => joint !== null);
    return joints.map((joint, index): Segment => [joints[index - 1] ?? joint, joint]);
  });
}

export function checkGameFraming(player: Player, gameMode: GameMode): GameFraming {
  if (findTorso(player) === null) return 'step-into-view';
  const hasFoot = player.limbs.foot.some((limb) => limb.end !== null);
  return gameMode === 'full-body' && !hasFoot ? 'feet-out-of-view' : 'ok';
}
