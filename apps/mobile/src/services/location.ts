import type { Coordinates } from '@fitness/domain/common';
import type { LocationFix } from '@fitness/domain/routes';

/** `approximate` positions are accurate to a few kilometres: enough for a map, not for a route. */
export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<LocationPermission>;
  /** Returns whether the phone's location switch is on. */
  isEnabled(): Promise<boolean>;
  /** Resolves to null without permission or when no position is available in time. Never prompts. */
  getCurrentPosition(): Promise<Coordinates | null>;
  /** Reports fixes while the app is in the foreground. Returns the function that stops it. */
  watchFixes(listener: (fix: LocationFix) => void): () => void;
  /**
   * Makes `listener` the only receiver of recorded fixes, which also arrive while no React tree is
   * mounted. Returns the function that restores the previous receiver.
   */
  setRecordingListener(listener: (fixes: LocationFix[]) => void): () => void;
  /** Starts fixes that continue in the background. Android shows `notification` meanwhile. */
  startRecording(notification: { title: string; body: string }): Promise<void>;
  stopRecording(): Promise<void>;
}
