import {
  createRouteRecorder,
  type LocationFix,
  type OutdoorActivity,
} from '@fitness/domain/routes';
import type { RoutePoint } from '@fitness/domain/sessions';

import type { LocalStore } from '@/data/store/local-store';

export interface LiveRoute {
  /** Keeps its identity until a point is added. */
  points: readonly RoutePoint[];
  distanceM: number;
  latestFix: LocationFix | null;
}

export type RouteReader = (store: LocalStore, activity: OutdoorActivity) => LiveRoute;

function createActivityReader({ sport, startedAtMs }: OutdoorActivity): RouteReader {
  const recorder = createRouteRecorder(sport, startedAtMs);
  let points: readonly RoutePoint[] = [];
  let latestFix: LocationFix | null = null;
  let latestFixId = 0;
  let appliedPauseCount = 0;

  function applyPauses(pauseCount: number) {
    if (pauseCount > appliedPauseCount) recorder.endSegment();
    appliedPauseCount = Math.max(appliedPauseCount, pauseCount);
  }

  return (store, activity) => {
    for (const { id, pauseCount, ...fix } of store.locationFixes.listFixesAfter(latestFixId)) {
      applyPauses(pauseCount);
      recorder.addFix(fix);
      latestFix = fix;
      latestFixId = id;
    }
    applyPauses(activity.pauseCount);
    if (recorder.getPoints().length !== points.length) points = [...recorder.getPoints()];
    return { points, distanceM: recorder.getDistanceM(), latestFix };
  };
}

/**
 * Creates a function that derives an activity's route from its stored fixes. It filters only the
 * fixes that are new since its last call, and a new reader arrives at the same route.
 */
export function createRouteReader(): RouteReader {
  let current: { sessionId: string; readRoute: RouteReader } | undefined;
  return (store, activity) => {
    if (current?.sessionId !== activity.sessionId) {
      current = { sessionId: activity.sessionId, readRoute: createActivityReader(activity) };
    }
    return current.readRoute(store, activity);
  };
}
