import { clampToRange } from '../common/numbers';
import type { NumberRange } from '../common/schemas';
import { computeDistance, computeDistanceToSegment, type Point } from './plane-geometry';
import { type LimbKind, listBodySegments, type Player, type Torso } from './player';

/** Lengths are in torso lengths. */
const RADIUS = 0.3;
const BODY_CLEARANCE = 0.2;
/** The angle is measured outward from straight down, at the shoulder or the hip. */
const REACH: Record<LimbKind, { distance: NumberRange; angleDeg: NumberRange }> = {
  hand: { distance: { min: 0.8, max: 1.25 }, angleDeg: { min: 35, max: 175 } },
  foot: { distance: { min: 1.3, max: 1.7 }, angleDeg: { min: 20, max: 55 } },
};
const MAX_ATTEMPT_COUNT = 12;

export interface Circle {
  center: Point;
  radius: number;
}

/** The part of the camera view that no control covers. */
export interface PlayArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Scene {
  player: Player;
  torso: Torso;
  area: PlayArea;
  bubbles: readonly Circle[];
}

/** Returns a number from 0 up to 1. */
export type RandomSource = () => number;

function sampleRange({ min, max }: NumberRange, getRandom: RandomSource): number {
  return min + getRandom() * (max - min);
}

function sampleCircle(kind: LimbKind, scene: Scene, getRandom: RandomSource): Circle | null {
  const { player, torso, area } = scene;
  const { root, end } = player.limbs[kind][getRandom() < 0.5 ? 0 : 1];
  // A hand often leaves the view for a moment; a foot that is out of view stays there.
  if (root === null || (kind === 'foot' && end === null)) return null;

  const torsoCenter = kind === 'hand' ? torso.shoulderCenter : torso.hipCenter;
  const outwardSign = root.x < torsoCenter.x ? -1 : 1;
  const distance = sampleRange(REACH[kind].distance, getRandom) * torso.length;
  const angle = (sampleRange(REACH[kind].angleDeg, getRandom) * Math.PI) / 180;
  // A portrait view is narrower than an arm span, so a bubble beyond its edge is moved inside.
  const radius = RADIUS * torso.length;
  const x = root.x + outwardSign * distance * Math.sin(angle);
  const y = root.y + distance * Math.cos(angle);
  const center = {
    x: clampToRange(x, { min: area.left + radius, max: area.right - radius }),
    y: clampToRange(y, { min: area.top + radius, max: area.bottom - radius }),
  };
  const isInReach = computeDistance(root, center) <= REACH[kind].distance.max * torso.length;
  return isInReach ? { center, radius } : null;
}

function isFree({ center, radius }: Circle, { player, torso, bubbles }: Scene): boolean {
  const minBodyDistance = radius + BODY_CLEARANCE * torso.length;
  return (
    bubbles.every((bubble) => computeDistance(center, bubble.center) > radius + bubble.radius) &&
    listBodySegments(player, torso).every(
      (segment) => computeDistanceToSegment(center, segment) > minBodyDistance,
    )
  );
}

/** Returns a circle within reach that touches neither the body nor a bubble, if one is found. */
export function findPlacement(
  kind: LimbKind,
  scene: Scene,
  getRandom: RandomSource,
): Circle | null {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const circle = sampleCircle(kind, scene, getRandom);
    if (circle !== null && isFree(circle, scene)) return circle;
  }
  return null;
}
