import type { Sport } from '../common/schemas';
import { createExerciseReference, isCameraCounted } from '../exercises/exercise-reference';
import { expandWorkout } from '../workouts/expand-workout';
import type { WorkoutDefinition } from '../workouts/workout';
import type { CompetitionRules, Metric } from './competition';

const COMPETITION_DURATION_MS_RANGE = { min: 5 * 60_000, max: 366 * 24 * 3_600_000 };

/** The valid metrics of each sport. The first one is the default. */
export const METRICS_BY_SPORT: Record<Sport, readonly [Metric, ...Metric[]]> = {
  bodyweight: ['reps', 'time'],
  hiit: ['score', 'reps', 'time'],
  running: ['distance', 'time'],
  cycling: ['distance', 'time'],
};

export type SettingsRule =
  | 'metric_fits_sport'
  | 'end_in_future'
  | 'duration_in_range'
  | 'field_applies'
  | 'target_distance_required'
  | 'workout_required'
  | 'workout_fits_metric'
  | 'exercise_is_counted'
  | 'exercise_in_workout';

interface SettingsViolation {
  field: keyof CompetitionRules;
  rule: SettingsRule;
}

type OptionalRules = Pick<
  CompetitionRules,
  | 'scoring'
  | 'goalValue'
  | 'exerciseId'
  | 'targetDistanceM'
  | 'workout'
  | 'isCameraOnly'
  | 'isImportAllowed'
>;

export function isOutdoorSport(sport: Sport): sport is 'running' | 'cycling' {
  return sport === 'running' || sport === 'cycling';
}

/** Returns which of the optional rules have a meaning beside the other rules. */
export function getApplicableRules(rules: CompetitionRules): Record<keyof OptionalRules, boolean> {
  const isOutdoor = isOutdoorSport(rules.sport);
  const isBubbleGame = rules.metric === 'score' && rules.workout === null;
  const canSum = rules.metric === 'reps' || rules.metric === 'distance';
  // An imported session has only manual reps, and follows no workout of the app.
  const acceptsAnyReps = rules.metric === 'reps' && rules.workout === null && !rules.isCameraOnly;
  return {
    scoring: canSum,
    goalValue: canSum && rules.scoring === 'total',
    isImportAllowed: isOutdoor || acceptsAnyReps,
    exerciseId: rules.metric === 'reps',
    targetDistanceM: isOutdoor && rules.metric === 'time',
    workout: !isOutdoor,
    isCameraOnly: !isOutdoor && !isBubbleGame,
  };
}

/** Returns whether an attempt at `workout` produces a value for `metric`. */
export function canLinkWorkout(metric: Metric, workout: WorkoutDefinition): boolean {
  const steps = expandWorkout(workout, 1);
  const hasFixedDuration = workout.format === 'tabata' || workout.format === 'amrap';
  if (metric === 'time') {
    const isSelfPaced = !hasFixedDuration && workout.format !== 'emom';
    return isSelfPaced && steps.every((step) => step.targetReps !== null);
  }
  return steps.some(isCameraCounted) && (metric === 'reps' || hasFixedDuration);
}

/** Resets each of `rules` that no longer fits after a change of the sport, metric or workout. */
export function normalizeRules(rules: CompetitionRules): CompetitionRules {
  const metrics = METRICS_BY_SPORT[rules.sport];
  const metric = metrics.includes(rules.metric) ? rules.metric : metrics[0];
  const isWorkoutValid =
    rules.workout !== null && !isOutdoorSport(rules.sport) && canLinkWorkout(metric, rules.workout);
  const workout = isWorkoutValid ? rules.workout : null;
  const applicable = getApplicableRules({ ...rules, metric, workout });
  return {
    ...rules,
    metric,
    workout,
    scoring: applicable.scoring ? rules.scoring : 'best',
    goalValue: applicable.goalValue ? rules.goalValue : null,
    isImportAllowed: applicable.isImportAllowed && rules.isImportAllowed,
    exerciseId: applicable.exerciseId ? rules.exerciseId : null,
    targetDistanceM: applicable.targetDistanceM ? rules.targetDistanceM : null,
    isCameraOnly: applicable.isCameraOnly && rules.isCameraOnly,
  };
}

/** Returns every rule that the combination of `rules` violates when it is saved at `nowMs`. */
export function findSettingsViolations(
  rules: CompetitionRules,
  nowMs: number,
): SettingsViolation[] {
  const { sport, metric, workout, exerciseId } = rules;
  const applicable = getApplicableRules(rules);
  const endMs = Date.parse(rules.endsAt);
  const durationMs = endMs - Math.max(Date.parse(rules.startsAt), nowMs);
  const { min: minDurationMs, max: maxDurationMs } = COMPETITION_DURATION_MS_RANGE;
  const violations: SettingsViolation[] = [];
  const checkRule = (field: SettingsViolation['field'], rule: SettingsRule, isMet: boolean) => {
    if (!isMet) violations.push({ field, rule });
  };

  checkRule('metric', 'metric_fits_sport', METRICS_BY_SPORT[sport].includes(metric));
  checkRule('endsAt', 'end_in_future', endMs > nowMs);
  checkRule(
    'endsAt',
    'duration_in_range',
    durationMs >= minDurationMs && durationMs <= maxDurationMs,
  );
  checkRule('scoring', 'field_applies', applicable.scoring || rules.scoring === 'best');
  for (const field of ['isCameraOnly', 'isImportAllowed'] as const) {
    checkRule(field, 'field_applies', applicable[field] || !rules[field]);
  }
  for (const field of ['goalValue', 'exerciseId', 'targetDistanceM', 'workout'] as const) {
    checkRule(field, 'field_applies', applicable[field] || rules[field] === null);
  }
  if (applicable.targetDistanceM) {
    checkRule('targetDistanceM', 'target_distance_required', rules.targetDistanceM !== null);
  }
  if (applicable.workout) {
    checkRule('workout', 'workout_required', workout !== null || metric !== 'time');
    checkRule(
      'workout',
      'workout_fits_metric',
      workout === null || canLinkWorkout(metric, workout),
    );
  }
  if (exerciseId !== null) {
    const isInWorkout = workout?.steps.some((step) => step.exerciseId === exerciseId) ?? true;
    checkRule(
      'exerciseId',
      'exercise_is_counted',
      isCameraCounted(createExerciseReference(exerciseId)),
    );
    checkRule('exerciseId', 'exercise_in_workout', isInWorkout);
  }
  return violations;
}
