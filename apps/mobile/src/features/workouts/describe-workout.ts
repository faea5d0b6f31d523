import type { WeightUnit } from '@fitness/domain/common';
import {
  createExerciseReference,
  CUSTOM_EXERCISE_ID,
  type ExerciseReference,
} from '@fitness/domain/exercises';
import {
  type Step,
  summarizeWorkout,
  type WorkoutDefinition,
  type WorkoutFormat,
} from '@fitness/domain/workouts';

import { formatClock, formatCount, formatDuration, formatWeight } from '@/ui/format';

/** Joins the parts that are strings: "60 BPM · 20 s rest". A line breaks only between parts. */
export function joinDetails(parts: readonly (string | false | null)[]): string {
  return parts
    .filter((part) => typeof part === 'string')
    .map((part) => part.replace(/ /g, '\u00a0'))
    .join(' · ');
}

/** "90 s", "5 min", "2:30 min". Unlike `formatDuration`, it does not round. */
function formatExactDuration(durationSec: number): string {
  if (durationSec < 120) return `${durationSec} s`;
  if (durationSec % 60 === 0) return formatDuration(durationSec);
  return `${formatClock(durationSec)} ${durationSec < 3600 ? 'min' : 'h'}`;
}

/** "14 min · 90 reps", "4 min · 8 rounds", "12 min cap · 3 steps". */
export function describeWorkout(definition: WorkoutDefinition, levelScale?: number): string {
  const { durationSec, stepCount, repCount } = summarizeWorkout(definition, levelScale);
  const duration = formatDuration(durationSec);
  switch (definition.format) {
    case 'standard':
      return `${duration} · ${formatCount(stepCount, 'step')}`;
    case 'tabata':
    case 'emom':
      return `${duration} · ${formatCount(stepCount, 'round')}`;
    case 'amrap':
      return `${formatExactDuration(durationSec)} cap · ${formatCount(stepCount, 'step')}`;
    case 'pyramid':
      return repCount === 0 ? duration : `${duration} · ${formatCount(repCount, 'rep')}`;
  }
}

/** "10 reps" or "30 s". */
export function describeTarget({ targetReps, targetSec }: Step): string {
  return targetReps === null ? formatExactDuration(targetSec ?? 0) : formatCount(targetReps, 'rep');
}

/** "5 × 100 kg", "12 reps", "20 kg", or null for a step that plans neither. */
export function describePlannedLoad(
  { plannedRepCount, plannedWeightKg }: Step,
  weightUnit: WeightUnit,
): string | null {
  const weight = plannedWeightKg === null ? null : formatWeight(plannedWeightKg, weightUnit);
  if (plannedRepCount === null) return weight;
  return weight === null ? formatCount(plannedRepCount, 'rep') : `${plannedRepCount} × ${weight}`;
}

/** "20 s rest", or null for a step without rest. */
export function describeRest({ restSec }: Step): string | null {
  return restSec === 0 ? null : `${formatExactDuration(restSec)} rest`;
}

/** A timed lift leads with its planned reps, except in a Tabata, where the clock sets the target. */
export function describeStep(step: Step, format: WorkoutFormat, weightUnit: WeightUnit) {
  const { plannedRepCount, plannedWeightKg } = step;
  const pacing = [`${step.bpm} BPM`, describeRest(step)];
  if (plannedRepCount === null || format === 'tabata') {
    const details = joinDetails([describePlannedLoad(step, weightUnit), ...pacing]);
    return { target: describeTarget(step), details };
  }
  const weight = plannedWeightKg !== null && formatWeight(plannedWeightKg, weightUnit);
  const details = joinDetails([weight, describeTarget(step), ...pacing]);
  return { target: formatCount(plannedRepCount, 'rep'), details };
}

/** Returns the exercise that illustrates a workout: its first one from the catalogue. */
export function getCoverExercise({ steps }: WorkoutDefinition): ExerciseReference {
  return (
    steps.find((step) => step.exerciseId !== CUSTOM_EXERCISE_ID) ??
    createExerciseReference(CUSTOM_EXERCISE_ID)
  );
}
