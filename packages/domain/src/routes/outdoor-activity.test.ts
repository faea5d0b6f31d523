import { describe, expect, it } from 'vitest';

import { recordingSchema } from '../sessions/recording';
import {
  computeActiveMs,
  finishActivity,
  pauseActivity,
  recoverActivity,
  resumeActivity,
  startActivity,
} from './outdoor-activity';
import { computeRouteDistanceM } from './route-distance';
import { createRoute, createSwitchbackPath, generateTrack, recordRoute } from './test-tracks';

const SESSION_ID = '00000000-0000-4000-8000-000000000001';
const ACTIVITY = startActivity({ sessionId: SESSION_ID, sport: 'cycling', competitionId: null }, 0);

describe('computeActiveMs', () => {
  it('excludes pauses', () => {
    const activity = resumeActivity(pauseActivity(ACTIVITY, 60_000), 100_000);
    expect(computeActiveMs(activity, 130_000)).toBe(90_000);
  });

  it('is not negative when the clock is set back', () => {
    expect(computeActiveMs(ACTIVITY, -5000)).toBe(0);
  });
});

describe('recoverActivity', () => {
  it('continues after a short restart', () => {
    expect(recoverActivity(ACTIVITY, 200_000, 220_000).isPaused).toBe(false);
  });

  it('pauses at the last heartbeat after a long gap', () => {
    expect(computeActiveMs(recoverActivity(ACTIVITY, 200_000, 900_000), 950_000)).toBe(200_000);
  });
});

describe('finishActivity', () => {
  it('creates an outdoor session with its distance and active time', () => {
    expect(
      finishActivity(ACTIVITY, createRoute([0, 0], [800, 100]), 100_000).session,
    ).toMatchObject({
      kind: 'outdoor',
      sport: 'cycling',
      state: 'finished',
      distanceM: 800,
      activeSec: 100,
    });
  });

  it('discards an activity that ends within 10 seconds', () => {
    expect(finishActivity(ACTIVITY, [], 9999).session.state).toBe('discarded');
  });

  it('ends a paused activity at its pause', () => {
    const { session } = finishActivity(pauseActivity(ACTIVITY, 60_000), [], 86_400_000);
    expect(session.endedAt).toBe('1970-01-01T00:01:00.000Z');
  });

  it('leaves out the points that were recorded after the end', () => {
    const points = createRoute([0, 0], [400, 50], [800, 100]);
    expect(finishActivity(ACTIVITY, points, 60_000).session.distanceM).toBe(400);
  });

  describe('after a 14-hour ride', () => {
    const durationSec = 14 * 3600;
    const fixes = generateTrack({ speedMps: 7, durationSec, path: createSwitchbackPath(300, 15) });
    const recordedPoints = recordRoute('cycling', fixes.slice(0, 20_001), fixes.slice(20_100));
    const { session, routePoints } = finishActivity(ACTIVITY, recordedPoints, durationSec * 1000);

    it('stays within the limits of a recording', () => {
      const recording = { id: SESSION_ID, heartRateSamples: [], routePoints };
      expect(recordingSchema.safeParse(recording).success).toBe(true);
    });

    it('loses under 0.1% of the distance', () => {
      expect(session.distanceM).toBeGreaterThan(0.999 * computeRouteDistanceM(recordedPoints));
    });

    it('stores points that reproduce the distance', () => {
      expect(computeRouteDistanceM(routePoints)).toBe(session.distanceM);
    });
  });
});
