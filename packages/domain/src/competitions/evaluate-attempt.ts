import { sumBy } from '../common/numbers';
import { findFastestEffortMs } from '../routes/fastest-effort';
import { computeRouteDistanceM } from '../routes/route-distance';
import { splitRecordedSession } from '../sessions/recorded-session';
import type { RoutePoint } from '../sessions/recording';
import type { Session, StepResult } from '../sessions/session';
import { expandWorkout } from '../workouts/expand-workout';
import type { CompetitionRules, LinkedWorkout } from './competition';
import { countAcceptedReps, listCountedSteps } from './counted-reps';
import { createCompetitionError, type SessionRejectionCode } from './errors';
import type { EntryResult } from './leaderboard';
import { findMissedTarget, findWorkoutViolation } from './linked-workout';
import {
  getElapsedMs,
  isPlausibleRoute,
  isPlausibleSession,
  isPlausibleSpeed,
} from './plausibility';
import { isOutdoorSport } from './settings';

export interface Attempt {
  session: Session;
  routePoints: readonly RoutePoint[];
}

export type Evaluation = { entry: EntryResult } | { rejectionCode: SessionRejectionCode };

function rejectAttempt(rejectionCode: SessionRejectionCode): Evaluation {
  return { rejectionCode };
}

function acceptAttempt(session: Session, metricValue: number, hasManualReps = false): Evaluation {
  if (metricValue <= 0) return rejectAttempt('no_result');
  const hasImportedActivity = session.source === 'imported';
  return {
    entry: {
      metricValue,
      hasManualReps: hasManualReps && !hasImportedActivity,
      hasImportedActivity,
    },
  };
}

function evaluateRepCount(
  rules: CompetitionRules,
  session: Session,
  addedStepResults: readonly StepResult[],
): Evaluation {
  const results = listCountedSteps(rules, [...session.stepResults, ...addedStepResults]);
  const repCount = sumBy(results, (result) => countAcceptedReps(rules, result));
  const hasManualReps = results.some((result) => result.manualRepCount > 0);
  if (repCount > 0) return acceptAttempt(session, repCount, hasManualReps && !rules.isCameraOnly);
  if (results.some((result) => result.cameraRepCount > 0)) return rejectAttempt('reps_invalid');
  return rejectAttempt(hasManualReps ? 'camera_reps_required' : 'no_result');
}

function evaluateWorkoutTime(
  rules: CompetitionRules,
  workout: LinkedWorkout,
  session: Session,
): Evaluation {
  const { stepResults } = session;
  const hasEveryStep = stepResults.length === expandWorkout(workout, 1).length;
  if (!hasEveryStep || stepResults.some((result) => result.isSkipped)) {
    return rejectAttempt('workout_incomplete');
  }
  const rejectionCode = findMissedTarget(rules, stepResults);
  if (rejectionCode) return rejectAttempt(rejectionCode);
  const needsManualReps = findMissedTarget({ ...rules, isCameraOnly: true }, stepResults) !== null;
  return acceptAttempt(session, Math.round(getElapsedMs(session) / 1000), needsManualReps);
}

function evaluateIndoorSession(
  rules: CompetitionRules,
  session: Session,
  addedStepResults: readonly StepResult[],
): Evaluation {
  const { metric, workout } = rules;
  if (workout === null && metric === 'score') {
    const isFullBodyGame = session.kind === 'bubble' && session.gameMode === 'full-body';
    return isFullBodyGame
      ? acceptAttempt(session, session.score ?? 0)
      : rejectAttempt('game_mismatch');
  }
  const rejectionCode = workout && findWorkoutViolation(rules, workout, session);
  if (rejectionCode) return rejectAttempt(rejectionCode);
  if (workout !== null && metric === 'time') return evaluateWorkoutTime(rules, workout, session);
  // The score of a Tabata or AMRAP is its total of reps.
  return evaluateRepCount(rules, session, addedStepResults);
}

function evaluateRoute(
  sport: 'running' | 'cycling',
  targetDistanceM: number | null,
  { session, routePoints }: Attempt,
): Evaluation {
  if (routePoints.length === 0) return rejectAttempt('route_required');
  const distanceM = computeRouteDistanceM(routePoints);
  if (
    !isPlausibleRoute(session, routePoints) ||
    !isPlausibleSpeed(sport, distanceM, session.activeSec)
  ) {
    return rejectAttempt('implausible_session');
  }
  if (targetDistanceM === null) return acceptAttempt(session, distanceM);
  const effortMs = findFastestEffortMs(routePoints, targetDistanceM);
  if (effortMs === null) return rejectAttempt('distance_too_short');
  if (!isPlausibleSpeed(sport, targetDistanceM, effortMs / 1000))
    return rejectAttempt('implausible_session');
  return acceptAttempt(session, Math.round(effortMs / 1000));
}

/** Computes the value of an attempt under `rules`, or the reason for which it does not count. */
export function evaluateAttempt(
  rules: CompetitionRules,
  attempt: Attempt,
  nowMs: number,
): Evaluation {
  const { recordedSession: session, addedStepResults } = splitRecordedSession(attempt.session);
  const startMs = Date.parse(session.startedAt);
  if (session.state !== 'finished') return rejectAttempt('session_not_finished');
  if (session.sport !== rules.sport) return rejectAttempt('sport_mismatch');
  if (startMs < Date.parse(rules.startsAt) || startMs >= Date.parse(rules.endsAt)) {
    return rejectAttempt('session_outside_period');
  }
  if (session.source === 'imported' && !rules.isImportAllowed) {
    return rejectAttempt('import_not_allowed');
  }
  const stepResults = [...session.stepResults, ...addedStepResults];
  if (!isPlausibleSession({ ...session, stepResults }, nowMs))
    return rejectAttempt('implausible_session');
  return isOutdoorSport(rules.sport)
    ? evaluateRoute(rules.sport, rules.targetDistanceM, { ...attempt, session })
    : evaluateIndoorSession(rules, session, addedStepResults);
}

/** Returns the entry for an attempt, or throws the `ApiError` that rejects it. */
export function computeEntry(
  rules: CompetitionRules,
  attempt: Attempt,
  nowMs: number,
): EntryResult {
  const evaluation = evaluateAttempt(rules, attempt, nowMs);
  if ('entry' in evaluation) return evaluation.entry;
  const { rejectionCode } = evaluation;
  const message = `session ${attempt.session.id} does not qualify: ${rejectionCode}`;
  throw createCompetitionError(rejectionCode, message);
}
