import { expect, test } from 'vitest';

import { computeSessionTimeMs } from './session-time';

const HOUR_MS = 3_600_000;
const WALL_TIME_MS = Date.UTC(2026, 0, 10, 18);
const CHECKPOINT = {
  bootId: '7',
  uptimeMs: 100_000,
  wallTimeMs: WALL_TIME_MS,
  timestampMs: WALL_TIME_MS - 5000,
};

function measureGapMs(reading, checkpoint = CHECKPOINT) {
  return computeSessionTimeMs(checkpoint, reading) - checkpoint.timestampMs;
}

test.each([-HOUR_MS, HOUR_MS])(
  'follows the uptime when the wall clock moves by %i ms',
  (jumpMs) => {
    expect(
      measureGapMs({ bootId: '7', uptimeMs: 130_000, wallTimeMs: WALL_TIME_MS + jumpMs }),
    ).toBe(30_000);
  },
);

test('measures a reboot with the wall clock', () => {
  expect(measureGapMs({ bootId: '8', uptimeMs: 130_000, wallTimeMs: WALL_TIME_MS + HOUR_MS })).toBe(
    HOUR_MS,
  );
});

test('counts at least the uptime when the wall clock was set back across a reboot', () => {
  expect(measureGapMs({ bootId: '8', uptimeMs: 40_000, wallTimeMs: WALL_TIME_MS - HOUR_MS })).toBe(
    40_000,
  );
});

test('detects a reboot by a lower uptime when there is no bootId', () => {
  const reading = { bootId: null, uptimeMs: 40_000, wallTimeMs: WALL_TIME_MS + 90_000 };
  expect(measureGapMs(reading, { ...CHECKPOINT, bootId: null })).toBe(90_000);
});
