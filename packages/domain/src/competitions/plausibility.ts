import { ROUND_DURATION_MS } from '../bubble/round';
import { computeRepCount } from '../sessions/totals';
import type { RoutePoint } from '../sessions/recording';
import type { Session, StepResult } from '../sessions/session';

/** How far a phone's clock may be ahead of the server's. */
const MAX_CLOCK_SKEW_MS = 5 * 60_000;
/** Durations are stored in whole seconds, and the last timer event can be late. */
export const DURATION_TOLERANCE_SEC = 2;
/** Each side of an alternating exercise can count once in 0.4 s. */
const MAX_REPS_PER_SEC = 5;
const MAX_POPS_PER_SEC = 6;

const MAX_SPRINT_DISTANCE_M = 1500;
/** Mean speeds in m/s: just above the running world records, and a fast descent by bicycle. */
const MAX_MEAN_SPEEDS = {
  running: { sprint: 9.5, sustained: 7.5 },
  cycling: { sprint: 30, sustained: 20 },
};

export function getElapsedMs(session: Session): number {
  return Date.parse(session.endedAt) - Date.parse(session.startedAt);
}

function isPlausibleStep({ repCount, cameraRepCount, manualRepCount, durationSec }: StepResult) {
  return (
    repCount === cameraRepCount + manualRepCount &&
    cameraRepCount <= (durationSec + DURATION_TOLERANCE_SEC) * MAX_REPS_PER_SEC
  );
}

/** Returns whether the step's camera reps are in order and within `elapsedMs`. */
function hasPlausibleRepTimes({ cameraReps = [] }: StepResult, elapsedMs: number): boolean {
  const maxOffsetMs = elapsedMs + DURATION_TOLERANCE_SEC * 1000;
  return cameraReps.every(
    ({ offsetMs }, index) => offsetMs <= (cameraReps[index + 1]?.offsetMs ?? maxOffsetMs),
  );
}

function isPlausibleBubbleRound({ activeSec, score }: Session): boolean {
  return activeSec * 1000 <= ROUND_DURATION_MS && (score ?? 0) <= activeSec * MAX_POPS_PER_SEC;
}

/** Returns whether a person can have produced the times and counts of `session` by `nowMs`. */
export function isPlausibleSession(session: Session, nowMs: number): boolean {
  const { activeSec, stepResults } = session;
  const elapsedMs = getElapsedMs(session);
  return (
    Date.parse(session.endedAt) <= nowMs + MAX_CLOCK_SKEW_MS &&
    elapsedMs > 0 &&
    activeSec <= elapsedMs / 1000 + DURATION_TOLERANCE_SEC &&
    stepResults.every(
      (result) => isPlausibleStep(result) && hasPlausibleRepTimes(result, elapsedMs),
    ) &&
    computeRepCount(stepResults) <= activeSec * MAX_REPS_PER_SEC &&
    (session.kind !== 'bubble' || isPlausibleBubbleRound(session))
  );
}

/** Returns whether the points are in chronological order and within the session. */
export function isPlausibleRoute(session: Session, routePoints: readonly RoutePoint[]): boolean {
  const maxOffsetMs = getElapsedMs(session) + DURATION_TOLERANCE_SEC * 1000;
  return routePoints.every(
    (point, index) => point.offsetMs <= (routePoints[index + 1]?.offsetMs ?? maxOffsetMs),
  );
}

export function isPlausibleSpeed(
  sport: keyof typeof MAX_MEAN_SPEEDS,
  distanceM: number,
  durationSec: number,
): boolean {
  const { sprint, sustained } = MAX_MEAN_SPEEDS[sport];
  return distanceM <= durationSec * (distanceM <= MAX_SPRINT_DISTANCE_M ? sprint : sustained);
}
