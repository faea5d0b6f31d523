import type { WeightUnit } from '@fitness/domain/common';
import {
  getPrescribedRepCount,
  getTargetType,
  scaleStep,
  type Step,
  type WorkoutFormat,
} from '@fitness/domain/workouts';

import { formatCount, formatNumber, getWeightQuantity } from '@/ui/format';
import { formatExactDuration } from './describe-workout';

/** What the targets and weights of a workout are shown for. */
export interface TargetContext {
  format: WorkoutFormat;
  levelScale: number;
  weightUnit: WeightUnit;
}

export interface SetsDescription {
  /** "3 × 8–12", "10 reps", "30 s". Null if the format's settings replace it. */
  target: string | null;
  /** The reps of `target` at the level scale. Null if they are the same. */
  adaptedTarget: string | null;
  weight: string | null;
  rest: string | null;
}

/** "8" or "8–12". Empty without values. */
export function formatRange(values: readonly number[], format: (value: number) => string): string {
  if (values.length === 0) return '';
  return [...new Set([Math.min(...values), Math.max(...values)].map(format))].join('–');
}

/** Returns whether `format` sets the target of `step`, whatever the step itself says. */
export function isTargetSetByFormat(step: Step, format: WorkoutFormat): boolean {
  return format === 'tabata' || (format === 'pyramid' && getTargetType(step) === 'reps');
}

export function isRestSetByFormat(format: WorkoutFormat): boolean {
  return format === 'tabata' || format === 'emom';
}

function describeReps(sets: readonly Step[], hasUnit: boolean): string {
  const repCounts = sets.flatMap((step) => getPrescribedRepCount(step) ?? []);
  const range = formatRange(repCounts, (repCount) => formatNumber(repCount));
  if (range === '' || !hasUnit) return range;
  return range === '1' ? '1 rep' : `${range} reps`;
}

/** Returns the reps of `sets` at `levelScale`, or null if it changes none of them. */
export function describeAdaptedReps(
  sets: readonly Step[],
  levelScale: number,
  hasUnit = false,
): string | null {
  const adaptedSets = sets.map((step) => scaleStep(step, levelScale));
  const isAdapted = adaptedSets.some((step, index) => step.targetReps !== sets[index]?.targetReps);
  return isAdapted ? describeReps(adaptedSets, hasUnit) : null;
}

function describeTargets(sets: readonly Step[], hasSetCount: boolean): string {
  if (sets.every((step) => step.isOpen))
    return hasSetCount ? formatCount(sets.length, 'open set') : 'Open set';
  const durationsSec = sets.flatMap((step) =>
    getTargetType(step) === 'seconds' ? (step.targetSec ?? []) : [],
  );
  const targets = [
    describeReps(sets, !hasSetCount),
    formatRange(durationsSec, formatExactDuration),
    sets.some((step) => step.isOpen) ? 'open' : '',
  ];
  const targetText = targets.filter((target) => target !== '').join(' / ');
  return hasSetCount ? `${sets.length} × ${targetText}` : targetText;
}

/** In a superset, the round count replaces the set count. */
export function describeSets(
  sets: readonly Step[],
  { format, levelScale, weightUnit }: TargetContext,
  isInSuperset = false,
): SetsDescription {
  const hasSetCount = sets.length > 1 && !isInSuperset;
  const hasTarget = !sets.some((step) => isTargetSetByFormat(step, format));
  const hasRest = !isRestSetByFormat(format) && sets.some((step) => step.restSec > 0);
  const weights = formatRange(
    sets.flatMap((step) => step.plannedWeightKg ?? []),
    (weightKg) => getWeightQuantity(weightKg, weightUnit).value,
  );
  const rests = formatRange(
    sets.map((step) => step.restSec),
    formatExactDuration,
  );
  return {
    target: hasTarget ? describeTargets(sets, hasSetCount) : null,
    adaptedTarget: hasTarget ? describeAdaptedReps(sets, levelScale, !hasSetCount) : null,
    weight: weights === '' ? null : `${weights} ${weightUnit}`,
    rest: hasRest ? `${rests} rest` : null,
  };
}

/** "3 × 10, adapted to 13, 90 s rest", for screen readers. */
export function formatSpokenSets({ target, adaptedTarget, weight, rest }: SetsDescription): string {
  return [target, adaptedTarget && `adapted to ${adaptedTarget}`, weight, rest]
    .filter((part) => part !== null)
    .join(', ');
}

/** "60 BPM" or "60–80 BPM". */
export function describeTempo(sets: readonly Step[]): string {
  const tempos = sets.map((step) => step.bpm);
  return `${formatRange(tempos, String)} BPM`;
}
