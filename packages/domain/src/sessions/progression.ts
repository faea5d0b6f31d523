import { clampToRange, roundToDecimals, sumBy } from '../common/numbers';
import { expandWorkout } from '../workouts/expand-workout';
import { isScalableStep, LEVEL_SCALE_INCREMENT } from '../workouts/level-scale';
import { LEVEL_SCALE_RANGE, type Step, type WorkoutDefinition } from '../workouts/workout';
import type { Session } from './session';

/** The number of consecutive sessions on which a suggestion rests. */
export const PROGRESSION_SESSION_COUNT = 3;

/** A session with a smaller share of its target reps has missed its targets. */
const MIN_COMPLETION_RATIO = 0.85;

/** Returns the share of the scalable target reps that were done, or NaN if that is unknown. */
function computeCompletionRatio(session: Session, workout: WorkoutDefinition): number {
  const steps = expandWorkout(workout);
  // An AMRAP repeats its steps, and its cap always cuts the last one short.
  const stepCount = workout.format === 'amrap' ? session.stepResults.length - 1 : steps.length;
  const pairs = Array.from({ length: stepCount }, (_, index) => ({
    step: steps[index % steps.length] as Step,
    result: session.stepResults[index],
  }));
  // A step with `plannedRepCount` runs as a rep step once the camera counts its exercise.
  const hasOtherTargets = pairs.some(
    ({ step, result }) =>
      result &&
      (result.exerciseId !== step.exerciseId ||
        (step.plannedRepCount === null && result.targetReps !== step.targetReps)),
  );
  if (hasOtherTargets || session.levelScale !== workout.levelScale) return NaN;

  const counts = pairs.flatMap(({ step, result }) =>
    isScalableStep(step) ? [{ targetReps: step.targetReps, repCount: result?.repCount ?? 0 }] : [],
  );
  const completedRepCount = sumBy(counts, (count) => Math.min(count.repCount, count.targetReps));
  return completedRepCount / sumBy(counts, (count) => count.targetReps);
}

/**
 * Suggests a higher `levelScale` when each of the latest sessions met all targets at the current
 * scale, and a lower one when each missed them. Returns null otherwise.
 *
 * @param latestSessions The finished sessions of `workout`, newest first.
 */
export function suggestLevelScale(
  workout: WorkoutDefinition,
  latestSessions: readonly Session[],
): number | null {
  if (latestSessions.length < PROGRESSION_SESSION_COUNT) return null;
  const ratios = latestSessions
    .slice(0, PROGRESSION_SESSION_COUNT)
    .map((session) => computeCompletionRatio(session, workout));

  let change = 0;
  if (ratios.every((ratio) => ratio === 1)) change = LEVEL_SCALE_INCREMENT;
  if (ratios.every((ratio) => ratio < MIN_COMPLETION_RATIO)) change = -LEVEL_SCALE_INCREMENT;
  if (change === 0) return null;
  const levelScale = clampToRange(
    roundToDecimals(workout.levelScale + change, 2),
    LEVEL_SCALE_RANGE,
  );
  return levelScale === workout.levelScale ? null : levelScale;
}
