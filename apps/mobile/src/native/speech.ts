import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '@/services/speech';
import { activateAudioSession, type AudioLibrary } from './audio-session';

// The app's text is English whatever the phone's locale is.
const LANGUAGE = 'en';

/** Bounds how long music stays ducked if the engine never reports the end of an utterance. */
const UTTERANCE_TIMEOUT_MS = 30_000;

function playUtterance(text: string, isMusicDucked: boolean): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    const onEnd = () => resolve();
    timer = setTimeout(onEnd, UTTERANCE_TIMEOUT_MS);
    ExpoSpeech.speak(text, {
      language: LANGUAGE,
      // iOS ducks music under a session of its own. Ending a duck in the app's session requires
      // its deactivation, which would stop the metronome.
      useApplicationAudioSession: !isMusicDucked,
      onDone: onEnd,
      onStopped: onEnd,
      onError: reject,
    });
  }).finally(() => clearTimeout(timer));
}

export function createNativeSpeech(): Speech {
  let initialization: Promise<unknown> | null = null;
  let latestUtteranceId = 0;
  let duckingUtteranceCount = 0;

  /** Android ducks music while the app holds this audio focus. Utterances can overlap in time. */
  async function holdAudioFocus({ AudioManager }: AudioLibrary, play: () => Promise<void>) {
    duckingUtteranceCount += 1;
    if (duckingUtteranceCount === 1) AudioManager.observeAudioInterruptions('gainTransientMayDuck');
    try {
      await play();
    } finally {
      duckingUtteranceCount -= 1;
      if (duckingUtteranceCount === 0) AudioManager.observeAudioInterruptions(false);
    }
  }

  async function speakText(text: string, isMusicDucked: boolean): Promise<void> {
    const utteranceId = (latestUtteranceId += 1);
    // Android queues utterances until its engine has started, and `stop()` leaves that queue
    // intact. The list of voices resolves once the engine has started.
    initialization ??= ExpoSpeech.getAvailableVoicesAsync().catch(() => null);
    const [audioLibrary] = await Promise.all([activateAudioSession(), initialization]);

    async function replaceUtterance(): Promise<void> {
      if (utteranceId === latestUtteranceId) await ExpoSpeech.stop();
      if (utteranceId === latestUtteranceId) await playUtterance(text, isMusicDucked);
    }
    if (isMusicDucked && Platform.OS === 'android')
      await holdAudioFocus(audioLibrary, replaceUtterance);
    else await replaceUtterance();
  }

  const logFailure = (error: unknown) => console.warn('Speech synthesis failed', error);

  return {
    speak: (text, { isMusicDucked = true } = {}) =>
      speakText(text, isMusicDucked).catch(logFailure),
    stop() {
      latestUtteranceId += 1;
      ExpoSpeech.stop().catch(logFailure);
    },
  };
}
