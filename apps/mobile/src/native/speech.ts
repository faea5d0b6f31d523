import * as ExpoSpeech from 'expo-speech';

import type { Speech } from '@/services/speech';
import { activateAudioSession } from './audio-session';

// The app's text is English whatever the phone's locale is.
const LANGUAGE = 'en';

export function createNativeSpeech(): Speech {
  let initialization: Promise<unknown> | null = null;
  let latestUtteranceId = 0;

  async function speakText(text: string): Promise<void> {
    const utteranceId = (latestUtteranceId += 1);
    // Android queues utterances until its engine has started, and `stop()` leaves that queue
    // intact. The list of voices resolves once the engine has started.
    initialization ??= ExpoSpeech.getAvailableVoicesAsync().catch(() => null);
    await Promise.all([initialization, activateAudioSession()]);
    if (utteranceId === latestUtteranceId) await ExpoSpeech.stop();
    if (utteranceId !== latestUtteranceId) return;

    await new Promise<void>((resolve, reject) => {
      const onEnd = () => resolve();
      ExpoSpeech.speak(text, {
        language: LANGUAGE,
        onDone: onEnd,
        onStopped: onEnd,
        onError: reject,
      });
    });
  }

  const logFailure = (error: unknown) => console.warn('Speech synthesis failed', error);

  return {
    speak: (text) => speakText(text).catch(logFailure),
    stop() {
      latestUtteranceId += 1;
      ExpoSpeech.stop().catch(logFailure);
    },
  };
}
