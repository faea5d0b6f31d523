import type { WeightUnit } from '@fitness/domain/common';
import { type ExerciseReference, getExercise } from '@fitness/domain/exercises';
import {
  isSetDone,
  isTimedSet,
  listSetParts,
  type PlannedSet,
  type Session,
  type StepResult,
} from '@fitness/domain/sessions';

import { describeSet } from '@/features/training';
import {
  formatClock,
  formatNumber,
  formatQuantity,
  formatWeight,
  getWeightQuantity,
  type Quantity,
} from '@/ui/format';

export interface SetFormat {
  weightUnit: WeightUnit;
  workoutFormat: Session['workoutFormat'];
  isUnitHidden?: boolean;
}

/** "82.5 kg × 8", "−20 kg × 8" with assistance, or "8 reps". */
export function describeSetPart(
  exercise: ExerciseReference,
  { repCount, weightKg }: PlannedSet,
  { weightUnit, isUnitHidden }: SetFormat,
): string {
  if (weightKg === null) return describeSet({ repCount, weightKg }, weightUnit);
  const sign = getExercise(exercise).loadType === 'assistance' ? '−' : '';
  return isUnitHidden
    ? `${sign}${getWeightQuantity(weightKg, weightUnit).value} × ${repCount}`
    : sign + describeSet({ repCount, weightKg }, weightUnit);
}

/** Describes what was done in a set: its reps at each weight, or its duration. */
export function describeSetResult(result: StepResult, format: SetFormat): string {
  if (result.unconfirmedSet) return 'Not logged';
  if (result.isSkipped && result.repCount === 0) return 'Skipped';
  const { hasReps } = getExercise(result);
  // The result of a Tabata round is its reps, even if there were none.
  if (isTimedSet(result) && !(hasReps && format.workoutFormat === 'tabata')) {
    const duration = formatQuantity(getHoldQuantity(result.durationSec));
    const weightKg = result.weightEntries.at(-1)?.weightKg;
    return weightKg === undefined
      ? duration
      : `${formatWeight(weightKg, format.weightUnit)} × ${duration}`;
  }
  if (!hasReps && !isSetDone(result)) return 'Skipped';
  return listSetParts(result)
    .map((part) => describeSetPart(result, part, format))
    .join(' + ');
}

/** Lists what is notable about a set besides its result, such as "RPE 8". */
export function listSetRemarks(result: StepResult): string[] {
  const { repCount, cameraRepCount, manualRepCount, rpe } = result;
  const targetReps = result.targetReps ?? result.plannedRepCount ?? 0;
  return [
    repCount > 0 && repCount < targetReps && `Target ${targetReps}`,
    cameraRepCount > 0 && manualRepCount > 0 && `${manualRepCount} by hand`,
    rpe !== undefined && `RPE ${formatNumber(rpe, 1)}`,
  ].filter((remark) => remark !== false);
}

export function getSetName(setNumber: number | null): string {
  return setNumber === null ? 'Warm-up' : `Set ${setNumber}`;
}

/** "45 s", "1:30 min", "1:02:00 h". */
export function getHoldQuantity(durationSec: number): Quantity {
  return durationSec < 60
    ? { value: formatNumber(durationSec), unit: 's' }
    : { value: formatClock(durationSec), unit: durationSec < 3600 ? 'min' : 'h' };
}
