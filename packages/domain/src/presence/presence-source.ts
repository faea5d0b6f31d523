import type { Coordinates } from '../common/schemas';
import { computeRouteProgress } from '../routes/route-distance';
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

/** Returns the first route point that has half of the route's length behind it. */
export function findRouteMidpoint(routePoints: readonly RoutePoint[]): Coordinates | null {
  const progress = computeRouteProgress(routePoints);
  const totalM = progress.at(-1)?.distanceM ?? 0;
  const point = routePoints[progress.findIndex(({ distanceM }) => distanceM >= totalM / 2)];
  return point && totalM > 0 ? { lat: point.lat, lng: point.lng } : null;
}
