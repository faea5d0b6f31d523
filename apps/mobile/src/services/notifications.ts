export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** On Android each channel has its own switch and sound in the system settings. */
export type NotificationChannel = 'rest' | 'reminders' | 'social';

export interface LocalNotification {
  /** Scheduling an id again replaces the pending notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The route that a tap opens. Without it, a tap only brings the app to the foreground. */
  path?: string;
  /**
   * A delay does not depend on the phone's time zone. A `localTime` keeps its date and time of day
   * when that changes.
   */
  trigger: { delaySec: number } | { localTime: Date };
}

/** Calls take effect in the order in which they are made. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the phone's Expo push token. It needs the permission and a connection. */
  getPushToken(): Promise<string>;
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether it is pending or delivered. */
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Reports the `path` of each tapped notification once, including one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
  /** Opens the setting without which Android 14 delays notifications. Null on other systems. */
  openExactAlarmSettings: (() => void) | null;
}
