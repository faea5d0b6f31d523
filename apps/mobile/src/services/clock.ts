/**
 * The phone's monotonic clock. `Date.now()` jumps when the user or the network sets the time, and
 * `performance.now()` stops while the phone sleeps, so neither can time a session.
 */
export interface Clock {
  /** Returns the whole milliseconds since boot, sleep included. */
  getUptimeMs: () => number;
  /** Returns a value that changes with each boot, or null if the system provides none. */
  getBootId: () => string | null;
}
