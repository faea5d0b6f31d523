import { describe, expect, it } from 'vitest';

import { createSession } from '../sessions/create-session';
import { formatGpx } from './gpx-export';
import { createRoute } from './test-tracks';

const SESSION = createSession({
  id: '00000000-0000-4000-8000-000000000001',
  kind: 'outdoor',
  sport: 'running',
  state: 'finished',
  startedAt: '2026-05-01T07:00:00.000Z',
  endedAt: '2026-05-01T07:02:00.000Z',
  activeSec: 60,
});
const GPX = formatGpx(SESSION, {
  id: SESSION.id,
  routePoints: createRoute([0, 0], [90, 30], [200, 90, 1], [290, 120, 1]),
  heartRateSamples: [{ offsetMs: 28_000, bpm: 141 }],
});

describe('formatGpx', () => {
  it('writes each point with its absolute time', () => {
    expect(GPX).toContain(
      '<trkpt lat="45.000809" lon="15.000000"><time>2026-05-01T07:00:30.000Z</time>',
    );
  });

  it('starts a new trkseg after a pause', () => {
    expect(GPX.match(/<\/?trkseg>/g)).toEqual(['<trkseg>', '</trkseg>', '<trkseg>', '</trkseg>']);
  });

  it('writes a heart rate only on points with a current reading', () => {
    expect(GPX.match(/<gpxtpx:hr>\d+/g)).toEqual(['<gpxtpx:hr>141']);
  });
});
