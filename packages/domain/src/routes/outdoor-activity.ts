import type { PlanRun } from '../plans/workouts/run-stages';
import { createSession } from '../sessions/create-session';
import { MAX_ROUTE_POINT_COUNT, type RoutePoint } from '../sessions/recording';
import type { Session } from '../sessions/session';
import { getFinalState } from '../sessions/totals';
import { limitRoutePoints } from './limit-route-points';
import type { OutdoorSport } from './location-fix';
import { computeRouteDistanceM } from './route-distance';

/** Android restarts a killed location service within seconds; a longer gap is a real stop. */
const MAX_RESTART_GAP_MS = 60_000;

/** A run or ride in progress. It stays on the phone until it ends. Its times are session time. */
export interface OutdoorActivity {
  sessionId: string;
  sport: OutdoorSport;
  competitionId: string | null;
  /** Set for a run of a training plan. */
  plannedRun?: PlanRun;
  startedAtMs: number;
  isPaused: boolean;
  /** The time of the start or of the latest pause or resume. */
  changedAtMs: number;
  /** The active time until `changedAtMs`. */
  completedActiveMs: number;
  pauseCount: number;
}

export function startActivity(
  fields: Pick<OutdoorActivity, 'sessionId' | 'sport' | 'competitionId' | 'plannedRun'>,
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

/** Returns the activity after a process restart: paused at `heartbeatMs`, unless the gap is short. */
export function recoverActivity(
  activity: OutdoorActivity,
  heartbeatMs: number,
  nowMs: number,
): OutdoorActivity {
  const lastAliveMs = Math.max(activity.changedAtMs, heartbeatMs);
  return nowMs - lastAliveMs > MAX_RESTART_GAP_MS ? pauseActivity(activity, lastAliveMs) : activity;
}

/** Ends the activity, at its pause if it is paused. `routePoints` reproduce `distanceM` exactly. */
export function finishActivity(
  activity: OutdoorActivity,
  recordedPoints: readonly RoutePoint[],
  nowMs: number,
): { session: Session; routePoints: RoutePoint[] } {
  const { changedAtMs: endedAtMs, completedActiveMs } = pauseActivity(activity, nowMs);
  const elapsedMs = endedAtMs - activity.startedAtMs;
  const routePoints = limitRoutePoints(
    recordedPoints.filter((point) => point.offsetMs <= elapsedMs),
    MAX_ROUTE_POINT_COUNT,
  );
  const { plannedRun } = activity;
  const session = createSession({
    id: activity.sessionId,
    kind: 'outdoor',
    sport: activity.sport,
    state: getFinalState(elapsedMs),
    competitionId: activity.competitionId,
    startedAt: new Date(activity.startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    activeSec: Math.floor(completedActiveMs / 1000),
    distanceM: computeRouteDistanceM(routePoints),
    ...(plannedRun && {
      workoutId: plannedRun.id,
      workoutName: plannedRun.name,
      plannedIntervals: plannedRun.intervals,
    }),
  });
  return { session, routePoints };
}
