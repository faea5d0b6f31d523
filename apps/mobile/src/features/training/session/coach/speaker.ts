import type { Speech } from '@/services/speech';

const PRIORITIES = { count: 0, hint: 1, timer: 2, instruction: 3 };

/** Bounds how long an utterance can block others if the speech engine never reports its end. */
const UTTERANCE_TIMEOUT_MS = 8000;

export interface SpokenCue {
  text: string;
  kind: keyof typeof PRIORITIES;
}

/**
 * Creates a function that speaks a cue now or never. The cue replaces an utterance of the same or a
 * lower priority, and is dropped during one of a higher priority.
 */
export function createSpeaker(speech: Speech): (cue: SpokenCue) => void {
  let current: { priority: number; startTimeMs: number } | null = null;

  return (cue) => {
    const utterance = { priority: PRIORITIES[cue.kind], startTimeMs: performance.now() };
    const isBlocked =
      current !== null &&
      current.priority > utterance.priority &&
      utterance.startTimeMs - current.startTimeMs < UTTERANCE_TIMEOUT_MS;
    if (isBlocked) return;
    current = utterance;
    // Counts and countdowns recur every second or two, and would make the music's volume oscillate.
    const isMusicDucked = cue.kind === 'instruction' || cue.kind === 'hint';
    void speech.speak(cue.text, { isMusicDucked }).then(() => {
      if (current === utterance) current = null;
    });
  };
}
