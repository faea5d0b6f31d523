import type { SoundName } from '@fitness/domain/sounds';

import type { Audio } from '@/services/audio';

interface PlayedSound {
  soundName: SoundName;
  startTimeSec: number;
}

/** Records sounds instead of playing them. Its clock is `Date.now()`. */
export function createFakeAudio() {
  const sounds = new Set<PlayedSound>();
  const interruptionListeners = new Set<() => void>();
  const getCurrentTimeSec = () => Date.now() / 1000;
  let isActive = false;

  const audio: Audio = {
    async activate() {
      isActive = true;
    },
    deactivate() {
      isActive = false;
    },
    getCurrentTimeSec,
    playSound(soundName, startTimeSec = getCurrentTimeSec()) {
      const sound = { soundName, startTimeSec };
      if (isActive) sounds.add(sound);
      return () => {
        if (startTimeSec > getCurrentTimeSec()) sounds.delete(sound);
      };
    },
    subscribeToInterruptions(listener) {
      interruptionListeners.add(listener);
      return () => interruptionListeners.delete(listener);
    },
  };

  return {
    ...audio,
    /** Returns the sounds that have played or are scheduled, in the order of the calls. */
    getSoundNames: () => [...sounds].map((sound) => sound.soundName),
    /** Simulates an incoming phone call. */
    emitInterruption: () => interruptionListeners.forEach((listener) => listener()),
  };
}
