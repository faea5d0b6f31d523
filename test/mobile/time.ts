/** Time that has passed for the phones and that Jest's `performance.now()` does not include. */
let skippedMs = 0;

export function readMonotonicMs(): number {
  return performance.now() + skippedMs;
}

/** Lets time pass without firing a timer, as it does while the phone sleeps or the app is killed. */
export function sleepPhone(durationMs: number): void {
  skippedMs += durationMs;
  jest.setSystemTime(Date.now() + durationMs);
}

/** Moves the wall clock, as a user does in the phone's settings. No time passes. */
export function changePhoneClock(deltaMs: number): void {
  jest.setSystemTime(Date.now() + deltaMs);
}

/** Runs `action`, which installs new fake timers and so resets `performance.now()`. */
export function preserveMonotonicTime(action: () => void): void {
  const previousMs = readMonotonicMs();
  action();
  skippedMs = previousMs - performance.now();
}
