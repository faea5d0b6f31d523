import type { Profile } from '@fitness/domain/profile';

export type RegionalDefaults = Pick<Profile, 'weightUnit' | 'distanceUnit' | 'firstWeekday'>;

export interface Device {
  /** Returns a random UUID. */
  generateId(): string;
  getRegionalDefaults(): RegionalDefaults;
  /** The system's time format, which the user can change while the app runs. */
  uses24HourClock(): boolean;
  /** Whether the phone's time zone differs from the one in which the app was started. */
  hasTimeZoneChanged(): boolean;
  /** Starts the app again in a new JavaScript runtime. */
  restartApp(): void;
  /** Opens this app's page in the system settings. */
  openSettings(): void;
  /** Opens `url` in the app that handles it. Rejects if there is none. */
  openUrl(url: string): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}
