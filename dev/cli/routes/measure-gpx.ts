import {
  createRouteRecorder,
  finishActivity,
  type OutdoorSport,
  startActivity,
} from '@fitness/domain/routes';
import { randomUUID } from 'node:crypto';

import { parseGpx } from './parse-gpx';

/** Records the fixes of a GPX file as the app does, and returns the session's distance. */
export function measureGpxDistanceM(bytes: Uint8Array, sport: OutdoorSport): number {
  const segments = parseGpx(bytes);
  const startedAtMs = segments.at(0)?.at(0)?.timestampMs ?? 0;

  const recorder = createRouteRecorder(sport, startedAtMs);
  for (const fixes of segments) {
    fixes.forEach((fix) => recorder.addFix(fix));
    recorder.endSegment();
  }

  const points = recorder.getPoints();
  const endedAtMs = startedAtMs + (points.at(-1)?.offsetMs ?? 0);
  const activity = startActivity(
    { sessionId: randomUUID(), sport, competitionId: null },
    startedAtMs,
  );
  return finishActivity(activity, points, endedAtMs).session.distanceM ?? 0;
}
