export interface SpeechOptions {
  /** Lowers other apps' music during the utterance. Defaults to true. */
  isMusicDucked?: boolean;
}

/** Text to speech that never queues. It mixes with music and works behind a locked screen. */
export interface Speech {
  /**
   * Replaces the current utterance with `text`. Resolves when `text` has been spoken, has been
   * replaced or has failed, and never rejects.
   */
  speak(text: string, options?: SpeechOptions): Promise<void>;
  stop(): void;
}
