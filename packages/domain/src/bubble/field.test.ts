import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { GameMode } from '../sessions/session';
import { advanceField, type Bubble, createField, type Field, listBubbles } from './field';
import { computeDistance, computeDistanceToSegment, type Point } from './plane-geometry';
import { checkGameFraming, type Limb, type LimbKind, type Player } from './player';

const AREA = { left: 0, top: 100, right: 400, bottom: 700 };
const HIDDEN_LIMB: Limb = { root: null, middle: null, end: null, tip: null };
const ARM_LENGTH = 125;
const LEG_LENGTH = 170;

function createHangingLimb(x: number, y: number, length: number): Limb {
  const [root, middle, end] = [0, 0.5, 1].map((fraction) => ({ x, y: y + fraction * length }));
  return { root: root!, middle: middle!, end: end!, tip: null };
}

/** Stands in the middle of `AREA` with a torso of length 100. */
const STANDING_PLAYER: Player = {
  head: { x: 200, y: 260 },
  limbs: {
    hand: [createHangingLimb(165, 300, ARM_LENGTH), createHangingLimb(235, 300, ARM_LENGTH)],
    foot: [createHangingLimb(180, 400, LEG_LENGTH), createHangingLimb(220, 400, LEG_LENGTH)],
  },
};

function moveLimbEnd(kind: LimbKind, end: Point | null): Player {
  const [left, right] = STANDING_PLAYER.limbs[kind];
  const limbs = { ...STANDING_PLAYER.limbs, [kind]: [{ ...left, end }, right] };
  return { ...STANDING_PLAYER, limbs };
}

function hideFeet(): Player {
  const [left, right] = STANDING_PLAYER.limbs.foot;
  const foot = [
    { ...left, end: null },
    { ...right, end: null },
  ] as const;
  return { ...STANDING_PLAYER, limbs: { ...STANDING_PLAYER.limbs, foot } };
}

function createRandom(seed: number) {
  const values = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 200 });
  let index = 0;
  return () => values[index++ % values.length]! / 1000;
}

function advanceTestField(field: Field, timestampMs: number, player: Player, seed = 1) {
  return advanceField(field, { timestampMs, player, area: AREA }, createRandom(seed));
}

function spawnBubbles(gameMode: GameMode, seed: number, player = STANDING_PLAYER): Bubble[] {
  return listBubbles(advanceTestField(createField(gameMode), 0, player, seed).field);
}

const HAND_BUBBLE: Bubble = { id: 0, kind: 'hand', center: { x: 80, y: 250 }, radius: 30 };
const FIELD_WITH_BUBBLE: Field = {
  slots: [{ kind: 'hand', bubble: HAND_BUBBLE, deadlineMs: 4000 }],
  nextBubbleId: 1,
  previousFrame: null,
};

function countPopsOfMove(from: Point | null, to: Point, intervalMs: number): number {
  const { field } = advanceTestField(FIELD_WITH_BUBBLE, 0, moveLimbEnd('hand', from));
  return advanceTestField(field, intervalMs, moveLimbEnd('hand', to)).poppedBubbles.length;
}

describe('popping', () => {
  it('pops a bubble that a hand enters', () => {
    const result = advanceTestField(FIELD_WITH_BUBBLE, 0, moveLimbEnd('hand', { x: 100, y: 250 }));
    expect(result.poppedBubbles).toEqual([HAND_BUBBLE]);
  });

  it('pops a bubble that a fast hand crosses between two frames', () => {
    expect(countPopsOfMove({ x: 80, y: 320 }, { x: 80, y: 180 }, 66)).toBe(1);
  });

  it('keeps a bubble that a hand passes by', () => {
    expect(countPopsOfMove({ x: 115, y: 320 }, { x: 115, y: 180 }, 66)).toBe(0);
  });

  it('assumes no path across a gap in the frames', () => {
    expect(countPopsOfMove({ x: 80, y: 320 }, { x: 80, y: 180 }, 500)).toBe(0);
  });

  it('assumes no path from a hand that was not visible', () => {
    expect(countPopsOfMove(null, { x: 80, y: 180 }, 66)).toBe(0);
  });

  it('assumes no path when a keypoint jumps across the body', () => {
    expect(countPopsOfMove({ x: 20, y: 250 }, { x: 380, y: 250 }, 66)).toBe(0);
  });

  it('keeps a hand bubble that a foot enters', () => {
    const result = advanceTestField(FIELD_WITH_BUBBLE, 0, moveLimbEnd('foot', HAND_BUBBLE.center));
    expect(result.poppedBubbles).toEqual([]);
  });

  it('pops a foot bubble that a foot enters', () => {
    const { field } = advanceTestField(createField('full-body'), 0, STANDING_PLAYER);
    const bubble = listBubbles(field).find(({ kind }) => kind === 'foot')!;
    expect(advanceTestField(field, 66, moveLimbEnd('foot', bubble.center)).poppedBubbles).toEqual([
      bubble,
    ]);
  });
});

