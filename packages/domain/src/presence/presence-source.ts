import { computeDistanceM } from '../common/geometry';
import type { Coordinates } from '../common/schemas';
import type { RoutePoint } from '../sessions/recording';
import type { Session } from '../sessions/session';

/** After this delay, the phone's position no longer indicates where a session took place. */
const MAX_REPORT_DELAY_MS = 5 * 60_000;

/** Returns whether `session` has just been recorded, and not discarded, restored or typed in. */
export function isReportableSession(
  session: Pick<Session, 'state' | 'endedAt' | 'source' | 'recordedTimes'>,
  nowMs: number,
): boolean {
  const ageMs = Math.abs(nowMs - Date.parse(session.endedAt));
  const isAsRecorded = session.source === undefined && session.recordedTimes === undefined;
  return session.state === 'finished' && isAsRecorded && ageMs <= MAX_REPORT_DELAY_MS;
}

/** Returns the route point that is closest to half of the route's length. */
export function findRouteMidpoint(routePoints: readonly RoutePoint[]): Coordinates | null {
  let totalM = 0;
  const candidates = routePoints.map((point, index) => {
    const previousPoint = routePoints[index - 1];
    if (previousPoint?.segmentIndex === point.segmentIndex) {
      totalM += computeDistanceM(previousPoint, point);
    }
    return { point, distanceM: totalM };
  });
  if (totalM === 0) return null;
  const { point } = candidates.reduce((best, candidate) =>
    Math.abs(candidate.distanceM - totalM / 2) < Math.abs(best.distanceM - totalM / 2)
      ? candidate
      : best,
  );
  return { lat: point.lat, lng: point.lng };
}
