import {
  advanceField,
  type Bubble,
  createField,
  listBubbles,
  type Player,
} from '@fitness/domain/bubble';
import type { GameMode } from '@fitness/domain/sessions';
import { useRef, useState } from 'react';

import { usePlayArea } from './use-play-area';

/** Older bursts have faded by the time that this many more bubbles have popped. */
const MAX_BURST_COUNT = 4;

/** Runs the bubbles from camera frames. A frame causes a render only if it changes them. */
export function useBubbleField(gameMode: GameMode) {
  const area = usePlayArea();
  const fieldRef = useRef(createField(gameMode));
  const [bubbles, setBubbles] = useState<Bubble[]>([]);
  const [poppedBubbles, setPoppedBubbles] = useState<Bubble[]>([]);

  /** Returns how many bubbles the player popped. */
  function updateField(player: Player, timestampMs: number): number {
    const previousField = fieldRef.current;
    const result = advanceField(previousField, { timestampMs, player, area }, Math.random);
    fieldRef.current = result.field;
    if (
      result.field.slots.some(({ bubble }, index) => bubble !== previousField.slots[index]?.bubble)
    ) {
      setBubbles(listBubbles(result.field));
    }
    if (result.poppedBubbles.length > 0) {
      setPoppedBubbles((previous) =>
        [...previous, ...result.poppedBubbles].slice(-MAX_BURST_COUNT),
      );
    }
    return result.poppedBubbles.length;
  }

  function clearField(): void {
    fieldRef.current = createField(gameMode);
    setBubbles([]);
    setPoppedBubbles([]);
  }

  return { bubbles, poppedBubbles, updateField, clearField };
}