describe('spawning', () => {
  const BUBBLES = Array.from({ length: 60 }, (_, seed) => spawnBubbles('full-body', seed)).flat();

  it('places each bubble within reach of a shoulder or a hip', () => {
    for (const { kind, center } of BUBBLES) {
      const distances = STANDING_PLAYER.limbs[kind].map(({ root }) =>
        computeDistance(root!, center),
      );
      expect(Math.min(...distances)).toBeLessThanOrEqual(kind === 'hand' ? ARM_LENGTH : LEG_LENGTH);
    }
  });

  it('places no bubble on a limb', () => {
    const { hand, foot } = STANDING_PLAYER.limbs;
    for (const { center, radius } of BUBBLES) {
      for (const { root, end } of [...hand, ...foot]) {
        expect(computeDistanceToSegment(center, [root!, end!])).toBeGreaterThan(radius);
      }
    }
  });

  it('places no bubble outside the play area', () => {
    const area = { ...AREA, left: 100, top: 250 };
    const frame = { timestampMs: 0, player: STANDING_PLAYER, area };
    const bubbles = listBubbles(advanceField(createField('hands'), frame, createRandom(1)).field);
    expect(bubbles).not.toEqual([]);
    for (const { center, radius } of bubbles) {
      expect(Math.min(center.x - area.left, center.y - area.top)).toBeGreaterThanOrEqual(radius);
    }
  });

  it('finds room for bubbles in a view that is narrower than the arm span', () => {
    const area = { left: 80, top: 230, right: 320, bottom: 700 };
    const frame = { timestampMs: 0, player: STANDING_PLAYER, area };
    const { field } = advanceField(createField('hands'), frame, createRandom(1));
    expect(listBubbles(field).length).toBeGreaterThanOrEqual(2);
  });

  it('offers only hand bubbles in the hands game', () => {
    expect(spawnBubbles('hands', 1).map(({ kind }) => kind)).toEqual(['hand', 'hand', 'hand']);
  });

  it('offers no foot bubble while the feet are out of view', () => {
    expect(spawnBubbles('full-body', 1, hideFeet()).map(({ kind }) => kind)).toEqual([
      'hand',
      'hand',
    ]);
  });

  it('refills a slot 600 ms after its bubble popped', () => {
    const { field } = advanceTestField(
      FIELD_WITH_BUBBLE,
      0,
      moveLimbEnd('hand', HAND_BUBBLE.center),
    );
    const countBubbles = (timestampMs: number) =>
      listBubbles(advanceTestField(field, timestampMs, STANDING_PLAYER).field).length;
    expect(countBubbles(599)).toBe(0);
    expect(countBubbles(600)).toBe(1);
  });

  it('removes the bubbles when the phone is rotated', () => {
    const { field } = advanceTestField(FIELD_WITH_BUBBLE, 0, STANDING_PLAYER);
    const frame = { timestampMs: 66, player: STANDING_PLAYER, area: { ...AREA, right: 700 } };
    expect(listBubbles(advanceField(field, frame, createRandom(1)).field)).toEqual([]);
  });

  it('replaces an expired bubble without a pop', () => {
    const { field, poppedBubbles } = advanceTestField(FIELD_WITH_BUBBLE, 4000, STANDING_PLAYER);
    expect(poppedBubbles).toEqual([]);
    expect(listBubbles(field).map(({ id }) => id)).toEqual([1]);
  });
});

describe('checkGameFraming', () => {
  it('asks a player without a visible torso to step into view', () => {
    const hiddenLimbs = [HIDDEN_LIMB, HIDDEN_LIMB] as const;
    const player = { head: null, limbs: { hand: hiddenLimbs, foot: hiddenLimbs } };
    expect(checkGameFraming(player, 'hands')).toBe('step-into-view');
  });

  it.each([
    ['hands', 'ok'],
    ['full-body', 'feet-out-of-view'],
  ] as const)('reports hidden feet in the %s game as %s', (gameMode, expected) => {
    expect(checkGameFraming(hideFeet(), gameMode)).toBe(expected);
  });
});
