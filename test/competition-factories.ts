import type { CompetitionSettings } from '@fitness/domain/competitions';
import type { RoutePoint, Session, StepResult } from '@fitness/domain/sessions';

import { buildSession, buildStepResult } from './factories';

export const HOUR_MS = 3_600_000;
const METRES_PER_LATITUDE_DEGREE = 111_195.08;
const POINT_INTERVAL_SEC = 5;

export function addMs(time: Date, durationMs: number): string {
  return new Date(time.getTime() + durationMs).toISOString();
}

/** A public reps competition that lasts 48 hours from `start`. */
export function buildCompetitionSettings(
  start: Date,
  fields: Partial<CompetitionSettings> = {},
): CompetitionSettings {
  return {
    title: 'Winter reps',
    sport: 'bodyweight',
    metric: 'reps',
    scoring: 'best',
    goalValue: null,
    startsAt: start.toISOString(),
    endsAt: addMs(start, 48 * HOUR_MS),
    visibility: 'public',
    exerciseId: null,
    targetDistanceM: null,
    isCameraOnly: false,
    isImportAllowed: false,
    workout: null,
    location: null,
    ...fields,
  };
}

/** A two-minute session of squats from `start`. */
export function buildRepSession(
  start: Date,
  repCount: number,
  fields: Partial<Session> = {},
): Session {
  return buildSession({
    startedAt: start.toISOString(),
    stepResults: [buildStepResult({ repCount })],
    ...fields,
  });
}

/** A step whose camera reps have `offsetsSec`. The last `invalidCount` of them miss the standard. */
export function buildCameraStep(
  offsetsSec: readonly number[],
  { invalidCount = 0, ...fields }: Partial<StepResult> & { invalidCount?: number } = {},
): StepResult {
  const cameraReps = offsetsSec.map((offsetSec, index) => ({
    offsetMs: offsetSec * 1000,
    durationMs: 1000,
    depth: 1,
    isValid: index < offsetsSec.length - invalidCount,
  }));
  return buildStepResult({ repCount: cameraReps.length, cameraReps, ...fields });
}

/** A straight route to the north, of consecutive legs that each have a constant speed. */
export function buildRoutePoints(
  ...legs: { distanceM: number; durationSec: number }[]
): RoutePoint[] {
  const points: RoutePoint[] = [{ lat: 48, lng: 11, offsetMs: 0, segmentIndex: 0 }];
  let [totalM, totalSec] = [0, 0];
  for (const { distanceM, durationSec } of legs) {
    const pointCount = Math.ceil(durationSec / POINT_INTERVAL_SEC);
    for (let pointIndex = 0; pointIndex < pointCount; pointIndex += 1) {
      totalM += distanceM / pointCount;
      totalSec += durationSec / pointCount;
      const lat = 48 + totalM / METRES_PER_LATITUDE_DEGREE;
      points.push({ lat, lng: 11, offsetMs: Math.round(totalSec * 1000), segmentIndex: 0 });
    }
  }
  return points;
}
