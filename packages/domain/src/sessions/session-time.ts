/** The phone's clocks at one instant. */
export interface ClockReading {
  /** Null if the system provides none. A reboot then shows only as a lower `uptimeMs`. */
  bootId: string | null;
  uptimeMs: number;
  wallTimeMs: number;
}

/**
 * A reading and the session time at that instant. Session time is an epoch timestamp that equals the
 * wall time when the session is created, and advances with the uptime from then on.
 */
export interface ClockCheckpoint extends ClockReading {
  timestampMs: number;
}

export function isSameBoot(earlier: ClockReading, later: ClockReading): boolean {
  return later.bootId === earlier.bootId && later.uptimeMs >= earlier.uptimeMs;
}

/**
 * Returns the session time at `reading`. No monotonic clock spans a reboot, so the wall clock measures
 * that one gap, which lasted at least as long as the phone has been up.
 */
export function computeSessionTimeMs(checkpoint: ClockCheckpoint, reading: ClockReading): number {
  const gapMs = isSameBoot(checkpoint, reading)
    ? reading.uptimeMs - checkpoint.uptimeMs
    : Math.max(reading.uptimeMs, reading.wallTimeMs - checkpoint.wallTimeMs);
  return checkpoint.timestampMs + gapMs;
}
