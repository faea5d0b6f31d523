import type { GameMode } from '../sessions/session';
import { type Circle, findPlacement, type PlayArea, type RandomSource } from './placement';
import { computeDistance, computeDistanceToSegment, type Segment } from './plane-geometry';
import { findTorso, type LimbKind, type Player, type Torso } from './player';

/** Each slot holds one bubble at a time. */
const SLOT_KINDS: Record<GameMode, readonly LimbKind[]> = {
  hands: ['hand', 'hand', 'hand'],
  'full-body': ['hand', 'hand', 'foot'],
};
/** An unpopped bubble is replaced, because the player may have moved away from it. */
const LIFETIME_MS = 4000;
const RESPAWN_DELAY_MS = 600;
/** A keypoint's path between two frames is unknown after a longer gap. */
const MAX_SWEEP_INTERVAL_MS = 250;
/** In torso lengths. A longer path means that the model confused left and right. */
const MAX_SWEEP_LENGTH = 2.5;

export interface Bubble extends Circle {
  id: number;
  kind: LimbKind;
}

interface Slot {
  kind: LimbKind;
  bubble: Bubble | null;
  /** When the bubble expires, or when an empty slot may be filled. */
  deadlineMs: number;
}

interface GameFrame {
  timestampMs: number;
  player: Player;
  area: PlayArea;
}

export interface Field {
  slots: readonly Slot[];
  nextBubbleId: number;
  previousFrame: GameFrame | null;
}

function createEmptySlot(kind: LimbKind): Slot {
  return { kind, bubble: null, deadlineMs: -Infinity };
}

export function createField(gameMode: GameMode): Field {
  return { slots: SLOT_KINDS[gameMode].map(createEmptySlot), nextBubbleId: 0, previousFrame: null };
}

export function listBubbles({ slots }: Pick<Field, 'slots'>): Bubble[] {
  return slots.flatMap((slot) => slot.bubble ?? []);
}

/** Returns the path of each visible keypoint of `kind` since the previous frame. */
function listSweeps(kind: LimbKind, field: Field, frame: GameFrame, torso: Torso): Segment[] {
  const { previousFrame } = field;
  const isConsecutive =
    previousFrame !== null &&
    frame.timestampMs - previousFrame.timestampMs <= MAX_SWEEP_INTERVAL_MS;

  return frame.player.limbs[kind].flatMap((limb, sideIndex) =>
    (['end', 'tip'] as const).flatMap((joint): Segment[] => {
      const end = limb[joint];
      if (end === null) return [];
      const start = isConsecutive ? previousFrame.player.limbs[kind][sideIndex]?.[joint] : null;
      const isTracked = start && computeDistance(start, end) <= MAX_SWEEP_LENGTH * torso.length;
      return [[isTracked ? start : end, end]];
    }),
  );
}

/** Pops the bubbles that a keypoint touched, removes expired ones and fills the empty slots. */
export function advanceField(
  field: Field,
  frame: GameFrame,
  getRandom: RandomSource,
): { field: Field; poppedBubbles: Bubble[] } {
  const { timestampMs, player, area } = frame;
  const torso = findTorso(player);
  if (torso === null) return { field: { ...field, previousFrame: null }, poppedBubbles: [] };

  // Positions from before the phone was rotated mean nothing in the new view.
  if (field.previousFrame !== null && field.previousFrame.area.right !== area.right) {
    const emptySlots = field.slots.map(({ kind }) => createEmptySlot(kind));
    return { field: { ...field, slots: emptySlots, previousFrame: null }, poppedBubbles: [] };
  }

  const slots = [...field.slots];
  const poppedBubbles: Bubble[] = [];
  let { nextBubbleId } = field;
  field.slots.forEach(({ kind, bubble, deadlineMs }, index) => {
    const isPopped =
      bubble !== null &&
      listSweeps(kind, field, frame, torso).some(
        (sweep) => computeDistanceToSegment(bubble.center, sweep) <= bubble.radius,
      );
    if (isPopped) {
      poppedBubbles.push(bubble);
      slots[index] = { kind, bubble: null, deadlineMs: timestampMs + RESPAWN_DELAY_MS };
    } else if (timestampMs >= deadlineMs) {
      const scene = { player, torso, area, bubbles: listBubbles({ slots }) };
      const circle = findPlacement(kind, scene, getRandom);
      const newBubble = circle && { ...circle, kind, id: nextBubbleId++ };
      slots[index] = {
        kind,
        bubble: newBubble,
        deadlineMs: timestampMs + (circle ? LIFETIME_MS : 0),
      };
    }
  });
  return { field: { slots, nextBubbleId, previousFrame: frame }, poppedBubbles };
}
