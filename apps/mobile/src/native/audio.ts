import { synthesizeSound, type SoundName } from '@fitness/domain/sounds';
import { Platform } from 'react-native';
import type { AudioBuffer, AudioContext } from 'react-native-audio-api';

import type { Audio } from '@/services/audio';
import { createEmitter } from '@/utilities/emitter';
import { activateAudioSession, type AudioLibrary } from './audio-session';

export function createNativeAudio(): Audio {
  const buffers = new Map<SoundName, AudioBuffer>();
  const interruptions = createEmitter();
  let context: AudioContext | null = null;
  let isActive = false;

  function createContext({ AudioContext, AudioManager }: AudioLibrary): AudioContext {
    // On Android, observing interruptions requests the audio focus, which stops the user's music.
    if (Platform.OS === 'ios') {
      AudioManager.observeAudioInterruptions(true);
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') interruptions.emit();
        else if (isActive) void activateAudio();
      });
    }
    return new AudioContext();
  }

  async function activateAudio(): Promise<void> {
    isActive = true;
    try {
      const audioLibrary = await activateAudioSession();
      context ??= createContext(audioLibrary);
      if (isActive) await context.resume();
    } catch (error) {
      // iOS rejects the audio session during a phone call. The workout continues without sound.
      console.warn('Audio activation failed', error);
    }
  }

  function getBuffer(activeContext: AudioContext, soundName: SoundName): AudioBuffer {
    let buffer = buffers.get(soundName);
    if (!buffer) {
      const samples = synthesizeSound(soundName, activeContext.sampleRate);
      buffer = activeContext.createBuffer(1, samples.length, activeContext.sampleRate);
      buffer.copyToChannel(samples, 0);
      buffers.set(soundName, buffer);
    }
    return buffer;
  }

  return {
    activate: activateAudio,
    deactivate() {
      isActive = false;
      context?.suspend().catch((error: unknown) => console.warn('Audio suspension failed', error));
    },
    getCurrentTimeSec: () => context?.currentTime ?? 0,
    playSound(soundName, startTimeSec = 0) {
      if (context?.state !== 'running') return () => undefined;
      const source = context.createBufferSource();
      source.buffer = getBuffer(context, soundName);
      source.connect(context.destination);
      source.start(startTimeSec);
      return () => source.stop();
    },
    subscribeToInterruptions: interruptions.subscribe,
  };
}
