import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { routePointSchema } from '../sessions/recording';
import type { LocationFix, OutdoorSport } from './location-fix';
import { computeRouteDistanceM } from './route-distance';
import { createRouteRecorder } from './route-recorder';
import { createSwitchbackPath, generateTrack, moveFix, recordRoute } from './test-tracks';

const DRIFT = { noiseM: 2, correlationSec: 60 };
/** 900 m at one fix a second. */
const RUN = generateTrack({ speedMps: 3, durationSec: 300 });

function measureDistanceM(sport: OutdoorSport, ...segments: LocationFix[][]): number {
  return computeRouteDistanceM(recordRoute(sport, ...segments));
}

function changeFixes(startIndex: number, count: number, change: (fix: LocationFix) => LocationFix) {
  return RUN.map((fix, index) =>
    index >= startIndex && index < startIndex + count ? change(fix) : fix,
  );
}

describe('generated tracks', () => {
  it.each([
    ['a run with drift', 'running', { speedMps: 3, noiseM: 3, correlationSec: 30 }],
    ['a run with independent noise', 'running', { speedMps: 3, noiseM: 3 }],
    ['a walk with drift', 'running', { speedMps: 1.2, noiseM: 3, correlationSec: 30 }],
    ['a walk with independent noise', 'running', { speedMps: 1.2, noiseM: 3 }],
    ['a run with a fix every 10 s', 'running', { speedMps: 3, intervalSec: 10, ...DRIFT }],
    ['a run with 5 fixes a second', 'running', { speedMps: 3, intervalSec: 0.2, ...DRIFT }],
    ['a sprint', 'running', { speedMps: 10, ...DRIFT }],
    [
      'the bends of an athletics track',
      'running',
      { speedMps: 4, path: createSwitchbackPath(84, 37), ...DRIFT },
    ],
    [
      'a hike up switchbacks',
      'running',
      { speedMps: 1.3, path: createSwitchbackPath(60, 5), ...DRIFT },
    ],
    ['a descent at 95 km/h', 'cycling', { speedMps: 26.4, ...DRIFT }],
    ['a descent with a fix every 15 s', 'cycling', { speedMps: 22, intervalSec: 15, ...DRIFT }],
    [
      'a ride down hairpins',
      'cycling',
      { speedMps: 9, path: createSwitchbackPath(150, 10), ...DRIFT },
    ],
  ] as const)('measures %s within 3%%', (_, sport, options) => {
    const distanceM = measureDistanceM(sport, generateTrack({ durationSec: 900, ...options }));
    expect(Math.abs(distanceM / (options.speedMps * 900) - 1)).toBeLessThan(0.03);
  });

  it.each([
    ['independent noise', { noiseM: 3 }],
    ['drift', { noiseM: 4, correlationSec: 30 }],
    ['a noisy fix every 5 s', { noiseM: 3, intervalSec: 5 }],
  ])('adds under 30 m in ten minutes of standing with %s', (_, noise) => {
    const fixes = generateTrack({ speedMps: 0, durationSec: 600, ...noise });
    expect(measureDistanceM('running', fixes)).toBeLessThan(30);
  });

  it('loses no distance when the user starts again after standing', () => {
    const getPathPosition = (distanceM: number): [number, number] => [
      Math.min(distanceM, 300) + Math.max(0, distanceM - 600),
      0,
    ];
    expect(
      measureDistanceM(
        'running',
        generateTrack({ speedMps: 3, durationSec: 300, path: getPathPosition }),
      ),
    ).toBe(600);
  });

  it('measures a route across the 180th meridian', () => {
    const fixes = RUN.map((fix) => ({ ...fix, lng: ((fix.lng + 344.995) % 360) - 180 }));
    expect(measureDistanceM('running', fixes)).toBe(900);
  });
});

