import type { HapticEffect } from '@/services/haptics';

export function createFakeHaptics() {
  const playedEffects: HapticEffect[] = [];
  return {
    play: (effect: HapticEffect) => void playedEffects.push(effect),
    getPlayedEffects: () => [...playedEffects],
  };
}
