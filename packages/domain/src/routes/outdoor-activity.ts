import { z } from 'zod';

import { idSchema } from '../common/schemas';
import { createSession } from '../sessions/create-session';
import { MAX_ROUTE_POINT_COUNT, type RoutePoint } from '../sessions/recording';
import type { Session } from '../sessions/session';
import { getFinalState } from '../sessions/totals';
import { limitRoutePoints } from './limit-route-points';
import { outdoorSportSchema } from './location-fix';
import { computeRouteDistanceM } from './route-distance';

/** Android restarts a killed location service within seconds; a longer gap is a real stop. */
const MAX_RESTART_GAP_MS = 60_000;

/** A run or ride in progress. It stays on the phone until it ends as a `Session`. */
export const outdoorActivitySchema = z.object({
  sessionId: idSchema,
  sport: outdoorSportSchema,
  competitionId: idSchema.nullable(),
  startedAtMs: z.number(),
  isPaused: z.boolean(),
  /** The time of the start or of the latest pause or resume. */
  changedAtMs: z.number(),
  /** The active time until `changedAtMs`. */
  completedActiveMs: z.number(),
  pauseCount: z.int(),
});
export type OutdoorActivity = z.infer<typeof outdoorActivitySchema>;

export function startActivity(
  fields: Pick<OutdoorActivity, 'sessionId' | 'sport' | 'competitionId'>,
  nowMs: number,
): OutdoorActivity {
  return {
    ...fields,
    startedAtMs: nowMs,
    isPaused: false,
    changedAtMs: nowMs,
    completedActiveMs: 0,
    pauseCount: 0,
  };
}

export function computeActiveMs(activity: OutdoorActivity, nowMs: number): number {
  const openIntervalMs = activity.isPaused ? 0 : Math.max(0, nowMs - activity.changedAtMs);
  return activity.completedActiveMs + openIntervalMs;
}

export function pauseActivity(activity: OutdoorActivity, nowMs: number): OutdoorActivity {
  if (activity.isPaused) return activity;
  return {
    ...activity,
    isPaused: true,
    changedAtMs: Math.max(nowMs, activity.changedAtMs),
    completedActiveMs: computeActiveMs(activity, nowMs),
    pauseCount: activity.pauseCount + 1,
  };
}

export function resumeActivity(activity: OutdoorActivity, nowMs: number): OutdoorActivity {
  if (!activity.isPaused) return activity;
  return { ...activity, isPaused: false, changedAtMs: Math.max(nowMs, activity.changedAtMs) };
}

/** Returns the activity after a process restart: paused at its last fix, unless the gap is short. */
export function recoverActivity(
  activity: OutdoorActivity,
  lastFixAtMs: number | null,
  nowMs: number,
): OutdoorActivity {
  const lastRecordedAtMs = Math.max(activity.changedAtMs, lastFixAtMs ?? 0);
  const isInterrupted = nowMs - lastRecordedAtMs > MAX_RESTART_GAP_MS;
  return isInterrupted ? pauseActivity(activity, lastRecordedAtMs) : activity;
}

/** Ends the activity, at its pause if it is paused. `routePoints` reproduce `distanceM` exactly. */
export function finishActivity(
  activity: OutdoorActivity,
  recordedPoints: readonly RoutePoint[],
  nowMs: number,
): { session: Session; routePoints: RoutePoint[] } {
  const { changedAtMs: endedAtMs, completedActiveMs } = pauseActivity(activity, nowMs);
  const routePoints = limitRoutePoints(recordedPoints, MAX_ROUTE_POINT_COUNT);
  const session = createSession({
    id: activity.sessionId,
    kind: 'outdoor',
    sport: activity.sport,
    state: getFinalState(endedAtMs - activity.startedAtMs),
    competitionId: activity.competitionId,
    startedAt: new Date(activity.startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    activeSec: Math.floor(completedActiveMs / 1000),
    distanceM: computeRouteDistanceM(routePoints),
  });
  return { session, routePoints };
}
