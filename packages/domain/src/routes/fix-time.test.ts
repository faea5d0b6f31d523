import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { convertFixTimes } from './fix-time';
import { computeRouteDistanceM } from './route-distance';
import { createSwitchbackPath, generateTrack, recordRoute } from './test-tracks';

const HOUR_MS = 3_600_000;
const GPS_ROLLOVER_MS = 1024 * 7 * 24 * HOUR_MS;
const LATENCY_MS = 200;

/** 10 km with a turn every 200 m, so that lost fixes shorten it. */
const TRACK = generateTrack({
  speedMps: 10 / 3,
  durationSec: 3000,
  path: createSwitchbackPath(200, 15),
});
const DISTANCE_M = computeRouteDistanceM(recordRoute('running', TRACK));

const keepTime = (timeMs) => timeMs;
const jumpAt = (jumpTimeMs, deltaMs) => (timeMs) => timeMs + (timeMs >= jumpTimeMs ? deltaMs : 0);

/** Delivers `TRACK` in batches. The clock options map the true time to what each clock shows. */
function deliverTrack({
  batchSize,
  readReceiverClock = keepTime,
  readWallClock = keepTime,
  getDeliveryMs = (timeMs) => timeMs + LATENCY_MS,
}) {
  const fixes = [];
  let anchor = null;
  for (let index = 0; index < TRACK.length; index += batchSize) {
    const trueFixes = TRACK.slice(index, index + batchSize);
    const receivedAtMs = getDeliveryMs(trueFixes.at(-1).timestampMs);
    const reportedFixes = trueFixes.map((fix) => ({
      ...fix,
      timestampMs: readReceiverClock(fix.timestampMs),
    }));
    const wallTimeMs = readWallClock(receivedAtMs);
    const batch = { reportedFixes, requestedAtMs: 0, receivedAtMs, wallTimeMs };
    const result = convertFixTimes(batch, anchor);
    fixes.push(...result.fixes);
    anchor = result.anchor;
  }
  return fixes;
}

function expectWholeRun(fixes) {
  const points = recordRoute('running', fixes);
  expect(Math.abs(computeRouteDistanceM(points) - DISTANCE_M)).toBeLessThan(10);
  expect(Math.abs(points.at(-1).offsetMs - 3_000_000)).toBeLessThanOrEqual(1000);
}

describe.each([1, 5, 60])('in batches of %i', (batchSize) => {
  it('keeps correct timestamps', () => {
    expect(deliverTrack({ batchSize })).toEqual(TRACK);
  });

  it('keeps the timestamps of batches that are deferred and delivered together', () => {
    const getDeliveryMs = (timeMs) => Math.ceil((timeMs + 1) / 300_000) * 300_000;
    expect(deliverTrack({ batchSize, getDeliveryMs })).toEqual(TRACK);
  });

  it.each([
    ['an hour ahead', (timeMs) => timeMs + HOUR_MS],
    ['an hour behind', (timeMs) => timeMs - HOUR_MS],
    ['1,024 weeks early', (timeMs) => timeMs - GPS_ROLLOVER_MS],
    ['an hour ahead for one fix', (timeMs) => timeMs + (timeMs === 62_000 ? HOUR_MS : 0)],
    ['stuck at 0', () => 0],
    ['NaN', () => NaN],
  ])('records the whole run when the receiver’s time is %s', (_, readReceiverClock) => {
    expectWholeRun(deliverTrack({ batchSize, readReceiverClock }));
  });

  it('records the whole run across any jump of the wall clock, the receiver’s clock or both', () => {
    const deltaMs = fc.oneof(
      fc.integer({ min: -20_000, max: 20_000 }),
      fc.integer({ min: -HOUR_MS, max: HOUR_MS }),
    );
    const clockNames = fc.subarray(['readWallClock', 'readReceiverClock'], { minLength: 1 });
    const jumpTimeMs = fc.integer({ min: 0, max: 2_800_000 });
    fc.assert(
      fc.property(jumpTimeMs, deltaMs, clockNames, (timeMs, delta, names) => {
        const clocks = Object.fromEntries(names.map((name) => [name, jumpAt(timeMs, delta)]));
        expectWholeRun(deliverTrack({ batchSize, ...clocks }));
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('after a resume', () => {
  const RESUME = { requestedAtMs: 100_000, receivedAtMs: 101_500, wallTimeMs: 101_500 };
  const ANCHOR = { reportedFix: TRACK[10], timestampMs: 10_000 };

  it('drops a cached fix from the pause', () => {
    expect(convertFixTimes({ ...RESUME, reportedFixes: [TRACK[60]] }, ANCHOR).fixes).toEqual([]);
  });

  it('keeps a new fix that is delivered with a cached one', () => {
    const batch = { ...RESUME, reportedFixes: [TRACK[60], TRACK[101]] };
    expect(convertFixTimes(batch, ANCHOR).fixes).toEqual([TRACK[101]]);
  });
});

it('drops a fix that is delivered twice', () => {
  const batch = { reportedFixes: [TRACK[10]], requestedAtMs: 0, receivedAtMs: 11_000 };
  const anchor = { reportedFix: TRACK[10], timestampMs: 10_000 };
  expect(convertFixTimes({ ...batch, wallTimeMs: 11_000 }, anchor).fixes).toEqual([]);
});
