import { checkGameFraming, type Player } from '@fitness/domain/bubble';
import type { GameMode } from '@fitness/domain/sessions';
import { createFramingDebouncer, type FramingStatus } from '@fitness/pose/counting';
import { useState } from 'react';

/** `framing` is null until the first frame has arrived. */
export function useGameFraming(gameMode: GameMode) {
  const [framing, setFraming] = useState<FramingStatus | null>(null);
  const [debounceFraming] = useState(createFramingDebouncer);

  function updateFraming(player: Player, timestampMs: number): void {
    const nextFraming = debounceFraming(checkGameFraming(player, gameMode), timestampMs);
    if (nextFraming !== framing) setFraming(nextFraming);
  }

  return { framing, updateFraming };
}
