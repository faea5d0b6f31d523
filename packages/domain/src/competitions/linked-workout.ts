import type { Session, StepResult } from '../sessions/session';
import { expandWorkout } from '../workouts/expand-workout';
import type { Step } from '../workouts/workout';
import type { CompetitionRules, LinkedWorkout } from './competition';
import { countAcceptedReps } from './counted-reps';
import type { SessionRejectionCode } from './errors';
import { DURATION_TOLERANCE_SEC, getElapsedMs } from './plausibility';

/** The largest rounding errors of a stored `durationSec` and of a difference of two `offsetMs`. */
const DURATION_ROUNDING_MS = 500;
const OFFSET_ROUNDING_MS = 1;

interface RecordedStep {
  step: Step;
  result: StepResult;
  /** The session ended in this step, which can therefore be unfinished. */
  isLast: boolean;
}

/** Times from the session's start. The step's reps end by `endMs`, and none of the next step precedes `nextStartMs`. */
interface StepWindow {
  endMs: number;
  nextStartMs: number;
}

/** Returns null if the session ran other steps. The original workout can be edited after it was linked. */
function pairWithSteps(workout: LinkedWorkout, session: Session): RecordedStep[] | null {
  const steps = expandWorkout(workout, 1);
  const results = session.recordedStepResults ?? session.stepResults;
  const isWithinLimit =
    workout.amrapCapSec === null
      ? results.length <= steps.length
      : session.activeSec <= workout.amrapCapSec + DURATION_TOLERANCE_SEC;
  const recordedSteps = results.flatMap((result, index) => {
    const step = steps[index % steps.length];
    const isSameStep =
      result.exerciseId === step?.exerciseId &&
      result.targetReps === step.targetReps &&
      result.targetSec === step.targetSec;
    return isSameStep ? [{ step, result, isLast: index === results.length - 1 }] : [];
  });
  const isSameWorkout =
    session.workoutId === workout.id && session.workoutFormat === workout.format;
  return isSameWorkout && isWithinLimit && recordedSteps.length === results.length
    ? recordedSteps
    : null;
}

/** `startMs` is the earliest time at which an attempt can have begun the step. */
function computeStepWindow(
  { format, emom, amrapCapSec }: LinkedWorkout,
  { step, result }: RecordedStep,
  startMs: number,
): StepWindow {
  const targetMs = (step.targetSec ?? Infinity) * 1000;
  const restMs = step.restSec * 1000;
  if (format === 'tabata') {
    return { endMs: startMs + targetMs, nextStartMs: startMs + targetMs + restMs };
  }
  if (emom) {
    const intervalMs = emom.intervalSec * 1000;
    return { endMs: startMs + Math.min(targetMs, intervalMs), nextStartMs: startMs + intervalMs };
  }

  const endMs = (result.cameraReps?.[0]?.offsetMs ?? Infinity) + targetMs;
  const lastRepMs = result.cameraReps?.at(-1)?.offsetMs ?? startMs;
  // Without a clock, the user can skip a rest.
  if (amrapCapSec === null) return { endMs, nextStartMs: lastRepMs };
  const minWorkMs = Math.min(targetMs, result.durationSec * 1000 - DURATION_ROUNDING_MS);
  return {
    endMs: Math.min(endMs, amrapCapSec * 1000),
    nextStartMs: Math.max(lastRepMs, startMs + minWorkMs) + restMs,
  };
}

/** Returns whether each step and each of its camera reps has a time that an attempt allows. */
function isOnSchedule(
  workout: LinkedWorkout,
  session: Session,
  recordedSteps: readonly RecordedStep[],
): boolean {
  const latestStartMs = getElapsedMs(session) + DURATION_TOLERANCE_SEC * 1000;
  let startMs = 0;
  for (const recordedStep of recordedSteps) {
    const { cameraReps = [], durationSec } = recordedStep.result;
    const { endMs, nextStartMs } = computeStepWindow(workout, recordedStep, startMs);
    const [minOffsetMs, maxOffsetMs] = [startMs - OFFSET_ROUNDING_MS, endMs + OFFSET_ROUNDING_MS];
    const isValid =
      startMs <= latestStartMs &&
      durationSec <= (recordedStep.step.targetSec ?? Infinity) + DURATION_TOLERANCE_SEC &&
      cameraReps.every(({ offsetMs }) => offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs);
    if (!isValid) return false;
    startMs = nextStartMs;
  }
  return true;
}

function isClockPaused({ format }: LinkedWorkout, session: Session): boolean {
  const hasClock = format === 'tabata' || format === 'amrap' || format === 'emom';
  return hasClock && getElapsedMs(session) > (session.activeSec + DURATION_TOLERANCE_SEC) * 1000;
}

/** Returns why a step of `results` is below its rep target, or null if none is. */
export function findMissedTarget(
  rules: CompetitionRules,
  results: readonly StepResult[],
): SessionRejectionCode | null {
  const missed = results.find(
    (result) => countAcceptedReps(rules, result) < (result.targetReps ?? 0),
  );
  if (!missed) return null;
  if (missed.repCount < (missed.targetReps ?? 0)) return 'workout_incomplete';
  return rules.isCameraOnly && missed.manualRepCount > 0 ? 'camera_reps_required' : 'reps_invalid';
}

/**
 * Returns the rule of an attempt at `workout` that `session` broke, or null. It reads the steps as
 * they were recorded, so a later edit neither breaks a rule nor hides a broken one.
 */
export function findWorkoutViolation(
  rules: CompetitionRules,
  workout: LinkedWorkout,
  session: Session,
): SessionRejectionCode | null {
  const recordedSteps = pairWithSteps(workout, session);
  if (recordedSteps === null) return 'workout_mismatch';
  if (isClockPaused(workout, session)) return 'clock_paused';
  if (!isOnSchedule(workout, session, recordedSteps)) return 'timing_changed';

  const finishedResults = recordedSteps.filter(({ isLast }) => !isLast).map(({ result }) => result);
  if (finishedResults.some((result) => result.durationSec < (result.targetSec ?? 0))) {
    return 'workout_incomplete';
  }
  // Leaving out the hard step of an AMRAP would raise its score.
  return workout.format === 'amrap' ? findMissedTarget(rules, finishedResults) : null;
}
