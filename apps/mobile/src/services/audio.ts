import type { SoundName } from '@fitness/domain/sounds';

/** Plays short sounds on the audio hardware's clock, mixed with other apps' music. */
export interface Audio {
  /** Starts the audio clock. Sounds that are played before it resolves are dropped. */
  activate(): Promise<void>;
  /** Stops the audio clock, which saves power. */
  deactivate(): void;
  /** Returns the audio clock's time. It stands still while the audio is inactive. */
  getCurrentTimeSec(): number;
  /**
   * Plays a sound at `startTimeSec` on the audio clock, or immediately. Returns a function that
   * cancels it.
   */
  playSound(soundName: SoundName, startTimeSec?: number): () => void;
  /** Calls `listener` when a phone call or an alarm takes the audio. Returns the unsubscriber. */
  subscribeToInterruptions(listener: () => void): () => void;
}
