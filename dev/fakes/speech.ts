import type { Speech } from '@/services/speech';

/** Records text instead of speaking it. Each utterance ends immediately. */
export function createFakeSpeech() {
  const spokenTexts: string[] = [];

  const speech: Speech = {
    async speak(text) {
      spokenTexts.push(text);
    },
    stop: () => undefined,
  };

  return { ...speech, getSpokenTexts: () => [...spokenTexts] };
}
