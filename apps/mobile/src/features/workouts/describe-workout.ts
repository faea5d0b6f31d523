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

import {
  formatClock,
  formatCount,
  formatDuration,
  formatQuantity,
  formatWeight,
  type Quantity,
} from '@/ui/format';

/** Joins the parts that are strings: "60 BPM · 20 s rest". A line breaks only between parts. */
export function joinDetails(parts: readonly (string | false | null)[]): string {
  return parts
    .filter((part) => typeof part === 'string')
    .map((part) => part.replace(/ /g, '\u00a0'))
    .join(' · ');
}

/** 90 s, 5 min or 2:30 min. Unlike `formatDuration`, it does not round. */
export function getExactDurationQuantity(durationSec: number): Quantity {
  if (durationSec < 120) return { value: String(durationSec), unit: 's' };
  if (durationSec % 60 === 0) return { value: String(durationSec / 60), unit: 'min' };
  return { value: formatClock(durationSec), unit: durationSec < 3600 ? 'min' : 'h' };
}

export function formatExactDuration(durationSec: number): string {
  return formatQuantity(getExactDurationQuantity(durationSec));
}

/** "14 min" for an estimate, and the exact time for a format that runs against a clock. */
export function describeDuration(format: WorkoutFormat, durationSec: number): string {
  if (format === 'standard' || format === 'pyramid') return formatDuration(durationSec);
  return formatExactDuration(durationSec) + (format === 'amrap' ? ' cap' : '');
}

const STEP_NOUNS: Record<WorkoutFormat, string> = {
  standard: 'set',
  tabata: 'round',
  amrap: 'step',
  pyramid: 'step',
  emom: 'round',
};

/** "17 sets", "8 rounds". */
export function describeStepCount(format: WorkoutFormat, stepCount: number): string {
  return formatCount(stepCount, STEP_NOUNS[format]);
}

/** "14 min · 90 reps", "4 min · 8 rounds", "12 min cap · 3 steps". */
export function describeWorkout(definition: WorkoutDefinition, levelScale?: number): string {
  const { format } = definition;
  const { durationSec, stepCount, repCount } = summarizeWorkout(definition, levelScale);
  const size =
    format === 'pyramid' && repCount > 0
      ? formatCount(repCount, 'rep')
      : describeStepCount(format, stepCount);
  return `${describeDuration(format, durationSec)} · ${size}`;
}

/** "10 reps", "30 s" or "Open". */
export function describeTarget({ targetReps, targetSec, isOpen }: Step): string {
  if (isOpen) return 'Open';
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
  const details = joinDetails([weight, ...pacing]);
  return { target: formatCount(plannedRepCount, 'rep'), details };
}

/** Returns the exercise that illustrates a workout: its first one from the catalogue. */
export function getCoverExercise({ steps }: WorkoutDefinition): ExerciseReference {
  return (
    steps.find((step) => step.exerciseId !== CUSTOM_EXERCISE_ID) ??
    createExerciseReference(CUSTOM_EXERCISE_ID)
  );
}
