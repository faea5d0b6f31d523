import { checkGameFraming, type GameFraming, type Player } from '@fitness/domain/bubble';
import type { GameMode } from '@fitness/domain/sessions';
import { useRef, useState } from 'react';

/** A hand that passes in front of a hip hides it for a few frames, which needs no instruction. */
const DEBOUNCE_MS = 500;

/** `framing` is null until the first frames have arrived. */
export function useGameFraming(gameMode: GameMode) {
  const [framing, setFraming] = useState<GameFraming | null>(null);
  const candidateRef = useRef({ framing, sinceMs: 0 });

  function updateFraming(player: Player, timestampMs: number): void {
    const frameFraming = checkGameFraming(player, gameMode);
    if (frameFraming !== candidateRef.current.framing) {
      candidateRef.current = { framing: frameFraming, sinceMs: timestampMs };
    }
    const isStable = timestampMs - candidateRef.current.sinceMs >= DEBOUNCE_MS;
    if (isStable && frameFraming !== framing) setFraming(frameFraming);
  }

  return { framing, updateFraming };
}
