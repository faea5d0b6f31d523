import type { Clock } from '@/services/clock';

/** Creates an uptime that follows `readMonotonicMs`, and so ignores changes of the system time. */
export function createFakeClock(readMonotonicMs: () => number) {
  let bootCount = 1;
  let bootTimeMs = 0;
  let frozenUptimeMs: number | null = null;

  const clock: Clock = {
    getUptimeMs: () => frozenUptimeMs ?? Math.round(readMonotonicMs() - bootTimeMs),
    getBootId: () => String(bootCount),
  };

  return {
    ...clock,
    /** Restarts the uptime at 0. Launch the app again afterwards. */
    reboot() {
      bootCount += 1;
      bootTimeMs = readMonotonicMs();
    },
    /** Stops the uptime, which holds a running session still for a screenshot. */
    setFrozen(isFrozen: boolean) {
      const uptimeMs = clock.getUptimeMs();
      bootTimeMs = readMonotonicMs() - uptimeMs;
      frozenUptimeMs = isFrozen ? uptimeMs : null;
    },
  };
}