describe('wrong fixes', () => {
  it.each([
    ['a jump of 2 km', changeFixes(100, 1, (fix) => moveFix(fix, 0, 2000))],
    ['a spike of 25 m', changeFixes(100, 1, (fix) => moveFix(fix, 0, 25))],
    ['three fixes 200 m off', changeFixes(100, 3, (fix) => moveFix(fix, 0, 200))],
    [
      'inaccurate fixes',
      changeFixes(100, 30, (fix) => ({ ...moveFix(fix, 0, 25), accuracyM: 65 })),
    ],
    ['fixes at 0°, 0°', changeFixes(100, 30, (fix) => ({ ...fix, lat: 0, lng: 0 }))],
    ['a fix that arrives late', [...RUN.slice(0, 101), ...RUN.slice(95)]],
  ])('ignores %s', (_, fixes) => {
    expect(measureDistanceM('running', fixes)).toBe(900);
  });

  it('ignores a cached fix from before the start', () => {
    const cachedFixes = RUN.slice(0, 1).map((fix) => ({
      ...moveFix(fix, 0, 500),
      timestampMs: -600_000,
    }));
    expect(measureDistanceM('running', [...cachedFixes, ...RUN])).toBe(900);
  });

  it.each([1, 20])(
    'leaves a wrong first position that is reported %i times out of the route',
    (count) => {
      const fixes = changeFixes(0, count, (fix) => ({ ...fix, lat: 45.005, lng: 15 }));
      expect(new Set(recordRoute('running', fixes).map((point) => point.lat))).toEqual(
        new Set([45]),
      );
    },
  );

  it('does not join a wrong first fix that becomes reachable between sparse fixes', () => {
    const fixes = generateTrack({ speedMps: 8, durationSec: 310, intervalSec: 10 }).map(
      (fix, index) => (index === 0 ? moveFix(fix, 0, 500) : fix),
    );
    expect(measureDistanceM('cycling', fixes)).toBe(2400);
  });

  it('counts the movement after a lasting jump but not the jump', () => {
    const fixes = changeFixes(100, Infinity, (fix) => moveFix(fix, 0, 400));
    expect(measureDistanceM('running', fixes)).toBe(897);
  });
});

describe('gaps', () => {
  it('bridges a tunnel', () => {
    expect(measureDistanceM('running', [...RUN.slice(0, 100), ...RUN.slice(220)])).toBe(900);
  });

  it('bridges a tunnel in which the receiver repeats its last position', () => {
    const fixes = changeFixes(100, 120, (fix) => ({ ...fix, lng: RUN[99]?.lng ?? 0 }));
    expect(measureDistanceM('running', fixes)).toBe(900);
  });

  it('does not bridge a gap that only a vehicle could cover', () => {
    const laterFixes = RUN.slice(200).map((fix) => moveFix(fix, 3000, 0));
    expect(measureDistanceM('running', [...RUN.slice(0, 101), ...laterFixes])).toBe(600);
  });

  it('never joins points across a pause', () => {
    expect(measureDistanceM('running', RUN.slice(0, 101), RUN.slice(200))).toBe(600);
  });
});

describe('arbitrary fixes and pauses', () => {
  const eventArbitrary = fc.record({
    eastM: fc.oneof(fc.integer({ min: -15, max: 15 }), fc.integer({ min: -500, max: 500 })),
    northM: fc.integer({ min: -15, max: 15 }),
    intervalMs: fc.integer({ min: -1000, max: 8000 }),
    pauseSelector: fc.nat(20),
  });
  const recorders = fc
    .sample(fc.array(eventArbitrary, { maxLength: 150, size: 'max' }), { seed: 1, numRuns: 200 })
    .map((events) => {
      const recorder = createRouteRecorder('running', 0);
      let fix: LocationFix = { lat: 45, lng: 15, timestampMs: 0, accuracyM: 5 };
      for (const { eastM, northM, intervalMs, pauseSelector } of events) {
        fix = { ...moveFix(fix, eastM, northM), timestampMs: fix.timestampMs + intervalMs };
        recorder.addFix(fix);
        if (pauseSelector === 0) recorder.endSegment();
      }
      return recorder;
    });

  it('yield points that reproduce the running distance', () => {
    expect(recorders.map((recorder) => computeRouteDistanceM(recorder.getPoints()))).toEqual(
      recorders.map((recorder) => Math.round(recorder.getDistanceM())),
    );
  });

  it('yield storable points', () => {
    const points = recorders.flatMap((recorder) => recorder.getPoints());
    expect(routePointSchema.array().min(1).safeParse(points).error).toBeUndefined();
  });

  it('yield points in strictly increasing time', () => {
    for (const recorder of recorders) {
      const offsetsMs = recorder.getPoints().map((point) => point.offsetMs);
      expect(offsetsMs).toEqual([...new Set(offsetsMs)].sort((first, second) => first - second));
    }
  });
});
