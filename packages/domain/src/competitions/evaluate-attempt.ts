import { sumBy } from '../common/numbers';
import { findFastestEffortMs } from '../routes/fastest-effort';
import { computeRouteDistanceM } from '../routes/route-distance';
import { splitRecordedSession } from '../sessions/recorded-session';
import type { RoutePoint } from '../sessions/recording';
import type { Session, StepResult } from '../sessions/session';
import { expandWorkout } from '../workouts/expand-workout';
import type { CompetitionRules, LinkedWorkout } from './competition';
import { createCompetitionError, type SessionRejectionCode } from './errors';
import type { EntryResult } from './leaderboard';
import {
  DURATION_TOLERANCE_SEC,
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

type Evaluation = { entry: EntryResult } | { rejectionCode: SessionRejectionCode };

function rejectAttempt(rejectionCode: SessionRejectionCode): Evaluation {
  return { rejectionCode };
}

function acceptAttempt(metricValue: number, hasManualReps = false): Evaluation {
  return metricValue > 0 ? { entry: { metricValue, hasManualReps } } : rejectAttempt('no_result');
}

/** Compares the steps too, because the original workout can be edited after it was linked. */
function isSessionOfWorkout(session: Session, workout: LinkedWorkout): boolean {
  const steps = expandWorkout(workout, 1);
  const isWithinLimit =
    workout.amrapCapSec === null
      ? session.stepResults.length <= steps.length
      : session.activeSec <= workout.amrapCapSec + DURATION_TOLERANCE_SEC;
  return (
    session.workoutId === workout.id &&
    session.workoutFormat === workout.format &&
    isWithinLimit &&
    session.stepResults.every((result, index) => {
      const step = steps[index % steps.length];
      return (
        result.exerciseId === step?.exerciseId &&
        result.targetReps === step.targetReps &&
        result.targetSec === step.targetSec
      );
    })
  );
}

function hasManualReps(stepResults: readonly StepResult[]): boolean {
  return stepResults.some((result) => result.manualRepCount > 0);
}

function evaluateRepCount(rules: CompetitionRules, stepResults: readonly StepResult[]): Evaluation {
  const results = stepResults.filter(
    (result) => rules.exerciseId === null || result.exerciseId === rules.exerciseId,
  );
  if (!rules.isCameraOnly) {
    return acceptAttempt(
      sumBy(results, (result) => result.repCount),
      hasManualReps(results),
    );
  }
  const cameraRepCount = sumBy(results, (result) => result.cameraRepCount);
  if (cameraRepCount === 0 && hasManualReps(results)) return rejectAttempt('camera_reps_required');
  return acceptAttempt(cameraRepCount);
}

function evaluateWorkoutTime(
  rules: CompetitionRules,
  workout: LinkedWorkout,
  session: Session,
): Evaluation {
  const { stepResults } = session;
  const isComplete =
    stepResults.length === expandWorkout(workout, 1).length &&
    stepResults.every((result) => !result.isSkipped && result.repCount >= (result.targetReps ?? 0));
  if (!isComplete) return rejectAttempt('workout_incomplete');
  const needsManualReps = stepResults.some(
    (result) => result.cameraRepCount < (result.targetReps ?? 0),
  );
  if (rules.isCameraOnly && needsManualReps) return rejectAttempt('camera_reps_required');
  return acceptAttempt(Math.round(getElapsedMs(session) / 1000), needsManualReps);
}

function evaluateIndoorSession(
  rules: CompetitionRules,
  session: Session,
  addedStepResults: readonly StepResult[],
): Evaluation {
  const { metric, workout } = rules;
  if (workout === null && metric === 'score') {
    const isFullBodyGame = session.kind === 'bubble' && session.gameMode === 'full-body';
    return isFullBodyGame ? acceptAttempt(session.score ?? 0) : rejectAttempt('game_mismatch');
  }
  if (workout !== null && !isSessionOfWorkout(session, workout))
    return rejectAttempt('workout_mismatch');
  if (workout !== null && metric === 'time') return evaluateWorkoutTime(rules, workout, session);
  // The score of a Tabata or AMRAP is its total of reps.
  return evaluateRepCount(rules, [...session.stepResults, ...addedStepResults]);
}

function evaluateRoute(
  sport: 'running' | 'cycling',
  targetDistanceM: number | null,
  { session, routePoints }: Attempt,
): Evaluation {
  const distanceM = computeRouteDistanceM(routePoints);
  if (
    !isPlausibleRoute(session, routePoints) ||
    !isPlausibleSpeed(sport, distanceM, session.activeSec)
  ) {
    return rejectAttempt('implausible_session');
  }
  if (targetDistanceM === null) return acceptAttempt(distanceM);
  const effortMs = findFastestEffortMs(routePoints, targetDistanceM);
  if (effortMs === null) return rejectAttempt('distance_too_short');
  if (!isPlausibleSpeed(sport, targetDistanceM, effortMs / 1000))
    return rejectAttempt('implausible_session');
  return acceptAttempt(Math.round(effortMs / 1000));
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
  const stepResults = [...session.stepResults, ...addedStepResults];
  if (!isPlausibleSession({ ...session, stepResults }, nowMs))
    return rejectAttempt('implausible_session');
  return isOutdoorSport(rules.sport)
    ? evaluateRoute(rules.sport, rules.targetDistanceM, { ...attempt, session })
    : evaluateIndoorSession(rules, session, addedStepResults);
}

/** Returns the entry for an attempt, or throws the `ApiError` that refuses it. */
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
