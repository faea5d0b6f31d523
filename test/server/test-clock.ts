import type { Clock } from '../../apps/server/src/clock';

export interface TestClock extends Clock {
  setTime(time: Date | string): void;
  advanceBy(durationMs: number): void;
}

/** Creates a clock that advances only on request. */
export function createTestClock(startTime = '2026-03-04T12:00:00.000Z'): TestClock {
  let nowMs = Date.parse(startTime);
  return {
    now: () => new Date(nowMs),
    setTime(time) {
      nowMs = new Date(time).getTime();
    },
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
  };
}
